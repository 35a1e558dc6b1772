import type { BuiltInWorkout } from "../../src/catalog/types";
import { BUILT_IN_WORKOUTS } from "../../src/catalog/workouts";
import { addDays, toLocalDay, MINUTE, SECOND } from "../../src/training/dates";
import { getTiming } from "../../src/training/history/timing";
import type {
  DialSteps,
  Instant,
  NewSet,
  TemplateItem,
  Workout,
} from "../../src/training/types";
import { fromCatalogItems } from "../../src/training/templates/templates";
import {
  getEndTime,
  createWorkout,
} from "../../src/training/workout/lifecycle";
import { sumBy } from "../../src/utils/collections";
import { createNote } from "./createNote";
import { addVariety, createSets, type Random } from "./createSets";

export interface SampleOptions {
  setCount: number;
  seed?: number;
  /** Gives every workout a note. */
  hasNotes?: boolean;
  /** The history ends on the day before. */
  now: Instant;
  dial: DialSteps;
  newId(): string;
}

export interface SampleWorkout {
  workout: Workout;
  sets: NewSet[];
}

type SamplePlan = Omit<BuiltInWorkout, "items"> & { items: TemplateItem[] };

/** A split that goes round the muscle groups, with each one's longest workout. */
const ROTATION = BUILT_IN_WORKOUTS.filter(({ id }) => id.endsWith("-complete"));
/** One workout in this many has more than straight sets. */
const VARIED_WORKOUT_INTERVAL = 3;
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
function getStrengthFactor(days: number): number {
  return 1 + 0.45 * Math.log1p(days / 45) + 0.07 * Math.sin(days / 60);
}

/** Three or four workouts a week with the odd holiday, and closer together where ten years would not hold them. */
function generateTrainingDays(count: number, random: Random): number[] {
  let day = 0;
  const days = Array.from({ length: count }, (_, index) => {
    if (index > 0) day += random() < 0.02 ? 14 : 1 + Math.floor(random() * 3);
    return day;
  });
  const squeeze = Math.min(1, LONGEST_HISTORY_DAYS / day);
  return days.map((each) => Math.floor(each * squeeze));
}

function countSets(plans: readonly SamplePlan[]): number {
  return sumBy(
    plans.flatMap(({ items }) => items),
    (item) => item.sets.length,
  );
}

function planWorkouts(setCount: number): SamplePlan[] {
  const plans: SamplePlan[] = [];
  for (let plannedCount = 0; plannedCount < setCount;) {
    const workout = ROTATION[plans.length % ROTATION.length];
    if (!workout) throw new Error("The catalog has no workouts to sample.");
    const items = fromCatalogItems(workout.items);
    const isVaried = plans.length % VARIED_WORKOUT_INTERVAL === 1;
    const plan = { ...workout, items: isVaried ? addVariety(items) : items };
    plans.push(plan);
    plannedCount += countSets([plan]);
  }
  return plans;
}

/** Exactly `setCount` sets, oldest first. The same seed gives the same history. */
export function generateSampleHistory({
  setCount,
  seed = 1,
  hasNotes = false,
  now,
  dial,
  newId,
}: SampleOptions): SampleWorkout[] {
  const random = seeded(seed);
  const templates = planWorkouts(setCount);
  const days = generateTrainingDays(templates.length, random);
  const firstDay = addDays(toLocalDay(now), -1 - (days.at(-1) ?? 0));
  // The oldest workout drops the surplus, so that the latest one is complete.
  const surplusSetCount = countSets(templates) - setCount;

  return templates.map((template, index) => {
    const day = days[index] ?? 0;
    const laterThatDay = days.lastIndexOf(day) - index;
    const hour = Math.max(0, 18 - 2 * laterThatDay);
    const timing = getTiming({ day: addDays(firstDay, day), hour, minutes: 1 });
    const startedAt = timing.startedAt + Math.floor(random() * 50) * MINUTE;

    let completedAt = startedAt;
    const sets = createSets(
      template.items,
      getStrengthFactor(day),
      dial,
      random,
    )
      .slice(index === 0 ? surplusSetCount : 0)
      .map((set, position): NewSet => {
        completedAt += Math.round(95 + 50 * random()) * SECOND;
        return {
          ...set,
          id: newId(),
          plannedSetId: null,
          sequence: position + 1,
          source: "manual",
          note: "",
          completedAt,
        };
      });

    const workout = createWorkout({
      id: newId(),
      state: "completed",
      templateId: template.id,
      muscleGroup: template.muscleGroup,
      note: hasNotes ? createNote(random) : "",
      startedAt,
      endedAt: getEndTime({ startedAt, endedAt: null }, sets),
    });
    return { workout, sets };
  });
}
