import { readFileSync } from "node:fs";
import { gunzipSync } from "node:zlib";
import { createMemorySql, createTestServices } from "../../../dev/testing";
import { connectFaultySql } from "../../../dev/testing/faultySql";
import { launchStore } from "../../store/launch";
import {
  selectCustomExercises,
  selectCustomTemplates,
} from "../../store/profile/selectors";
import { pickBackup, restore } from "../../store/transfer/thunks";
import {
  selectActiveWorkout,
  selectSetValues,
} from "../../store/workout/selectors";
import { decodeBackupFile } from "../../transfer/backup/backupFile";
import { upgradeBackup } from "../../transfer/backup/upgradeBackup";
import { CancelledError } from "../../utils/progress";
import { openDatabase } from "../database";
import { readSchemaNames } from "../tables";

// Release 1.2.0 wrote the fixtures. Their README lists what was done in it, and
// the expected values follow from that list.
const WRITTEN_AT = Date.UTC(2026, 0, 6, 12);
const BACKUP = readFileSync("dev/fixtures/version1/resting.json", "utf8");

function openFixture(name) {
  return createMemorySql(
    gunzipSync(readFileSync(`dev/fixtures/version1/${name}.sqlite.gz`)),
  );
}

async function launchOn(sql) {
  const services = createTestServices({
    connectSql: async () => sql,
    now: () => WRITTEN_AT,
  });
  const { dispatch, getState } = await launchStore(services);
  function pickFile(content) {
    services.files.offer("backup.json", content);
    return dispatch(pickBackup());
  }
  return {
    sql,
    dispatch,
    pickFile,
    select: (selector) => selector(getState()),
  };
}

async function launchFromBackup() {
  const app = await launchOn(createMemorySql());
  await app.dispatch(restore((await app.pickFile(BACKUP)).backup));
  return app;
}

describe.each([
  ["database", () => launchOn(openFixture("resting"))],
  ["backup", launchFromBackup],
])("a version 1 %s", (_source, launch) => {
  let app;
  beforeAll(async () => {
    app = await launch();
  });

  function readSets(exercise, columns) {
    return app.sql.all(
      `SELECT ${columns} FROM sets LEFT JOIN custom_exercises AS e ON e.id = exerciseId
       WHERE coalesce(name, exerciseId) = ? ORDER BY workoutStartedAt, sequence`,
      [exercise],
    );
  }

  test("has set type and RPE moved out of the notes of all five languages", async () => {
    const expectedWorkout = [
      { kind: "working", rpe: 8.5, note: "Felt good · really" },
      { kind: "working", rpe: 10, note: "" },
      { kind: "drop", rpe: 9, note: "" },
    ];
    expect(await readSets("shrug", "kind, rpe, note")).toEqual(
      Array(5).fill(expectedWorkout).flat(),
    );
  });

  test("keeps in the note what no field can hold", async () => {
    expect(await readSets("Garage Curl", "rpe, note")).toEqual([
      { rpe: null, note: "" },
      { rpe: 9, note: "To failure" },
      { rpe: null, note: "RPE 17" },
    ]);
  });

  test("has assistance moved from the note to the weight", async () => {
    expect(await readSets("Machine Dip", "weightKg, rpe, note")).toEqual([
      { weightKg: 25, rpe: 7, note: "Seat 3" },
    ]);
  });

  test("keeps assistance in the note if the exercise was also done with added weight", async () => {
    expect(await readSets("Ring Chin", "weightKg, note")).toEqual([
      { weightKg: 0, note: "-10 kg" },
      { weightKg: 5, note: "" },
    ]);
  });

  test.each([
    ["Bench Press (Barbell)", "external"],
    ["Sled", "external"],
    ["Push Up", "bodyweight"],
    ["Ring Chin", "bodyweight"],
    ["Pull Up (Assisted)", "assisted"],
    ["Machine Dip", "assisted"],
    ["Garage Curl", "dumbbell"],
    ["Unused", "dumbbell"],
  ])("gives %s the load type %s", (name, loadType) => {
    expect(app.select(selectCustomExercises)).toContainEqual(
      expect.objectContaining({ name, loadType, metric: "reps" }),
    );
  });

  test("loses the records that drop sets held", async () => {
    const rows = await app.sql.all(
      "SELECT DISTINCT weightKg FROM records WHERE exerciseId = 'shrug' ORDER BY 1",
    );
    expect(rows).toEqual([{ weightKg: 12.5 }, { weightKg: 15 }]);
  });

  test("no longer counts assistance as volume", async () => {
    const rows = await app.sql.all(
      "SELECT volumeKg FROM workouts WHERE localDay = '2025-04-01'",
    );
    expect(rows).toEqual([
      { volumeKg: 5 * 80 + 3 * 5 + 11 * 25 + (12 + 13) * 10 },
    ]);
  });

  test("keeps a template's sets, targets and weights", () => {
    const createSets = (count, reps, weightKg) =>
      Array(count).fill({
        kind: "working",
        range: { metric: "reps", min: reps, max: reps },
        weightKg,
      });
    expect(app.select(selectCustomTemplates)[0].items).toMatchObject([
      { weightMode: "relative", sets: createSets(2, 12, null) },
      { weightMode: "fixed", sets: createSets(1, 8, 60) },
      { weightMode: "once", sets: createSets(3, 10, 15) },
    ]);
  });

  test("gives a set that was added in the Journal its own planned set", async () => {
    expect(await readSets("hammer-curl", "reps, plannedSetId")).toEqual([
      { reps: 9, plannedSetId: 1 },
      { reps: 7, plannedSetId: 2 },
    ]);
  });

  test("resumes its workout at the same set, in the same order", () => {
    const { plan, sets } = app.select(selectActiveWorkout);
    const descriptions = plan.sets.map(({ id, itemId, isSkipped }) => {
      const { exerciseId } = plan.items.find((item) => item.id === itemId);
      const reps = sets.find((set) => set.plannedSetId === id)?.reps;
      return `${exerciseId} ${reps ?? (isSkipped ? "skipped" : "open")}`;
    });
    expect(descriptions).toEqual([
      "floor-press 10",
      "floor-press skipped",
      "floor-fly 8",
      ...Array(2).fill("floor-fly open"),
      ...Array(4).fill("squat open"),
      "floor-press open",
    ]);
  });

  test("resumes its adjusted rest", () => {
    expect(app.select(selectActiveWorkout).plan).toMatchObject({
      rest: { deadline: WRITTEN_AT + 90_000, lengthSec: 90 },
      restAdjustments: { 60: 90 },
    });
  });
});

