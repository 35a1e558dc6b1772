import type { ExerciseMetadata, Level, Units } from "../../catalog/types";
import type { DialSteps, Instant, TargetRange } from "../types";
import type { ReasonCode } from "./reasonCodes";

/** A set in either metric: `amount` is reps or seconds. */
export interface SetLoad {
  amount: number;
  weightKg: number;
}

export interface WorkingSet extends SetLoad {
  range: TargetRange;
}

/** An exercise's working sets for today. */
export interface WorkingPlan {
  sets: WorkingSet[];
  reasonCode: ReasonCode;
}

/** The strength shown in an exercise's latest session. */
export interface KnownLift {
  exercise: ExerciseMetadata;
  oneRepMaxKg: number;
  /** Every rating was Easy, so the lifter may be much stronger. */
  wasEasy: boolean;
}

export interface Lifter {
  dial: DialSteps;
  units: Units;
  experience: Level;
  knownLifts: readonly KnownLift[];
  /** The start times of the workouts within `EXERCISE_BREAK` before `now`, oldest first. */
  recentStartTimes: readonly Instant[];
  now: Instant;
}
