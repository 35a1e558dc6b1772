import { isBodyweight, isUntouched } from "../../training/tally";
import { isSameWeight, snapToDial } from "../../training/weights";
import type { RootState } from "../types";
import {
  selectCountingTally,
  selectEntry,
  selectLiveWorkout,
  selectRestDeadline,
  selectRestReps,
  selectSetToDo,
  selectTally,
} from "../workout/selectors";
import {
  selectConnectionStatus,
  selectHasSensor,
  selectIsSensorStuck,
  selectLiveDialKg,
  selectPairedDevice,
} from "./selectors";

/** The states of an active set while the dumbbell is connected. */
export type LiveSetStatus =
  | "ready"
  | "dialMismatch"
  | "counting"
  | "corrected"
  | "loggedByDial"
  | "noReps"
  | "bodyweight";

export type PlayerSensorStatus =
  | LiveSetStatus
  | "hidden"
  | "unpaired"
  | "connecting"
  | "notConnected"
  | "connectionLost"
  | "writeFailed"
  | "repsDuringRest";

/**
 * The weight to advise for the current set. Between two sets of one exercise a
 * weight change is the user's choice, so the last sensed `dialKg` replaces
 * `plannedKg`, also while the connection is lost.
 */
export function selectTargetWeightKg(state: RootState): number {
  const set = selectSetToDo(state);
  if (!set) return 0;
  const tally = selectTally(state);
  const previousSet = selectLiveWorkout(state)?.sets.at(-1);
  const isSameExercise = previousSet?.planItemId === set.item.id;
  return tally && !isBodyweight(tally) && isSameExercise
    ? tally.dialKg
    : set.plannedKg;
}

function selectLiveSetStatus(state: RootState): LiveSetStatus {
  const set = selectSetToDo(state);
  const tally = selectCountingTally(state);
  if (!set || !tally) return "bodyweight";

  const isCorrected = selectEntry(state)?.source === "sensor_edited";
  if (!isUntouched(tally)) return isCorrected ? "corrected" : "counting";
  if (tally.splitFrom !== null) return "loggedByDial";
  if (state.workout.isEmptySetRejected) return "noReps";
  if (isCorrected) return "corrected";
  const targetKg = snapToDial(selectTargetWeightKg(state), set.steps);
  const isDialAtTarget =
    targetKg === 0 ||
    isSameWeight(snapToDial(tally.dialKg, set.steps), targetKg);
  return isDialAtTarget ? "ready" : "dialMismatch";
}

/** Returns a string, so that a rep that leaves the status unchanged causes no render. */
export function selectPlayerSensorStatus(state: RootState): PlayerSensorStatus {
  if (!selectHasSensor(state)) return "hidden";
  if (selectIsSensorStuck(state)) return "writeFailed";
  if (selectSetToDo(state)?.isFreeWeight) return "hidden";
  if (selectRestReps(state) > 0) return "repsDuringRest";
  if (selectConnectionStatus(state) === "reconnecting")
    return state.sensor.isAwaitingConnection
      ? "notConnected"
      : "connectionLost";
  if (selectRestDeadline(state) !== null) return "hidden";
  if (!selectPairedDevice(state)) return "unpaired";
  if (selectLiveDialKg(state) === null) return "connecting";
  return selectLiveSetStatus(state);
}
