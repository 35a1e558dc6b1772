import type { SessionSet } from "../types";
import { getEffort } from "./effort";
import { isFindingWeight, type ReasonCode } from "./reasonCodes";

/**
 * Whether to ask for the effort of the working set that follows `previousSet`.
 * While the weight is being found, the question continues as long as the answers move it.
 */
export function shouldAskEffort(
  reasonCode: ReasonCode,
  previousSet: Pick<SessionSet, "rpe"> | undefined,
  isLastSet: boolean,
): boolean {
  if (reasonCode === "mobility") return false;
  if (isLastSet) return true;
  if (!isFindingWeight(reasonCode)) return false;
  if (!previousSet) return true;
  const effort = getEffort(previousSet.rpe);
  return effort === "easy" || effort === "hard";
}
