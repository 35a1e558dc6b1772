import { groupBy, sumBy } from "../../utils/collections";
import { toWeightKey } from "../equipment/weights";
import { getAmount, getMeasure } from "../measures";
import type { ExerciseSession, SessionSet, SetResult } from "../types";
import { getEffort, type Effort } from "./effort";
import { getStrength, type LoadScale } from "./loadScale";
import { isFindingWeight } from "./reasonCodes";
import type { SetLoad } from "./types";

/** Enough sessions to find a stall among easy days. */
export const SESSION_HISTORY_LIMIT = 8;
const STALLED_SESSION_COUNT = 3;

export function toSetLoad(set: SetResult): SetLoad {
  return { amount: getAmount(getMeasure(set)), weightKg: set.weightKg };
}

/** Returns the weight of most `sets`, the harder on a tie, with its mean amount. */
export function getWorkingLoad(
  sets: readonly SetLoad[],
  { direction }: Pick<LoadScale, "direction">,
): SetLoad {
  const workingSets = [
    ...groupBy(sets, (set) => toWeightKey(set.weightKg)).values(),
  ].reduce((best, group) => {
    const order =
      group.length - best.length ||
      direction * (group[0].weightKg - best[0].weightKg);
    return order > 0 ? group : best;
  });
  return {
    weightKg: workingSets[0].weightKg,
    amount: sumBy(workingSets, (set) => set.amount) / workingSets.length,
  };
}

/** The rating of an exercise is stored on its last set. */
export function getSessionEffort({ sets }: ExerciseSession): Effort | null {
  return getEffort(sets.at(-1)?.rpe ?? null);
}

export function isShortOfTarget(set: SessionSet): boolean {
  return (
    set.planned !== null &&
    toSetLoad(set).amount < getAmount(set.planned.target)
  );
}

function getMeanStrength({ sets }: ExerciseSession, scale: LoadScale): number {
  return sumBy(sets, (set) => getStrength(toSetLoad(set), scale)) / sets.length;
}

/**
 * Whether each of the three latest `sessions` missed a target or was rated
 * hard, and none beat the session before them. The search for a first weight does not count.
 */
export function hasStalled(
  sessions: readonly ExerciseSession[],
  scale: LoadScale,
): boolean {
  const latestSessions = sessions.slice(0, STALLED_SESSION_COUNT);
  const reference =
    sessions[STALLED_SESSION_COUNT] ?? sessions[STALLED_SESSION_COUNT - 1];
  if (!reference) return false;
  const referenceStrength = getMeanStrength(reference, scale);
  return latestSessions.every(
    (session) =>
      session.reasonCode !== "step_back" &&
      !isFindingWeight(session.reasonCode) &&
      (session.sets.some(isShortOfTarget) ||
        getSessionEffort(session) === "hard") &&
      getMeanStrength(session, scale) <= referenceStrength + 1e-6,
  );
}
