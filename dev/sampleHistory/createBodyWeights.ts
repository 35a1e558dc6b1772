import type { BodyWeightEntry } from "../../src/training/profile/bodyWeight";
import type { LocalDay } from "../../src/training/types";

const TRAINING_DAYS_PER_ENTRY = 4;

/** About one entry a week, falling unevenly from 82 kg toward 76. */
export function createBodyWeights(
  trainingDays: readonly LocalDay[],
): BodyWeightEntry[] {
  return [...new Set(trainingDays)]
    .filter((_day, index) => index % TRAINING_DAYS_PER_ENTRY === 0)
    .map((day, index) => {
      const weightKg =
        76 + 6 * Math.exp(-index / 50) + 0.2 * Math.sin(2 * index);
      return { day, weightKg: Math.round(weightKg * 10) / 10 };
    });
}
