import type { LoadType } from "../../catalog/types";
import { fold } from "../../utils/text";

/** "Assisted" in the app's five languages, folded. It does not match "unassisted". */
const ASSISTED_NAME = /\b(assist|asistid|unterstutz)/;

/** What is known of an exercise whose load type nobody has stated. */
export interface LoadEvidence {
  name: string;
  hasSets: boolean;
  hasPositiveWeight: boolean;
  /** Some trackers write assistance as a negative weight. */
  hasNegativeWeight: boolean;
  exceedsDial: boolean;
}

export function inferLoadType(evidence: LoadEvidence): LoadType {
  const { name, hasSets, hasPositiveWeight, hasNegativeWeight } = evidence;
  if (ASSISTED_NAME.test(fold(name))) return "assisted";
  // With weights of both signs, the positive ones were added to the body.
  if (hasNegativeWeight) return hasPositiveWeight ? "bodyweight" : "assisted";
  if (evidence.exceedsDial) return "external";
  return hasSets && !hasPositiveWeight ? "bodyweight" : "dumbbell";
}
