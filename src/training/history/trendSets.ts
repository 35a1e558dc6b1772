import type { ExerciseMetadata } from "../../catalog/types";
import { maxBy } from "../../utils/collections";
import { getSetStrength, type LoadedExercise } from "../progression/loadScale";
import { isFindingWeight, REASON_CODES } from "../progression/reasonCodes";
import type { LocalDay, NewSet, SetResult } from "../types";
import { countsForRecords } from "./totals";

/** The trainer keeps these sets light on purpose, so they say nothing about strength. */
export const LIGHT_REASON_CODES = REASON_CODES.filter(
  (code) => isFindingWeight(code) || code === "easy_day",
);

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
