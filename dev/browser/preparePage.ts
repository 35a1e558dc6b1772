import { enableScreens } from "react-native-screens";
import { standIns } from "../standIns";
import { followAppLanguage } from "./followAppLanguage";
import { ignoreAbortedPlayback } from "./ignoreAbortedPlayback";
import { keepAcrossReloads } from "./keepAcrossReloads";
import { mountPhoneFrame } from "./phoneFrame";
import { preloadAssets } from "./preloadAssets";
import { simulateFontScale } from "./simulateFontScale";
import { simulatePhoneInput } from "./simulatePhoneInput";

export function preparePage(): void {
  window.standIns = standIns;
  keepAcrossReloads("dumbbell", standIns.dumbbell.world);
  keepAcrossReloads("health", standIns.health.state);
  keepAcrossReloads("airplaneMode", standIns.airplaneMode);
  keepAcrossReloads("notificationsAllowed", standIns.reminders.isAllowed);
  keepAcrossReloads("restAlert", standIns.restAlerts.scheduled);
  // Takes inactive tabs out of the layout, which is the default on a phone.
  enableScreens();
  // React Navigation would replace the title with each route's name.
  Object.defineProperty(document, "title", {
    value: document.title,
    writable: true,
  });
  followAppLanguage();
  ignoreAbortedPlayback();
  simulateFontScale();
  simulatePhoneInput();
  mountPhoneFrame();
  preloadAssets();
}
