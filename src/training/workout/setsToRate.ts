import { shouldAskEffort } from "../progression/effortQuestion";
import type { LoggedSet, PlanItem } from "../types";
import {
  getLatestPlannedSet,
  getLoggedSets,
  hasOpenSets,
  type Progress,
} from "./plan";
import { groupItems } from "./setOrder";

export interface SetToRate {
  item: PlanItem;
  /** The item's latest working set, which holds the rating. */
  set: LoggedSet;
  /** The rating applies to the whole exercise, and moves no further set. */
  isLast: boolean;
}

/**
 * Returns the sets to ask about after the latest one: one for each exercise of
 * its superset at most. With `isWorkoutOver`, open sets count as abandoned.
 */
export function getSetsToRate(
  progress: Progress,
  { isWorkoutOver = false }: { isWorkoutOver?: boolean } = {},
): SetToRate[] {
  const latestItemId = getLatestPlannedSet(progress)?.itemId;
  const latestItems = groupItems(progress.plan.items).find((items) =>
    items.some(({ id }) => id === latestItemId),
  );
  return (latestItems ?? []).flatMap((item) => {
    const workingSets = getLoggedSets(progress, item.id).filter(
      ({ kind }) => kind === "working",
    );
    const set = workingSets.at(-1);
    const isLast = isWorkoutOver || !hasOpenSets(progress, item.id);
    return set && shouldAskEffort(item.reasonCode, workingSets.at(-2), isLast)
      ? [{ item, set, isLast }]
      : [];
  });
}
