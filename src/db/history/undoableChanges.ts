import type { LoggedSet } from "../../training/types";
import { groupBy } from "../../utils/collections";
import { insertRows, updateRows, type Sql, type SqlValue } from "../sql";
import { changeSets } from "./changeSets";
import { readSets } from "./sets";

/** Reverses a change, in the caller's transaction. */
export type Undo = (sql: Sql) => Promise<void>;

type Row = Record<string, SqlValue>;

export function combineUndos(undos: readonly Undo[]): Undo {
  return async (sql) => {
    for (const undo of [...undos].reverse()) await undo(sql);
  };
}

/**
 * Call before changing the rows that meet `condition`. They must still meet it
 * afterwards, and no foreign key may refer to `table`.
 */
export async function snapshotRows(
  sql: Sql,
  table: string,
  condition: string,
  params: readonly SqlValue[] = [],
): Promise<Undo> {
  const rows = await sql.all<Row>(
    `SELECT * FROM ${table} WHERE ${condition}`,
    params,
  );
  return async (undoSql) => {
    await undoSql.run(`DELETE FROM ${table} WHERE ${condition}`, params);
    await insertRows(undoSql, table, Object.keys(rows[0] ?? {}), rows);
  };
}

export interface ColumnReference {
  table: string;
  key: readonly string[];
  column: string;
}

export async function replaceColumnValue(
  sql: Sql,
  { table, key, column }: ColumnReference,
  oldValue: string,
  newValue: string,
): Promise<Undo> {
  const rows = await sql.all<Row>(
    `SELECT * FROM ${table} WHERE ${column} = ?`,
    [oldValue],
  );
  const shape = { key, columns: [column] };
  await updateRows(
    sql,
    table,
    shape,
    rows.map((row) => ({ ...row, [column]: newValue })),
  );
  return (undoSql) => updateRows(undoSql, table, shape, rows);
}

/** The workouts do not count as edited, so a later import still adds to them. */
function putSets(sql: Sql, sets: readonly LoggedSet[]): Promise<void> {
  const changes = [...groupBy(sets, (set) => set.workoutId)].map(
    ([workoutId, put]) => ({ workoutId, put }),
  );
  return changeSets(sql, changes, { cause: "transfer" });
}

/** Changes `field` in each of `sets`. The undo skips a set that has been deleted since. */
export async function changeSetField<Field extends "exerciseId" | "weightKg">(
  sql: Sql,
  sets: readonly LoggedSet[],
  field: Field,
  getValue: (set: LoggedSet) => LoggedSet[Field],
): Promise<Undo> {
  await putSets(
    sql,
    sets.map((set) => ({ ...set, [field]: getValue(set) })),
  );
  const originalsByWorkout = groupBy(sets, (set) => set.workoutId);
  return async (undoSql) => {
    const currentSets = await readSets(undoSql, [...originalsByWorkout.keys()]);
    const restoredSets = currentSets.flatMap((set) => {
      const original = originalsByWorkout
        .get(set.workoutId)
        ?.find(({ id }) => id === set.id);
      return original ? { ...set, [field]: original[field] } : [];
    });
    await putSets(undoSql, restoredSets);
  };
}
