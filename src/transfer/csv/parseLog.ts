import { SECOND } from "../../training/dates";
import type { SetSource } from "../../training/types";
import {
  FILE_DURATION_SEC,
  FILE_REPS,
  UTC_OFFSET_MIN,
  within,
} from "../limits";
import { cellError, TransferError } from "../problems";
import { memoize } from "../../utils/memoize";
import { fold, nameKey, tidyName } from "../../utils/text";
import { dateReader, writeWallTime } from "./dates";
import { unguardFormula } from "./formulas";
import type { Column } from "./header";
import { readAsThousands, readNumber, readSeconds } from "./numbers";
import { readTable, type Row, type Table } from "./table";
import type {
  FileExercise,
  FileSet,
  FileSetType,
  FileWorkout,
  SkipReason,
  Tracker,
  TrainingLog,
} from "./types";
import { createWeightReader } from "./weights";

const REST_MARK = /^(rest timer|ruhezeit)$|repos|descanso|riposo|recupero/;
const NOTE_MARK = /^(note|notiz|nota)$/;

/** Keys are folded values of Strong's `Set Order` and Hevy's `set_type`. */
const SET_TYPE_BY_MARK = new Map<string, FileSetType>([
  ["w", "warmup"],
  ["p", "warmup"], // Spanish
  ["warmup", "warmup"],
  ["warm up", "warmup"],
  ["d", "drop"],
  ["dropset", "drop"],
  ["drop set", "drop"],
  ["f", "failure"],
  ["e", "failure"], // French "É", for "échec"
  ["failure", "failure"],
]);

/** Returns a free-text cell in NFC, without NUL characters or the tracker's escapes. */
function readFreeText(row: Row, column: Column, tracker: Tracker): string {
  const cell = row.text(column);
  if (cell === "") return cell;
  const text = cell.normalize("NFC").replaceAll("\0", "");
  return tracker === "Detent"
    ? unguardFormula(text)
    : text.replaceAll("\\n", "\n");
}

function idIn(row: Row, column: Column, tracker: Tracker): string | null {
  return (tracker === "Detent" && readFreeText(row, column, tracker)) || null;
}

function sourceNamed(text: string): SetSource {
  const source = text.toLowerCase();
  return source === "sensor" || source === "sensor_edited" ? source : "manual";
}

function readReps(text: string): number | null {
  // Nothing tells whether 1,000 is one rep or a thousand.
  if (readAsThousands(text) !== null) return null;
  const reps = text === "" ? 0 : within(readNumber(text), FILE_REPS);
  return Number.isInteger(reps) ? reps : null;
}

function exerciseReader(tracker: Tracker): (row: Row) => FileExercise {
  const exercises = new Map<string, FileExercise>();
  const keyOf = memoize(nameKey);
  return (row) => {
    const named = keyOf(row.text("exercise"));
    if (!named)
      throw new TransferError({ code: "unnamedSet", row: row.number });
    const id = idIn(row, "exerciseId", tracker);
    const key = id ? `${id} ${named}` : named;
    let exercise = exercises.get(key);
    if (!exercise) {
      const name = tidyName(readFreeText(row, "exercise", tracker));
      exercise = { key, id, name, category: row.text("category") };
      exercises.set(key, exercise);
    }
    return exercise;
  };
}

/** The reader returns a row's set, or the `SkipReason` of a row that is not a set. */
function createSetReader(table: Table): (row: Row) => FileSet | SkipReason {
  const { tracker } = table.header;
  const readExercise = exerciseReader(tracker);
  const readWeight = createWeightReader(table);
  const foldMark = memoize(fold);
  const readRepCount = memoize(readReps);
  const readRpe = memoize(readNumber);

  return (row) => {
    // A row of units, a totals row or a remark below the table.
    if (!row.text("exercise") && !/\d/.test(row.text("date"))) return "notASet";
    const mark = foldMark(row.text("setType") || row.text("setOrder"));
    const reps = readRepCount(row.text("reps"));
    if (reps === null) throw cellError("badReps", row.cell("reps"));
    // Detent itself can log a set of 0 reps.
    if (reps === 0 && !(tracker === "Detent" && row.text("reps"))) {
      if (REST_MARK.test(mark)) return "rest";
      if (NOTE_MARK.test(mark)) return "notASet";
      const measured = row.text("seconds") + row.text("distance");
      return /[1-9]/.test(measured) ? "timed" : "noReps";
    }
    const { weight, units } = readWeight(row);
    return {
      exercise: readExercise(row),
      reps,
      weight,
      units,
      type: SET_TYPE_BY_MARK.get(mark) ?? "working",
      rpe: readRpe(row.text("rpe")),
      source: sourceNamed(row.text("source")),
      note: readFreeText(row, "note", tracker),
    };
  };
}

