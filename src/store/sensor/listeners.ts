import { isAnyOf } from "@reduxjs/toolkit";
import { isStale } from "../../training/sensor/sensorEvents";
import { appForegrounded, appLaunched } from "../lifecycle";
import type { Listen } from "../types";
import {
  restEnded,
  restSkipped,
  workoutClosed,
  workoutStarted,
} from "../workout/slice";
import { flushBacklog } from "./backlog";
import {
  selectConnectionStatus,
  selectIsPlayerFocused,
  selectIsSensorActive,
  selectPairedDevice,
} from "./selectors";
import { connectionChanged, inputQueued } from "./slice";
import { refreshConnection, markDumbbellSeen, refreshBattery } from "./thunks";

export function followDumbbell(listen: Listen): void {
  listen({
    actionCreator: appLaunched,
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      const { dumbbell } = services;
      dumbbell.onEvent((event) => {
        if (isStale(event, services.now())) return;
        const isPlayerInFront =
          selectIsPlayerFocused(getState()) && services.device.isInForeground();
        dispatch(inputQueued({ ...event, isPlayerInFront }));
      });
      dumbbell.onBatteryChange(
        (percent) => void dispatch(markDumbbellSeen(percent)),
      );
      dumbbell.onConnectionChange((connection) => {
        if (selectConnectionStatus(getState()) === "connected")
          void dispatch(markDumbbellSeen(null));
        dispatch(connectionChanged(connection));
        if (connection.status === "connected") void dispatch(refreshBattery());
        else dispatch(inputQueued({ type: "disconnected" }));
      });
      // Any earlier, and loading the pairing would connect with nobody listening.
      followPairing(listen);
    },
  });

  listen({
    matcher: isAnyOf(appLaunched, appForegrounded, workoutStarted),
    effect: (_action, { dispatch }) => dispatch(refreshConnection()),
  });

  listen({
    matcher: isAnyOf(restEnded, restSkipped),
    effect: (_action, { dispatch, getState, extra: { services } }) => {
      if (selectIsSensorActive(getState()))
        dispatch(inputQueued({ type: "restEnded", ts: services.now() }));
    },
  });

  listen({
    matcher: isAnyOf(inputQueued, workoutClosed),
    // The Player shows a failure, and the next input tries again.
    effect: (_action, { dispatch, extra: { services } }) =>
      dispatch(flushBacklog()).catch((error) =>
        services.logger.logError("sensor.processEvents", error),
      ),
  });
}

/** Forgetting, a change of model, a wipe and a restore all come down to this. */
function followPairing(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectPairedDevice(state)?.id !== selectPairedDevice(before)?.id,
    effect: (_action, { dispatch, getState, extra: { services } }) =>
      selectPairedDevice(getState())
        ? dispatch(refreshConnection())
        : services.dumbbell.disconnect(),
  });
}
