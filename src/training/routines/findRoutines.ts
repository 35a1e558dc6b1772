import { groupBy, sumBy } from "../../utils/collections";
import { fold } from "../../utils/text";
import { DAY } from "../dates";
import { clamp } from "../limits";
import { ROTATION_DAYS_PER_WEEK } from "../programs/rotation";
import type { NewSet, SetResult, Workout } from "../types";

export type PastSet = SetResult &
  Pick<NewSet, "exerciseId" | "kind" | "supersetId">;

export interface PastWorkout extends Pick<
  Workout,
  "id" | "name" | "startedAt" | "localDay"
> {
  sets: readonly PastSet[];
}

export interface Routine {
  /** Null if the user gave its workouts no name. */
  name: string | null;
  /** Newest first. */
  workouts: [PastWorkout, ...PastWorkout[]];
}

/** The end of a history: its last `weekCount` weeks, or its last `minCount` workouts if that is more. */
interface Period {
  weekCount: number;
  minCount: number;
}

const WEEK = 7 * DAY;
/** A routine was done twice in the first period, and once in the second. */
const REPEAT_PERIOD: Period = { weekCount: 8, minCount: 12 };
const CURRENT_PERIOD: Period = { weekCount: 3, minCount: 6 };
const MAX_ROUTINE_COUNT = 7;
/** Above one shared lift in three, as when both days of a program begin with squats. */
const MIN_SIMILARITY = 0.4;

/** The folded words of the names that trackers give by themselves, such as "Evening Workout". */
const DEFAULT_NAME_WORDS = new Set(
  `workout training new quick empty early late morning midday noon afternoon evening night
  entrainement seance du de l la le matin matinal midi apres soir nuit
  am morgen vormittag vormittags mittag mittags nachmittag nachmittags abend nacht
  morgentraining mittagstraining nachmittagstraining abendtraining
  entrenamiento por del manana matutino mediodia tarde vespertino noche nocturno
  allenamento mattutino pomeridiano serale notturno di mezzogiorno
  treino da manha noite`.split(/\s+/),
);

/** Equal for "Leg" and "LEGS". Null for a tracker's default name. */
function getRoutineKey({ name }: PastWorkout): string | null {
  const folded = fold(name ?? "");
  const isDefault = folded
    .split(" ")
    .every((word) => word === "" || DEFAULT_NAME_WORDS.has(word));
  return isDefault ? null : folded.replace(/(\w{3})s\b/g, "$1");
}

/** Counts back from the first of `workouts`, which is the newest. */
function getWeekIndexes(workouts: readonly PastWorkout[]): number[] {
  const latestAt = workouts[0]?.startedAt ?? 0;
  return workouts.map(({ startedAt }) =>
    Math.floor((latestAt - startedAt) / WEEK),
  );
}

function filterPeriod(
  workouts: readonly PastWorkout[],
  { weekCount, minCount }: Period,
): PastWorkout[] {
  const { length } = getWeekIndexes(workouts).filter(
    (index) => index < weekCount,
  );
  return workouts.slice(0, Math.max(length, minCount));
}

/** Returns the Dice coefficient of two workouts' exercises, from 0 to 1. */
function getSimilarity(a: PastWorkout, b: PastWorkout): number {
  const aIds = new Set(a.sets.map((set) => set.exerciseId));
  const bIds = new Set(b.sets.map((set) => set.exerciseId));
  const sharedCount = [...aIds].filter((id) => bIds.has(id)).length;
  return (2 * sharedCount) / (aIds.size + bIds.size);
}

function findMostSimilarRoutine(
  routines: readonly Routine[],
  workout: PastWorkout,
): Routine | undefined {
  return routines
    .map((routine) => ({
      routine,
      similarity:
        sumBy(routine.workouts, (other) => getSimilarity(workout, other)) /
        routine.workouts.length,
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort((a, b) => b.similarity - a.similarity)[0]?.routine;
}

function compareNewestFirst(a: PastWorkout, b: PastWorkout): number {
  return b.startedAt - a.startedAt;
}

/** Groups `workouts` by name where a name repeats, and otherwise by their exercises. */
function groupWorkouts(workouts: readonly PastWorkout[]): Routine[] {
  const routines: Routine[] = [...groupBy(workouts, getRoutineKey)]
    .filter(([key, group]) => key !== null && group.length > 1)
    .map(([, group]) => ({ name: group[0].name, workouts: group }));
  const namedWorkouts = new Set(
    routines.flatMap((routine) => routine.workouts),
  );

  for (const workout of workouts) {
    if (namedWorkouts.has(workout)) continue;
    const routine = findMostSimilarRoutine(routines, workout);
    if (routine) routine.workouts.push(workout);
    else routines.push({ name: null, workouts: [workout] });
  }
  for (const routine of routines) routine.workouts.sort(compareNewestFirst);
  return routines;
}

/** Finds what `workouts`, newest first, repeated lately. The routine that is due next comes first. */
export function findRoutines(workouts: readonly PastWorkout[]): Routine[] {
  const currentWorkouts = filterPeriod(workouts, CURRENT_PERIOD);
  return groupWorkouts(filterPeriod(workouts, REPEAT_PERIOD))
    .filter((routine) => routine.workouts.length > 1)
    .filter((routine) => currentWorkouts.includes(routine.workouts[0]))
    .sort((a, b) => compareNewestFirst(a.workouts[0], b.workouts[0]))
    .slice(0, MAX_ROUTINE_COUNT)
    .reverse();
}

/** Returns how often `routines` were done in a week with any training. */
export function getUsualDaysPerWeek(routines: readonly Routine[]): number {
  const workouts = routines
    .flatMap((routine) => routine.workouts)
    .sort(compareNewestFirst);
  const weekCount = new Set(getWeekIndexes(workouts)).size;
  return clamp(
    Math.round(workouts.length / Math.max(1, weekCount)),
    ROTATION_DAYS_PER_WEEK,
  );
}
