import type { ExerciseMetadata } from "../../../catalog/types";
import type { ExerciseLoad } from "../../equipment/loads";
import type { Instant, PlannedSet, SetValues } from "../../types";

/** A set of reps that the user enters. A null value follows the prefill. */
export interface ManualDraft {
  mode: "manual";
  reps: number | null;
  weightKg: number | null;
  /** A sensor reading that replaces the prefilled weight. */
  dialKg: number | null;
  /**
   * Where the values come from, which decides when the sensor takes over:
   * at once for "prefill", never for "offlineEntry", and otherwise at the first rep.
   */
  origin: "prefill" | "undo" | "connectionGap" | "offlineEntry";
}

/** A set of reps that the sensor counts, with the user's corrections. */
export interface SensedDraft {
  mode: "sensed";
  /** Every sensed rep, of either side. */
  count: number;
  /** When each rep was added to `count`. Migrated reps have no entry. */
  repTimes: Instant[];
  dialKg: number;
  /** A total entered before the first rep. Sensed reps do not add to it, but may exceed it. */
  enteredReps: number | null;
  /** A correction in mid-set, kept as a difference so that later reps add to it. */
  repOffset: number | null;
  /** The user's correction of `dialKg`. */
  weightKg: number | null;
  /** One or two reps that preceded this count. They are logged only on request. */
  trial: SetValues | null;
  /** The sensor was not counting during part of the set. */
  mayMissReps: boolean;
  /** The planned set that the sensor logged to start this one. */
  splitFromId: number | null;
  /** Complete Set was pressed while the set had no reps. */
  wasRejected: boolean;
}

export type SetTimer =
  | { status: "idle" }
  | {
      status: "running";
      /** The end of the count-in. */
      startsAt: Instant;
      /** Set while the second side of a one-sided exercise runs. */
      firstSideSec: number | null;
    }
  | {
      status: "stopped" | "interrupted";
      heldSec: number;
      /** Set if a one-sided exercise stopped on its first side. */
      isSecondSideDue?: true;
    };

export interface TimedDraft {
  mode: "timed";
  targetSec: number | null;
  weightKg: number | null;
  timer: SetTimer;
}

/** The schedule of a paced set, from which its count at any time follows. */
export interface Pace {
  /** The end of the count-in. */
  startsAt: Instant;
  /** The beats that were done before a pause. */
  firstBeat: number;
  beatMs: number;
}

/** A set that the user follows along. */
export interface PacedDraft {
  mode: "paced";
  /** Holds the target and the weight. */
  entry: ManualDraft | SensedDraft | TimedDraft;
  pace: Pace;
  /** The time of the latest count that the user was shown. A pause or a kill stops the set there. */
  advancedTo: Instant;
}

/** The state of a planned set that is being entered. It is stored as JSON. */
export type SetDraft = ManualDraft | SensedDraft | TimedDraft | PacedDraft;

/** Keyed by planned set id. */
export type SetDrafts = Record<number, SetDraft>;

export interface EnteredValues {
  reps?: number;
  seconds?: number;
  weightKg?: number;
}

export type TimerEventType =
  "timerStarted" | "sideSwitched" | "timerStopped" | "timerInterrupted";

/** A draft ignores the events that do not apply to its mode. */
export type DraftEvent =
  | { type: "valuesEntered"; values: EnteredValues; isSensorActive: boolean }
  | { type: "dialRead"; dialKg: number }
  | { type: "completionRejected" }
  | { type: TimerEventType; now: Instant };

/** The prefilled set that a draft belongs to. */
export interface DraftContext extends Pick<PlannedSet, "target" | "weightKg"> {
  exercise: ExerciseLoad & Pick<ExerciseMetadata, "perSide">;
}
