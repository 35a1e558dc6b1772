import type { AccessibilityInfo, AppState, Linking } from "react-native";
import { readLocalePreferences } from "./localePreferences";
import type { Device } from "./types";

interface DeviceLibraries {
  localization: Parameters<typeof readLocalePreferences>[0];
  appState: Pick<AppState, "currentState" | "addEventListener">;
  linking: Pick<Linking, "openSettings">;
  accessibility: Pick<AccessibilityInfo, "announceForAccessibilityWithOptions">;
  listCache(): { delete(): void }[];
  reloadApp(): Promise<void>;
}

export function createDevice({
  localization,
  appState,
  linking,
  accessibility,
  listCache,
  reloadApp,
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
    openSettings: () => linking.openSettings(),
    // With `queue`, VoiceOver finishes its current utterance first.
    announce: (message) =>
      accessibility.announceForAccessibilityWithOptions(message, {
        queue: true,
      }),
    async clearCache() {
      for (const entry of listCache()) {
        try {
          entry.delete();
        } catch {
          // The system keeps protected entries of its own in the cache directory.
        }
      }
    },
  };
}
