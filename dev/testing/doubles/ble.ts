import { BATTERY_LEVEL } from "../../../src/services/dumbbell/battery";
import {
  ERROR_CODES,
  type BleFailure,
  type Listener,
  type Manager,
  type RadioState,
  type Reading,
} from "../../../src/services/dumbbell/library";
import {
  DIAL,
  DUMBBELL_SERVICE,
  REP,
} from "../../../src/services/dumbbell/profile";
import { createEmitter } from "../../../src/utils/emitter";
import {
  OTHER_DUMBBELL,
  OUR_DUMBBELL,
  watch,
  type DumbbellWorld,
} from "../../standIns/dumbbellWorld";
import type { Observable } from "../../standIns/observable";

export interface BleDouble extends Manager {
  /** Sends any bytes as a notification. */
  notify(characteristic: string, bytes: number[]): void;
  /** Scans, connections and monitors that are still open. */
  openHandles(): number;
}

const RADIO_STATES: Record<DumbbellWorld["bluetooth"], RadioState> = {
  on: "PoweredOn",
  bluetoothOff: "PoweredOff",
  denied: "Unauthorized",
};

function failure(name: keyof typeof ERROR_CODES): Error & BleFailure {
  return Object.assign(new Error(name), { errorCode: ERROR_CODES[name] });
}

function uint16(value: number): number[] {
  return [value & 0xff, (value >> 8) & 0xff];
}

function dialBytes(weightKg: number): number[] {
  return [0, ...uint16(Math.round(weightKg * 100))];
}

function reading(bytes: number[]): Reading {
  return { value: Buffer.from(bytes).toString("base64") };
}

/** react-native-ble-plx's manager as its source behaves, near a dumbbell that follows the profile. */
export function createBleDouble(world: Observable<DumbbellWorld>): BleDouble {
  const disconnections = createEmitter<string>();
  const monitors = new Map<Listener<Reading>, string>();
  // A second start overwrites the library's hold on the first one's listener.
  const scans: (() => void)[] = [];
  let connectedId: string | null = null;

  function notify(characteristic: string, bytes: number[]): void {
    for (const [listener, uuid] of monitors) {
      if (uuid === characteristic) listener(null, reading(bytes));
    }
  }

  function endMonitor(listener: Listener<Reading>, error: BleFailure): void {
    if (monitors.delete(listener))
      void Promise.resolve().then(() => listener(error, null));
  }

  function drop(): void {
    const id = connectedId;
    if (id === null) return;
    connectedId = null;
    for (const listener of monitors.keys())
      endMonitor(listener, failure("DeviceDisconnected"));
    disconnections.emit(id);
  }

  function requireConnection(id: string): void {
    if (connectedId !== id) throw failure("DeviceNotConnected");
  }

  watch(world, "weightKg", (weightKg) =>
    notify(DIAL.uuid, dialBytes(weightKg)),
  );
  watch(world, "repCount", (count) =>
    notify(REP.uuid, [...uint16(count), 0, 0]),
  );
  watch(world, "batteryPct", (percent) => notify(BATTERY_LEVEL, [percent]));
  watch(world, "awake", drop);
  watch(world, "bluetooth", drop);

  return {
    notify,
    openHandles: () =>
      scans.length + monitors.size + Number(connectedId !== null),

    destroy: async () => drop(),
    state: async () => RADIO_STATES[world.get().bluetooth],
    onStateChange: (listener) => ({
      remove: watch(world, "bluetooth", (state) =>
        listener(RADIO_STATES[state]),
      ),
    }),
    async startDeviceScan(_services, _options, listener) {
      function advertise({ awake, otherNearby }: DumbbellWorld): void {
        const bare = { localName: null, serviceUUIDs: null };
        listener(null, { ...bare, id: "5A", name: "Headphones", rssi: -40 });
        if (awake)
          listener(null, {
            ...bare,
            ...OUR_DUMBBELL,
            serviceUUIDs: [DUMBBELL_SERVICE],
          });
        if (otherNearby) listener(null, { ...bare, ...OTHER_DUMBBELL });
      }
      scans.push(world.subscribe(advertise));
      advertise(world.get());
    },
    stopDeviceScan: async () => void scans.pop()?.(),
    async connectToDevice(id) {
      if (connectedId === id) throw failure("DeviceAlreadyConnected");
      // iOS waits for an absent device without end.
      if (id === OUR_DUMBBELL.id && !world.get().awake)
        await new Promise(() => undefined);
      connectedId = id;
    },
    async cancelDeviceConnection(id) {
      requireConnection(id);
      drop();
    },
    onDeviceDisconnected: (id, listener) => ({
      remove: disconnections.subscribe((dropped) => {
        if (dropped === id) listener();
      }),
    }),
    discoverAllServicesAndCharacteristicsForDevice: async (id) =>
      requireConnection(id),
    async characteristicsForDevice(id) {
      requireConnection(id);
      if (id !== OUR_DUMBBELL.id) throw failure("ServiceNotFound");
      return [DIAL, REP].map(({ uuid }) => ({ uuid, isNotifiable: true }));
    },
    async readCharacteristicForDevice(id, _service, uuid) {
      requireConnection(id);
      const { weightKg, batteryPct } = world.get();
      return reading(uuid === DIAL.uuid ? dialBytes(weightKg) : [batteryPct]);
    },
    monitorCharacteristicForDevice(_id, _service, uuid, listener) {
      monitors.set(listener, uuid);
      return {
        remove: () => endMonitor(listener, failure("OperationCancelled")),
      };
    },
  };
}
