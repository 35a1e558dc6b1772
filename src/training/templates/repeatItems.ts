import type { Metric } from "../../catalog/types";
import { groupBy } from "../../utils/collections";
import { getAmount, getMeasure } from "../measures";
import type {
  LoggedSet,
  PlannedSet,
  TemplateItem,
  TemplateSet,
  Workout,
} from "../types";
import { wasStartedEmpty } from "../workout/plan";
import { convertRange, createRange, type ExerciseTarget } from "./ranges";
import { normalizeSupersets } from "./supersets";
import { getMainSets, hasUniformWeight } from "./templates";

/** How far a result may be below or above its target, in reps or seconds, for the target to be kept. */
const TOLERANCES: Record<Metric, { below: number; above: number }> = {
  reps: { below: 2, above: 0 },
  duration: { below: 10, above: 10 },
};

interface PerformedSet extends LoggedSet {
  /** Reps or seconds. */
  amount: number;
  planned: PlannedSet | undefined;
}

/**
 * Whether `sets` were an attempt at their planned ranges. Straight sets lose
 * reps to fatigue, so only their best has to come near the range.
 */
function isNearPlan(sets: readonly PerformedSet[], metric: Metric): boolean {
  const { below, above } = TOLERANCES[metric];
  const deviations = sets.flatMap(({ amount, planned }) =>
    planned
      ? {
          shortfall: planned.range.min - amount,
          excess:
            amount - Math.max(planned.range.max, getAmount(planned.target)),
        }
      : [],
  );
  if (deviations.some(({ excess }) => excess > above)) return false;
  return hasUniformWeight(sets)
    ? deviations.some(({ shortfall }) => shortfall <= below)
    : deviations.every(({ shortfall }) => shortfall <= 0);
}

function createRepeatItem(
  sets: readonly [PerformedSet, ...PerformedSet[]],
  exercise: ExerciseTarget,
  hasChosenTargets: boolean,
): TemplateItem {
  const { metric } = exercise;
  const [{ exerciseId }] = sets;
  const [mainSet = sets[0]] = getMainSets(sets);
  const item = {
    exerciseId,
    restSec: mainSet.planned?.restSec ?? null,
    supersetId: sets.find((set) => set.supersetId !== null)?.supersetId ?? null,
  };
  const repeatableSets = sets.filter(
    (set) => set.amount > 0 && getMeasure(set).metric === metric,
  );
  if (repeatableSets.length === 0) {
    return {
      ...item,
      weightMode: "relative",
      sets: sets.map(({ kind, planned }) => ({
        kind,
        range: convertRange(planned?.range, exercise),
        weightKg: null,
      })),
    };
  }
  const keepsRanges =
    hasChosenTargets && isNearPlan(getMainSets(repeatableSets), metric);
  return {
    ...item,
    weightMode: "fixed",
    sets: repeatableSets.map(
      ({ kind, amount, planned, weightKg }): TemplateSet => ({
        kind,
        range:
          keepsRanges && planned && kind === "working"
            ? planned.range
            : createRange(metric, amount),
        weightKg,
      }),
    ),
  };
}

/**
 * Converts the logged `sets` to one item per exercise, for Repeat and Plan next.
 * Failed attempts are left out. An exercise with nothing else is left to the trainer.
 */
export function getRepeatItems(
  workout: Workout,
  sets: readonly LoggedSet[],
  plannedSets: readonly PlannedSet[],
  getExercise: (id: string) => ExerciseTarget,
): TemplateItem[] {
  const performedSets = sets.map((set): PerformedSet => ({
    ...set,
    amount: getAmount(getMeasure(set)),
    planned: plannedSets.find(({ id }) => id === set.plannedSetId),
  }));
  // An empty workout's targets are defaults that the user never chose.
  const hasChosenTargets = !wasStartedEmpty(workout);
  return normalizeSupersets(
    [...groupBy(performedSets, (set) => set.exerciseId)].map(
      ([exerciseId, exerciseSets]) =>
        createRepeatItem(
          exerciseSets,
          getExercise(exerciseId),
          hasChosenTargets,
        ),
    ),
  );
}
