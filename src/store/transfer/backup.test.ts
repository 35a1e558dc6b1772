import fc from "fast-check";
import { launchTestApp } from "../../../dev/testing";
import {
  queryNames,
  readTableNames,
  readAllTables,
  exportBackup,
  restoreFile,
  launchUsedApp,
} from "../../../dev/testing/backupFixture";
import { LANGUAGES } from "../../catalog/types";
import { DAY, toLocalDay } from "../../training/dates";
import { getColumnNames, TABLE_NAMES } from "../../transfer/backup/tables";
import { estimateBackupBytes } from "../../transfer/backup/estimateBackupBytes";
import {
  MAX_FILE_BYTES,
  MAX_HISTORY_BYTES,
  MAX_SET_COUNT,
} from "../../transfer/limits";
import { saveExerciseNote } from "../profile/thunks";
import { deleteAllData } from "../wipe";
import { pickImport, runImport } from "./thunks";

const REBUILT = ["records", "exercise_totals", "note_words"];
const OF_THIS_PHONE = ["paired_device", "set_drafts", "health_queue"];
const REBUILT_COLUMNS = {
  reminder_settings: ["hasAnsweredOffer"],
  workouts: ["setCount", "repCount", "holdSec", "volumeKg", "caloriesEst"],
  sets: [
    "setNo",
    "weightKey",
    "workoutStartedAt",
    "recordMetric",
    "recordAmount",
  ],
};

test("every table and column is backed up, rebuilt or left on purpose", async () => {
  const app = await launchTestApp();
  expect((await readTableNames(app)).sort()).toEqual(
    [...TABLE_NAMES, ...REBUILT, ...OF_THIS_PHONE].sort(),
  );
  for (const table of TABLE_NAMES) {
    const columns = await queryNames(app, `PRAGMA table_info(${table})`);
    expect(
      columns.filter((column) => !getColumnNames(table).includes(column)),
    ).toEqual(REBUILT_COLUMNS[table] ?? []);
  }
});

test("backup, wipe and restore give the same data", () =>
  fc.assert(
    fc.asyncProperty(
      fc.record({
        text: fc.string({ unit: "grapheme" }).map((text) => `"'${text}`),
        profile: fc.record({
          units: fc.constantFrom("kg", "lb"),
          language: fc.constantFrom(null, ...LANGUAGES),
          bodyWeightKg: fc.option(
            fc.double({ min: 40, max: 150, noNaN: true }),
          ),
          dumbbellCount: fc.constantFrom(1, 2),
          bench: fc.constantFrom("none", "flat", "adjustable"),
          extraEquipment: fc.subarray(["pullUpBar", "box"]),
          sparedAreas: fc.subarray(["knee", "wrist", "floor"]),
          workoutMinutes: fc.constantFrom(null, 20, 45),
        }),
        setCount: fc.integer({ min: 1, max: 300 }),
        seed: fc.nat(),
        isTraining: fc.boolean(),
      }),
      async (life) => {
        const app = await launchUsedApp(life);
        const before = await readAllTables(app);
        const empty = TABLE_NAMES.filter((table) => before[table].length === 0);
        expect(empty).toEqual(
          life.isTraining
            ? []
            : ["rests", "rest_adjustments", "provisional_sets"],
        );

        const backup = await exportBackup(app);
        await app.dispatch(deleteAllData());
        await restoreFile(app, backup);
        expect(await readAllTables(app)).toEqual(before);
      },
    ),
    { seed: 8, numRuns: 15 },
  ));

test("a backup of MAX_SET_COUNT imported sets extrapolates to under MAX_HISTORY_BYTES", async () => {
  // Imported sets of a custom exercise have the longest ids.
  const setCount = 1200;
  const setsPerWorkout = 12;
  const rows = Array.from({ length: setCount }, (_, index) => {
    const day = toLocalDay(Math.floor(index / setsPerWorkout) * DAY, 0);
    return `${day},Garage special,Back,22.5,10`;
  });
  const app = await launchTestApp();
  app.services.files.offer(
    "log.csv",
    ["Date,Exercise,Category,Weight (lbs),Reps", ...rows].join("\n"),
  );
  await app.dispatch(runImport(await app.dispatch(pickImport())));

  const bytesPerSet = (await exportBackup(app)).length / setCount;
  expect(bytesPerSet * MAX_SET_COUNT).toBeLessThan(MAX_HISTORY_BYTES);
});

test("estimateBackupBytes counts multi-byte and escaped characters as a backup does", async () => {
  const app = await launchTestApp();
  await app.dispatch(saveExerciseNote("squat", 'é💪"\\'.repeat(100_000)));

  const expectedBytes = Buffer.byteLength(await exportBackup(app));
  const estimatedBytes = await estimateBackupBytes(app.services.sql);
  expect(estimatedBytes / expectedBytes).toBeCloseTo(1, 2);
});

test("a history over MAX_FILE_BYTES is backed up as a zip that restores whole", async () => {
  const source = await launchUsedApp();
  // Three bytes per character, so only its UTF-8 size exceeds the limit.
  const note = "€".repeat(MAX_FILE_BYTES / 3);
  await source.services.sql.run(
    "UPDATE workouts SET note = ? WHERE rowid = 1",
    [note],
  );
  const target = await launchTestApp();

  await restoreFile(target, await exportBackup(source));

  expect(source.services.files.shared[0].name).toMatch(
    /^detent-backup-.*\.zip$/,
  );
  expect(await readAllTables(target)).toEqual(await readAllTables(source));
});

test.each(["0008-06-01", "1969-12-31", "2250-06-01", "2569-06-01"])(
  "a workout logged and backed up with the clock at %s is restored",
  async (day) => {
    const app = await launchUsedApp();
    app.services.clock.set(Date.parse(day));
    await app.completeWorkout({
      kind: "program",
      programId: "challenge",
      day: 2,
    });
    const expectedTables = await readAllTables(app);

    await restoreFile(app, await exportBackup(app));

    expect(await readAllTables(app)).toEqual(expectedTables);
  },
);

test("a plan with thousands of added and skipped sets is restored", async () => {
  const app = await launchUsedApp();
  await app.services.sql.run(
    `WITH RECURSIVE ids (id) AS (VALUES (100) UNION ALL SELECT id + 1 FROM ids WHERE id < 5000)
     INSERT INTO planned_sets (workoutId, id, position, itemId, kind, metric, rangeMin, rangeMax, target, weightKg, isSkipped)
     SELECT workoutId, ids.id, ids.id, 1, 'working', 'reps', 10, 10, 10, 5, 1
     FROM ids, plan_items WHERE plan_items.id = 1`,
  );
  const expectedTables = await readAllTables(app);

  await restoreFile(app, await exportBackup(app));

  expect(await readAllTables(app)).toEqual(expectedTables);
});

test("no backup is shared if restore would refuse a stored value", async () => {
  const app = await launchUsedApp();
  await app.services.sql.run("UPDATE sets SET exerciseId = ''");

  await expect(exportBackup(app)).rejects.toMatchObject({
    details: { code: "damagedData", location: "sets 1 exerciseId" },
  });
  expect(app.services.files.shared).toEqual([]);
});
