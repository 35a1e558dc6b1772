import { enableScreens } from "react-native-screens";
import { standIns } from "../standIns";
import { keepAcrossReloads } from "./keepAcrossReloads";
import { mountPhoneFrame } from "./phoneFrame";
import { preloadAssets } from "./preloadAssets";
import { simulateFontScale } from "./simulateFontScale";

export function preparePage(): void {
  window.standIns = standIns;
  keepAcrossReloads("dumbbell", standIns.dumbbell.world);
  keepAcrossReloads("health", standIns.health.state);
  keepAcrossReloads("airplaneMode", standIns.airplaneMode);
  keepAcrossReloads("restAlert", standIns.restAlerts.scheduled);
  // Takes inactive tabs out of the layout, which is the default on a phone.
  enableScreens();
  simulateFontScale();
  mountPhoneFrame();
  preloadAssets();
}
