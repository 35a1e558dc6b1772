import type { ExerciseMetadata } from "../../catalog/types";
import { isSameWeight } from "../equipment/weights";
import { clamp, REPS } from "../limits";
import { getAmount } from "../measures";
import type { SetValues } from "../types";
import type {
  DraftContext,
  DraftEvent,
  EnteredValues,
  ManualDraft,
  SensedDraft,
  SetDraft,
} from "../workout/draft/types";

type Sides = Pick<ExerciseMetadata, "perSide">;

/** Fewer reps may be handling of the dumbbell, or a trial of its weight. */
export const MIN_SET_REPS = 3;

/** Reps are ignored in timed, bodyweight, assisted and other-equipment sets. */
export function usesSensor({ exercise, target }: DraftContext): boolean {
  return exercise.loadType === "dumbbell" && target.metric === "reps";
}

export function createSensedDraft(dialKg: number): SensedDraft {
  return {
    mode: "sensed",
    count: 0,
    repTimes: [],
    dialKg,
    enteredReps: null,
    repOffset: null,
    weightKg: null,
    trial: null,
    mayMissReps: false,
    splitFromId: null,
    wasRejected: false,
  };
}

/** Neither the sensor nor the user has given it any reps. */
export function isUntouched({ count, enteredReps }: SensedDraft): boolean {
  return count === 0 && enteredReps === null;
}

export function isUnloaded({ weightKg }: SensedDraft): boolean {
  return weightKg === 0;
}

/** Returns `draft` if it is a loaded set with sensed reps. */
export function getCountedDraft(draft: SetDraft | null): SensedDraft | null {
  return draft?.mode === "sensed" && draft.count > 0 && !isUnloaded(draft)
    ? draft
    : null;
}

/** Converts a count of both sides' reps to the reps that are logged. */
export function convertCountToReps(count: number, { perSide }: Sides): number {
  return clamp(perSide ? Math.ceil(count / 2) : count, REPS);
}

export function convertRepsToCount(reps: number, { perSide }: Sides): number {
  return perSide ? 2 * reps : reps;
}

export function getSensedValues(draft: SensedDraft, sides: Sides): SetValues {
  const sensedReps = convertCountToReps(draft.count, sides);
  const reps = clamp(
    Math.max(draft.enteredReps ?? 0, sensedReps + (draft.repOffset ?? 0)),
    REPS,
  );
  const weightKg = draft.weightKg ?? draft.dialKg;
  const isAsSensed =
    reps === sensedReps && isSameWeight(weightKg, draft.dialKg);
  const source = isAsSensed ? "sensor" : "sensor_edited";
  return { reps, seconds: null, weightKg, source };
}

/** A one-sided target counts both sides. */
export function hasReachedTarget(
  { count, enteredReps, repOffset }: SensedDraft,
  { exercise, target }: DraftContext,
): boolean {
  const repsToSense = (enteredReps ?? getAmount(target)) - (repOffset ?? 0);
  return count >= convertRepsToCount(repsToSense, exercise);
}

/** Whether the count is only one or two uncorrected reps against a higher target. */
export function isTrial(draft: SensedDraft, set: DraftContext): boolean {
  return (
    draft.repOffset === null &&
    convertCountToReps(draft.count, set.exercise) < MIN_SET_REPS &&
    !hasReachedTarget(draft, set)
  );
}

/** Restarts the count, and keeps its reps as a trial that the user may log. */
export function restartAfterTrial(
  draft: SensedDraft,
  sides: Sides,
): SensedDraft {
  const { dialKg, enteredReps, weightKg } = draft;
  const trial = getSensedValues({ ...draft, enteredReps: null }, sides);
  return { ...createSensedDraft(dialKg), enteredReps, weightKg, trial };
}

/** Whether the set has reps at a weight other than `dialKg`. */
export function isEndedByDial(draft: SensedDraft, dialKg: number): boolean {
  return (
    getCountedDraft(draft) !== null &&
    !isSameWeight(dialKg, draft.dialKg) &&
    !isSameWeight(dialKg, draft.weightKg ?? draft.dialKg)
  );
}

/** Returns a manual draft that shows the values of `draft`. */
export function convertToManual(
  draft: SensedDraft,
  origin: ManualDraft["origin"],
  sides: Sides,
): ManualDraft {
  const { reps, weightKg } =
    draft.count > 0
      ? getSensedValues(draft, sides)
      : { reps: draft.enteredReps, weightKg: draft.weightKg };
  return { mode: "manual", reps, weightKg, dialKg: draft.dialKg, origin };
}

/** A reading that ends the set leaves the draft as it is, for the state machine to log. */
function readDial(draft: SensedDraft, dialKg: number): SensedDraft {
  if (isSameWeight(dialKg, draft.dialKg) || isEndedByDial(draft, dialKg))
    return draft;
  // A turn overrules an entered weight.
  return { ...draft, dialKg, weightKg: isUnloaded(draft) ? 0 : null };
}

function correctValues(
  draft: SensedDraft,
  { reps, weightKg }: EnteredValues,
  sides: Sides,
): SensedDraft {
  const corrected = { ...draft, weightKg: weightKg ?? draft.weightKg };
  if (reps === undefined) return corrected;
  if (draft.count === 0) return { ...corrected, enteredReps: reps };
  const repOffset = reps - convertCountToReps(draft.count, sides);
  return { ...corrected, enteredReps: null, repOffset, mayMissReps: false };
}

export function reduceSensedDraft(
  draft: SensedDraft,
  event: DraftEvent,
  sides: Sides,
): SensedDraft | ManualDraft {
  switch (event.type) {
    case "valuesEntered": {
      if (event.isSensorActive)
        return correctValues(draft, event.values, sides);
      const manual = convertToManual(draft, "offlineEntry", sides);
      const { reps = manual.reps, weightKg = manual.weightKg } = event.values;
      return { ...manual, reps, weightKg };
    }
    case "dialRead":
      return readDial(draft, event.dialKg);
    case "completionRejected":
      return { ...draft, wasRejected: true };
    default:
      return draft;
  }
}
