import * as Audio from "expo-audio";
import Constants from "expo-constants";
import * as FileSystem from "expo-file-system";
import * as Speech from "expo-speech";
import { Platform } from "react-native";
import clipSizes from "../src/catalog/data/clips.json";
import { createClips } from "../src/services/clips/clips";
import { createFileClipStorage } from "../src/services/clips/fileClipStorage";
import { createPortableServices } from "../src/services/portable";
import type { Services } from "../src/services/types";
import { adaptToBrowser } from "./browser/adaptToBrowser";
import { createBrowserClipStorage } from "./browser/browserClipStorage";
import { withRequestedSampleSets } from "./sampleHistory/atNextLaunch";
import { standIns } from "./standIns";

const UNPLAYABLE_CLIP = "data:video/mp4,";

export function createDevServices(): Services {
  const inBrowser = Platform.OS === "web";
  const origin = inBrowser
    ? location.origin
    : `http://${Constants.expoConfig?.hostUri}`;
  const portableServices = createPortableServices(
    standIns.music.listenTo(Audio),
    standIns.speech.listenTo(Speech),
  );
  const services: Services = {
    ...portableServices,
    restAlerts: standIns.restAlerts,
    reminders: standIns.reminders,
    health: standIns.health,
    dumbbell: standIns.dumbbell,
    clips: createClips({
      clipSizes,
      getUrl: (path) =>
        standIns.airplaneMode.get()
          ? UNPLAYABLE_CLIP
          : `${origin}/clips/${path}`,
      storage: inBrowser
        ? createBrowserClipStorage()
        : createFileClipStorage(FileSystem),
      logger: portableServices.logger,
    }),
  };
  return withRequestedSampleSets(
    inBrowser ? adaptToBrowser(services) : services,
  );
}
