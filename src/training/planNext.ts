import type { DialSteps, Template, TemplateItem, Workout } from "./types";
import { snapToDial, stepAbove } from "./weights";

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
export function originOf(
  { id, name, templateId, challengeDay }: Workout,
  templates: readonly Template[],
): string {
  if (templateId !== null) {
    const template = templates.find((entry) => entry.id === templateId);
    return template?.plannedFrom ?? templateId;
  }
  if (challengeDay !== null) return `challenge:${challengeDay}`;
  return name === null ? `workout:${id}` : `name:${name}`;
}
