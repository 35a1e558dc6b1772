import { createDevice } from "./device";

function setUp({
  tags = ["en-US"],
  measurementSystem = null,
  firstWeekday = null,
  cache = [],
} = {}) {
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
    listCache: () => cache,
    localization: {
      getLocales: () =>
        tags.map((languageTag) => ({
          languageTag,
          languageCode: languageTag.slice(0, 2),
          measurementSystem,
        })),
      getCalendars: () => [{ firstWeekday }],
    },
  });
  function become(...states) {
    for (const state of states) {
      appState.currentState = state;
      for (const listener of listeners) listener(state);
    }
  }
  return { device, become };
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
  expect(setUp(settings).device).toMatchObject(preferences);
});

test("a system prompt over the app is no trip to the background", () => {
  const { device, become } = setUp();
  const changes = [];
  const stop = device.onForegroundChange((active) => changes.push(active));
  become("inactive", "active", "inactive", "background");
  expect(device.isInForeground()).toBe(false);
  become("active");
  stop();
  become("background");
  expect(changes).toEqual([false, true]);
});

test("a protected entry does not keep the rest of the cache from being cleared", async () => {
  const exported = { delete: jest.fn() };
  const guarded = {
    delete() {
      throw new Error("Operation not permitted");
    },
  };
  await setUp({ cache: [guarded, exported] }).device.clearCache();
  expect(exported.delete).toHaveBeenCalled();
});
