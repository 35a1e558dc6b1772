import type { PairedDevice } from "../../db/profile/pairedDevice";
import type {
  Connection,
  SensorErrorKind,
} from "../../services/dumbbell/types";
import { selectProfile } from "../profile/selectors";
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

export function selectConnectionErrorKind(
  state: RootState,
): SensorErrorKind | null {
  const { connection } = state.sensor;
  return connection.status === "reconnecting" ? connection.errorKind : null;
}

/** Null unless the sensor is active. */
export function selectSensedDialKg(state: RootState): number | null {
  return state.sensor.memory.dialKg;
}

export function selectIsSensorActive(state: RootState): boolean {
  return selectSensedDialKg(state) !== null;
}

export function selectIsPlayerFocused(state: RootState): boolean {
  return state.sensor.isPlayerFocused;
}

/** False for a dumbbell that has not connected since the launch or the workout's start. */
export function selectIsConnectionLost(state: RootState): boolean {
  return (
    selectConnectionStatus(state) === "reconnecting" &&
    !state.sensor.isAwaitingConnection
  );
}

export function selectIsBatteryLow(state: RootState): boolean {
  return (selectPairedDevice(state)?.batteryPct ?? 100) <= LOW_BATTERY_PCT;
}

/** True from an input's arrival until it is consumed, which follows the commit of its commands. */
export function selectHasPendingSensorInput(state: RootState): boolean {
  return state.sensor.backlog.length > 0;
}

/** A command of the sensor's state machine could not be written. */
export function selectHasSensorWriteFailed(state: RootState): boolean {
  return state.sensor.hasWriteFailed;
}
