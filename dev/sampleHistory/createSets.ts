import { findBundledMetadata } from "../../src/catalog/exercises";
import type { ExerciseMetadata } from "../../src/catalog/types";
import { constrainWeight } from "../../src/training/equipment/loads";
import type { TypedSet } from "../../src/training/history/pastWorkouts";
import { clamp } from "../../src/training/limits";
import { createMeasure, createSetResult } from "../../src/training/measures";
import { EFFORT_RPE } from "../../src/training/progression/effort";
import { createRange } from "../../src/training/templates/ranges";
import { createTemplateItem } from "../../src/training/templates/templates";
import type {
  DialSteps,
  SetKind,
  TemplateItem,
  TemplateSet,
} from "../../src/training/types";
import { orderSets } from "../../src/training/workout/setOrder";

export type Random = () => number;

const SHARE_OF_CAPACITY: Record<SetKind, number> = {
  warmup: 0.5,
  working: 1,
  drop: 0.6,
};

const FINAL_SUPERSET: TemplateItem[] = [
  createTemplateItem("push-up", 2, 10),
  createTemplateItem("plank", 2, createRange("duration", 30)),
].map((item) => ({ ...item, supersetId: 0 }));

/** Gives the first exercise a warm-up and a drop set, and appends a bodyweight superset. */
export function addVariety(items: readonly TemplateItem[]): TemplateItem[] {
  const createSet = (kind: SetKind): TemplateSet => ({
    kind,
    range: createRange("reps", 12),
    weightKg: null,
  });
  const variedItems = items.map((item, index) =>
    index === 0
      ? {
          ...item,
          sets: [createSet("warmup"), ...item.sets, createSet("drop")],
        }
      : item,
  );
  return [...variedItems, ...FINAL_SUPERSET];
}

/** Returns the sets of `items` in order of performance. `strength` is 1 for a beginner. */
export function createSets(
  items: readonly TemplateItem[],
  strength: number,
  dial: DialSteps,
  random: Random,
): Omit<TypedSet, "id">[] {
  const itemsToday = items.map((item) => {
    const exercise = findBundledMetadata(item.exerciseId) as ExerciseMetadata;
    const capacityKg =
      exercise.startWeightKg * strength * (0.97 + 0.06 * random());
    return { ...item, exercise, capacityKg };
  });
  return orderSets(itemsToday).map(({ item, set }) => {
    const { exerciseId, supersetId, exercise, sets } = item;
    const capacityKg = item.capacityKg * SHARE_OF_CAPACITY[set.kind];
    const weightKg = constrainWeight(capacityKg, exercise, dial);
    const ease =
      weightKg > 0
        ? clamp(capacityKg / weightKg, { min: 0.7, max: 1.6 })
        : strength;
    const setIndex = sets.indexOf(set);
    const amount = Math.max(
      1,
      Math.round(set.range.min * ease - setIndex * random()),
    );
    return {
      ...createSetResult(createMeasure(set.range.metric, amount), weightKg),
      exerciseId,
      supersetId,
      kind: set.kind,
      rpe: sets[setIndex + 1]?.kind === "drop" ? EFFORT_RPE.hard : null,
    };
  });
}
