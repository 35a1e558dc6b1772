import type { Language } from "../../catalog/types";
import {
  deleteImport,
  readImportContents,
  type ImportContents,
} from "../../db/history/deleteImport";
import type { Sql } from "../../db/sql";
import { toLocalDay } from "../../training/dates";
import {
  decodeBackupFile,
  encodeBackupFile,
} from "../../transfer/backup/backupFile";
import {
  compareBackup,
  type BackupComparison,
} from "../../transfer/backup/compareBackup";
import { createBackup } from "../../transfer/backup/createBackup";
import { BACKUP_FORMAT, BACKUP_VERSION } from "../../transfer/backup/format";
import {
  assertRestorable,
  parseBackup,
  type Backup,
} from "../../transfer/backup/parseBackup";
import { restoreBackup } from "../../transfer/backup/restoreBackup";
import { upgradeBackup } from "../../transfer/backup/upgradeBackup";
import { exportCsv } from "../../transfer/csv/exportCsv";
import { parseLog } from "../../transfer/csv/parseLog";
import { draftImport } from "../../transfer/import/draft";
import type { ImportDraft, ImportPlan } from "../../transfer/import/types";
import { writeImport } from "../../transfer/import/writeImport";
import { pickFile } from "../../transfer/pickFile";
import {
  ignoreProgress,
  scaleProgress,
  type OnProgress,
} from "../../utils/progress";
import { requestHealthAccess } from "../health/thunks";
import { reloadFromDatabase } from "../reload";
import {
  selectExerciseGetter,
  selectLanguage,
  selectProfile,
  selectUnits,
} from "../profile/selectors";
import type { AppThunk } from "../types";
import { closeExpiredWorkout } from "../workout/lifecycleThunks";

export interface PickedBackup extends BackupComparison {
  fileName: string;
  backup: Backup;
}

/** One transaction, between the live workout's steps, and then every screen afresh. */
function rewrite<Result>(
  write: (sql: Sql) => Promise<Result>,
): AppThunk<Result> {
  return async (dispatch, _getState, { db, runExclusive }) => {
    const result = await runExclusive(() => db.write(write));
    await db.checkpoint();
    await dispatch(reloadFromDatabase());
    return result;
  };
}

export function shareBackup(onProgress: OnProgress = ignoreProgress): AppThunk {
  return async (_dispatch, _getState, { db, services }) => {
    const now = services.now();
    const document = await db.read((sql) =>
      createBackup(sql, now, scaleProgress(onProgress, 0, 0.7)),
    );
    await assertRestorable(document, scaleProgress(onProgress, 0.7, 0.85));
    const { type, chunks } = await encodeBackupFile(
      document,
      scaleProgress(onProgress, 0.85, 1),
    );
    await onProgress(1);
    const name = `${BACKUP_FORMAT}-${toLocalDay(now)}.${type}`;
    await services.files.share({ name, type, chunks });
  };
}

/** Resolves to false if there is no set to export. */
export function shareCsv(
  decimalComma: boolean,
  onProgress: OnProgress = ignoreProgress,
): AppThunk<boolean> {
  return async (_dispatch, getState, { db, services }) => {
    const state = getState();
    const chunks = await db.read((sql) =>
      exportCsv(
        sql,
        {
          language: selectLanguage(state),
          units: selectUnits(state),
          getExercise: selectExerciseGetter(state),
          decimalComma,
        },
        onProgress,
      ),
    );
    if (chunks === null) return false;
    const name = `detent-sets-${toLocalDay(services.now())}.csv`;
    await services.files.share({ name, type: "csv", chunks });
    return true;
  };
}

/** Resolves to null if the user cancels. */
export function pickBackup(
  onProgress: OnProgress = ignoreProgress,
): AppThunk<PickedBackup | null> {
  return async (_dispatch, _getState, { db, services }) => {
    const file = await pickFile(services.files);
    if (!file) return null;
    const decoded = await decodeBackupFile(
      file.bytes,
      scaleProgress(onProgress, 0, 0.1),
    );
    const upgradedShare = decoded.version < BACKUP_VERSION ? 0.9 : 0.1;
    const upgraded = await upgradeBackup(
      decoded,
      services.connectScratchSql,
      scaleProgress(onProgress, 0.1, upgradedShare),
    );
    const backup = await parseBackup(
      upgraded,
      scaleProgress(onProgress, upgradedShare, 1),
    );
    const comparison = await db.read((sql) => compareBackup(sql, backup));
    return { ...comparison, fileName: file.name, backup };
  };
}

/** Resolves to the language of the restored profile. */
export function restore(
  backup: Backup,
  onProgress: OnProgress = ignoreProgress,
): AppThunk<Language> {
  return async (dispatch, getState, { services }) => {
    await dispatch(rewrite((sql) => restoreBackup(sql, backup, onProgress)));
    // A backup carries no permission, and Health Connect reports one never requested as denied.
    if (selectProfile(getState()).healthSync)
      await dispatch(requestHealthAccess());
    // The backup may contain an expired workout. A failure is retried at the next launch.
    await dispatch(closeExpiredWorkout()).catch((error) =>
      services.logger.logError("workout.closeExpired", error),
    );
    return selectLanguage(getState());
  };
}

/** Resolves to null if the user cancels. */
export function pickImport(
  onProgress: OnProgress = ignoreProgress,
): AppThunk<ImportDraft | null> {
  return async (_dispatch, getState, { db, services }) => {
    const file = await pickFile(services.files);
    if (!file) return null;
    const parsedFile = {
      fileName: file.name,
      log: await parseLog(file.bytes, scaleProgress(onProgress, 0, 0.7)),
      language: selectLanguage(getState()),
      today: toLocalDay(services.now()),
    };
    return db.read((sql) =>
      draftImport(sql, parsedFile, scaleProgress(onProgress, 0.7, 1)),
    );
  };
}

export function runImport(
  draft: ImportDraft,
  onProgress: OnProgress = ignoreProgress,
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
