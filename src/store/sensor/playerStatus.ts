import { constrainWeight } from "../../training/equipment/loads";
import { isSameWeight } from "../../training/equipment/weights";
import {
  isUnloaded,
  isUntouched,
  usesSensor,
} from "../../training/sensor/sensedDraft";
import type { SensedDraft } from "../../training/workout/draft/types";
import {
  getLatestPlannedSet,
  getPlannedSet,
} from "../../training/workout/plan";
import { selectDial } from "../profile/selectors";
import type { RootState } from "../types";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectDraft,
  selectRestDeadline,
  selectSensedDraft,
  selectSetValues,
  type UpcomingSet,
} from "../workout/selectors";
import {
  selectConnectionStatus,
  selectHasSensor,
  selectIsConnectionLost,
  selectIsSensorActive,
  selectHasSensorWriteFailed,
  selectPairedDevice,
} from "./selectors";

/** The states of an active set that the connected dumbbell counts, or is ready to count. */
export type SensedSetStatus =
  | "ready"
  | "dialMismatch"
  | "counting"
  | "corrected"
  | "totalEntered"
  | "setOver"
  | "loggedByDial"
  | "noReps"
  | "mayMissReps"
  | "awaitingRep";

export type PlayerSensorStatus =
  | SensedSetStatus
  | "hidden"
  | "unpaired"
  | "connecting"
  | "notConnected"
  | "connectionLost"
  | "writeFailed"
  | "manualSet"
  | "pacedSet"
  | "bodyweight"
  | "optionalLoad"
  | "trialOffered";

/**
 * The weight to advise for the current set. Between two sets planned at one
 * weight, a weight change is the user's choice, so the last sensed `dialKg`
 * replaces the prefilled weight, also while the connection is lost. A weight
 * that the trainer has changed, as after a rating, is advised all the same.
 */
export function selectTargetWeightKg(state: RootState): number {
  const activeWorkout = selectActiveWorkout(state);
  const set = selectCurrentSet(state);
  if (!activeWorkout || !set) return 0;
  const draft = selectSensedDraft(state);
  if (!draft || isUnloaded(draft)) return set.weightKg;
  const previous = getLatestPlannedSet(activeWorkout);
  const planned = getPlannedSet(activeWorkout.plan, set.id);
  const keepsWeight =
    previous?.itemId === set.itemId && previous.weightKg === planned?.weightKg;
  const liftedKg = constrainWeight(
    activeWorkout.sets.at(-1)?.weightKg ?? 0,
    set.exercise,
    selectDial(state),
  );
  const isChangedByTrainer = !isSameWeight(liftedKg, set.weightKg);
  return keepsWeight && !isChangedByTrainer ? draft.dialKg : set.weightKg;
}

function selectSensedSetStatus(
  state: RootState,
  set: UpcomingSet,
  draft: SensedDraft,
): PlayerSensorStatus {
  if (isUnloaded(draft)) return "bodyweight";
  if (draft.mayMissReps) return "mayMissReps";
  const values = selectSetValues(state);
  const isCorrected = values?.source === "sensor_edited";
  if (isCorrected && values.reps === draft.enteredReps) return "totalEntered";
  if (state.sensor.memory.run?.pendingCount) return "setOver";
  if (draft.trial) return "trialOffered";
  if (!isUntouched(draft)) return isCorrected ? "corrected" : "counting";
  if (draft.splitFromId !== null) return "loggedByDial";
  if (draft.wasRejected) return "noReps";
  if (isCorrected) return "corrected";
  const [targetKg = 0, dialKg = 0] = [
    selectTargetWeightKg(state),
    draft.dialKg,
  ].map((kg) => constrainWeight(kg, set.exercise, selectDial(state)));
  return targetKg === 0 || isSameWeight(dialKg, targetKg)
    ? "ready"
    : "dialMismatch";
}

/** Returns a string, so that a rep that leaves the status unchanged causes no render. */
export function selectPlayerSensorStatus(state: RootState): PlayerSensorStatus {
  if (!selectHasSensor(state)) return "hidden";
  if (selectHasSensorWriteFailed(state)) return "writeFailed";
  if (selectIsConnectionLost(state)) return "connectionLost";
  const set = selectCurrentSet(state);
  if (!set || !usesSensor(set)) return "hidden";
  if (selectConnectionStatus(state) === "reconnecting") return "notConnected";
  if (selectRestDeadline(state) !== null) return "hidden";
  if (!selectPairedDevice(state)) return "unpaired";
  if (!selectIsSensorActive(state)) return "connecting";

  const draft = selectDraft(state);
  if (draft?.mode === "sensed") return selectSensedSetStatus(state, set, draft);
  if (draft?.mode === "paced")
    return selectSetValues(state)?.weightKg === 0 ? "hidden" : "pacedSet";
  if (draft?.mode !== "manual" || draft.origin === "offlineEntry")
    return "manualSet";
  return set.weightKg === 0 ? "optionalLoad" : "awaitingRep";
}
