import { saveCustomExercise } from "../../src/store/library/thunks";
import type { CustomExercise } from "../../src/training/types";
import type { TestApp } from "./testApp";

export function createExercise(
  name: string,
  traits: Partial<CustomExercise>,
): CustomExercise {
  return {
    id: `custom-${name.toLowerCase().replaceAll(" ", "-")}`,
    name,
    muscleGroup: "core",
    metric: "reps",
    loadType: "bodyweight",
    dumbbells: 0,
    perSide: false,
    cues: [],
    archived: false,
    ...traits,
  };
}

export const HOLD = createExercise("Hold", { metric: "duration" });
export const SIDE_HOLD = createExercise("Side Hold", {
  metric: "duration",
  loadType: "dumbbell",
  dumbbells: 1,
  perSide: true,
});
export const RING_ROW = createExercise("Ring Row", {});
export const MACHINE_DIP = createExercise("Machine Dip", {
  loadType: "assisted",
});
export const SLED_PRESS = createExercise("Sled Press", {
  loadType: "external",
});

/** Together they cover every metric and load type. */
export const TEST_EXERCISES = [
  HOLD,
  SIDE_HOLD,
  RING_ROW,
  MACHINE_DIP,
  SLED_PRESS,
];

export async function saveTestExercises(
  app: Pick<TestApp, "dispatch">,
): Promise<void> {
  for (const exercise of TEST_EXERCISES)
    await app.dispatch(saveCustomExercise(exercise));
}
