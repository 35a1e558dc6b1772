import { createEmitter } from "../../utils/emitter";
import type { Logger } from "../logger/types";
import type { Manager, RadioState } from "./library";
import type { BluetoothPermission } from "./permission";
import type { Scope } from "./scope";
import { SensorError, type SensorErrorKind } from "./types";

export interface Radio {
  requestPermission(): Promise<void>;
  /** Waits for Bluetooth to be on, and fails the scope whenever it is not. */
  acquire(scope: Scope): Promise<Manager>;
  onReady(listener: () => void): () => void;
  /** Releases the native manager, if one was created. */
  destroy(): Promise<void>;
}

// "Unknown" and "Resetting" pass by themselves. iOS stays unknown while it prompts.
const ERROR_KINDS: Partial<Record<RadioState, SensorErrorKind>> = {
  PoweredOff: "bluetoothOff",
  Unauthorized: "denied",
  Unsupported: "noBluetooth",
};

export function createRadio(
  createManager: () => Manager,
  permission: BluetoothPermission,
  logger: Logger,
): Radio {
  const states = createEmitter<RadioState>();
  let created: Manager | undefined;

  /** Creating the manager is what prompts on iOS, so it waits until it is needed. */
  function manager(): Manager {
    if (!created) {
      created = createManager();
      created.onStateChange(states.emit);
    }
    return created;
  }

  function waitForKnownState(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = states.subscribe(checkState);
      function finishWaiting(): void {
        unsubscribe();
        resolve();
      }
      function checkState(state: RadioState): void {
        if (state !== "Unknown") finishWaiting();
      }
      manager().state().then(checkState, finishWaiting);
    });
  }

  return {
    async requestPermission() {
      // Android rejects if the app has just left the screen, which is a refusal.
      await permission
        .request()
        .catch((error) =>
          logger.logError("bluetooth.requestPermission", error),
        );
      await waitForKnownState();
    },
    async acquire(scope) {
      if (!(await scope.wait(permission.isGranted())))
        throw new SensorError("denied");
      return scope.wait(
        new Promise((resolve) => {
          function follow(state: RadioState): void {
            const errorKind = ERROR_KINDS[state];
            if (errorKind) scope.end(new SensorError(errorKind));
            else if (state === "PoweredOn") resolve(manager());
          }
          scope.defer(states.subscribe(follow));
          manager().state().then(follow, scope.end);
        }),
      );
    },
    onReady: (listener) =>
      states.subscribe((state) => {
        if (state === "PoweredOn") listener();
      }),
    async destroy() {
      const destroyed = created;
      created = undefined;
      await destroyed
        ?.destroy()
        .catch((error) => logger.logError("bluetooth.destroy", error));
    },
  };
}
