import type { Instant } from "../../training/types";

export type ReminderKind = "training" | "unsaved";

/** One message, shown at each of `times`. */
export interface Reminder {
  times: Instant[];
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

/** Local notifications other than the rest alert, and the permission that both need. */
export interface Reminders {
  hasPermission(): Promise<boolean>;
  /** The only call that shows the system's prompt. Resolves to whether notifications are allowed. */
  requestPermission(channelName: string): Promise<boolean>;
  /** Replaces the notifications of `kind`, those of earlier launches included. Null cancels them. */
  schedule(kind: ReminderKind, reminder: Reminder | null): Promise<void>;
}
