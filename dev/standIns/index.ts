import { createFakeDumbbellSensor } from "./dumbbell";
import { createMemoryHealthSink } from "./health";
import { createStandInMusic } from "./music";
import { createObservable } from "./observable";
import { createMemoryReminders } from "./reminders";
import { createMemoryRestAlerts } from "./restAlerts";
import { createStandInShareSheet } from "./shareSheet";
import { createSpeechRecorder } from "./speech";

/** The dev entry's stand-ins. Scripts reach them as `window.standIns`. */
export const standIns = {
  dumbbell: createFakeDumbbellSensor(() => Date.now()),
  health: createMemoryHealthSink(),
  music: createStandInMusic(),
  speech: createSpeechRecorder(),
  restAlerts: createMemoryRestAlerts(),
  reminders: createMemoryReminders(),
  shareSheet: createStandInShareSheet(),
  lastAnnouncement: createObservable<string | null>(null),
  hapticTickCount: createObservable(0),
  airplaneMode: createObservable(false),
  fontScale: createObservable(1),
};

declare global {
  interface Window {
    standIns: typeof standIns;
  }
}
