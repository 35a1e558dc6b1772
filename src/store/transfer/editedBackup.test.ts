import fc from "fast-check";
import { launchTestApp } from "../../../dev/testing";
import {
  queryNames,
  readAllTables,
  exportBackup,
  restoreFile,
  launchUsedApp,
} from "../../../dev/testing/backupFixture";
import { getColumnNames, TABLE_NAMES } from "../../transfer/backup/tables";
import { saveExerciseNote } from "../profile/thunks";
import { selectCurrentSet } from "../workout/selectors";

function editBackup(text, edit) {
  const backup = JSON.parse(text);
  edit(backup.tables, backup);
  return JSON.stringify(backup);
}

function createCellEdit(table, column, value) {
  return (text) =>
    editBackup(text, (tables) => {
      tables[table].rows[0][tables[table].columns.indexOf(column)] = value;
    });
}

test("restore keeps a set whose exercise is not in this release's catalog", async () => {
  const app = await launchUsedApp();
  const backup = await exportBackup(app);
  await restoreFile(
    app,
    createCellEdit("sets", "exerciseId", "future-press")(backup),
  );
  expect(
    await queryNames(app, "SELECT exerciseId AS name FROM sets"),
  ).toContain("future-press");
});

test.each([
  ["notBackup", () => "Date,Exercise"],
  ["unreadableBackup", (text) => text.slice(0, -200)],
  ["newerBackup", (text) => editBackup(text, (_, backup) => backup.version++)],
  ["sets 1 reps", createCellEdit("sets", "reps", "ten")],
  ["sets 1 exerciseId", createCellEdit("sets", "exerciseId", "")],
  ["sets 1 workoutId", createCellEdit("sets", "workoutId", "nothing")],
  [
    "sets 2 id",
    (text) => editBackup(text, ({ sets }) => sets.rows.unshift(sets.rows[0])),
  ],
  ["workouts 1 localDay", createCellEdit("workouts", "localDay", "2024-02-31")],
  ["workouts 1 state", createCellEdit("workouts", "state", "paused")],
  ["profile", (text) => editBackup(text, ({ profile }) => profile.rows.pop())],
  [
    "templates",
    (text) => editBackup(text, (tables) => delete tables.templates),
  ],
  [/damagedBackup.*CHECK/, createCellEdit("workouts", "endedAt", 0)],
  [
    /damagedBackup.*done_days/,
    createCellEdit("done_days", "workoutId", "missing"),
  ],
  [/damagedBackup.*done_days/, createCellEdit("done_days", "day", 19)],
])("a file refused with %s changes nothing", async (cause, damage) => {
  const app = await launchUsedApp();
  const backup = await exportBackup(app);
  await app.dispatch(saveExerciseNote("squat", "Written since"));
  const before = await readAllTables(app);
  await expect(restoreFile(app, damage(backup))).rejects.toThrow(cause);
  expect(await readAllTables(app)).toEqual(before);
});

test("whichever value is edited, the file is refused or the app still starts", async () => {
  const backup = await exportBackup(await launchUsedApp({ isTraining: true }));
  const cells = TABLE_NAMES.flatMap((table) =>
    getColumnNames(table).map((column) => [table, column]),
  );
  const values = [null, "", "x", "__proto__", -1, 0, 0.5, 7, 9e15, 1e300, []];
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...cells),
      fc.constantFrom(...values),
      async ([table, column], value) => {
        const app = await launchTestApp();
        try {
          await restoreFile(app, createCellEdit(table, column, value)(backup));
        } catch (error) {
          expect(error).toMatchObject({ details: { code: "damagedBackup" } });
          return;
        }
        await app.relaunch();
        expect(app.select(({ setup }) => setup.profile)).not.toBeNull();
        expect(() => app.select(selectCurrentSet)).not.toThrow();
      },
    ),
    { seed: 8, numRuns: 200, examples: [[["sets", "weightKg"], 1e300]] },
  );
});
