import { createMemoryLogger } from "../../../dev/testing/memoryLogger";
import { createDevice } from "./device";

function createTestDevice({
  tags = ["en-US"],
  measurementSystem = null,
  firstWeekday = null,
  cache = [],
  clearVideoCache = async () => undefined,
  accessibility = {},
} = {}) {
  const settings = { tags, firstWeekday, timeZone: "America/Los_Angeles" };
  const listeners = new Set();
  const appState = {
    currentState: "active",
    addEventListener(_event, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };
  const device = createDevice({
    appState,
    linking: { openSettings: async () => undefined },
    accessibility,
    listCache: () => cache,
    clearVideoCache,
    logger: createMemoryLogger(),
    localization: {
      getLocales: () =>
        settings.tags.map((languageTag) => ({
          languageTag,
          languageCode: languageTag.slice(0, 2),
          measurementSystem,
        })),
      getCalendars: () => [settings],
    },
  });
  function emitAppStates(...states) {
    for (const state of states) {
      appState.currentState = state;
      for (const listener of listeners) listener(state);
    }
  }
  return { device, settings, emitAppStates };
}

test.each([
  [{ tags: ["en-US"] }, { language: "en", units: "lb", weekStart: 0 }],
  [
    { tags: ["da-DK", "de-DE", "en-US"] },
    { language: "de", units: "kg", weekStart: 1 },
  ],
  [
    { tags: ["ar-EG"], firstWeekday: 7 },
    { language: "en", units: "kg", weekStart: 6 },
  ],
  [
    { tags: ["es-US"], measurementSystem: "metric", firstWeekday: 2 },
    { language: "es", units: "kg", weekStart: 1 },
  ],
])("a phone set to %j prefers %j", (settings, preferences) => {
  expect(createTestDevice(settings).device).toMatchObject(preferences);
});

test("a system prompt over the app is no trip to the background", () => {
  const { device, emitAppStates } = createTestDevice();
  const changes = [];
  const stop = device.onForegroundChange((active) => changes.push(active));
  emitAppStates("inactive", "active", "inactive", "background");
  expect(device.isInForeground()).toBe(false);
  emitAppStates("active");
  stop();
  emitAppStates("background");
  expect(changes).toEqual([false, true]);
});

test("the inactive state is reported as an interruption", () => {
  const { device, emitAppStates } = createTestDevice();
  const changes = [];
  device.onInterruptionChange((isInterrupted) => changes.push(isInterrupted));
  emitAppStates("inactive", "active");
  expect(changes).toEqual([true, false]);
});

test("a protected entry does not keep the rest of the cache from being cleared", async () => {
  const exported = { name: "backup.zip", delete: jest.fn() };
  const guarded = {
    name: "Snapshots",
    delete() {
      throw new Error("Operation not permitted");
    },
  };
  await createTestDevice({ cache: [guarded, exported] }).device.clearCache();
  expect(exported.delete).toHaveBeenCalled();
});

test("Android's video cache is cleared through its library, not deleted", async () => {
  const directory = { name: "ExpoVideoCache", delete: jest.fn() };
  const clearVideoCache = jest.fn();
  await createTestDevice({
    cache: [directory],
    clearVideoCache,
  }).device.clearCache();
  expect(directory.delete).not.toHaveBeenCalled();
  expect(clearVideoCache).toHaveBeenCalled();
});

test("a bundled font stays in the cache", async () => {
  const font = { name: "ExponentAsset-0a1b.ttf", delete: jest.fn() };
  await createTestDevice({ cache: [font] }).device.clearCache();
  expect(font.delete).not.toHaveBeenCalled();
});

test("an announcement is queued behind the screen reader's current utterance", () => {
  const accessibility = { announceForAccessibilityWithOptions: jest.fn() };
  createTestDevice({ accessibility }).device.announce("Rest is over");
  expect(
    accessibility.announceForAccessibilityWithOptions,
  ).toHaveBeenCalledWith("Rest is over", { queue: true });
});

test.each([
  [{ timeZone: "Europe/Paris" }, true],
  [{ tags: ["fr-FR"] }, true],
  [{ firstWeekday: 2 }, true],
  [{ tags: ["en-US", "fr-FR"] }, false],
])(
  "after the settings change to %j, hasLocaleChanged is %s",
  (change, expected) => {
    const { device, settings } = createTestDevice();
    Object.assign(settings, change);
    expect(device.hasLocaleChanged()).toBe(expected);
  },
);
