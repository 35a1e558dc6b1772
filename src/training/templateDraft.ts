import type { MuscleGroup } from "../catalog/types";
import { groupBy } from "../utils/collections";
import type { Template } from "./types";

/** What the user decides about a template. */
export type TemplateDraft = Pick<Template, "name" | "muscleGroup" | "items">;

/** The group of more than half of a workout's exercises, or else the full body. */
export function leadingGroup(groups: readonly MuscleGroup[]): MuscleGroup {
  for (const [group, { length }] of groupBy(groups, (each) => each)) {
    if (length > groups.length / 2) return group;
  }
  return "full_body";
}

export function moved<Item>(
  items: readonly Item[],
  from: number,
  to: number,
): Item[] {
  const result = [...items];
  result.splice(to, 0, ...result.splice(from, 1));
  return result;
}
