import {
  deletePairedDevice,
  markDeviceSeen,
  writePairedDevice,
} from "../../db/pairedDevice";
import type { NearbyDumbbell } from "../../services/dumbbell/types";
import { withoutRest } from "../../training/rest";
import { withReps } from "../../training/tally";
import { changeSetup } from "../setup/thunks";
import type { AppThunk } from "../types";
import { storePlan } from "../workout/planThunks";
import { selectRestReps, selectTally } from "../workout/selectors";
import { tallyChanged } from "../workout/slice";
import { step } from "../workout/step";
import { selectHasSensor, selectPairedDevice } from "./selectors";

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
export function noteDumbbellSeen(batteryPct: number | null): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      changeSetup("pairedDevice", (sql) =>
        markDeviceSeen(sql, services.now(), batteryPct),
      ),
    ).catch(() => undefined);
}

/** A dumbbell need not notify its battery level, so it is asked now and then. */
export function refreshBattery(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    const batteryPct = await services.dumbbell.battery();
    if (batteryPct !== null) await dispatch(noteDumbbellSeen(batteryPct));
  };
}

/** Tries the paired dumbbell at once, however long the wait had grown. */
export function checkOnDumbbell(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const device = selectPairedDevice(getState());
    if (!device) return;
    services.dumbbell.reconnect(device.id);
    await dispatch(refreshBattery());
  };
}

/** Ends the rest, and counts the reps done during it. */
export function startSetNow(): AppThunk {
  return step(async (context) => {
    const tally = selectTally(context.state);
    const reps = selectRestReps(context.state);
    return [
      await storePlan(context, withoutRest(context.live.plan)),
      tallyChanged(tally && withReps(tally, reps)),
    ];
  });
}
