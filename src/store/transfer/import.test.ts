import { launchTestApp } from "../../../dev/testing";
import { readCsvFixture } from "../../../dev/testing/csvFixtures";
import {
  importCsv,
  pickCsv,
  queryValues,
} from "../../../dev/testing/importFixture";
import { LANGUAGES } from "../../catalog/types";
import { DAY, toLocalDay } from "../../training/dates";
import { createTemplateItem } from "../../training/templates/templates";
import {
  MAX_FILE_BYTES,
  MAX_HISTORY_BYTES,
  MAX_SET_COUNT,
} from "../../transfer/limits";
import { formatTransferError } from "../../transfer/formatTransferError";
import { deleteJournalSet, correctWorkout } from "../history/journalThunks";
import { noteWorkout } from "../history/notes";
import { saveExerciseNote } from "../profile/thunks";
import { loadSuggestions } from "../templates/workoutDraft";
import { inspectImport, pickImport, runImport, undoImport } from "./thunks";

test("an import keeps other equipment apart, builds records and queues no health work", async () => {
  const app = await launchTestApp({ healthSync: true });
  await importCsv(app, readCsvFixture("strong").replace("W,10.0", "W,40.0"));

  expect(
    await queryValues(app, "SELECT name FROM custom_exercises ORDER BY 1"),
  ).toEqual(["Garage special", "Hammer Curl (Cable)", "Squat"]);
  expect(
    await queryValues(
      app,
      `SELECT value FROM records WHERE kind = 'max_weight'
       AND exerciseId IN ('bench-press', 'hammer-curl') ORDER BY exerciseId`,
    ),
  ).toEqual([22.5, 25]);
  expect(await app.queryRows("SELECT * FROM workouts")).toMatchObject([
    {
      startedAt: new Date(2024, 0, 8, 18, 5, 30).getTime(),
      localDay: "2024-01-08",
      volumeKg: 480 + 405 + 250 + 360,
      healthSyncState: "off",
    },
    { name: "Legs", muscleGroup: "legs", setCount: 3 },
  ]);
  expect(app.services.health.workouts()).toEqual([]);
});

/** Imports one Floor Press workout of the previous day. Each of `setRows` is "set order,weight,reps". */
async function importFloorPressSets(app, setRows) {
  const day = toLocalDay(app.services.now() - DAY);
  const rows = setRows.map(
    (row) => `${day} 18:00:00,Chest,30min,Floor Press (Dumbbell),${row}`,
  );
  const header =
    "Date,Workout Name,Duration,Exercise Name,Set Order,Weight,Reps";
  await importCsv(app, [header, ...rows].join("\n"));
}

describe("an imported warm-up set", () => {
  let app;
  beforeEach(async () => {
    app = await launchTestApp();
    // The warm-up weight is both the heaviest and the most frequent.
    await importFloorPressSets(app, [
      ...Array(4).fill("W,25,10"),
      "1,10,10",
      "2,10,10",
      "3,10,10",
    ]);
  });

  test("counts in volume", async () => {
    expect(await queryValues(app, "SELECT volumeKg FROM workouts")).toEqual([
      4 * 250 + 3 * 100,
    ]);
  });

  test("sets no record", async () => {
    expect(
      await queryValues(
        app,
        "SELECT value FROM records WHERE kind = 'max_weight'",
      ),
    ).toEqual([10]);
  });

  test("is hidden from the trainer", async () => {
    const workoutDraft = await app.loadWorkoutDraft([
      createTemplateItem("floor-press"),
    ]);
    expect(await app.dispatch(loadSuggestions(workoutDraft))).toMatchObject([
      { lastSession: { sets: Array(3).fill({ weightKg: 10 }) } },
    ]);
  });
});

test("an imported set may exceed the entry limit of 100 reps", async () => {
  const app = await launchTestApp();
  await importFloorPressSets(app, ["1,5,150"]);
  expect(await queryValues(app, "SELECT reps FROM sets")).toEqual([150]);
});

test("a file with no unit needs one", async () => {
  const app = await launchTestApp();
  const draft = await pickCsv(app, readCsvFixture("strong"));
  await expect(app.dispatch(runImport(draft))).rejects.toThrow("unitNeeded");
  await app.dispatch(runImport({ ...draft, units: "lb" }));
  expect(await queryValues(app, "SELECT max(weightKg) FROM sets")).toEqual([
    30 * 0.45359237,
  ]);
});

