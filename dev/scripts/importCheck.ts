// Runs the app's importer on a file, into a database that lives only in memory.
import { readFile, stat } from "node:fs/promises";
import { basename, resolve } from "node:path";
import { parseArgs } from "node:util";
import { UNITS } from "../../src/catalog/types";
import { openDatabase } from "../../src/db/database";
import { toLocalDay } from "../../src/training/dates";
import { parseLog } from "../../src/transfer/csv/parseLog";
import { draftImport } from "../../src/transfer/import/draft";
import { writeImport } from "../../src/transfer/import/writeImport";
import { pickFile } from "../../src/transfer/pickFile";
import { formatTransferError } from "../../src/transfer/formatTransferError";
import { TransferError } from "../../src/transfer/errors";
import { createTestServices } from "../testing/testServices";

const USAGE = "Usage: npm run -s import:check -- FILE [--unit kg|lb]";

async function check(): Promise<unknown> {
  const { values, positionals } = parseArgs({
    options: { unit: { type: "string" } },
    allowPositionals: true,
  });
  const units = UNITS.find((unit) => unit === values.unit) ?? null;
  if (positionals.length !== 1 || (values.unit !== undefined && !units)) {
    throw new Error(USAGE);
  }
  // npm runs scripts from the project's root, not from where it was called.
  const path = resolve(process.env.INIT_CWD ?? "", ...positionals);
  const name = basename(path);
  const file = await pickFile({
    pick: async () => ({
      name,
      size: (await stat(path)).size,
      bytes: () => readFile(path),
    }),
  });
  const log = await parseLog(file?.bytes ?? new Uint8Array());

  const services = createTestServices();
  const db = await openDatabase(services.sql);
  const draft = await db.read((sql) =>
    draftImport(sql, {
      fileName: name,
      log,
      language: "en",
      today: toLocalDay(Date.now()),
    }),
  );
  const plan = await db.write((sql) =>
    writeImport(sql, { ...draft, units }, services),
  );
  for (const day of plan.futureDays)
    console.error(`Left out a workout dated in the future: ${day}.`);
  const [counts] = await db.read((sql) =>
    sql.all(
      `SELECT (SELECT count(*) FROM workouts) AS workouts,
         count(*) - count(seconds) AS sets, total(reps) AS totalReps,
         count(seconds) AS timedSets FROM sets`,
    ),
  );
  return counts;
}

function explain(error: unknown): string {
  if (!(error instanceof TransferError)) {
    return error instanceof Error ? error.message : String(error);
  }
  const message = formatTransferError(error.details, "en");
  return error.details.code === "unitNeeded" ? `${message}\n${USAGE}` : message;
}

check().then(
  (counts) => console.log(JSON.stringify(counts)),
  (error: unknown) => {
    console.error(explain(error));
    process.exitCode = 1;
  },
);
