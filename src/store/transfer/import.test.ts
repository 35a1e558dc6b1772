import { readFileSync } from "node:fs";
import fc from "fast-check";
import Papa from "papaparse";
import { launchTestApp } from "../../../dev/testing";
import { LANGUAGES } from "../../catalog/types";
import { DAY, localDayAt } from "../../training/dates";
import { WEIGHT_KG } from "../../training/limits";
import { trainerItem } from "../../training/templates";
import {
  MAX_FILE_BYTES,
  MAX_HISTORY_BYTES,
  MAX_SET_COUNT,
} from "../../transfer/limits";
import { problemMessage } from "../../transfer/problemMessage";
import {
  deleteJournalSet,
  editJournalSet,
  moveWorkout,
} from "../progress/journalThunks";
import { noteWorkout } from "../progress/notes";
import { saveExerciseNote } from "../setup/thunks";
import { loadSuggestions } from "../workout/outline";
import {
  inspectImport,
  pickImport,
  runImport,
  shareCsv,
  undoImport,
} from "./thunks";

const fixture = (name) => readFileSync(`dev/fixtures/${name}.csv`, "utf8");

async function queryValues(app, query) {
  return (await app.queryRows(query)).flatMap(Object.values);
}

function pickCsv(app, content) {
  app.services.files.offer("log.csv", content);
  return app.dispatch(pickImport());
}

async function importCsv(app, content, choicesByName = {}) {
  const draft = await pickCsv(app, content);
  const choices = draft.choices.map((choice) => ({
    ...choice,
    ...choicesByName[choice.exercise.name],
  }));
  return app.dispatch(runImport({ ...draft, choices, units: "kg" }));
}

async function exportCsv(app, decimalComma) {
  await app.dispatch(shareCsv(decimalComma));
  return app.services.files.shared.at(-1).content;
}

