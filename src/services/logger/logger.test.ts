import { createMemoryStorage } from "../../../dev/testing/memoryLogger";
import { describeError } from "./describeError";
import { createLogger, MAX_ENTRY_COUNT } from "./logger";

const now = () => Date.UTC(2026, 0, 5, 12);

test("an entry survives a relaunch", async () => {
  const storage = createMemoryStorage();
  const logger = createLogger(storage, now);
  logger.logError("health.sync", new TypeError("No access"));
  await logger.readEntries();

  expect(await createLogger(storage, now).readEntries()).toEqual([
    "2026-01-05T12:00:00.000Z health.sync TypeError: No access",
  ]);
});

test("the oldest entry is dropped past the limit", async () => {
  const logger = createLogger(createMemoryStorage(), now);
  for (let index = 0; index <= MAX_ENTRY_COUNT; index++)
    logger.logError("write", new Error(`Failure ${index}`));

  const entries = await logger.readEntries();
  expect(entries).toHaveLength(MAX_ENTRY_COUNT);
  expect(entries[0]).toMatch(/Failure 1$/);
});

test("an entry is readable when storage is full", async () => {
  const setItem = () => Promise.reject(new Error("No space"));
  const logger = createLogger({ ...createMemoryStorage(), setItem }, now);
  logger.logError("write", new Error("database or disk is full"));

  expect(await logger.readEntries()).toHaveLength(1);
});

test("clear removes stored and queued entries", async () => {
  const storage = createMemoryStorage();
  const logger = createLogger(storage, now);
  logger.logError("write", new Error("Failure"));
  await logger.clear();

  expect(await logger.readEntries()).toEqual([]);
  expect(await createLogger(storage, now).readEntries()).toEqual([]);
});

test.each([
  ['{"code":"badWeight","value":82.5}', "[redacted]"],
  ["The file “my log.csv” is locked", "The file [redacted] is locked"],
  ["Die Datei „mein Plan.csv“ fehlt", "Die Datei [redacted] fehlt"],
  ["Cannot open file:///cache/my log.csv", "Cannot open [redacted]"],
  ["Device C4:7F:51:0A:33:9B was lost", "Device [redacted] was lost"],
  [
    "Calling 'runAsync' failed\n→ Caused by: disk I/O error",
    "Calling 'runAsync' failed → Caused by: disk I/O error",
  ],
])("the message %j is logged as %j", (message, expected) => {
  expect(describeError(new Error(message))).toBe(`Error: ${expected}`);
});

test("a description includes the error's cause", () => {
  const error = new Error("Unreadable", { cause: new RangeError("Too long") });
  expect(describeError(error)).toBe(
    "Error: Unreadable; caused by RangeError: Too long",
  );
});
