import type { NearbyDumbbell } from "../../src/services/dumbbell/types";
import { createObservable, type Observable } from "./observable";

export const OUR_DUMBBELL: NearbyDumbbell = {
  id: "C4:7E:21:90:4F:2A",
  name: "Connected 60 4F2A",
  rssi: -52,
};

/** It lacks the profile. */
export const OTHER_DUMBBELL: NearbyDumbbell = {
  id: "F0:13:8B:55:07:D9",
  name: "Smart Dumbbell 07D9",
  rssi: -84,
};

export interface DumbbellWorld {
  bluetooth: "on" | "bluetoothOff" | "denied";
  awake: boolean;
  weightKg: number;
  repCount: number;
  batteryPct: number;
  otherNearby: boolean;
  permissionRequests: number;
}

/** What a lifter can do to a dumbbell, and to the phone's Bluetooth. */
export interface DumbbellControls {
  dial(weightKg: number): void;
  rep(): void;
  stop(): void;
  start(): void;
  setBattery(percent: number): void;
  setBluetooth(state: DumbbellWorld["bluetooth"]): void;
  setOtherNearby(nearby: boolean): void;
}

export function createDumbbellWorld(): {
  world: Observable<DumbbellWorld>;
  controls: DumbbellControls;
  notePermissionRequest(): void;
} {
  const world = createObservable<DumbbellWorld>({
    bluetooth: "on",
    awake: true,
    weightKg: 10,
    repCount: 0,
    batteryPct: 82,
    otherNearby: false,
    permissionRequests: 0,
  });

  function update(change: Partial<DumbbellWorld>): void {
    world.set({ ...world.get(), ...change });
  }

  return {
    world,
    controls: {
      dial: (weightKg) => update({ weightKg }),
      rep: () => update({ repCount: world.get().repCount + 1 }),
      stop: () => update({ awake: false }),
      start: () => update({ awake: true }),
      setBattery: (batteryPct) => update({ batteryPct }),
      setBluetooth: (bluetooth) => update({ bluetooth }),
      setOtherNearby: (otherNearby) => update({ otherNearby }),
    },
    notePermissionRequest: () =>
      update({ permissionRequests: world.get().permissionRequests + 1 }),
  };
}

/** Calls back when one part of the world changes. */
export function watch<Part extends keyof DumbbellWorld>(
  world: Observable<DumbbellWorld>,
  part: Part,
  listener: (value: DumbbellWorld[Part]) => void,
): () => void {
  let seen = world.get()[part];
  return world.subscribe(({ [part]: value }) => {
    if (value === seen) return;
    seen = value;
    listener(value);
  });
}
