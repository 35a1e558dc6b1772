export const EFFORTS = ["easy", "right", "hard"] as const;
export type Effort = (typeof EFFORTS)[number];

/** RPE is 10 minus the reps in reserve. */
export const EFFORT_RPE: Record<Effort, number> = {
  easy: 6,
  right: 8,
  hard: 9.5,
};

const MAX_EASY_RPE = 6.5;
const MIN_HARD_RPE = 9;

export function getEffort(rpe: number | null): Effort | null {
  if (rpe === null) return null;
  if (rpe <= MAX_EASY_RPE) return "easy";
  return rpe >= MIN_HARD_RPE ? "hard" : "right";
}
