import { launchTestApp } from "../../../dev/testing";
import {
  importCsv,
  queryValues,
  readWeights,
  undoImportAt,
} from "../../../dev/testing/importFixture";
import { readPastImports } from "../../db/history/imports";
import {
  deleteJournalSet,
  editJournalSet,
  correctWorkout,
} from "../history/journalThunks";

const HAMMER_CURL = "Hammer Curl (Dumbbell)";

function createLogFactory(header) {
  return (...sets) =>
    [
      header,
      ...sets.map(
        ({
          time = "18:00",
          name = HAMMER_CURL,
          kg = 10,
          reps = 8,
          seconds = "",
          superset = "",
        }) =>
          `2025-06-02 ${time},A,${name},1,${kg},${reps},${seconds},${superset}`,
      ),
    ].join("\n");
}
const createHevyLog = createLogFactory(
  "start_time,title,exercise_title,set_index,weight_kg,reps,duration_seconds,superset_id",
);
const createStrongLog = createLogFactory(
  "Date,Workout Name,Exercise Name,Set Order,Weight (kg),Reps,Seconds,Notes",
);
const PLANK = { name: "Plank", kg: "", reps: "", seconds: 45 };

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

describe("the same workout from another tracker", () => {
  beforeEach(() => importCsv(app, createStrongLog({})));

  test.each([
    ["the same sets 11 hours earlier", { time: "07:00" }, true],
    ["a weight rounded differently", { kg: 10.02 }, true],
    ["other sets in the same minute", { time: "18:00:40", reps: 9 }, false],
  ])("is listed and skipped with %s", async (_name, set, hasSameSets) => {
    expect(await importCsv(app, createHevyLog(set))).toMatchObject({
      setCount: 0,
      duplicates: [{ hasSameSets }],
    });
  });

  test.each([
    ["the same sets 12 hours earlier", { time: "06:00" }],
    ["other sets a minute later", { time: "18:01", reps: 9 }],
    ["another exercise in the same minute", { name: "Garage special" }],
  ])("is not one with %s", async (_name, set) => {
    expect(await importCsv(app, createHevyLog(set))).toMatchObject({
      setCount: 1,
      duplicates: [],
    });
  });

  test("matches only the nearest of the file's workouts", async () => {
    const { workouts } = await importCsv(
      app,
      createHevyLog({ time: "09:00" }, { time: "17:00" }),
    );
    expect(workouts).toMatchObject([
      { read: { sourceKey: "Hevy 2025-06-02 09:00" } },
    ]);
  });

  test("is recognized after the stored one was edited and moved", async () => {
    const [set] = await app.queryRows("SELECT * FROM sets");
    await app.dispatch(editJournalSet(set.workoutId, set.id, { reps: 20 }));
    await app.dispatch(correctWorkout(set.workoutId, { day: "2025-07-01" }));
    expect(
      (await importCsv(app, createHevyLog({ time: "19:00" }))).setCount,
    ).toBe(0);
  });

  test("is recognized as a pair's sum", async () => {
    const pairRule = { halved: true, changedOn: null };
    const plan = await importCsv(
      app,
      createHevyLog({ time: "19:00", kg: 20 }),
      { pairRule },
    );
    expect(plan.duplicates).toMatchObject([{ hasSameSets: true }]);
  });

  test("is added once if the user keeps both", async () => {
    for (let count = 0; count < 2; count++)
      await importCsv(app, createHevyLog({}), { resolution: "keepBoth" });
    expect(await readWeights(app)).toEqual([10, 10]);
  });
});

test("two workouts of one file in the same minute are both imported, once", async () => {
  const log = createStrongLog({}, { time: "18:00:40" });
  await importCsv(app, log);
  expect(await importCsv(app, log)).toMatchObject({
    setCount: 0,
    knownCount: 2,
  });
});

