import type { ExerciseMetadata } from "../../catalog/types";
import { patchSets } from "../templates/itemEdits";
import { createRange } from "../templates/ranges";
import { createDefaultItem } from "../templates/templates";
import type { TemplateItem, TemplateSet } from "../types";
import type { FitContext } from "./types";

const LEG_MOVE_IDS = ["march-in-place", "leg-swings", "hip-hinge"];
const GENERAL_MOVE_IDS = ["march-in-place", "arm-circles", "hip-hinge"];
const MAX_WARM_UP_REPS = 8;

function isLoadedLift({
  category,
  metric,
  loadType,
}: ExerciseMetadata): boolean {
  return (
    category === "strength" &&
    metric === "reps" &&
    (loadType === "dumbbell" || loadType === "external")
  );
}

/** Its set is a warm-up set, so that it counts toward no record. */
function createMoveItem(move: ExerciseMetadata): TemplateItem {
  return {
    ...patchSets(createDefaultItem(move), { kind: "warmup" }),
    restSec: 0,
  };
}

function addWarmUpSet<Item extends TemplateItem>(item: Item): Item {
  const [firstSet] = item.sets;
  if (firstSet?.kind !== "working") return item;
  const warmUpSet: TemplateSet = {
    kind: "warmup",
    range: createRange("reps", Math.min(firstSet.range.min, MAX_WARM_UP_REPS)),
    weightKg: null,
  };
  return { ...item, sets: [warmUpSet, ...item.sets] };
}

/**
 * Prepends timed moves with no rest between them, and gives the first loaded
 * lift a warm-up set. A workout that has its own of either keeps that instead.
 */
export function addGuidedWarmUp<Item extends TemplateItem>(
  items: readonly Item[],
  { getExercise, canDo }: Pick<FitContext, "getExercise" | "canDo">,
): (Item | TemplateItem)[] {
  if (items.length === 0) return [];
  const exercises = items.map((item) => getExercise(item.exerciseId));
  const hasWarmUpMoves = exercises.some(
    ({ category }) => category === "warmup",
  );
  const isLegWorkout = exercises.every(
    ({ muscleGroup }) => muscleGroup === "legs" || muscleGroup === "core",
  );
  const moves = (isLegWorkout ? LEG_MOVE_IDS : GENERAL_MOVE_IDS)
    .map(getExercise)
    .filter((move) => !hasWarmUpMoves && canDo(move))
    .map(createMoveItem);
  const liftIndex = exercises.findIndex(isLoadedLift);
  return [
    ...moves,
    ...items.map((item, index) =>
      index === liftIndex ? addWarmUpSet(item) : item,
    ),
  ];
}
