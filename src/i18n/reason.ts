import { workingLift } from "../training/outings";
import type { Outing, PlannedExercise } from "../training/types";
import { isSameWeight } from "../training/weights";
import type { Format } from "./format";
import { translator } from "./index";

/** The trainer's one line on a suggestion: "3 × 10 at 20 lb last time: one step up". */
export function reasonFor(
  { advice, targetReps }: PlannedExercise,
  lastTime: Outing | null,
  format: Format,
): string {
  const t = translator(format.language, "trainer");
  const sets = lastTime?.sets.slice(0, lastTime.targets?.targetSets) ?? [];
  const weightKg = sets.length > 0 ? workingLift(sets).weightKg : 0;
  const reps = sets
    .filter((set) => isSameWeight(set.weightKg, weightKg))
    .map((set) => set.reps);
  const weight = format.weight(weightKg);
  const last = t(weightKg === 0 ? "setsUnloaded" : "setsAt", {
    sets:
      new Set(reps).size === 1
        ? `${reps.length} × ${reps[0]}`
        : reps.join(" / "),
    weight,
  });
  return t(`advice.${advice}`, { last, weight, reps: targetReps });
}
