import type { ExerciseFacts, MuscleGroup } from "../catalog/types";

/** The rep adjustments for one weight increase. */
export interface JumpAdjustment {
  /** Reps above the target that are required before the increase. */
  requiredExtraReps: number;
  /** Reps subtracted from the last result after the increase. */
  repReduction: number;
}

/** Body mass that moves with the dumbbells, and so counts towards the load. */
const BODY_LOAD_KG: Partial<Record<MuscleGroup, number>> = {
  legs: 20,
  core: 3,
};

// The thresholds are just above 5/4, 4/3 and 3/2, which are exact ratios of dial steps.
export function getJumpAdjustment(
  fromKg: number,
  toKg: number,
  { muscleGroup }: Pick<ExerciseFacts, "muscleGroup">,
): JumpAdjustment {
  const bodyKg = BODY_LOAD_KG[muscleGroup] ?? 0;
  const loadRatio = (toKg + bodyKg) / (fromKg + bodyKg);
  if (loadRatio > 1.51) return { requiredExtraReps: 6, repReduction: 10 };
  if (loadRatio > 1.34) return { requiredExtraReps: 4, repReduction: 6 };
  if (loadRatio > 1.26) return { requiredExtraReps: 2, repReduction: 4 };
  return { requiredExtraReps: 0, repReduction: 0 };
}
