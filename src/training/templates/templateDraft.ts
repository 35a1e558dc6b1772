import type { MuscleGroup } from "../../catalog/types";
import { findMajority } from "../../utils/collections";
import type { Template } from "../types";

/** What the user decides about a template. */
export type TemplateDraft = Pick<Template, "name" | "muscleGroup" | "items">;

/** The group of more than half of a workout's exercises, or else the full body. */
export function getLeadingGroup(groups: readonly MuscleGroup[]): MuscleGroup {
  return findMajority(groups) ?? "full_body";
}
