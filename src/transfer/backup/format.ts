export const BACKUP_FORMAT = "detent-backup";
/** Raise it when a table or column changes, and keep reading the older files. */
export const BACKUP_VERSION = 1;

/** True of a backup that is cut short or mistyped too. */
export function looksLikeBackup(text: string): boolean {
  return text.includes(BACKUP_FORMAT) && text.includes("{");
}
