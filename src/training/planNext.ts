import type { DialSteps, Template, TemplateItem, Workout } from "./types";
import { stepAbove } from "./weights";

export interface RaisedItem extends TemplateItem {
  weightKg: number;
  lastKg: number;
  /** The dial has nothing heavier, so the weight stays. */
  atTop: boolean;
}

export function oneStepHeavier(
  item: TemplateItem & { weightKg: number },
  dial: DialSteps,
): RaisedItem {
  const above = stepAbove(item.weightKg, dial);
  return {
    ...item,
    weightKg: above ?? item.weightKg,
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
