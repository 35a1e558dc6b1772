import type { ExerciseTraits } from "../../catalog/exercises";
import { toNameKey, normalizeName } from "../../utils/text";
import type { CustomExercise } from "../types";

export const MAX_NAME_LENGTH = 80;
export const MAX_CUES = 8;
export const MAX_CUE_LENGTH = 120;

type Named = Pick<CustomExercise, "id" | "name"> & { archived?: boolean };

/** A line for each cue. The bullets or numbers of a pasted list are dropped. */
export function readCues(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((line) =>
      normalizeName(line).replace(/^(?:[-–•*]|\d+[.)])(?: |$)/, ""),
    )
    .filter(Boolean);
}

export function getCuesError(
  cues: readonly string[],
): "tooMany" | "tooLong" | null {
  if (cues.length > MAX_CUES) return "tooMany";
  return cues.some((cue) => cue.length > MAX_CUE_LENGTH) ? "tooLong" : null;
}

/** Two exercises of one name would split a history that the user takes for one. */
export function getExerciseNameError(
  { id, name }: { id?: string; name: string },
  existing: readonly Named[],
): "missing" | "taken" | "archived" | null {
  const key = toNameKey(name);
  if (key === "") return "missing";
  const namesakes = existing.filter((other) => toNameKey(other.name) === key);
  // An imported exercise may already share a name, and keeps it.
  if (namesakes.length === 0 || namesakes.some((other) => other.id === id))
    return null;
  return namesakes.every((other) => other.archived) ? "archived" : "taken";
}

/** Whether an edit changes what the exercise's targets or weights mean. */
export function changesMetricOrLoad(
  saved: ExerciseTraits | undefined,
  edited: ExerciseTraits,
): boolean {
  return (
    saved !== undefined &&
    (saved.metric !== edited.metric || saved.loadType !== edited.loadType)
  );
}
