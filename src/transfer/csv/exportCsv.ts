import Papa from "papaparse";
import type { Exercise, Language, Units } from "../../catalog/types";
import { findWorkoutName } from "../../i18n/workoutName";
import { readSets } from "../../db/history/sets";
import { readWorkouts } from "../../db/history/workouts";
import { inChunks, type Sql } from "../../db/sql";
import { MINUTE } from "../../training/dates";
import type { LoggedSet, Workout } from "../../training/types";
import { fromKg, isSameWeight, toKg } from "../../training/equipment/weights";
import {
  getDurationSec,
  hasKnownDuration,
} from "../../training/workout/lifecycle";
import { groupBy } from "../../utils/collections";
import { memoize } from "../../utils/memoize";
import type { OnProgress } from "../../utils/progress";
import { writeWallTime } from "./dates";
import { guardText } from "./formulas";

export interface CsvStyle {
  language: Language;
  units: Units;
  /** Where decimals take a comma, spreadsheets expect semicolons between cells. */
  decimalComma: boolean;
  getExercise: (id: string) => Exercise;
}

const TITLES = [
  "Date",
  "Workout Name",
  "Exercise",
  "Category",
  "Set Order",
  "Set Type",
  "Reps",
  "Weight",
  "Weight Unit",
  "Notes",
  "Set Source",
  "Duration (sec)",
  "Workout Category",
  "Workout Notes",
  "UTC Offset (min)",
  "Workout ID",
  "Exercise ID",
  "Imported From",
  "Seconds",
  "RPE",
  "Superset ID",
  "Load Type",
  "Dumbbells",
  "Per Side",
];

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";
const WEIGHT_DECIMALS = [0, 1, 2, 4];
const MAX_WEIGHT_DECIMALS = 6;
/** Other trackers round converted weights to 0.01 kg, so 135 lb is stored as 61.23 kg. */
const WEIGHT_TOLERANCE_KG = 0.004_99;
/** A spreadsheet in another region splits cells at any of these. */
const ANY_DELIMITER = /[,;\t]/;
const WORKOUTS_AT_ONCE = 100;

function writeDecimal(figure: string, style: CsvStyle): string {
  return style.decimalComma ? figure.replace(".", ",") : figure;
}

/** Uses the fewest decimals that give the same weight, but never three, which would look like thousands. */
function writeWeight(weightKg: number, style: CsvStyle): string {
  const weight = fromKg(weightKg, style.units);
  const decimalCount = WEIGHT_DECIMALS.find((count) => {
    const roundedKg = toKg(Number(weight.toFixed(count)), style.units);
    return (
      Math.abs(roundedKg - weightKg) < WEIGHT_TOLERANCE_KG &&
      isSameWeight(roundedKg, weightKg)
    );
  });
  return writeDecimal(
    weight.toFixed(decimalCount ?? MAX_WEIGHT_DECIMALS),
    style,
  );
}

function buildRows(
  workout: Workout,
  sets: readonly LoggedSet[],
  style: CsvStyle,
  guardName: (text: string) => string,
): (string | number)[][] {
  const date = writeWallTime(workout.startedAt + workout.utcOffsetMin * MINUTE);
  const name = guardText(findWorkoutName(workout, style.language) ?? "");
  const durationSec = hasKnownDuration(workout) ? getDurationSec(workout) : "";
  const sourceKey = guardText(workout.sourceKey ?? "");
  return sets.map((set, index) => {
    const exercise = style.getExercise(set.exerciseId);
    return [
      date,
      name,
      // An unknown exercise may have no name, and import rejects an unnamed set.
      guardName(exercise.name || set.exerciseId),
      exercise.muscleGroup,
      set.setNo,
      set.kind,
      set.seconds === null ? set.reps : "",
      writeWeight(set.weightKg, style),
      style.units,
      guardText(set.note),
      set.source,
      durationSec,
      workout.muscleGroup,
      index === 0 ? guardText(workout.note) : "",
      workout.utcOffsetMin,
      guardText(workout.id),
      guardName(set.exerciseId),
      sourceKey,
      set.seconds ?? "",
      writeDecimal(String(set.rpe ?? ""), style),
      set.supersetId ?? "",
      exercise.loadType,
      exercise.dumbbells,
      Number(exercise.perSide),
    ];
  });
}

/** Returns UTF-8 chunks with a row per set of every completed workout, oldest first. Null if there is none. */
export async function exportCsv(
  sql: Sql,
  style: CsvStyle,
  onProgress: OnProgress,
): Promise<Uint8Array[] | null> {
  const rows = await sql.all<{ id: string }>(
    "SELECT id FROM workouts WHERE state = 'completed' AND setCount > 0 ORDER BY startedAt, id",
  );
  if (rows.length === 0) return null;

  const encoder = new TextEncoder();
  const guardName = memoize(guardText);
  function formatRows(cells: (string | number)[][]): string {
    const text = Papa.unparse(cells, {
      delimiter: style.decimalComma ? ";" : ",",
      newline: NEWLINE,
      quotes: (cell) => typeof cell === "string" && ANY_DELIMITER.test(cell),
    });
    return text + NEWLINE;
  }

  const chunks = [encoder.encode(BYTE_ORDER_MARK + formatRows([TITLES]))];
  let exportedCount = 0;
  for (const chunk of inChunks(rows, WORKOUTS_AT_ONCE)) {
    const ids = chunk.map(({ id }) => id);
    const workouts = groupBy(await readWorkouts(sql, ids), ({ id }) => id);
    const sets = groupBy(await readSets(sql, ids), (set) => set.workoutId);
    const cells = ids
      .flatMap((id) => workouts.get(id) ?? [])
      .flatMap((workout) =>
        buildRows(workout, sets.get(workout.id) ?? [], style, guardName),
      );
    chunks.push(encoder.encode(formatRows(cells)));
    exportedCount += ids.length;
    await onProgress(exportedCount / rows.length);
  }
  return chunks;
}
