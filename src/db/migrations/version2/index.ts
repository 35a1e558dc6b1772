import type { OnProgress } from "../../../utils/progress";
import type { Sql } from "../../sql";
import { readSchemaNames, runWithoutIndexes } from "../../tables";
import { avoidedExercises } from "./avoidedExercises";
import { bodyWeights } from "./bodyWeights";
import { customExercises } from "./customExercises";
import { derivedData } from "./derivedData";
import { health } from "./health";
import { imports, importVersions } from "./imports";
import { journalSearch } from "./journalSearch";
import { plans } from "./plans";
import { profile } from "./profile";
import { doneDays, programs } from "./programs";
import { schedule } from "./schedule";
import { provisionalSets } from "./provisionalSets";
import { setDrafts } from "./setDrafts";
import { sets } from "./sets";
import type { Subject } from "./subject";
import { templates } from "./templates";
import { workouts } from "./workouts";

/** A subject comes after those that its foreign keys refer to. */
const SUBJECTS: readonly Subject[] = [
  profile,
  bodyWeights,
  imports,
  customExercises,
  avoidedExercises,
  templates,
  programs,
  schedule,
  workouts,
  plans,
  setDrafts,
  sets,
  provisionalSets,
  importVersions,
  derivedData,
  doneDays,
  journalSearch,
  health,
];

/** Columns are named as the fields in training/types.ts. */
export const VERSION_2_SCHEMA = SUBJECTS.map(({ schema }) => schema).join("");

/** Renames each table to `v1_<name>`, creates and fills the new tables, and drops every `v1_` table. */
export async function migrateToVersion2(
  sql: Sql,
  onProgress: OnProgress,
): Promise<void> {
  for (const index of await readSchemaNames(sql, "index"))
    await sql.exec(`DROP INDEX ${index}`);
  for (const table of await readSchemaNames(sql, "table"))
    await sql.exec(`ALTER TABLE ${table} RENAME TO v1_${table}`);

  await sql.exec(VERSION_2_SCHEMA);
  await runWithoutIndexes(sql, "sets", async () => {
    for (const [index, { copyRows, convertRows }] of SUBJECTS.entries()) {
      await onProgress(index / SUBJECTS.length);
      if (copyRows) await sql.exec(copyRows);
      await convertRows?.(sql);
    }
  });

  for (const table of await readSchemaNames(sql, "table")) {
    if (table.startsWith("v1_")) await sql.exec(`DROP TABLE ${table}`);
  }
}
