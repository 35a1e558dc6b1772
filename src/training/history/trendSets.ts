import type { ExerciseMetadata } from "../../catalog/types";
import { maxBy } from "../../utils/collections";
import { toWeightKey } from "../equipment/weights";
import { getEffort } from "../progression/effort";
import {
  getDirection,
  getSetStrength,
  type LoadedExercise,
} from "../progression/loadScale";
import {
  isFindingWeight,
  REASON_CODES,
  type ReasonCode,
} from "../progression/reasonCodes";
import type { LocalDay, NewSet, SetResult } from "../types";
import { countsForRecords } from "./totals";

/** The trainer plans these sets light on purpose. */
export const LIGHT_REASON_CODES = REASON_CODES.filter(
  (code) => isFindingWeight(code) || code === "easy_day",
);

/** How a set was planned, with one of `LIGHT_REASON_CODES`. */
export interface LightPlan {
  reasonCode: ReasonCode;
  weightKg: number;
}

/**
 * Whether `sets`, an exercise's working sets in one workout, show strength despite
 * the first one's `plan`. A first weight does once it is rated Right or Hard or, without a rating,
 * if the lifter began above the plan.
 */
export function showsStrength(
  sets: readonly Pick<NewSet, "weightKg" | "rpe">[],
  plan: LightPlan,
  exercise: LoadedExercise,
): boolean {
  const [first] = sets;
  if (!first || plan.reasonCode === "easy_day") return false;
  const effort = getEffort(sets.at(-1)?.rpe ?? null);
  if (effort !== null) return effort !== "easy";
  const increase = toWeightKey(first.weightKg) - toWeightKey(plan.weightKg);
  return getDirection(exercise) * increase > 0;
}

/** The set that stands for one exercise of one workout in the strength trend. */
export interface TrendSet extends SetResult {
  exerciseId: string;
  day: LocalDay;
}

/** Returns the strongest working set of `sets`. Warm-up moves and stretches have none. */
export function findTrendSet(
  sets: readonly (SetResult & Pick<NewSet, "kind">)[],
  exercise: LoadedExercise & Pick<ExerciseMetadata, "category">,
): SetResult | undefined {
  if (exercise.category !== "strength") return undefined;
  return maxBy(sets.filter(countsForRecords), (set) =>
    getSetStrength(set, exercise),
  );
}