test("an import keeps other equipment apart, builds records and queues no health work", async () => {
  const app = await launchTestApp({ healthSync: true });
  await importCsv(app, fixture("strong").replace("W,10.0", "W,40.0"));

  expect(
    await queryValues(app, "SELECT name FROM own_exercises ORDER BY 1"),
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
  const day = localDayAt(app.services.now() - DAY);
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

  test("does not affect the suggested weight", async () => {
    const outline = await app.loadOutline([trainerItem("floor-press")]);
    expect(await app.dispatch(loadSuggestions(outline))).toMatchObject([
      { weightKg: 12.5 },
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
  const draft = await pickCsv(app, fixture("strong"));
  await expect(app.dispatch(runImport(draft))).rejects.toThrow("unitNeeded");
  await app.dispatch(runImport({ ...draft, units: "lb" }));
  expect(await queryValues(app, "SELECT max(weightKg) FROM sets")).toEqual([
    30 * 0.45359237,
  ]);
});

test("assistance counts as bodyweight, and is kept as a note", async () => {
  const app = await launchTestApp();
  await importCsv(app, fixture("fitnotes").replace("Abs,0.0", "Abs,-15"));
  expect(
    await app.queryRows("SELECT weightKg, note FROM sets WHERE reps = 120"),
  ).toEqual([{ weightKg: 0, note: "-15 kg" }]);
});

test.each([
  [
    "Strong",
    fixture("strong").replace(",1,22.5,", ",D,22.5,"),
    "Dropsatz · RPE 8",
  ],
  ["Hevy", fixture("hevy"), "Bis zum Muskelversagen"],
])(
  "a set type from %s is kept in the note, in the user's language",
  async (_tracker, content, expectedNote) => {
    const app = await launchTestApp({ language: "de" });
    await importCsv(app, content);
    expect(
      await queryValues(
        app,
        "SELECT note FROM sets WHERE type = 'working' AND note <> ''",
      ),
    ).toEqual([expectedNote]);
  },
);

test("an import reports its progress up to 1", async () => {
  const app = await launchTestApp();
  const onProgress = jest.fn();
  await app.dispatch(
    runImport(await pickCsv(app, fixture("hevy")), onProgress),
  );
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

test("a double tap, or the same file again after edits, adds nothing", async () => {
  const app = await launchTestApp();
  const draft = await pickCsv(app, fixture("hevy"));
  await Promise.all([1, 2].map(() => app.dispatch(runImport(draft))));
  const [set] = await app.queryRows("SELECT * FROM sets");
  await app.dispatch(deleteJournalSet(set.workoutId, set.id));
  await app.dispatch(moveWorkout(set.workoutId, "2024-02-05"));

  expect(await importCsv(app, fixture("hevy"))).toMatchObject({
    setCount: 0,
    knownCount: 2,
  });
  expect(await app.queryRows("SELECT * FROM sets")).toHaveLength(3);
  expect(await app.queryRows("SELECT * FROM import_batches")).toHaveLength(1);
});

test("a copy that lost its seconds in a spreadsheet adds nothing", async () => {
  const app = await launchTestApp();
  await importCsv(app, fixture("strong"));
  const saved = fixture("strong").replace(
    /2024-01-(..) (..:..):../g,
    "$1.01.24 $2",
  );
  expect((await importCsv(app, saved)).setCount).toBe(0);
});

test("a later export adds only what is new, as matched before, and can be undone alone", async () => {
  const app = await launchTestApp({ healthSync: true });
  await importCsv(app, fixture("fitnotes"), {
    "Dumbbell Curl": { exerciseId: "hammer-curl", halved: true },
  });
  const state = () =>
    Promise.all(
      ["workouts", "sets", "records", "exercise_totals", "own_exercises"].map(
        (table) => app.queryRows(`SELECT * FROM ${table}`),
      ),
    );
  const before = await state();

  await importCsv(
    app,
    `${fixture("fitnotes")}2024-03-20,Crunches,Abs,0,kgs,33,,,,\n2024-03-25,Dumbbell Curl,Biceps,30,kgs,34,,,,`,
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
    edited: [],
  });
  await app.dispatch(undoImport(later));
  expect(await state()).toEqual(before);
});

test("undo names edited workouts, and keeps an exercise that the user has used since", async () => {
  const app = await launchTestApp();
  await importCsv(app, fixture("strong"));
  const [legs] = await app.queryRows(
    "SELECT * FROM workouts WHERE name = 'Legs'",
  );
  const [squat] = await queryValues(
    app,
    "SELECT id FROM own_exercises WHERE name = 'Squat'",
  );
  await app.dispatch(noteWorkout(legs.id, "Knee hurt"));
  await app.dispatch(saveExerciseNote(squat, "Heels raised"));

  expect(await app.dispatch(inspectImport(legs.importBatchId))).toMatchObject({
    workoutCount: 2,
    setCount: 8,
    edited: [{ name: "Legs" }],
  });
  await app.dispatch(undoImport(legs.importBatchId));
  expect(await queryValues(app, "SELECT name FROM own_exercises")).toEqual([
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
  await expect(importCsv(app, fixture("strong"))).rejects.toThrow("disk full");
  expect(
    await app.queryRows(
      "SELECT id FROM workouts UNION SELECT id FROM own_exercises UNION SELECT id FROM import_batches",
    ),
  ).toEqual([]);
});

test.each([
  ["notUtf8", Buffer.from(fixture("hevy").replace("Pull", "Rücken"), "latin1")],
  ["notUtf8", Buffer.from(`\uFEFF${fixture("hevy")}`, "utf16le")],
  ["emptyFile", " \n"],
  ["missingColumn", fixture("hevy").replace("weight_kg", "load")],
  ["ambiguousDate", fixture("fitnotes").replace(/2024-03-../g, "01/02/2024")],
])("%s has its own message in each language", async (code, content) => {
  const app = await launchTestApp();
  const { problem } = await pickCsv(app, content).catch((error) => error);
  const messages = LANGUAGES.map((language) =>
    problemMessage(problem, language),
  );
  expect(problem.code).toBe(code);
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
  await importCsv(app, fixture("strong"));
  await app.queryRows(
    `UPDATE workouts SET setCount = ${MAX_SET_COUNT} WHERE rowid = 1`,
  );
  const { problem } = await importCsv(app, fixture("hevy")).catch(
    (error) => error,
  );
  expect(problemMessage(problem, "en")).toContain("past 200,000 sets");
});

test.each(["Notes", "Workout Notes"])(
  "an import whose %s column takes the history past MAX_HISTORY_BYTES is rolled back",
  async (noteColumn) => {
    // JSON escapes U+0001 as six bytes, so each note takes 60% of the limit.
    const note = "\u0001".repeat(MAX_HISTORY_BYTES / 10);
    const createCsv = (day) =>
      `Date,Workout Name,Exercise Name,Set Order,Weight,Reps,${noteColumn}\n` +
      `${day} 18:00:00,Push,Bench Press (Dumbbell),1,20,10,${note}`;
    const app = await launchTestApp();
    await importCsv(app, createCsv("2024-01-08"));

    const { problem } = await importCsv(app, createCsv("2024-01-10")).catch(
      (error) => error,
    );

    expect(problemMessage(problem, "en")).toMatch(/or 45\sMB/);
    expect(await queryValues(app, "SELECT localDay FROM workouts")).toEqual([
      "2024-01-08",
    ]);
  },
);

describe("the CSV export", () => {
  const awkward = fc
    .array(
      fc.constantFrom(
        "=1+1",
        "+",
        "-",
        "@",
        "'",
        '"',
        ",",
        ";",
        "\n",
        "\\n",
        "é",
        "💪",
        "a b",
      ),
      { minLength: 1, maxLength: 5 },
    )
    .map((parts) => `${parts.join("")}x`.trim());

  test("holds no formula, adds nothing at home, and moves whole to another phone", () =>
    fc.assert(
      fc.asyncProperty(
        awkward,
        awkward,
        fc.boolean(),
        fc.constantFrom("kg", "lb"),
        async (name, note, decimalComma, units) => {
          const home = await launchTestApp({ units });
          await importCsv(
            home,
            fixture("strong").replace(
              '"Garage special"',
              Papa.unparse([[name]]),
            ),
          );
          const [set] = await home.queryRows("SELECT * FROM sets");
          await home.dispatch(noteWorkout(set.workoutId, note));
          await home.dispatch(
            editJournalSet(set.workoutId, set.id, { ...set, reps: 0 }),
          );
          const csv = await exportCsv(home, decimalComma);

          const cells = Papa.parse(csv, {
            delimiter: decimalComma ? ";" : ",",
          }).data.flat();
          expect(
            cells.filter((cell) => /^\s*[=+@]|^-(?!\d+$)/.test(cell)),
          ).toEqual([]);
          expect((await importCsv(home, csv)).setCount).toBe(0);

          const other = await launchTestApp({ units });
          await importCsv(other, csv);
          const history = `SELECT startedAt, endedAt, workouts.note AS remark, reps, weightKey, type, sets.note, own_exercises.name
          FROM workouts JOIN sets ON workoutId = workouts.id
          LEFT JOIN own_exercises ON own_exercises.id = exerciseId ORDER BY startedAt, sequence`;
          expect(await other.queryRows(history)).toEqual(
            await home.queryRows(history),
          );
          expect(await exportCsv(other, decimalComma)).toBe(csv);
        },
      ),
      { seed: 8, numRuns: 20, examples: [["=1+1", "'=A1", false, "lb"]] },
    ));

  test.each([
    ["the maximum weight, written in pounds", `weightKg = ${WEIGHT_KG.max}`],
    ["an unknown exercise id", "exerciseId = 'future-press'"],
  ])("can be imported when its sets have %s", async (_name, assignment) => {
    const source = await launchTestApp({ units: "lb" });
    const { setCount } = await importCsv(source, fixture("strong"));
    await source.queryRows(`UPDATE sets SET ${assignment}`);
    const target = await launchTestApp();
    const plan = await importCsv(target, await exportCsv(source, false));
    expect(plan.setCount).toBe(setCount);
  });

  test("is not offered as an empty file", async () => {
    const app = await launchTestApp();
    expect(await app.dispatch(shareCsv(false))).toBe(false);
    expect(app.services.files.shared).toEqual([]);
  });
});
