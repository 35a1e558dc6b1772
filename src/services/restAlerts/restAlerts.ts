import type * as Notifications from "expo-notifications";
import type { Instant } from "../../training/types";
import { createQueue } from "../../utils/queue";
import type { RestAlert, RestAlerts } from "./types";

export type NotificationLibrary = Pick<
  typeof Notifications,
  | "setNotificationHandler"
  | "setNotificationChannelAsync"
  | "getPermissionsAsync"
  | "requestPermissionsAsync"
  | "scheduleNotificationAsync"
  | "getAllScheduledNotificationsAsync"
  | "cancelScheduledNotificationAsync"
  | "dismissAllNotificationsAsync"
> & {
  AndroidImportance: Pick<
    typeof Notifications.AndroidImportance,
    "DEFAULT" | "HIGH"
  >;
  SchedulableTriggerInputTypes: Pick<
    typeof Notifications.SchedulableTriggerInputTypes,
    "DATE"
  >;
};

/** Names both the channel and the notification, so a later launch can cancel it. */
const REST = "rest";

export function createRestAlerts(
  library: NotificationLibrary,
  now: () => Instant,
): RestAlerts {
  const runExclusive = createQueue();

  // In the foreground the app beeps, and a rest ends with one sound only.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function cancel(): Promise<void> {
    await library.cancelScheduledNotificationAsync(REST);
    await library.dismissAllNotificationsAsync();
  }

  async function schedule({
    at,
    title,
    body,
    channelName,
  }: RestAlert): Promise<void> {
    await cancel();
    if (!(await library.getPermissionsAsync()).granted) return;
    await library.setNotificationChannelAsync(REST, {
      name: channelName,
      importance: library.AndroidImportance.HIGH,
    });
    // iOS rejects a date that has passed.
    if (at <= now()) return;
    await library.scheduleNotificationAsync({
      identifier: REST,
      content: { title, body, sound: true, interruptionLevel: "timeSensitive" },
      trigger: {
        type: library.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REST,
      },
    });
  }

  return {
    schedule: (alert) => runExclusive(() => schedule(alert)),
    cancel: () => runExclusive(cancel),
  };
}
