import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { LANGUAGES } from "../../catalog/types";
import type { FlagStore } from "./types";

export function createFlagStore(
  storage: Pick<
    AsyncStorageStatic,
    "multiGet" | "multiSet" | "multiRemove" | "getAllKeys"
  >,
): FlagStore {
  return {
    async read() {
      const stored = Object.fromEntries(
        await storage.multiGet(["language", "onboarded"]),
      );
      if (!stored.onboarded) return null;
      return {
        language: LANGUAGES.find((code) => code === stored.language) ?? null,
        onboarded: stored.onboarded === "true",
      };
    },
    write: ({ language, onboarded }) =>
      storage.multiSet([
        ["language", language ?? "device"],
        ["onboarded", String(onboarded)],
      ]),
    // On iOS the library's own clear() rejects when nothing was ever stored.
    clear: async () => storage.multiRemove(await storage.getAllKeys()),
  };
}
