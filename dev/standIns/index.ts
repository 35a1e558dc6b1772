import { createFakeDumbbellSensor } from "./dumbbell";
import { createMemoryHealthSink } from "./health";
import { createStandInMusic } from "./music";
import { observable } from "./observable";
import { createMemoryRestAlerts } from "./restAlerts";
import { createStandInShareSheet } from "./shareSheet";

/** The dev entry's stand-ins. Scripts reach them as `window.standIns`. */
export const standIns = {
  dumbbell: createFakeDumbbellSensor(() => Date.now()),
  health: createMemoryHealthSink(),
  music: createStandInMusic(),
  restAlerts: createMemoryRestAlerts(),
  shareSheet: createStandInShareSheet(),
  lastAnnouncement: observable<string | null>(null),
  airplaneMode: observable(false),
  fontScale: observable(1),
};

declare global {
  interface Window {
    standIns: typeof standIns;
  }
}
