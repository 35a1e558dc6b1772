import { createDumbbellWorld } from "../../standIns/dumbbellWorld";
import { createAudioDouble, type AudioDouble } from "../doubles/audio";
import { createBleDouble, type BleDouble } from "../doubles/ble";
import {
  createHealthConnectDouble,
  type HealthConnectDouble,
} from "../doubles/healthConnect";
import {
  createHealthKitDouble,
  type HealthKitDouble,
} from "../doubles/healthKit";
import {
  createNotificationsDouble,
  type NotificationsDouble,
} from "../doubles/notifications";
import type { VideoPlayerDouble } from "../doubles/video";
import { createMemorySql, type MemorySql } from "../memorySql";

interface Phone {
  sql: MemorySql;
  audio: AudioDouble;
  ble: BleDouble;
  healthConnect: HealthConnectDouble;
  healthKit: HealthKitDouble;
  notifications: NotificationsDouble;
  videoPlayers: VideoPlayerDouble[];
}

function createPhone(): Phone {
  return {
    sql: createMemorySql(),
    audio: createAudioDouble(),
    ble: createBleDouble(createDumbbellWorld().world),
    healthConnect: createHealthConnectDouble(),
    healthKit: createHealthKitDouble(),
    notifications: createNotificationsDouble(),
    videoPlayers: [],
  };
}

/** The doubles behind the mocked native modules. */
export const phone = createPhone();

export function resetPhone(): void {
  Object.assign(phone, createPhone());
}
