import { z } from "zod";
import { toObjects } from "../../db/sql";
import { sumBy } from "../../utils/collections";
import { memoize } from "../../utils/memoize";
import type { OnProgress } from "../../utils/progress";
import { decodeText } from "../text";
import { createDamageError, parseJson, type BackupDocument } from "./document";

/** Validated rows of one table. */
export interface RowBatch<Row> {
  /** Returns the rows as objects, with all columns unless `columns` names some. */
  getRows<Column extends keyof Row & string = keyof Row & string>(
    columns?: readonly Column[],
  ): Pick<Row, Column>[];
}

/** Calls `onBatch` with the rows of `table`, or throws for the first value that `schema` rejects. */
export type VisitTable = <Schema extends z.ZodObject>(
  table: string,
  schema: Schema,
  onBatch?: (batch: RowBatch<z.infer<Schema>>) => unknown,
) => Promise<void>;

const getArraySchema = memoize((schema: z.ZodType) => z.array(schema));

/** Most values repeat the row above, so only the changes are validated, in one call. */
function findInvalidRow(
  rows: readonly unknown[][],
  columnIndex: number,
  schema: z.ZodType,
): number {
  const changes: unknown[] = [];
  for (const row of rows) {
    const value = row[columnIndex];
    if (changes.length === 0 || value !== changes[changes.length - 1])
      changes.push(value);
  }
  return getArraySchema(schema).safeParse(changes).success
    ? -1
    : rows.findIndex((row) => !schema.safeParse(row[columnIndex]).success);
}

/** The visitor parses one batch at a time. Its progress reaches 1 once it has visited every table. */
export function createTableVisitor(
  { tables }: BackupDocument,
  onProgress: OnProgress,
): VisitTable {
  const batchCount = sumBy([...tables.values()], (each) => each.batches.length);
  let visitedCount = 0;

  return async (table, { shape }, onBatch) => {
    const { columns, batches } = tables.get(table) ?? {};
    if (!columns || !batches) throw createDamageError(table);
    let firstIndex = 0;
    for (const bytes of batches) {
      const rows = parseJson(`[${decodeText(bytes)}]`) as unknown[][];
      const raggedIndex = rows.findIndex(
        (row) => !Array.isArray(row) || row.length !== columns.length,
      );
      if (raggedIndex >= 0)
        throw createDamageError(table, firstIndex + raggedIndex);
      for (const [column, schema] of Object.entries<z.ZodType>(shape)) {
        const index = findInvalidRow(rows, columns.indexOf(column), schema);
        if (index >= 0)
          throw createDamageError(table, firstIndex + index, column);
      }
      await onBatch?.({
        getRows: (names) =>
          toObjects(rows, columns, names ?? Object.keys(shape)),
      });
      firstIndex += rows.length;
      await onProgress(++visitedCount / batchCount);
    }
  };
}