test("a negative weight is stored as the assistance of an assisted exercise", async () => {
  const app = await launchTestApp();
  await importCsv(
    app,
    "Date,Exercise,Category,Weight (kgs),Reps\n2024-03-20,Ring dips,Chest,-15,8",
  );
  expect(
    await app.queryRows(
      "SELECT loadType, weightKg, note FROM sets JOIN custom_exercises AS e ON e.id = exerciseId",
    ),
  ).toEqual([{ loadType: "assisted", weightKg: 15, note: "" }]);
});

test.each([
  ["D", "8", { kind: "drop", rpe: 8, note: "" }],
  ["1", '"8,5"', { kind: "working", rpe: 8.5, note: "" }],
  ["F", "", { kind: "working", rpe: 10, note: "" }],
  ["F", "9", { kind: "working", rpe: 9, note: "Bis zum Muskelversagen" }],
  ["1", "17", { kind: "working", rpe: null, note: "RPE 17" }],
])(
  "set order %s with RPE %s is stored as %j",
  async (setOrder, rpe, expected) => {
    const app = await launchTestApp({ language: "de" });
    await importCsv(
      app,
      `Date,Workout Name,Exercise Name,Set Order,Weight,Reps,RPE\n2024-01-08 18:00:00,Push,Floor Press (Dumbbell),${setOrder},20,10,${rpe}`,
    );
    expect(await app.queryRows("SELECT kind, rpe, note FROM sets")).toEqual([
      expected,
    ]);
  },
);