/** Gives the workout that a row belongs to, wherever in the file its other rows are. */
function workoutFinder({ header, rows }: Table): (row: Row) => FileWorkout {
  const { tracker } = header;
  const readDate = dateReader(rows);
  const workouts = new Map<string | number, FileWorkout>();

  function open(row: Row, id: string | null, start: number): FileWorkout {
    const seconds = row.text("end")
      ? (readDate(row.cell("end")) - start) / SECOND
      : readSeconds(row.text("duration"));
    return {
      id,
      sourceKey: idIn(row, "sourceKey", tracker),
      start,
      utcOffsetMin: within(readNumber(row.text("utcOffset")), UTC_OFFSET_MIN),
      durationSec: within(seconds, FILE_DURATION_SEC),
      name: tidyName(readFreeText(row, "workout", tracker)),
      category: row.text("workoutCategory"),
      note: "",
      sets: [],
    };
  }

  return (row) => {
    const id = idIn(row, "workoutId", tracker);
    const written = id ?? row.text("date");
    let workout = workouts.get(written);
    if (!workout) {
      const start = readDate(row.cell("date"));
      workout = workouts.get(id ?? start) ?? open(row, id, start);
      workouts.set(written, workout).set(id ?? start, workout);
    }
    return workout;
  };
}

/** Keys stop at the minute, because spreadsheets drop the seconds when they save. */
function giveSourceKeys(workouts: FileWorkout[], tracker: Tracker): void {
  const taken = new Map<string, number>();
  for (const workout of workouts) {
    if (workout.id && !workout.sourceKey) continue;
    const key =
      workout.sourceKey ??
      `${tracker} ${writeWallTime(workout.start).slice(0, -3)}`;
    const count = (taken.get(key) ?? 0) + 1;
    taken.set(key, count);
    workout.sourceKey = count === 1 ? key : `${key} #${count}`;
  }
}

/** Reads a CSV from Strong, Hevy, FitNotes or Detent, or throws a `TransferError`. */
export function parseLog(text: string): TrainingLog {
  const table = readTable(text);
  const { tracker } = table.header;
  const readSet = createSetReader(table);
  const workoutOf = workoutFinder(table);
  const withSets = new Set<FileWorkout>();
  const skipped: TrainingLog["skipped"] = {
    rest: [],
    timed: [],
    noReps: [],
    notASet: [],
  };
  const strayNotes: Row[] = [];
  let needsUnits = false;

  for (const row of table.rows) {
    const set = readSet(row);
    if (typeof set === "string") {
      skipped[set].push(row.number);
      if (!row.text("exercise")) continue;
      if (row.text("note")) strayNotes.push(row);
    } else {
      const workout = workoutOf(row);
      if (workout.sets.push(set) === 1) withSets.add(workout);
      needsUnits ||= set.units === null && set.weight !== 0;
    }
    // Strong writes a workout's note on its first row, which may be no set.
    if (row.text("workoutNote")) {
      workoutOf(row).note ||= readFreeText(row, "workoutNote", tracker);
    }
  }
  if (withSets.size === 0) throw new TransferError({ code: "noSets" });

  // A note on a row that is not a set moves to the workout.
  for (const row of strayNotes) {
    const workout = workoutOf(row);
    const line = `${row.text("exercise")}: ${readFreeText(row, "note", tracker)}`;
    if (!workout.note.endsWith(line)) {
      workout.note = `${workout.note}\n${line}`.trim();
    }
  }

  const workouts = [...withSets].sort((a, b) => a.start - b.start);
  giveSourceKeys(workouts, tracker);
  return { tracker, workouts, needsUnits, skipped };
}
