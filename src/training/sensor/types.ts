import type { ExerciseMetadata } from "../../catalog/types";
import type { Instant, PlanItem, PlannedSet, Rest, SetValues } from "../types";
import type { SetDraft } from "../workout/draft/types";
import type { RepCounter, SensorEvent } from "./sensorEvents";

/** Consecutive reps at one weight, with no long interval between them. */
export interface Run {
  firstRepAt: Instant;
  lastRepAt: Instant;
  repCount: number;
  /** Its latest reps, which belong to no set yet. */
  pendingCount: number;
  /** The set that it becomes at its third rep. Until then, its reps count in the current set. */
  candidate: "dropSet" | "partnerSet" | null;
}

/** The part of the machine's state that is not stored. */
export interface SensorMemory {
  /** Null whenever the sensor is not live. */
  dialKg: number | null;
  /** The timestamp of the latest weight event, or 0 before the first. */
  dialReadAt: Instant;
  /** The timestamp of the latest weight event that changed `dialKg`, or 0 if none has in this workout. */
  turnedAt: Instant;
  repCounter: RepCounter | null;
  /** No rep has come since the connection was lost. */
  isAfterGap: boolean;
  run: Run | null;
  lastCountedRep: { plannedSetId: number; dialKg: number; ts: Instant } | null;
}

export interface SensorState extends SensorMemory {
  /** The current set's draft. Null if no set is open. */
  draft: SetDraft | null;
}

export type SensorReading = SensorEvent & { isPlayerInFront: boolean };

export type SensorInput =
  | SensorReading
  | { type: "disconnected" }
  /** The rest ran out or was skipped. */
  | { type: "restEnded"; ts: Instant }
  /** Requests that the current set be logged if it is over at `ts`. */
  | { type: "stillnessChecked"; ts: Instant }
  | { type: "trialAccepted" };

export interface PositionedSet extends PlannedSet {
  item: PlanItem;
}

export interface CurrentSet extends PositionedSet {
  exercise: ExerciseMetadata;
}

/** The workout, which the machine reads but changes only through commands. */
export interface SensorContext {
  rest: Rest | null;
  /** The set that was logged last. */
  previousSet: (PositionedSet & { completedAt: Instant }) | null;
  /** Prefilled. During a rest it is the set that comes next. */
  set: CurrentSet | null;
  followingSet: PositionedSet | null;
  /** The weight that the Player advises for `set`. */
  targetWeightKg: number;
  isFollowingAlong: boolean;
}

export type SensorCommand =
  | {
      type: "logSet";
      values: SetValues;
      /** Undefined for a count migrated from database version 1. */
      lastRepAt: Instant | undefined;
      then: "rest" | "continue";
    }
  /** Logs an additional set before the current one. */
  | { type: "logTrial"; values: SetValues }
  | { type: "addDropSet"; weightKg: number }
  | { type: "endRest" };

export interface Transition {
  state: SensorState;
  /** If present, the input is not consumed: commit this, then feed the input again. */
  command?: SensorCommand;
}
