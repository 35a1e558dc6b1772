import type { ExerciseFacts, MuscleGroup } from "../catalog/types";

/** What a rise in weight means in reps. */
export interface Jump {
  /** The reps beyond the target to reach before taking it. */
  repsFirst: number;
  /** The reps to give up on taking it. */
  repsLost: number;
}

/** The body moves with these dumbbells, so a step is a smaller share of the load. */
const BODY_SHARE_KG: Partial<Record<MuscleGroup, number>> = {
  legs: 20,
  core: 3,
};

// The limits sit just above a quarter, a third and a half, which dials hit exactly.
export function jumpBetween(
  fromKg: number,
  toKg: number,
  { muscleGroup }: Pick<ExerciseFacts, "muscleGroup">,
): Jump {
  const bodyKg = BODY_SHARE_KG[muscleGroup] ?? 0;
  const rise = (toKg + bodyKg) / (fromKg + bodyKg);
  if (rise > 1.51) return { repsFirst: 6, repsLost: 10 };
  if (rise > 1.34) return { repsFirst: 4, repsLost: 6 };
  if (rise > 1.26) return { repsFirst: 2, repsLost: 4 };
  return { repsFirst: 0, repsLost: 0 };
}
