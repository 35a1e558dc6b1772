import type { ExerciseMetadata, Units } from "../../catalog/types";
import { clamp, WEIGHT_KG } from "../limits";
import type { DialSteps } from "../types";
import {
  getExerciseSteps,
  isOnDial,
  snapToDial,
  toKg,
  toWeightKey,
} from "./weights";

/** The fields of an exercise that determine which weights it takes. */
export type ExerciseLoad = Pick<
  ExerciseMetadata,
  "loadType" | "allowsBodyweight"
>;

const PLATE_INCREMENT: Record<Units, number> = { kg: 2.5, lb: 5 };
/** The largest increase that the trainer suggests. */
const MAX_STEPS_UP = 2;

/** Returns 0, then the weights whole plate increments from `weightKg`, up to `MAX_STEPS_UP` above it. */
function getPlateSteps(weightKg: number, units: Units): DialSteps {
  const incrementKg = toKg(PLATE_INCREMENT[units], units);
  const lighterCount = Math.floor(weightKg / incrementKg);
  const steps = Array.from(
    { length: lighterCount + 1 + MAX_STEPS_UP },
    (_, index) => weightKg + (index - lighterCount) * incrementKg,
  );
  return [
    0,
    ...steps.filter((step) => toWeightKey(step) > 0 && step <= WEIGHT_KG.max),
  ];
}

/** Returns the nearest whole number of plate increments in `units`. */
export function roundToPlates(weightKg: number, units: Units): number {
  const incrementKg = toKg(PLATE_INCREMENT[units], units);
  return Math.round(weightKg / incrementKg) * incrementKg;
}

/** Returns the dial's steps for a dumbbell load, and otherwise plate increments around `weightKg`. */
export function getWeightSteps(
  weightKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
  units: Units,
): DialSteps {
  return exercise.loadType === "dumbbell"
    ? getExerciseSteps(exercise, dial)
    : getPlateSteps(weightKg, units);
}

/** Snaps a dumbbell load to the dial, and clamps any other to `WEIGHT_KG`. */
export function constrainWeight(
  weightKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
): number {
  return exercise.loadType === "dumbbell"
    ? snapToDial(weightKg, getExerciseSteps(exercise, dial))
    : clamp(weightKg, WEIGHT_KG);
}

/** For a set of the active workout, whose `loggedKg` counts as one more step of the dial. */
export function constrainActiveCorrection(
  typedKg: number,
  loggedKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
): number {
  const steps = [...dial, loggedKg].sort((a, b) => a - b);
  return constrainWeight(typedKg, exercise, steps);
}

/** For a set in the Journal. If `loggedKg` is off the dial, it was lifted with other dumbbells, so nothing snaps. */
export function constrainJournalCorrection(
  typedKg: number,
  loggedKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
): number {
  return isOnDial(loggedKg, getExerciseSteps(exercise, dial))
    ? constrainWeight(typedKg, exercise, dial)
    : clamp(typedKg, WEIGHT_KG);
}

/** Whether a correction that no dial bounded is more than double `loggedKg`, which suggests a typo. */
export function isImplausibleCorrection(
  correctedKg: number,
  loggedKg: number,
  exercise: ExerciseLoad,
  dial: DialSteps,
): boolean {
  const isSnapped =
    exercise.loadType === "dumbbell" && isOnDial(loggedKg, dial);
  return (
    !isSnapped &&
    loggedKg > 0 &&
    toWeightKey(correctedKg) > toWeightKey(2 * loggedKg)
  );
}
