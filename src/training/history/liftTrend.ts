import { maxBy } from "../../utils/collections";
import { countDaysBetween } from "../dates";
import { toWeightKey } from "../equipment/weights";
import { getMeasure } from "../measures";
import {
  getDirection,
  getSetStrength,
  type LoadedExercise,
} from "../progression/loadScale";
import type { LocalDay } from "../types";
import type { DayValue } from "./trends";
import type { TrendSet } from "./trendSets";

/** A lift's level is its best in this many workouts, so that one weak day does not lower it. */
export const LEVEL_WORKOUT_COUNT = 3;
const LEVEL_MAX_AGE_DAYS = 28;
/** A lift's status is judged on this many of its latest workouts. */
export const STATUS_WORKOUT_COUNT = 8;
const STALLED_WORKOUT_COUNT = 4;
const MIN_RISING_CHANGE = 0.01;
const MAX_STEADY_LOSS = 0.05;
/** Nobody gains this much this fast, so the earlier weight was only a trial. */
const TRIAL = { minGain: 0.3, maxDays: 14 };
/** Absorbs the rounding of imported weights. */
const STRENGTH_TOLERANCE = 1.002;

export const LIFT_STATUSES = ["rising", "steady", "stalled"] as const;
export type LiftStatus = (typeof LIFT_STATUSES)[number];

export interface ScoredSet extends TrendSet {
  strength: number;
}

export interface LiftChange {
  exerciseId: string;
  before: TrendSet;
  after: TrendSet;
  /** 0.1 is 10% stronger. */
  change: number;
}

export interface LiftTrend extends LiftChange {
  /** The level after each day, on two days or more. */
  points: DayValue[];
  status: LiftStatus;
}

function isTrial(set: ScoredSet, next: ScoredSet | undefined): boolean {
  return (
    next !== undefined &&
    next.strength > set.strength * (1 + TRIAL.minGain) &&
    countDaysBetween(set.day, next.day) <= TRIAL.maxDays
  );
}

/**
 * Scores those of one lift's `sets` that share the latest one's metric. It drops
 * leading trials, which imported and typed workouts have no reason code for.
 */
export function scoreSets(
  sets: readonly TrendSet[],
  exercise: LoadedExercise,
): ScoredSet[] {
  const metrics = sets.map((set) => getMeasure(set).metric);
  const scoredSets = sets
    .filter((_set, index) => metrics[index] === metrics.at(-1))
    .map((set) => ({ ...set, strength: getSetStrength(set, exercise) }));
  return scoredSets.slice(
    scoredSets.findIndex((set, index) => !isTrial(set, scoredSets[index + 1])),
  );
}

/** Returns the set that gives the lift's level at the end of `sets`. */
export function findLevelSet(
  sets: readonly ScoredSet[],
): ScoredSet | undefined {
  const latest = sets.at(-1);
  if (!latest) return undefined;
  const candidates = sets
    .slice(-LEVEL_WORKOUT_COUNT)
    .filter(
      ({ day }) => countDaysBetween(day, latest.day) <= LEVEL_MAX_AGE_DAYS,
    );
  return maxBy(candidates, (set) => set.strength);
}

export function getLiftChange(before: ScoredSet, after: ScoredSet): LiftChange {
  const change = after.strength / before.strength - 1;
  return { exerciseId: after.exerciseId, before, after, change };
}

export function isGain({ change }: LiftChange): boolean {
  return change >= MIN_RISING_CHANGE;
}

/** A step up counts although its fewer reps may score less, and so does each rep added there. */
function isNewBest(
  set: ScoredSet,
  earlierSets: readonly ScoredSet[],
  exercise: LoadedExercise,
): boolean {
  const isWeaker = (other: ScoredSet): boolean =>
    other.strength * STRENGTH_TOLERANCE < set.strength;
  const compareLoad = (other: ScoredSet): number =>
    getDirection(exercise) *
    (toWeightKey(other.weightKg) - toWeightKey(set.weightKg));
  return (
    earlierSets.every(isWeaker) ||
    earlierSets.every((other) =>
      compareLoad(other) === 0 ? isWeaker(other) : compareLoad(other) < 0,
    )
  );
}

function getStatus(
  sets: readonly ScoredSet[],
  liftChange: LiftChange,
  exercise: LoadedExercise,
): LiftStatus {
  const latestSets = sets.slice(-STATUS_WORKOUT_COUNT);
  const bestIndex = latestSets.findLastIndex((set, index) =>
    isNewBest(set, latestSets.slice(0, index), exercise),
  );
  const countSinceBest = latestSets.length - 1 - bestIndex;
  if (
    countSinceBest >= STALLED_WORKOUT_COUNT ||
    liftChange.change < -MAX_STEADY_LOSS
  )
    return "stalled";
  return countSinceBest < LEVEL_WORKOUT_COUNT && isGain(liftChange)
    ? "rising"
    : "steady";
}

/**
 * Returns one lift's trend from the day `from` on, or null if it has fewer than two
 * days there. `sets` are oldest first, and earlier ones count toward the first level.
 */
export function getLiftTrend(
  sets: readonly TrendSet[],
  exercise: LoadedExercise,
  from: LocalDay,
): LiftTrend | null {
  const scoredSets = scoreSets(sets, exercise);
  const levels = scoredSets.flatMap((set, index) => {
    if (set.day < from || set.day === scoredSets[index + 1]?.day) return [];
    const levelSet = findLevelSet(scoredSets.slice(0, index + 1)) ?? set;
    return { day: set.day, levelSet };
  });
  const [first, last] = [levels[0], levels.at(-1)];
  if (!first || !last || first === last) return null;

  const liftChange = getLiftChange(first.levelSet, last.levelSet);
  return {
    ...liftChange,
    points: levels.map(({ day, levelSet }) => ({
      day,
      value: levelSet.strength,
    })),
    status: getStatus(scoredSets, liftChange, exercise),
  };
}