describe("a corrected export", () => {
  const replaceWith = (kg) =>
    importCsv(app, createHevyLog({ kg }), { resolution: "replace" });
  beforeEach(() => importCsv(app, createHevyLog({ kg: 125 })));

  test("changes nothing unless the user takes its version", async () => {
    await importCsv(app, createHevyLog({ kg: 12.5 }));
    expect(await readWeights(app)).toEqual([125]);
  });

  test("replaces the sets and their record", async () => {
    await replaceWith(12.5);
    expect(await readWeights(app)).toEqual([12.5]);
    expect(
      await queryValues(app, "SELECT DISTINCT weightKg FROM records"),
    ).toEqual([12.5]);
  });

  test.each([
    [[2], [12.5]],
    [[2, 1], [125]],
    [[1], [15]],
    [[1, 1], [125]],
    [[0], [15]],
    [[0, 1], [12.5]],
    [[0, 0, 0], []],
  ])(
    "corrected twice, with the imports %j undone, leaves %j",
    async (indexes, expected) => {
      await replaceWith(12.5);
      await replaceWith(15);
      for (const index of indexes) await undoImportAt(app, index);
      expect(await readWeights(app)).toEqual(expected);
      expect(await queryValues(app, "SELECT id FROM workouts")).toHaveLength(
        expected.length,
      );
    },
  );
});

test("undoing an import keeps the sets that a later one added to its workout", async () => {
  await importCsv(app, createHevyLog({ kg: 10 }));
  await importCsv(app, createHevyLog({ kg: 10 }, { kg: 12 }));
  await undoImportAt(app, 0);
  expect(await readWeights(app)).toEqual([12]);
});

describe("a file whose timed sets, supersets and times were left out before", () => {
  const FULL_LOG = createHevyLog(
    { superset: 0 },
    { ...PLANK, superset: 0 },
    { reps: 6, seconds: 30 },
  );
  beforeEach(() => importCsv(app, createHevyLog({}, { reps: 6 })));

  test("adds them in the file's order", async () => {
    await importCsv(app, FULL_LOG);
    expect(
      await app.queryRows(
        "SELECT reps, seconds, supersetId, note FROM sets ORDER BY sequence",
      ),
    ).toEqual([
      { reps: 8, seconds: null, supersetId: 0, note: "" },
      { reps: 0, seconds: 45, supersetId: 0, note: "" },
      { reps: 6, seconds: null, supersetId: null, note: "30 s" },
    ]);
  });

  test("is listed with the workout that it added to", async () => {
    await importCsv(app, FULL_LOG);
    const [latestImport] = await readPastImports(app.services.sql);
    expect(latestImport.workoutCount).toBe(1);
  });

  test("adds them only once", async () => {
    await importCsv(app, FULL_LOG);
    expect(await importCsv(app, FULL_LOG)).toMatchObject({
      workouts: [],
      knownCount: 1,
    });
  });

  test("takes them out again when it is undone", async () => {
    const query = "SELECT id, supersetId, note FROM sets ORDER BY sequence";
    const expectedSets = await app.queryRows(query);
    await importCsv(app, FULL_LOG);
    await undoImportAt(app, 1);
    expect(await app.queryRows(query)).toEqual(expectedSets);
  });

  test("takes them out of sets that a later import has replaced", async () => {
    await importCsv(app, FULL_LOG);
    await importCsv(app, createHevyLog({ kg: 20 }), { resolution: "replace" });
    await undoImportAt(app, 1);
    await undoImportAt(app, 1);
    expect(await app.queryRows("SELECT supersetId, note FROM sets")).toEqual([
      { supersetId: null, note: "" },
      { supersetId: null, note: "" },
    ]);
  });

  test("leaves no empty workout if it added no set and the first import is undone", async () => {
    await importCsv(app, createHevyLog({}, { reps: 6, seconds: 30 }));
    await undoImportAt(app, 0);
    expect(await app.queryRows("SELECT id FROM workouts")).toEqual([]);
  });

  test("leaves no empty workout if its set is deleted and the first import is undone", async () => {
    await importCsv(app, FULL_LOG);
    const [set] = await app.queryRows("SELECT * FROM sets WHERE reps = 0");
    await app.dispatch(deleteJournalSet(set.workoutId, set.id));
    await undoImportAt(app, 0);
    expect(await app.queryRows("SELECT id FROM workouts")).toEqual([]);
  });

  test("does not bring back a set that the user deleted", async () => {
    const [set] = await app.queryRows("SELECT * FROM sets WHERE reps = 6");
    await app.dispatch(deleteJournalSet(set.workoutId, set.id));
    await importCsv(app, FULL_LOG);
    expect(
      await queryValues(app, "SELECT reps FROM sets ORDER BY sequence"),
    ).toEqual([8, 0]);
  });
});
