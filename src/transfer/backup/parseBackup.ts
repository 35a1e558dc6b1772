import { z } from "zod";
import { bundledFacts } from "../../catalog/exercises";
import type { Instant } from "../../training/types";
import { TransferError } from "../problems";
import { BACKUP_FORMAT, BACKUP_VERSION, looksLikeBackup } from "./format";
import {
  instant,
  TABLE_NAMES,
  TABLES,
  type TableName,
  type Tables,
} from "./tables";

export interface Backup {
  createdAt: Instant;
  tables: Tables;
}

const LABEL = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

const STORED_TABLE = z.object({
  columns: z.array(z.string()),
  rows: z.array(z.unknown()),
});

const CONTENTS = z.object({
  createdAt: instant,
  tables: z.record(z.string(), STORED_TABLE),
});

/** Formats `path` as `sets 12 reps`, with rows counted from 1. */
function createDamageError(...path: PropertyKey[]): TransferError {
  const location = path
    .map((step) => (typeof step === "number" ? step + 1 : String(step)))
    .join(" ");
  return new TransferError({ code: "damagedBackup", location });
}

function checked<Value>(
  schema: z.ZodType<Value>,
  value: unknown,
  ...path: PropertyKey[]
): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createDamageError(...path, ...(result.error.issues[0]?.path ?? []));
}

function readJson(text: string): unknown {
  if (!looksLikeBackup(text)) throw new TransferError({ code: "notBackup" });
  try {
    return JSON.parse(text);
  } catch {
    throw new TransferError({ code: "unreadableBackup" });
  }
}

function readRows(
  table: TableName,
  stored: z.infer<typeof STORED_TABLE> | undefined,
): unknown[] {
  if (!stored) throw createDamageError(table);
  const { columns, rows } = stored;
  return rows.map((values, index) => {
    if (!Array.isArray(values) || values.length !== columns.length) {
      throw createDamageError(table, index);
    }
    const row: Record<string, unknown> = {};
    columns.forEach((column, at) => (row[column] = values[at]));
    return checked<unknown>(TABLES[table], row, table, index);
  });
}

function checkEach<Row>(
  table: TableName,
  column: string,
  rows: readonly Row[],
  isValid: (row: Row, index: number) => unknown,
): void {
  const index = rows.findIndex((row, rowIndex) => !isValid(row, rowIndex));
  if (index >= 0) throw createDamageError(table, index, column);
}

/**
 * Checks the invariants that the schema's constraints do not enforce. An unknown
 * `exerciseId` is valid: it may come from the catalog of a later release.
 */
function checkInvariants(tables: Tables): void {
  const { profile, workouts, sets, enrollments, plan_positions } = tables;
  if (profile.length !== 1) throw createDamageError("profile");

  checkEach(
    "own_exercises",
    "id",
    tables.own_exercises,
    ({ id }) => !bundledFacts(id),
  );

  const setIds = new Map<string, Set<string>>();
  checkEach(
    "workouts",
    "id",
    workouts,
    ({ id }) => !setIds.has(id) && setIds.set(id, new Set()),
  );
  for (const { id, state } of workouts) {
    if (state === "discarded") setIds.delete(id);
  }
  checkEach("sets", "workoutId", sets, (set) => setIds.has(set.workoutId));
  checkEach("sets", "id", sets, ({ workoutId, id }) => {
    const taken = setIds.get(workoutId);
    return !taken?.has(id) && taken?.add(id);
  });

  // Either would be out of sight, and yet stop the user from starting another.
  checkEach(
    "workouts",
    "state",
    workouts,
    ({ id, state }) =>
      state !== "in_progress" || plan_positions[0]?.workoutId === id,
  );
  checkEach(
    "enrollments",
    "status",
    enrollments,
    ({ status }, index) =>
      status !== "active" || index === enrollments.length - 1,
  );
}

/** Checks every value, or throws a `TransferError` that names the first bad one. */
export function parseBackup(text: string): Backup {
  const json = readJson(text);
  if (checked(LABEL, json).version > BACKUP_VERSION) {
    throw new TransferError({ code: "newerBackup" });
  }
  const contents = checked(CONTENTS, json);
  const tables = Object.fromEntries(
    TABLE_NAMES.map((table) => [
      table,
      readRows(table, contents.tables[table]),
    ]),
  ) as Tables;
  checkInvariants(tables);
  return { createdAt: contents.createdAt, tables };
}
