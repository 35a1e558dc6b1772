import type { Instant } from "../../training/types";

export interface RestAlert {
  at: Instant;
  title: string;
  body: string;
  /** What Android's settings call this kind of notification. */
  channelName: string;
}

/** The local notification that ends a rest while the app is out of sight. */
export interface RestAlerts {
  /** Replaces any earlier alert. Does nothing without the permission, which `Reminders` requests. */
  schedule(alert: RestAlert): Promise<void>;
  /** Removes the alert, whether it is still to come or already shown. */
  cancel(): Promise<void>;
  /** Present where alerts may come late until the user allows exact alarms. */
  openExactAlarmSettings?: () => Promise<void>;
}
