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
  | "cancelScheduledNotificationAsync"
  | "dismissAllNotificationsAsync"
> & {
  AndroidImportance: Pick<typeof Notifications.AndroidImportance, "HIGH">;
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
  const inTurn = createQueue();
  let asked = false;

  // In the foreground the app beeps, and a rest ends with one sound only.
  library.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: false,
      shouldShowList: false,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function isAllowed(): Promise<boolean> {
    // `canAskAgain` is ignored: Android also reports false after a dismissed prompt.
    const { granted } = await library.getPermissionsAsync();
    if (granted || asked) return granted;
    asked = true;
    const answer = await library.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true },
    });
    return answer.granted;
  }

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
    // Android shows its permission prompt only once a channel exists.
    await library.setNotificationChannelAsync(REST, {
      name: channelName,
      importance: library.AndroidImportance.HIGH,
    });
    // The rest may run out while the prompt is open.
    if (!(await isAllowed()) || at <= now()) return;
    await library.scheduleNotificationAsync({
      identifier: REST,
      content: { title, body, sound: true },
      trigger: {
        type: library.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: REST,
      },
    });
  }

  return {
    schedule: (alert) => inTurn(() => schedule(alert)),
    cancel: () => inTurn(cancel),
  };
}
