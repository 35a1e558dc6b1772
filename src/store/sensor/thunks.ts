import {
  deletePairedDevice,
  markDeviceSeen,
  writePairedDevice,
} from "../../db/profile/pairedDevice";
import type { NearbyDumbbell } from "../../services/dumbbell/types";
import type { SensorInput } from "../../training/sensor/types";
import { changeSetup } from "../profile/thunks";
import type { AppThunk } from "../types";
import { flushBacklog } from "./backlog";
import { selectHasSensor, selectPairedDevice } from "./selectors";
import { inputQueued } from "./slice";

/** Rejects with a `SensorError` if the dumbbell cannot be connected. */
export function pairDumbbell({ id, name }: NearbyDumbbell): AppThunk {
  return async (dispatch, getState, { services }) => {
    await services.dumbbell.connect(id);
    try {
      const batteryPct = await services.dumbbell.battery();
      const device = { id, name, batteryPct, lastSeenAt: services.now() };
      // The user may have changed model, or deleted everything, while it connected.
      if (selectHasSensor(getState()))
        await dispatch(
          changeSetup("pairedDevice", (sql) => writePairedDevice(sql, device)),
        );
    } finally {
      if (!selectPairedDevice(getState())) await services.dumbbell.disconnect();
    }
  };
}

export function forgetDumbbell(): AppThunk {
  return changeSetup("pairedDevice", deletePairedDevice);
}

/** It never rejects: the next sighting tries again. */
export function markDumbbellSeen(batteryPct: number | null): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      changeSetup("pairedDevice", (sql) =>
        markDeviceSeen(sql, services.now(), batteryPct),
      ),
    ).catch((error) => services.logger.logError("sensor.markSeen", error));
}

/** A dumbbell need not notify its battery level, so it is asked now and then. */
export function refreshBattery(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const batteryPct = await services.dumbbell.battery();
    if (batteryPct !== null) await dispatch(markDumbbellSeen(batteryPct));
  };
}

/** Tries the paired dumbbell at once, however long the wait had grown. */
export function refreshConnection(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const device = selectPairedDevice(getState());
    if (!device) return;
    services.dumbbell.reconnect(device.id);
    await dispatch(refreshBattery());
  };
}

function submitInput(input: SensorInput): AppThunk {
  return (dispatch) => {
    dispatch(inputQueued(input));
    return dispatch(flushBacklog());
  };
}

/** Logs the current set if `selectSensedSetEnd` says that it is over. Its rest runs from its last rep. */
export function logSetIfOver(): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(submitInput({ type: "stillnessChecked", ts: services.now() }));
}

/** Logs the one or two reps that the Player offers, as an additional set. */
export function logTrial(): AppThunk {
  return submitInput({ type: "trialAccepted" });
}
