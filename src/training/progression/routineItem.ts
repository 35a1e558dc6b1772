import type { ExerciseMetadata } from "../../catalog/types";
import { isSameWeight } from "../equipment/weights";
import { clamp } from "../limits";
import { getMeasure } from "../measures";
import { TARGET_LIMITS } from "../templates/ranges";
import type { NewSet, SetResult, TemplateItem, TemplateSet } from "../types";
import { getWorkingLoad, toSetLoad } from "./exerciseSessions";
import { getDirection } from "./loadScale";
import { getRangeTop } from "./targets";

type RoutineSet = SetResult & Pick<NewSet, "kind">;

/**
 * Makes a template item from an exercise's `sessions`, newest first, none of
 * them empty. It has the latest one's sets, and ranges that start at the usual
 * amount.
 */
export function createRoutineItem(
  exercise: Pick<ExerciseMetadata, "id" | "loadType">,
  sessions: readonly [readonly RoutineSet[], ...(readonly RoutineSet[])[]],
): TemplateItem {
  const loads = sessions.map((sets) => {
    const workingSets = sets.filter((set) => set.kind === "working");
    return getWorkingLoad(
      (workingSets.length > 0 ? workingSets : sets).map(toSetLoad),
      { direction: getDirection(exercise) },
    );
  });
  const workingKg = loads[0]?.weightKg ?? 0;
  const amounts = loads.map((load) => load.amount).sort((a, b) => a - b);
  const usualAmount = amounts[Math.floor((amounts.length - 1) / 2)] ?? 0;

  function toTemplateSet(set: RoutineSet): TemplateSet {
    const { metric } = getMeasure(set);
    const isAtWorkingWeight =
      set.kind === "working" && isSameWeight(set.weightKg, workingKg);
    const amount = isAtWorkingWeight ? usualAmount : toSetLoad(set).amount;
    const min = clamp(Math.round(amount), TARGET_LIMITS[metric]);
    const max =
      set.kind === "working" ? getRangeTop({ metric, min, max: min }) : min;
    return {
      kind: set.kind,
      range: { metric, min, max: clamp(max, TARGET_LIMITS[metric]) },
      weightKg: set.weightKg,
    };
  }

  return {
    exerciseId: exercise.id,
    sets: sessions[0].map(toTemplateSet),
    weightMode: "relative",
    restSec: null,
    supersetId: null,
  };
}
