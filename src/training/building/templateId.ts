import type { BodyRegion } from "../history/balance";
import type { Workout } from "../types";
import { isFullBody, sortRegions } from "./movements";

const PREFIX = "built:";

/** A built workout has no template. Its `templateId` records the regions, so that its name can follow the language. */
export function describeBuiltWorkout(
  regions: readonly BodyRegion[],
): Pick<Workout, "templateId" | "muscleGroup"> {
  const largestRegion = isFullBody(regions) ? undefined : regions[0];
  return {
    templateId: PREFIX + regions.join(),
    muscleGroup: largestRegion ?? "full_body",
  };
}

/** Returns no regions for the id of a real template. */
export function parseBuiltTemplateId(templateId: string | null): BodyRegion[] {
  return templateId?.startsWith(PREFIX)
    ? sortRegions(templateId.slice(PREFIX.length).split(","))
    : [];
}
