import Papa from "papaparse";
import type { Exercise, Language, Units } from "../../catalog/types";
import { workoutName } from "../../catalog/workouts";
import { readSets } from "../../db/sets";
import { inChunks, type Sql } from "../../db/sql";
import { MINUTE } from "../../training/dates";
import type { LoggedSet, Workout } from "../../training/types";
import { fromKg } from "../../training/weights";
import { durationSec } from "../../training/workoutLife";
import { groupBy } from "../../utils/collections";
import { writeWallTime } from "./dates";
import { guardFormula } from "./formulas";
import { readAsThousands } from "./numbers";

export interface CsvStyle {
  language: Language;
  units: Units;
  /** Where decimals take a comma, spreadsheets expect semicolons between cells. */
  decimalComma: boolean;
  exerciseOf: (id: string) => Pick<Exercise, "name" | "muscleGroup">;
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
];

/** Without it, Excel reads UTF-8 as the system's code page. */
const BYTE_ORDER_MARK = "\uFEFF";
const NEWLINE = "\r\n";
const WEIGHT_DECIMALS = 6;
const WORKOUTS_AT_ONCE = 500;

function writeWeight(weightKg: number, style: CsvStyle): string {
  const weight = fromKg(weightKg, style.units);
  const figure = String(Number(weight.toFixed(WEIGHT_DECIMALS)));
  // Exactly three decimals would look like a group of thousands.
  const clear = readAsThousands(figure) === null ? figure : `${figure}0`;
  return style.decimalComma ? clear.replace(".", ",") : clear;
}

function buildRows(
  workout: Workout,
  sets: readonly LoggedSet[],
  style: CsvStyle,
): (string | number)[][] {
  const date = writeWallTime(workout.startedAt + workout.utcOffsetMin * MINUTE);
  const name = workoutName(workout, style.language) ?? "";
  return sets.map((set, index) =>
    [
      date,
      name,
      // An unknown exercise may have no name, and import rejects an unnamed set.
      style.exerciseOf(set.exerciseId).name || set.exerciseId,
      style.exerciseOf(set.exerciseId).muscleGroup,
      set.setNo,
      set.type,
      set.reps,
      writeWeight(set.weightKg, style),
      style.units,
      set.note,
      set.source,
      durationSec(workout),
      workout.muscleGroup,
      index === 0 ? workout.note : "",
      workout.utcOffsetMin,
      workout.id,
      set.exerciseId,
      workout.sourceKey ?? "",
    ].map((cell) => (typeof cell === "string" ? guardFormula(cell) : cell)),
  );
}

/** A row per set of every completed workout, oldest first. Null if there is none. */
export async function exportCsv(
  sql: Sql,
  style: CsvStyle,
): Promise<string | null> {
  const workouts = await sql.all<Workout>(
    "SELECT * FROM workouts WHERE state = 'completed' AND setCount > 0 ORDER BY startedAt",
  );
  if (workouts.length === 0) return null;

  const layout = {
    delimiter: style.decimalComma ? ";" : ",",
    newline: NEWLINE,
  };
  const parts = [Papa.unparse([TITLES], layout)];
  for (const chunk of inChunks(workouts, WORKOUTS_AT_ONCE)) {
    const ids = chunk.map(({ id }) => id);
    const sets = groupBy(await readSets(sql, ids), (set) => set.workoutId);
    const rows = chunk.flatMap((workout) =>
      buildRows(workout, sets.get(workout.id) ?? [], style),
    );
    parts.push(Papa.unparse(rows, layout));
  }
  return BYTE_ORDER_MARK + parts.join(NEWLINE) + NEWLINE;
}
