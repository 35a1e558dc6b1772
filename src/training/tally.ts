import type { ExerciseFacts } from "../catalog/types";
import { clamp, REPS } from "./limits";
import type { DialSteps, Lift, SetValues } from "./types";
import { isSameWeight, snapToDial } from "./weights";

/** What the sensor has seen of the running set, and how the user corrected it. */
export interface Tally {
  slot: string;
  /** Every lift, of either side. */
  counted: number;
  dialKg: number;
  /** The user's correction, kept as a difference so that later reps add to it. */
  repOffset: number | null;
  correctedKg: number | null;
  /** The slot of the set that a turn of the dial ended to start this one. */
  splitFrom: string | null;
  /** That turn added this set to the plan. */
  isExtra: boolean;
}

type Sides = Pick<ExerciseFacts, "perSide">;

export function newTally(slot: string, dialKg: number): Tally {
  return {
    slot,
    counted: 0,
    dialKg,
    repOffset: null,
    correctedKg: null,
    splitFrom: null,
    isExtra: false,
  };
}

function sensedReps({ counted }: Tally, { perSide }: Sides): number {
  return clamp(perSide ? Math.ceil(counted / 2) : counted, REPS);
}

function liftOf(tally: Tally, sides: Sides): Lift {
  return {
    reps: clamp(sensedReps(tally, sides) + (tally.repOffset ?? 0), REPS),
    weightKg: tally.correctedKg ?? tally.dialKg,
  };
}

/** Neither the sensor nor the user has given it any reps. */
export function isUntouched({ counted, repOffset }: Tally): boolean {
  return counted === 0 && repOffset === null;
}

/** Whether `tally` has the entered values of `lift`, and no sensed rep. */
export function matchesEnteredValues(
  tally: Tally,
  lift: Partial<Lift>,
): boolean {
  return (
    tally.counted === 0 &&
    tally.repOffset === lift.reps &&
    tally.correctedKg === lift.weightKg
  );
}

export function isBodyweight({ correctedKg }: Tally): boolean {
  return correctedKg === 0;
}

export function withReps(tally: Tally, reps: number): Tally {
  return { ...tally, counted: tally.counted + reps };
}

export function withEntered(
  tally: Tally,
  { reps, weightKg }: Partial<Lift>,
  sides: Sides,
): Tally {
  return {
    ...tally,
    repOffset:
      reps === undefined ? tally.repOffset : reps - sensedReps(tally, sides),
    correctedKg: weightKg ?? tally.correctedKg,
  };
}

/** A turn of the dial overrules a typed weight, except for a bodyweight set. */
export function withDial(tally: Tally, dialKg: number): Tally {
  if (isSameWeight(dialKg, tally.dialKg)) return tally;
  return { ...tally, dialKg, correctedKg: isBodyweight(tally) ? 0 : null };
}

/** Whether this reading of the dial ends the set and starts the next. */
export function endsSet(tally: Tally, dialKg: number, sides: Sides): boolean {
  const { reps, weightKg } = liftOf(tally, sides);
  return (
    reps > 0 &&
    !isBodyweight(tally) &&
    !isSameWeight(dialKg, tally.dialKg) &&
    !isSameWeight(dialKg, weightKg)
  );
}

export function sensedValues(tally: Tally, sides: Sides): SetValues {
  const lift = liftOf(tally, sides);
  const isAsSensed =
    lift.reps === sensedReps(tally, sides) &&
    isSameWeight(lift.weightKg, tally.dialKg);
  return { ...lift, source: isAsSensed ? "sensor" : "sensor_edited" };
}

/** The values once the sensor has stopped counting. What it did count stays. */
export function unsensedValues(
  tally: Tally,
  sides: Sides,
  targetReps: number,
  steps: DialSteps,
): SetValues {
  if (tally.counted > 0 && !isBodyweight(tally))
    return sensedValues(tally, sides);
  const { reps, weightKg } = liftOf(tally, sides);
  return {
    // An extra set was not planned, so it has no target.
    reps: isUntouched(tally) && !tally.isExtra ? targetReps : reps,
    weightKg: snapToDial(weightKg, steps),
    source: "manual",
  };
}
