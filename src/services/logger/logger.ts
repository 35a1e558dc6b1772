import type { AsyncStorageStatic } from "@react-native-async-storage/async-storage";
import type { Instant } from "../../training/types";
import { createQueue } from "../../utils/queue";
import { describeError } from "./describeError";
import type { Logger } from "./types";

const STORAGE_KEY = "errorLog";
export const MAX_ENTRY_COUNT = 100;

export function createLogger(
  storage: Pick<AsyncStorageStatic, "getItem" | "setItem" | "removeItem">,
  now: () => Instant,
): Logger {
  const enqueue = createQueue();
  // Entries stay in memory when storage rejects a write, as on a full disk.
  let entries: string[] | undefined;

  async function loadEntries(): Promise<string[]> {
    entries ??= (await storage.getItem(STORAGE_KEY))?.split("\n") ?? [];
    return entries;
  }

  async function appendEntry(entry: string): Promise<void> {
    entries = [...(await loadEntries()), entry].slice(-MAX_ENTRY_COUNT);
    await storage.setItem(STORAGE_KEY, entries.join("\n"));
  }

  return {
    logError(operation, error) {
      const timestamp = new Date(now()).toISOString();
      // A failure of the log itself has nowhere to be reported.
      enqueue(() =>
        appendEntry(`${timestamp} ${operation} ${describeError(error)}`),
      ).catch(() => undefined);
    },
    readEntries: () => enqueue(loadEntries),
    clear: () =>
      enqueue(() => {
        entries = [];
        return storage.removeItem(STORAGE_KEY);
      }),
  };
}
