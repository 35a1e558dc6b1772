import type { Instant } from "../../training/types";
import { createQueue } from "../../utils/queue";
import type { NotificationLibrary } from "../restAlerts/restAlerts";
import type { Reminder, ReminderKind, Reminders } from "./types";

const CHANNEL_ID = "reminders";

export function createReminders(
  library: NotificationLibrary,
  now: () => Instant,
): Reminders {
  const runExclusive = createQueue();

  async function createChannel(name: string): Promise<void> {
    await library.setNotificationChannelAsync(CHANNEL_ID, {
      name,
      importance: library.AndroidImportance.DEFAULT,
    });
  }

  async function cancelAll(kind: ReminderKind): Promise<void> {
    for (const {
      identifier,
    } of await library.getAllScheduledNotificationsAsync()) {
      if (identifier.startsWith(`${kind}-`))
        await library.cancelScheduledNotificationAsync(identifier);
    }
  }

  async function scheduleAll(
    kind: ReminderKind,
    { times, title, body, channelName }: Reminder,
  ): Promise<void> {
    await createChannel(channelName);
    for (const date of times) {
      // iOS rejects a date that has passed.
      if (date <= now()) continue;
      await library.scheduleNotificationAsync({
        identifier: `${kind}-${date}`,
        content: { title, body, sound: true },
        trigger: {
          type: library.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL_ID,
        },
      });
    }
  }

  return {
    hasPermission: async () => (await library.getPermissionsAsync()).granted,
    async requestPermission(channelName) {
      // Android shows its permission prompt only once a channel exists.
      await createChannel(channelName);
      // `canAskAgain` is ignored: Android also reports false after a dismissed prompt.
      const { granted } = await library.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true },
      });
      return granted;
    },
    schedule: (kind, reminder) =>
      runExclusive(async () => {
        await cancelAll(kind);
        if (reminder) await scheduleAll(kind, reminder);
      }),
  };
}
