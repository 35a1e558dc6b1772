import {
  SensorError,
  type Connection,
  type DumbbellSensor,
  type SensorErrorKind,
} from "../../src/services/dumbbell/types";
import type { SensorEvent } from "../../src/training/sensor/sensorEvents";
import type { Instant } from "../../src/training/types";
import { createEmitter } from "../../src/utils/emitter";
import {
  createDumbbellWorld,
  OTHER_DUMBBELL,
  OUR_DUMBBELL,
  watch,
  type DumbbellControls,
  type DumbbellWorld,
} from "./dumbbellWorld";
import { createObservable, type Observable } from "./observable";

export interface FakeDumbbellSensor extends DumbbellSensor, DumbbellControls {
  world: Observable<DumbbellWorld>;
  /** 15 kg, then 8 reps. */
  playScript(millisecondsPerRep?: number): Promise<void>;
  /** Delivers any event, such as a stale or a repeated one. */
  emit(event: SensorEvent): void;
}

export function createFakeDumbbellSensor(
  now: () => Instant,
): FakeDumbbellSensor {
  const { world, controls, notePermissionRequest } = createDumbbellWorld();
  const events = createEmitter<SensorEvent>();
  const connection = createObservable<Connection>({ status: "disconnected" });
  let targetId: string | null = null;

  function isConnected(): boolean {
    return connection.get().status === "connected";
  }

  function emit(event: SensorEvent): void {
    if (isConnected()) events.emit(event);
  }

  function getConnectErrorKind(id: string): SensorErrorKind | null {
    const { bluetooth, awake, otherNearby } = world.get();
    if (bluetooth !== "on") return bluetooth;
    if (id === OTHER_DUMBBELL.id && otherNearby) return "unsupported";
    return id === OUR_DUMBBELL.id && awake ? null : "unreachable";
  }

  function settleConnection(): void {
    if (targetId === null) return;
    const errorKind = getConnectErrorKind(targetId);
    if (errorKind) return connection.set({ status: "reconnecting", errorKind });
    if (isConnected()) return;
    events.emit({ type: "weight", weightKg: world.get().weightKg, ts: now() });
    connection.set({ status: "connected" });
  }

  function reconnect(id: string): void {
    if (targetId !== id) connection.set({ status: "connecting" });
    targetId = id;
    settleConnection();
  }

  async function disconnect(): Promise<void> {
    targetId = null;
    connection.set({ status: "disconnected" });
  }

  watch(world, "weightKg", (weightKg) =>
    emit({ type: "weight", weightKg, ts: now() }),
  );
  watch(world, "repCount", (repCount) =>
    emit({ type: "rep", repCount, ts: now() }),
  );
  watch(world, "awake", settleConnection);
  watch(world, "bluetooth", settleConnection);

  return {
    ...controls,
    world,
    emit,
    async playScript(millisecondsPerRep = 0) {
      controls.dial(15);
      for (let done = 0; done < 8; done++) {
        await new Promise((resolve) => setTimeout(resolve, millisecondsPerRep));
        controls.rep();
      }
    },

    requestPermission: async () => notePermissionRequest(),
    scan: (onFound, signal) =>
      new Promise((resolve, reject) => {
        if (signal.aborted) return resolve();
        const stopLooking = world.subscribe(look);
        function look({ bluetooth, awake, otherNearby }: DumbbellWorld): void {
          if (bluetooth !== "on") {
            stopLooking();
            return reject(new SensorError(bluetooth));
          }
          if (awake) onFound(OUR_DUMBBELL);
          if (otherNearby) onFound(OTHER_DUMBBELL);
        }
        signal.addEventListener("abort", () => {
          stopLooking();
          resolve();
        });
        look(world.get());
      }),
    async connect(id) {
      const errorKind = getConnectErrorKind(id);
      if (!errorKind) return reconnect(id);
      await disconnect();
      throw new SensorError(errorKind);
    },
    reconnect,
    disconnect,
    battery: async () => (isConnected() ? world.get().batteryPct : null),
    onEvent: events.subscribe,
    onConnectionChange: connection.subscribe,
    onBatteryChange: (listener) =>
      watch(world, "batteryPct", (percent) => {
        if (isConnected()) listener(percent);
      }),
    onBluetoothReady: (listener) =>
      watch(world, "bluetooth", (state) => {
        if (state === "on") listener();
      }),
  };
}
