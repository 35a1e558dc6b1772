import * as Audio from "expo-audio";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { createClips } from "../src/services/clips/clips";
import { createPortableServices } from "../src/services/portable";
import type { Services } from "../src/services/types";
import { adaptToBrowser } from "./browser/adaptToBrowser";
import { withRequestedSampleSets } from "./sampleHistory/atNextLaunch";
import { standIns } from "./standIns";

const UNPLAYABLE_CLIP = "data:video/mp4,";

export function createDevServices(): Services {
  const inBrowser = Platform.OS === "web";
  const clips = createClips(
    inBrowser
      ? `${location.origin}/clips`
      : `http://${Constants.expoConfig?.hostUri}/clips`,
  );
  const services: Services = {
    ...createPortableServices(standIns.music.listenTo(Audio)),
    restAlerts: standIns.restAlerts,
    health: standIns.health,
    dumbbell: standIns.dumbbell,
    clips: {
      urlOf: (path) =>
        standIns.airplaneMode.get() ? UNPLAYABLE_CLIP : clips.urlOf(path),
    },
  };
  return withRequestedSampleSets(
    inBrowser ? adaptToBrowser(services) : services,
  );
}
