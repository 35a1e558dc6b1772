import { SECOND } from "../../training/dates";
import type { SensorEvent } from "../../training/sensor/sensorEvents";
import type { Instant } from "../../training/types";
import { createEmitter } from "../../utils/emitter";
import { createQueue } from "../../utils/queue";
import type { Logger } from "../logger/types";
import type { Manager } from "./library";
import { openLink, type Link } from "./link";
import type { BluetoothPermission } from "./permission";
import { createRadio } from "./radio";
import { scan } from "./scan";
import { runScope } from "./scope";
import {
  SensorError,
  type Connection,
  type DumbbellSensor,
  type SensorErrorKind,
} from "./types";

const FIRST_WAIT = SECOND / 2;
const LONGEST_WAIT = 15 * SECOND;

interface BleOptions {
  createManager(): Manager;
  permission: BluetoothPermission;
  now(): Instant;
  logger: Logger;
}

export interface BleDumbbellSensor extends DumbbellSensor {
  /** Disconnects and releases the native manager. Never rejects. */
  destroy(): Promise<void>;
}

export function createBleDumbbellSensor({
  createManager,
  permission,
  now,
  logger,
}: BleOptions): BleDumbbellSensor {
  const radio = createRadio(createManager, permission, logger);
  const events = createEmitter<SensorEvent>();
  const connections = createEmitter<Connection>();
  const batteryLevels = createEmitter<number>();
  // Each starts only when the one before it is cleaned up: the library has one
  // slot for a scan's listener, and a late cancel would cut the next connection.
  const scanExclusively = createQueue();
  const connectExclusively = createQueue();

  let target: { id: string; controller: AbortController } | null = null;
  let link: Link | null = null;
  let endWait: (() => void) | undefined;
  radio.onReady(() => endWait?.());

  function letGo(): void {
    target?.controller.abort();
    target = null;
    link = null;
    endWait?.();
  }

  function want(id: string): AbortSignal {
    letGo();
    const controller = new AbortController();
    target = { id, controller };
    connections.emit({ status: "connecting" });
    return controller.signal;
  }

  function giveUp(): void {
    letGo();
    connections.emit({ status: "disconnected" });
  }

  function disconnect(): Promise<void> {
    giveUp();
    return connectExclusively(() => undefined);
  }

  /** Resolves when the connection fails or is lost. */
  async function hold(
    id: string,
    signal: AbortSignal,
    onConnected: () => void,
  ): Promise<SensorErrorKind> {
    const errorKind = await runScope(signal, async (scope) => {
      const manager = await radio.acquire(scope);
      const opened = await openLink(scope, {
        manager,
        id,
        now,
        onEvent: events.emit,
        onBattery: batteryLevels.emit,
      });
      if (!scope.isOpen()) return;
      link = opened;
      connections.emit({ status: "connected" });
      onConnected();
    });
    link = null;
    return errorKind;
  }

  function wait(milliseconds: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, milliseconds);
      endWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  async function heal(
    id: string,
    signal: AbortSignal,
    cause: SensorErrorKind,
  ): Promise<void> {
    let errorKind = cause;
    let failures = 0;
    while (!signal.aborted) {
      const waiting = wait(
        Math.min(FIRST_WAIT * 2 ** failures++, LONGEST_WAIT),
      );
      connections.emit({ status: "reconnecting", errorKind });
      await waiting;
      errorKind = await hold(id, signal, () => (failures = 0));
    }
  }

  return {
    requestPermission: radio.requestPermission,
    scan: (onFound, signal) =>
      scanExclusively(() => scan(radio, onFound, signal)),
    connect: (id) =>
      new Promise((resolve, reject) => {
        const signal = want(id);
        void connectExclusively(async () => {
          let hasConnected = false;
          const errorKind = await hold(id, signal, () => {
            hasConnected = true;
            resolve();
          });
          if (hasConnected) return heal(id, signal, errorKind);
          if (!signal.aborted) giveUp();
          reject(new SensorError(errorKind));
        });
      }),
    reconnect(id) {
      if (target?.id === id) return endWait?.();
      const signal = want(id);
      void connectExclusively(async () =>
        heal(id, signal, await hold(id, signal, () => undefined)),
      );
    },
    disconnect,
    async destroy() {
      await disconnect();
      await radio.destroy();
    },
    battery: async () => link?.battery() ?? null,
    onEvent: events.subscribe,
    onConnectionChange: connections.subscribe,
    onBatteryChange: batteryLevels.subscribe,
    onBluetoothReady: radio.onReady,
  };
}
