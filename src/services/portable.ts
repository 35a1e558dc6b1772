import AsyncStorage from "@react-native-async-storage/async-storage";
import { reloadAppAsync } from "expo";
import { randomUUID } from "expo-crypto";
import * as DocumentPicker from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import * as Localization from "expo-localization";
import * as Sharing from "expo-sharing";
import * as Speech from "expo-speech";
import * as SQLite from "expo-sqlite";
import {
  AccessibilityInfo,
  AppState,
  Linking,
  Platform,
  Share,
} from "react-native";
import * as ViewShot from "react-native-view-shot";
import { createAudioSession, type AudioLibrary } from "./audio/audioSession";
import { SOUNDS } from "./audio/sounds";
import { createDevice } from "./device/device";
import { createPhoneFiles } from "./files/phoneFiles";
import { createFlagStore } from "./flags/flagStore";
import { createHaptics } from "./haptics/haptics";
import { createSharing } from "./sharing/sharing";
import { connectExpoSql } from "./sql/expoSql";
import type { Services } from "./types";

export type PortableServices = Pick<
  Services,
  | "connectSql"
  | "now"
  | "newId"
  | "device"
  | "files"
  | "flags"
  | "haptics"
  | "audio"
  | "sharing"
>;

async function moveToCache(uri: string, name: string): Promise<string> {
  const destination = new File(Paths.cache, name);
  await new File(uri).move(destination, { overwrite: true });
  return destination.uri;
}

/** The real adapters whose libraries load on every platform. */
export function createPortableServices(audio: AudioLibrary): PortableServices {
  return {
    connectSql: () => connectExpoSql(SQLite),
    now: () => Date.now(),
    newId: randomUUID,
    device: createDevice({
      localization: Localization,
      appState: AppState,
      linking: Linking,
      accessibility: AccessibilityInfo,
      listCache: () => Paths.cache.list(),
      reloadApp: reloadAppAsync,
    }),
    files: createPhoneFiles(DocumentPicker, { File, Paths }, Sharing),
    flags: createFlagStore(AsyncStorage),
    haptics: createHaptics(Haptics),
    audio: createAudioSession({
      audio,
      speech: Speech,
      sounds: SOUNDS,
      holdsVideo: Platform.OS === "ios",
    }),
    sharing: createSharing({
      textSheet: Share,
      fileSheet: Sharing,
      viewShot: ViewShot,
      moveToCache,
    }),
  };
}
