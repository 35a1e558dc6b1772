import type { Units } from "../../catalog/types";
import { parseImportedNote } from "../../db/migrations/version2/importedNotes";
import { RPE } from "../../training/history/rpe";
import type { SetSource } from "../../training/types";
import { memoize } from "../../utils/memoize";
import { fold } from "../../utils/text";
import { FILE_REPS, FILE_SET_SECONDS, within } from "../limits";
import { createCellError } from "../errors";
import { createExerciseReader } from "./exercises";
import {
  isBlankOrZero,
  readAsThousands,
  readNumber,
  readSeconds,
} from "./numbers";
import type { Row } from "./table";
import type {
  FileSet,
  FileSetType,
  FileWeight,
  ReportRow,
  SkipReason,
} from "./types";

const REST_MARK = /^(rest timer|ruhezeit)$|repos|descanso|riposo|recupero/;
const NOTE_MARK = /^(note|notiz|nota)$/;

/** The patterns match a folded set order, set type or status. */
const SET_TYPE_MARKS: readonly (readonly [FileSetType, RegExp])[] = [
  ["working", /^([\d ]*|normal|working|done)$/],
  // Spanish Strong writes "P".
  ["warmup", /^(w|p|warm ?up)$/],
  ["drop", /^(d|drop( ?set)?)$/],
  // French Strong writes "É", for "échec".
  ["failure", /^(f|e|failure|failed)$/],
];

/** Returns null for a mark that no known tracker writes. */
function readMark(text: string): FileSetType | "rest" | "notASet" | null {
  const mark = fold(text);
  if (REST_MARK.test(mark)) return "rest";
  if (NOTE_MARK.test(mark)) return "notASet";
  return SET_TYPE_MARKS.find(([, pattern]) => pattern.test(mark))?.[0] ?? null;
}

function readSource(text: string): SetSource {
  const source = text.toLowerCase();
  return source === "sensor" || source === "sensor_edited" ? source : "manual";
}

function readReps(text: string): number | null {
  // Nothing tells whether 1,000 is one rep or a thousand.
  if (readAsThousands(text) !== null) return null;
  const reps = text === "" ? 0 : within(readNumber(text), FILE_REPS);
  return Number.isInteger(reps) ? reps : null;
}

function readSetSeconds(text: string): number | null {
  const seconds = within(readSeconds(text), FILE_SET_SECONDS);
  return seconds === null ? null : Math.round(seconds);
}

/** Release 1.2.0 had no columns for the type, RPE and assistance of an imported set. */
function moveNoteToFields(set: FileSet): FileSet {
  const { isDrop, failure, rpe, assistance, userText } = parseImportedNote({
    kind: set.type,
    weightKg: set.weight.value,
    note: set.note,
  });
  const typeInNote = (isDrop && "drop") || (failure && "failure");
  return {
    ...set,
    type: typeInNote || set.type,
    rpe: readNumber(rpe?.[1] ?? ""),
    weight: assistance
      ? { value: -Number(assistance[1]), units: assistance[2] as Units }
      : set.weight,
    note: userText,
  };
}

/** The reader returns a row's set, or the `SkipReason` of a row that is not a set. */
export function createSetReader(
  readWeight: (row: Row) => FileWeight,
  reportRow: ReportRow,
): (row: Row) => FileSet | SkipReason {
  const readExercise = createExerciseReader();
  const getMark = memoize(readMark);
  const getReps = memoize(readReps);
  const getSeconds = memoize(readSetSeconds);
  const getNumber = memoize(readNumber);

  function readRpe(row: Row): number | null {
    const repsInReserve = getNumber(row.text("repsInReserve"));
    const impliedRpe = repsInReserve === null ? null : RPE.max - repsInReserve;
    return getNumber(row.text("rpe")) || impliedRpe;
  }

  return (row) => {
    // A row of units, a totals row or a remark below the table.
    if (!row.text("exercise") && !/\d/.test(row.text("date"))) return "notASet";
    const mark = getMark(row.text("setType") || row.text("setOrder"));
    if (mark === "rest" || mark === "notASet") return mark;
    const reps = getReps(row.text("reps"));
    if (reps === null) throw createCellError("badReps", row.cell("reps"));

    // Only Detent writes a failed attempt as 0. Other trackers fill unused cells with it.
    const isDetent = row.header.tracker === "Detent";
    const hasReps = reps > 0 || (isDetent && row.text("reps") !== "");
    const writtenSeconds = getSeconds(row.text("seconds"));
    const seconds = isDetent ? writtenSeconds : writtenSeconds || null;
    const hasDistance = /[1-9]/.test(row.text("distance"));
    if (!hasReps) {
      if (hasDistance) return "distance";
      if (seconds === null) return "noReps";
      // Strong numbers its timed sets, so a word is a rest timer in another language.
      if (mark === null && row.text("setOrder").length > 2) return "rest";
    }

    const rpe = readRpe(row);
    if (mark === null) reportRow("unknownType", row.number);
    if (
      hasDistance ||
      (seconds === null && !isBlankOrZero(row.text("seconds"))) ||
      (rpe === null && !isBlankOrZero(row.text("rpe")))
    ) {
      reportRow("unusedValue", row.number);
    }

    const supersetId = getNumber(row.text("supersetId"));
    const set: FileSet = {
      exercise: readExercise(row),
      reps,
      seconds: hasReps ? null : seconds,
      noteSeconds: hasReps ? seconds : null,
      weight: readWeight(row),
      type: row.readFlag("isWarmUp") ? "warmup" : (mark ?? "working"),
      rpe,
      supersetId: Number.isSafeInteger(supersetId) ? supersetId : null,
      source: readSource(row.text("source")),
      note: row.readFreeText("note"),
    };
    const hasFieldsInNote =
      isDetent && !("rpe" in row.header.at) && row.text("sourceKey") !== "";
    return hasFieldsInNote ? moveNoteToFields(set) : set;
  };
}