test("a sensor count survives the migration", async () => {
  const app = await launchOn(openFixture("counting"));
  expect(app.select(selectSetValues)).toMatchObject({
    reps: 4,
    weightKg: 12.5,
    source: "sensor",
  });
});

test("the migration derives the columns of a set as a restore does", async () => {
  const [migratedSets, restoredSets] = await Promise.all(
    [await launchOn(openFixture("resting")), await launchFromBackup()].map(
      ({ sql }) => sql.all("SELECT * FROM sets"),
    ),
  );
  expect(migratedSets).toEqual(restoredSets);
});

test("a migrated database has the schema of a new one", async () => {
  const [migratedSchema, newSchema] = await Promise.all(
    [openFixture("resting"), createMemorySql()].map(async (sql) => {
      await openDatabase(sql);
      return sql.all("SELECT name, sql FROM sqlite_schema ORDER BY name");
    }),
  );
  expect(migratedSchema).toEqual(newSchema);
});

test.each([
  "ALTER TABLE sets",
  "WITH changed",
  "DROP TABLE v1_sets",
  "INSERT INTO records",
  "COMMIT",
])(
  "a migration that fails at %s leaves version 1 untouched",
  async (statement) => {
    async function readContents(sql) {
      const contents = [await sql.all("PRAGMA user_version")];
      for (const table of [
        "sqlite_schema",
        ...(await readSchemaNames(sql, "table")),
      ])
        contents.push(await sql.all(`SELECT * FROM ${table}`));
      return contents;
    }
    const connection = connectFaultySql(openFixture("counting"));
    const expectedContents = await readContents(connection);
    connection.injectFault({ kind: "error", at: statement });

    await expect(openDatabase(connection)).rejects.toThrow("Injected");

    expect(await readContents(connection)).toEqual(expectedContents);
  },
);

test("a version 1 backup lists no loss against its own migrated database", async () => {
  const app = await launchOn(openFixture("resting"));
  const { lost } = await app.pickFile(BACKUP);
  expect(new Set(Object.values(lost))).toEqual(new Set([0]));
});

test.each([
  ["sets", "reps", "ten"],
  ["sets", "reps", -1],
  ["sets", "note", null],
  ["sets", "workoutId", "missing"],
  ["plan_items", "advice", "unknown"],
])(
  "a version 1 backup with %s.%s = %j is refused as damaged",
  async (table, column, value) => {
    const backup = JSON.parse(BACKUP);
    const { columns, rows } = backup.tables[table];
    rows[0][columns.indexOf(column)] = value;
    const app = await launchOn(createMemorySql());
    await expect(app.pickFile(JSON.stringify(backup))).rejects.toThrow(
      "damagedBackup",
    );
  },
);

test.each([
  ["Chest Press (Machine)", "external", 0],
  ["Triceps Rope Pushdown", "external", 0],
  ["One-Arm Garage Curl", "dumbbell", 1],
])(
  "%s at a weight on the dial gets the load type %s with %d dumbbells",
  async (name, loadType, dumbbells) => {
    const sql = openFixture("resting");
    await sql.run(
      "UPDATE own_exercises SET name = ? WHERE name = 'Garage Curl'",
      [name],
    );
    await openDatabase(sql);
    expect(
      await sql.all(
        "SELECT loadType, dumbbells FROM custom_exercises WHERE name = ?",
        [name],
      ),
    ).toEqual([{ loadType, dumbbells }]);
  },
);

test("reading a version 1 backup can be canceled in the middle of its migration", async () => {
  const scratchSql = createMemorySql();
  async function cancelWhileMigrating() {
    if ((await readSchemaNames(scratchSql, "table")).includes("v1_sets"))
      throw new CancelledError();
  }
  const document = await decodeBackupFile(Buffer.from(BACKUP));
  await expect(
    upgradeBackup(document, async () => scratchSql, cancelWhileMigrating),
  ).rejects.toThrow(CancelledError);
});
