import type { ClosableSql, Sql } from "../db/sql";
import type { Instant } from "../training/types";
import type { AudioSession } from "./audio/types";
import type { Clips } from "./clips/types";
import type { Device } from "./device/types";
import type { DumbbellSensor } from "./dumbbell/types";
import type { Files } from "./files/types";
import type { FlagStore } from "./flags/types";
import type { Haptics } from "./haptics/types";
import type { HealthSink } from "./health/types";
import type { Logger } from "./logger/types";
import type { Reminders } from "./reminders/types";
import type { RestAlerts } from "./restAlerts/types";
import type { Sharing } from "./sharing/types";
import type { SystemUi } from "./systemUi/types";

/** Everything that the app asks of the phone. An entry point hands it in. */
export interface Services {
  connectSql(): Promise<Sql>;
  /** Opens an empty in-memory database. */
  connectScratchSql(): Promise<ClosableSql>;
  now(): Instant;
  newId(): string;
  logger: Logger;
  device: Device;
  flags: FlagStore;
  haptics: Haptics;
  systemUi: SystemUi;
  audio: AudioSession;
  restAlerts: RestAlerts;
  reminders: Reminders;
  health: HealthSink;
  dumbbell: DumbbellSensor;
  sharing: Sharing;
  files: Files;
  clips: Clips;
}
