import type {
  DialSteps,
  NewSet,
  Template,
  TemplateItem,
  Workout,
} from "./types";
import { snapToDial, stepAbove, weightKey } from "./weights";

export interface RaisedItem extends TemplateItem {
  weightKg: number;
  lastKg: number;
  /** No step is heavier than `lastKg`, so `weightKg` is the top step. */
  atTop: boolean;
}

export function raiseOneStep(
  item: TemplateItem & { weightKg: number },
  dial: DialSteps,
): RaisedItem {
  const above = stepAbove(item.weightKg, dial);
  return {
    ...item,
    weightKg: above ?? snapToDial(item.weightKg, dial),
    weightOnce: true,
    lastKg: item.weightKg,
    atTop: above === undefined,
  };
}

/** Plans with the same origin replace one another. A plan passes its origin on. */
export function getPlanOrigin(
  { id, name, templateId, challengeDay }: Workout,
  items: readonly TemplateItem[],
  templates: readonly Template[],
): string {
  if (templateId !== null) {
    const template = templates.find((entry) => entry.id === templateId);
    return template?.plannedFrom ?? templateId;
  }
  if (challengeDay !== null) return `challenge:${challengeDay}`;
  if (name === null) return `workout:${id}`;
  // Other trackers give unrelated workouts one default name, such as "Evening Workout".
  const exerciseIds = items.map((item) => item.exerciseId).sort();
  return `name:${name}:${exerciseIds.join()}`;
}

/** Whether the template is a plan with a raised weight that has yet to be used. */
export function isPendingPlan({ plannedFrom, items }: Template): boolean {
  return plannedFrom !== null && items.some((item) => item.weightOnce);
}

export interface SavedWorkout {
  /** The template that supplied its weights. */
  templateId: string | null;
  sets: readonly Pick<NewSet, "exerciseId" | "reps" | "weightKg">[];
  /** Some planned sets were neither logged nor skipped. */
  endedEarly: boolean;
}

/** Returns the items whose planned weight the workout used, skipped or, from any template, reached. */
export function findConsumedItems(
  template: Template,
  { templateId, sets, endedEarly }: SavedWorkout,
): TemplateItem[] {
  return template.items.filter(({ exerciseId, weightKg, weightOnce }) => {
    if (!weightOnce || weightKg === null) return false;
    const exerciseSets = sets.filter((set) => set.exerciseId === exerciseId);
    if (template.id === templateId)
      return !endedEarly || exerciseSets.length > 0;
    return exerciseSets.some(
      (set) => set.reps > 0 && weightKey(set.weightKg) >= weightKey(weightKg),
    );
  });
}
