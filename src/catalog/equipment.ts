import type { Equipment, ExerciseMetadata } from "./types";

const BENCHES: readonly Equipment[] = [
  "flatBench",
  "inclineBench",
  "declineBench",
];

/** Every home is assumed to have these. */
export const HOUSEHOLD_EQUIPMENT: readonly Equipment[] = ["chair", "wall"];

export function needsBench({
  equipment,
}: Pick<ExerciseMetadata, "equipment">): boolean {
  return equipment.some((item) => BENCHES.includes(item));
}

/** Whether it needs more than dumbbells, a chair and a wall. */
export function needsGymEquipment({
  equipment,
}: Pick<ExerciseMetadata, "equipment">): boolean {
  return equipment.some((item) => !HOUSEHOLD_EQUIPMENT.includes(item));
}

export function getMinDumbbellCount({
  dumbbells,
  allowsOneDumbbell,
}: Pick<ExerciseMetadata, "dumbbells" | "allowsOneDumbbell">): number {
  return allowsOneDumbbell ? 1 : dumbbells;
}
