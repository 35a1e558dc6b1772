import type { Instant } from "../../training/types";

export type HealthAccess =
  "granted" | "denied" | "undetermined" | "unavailable";

export interface HealthWorkout {
  id: string;
  start: Instant;
  end: Instant;
  /** Kilocalories. */
  calories: number;
}

export interface HealthSink {
  readonly dashboard: "appleHealth" | "healthConnect";
  /** Reads the permission without prompting. */
  checkPermission(): Promise<HealthAccess>;
  requestPermission(): Promise<HealthAccess>;
  /**
   * Replaces any earlier record of the workout. The record's id is the
   * workout's own, so a deletion finds it even if the app was killed mid-write.
   */
  saveWorkout(workout: HealthWorkout): Promise<string>;
  delete(recordId: string): Promise<void>;
  /** Opens the place where access is granted. */
  openSettings(): Promise<void>;
}
