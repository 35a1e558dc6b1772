import type { OwnExercise } from "../training/types";
import { upsertRows, type Sql } from "./sql";

type Row = Omit<OwnExercise, "cues" | "archived"> & {
  cues: string;
  archived: number;
};

const OWN_EXERCISES_TABLE = {
  key: ["id"],
  columns: ["id", "name", "muscleGroup", "cues", "archived"],
} as const;

export async function readOwnExercises(sql: Sql): Promise<OwnExercise[]> {
  const rows = await sql.all<Row>(
    `SELECT ${OWN_EXERCISES_TABLE.columns.join()} FROM own_exercises ORDER BY name`,
  );
  return rows.map((row) => ({
    ...row,
    cues: row.cues.split("\n").filter(Boolean),
    archived: row.archived === 1,
  }));
}

export function writeOwnExercises(
  sql: Sql,
  exercises: readonly OwnExercise[],
): Promise<void> {
  return upsertRows(
    sql,
    "own_exercises",
    OWN_EXERCISES_TABLE,
    exercises.map((exercise) => ({
      ...exercise,
      cues: exercise.cues.join("\n"),
    })),
  );
}
