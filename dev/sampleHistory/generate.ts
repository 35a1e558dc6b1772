import { bundledFacts } from "../../src/catalog/exercises";
import type { CatalogItem, ExerciseFacts } from "../../src/catalog/types";
import { BUILT_IN_WORKOUTS } from "../../src/catalog/workouts";
import { addDays, localDayAt, MINUTE, SECOND } from "../../src/training/dates";
import { clamp } from "../../src/training/limits";
import { timingOf } from "../../src/training/pastWorkouts";
import type {
  DialSteps,
  Instant,
  Lift,
  NewSet,
  Workout,
} from "../../src/training/types";
import { snapToDial, stepsFor } from "../../src/training/weights";
import { endOf, newWorkout } from "../../src/training/workoutLife";
import { sumBy } from "../../src/utils/collections";

export interface SampleOptions {
  setCount: number;
  seed?: number;
  /** The history ends on the day before. */
  now: Instant;
  dial: DialSteps;
  newId(): string;
}

export interface SampleWorkout {
  workout: Workout;
  sets: NewSet[];
}

type Random = () => number;

/** A split that goes round the muscle groups, with each one's longest workout. */
const ROTATION = BUILT_IN_WORKOUTS.filter(({ id }) => id.endsWith("-complete"));
const LONGEST_HISTORY_DAYS = 3650;

/** Park and Miller's generator. */
export function seeded(seed: number): Random {
  const modulus = 2 ** 31 - 1;
  let state = ((Math.abs(seed) * 7919) % (modulus - 1)) + 1;
  return () => {
    state = (state * 48271) % modulus;
    return state / modulus;
  };
}

/** Gains come fast in the first months and slow down over the years, with good and bad seasons. */
function strengthAfter(days: number): number {
  return 1 + 0.45 * Math.log1p(days / 45) + 0.07 * Math.sin(days / 60);
}

function liftsOf(
  item: CatalogItem,
  strength: number,
  dial: DialSteps,
  random: Random,
): Lift[] {
  const facts = bundledFacts(item.exerciseId) as ExerciseFacts;
  const capacityKg = facts.startWeightKg * strength * (0.97 + 0.06 * random());
  const weightKg = snapToDial(capacityKg, stepsFor(facts, dial));
  const ease = weightKg > 0 ? capacityKg / weightKg : strength;
  const freshReps = item.targetReps * clamp(ease, { min: 0.7, max: 1.6 });
  return Array.from({ length: item.targetSets }, (_, index) => ({
    weightKg,
    reps: Math.max(1, Math.round(freshReps - index * random())),
  }));
}

/** Three or four workouts a week with the odd holiday, and closer together where ten years would not hold them. */
function trainingDays(count: number, random: Random): number[] {
  let day = 0;
  const days = Array.from({ length: count }, (_, index) => {
    if (index > 0) day += random() < 0.02 ? 14 : 1 + Math.floor(random() * 3);
    return day;
  });
  const squeeze = Math.min(1, LONGEST_HISTORY_DAYS / day);
  return days.map((each) => Math.floor(each * squeeze));
}

function templatesFor(setCount: number): typeof ROTATION {
  const templates: typeof ROTATION = [];
  for (let planned = 0; planned < setCount;) {
    const template = ROTATION[templates.length % ROTATION.length];
    if (!template) throw new Error("The catalog has no workouts to sample.");
    templates.push(template);
    for (const item of template.items) planned += item.targetSets;
  }
  return templates;
}

/** Exactly `setCount` sets, oldest first. The same seed gives the same history. */
export function sampleHistory({
  setCount,
  seed = 1,
  now,
  dial,
  newId,
}: SampleOptions): SampleWorkout[] {
  const random = seeded(seed);
  const templates = templatesFor(setCount);
  const days = trainingDays(templates.length, random);
  const firstDay = addDays(localDayAt(now), -1 - (days.at(-1) ?? 0));
  // The oldest workout drops the surplus, so that the latest one is complete.
  const surplusSetCount =
    sumBy(
      templates.flatMap(({ items }) => items),
      (item) => item.targetSets,
    ) - setCount;

  return templates.map((template, index) => {
    const day = days[index] ?? 0;
    const laterThatDay = days.lastIndexOf(day) - index;
    const hour = Math.max(0, 18 - 2 * laterThatDay);
    const timing = timingOf(
      { day: addDays(firstDay, day), hour, minutes: 1 },
      now,
    );
    const startedAt = timing.startedAt + Math.floor(random() * 50) * MINUTE;

    let completedAt = startedAt;
    const sets = template.items
      .flatMap((item) =>
        liftsOf(item, strengthAfter(day), dial, random).map((lift) => ({
          ...lift,
          exerciseId: item.exerciseId,
        })),
      )
      .slice(index === 0 ? surplusSetCount : 0)
      .map((lift, position): NewSet => {
        completedAt += Math.round(95 + 50 * random()) * SECOND;
        return {
          ...lift,
          id: newId(),
          planItemId: null,
          sequence: position + 1,
          source: "manual",
          type: "working",
          note: "",
          completedAt,
        };
      });

    const workout = newWorkout({
      id: newId(),
      state: "completed",
      templateId: template.id,
      muscleGroup: template.muscleGroup,
      startedAt,
      endedAt: endOf({ startedAt, endedAt: null }, sets),
    });
    return { workout, sets };
  });
}
