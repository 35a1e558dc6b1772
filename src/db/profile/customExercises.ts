import type { CustomExercise } from "../../training/types";
import { upsertRows, type Sql } from "../sql";

type Row = Omit<CustomExercise, "cues" | "perSide" | "archived"> & {
  perSide: number;
  cues: string;
  archived: number;
};

const CUSTOM_EXERCISES_TABLE = {
  key: ["id"],
  columns: [
    "id",
    "name",
    "muscleGroup",
    "metric",
    "loadType",
    "dumbbells",
    "perSide",
    "cues",
    "archived",
  ],
} as const;

export async function readCustomExercises(sql: Sql): Promise<CustomExercise[]> {
  const rows = await sql.all<Row>(
    `SELECT ${CUSTOM_EXERCISES_TABLE.columns.join()} FROM custom_exercises ORDER BY name`,
  );
  return rows.map((row) => ({
    ...row,
    cues: row.cues.split("\n").filter(Boolean),
    perSide: row.perSide === 1,
    archived: row.archived === 1,
  }));
}

export function writeCustomExercises(
  sql: Sql,
  exercises: readonly CustomExercise[],
): Promise<void> {
  return upsertRows(
    sql,
    "custom_exercises",
    CUSTOM_EXERCISES_TABLE,
    exercises.map((exercise) => ({
      ...exercise,
      cues: exercise.cues.join("\n"),
    })),
  );
}
