import type { Sql } from "../db/sql";
import type { Instant } from "../training/types";
import type { AudioSession } from "./audio/types";
import type { Clips } from "./clips/types";
import type { Device } from "./device/types";
import type { DumbbellSensor } from "./dumbbell/types";
import type { Files } from "./files/types";
import type { FlagStore } from "./flags/types";
import type { Haptics } from "./haptics/types";
import type { HealthSink } from "./health/types";
import type { RestAlerts } from "./restAlerts/types";
import type { Sharing } from "./sharing/types";

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Services {
  connectSql(): Promise<Sql>;
  now(): Instant;
  newId(): string;
  device: Device;
  flags: FlagStore;
  haptics: Haptics;
  audio: AudioSession;
  restAlerts: RestAlerts;
  health: HealthSink;
  dumbbell: DumbbellSensor;
  sharing: Sharing;
  files: Files;
  clips: Clips;
}
