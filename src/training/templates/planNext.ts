import type { ExerciseMetadata, LoadType, Units } from "../../catalog/types";
import { getWeightSteps, type ExerciseLoad } from "../equipment/loads";
import { getStepAbove, getStepBelow, toWeightKey } from "../equipment/weights";
import { getAmount, getMeasure } from "../measures";
import { INCREMENT } from "../progression/loadScale";
import type {
  DialSteps,
  Instant,
  NewSet,
  Template,
  TemplateItem,
  TemplateSet,
  Workout,
} from "../types";
import { shiftRange } from "./ranges";
import { constrainItemWeights, getMainSets, releaseWeights } from "./templates";

/** Orders weights by difficulty. Less assistance is harder. */
function getDifficulty(weightKg: number, loadType: LoadType): number {
  return toWeightKey(weightKg) * (loadType === "assisted" ? -1 : 1);
}

/** Returns the weight of the item's hardest working set, or null if the item has no weights. */
export function getHardestWeight(
  { sets }: TemplateItem,
  loadType: LoadType,
): number | null {
  const weights = getMainSets(sets).flatMap(({ weightKg }) => weightKg ?? []);
  if (weights.length === 0) return null;
  return loadType === "assisted" ? Math.min(...weights) : Math.max(...weights);
}

function raiseSet(
  set: TemplateSet,
  exercise: ExerciseLoad,
  dial: DialSteps,
  units: Units,
): TemplateSet {
  const { range, weightKg } = set;
  if (weightKg === null) return set;
  if (weightKg === 0 && exercise.loadType !== "dumbbell") {
    const min = range.min + INCREMENT[range.metric];
    return { ...set, range: shiftRange(range, min) };
  }
  const findStep =
    exercise.loadType === "assisted" ? getStepBelow : getStepAbove;
  const steps = getWeightSteps(weightKg, exercise, dial, units);
  return { ...set, weightKg: findStep(weightKg, steps) ?? weightKg };
}

/**
 * Makes each working set one increment harder: heavier, less assisted or, with
 * no weight to change, longer. Warm-up and drop sets stay as they were.
 */
export function raiseItem(
  item: TemplateItem,
  exercise: ExerciseLoad & Pick<ExerciseMetadata, "category">,
  dial: DialSteps,
  units: Units,
): TemplateItem {
  if (item.weightMode === "relative") return item;
  // Warm-up moves and stretches do not progress.
  if (exercise.category !== "strength") return releaseWeights(item);
  const mainSets = getMainSets(item.sets);
  const sets = item.sets.map((set) =>
    mainSets.includes(set) ? raiseSet(set, exercise, dial, units) : set,
  );
  return constrainItemWeights(
    { ...item, sets, weightMode: "once" },
    exercise,
    dial,
  );
}

/** Plans with the same origin replace one another. A plan passes its origin on. */
export function getPlanOrigin(
  { id, name, templateId, programId, programDay }: Workout,
  items: readonly TemplateItem[],
  templates: readonly Template[],
): string {
  if (templateId !== null) {
    const template = templates.find((entry) => entry.id === templateId);
    return template?.plannedFrom?.origin ?? templateId;
  }
  if (programDay !== null) return `${programId}:${programDay}`;
  if (name === null) return `workout:${id}`;
  // Other trackers give unrelated workouts one default name, such as "Evening Workout".
  const exerciseIds = items.map((item) => item.exerciseId).sort();
  return `name:${name}:${exerciseIds.join()}`;
}

/** Returns the fields by which the catalog can name a plan of `origin`. */
export function parsePlanOrigin(
  origin: string,
): Pick<Workout, "templateId" | "programId" | "programDay"> {
  const [, programId, day] = /^([\w-]+):(\d+)$/.exec(origin) ?? [];
  return programId
    ? { templateId: null, programId, programDay: Number(day) }
    : { templateId: origin, programId: null, programDay: null };
}

export function hasRaisedSets({ items }: Pick<Template, "items">): boolean {
  return items.some((item) => item.weightMode === "once");
}

/** Whether the template is a plan with raised sets that have yet to be done. */
export function isPendingPlan({
  plannedFrom,
  items,
}: Pick<Template, "plannedFrom" | "items">): boolean {
  return plannedFrom !== null && hasRaisedSets({ items });
}

export interface SavedWorkout {
  /** The template that supplied its weights. */
  templateId: string | null;
  startedAt: Instant;
  sets: readonly Pick<NewSet, "exerciseId" | "reps" | "seconds" | "weightKg">[];
  /** Some planned sets were neither logged nor skipped. */
  endedEarly: boolean;
}

function reachesItem(
  set: SavedWorkout["sets"][number],
  item: TemplateItem,
  loadType: LoadType,
): boolean {
  const plannedKg = getHardestWeight(item, loadType) ?? 0;
  // An unloaded item was raised by its target.
  const minAmount =
    plannedKg === 0
      ? Math.max(...getMainSets(item.sets).map(({ range }) => range.min))
      : 1;
  return (
    getAmount(getMeasure(set)) >= minAmount &&
    getDifficulty(set.weightKg, loadType) >= getDifficulty(plannedKg, loadType)
  );
}

/**
 * Returns the items whose raised sets the workout did, skipped or, from any
 * template, reached. A workout consumes no plan that was made after it started.
 */
export function findConsumedItems(
  template: Template,
  { templateId, startedAt, sets, endedEarly }: SavedWorkout,
  getExercise: (id: string) => ExerciseLoad,
): TemplateItem[] {
  if (startedAt < (template.plannedFrom?.plannedAt ?? 0)) return [];
  return template.items.filter((item) => {
    if (item.weightMode !== "once") return false;
    const { exerciseId } = item;
    const exerciseSets = sets.filter((set) => set.exerciseId === exerciseId);
    if (template.id === templateId)
      return !endedEarly || exerciseSets.length > 0;
    const { loadType } = getExercise(exerciseId);
    return exerciseSets.some((set) => reachesItem(set, item, loadType));
  });
}
