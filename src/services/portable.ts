import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import * as Localization from "expo-localization";
import * as Sharing from "expo-sharing";
import * as SQLite from "expo-sqlite";
import { clearVideoCacheAsync } from "expo-video";
import {
  AccessibilityInfo,
  AppState,
  Linking,
  Platform,
  Share,
} from "react-native";
import * as ViewShot from "react-native-view-shot";
import {
  createAudioSession,
  type AudioLibrary,
  type SpeechLibrary,
} from "./audio/audioSession";
import { SOUNDS } from "./audio/sounds";
import { createDevice } from "./device/device";
import { createPhoneFiles } from "./files/phoneFiles";
import { createFlagStore } from "./flags/flagStore";
import { createHaptics } from "./haptics/haptics";
import { createLogger } from "./logger/logger";
import { createSharing } from "./sharing/sharing";
import { connectExpoSql } from "./sql/expoSql";
import { systemUi } from "./systemUi/systemUi";
import type { Services } from "./types";

export type PortableServices = Pick<
  Services,
  | "connectSql"
  | "connectScratchSql"
  | "now"
  | "newId"
  | "logger"
  | "device"
  | "files"
  | "flags"
  | "haptics"
  | "systemUi"
  | "audio"
  | "sharing"
>;

async function moveToCache(uri: string, name: string): Promise<string> {
  const destination = new File(Paths.cache, name);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

/** The real adapters whose libraries load on every platform. */
export function createPortableServices(
  audio: AudioLibrary,
  speech: SpeechLibrary,
): PortableServices {
  const logger = createLogger(AsyncStorage, () => Date.now());
  return {
    connectSql: () => connectExpoSql(SQLite),
    connectScratchSql: () => connectExpoSql(SQLite, ":memory:"),
    now: () => Date.now(),
    newId: randomUUID,
    logger,
    device: createDevice({
      localization: Localization,
      appState: AppState,
      linking: Linking,
      accessibility: AccessibilityInfo,
      listCache: () => Paths.cache.list(),
      clearVideoCache: clearVideoCacheAsync,
      reloadApp: reloadAppAsync,
      logger,
    }),
    files: createPhoneFiles(DocumentPicker, { File, Paths }, Sharing),
    flags: createFlagStore(AsyncStorage),
    haptics: createHaptics(Haptics, logger),
    systemUi,
    audio: createAudioSession({
      audio,
      speech,
      sounds: SOUNDS,
      isSharedWithVideo: Platform.OS === "ios",
      logger,
    }),
    sharing: createSharing({
      textSheet: Share,
      fileSheet: Sharing,
      viewShot: ViewShot,
      moveToCache,
    }),
  };
}
