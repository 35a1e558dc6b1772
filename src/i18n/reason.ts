import { evaluateOuting } from "../training/outings";
import type { Outing, PlannedExercise } from "../training/types";
import { isSameWeight } from "../training/weights";
import type { Format } from "./format";
import { translator } from "./index";

/** The trainer's one line on a suggestion: "3 × 10 at 20 lb last time: one step up". */
export function reasonFor(
  { advice, baseReps }: PlannedExercise,
  lastTime: Outing | null,
  format: Format,
): string {
  const t = translator(format.language, "trainer");
  const { weightKg = 0, repCounts = [] } = lastTime
    ? evaluateOuting(lastTime)
    : {};
  const weight = format.weight(weightKg);
  const last = t(isSameWeight(weightKg, 0) ? "setsUnloaded" : "setsAt", {
    sets:
      new Set(repCounts).size === 1
        ? `${repCounts.length} × ${repCounts[0]}`
        : repCounts.join(" / "),
    weight,
  });
  return t(`advice.${advice}`, { last, weight, reps: baseReps });
}
