import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import { LANGUAGES } from "../../catalog/types";
import type { FlagStore } from "./types";

const PROFILE_KEYS = ["language", "onboarded"];
const WIPE_PENDING_KEY = "wipePending";

export function createFlagStore(
  storage: Pick<
    AsyncStorageStatic,
    | "multiGet"
    | "multiSet"
    | "multiRemove"
    | "getItem"
    | "setItem"
    | "removeItem"
  >,
): FlagStore {
  return {
    async read() {
      const stored = Object.fromEntries(await storage.multiGet(PROFILE_KEYS));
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
    clear: () => storage.multiRemove(PROFILE_KEYS),
    isWipePending: async () => Boolean(await storage.getItem(WIPE_PENDING_KEY)),
    setWipePending: (isPending) =>
      isPending
        ? storage.setItem(WIPE_PENDING_KEY, "true")
        : storage.removeItem(WIPE_PENDING_KEY),
  };
}
