import { SECOND } from "../../training/dates";
import type { SensorEvent } from "../../training/sensor/sensorEvents";
import type { Instant } from "../../training/types";
import { BATTERY_LEVEL, BATTERY_SERVICE, decodeBatteryLevel } from "./battery";
import { ERROR_CODES, getErrorCode, type Manager } from "./library";
import { toPacket } from "./packets";
import { DIAL, DUMBBELL_SERVICE, REP, type Channel } from "./profile";
import type { Scope } from "./scope";
import { SensorError } from "./types";

/** Covers discovery too, which the library's own timeout does not. */
const SET_UP_TIMEOUT = 15 * SECOND;

export interface Link {
  battery(): Promise<number | null>;
}

interface LinkOptions {
  manager: Manager;
  id: string;
  now(): Instant;
  onEvent(event: SensorEvent): void;
  onBattery(percent: number): void;
}

/** Connects, checks the profile and subscribes. Losing the dumbbell ends the scope. */
export async function openLink(
  scope: Scope,
  { manager, id, now, onEvent, onBattery }: LinkOptions,
): Promise<Link> {
  async function read(service: string, uuid: string): Promise<DataView> {
    const { value } = await scope.wait(
      manager.readCharacteristicForDevice(id, service, uuid),
    );
    return toPacket(value);
  }

  function monitor(
    service: string,
    uuid: string,
    onPacket: (packet: DataView) => void,
    onError?: (error: unknown) => void,
  ): void {
    const subscription = manager.monitorCharacteristicForDevice(
      id,
      service,
      uuid,
      (error, reading) => {
        if (error) onError?.(error);
        else if (reading && scope.isOpen()) onPacket(toPacket(reading.value));
      },
    );
    scope.defer(() => subscription.remove());
  }

  function follow({ uuid, decode }: Channel): void {
    function report(packet: DataView): void {
      const event = decode(packet, now());
      if (event) onEvent(event);
    }
    monitor(DUMBBELL_SERVICE, uuid, report, scope.end);
  }

  const timeout = setTimeout(scope.end, SET_UP_TIMEOUT);
  scope.defer(() => clearTimeout(timeout));

  await connect(scope, manager, id);
  await requireProfile(scope, manager, id);

  // Subscribing before reading leaves no gap for a turn of the dial to fall into.
  follow(DIAL);
  const dial = DIAL.decode(await read(DUMBBELL_SERVICE, DIAL.uuid), now());
  if (!dial) throw new SensorError("unsupported");
  onEvent(dial);
  follow(REP);

  // The battery and its notifications are optional, so their errors end nothing.
  monitor(BATTERY_SERVICE, BATTERY_LEVEL, (packet) => {
    const percent = decodeBatteryLevel(packet);
    if (percent !== null) onBattery(percent);
  });

  clearTimeout(timeout);
  return {
    battery: () =>
      read(BATTERY_SERVICE, BATTERY_LEVEL).then(decodeBatteryLevel, () => null),
  };
}

async function connect(
  scope: Scope,
  manager: Manager,
  id: string,
): Promise<void> {
  scope.defer(() => manager.cancelDeviceConnection(id));
  await scope.wait(manager.connectToDevice(id)).catch((error: unknown) => {
    if (getErrorCode(error) !== ERROR_CODES.DeviceAlreadyConnected) throw error;
  });
  const subscription = manager.onDeviceDisconnected(id, () => scope.end());
  scope.defer(() => subscription.remove());
}

async function requireProfile(
  scope: Scope,
  manager: Manager,
  id: string,
): Promise<void> {
  await scope.wait(manager.discoverAllServicesAndCharacteristicsForDevice(id));
  const offered = await scope.wait(
    manager.characteristicsForDevice(id, DUMBBELL_SERVICE),
  );
  const isComplete = [DIAL, REP].every((channel) =>
    offered.some(
      ({ uuid, isNotifiable }) => uuid === channel.uuid && isNotifiable,
    ),
  );
  if (!isComplete) throw new SensorError("unsupported");
}
