import type { MuscleGroup } from "../../catalog/types";
import type { NewSet, PlannedSet, SetResult, Workout } from "../types";
import {
  getDurationSec,
  getEndTime,
  getNextSequence,
} from "../workout/lifecycle";

/** An import without a duration is stored as one second. */
export function getKnownDurationSec(workout: Workout): number | null {
  const seconds = getDurationSec(workout);
  return workout.sourceKey !== null && seconds <= 1 ? null : seconds;
}

/** What the Journal's editors can change in a set. */
export type SetDetails = SetResult & Pick<NewSet, "kind" | "rpe">;

export type TypedSet = SetDetails &
  Pick<NewSet, "id" | "exerciseId" | "supersetId"> & {
    /** The targets of a set that was filled in from a template. */
    planned?: Pick<PlannedSet, "range" | "target" | "restSec">;
  };

/** Sets entered afterwards follow the others, and date from the workout's end. `createPastPlan` gives their plan. */
export function createLateSets(
  typedSets: readonly TypedSet[],
  workout: Workout,
  earlierSets: readonly NewSet[],
): NewSet[] {
  return typedSets.map(({ planned, ...set }, index) => ({
    ...set,
    plannedSetId: planned ? index : null,
    sequence: getNextSequence(earlierSets) + index,
    source: "manual",
    note: "",
    completedAt: getEndTime(workout, earlierSets),
  }));
}

/** The group that all the exercises share, or else full body. */
export function getCommonGroup(groups: readonly MuscleGroup[]): MuscleGroup {
  const [first = "full_body"] = groups;
  return groups.every((group) => group === first) ? first : "full_body";
}
