import type { LoadType } from "../../catalog/types";
import { getTranslator } from "../../i18n";
import { RPE, toRpe } from "../../training/history/rpe";
import type { NewSet } from "../../training/types";
import type { FileSet } from "../csv/types";
import type { ImportDraft, PlannedSet, StoredSet } from "./types";

type OptionalDetails = Pick<StoredSet, "supersetId" | "note">;

function joinNote(parts: readonly unknown[]): string {
  return parts.filter(Boolean).join(" · ");
}

function formatNoteSeconds({ noteSeconds }: FileSet): string {
  return noteSeconds ? `${noteSeconds} s` : "";
}

/** A set to failure is a working set at the highest RPE. A value that fits no field joins the note. */
export function getSetDetails(
  { read: set, loggedKg, weightKg }: PlannedSet,
  previousSet: FileSet | undefined,
  loadType: LoadType,
  draft: ImportDraft,
): Pick<NewSet, "kind" | "rpe" | "weightKg" | "note"> {
  const isFailure = set.type === "failure";
  const statedRpe = toRpe(set.rpe);
  const rpe = statedRpe ?? (isFailure ? RPE.max : null);
  const { value, units } = set.weight;
  const isAssistance = value < 0 && loadType === "assisted";
  // Hevy repeats an exercise's note on each of its sets.
  const isRepeatedNote =
    draft.log.tracker === "Hevy" &&
    previousSet?.exercise === set.exercise &&
    previousSet.note === set.note;

  return {
    kind: set.type === "failure" ? "working" : set.type,
    rpe,
    weightKg: isAssistance ? loggedKg : weightKg,
    note: joinNote([
      isFailure &&
        rpe !== RPE.max &&
        getTranslator(draft.language, "importing")("toFailure"),
      set.rpe && statedRpe === null && `RPE ${set.rpe}`,
      value < 0 && !isAssistance && `${value} ${units ?? draft.units}`,
      formatNoteSeconds(set),
      !isRepeatedNote && set.note,
    ]),
  };
}

/** Returns the superset and note of `stored` with what release 1.2.0 left out of `fileSet`. Null if nothing is missing. */
export function getMissingDetails(
  stored: OptionalDetails,
  fileSet: FileSet,
): OptionalDetails | null {
  const time = formatNoteSeconds(fileSet);
  const supersetId = stored.supersetId ?? fileSet.supersetId;
  const note = stored.note.includes(time)
    ? stored.note
    : joinNote([time, stored.note]);
  return supersetId === stored.supersetId && note === stored.note
    ? null
    : { supersetId, note };
}
