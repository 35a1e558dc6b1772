import { translator } from "../../i18n";
import type { FileSet } from "../csv/types";
import type { ImportDraft } from "./plan";

/**
 * Joins the file's note with the values that the `sets` table has no column
 * for: a drop or failure set type, the RPE and a negative (assisted) weight.
 */
export function buildSetNote(
  set: FileSet,
  previousSet: FileSet | undefined,
  { log, units, language }: ImportDraft,
): string {
  const parts: string[] = [];
  if (set.type === "drop" || set.type === "failure") {
    parts.push(translator(language, "importing")(`setType.${set.type}`));
  }
  if (set.rpe) parts.push(`RPE ${set.rpe}`);
  if (set.weight < 0) parts.push(`${set.weight} ${set.units ?? units}`);

  // Hevy repeats an exercise's note on each of its sets.
  const isRepeatedNote =
    log.tracker === "Hevy" &&
    previousSet?.exercise === set.exercise &&
    previousSet.note === set.note;
  if (set.note && !isRepeatedNote) parts.push(set.note);
  return parts.join(" · ");
}
