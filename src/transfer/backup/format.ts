export const BACKUP_FORMAT = "detent-backup";
/** Equals the version of the database whose tables a backup holds. */
export const BACKUP_VERSION = 2;

/** True of a backup that is cut short or mistyped too. */
export function looksLikeBackup(text: string): boolean {
  return text.includes(BACKUP_FORMAT) && text.includes("{");
}
