import * as Audio from "expo-audio";
import * as FileSystem from "expo-file-system";
import * as Notifications from "expo-notifications";
import * as Speech from "expo-speech";
import { Linking, Platform } from "react-native";
import clipSizes from "../catalog/data/clips.json";
import { createClips } from "./clips/clips";
import { joinClipUrl } from "./clips/clipUrl";
import { createFileClipStorage } from "./clips/fileClipStorage";
import { createPhoneDumbbellSensor } from "./dumbbell/phoneSensor";
import { createPhoneHealthSink } from "./health/phoneSink";
import { createPortableServices } from "./portable";
import { createReminders } from "./reminders/reminders";
import { createRestAlerts } from "./restAlerts/restAlerts";
import type { RestAlerts } from "./restAlerts/types";
import type { Services } from "./types";

/** From Android 14 on, exact alarms are off until the user allows them. */
const ANDROID_14 = 34;

function createPhoneRestAlerts(): RestAlerts {
  const alerts = createRestAlerts(Notifications, Date.now);
  if (Platform.OS !== "android" || Platform.Version < ANDROID_14) return alerts;
  return {
    ...alerts,
    openExactAlarmSettings: () =>
      Linking.sendIntent("android.settings.REQUEST_SCHEDULE_EXACT_ALARM"),
  };
}

export function createPhoneServices(): Services {
  const portableServices = createPortableServices(Audio, Speech);
  const { device, logger } = portableServices;
  const dumbbell = createPhoneDumbbellSensor(logger);
  return {
    ...portableServices,
    device: {
      ...device,
      // On Android the connection would outlive the reload, and hide the dumbbell from scans.
      reloadApp: () => dumbbell.destroy().then(() => device.reloadApp()),
    },
    restAlerts: createPhoneRestAlerts(),
    reminders: createReminders(Notifications, Date.now),
    health: createPhoneHealthSink(),
    dumbbell,
    clips: createClips({
      clipSizes,
      getUrl: (path) =>
        joinClipUrl(process.env.EXPO_PUBLIC_VIDEO_BASE_URL ?? "", path),
      storage: createFileClipStorage(FileSystem),
      logger,
    }),
  };
}
