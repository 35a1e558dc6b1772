import type { AccessibilityInfo, AppState, Linking } from "react-native";
import type { Logger } from "../logger/types";
import { readLocalePreferences } from "./localePreferences";
import type { Device } from "./types";

/** Android's player keeps an open index of this directory, so only expo-video may empty it. */
const ANDROID_VIDEO_CACHE_NAME = "ExpoVideoCache";
/** expo-asset's copies of bundled files, such as fonts that load during launch. */
const BUNDLED_ASSET_PREFIX = "ExponentAsset-";

interface CacheEntry {
  name: string;
  delete(): void;
}

interface DeviceLibraries {
  localization: Parameters<typeof readLocalePreferences>[0];
  appState: Pick<AppState, "currentState" | "addEventListener">;
  linking: Pick<Linking, "openSettings">;
  accessibility: Pick<AccessibilityInfo, "announceForAccessibilityWithOptions">;
  listCache(): CacheEntry[];
  clearVideoCache(): Promise<void>;
  reloadApp(): Promise<void>;
  logger: Logger;
}

export function createDevice({
  localization,
  appState,
  linking,
  accessibility,
  listCache,
  clearVideoCache,
  reloadApp,
  logger,
}: DeviceLibraries): Device {
  function readLocaleKey(): string {
    const { language, weekStart } = readLocalePreferences(localization);
    const timeZone = localization.getCalendars()[0]?.timeZone;
    return [language, weekStart, timeZone].join();
  }
  const initialLocaleKey = readLocaleKey();

  // An "inactive" iOS app, as under a system prompt, still runs and plays sound.
  function isInForeground(): boolean {
    return appState.currentState !== "background";
  }

  function deleteCacheEntry(entry: CacheEntry): void {
    try {
      entry.delete();
    } catch (error) {
      // The system keeps protected entries of its own in the cache directory.
      logger.logError("cache.delete", error);
    }
  }

  return {
    ...readLocalePreferences(localization),
    hasLocaleChanged: () => readLocaleKey() !== initialLocaleKey,
    reloadApp,
    isInForeground,
    onForegroundChange(listener) {
      let wasActive = isInForeground();
      const subscription = appState.addEventListener("change", (state) => {
        const active = state !== "background";
        if (active === wasActive) return;
        wasActive = active;
        listener(active);
      });
      return () => subscription.remove();
    },
    onInterruptionChange(listener) {
      const subscription = appState.addEventListener("change", (state) => {
        if (state !== "background") listener(state === "inactive");
      });
      return () => subscription.remove();
    },
    openSettings: () => linking.openSettings(),
    // With `queue`, VoiceOver finishes its current utterance first.
    announce: (message) =>
      accessibility.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    async clearCache() {
      const entries = listCache();
      for (const entry of entries) {
        if (
          entry.name !== ANDROID_VIDEO_CACHE_NAME &&
          !entry.name.startsWith(BUNDLED_ASSET_PREFIX)
        )
          deleteCacheEntry(entry);
      }
      if (entries.some(({ name }) => name === ANDROID_VIDEO_CACHE_NAME))
        await clearVideoCache();
    },
  };
}
