import { z } from "zod";
import type { Instant } from "../../training/types";
import { TransferError } from "../errors";
import { decodeText } from "../text";
import { BACKUP_FORMAT, BACKUP_VERSION } from "./format";
import type { SplitJson } from "./splitJson";
import { instant } from "./tables";

const LABEL = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().min(1),
});

const ENVELOPE = LABEL.extend({
  createdAt: instant,
  tables: z.record(
    z.string(),
    z.object({ columns: z.array(z.string()), rows: z.array(z.int()) }),
  ),
});

interface BackupTable {
  columns: string[];
  /** Each is the UTF-8 JSON of some rows, separated by commas. As objects they would take many times the memory. */
  batches: Uint8Array[];
}

/** A backup of any version. Its rows are neither parsed nor validated. */
export interface BackupDocument {
  version: number;
  createdAt: Instant;
  tables: Map<string, BackupTable>;
}

const BROKEN_CONSTRAINT =
  /(UNIQUE|CHECK|FOREIGN KEY|NOT NULL) constraint failed.*|cannot store .*/;

/** Formats `path` as `sets 12 reps`, with rows counted from 1. */
export function createDamageError(...path: PropertyKey[]): TransferError {
  const location = path
    .map((step) => (typeof step === "number" ? step + 1 : String(step)))
    .join(" ");
  return new TransferError({ code: "damagedBackup", location });
}

/** Rethrows `error`, as a damaged backup if SQLite rejected a row. */
export function rethrowInsertError(error: unknown): never {
  const location = BROKEN_CONSTRAINT.exec(String(error))?.[0];
  throw location ? createDamageError(location) : error;
}

function validate<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createDamageError(...(result.error.issues[0]?.path ?? []));
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (cause) {
    throw new TransferError({ code: "unreadableBackup" }, { cause });
  }
}

export function parseDocument({
  envelope,
  batches,
}: SplitJson): BackupDocument {
  const json = parseJson(decodeText(envelope));
  if (validate(LABEL, json).version > BACKUP_VERSION) {
    throw new TransferError({ code: "newerBackup" });
  }
  const { version, createdAt, tables } = validate(ENVELOPE, json);
  const unclaimedBatches = new Map(batches.entries());
  const document: BackupDocument = { version, createdAt, tables: new Map() };
  for (const [table, { columns, rows }] of Object.entries(tables)) {
    const tableBatches = rows.map((batchIndex) => {
      const batch = unclaimedBatches.get(batchIndex);
      if (!batch) throw createDamageError(table);
      unclaimedBatches.delete(batchIndex);
      return batch;
    });
    document.tables.set(table, { columns, batches: tableBatches });
  }
  return document;
}

/** Returns the JSON of `document` as UTF-8 chunks. */
export function serializeDocument(document: BackupDocument): Uint8Array[] {
  const { version, createdAt, tables } = document;
  const parts = [
    `{"format":"${BACKUP_FORMAT}","version":${version},"createdAt":${createdAt},"tables":{`,
    ...[...tables].flatMap(([table, { columns, batches }], tableIndex) => [
      `${tableIndex > 0 ? "," : ""}"${table}":{"columns":${JSON.stringify(columns)},"rows":[`,
      ...batches.flatMap((batch) => [",", batch]).slice(1),
      "]}",
    ]),
    "}}",
  ];
  const encoder = new TextEncoder();
  return parts.map((part) =>
    typeof part === "string" ? encoder.encode(part) : part,
  );
}
