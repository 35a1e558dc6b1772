import { groupBy } from "../../utils/collections";
import { clamp } from "../limits";
import { createMeasure, getAmount, getMeasure } from "../measures";
import type { ExerciseSession, Plan, SuggestedSet } from "../types";
import { createPlannedSet, EMPTY_PLAN } from "../workout/plan";
import type { TypedSet } from "./pastWorkouts";
import { isFailedAttempt } from "./totals";

/** Gives `sets` the weights and, within their ranges, the results of `lastSession`, so that none was never lifted. */
export function applyLastSession(
  sets: readonly SuggestedSet[],
  lastSession: ExerciseSession | null,
): SuggestedSet[] {
  const workingSets = sets.filter(({ kind }) => kind === "working");
  const results = (lastSession?.sets ?? []).filter(
    (set) => !isFailedAttempt(set),
  );
  return sets.map((set) => {
    const result = results[workingSets.indexOf(set)] ?? results.at(-1);
    const { range } = set;
    if (!result || getMeasure(result).metric !== range.metric) return set;
    if (set.kind !== "working")
      return { ...set, weightKg: Math.min(set.weightKg, result.weightKg) };
    const amount = clamp(getAmount(getMeasure(result)), range);
    return {
      ...set,
      target: createMeasure(range.metric, amount),
      weightKg: result.weightKg,
    };
  });
}

/** The plan that the filled-in sets followed. A planned set's id is its set's index in `sets`. */
export function createPastPlan(sets: readonly TypedSet[]): Plan {
  const filledSets = sets.flatMap(({ planned, ...set }, index) =>
    planned ? { ...set, planned, index } : [],
  );
  const groups = [...groupBy(filledSets, (set) => set.exerciseId).values()];
  return {
    ...EMPTY_PLAN,
    items: groups.map(([{ exerciseId, supersetId }], id) => ({
      id,
      exerciseId,
      supersetId,
      reasonCode: "repeat",
      originalExerciseId: null,
      roundOffset: 0,
    })),
    sets: groups.flatMap((group, itemId) =>
      group.map(({ planned, kind, weightKg, index }) =>
        createPlannedSet(
          { ...planned, kind, weightKg },
          { id: index, itemId, restSec: planned.restSec },
        ),
      ),
    ),
  };
}
