import type { PairedDevice } from "../../db/pairedDevice";
import type { Connection, Obstacle } from "../../services/dumbbell/types";
import { selectProfile } from "../setup/selectors";
import type { RootState } from "../types";

const LOW_BATTERY_PCT = 20;

export function selectHasSensor(state: RootState): boolean {
  return selectProfile(state).dumbbellModel === "connected";
}

/** A pairing outlasts a switch to a manual model, but is not in use meanwhile. */
export function selectPairedDevice(state: RootState): PairedDevice | null {
  return selectHasSensor(state) ? state.setup.pairedDevice : null;
}

export function selectConnectionStatus(state: RootState): Connection["status"] {
  return state.sensor.connection.status;
}

export function selectConnectionObstacle(state: RootState): Obstacle | null {
  const { connection } = state.sensor;
  return connection.status === "reconnecting" ? connection.obstacle : null;
}

/** Null unless the sensor is live. */
export function selectLiveDialKg(state: RootState): number | null {
  return state.sensor.readings.dialKg;
}

export function selectIsBatteryLow(state: RootState): boolean {
  return (selectPairedDevice(state)?.batteryPct ?? 100) <= LOW_BATTERY_PCT;
}

/** A turn of the dial ended a set that could not be written. */
export function selectIsSensorStuck(state: RootState): boolean {
  return state.sensor.isStuck;
}
