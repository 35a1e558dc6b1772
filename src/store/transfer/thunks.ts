import type { Language } from "../../catalog/types";
import {
  deleteImport,
  readImportContents,
  type ImportContents,
} from "../../db/imports";
import type { Sql } from "../../db/sql";
import { localDayAt } from "../../training/dates";
import {
  decodeBackupFile,
  encodeBackupFile,
} from "../../transfer/backup/backupFile";
import {
  compareBackup,
  type BackupComparison,
} from "../../transfer/backup/compareBackup";
import { createBackup } from "../../transfer/backup/createBackup";
import { BACKUP_FORMAT } from "../../transfer/backup/format";
import type { Backup } from "../../transfer/backup/parseBackup";
import { restoreBackup } from "../../transfer/backup/restoreBackup";
import { exportCsv } from "../../transfer/csv/exportCsv";
import { parseLog } from "../../transfer/csv/parseLog";
import {
  draftImport,
  type ImportDraft,
  type ImportPlan,
} from "../../transfer/import/plan";
import { writeImport } from "../../transfer/import/writeImport";
import { decodeText, pickFile } from "../../transfer/pickFile";
import type { OnProgress } from "../../transfer/storeSets";
import { requestHealthAccess } from "../health/thunks";
import { reloadFromDatabase } from "../reload";
import {
  selectExerciseOf,
  selectLanguage,
  selectProfile,
  selectUnits,
} from "../setup/selectors";
import type { AppThunk } from "../types";
import { closeExpiredWorkout } from "../workout/lifeThunks";

export interface PickedBackup extends BackupComparison {
  fileName: string;
  backup: Backup;
}

/** One transaction, between the live workout's steps, and then every screen afresh. */
function rewrite<Result>(
  write: (sql: Sql) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, { db, inTurn }) => {
    const result = await inTurn(() => db.write(write));
    await dispatch(reloadFromDatabase());
    return result;
  };
}

export function shareBackup(): AppThunk {
  return async (_dispatch, _getState, { db, services }) => {
    const now = services.now();
    const json = await db.read((sql) => createBackup(sql, now));
    const { type, content } = encodeBackupFile(json);
    const name = `${BACKUP_FORMAT}-${localDayAt(now)}.${type}`;
    await services.files.share({ name, type, content });
  };
}

/** Resolves to false if there is no set to export. */
export function shareCsv(decimalComma: boolean): AppThunk<boolean> {
  return async (_dispatch, getState, { db, services }) => {
    const state = getState();
    const text = await db.read((sql) =>
      exportCsv(sql, {
        language: selectLanguage(state),
        units: selectUnits(state),
        exerciseOf: selectExerciseOf(state),
        decimalComma,
      }),
    );
    if (text === null) return false;
    const name = `detent-sets-${localDayAt(services.now())}.csv`;
    await services.files.share({ name, type: "csv", content: text });
    return true;
  };
}

/** Resolves to null if the user cancels. */
export function pickBackup(): AppThunk<PickedBackup | null> {
  return async (_dispatch, _getState, { db, services }) => {
    const file = await pickFile(services.files);
    if (!file) return null;
    const backup = decodeBackupFile(file.bytes);
    const comparison = await db.read((sql) => compareBackup(sql, backup));
    return { ...comparison, fileName: file.name, backup };
  };
}

/** Resolves to the language of the restored profile. */
export function restore(
  backup: Backup,
  onProgress?: OnProgress,
): AppThunk<Language> {
  return async (dispatch, getState) => {
    await dispatch(rewrite((sql) => restoreBackup(sql, backup, onProgress)));
    // A backup carries no permission, and Health Connect reports one never requested as denied.
    if (selectProfile(getState()).healthSync)
      await dispatch(requestHealthAccess());
    // The backup may contain an expired workout. A failure is retried at the next launch.
    await dispatch(closeExpiredWorkout()).catch(() => undefined);
    return selectLanguage(getState());
  };
}

/** Resolves to null if the user cancels. */
export function pickImport(): AppThunk<ImportDraft | null> {
  return async (_dispatch, getState, { db, services }) => {
    const file = await pickFile(services.files);
    if (!file) return null;
    const log = parseLog(decodeText(file.bytes));
    const language = selectLanguage(getState());
    return db.read((sql) => draftImport(sql, file.name, log, language));
  };
}

export function runImport(
  draft: ImportDraft,
  onProgress?: OnProgress,
): AppThunk<ImportPlan> {
  return (dispatch, _getState, { services }) =>
    dispatch(rewrite((sql) => writeImport(sql, draft, services, onProgress)));
}

export function inspectImport(batchId: string): AppThunk<ImportContents> {
  return (_dispatch, _getState, { db }) =>
    db.read((sql) => readImportContents(sql, batchId));
}

export function undoImport(batchId: string): AppThunk {
  return rewrite((sql) => deleteImport(sql, batchId));
}
