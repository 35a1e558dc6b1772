/** The most recent errors, kept on the device until the user shares them from About. */
export interface Logger {
  /** `operation` is a constant such as "health.sync", never user content. Never throws. */
  logError(operation: string, error: unknown): void;
  /** One line for each error, oldest first. */
  readEntries(): Promise<string[]>;
  clear(): Promise<void>;
}
