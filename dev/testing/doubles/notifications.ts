import type {
  NotificationHandler,
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationRequestInput,
  PermissionStatus,
} from "expo-notifications";
import type { NotificationLibrary } from "../../../src/services/restAlerts/restAlerts";

export interface NotificationsDouble {
  library: NotificationLibrary;
  /** The user at the permission prompt. */
  answer(): Promise<boolean>;
  isGranted: boolean;
  canAskAgain: boolean;
  promptCount: number;
  channels: string[];
  pending: NotificationRequestInput[];
  handler: NotificationHandler | null;
}

export function createNotificationsDouble(): NotificationsDouble {
  async function permissions(): Promise<NotificationPermissionsStatus> {
    const granted = phone.isGranted;
    // Android 13 reports "denied" before it has ever asked.
    const status = (granted ? "granted" : "denied") as PermissionStatus;
    return {
      granted,
      status,
      canAskAgain: phone.canAskAgain,
      expires: "never",
    };
  }

  const phone: NotificationsDouble = {
    answer: async () => true,
    isGranted: false,
    canAskAgain: true,
    promptCount: 0,
    channels: [],
    pending: [],
    handler: null,
    library: {
      AndroidImportance: { DEFAULT: 5, HIGH: 6 },
      SchedulableTriggerInputTypes: {
        DATE: "date",
      } as NotificationLibrary["SchedulableTriggerInputTypes"],
      setNotificationHandler: (handler) => void (phone.handler = handler),
      async setNotificationChannelAsync(id) {
        phone.channels.push(id);
        return null;
      },
      getPermissionsAsync: permissions,
      async requestPermissionsAsync() {
        // Android shows no prompt to an app without a channel.
        if (phone.channels.length > 0) {
          phone.promptCount += 1;
          phone.isGranted = await phone.answer();
        }
        return permissions();
      },
      async scheduleNotificationAsync(request) {
        phone.pending.push(request);
        return request.identifier ?? "generated";
      },
      getAllScheduledNotificationsAsync: async () =>
        phone.pending as NotificationRequest[],
      async cancelScheduledNotificationAsync(identifier) {
        phone.pending = phone.pending.filter(
          (request) => request.identifier !== identifier,
        );
      },
      dismissAllNotificationsAsync: async () => undefined,
    },
  };
  return phone;
}
