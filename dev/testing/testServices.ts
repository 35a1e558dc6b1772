import { createClips } from "../../src/services/clips/clips";
import type { Flags } from "../../src/services/flags/types";
import type { RestAlert } from "../../src/services/restAlerts/types";
import type { Services } from "../../src/services/types";
import type { Instant } from "../../src/training/types";
import {
  createFakeDumbbellSensor,
  type FakeDumbbellSensor,
} from "../standIns/dumbbell";
import {
  createMemoryHealthSink,
  type MemoryHealthSink,
} from "../standIns/health";
import { createObservable } from "../standIns/observable";
import {
  createMemoryReminders,
  type MemoryReminders,
} from "../standIns/reminders";
import { createMemoryClipStorage } from "./memoryClipStorage";
import { createMemoryFiles, type MemoryFiles } from "./memoryFiles";
import { createMemoryLogger } from "./memoryLogger";
import { createMemorySql, type MemorySql } from "./memorySql";

/** A Monday, at noon in UTC. */
export const TEST_START: Instant = Date.UTC(2026, 0, 5, 12);

const CLIP_SIZES = { "light/bench-press.mp4": 1000 };

export interface TestServices extends Services {
  health: MemoryHealthSink;
  reminders: MemoryReminders;
  files: MemoryFiles;
  dumbbell: FakeDumbbellSensor;
  /** Every launch with these services opens this same database. */
  sql: MemorySql;
  /** Time stands still unless a test moves it. */
  clock: { set(instant: Instant): void; advance(milliseconds: number): void };
  setForeground(active: boolean): void;
  setInterrupted(isInterrupted: boolean): void;
  /** What the user felt, heard or shared, oldest first: `beep`, `speak de: …` */
  effects: string[];
  scheduledAlert(): RestAlert | null;
}

/** Services for plain Node. Launch a second store with the same ones to act out a restart. */
export function createTestServices<Overrides extends Partial<Services>>(
  overrides?: Overrides,
): TestServices & Overrides {
  const sql = createMemorySql();
  const foreground = createObservable(true);
  const interrupted = createObservable(false);
  const effects: string[] = [];
  let now = TEST_START;
  let idCount = 0;
  let flags: Flags | null = null;
  let isWipePending = false;
  let alert: RestAlert | null = null;
  const logger = createMemoryLogger(() => now);

  function note(effect: string): void {
    effects.push(effect);
  }

  const services: TestServices = {
    sql,
    effects,
    clock: {
      set: (instant) => void (now = instant),
      advance: (milliseconds) => void (now += milliseconds),
    },
    setForeground: foreground.set,
    setInterrupted: interrupted.set,
    scheduledAlert: () => alert,

    connectSql: async () => sql,
    connectScratchSql: async () => createMemorySql(),
    now: () => now,
    newId: () =>
      `00000000-0000-4000-8000-${String(++idCount).padStart(12, "0")}`,
    logger,
    device: {
      language: "en",
      units: "lb",
      weekStart: 1,
      hasLocaleChanged: () => false,
      reloadApp: async () => note("reload app"),
      isInForeground: foreground.get,
      onForegroundChange: foreground.subscribe,
      onInterruptionChange: interrupted.subscribe,
      openSettings: async () => note("open settings"),
      announce: () => undefined,
      clearCache: async () => note("clear cache"),
    },
    flags: {
      read: async () => flags,
      write: async (written) => void (flags = written),
      clear: async () => void (flags = null),
      isWipePending: async () => isWipePending,
      setWipePending: async (isPending) => void (isWipePending = isPending),
    },
    haptics: {
      setCompleted: () => note("haptic set"),
      record: () => note("haptic record"),
      tick: () => note("haptic tick"),
    },
    systemUi: {
      confirm: async () => true,
      Switch: () => null,
      Picker: () => null,
      pickerPresentation: "inline",
    },
    audio: {
      beep: async () => note("beep"),
      speak: async (text, language) => note(`speak ${language}: ${text}`),
      speakCount: (text, language) => note(`count ${language}: ${text}`),
      stopSpeaking: () => note("stop speaking"),
      waitUntilVideoAllowed: async () => undefined,
      attachVideo: () => () => undefined,
    },
    restAlerts: {
      schedule: async (scheduled) => void (alert = scheduled),
      cancel: async () => void (alert = null),
    },
    reminders: createMemoryReminders(),
    health: createMemoryHealthSink(),
    dumbbell: createFakeDumbbellSensor(() => now),
    files: createMemoryFiles(),
    sharing: {
      shareText: async (text) => note(`share text: ${text}`),
      shareImage: async () => note("share image"),
    },
    clips: createClips({
      clipSizes: CLIP_SIZES,
      getUrl: (path) => `https://clips.invalid/${path}`,
      storage: createMemoryClipStorage(CLIP_SIZES),
      logger,
    }),
  };
  return Object.assign(services, overrides);
}
