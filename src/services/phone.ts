import * as Audio from "expo-audio";
import * as Notifications from "expo-notifications";
import { Linking, Platform } from "react-native";
import { createClips } from "./clips/clips";
import { createPhoneDumbbellSensor } from "./dumbbell/phoneSensor";
import { createPhoneHealthSink } from "./health/phoneSink";
import { createPortableServices } from "./portable";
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
  return {
    ...createPortableServices(Audio),
    restAlerts: createPhoneRestAlerts(),
    health: createPhoneHealthSink(),
    dumbbell: createPhoneDumbbellSensor(),
    clips: createClips(process.env.EXPO_PUBLIC_VIDEO_BASE_URL ?? ""),
  };
}
