import { createLogger } from "../../src/services/logger/logger";
import type { Logger } from "../../src/services/logger/types";

export function createMemoryStorage(): Parameters<typeof createLogger>[0] {
  const items = new Map<string, string>();
  return {
    getItem: async (key) => items.get(key) ?? null,
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
  };
}

export function createMemoryLogger(now = Date.now): Logger {
  return createLogger(createMemoryStorage(), now);
}