test("an import reports its progress up to 1", async () => {
  const app = await launchTestApp();
  const onProgress = jest.fn();
  await app.dispatch(
    runImport(await pickCsv(app, readCsvFixture("hevy")), onProgress),
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("a double tap, or the same file again after edits, adds nothing", async () => {
  const app = await launchTestApp();
  const draft = await pickCsv(app, readCsvFixture("hevy"));
  await Promise.all([1, 2].map(() => app.dispatch(runImport(draft))));
  const [set] = await app.queryRows("SELECT * FROM sets");
  await app.dispatch(deleteJournalSet(set.workoutId, set.id));
  await app.dispatch(correctWorkout(set.workoutId, { day: "2024-02-05" }));

  expect(await importCsv(app, readCsvFixture("hevy"))).toMatchObject({
    setCount: 0,
    knownCount: 2,
  });
  expect(await app.queryRows("SELECT * FROM sets")).toHaveLength(4);
  expect(await app.queryRows("SELECT * FROM import_batches")).toHaveLength(1);
});

test("a copy that lost its seconds in a spreadsheet adds nothing", async () => {
  const app = await launchTestApp();
  await importCsv(app, readCsvFixture("strong"));
  const saved = readCsvFixture("strong").replace(
    /2024-01-(..) (..:..):../g,
    "$1.01.24 $2",
  );
  expect((await importCsv(app, saved)).setCount).toBe(0);
});

test("a later export adds only what is new, as matched before, and can be undone alone", async () => {
  const app = await launchTestApp({ healthSync: true });
  await importCsv(app, readCsvFixture("fitnotes"), {
    choicesByName: {
      "Dumbbell Curl": {
        exerciseId: "hammer-curl",
        pairRule: { halved: true, changedOn: null },
      },
    },
  });
  const state = () =>
    Promise.all(
      [
        "workouts",
        "sets",
        "records",
        "exercise_totals",
        "custom_exercises",
      ].map((table) => app.queryRows(`SELECT * FROM ${table}`)),
    );
  const before = await state();

  await importCsv(
    app,
    `${readCsvFixture("fitnotes")}2024-03-20,Crunches,Abs,0,kgs,33,,,,\n2024-03-25,Dumbbell Curl,Biceps,30,kgs,34,,,,`,
  );
  expect(
    await app.queryRows(
      "SELECT * FROM sets WHERE reps IN (33, 34) ORDER BY reps",
    ),
  ).toMatchObject([
    { setNo: 2, sequence: 3 },
    { exerciseId: "hammer-curl", weightKg: 15 },
  ]);

  const [, later] = await queryValues(
    app,
    "SELECT id FROM import_batches ORDER BY rowid",
  );
  expect(await app.dispatch(inspectImport(later))).toEqual({
    workoutCount: 1,
    setCount: 2,
    hasAmendedSets: false,
    edited: [],
  });
  await app.dispatch(undoImport(later));
  expect(await state()).toEqual(before);
});

test("undo names edited workouts, and keeps an exercise that the user has used since", async () => {
  const app = await launchTestApp();
  await importCsv(app, readCsvFixture("strong"));
  const [legs] = await app.queryRows(
    "SELECT * FROM workouts WHERE name = 'Legs'",
  );
  const [squat] = await queryValues(
    app,
    "SELECT id FROM custom_exercises WHERE name = 'Squat'",
  );
  await app.dispatch(noteWorkout(legs.id, "Knee hurt"));
  await app.dispatch(saveExerciseNote(squat, "Heels raised"));

  expect(await app.dispatch(inspectImport(legs.importBatchId))).toMatchObject({
    workoutCount: 2,
    setCount: 8,
    edited: [{ name: "Legs" }],
  });
  await app.dispatch(undoImport(legs.importBatchId));
  expect(await queryValues(app, "SELECT name FROM custom_exercises")).toEqual([
    "Squat",
  ]);
  expect(
    await app.queryRows(
      "SELECT id FROM workouts UNION SELECT setId FROM records",
    ),
  ).toEqual([]);
});

test("an import that fails at its last step leaves nothing behind", async () => {
  const app = await launchTestApp();
  await app.services.sql.exec(
    "CREATE TRIGGER full BEFORE INSERT ON records BEGIN SELECT raise(FAIL, 'disk full'); END",
  );
  await expect(importCsv(app, readCsvFixture("strong"))).rejects.toThrow(
    "disk full",
  );
  expect(
    await app.queryRows(
      "SELECT id FROM workouts UNION SELECT id FROM custom_exercises UNION SELECT id FROM import_batches",
    ),
  ).toEqual([]);
});

test.each([
  [
    "notUtf8",
    Buffer.from(readCsvFixture("hevy").replace("Pull", "Rücken"), "latin1"),
  ],
  ["notUtf8", Buffer.from(`\uFEFF${readCsvFixture("hevy")}`, "utf16le")],
  ["emptyFile", " \n"],
  ["missingColumn", readCsvFixture("hevy").replace("weight_kg", "load")],
  [
    "ambiguousDate",
    readCsvFixture("fitnotes").replace(/2024-03-../g, "01/02/2024"),
  ],
])("%s has its own message in each language", async (code, content) => {
  const app = await launchTestApp();
  const { details } = await pickCsv(app, content).catch((error) => error);
  const messages = LANGUAGES.map((language) =>
    formatTransferError(details, language),
  );
  expect(details.code).toBe(code);
  expect(new Set(messages).size).toBe(LANGUAGES.length);
  expect(messages.join()).not.toMatch(/\{\{|\$t|column\.\w/);
});

test("a file past the limit is refused unread", async () => {
  const app = await launchTestApp();
  const bytes = jest.fn();
  app.services.files.pick = async () => ({
    name: "a.csv",
    size: MAX_FILE_BYTES + 1,
    bytes,
  });
  await expect(app.dispatch(pickImport())).rejects.toThrow("tooLarge");
  expect(bytes).not.toHaveBeenCalled();
});

test("an import that would exceed MAX_SET_COUNT is refused", async () => {
  const app = await launchTestApp();
  await importCsv(app, readCsvFixture("strong"));
  await app.queryRows(
    `UPDATE workouts SET setCount = ${MAX_SET_COUNT} WHERE rowid = 1`,
  );
  const { details } = await importCsv(app, readCsvFixture("hevy")).catch(
    (error) => error,
  );
  expect(formatTransferError(details, "en")).toContain("past 200,000 sets");
});

test.each(["Notes", "Workout Notes"])(
  "an import whose %s column takes the history past MAX_HISTORY_BYTES is rolled back",
  async (noteColumn) => {
    // JSON escapes U+0001 as six bytes, so each file's ten notes take 60% of the limit.
    const note = "\u0001".repeat(MAX_HISTORY_BYTES / 100);
    const createCsv = (day) =>
      [
        `Date,Workout Name,Exercise Name,Set Order,Weight,Reps,${noteColumn}`,
        ...Array.from(
          { length: 10 },
          (_, hour) =>
            `${day} 1${hour}:00:00,Push,Bench Press (Dumbbell),1,20,10,${note}`,
        ),
      ].join("\n");
    const app = await launchTestApp();
    await importCsv(app, createCsv("2024-01-08"));

    const { details } = await importCsv(app, createCsv("2024-01-10")).catch(
      (error) => error,
    );

    expect(formatTransferError(details, "en")).toMatch(/or 55\sMB/);
    expect(
      await queryValues(app, "SELECT DISTINCT localDay FROM workouts"),
    ).toEqual(["2024-01-08"]);
  },
);
