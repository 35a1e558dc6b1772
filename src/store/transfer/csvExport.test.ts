import fc from "fast-check";
import Papa from "papaparse";
import { launchTestApp } from "../../../dev/testing";
import { readCsvFixture } from "../../../dev/testing/csvFixtures";
import { importCsv, queryValues } from "../../../dev/testing/importFixture";
import {
  createJournalFixture,
  createSet,
  createTimedSet,
} from "../../../dev/testing/journalFixture";
import { WEIGHT_KG } from "../../training/limits";
import { editJournalSet } from "../history/journalThunks";
import { noteWorkout } from "../history/notes";
import { shareCsv } from "./thunks";

async function exportCsv(app, decimalComma) {
  await app.dispatch(shareCsv(decimalComma));
  return app.services.files.shared.at(-1).content;
}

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
            readCsvFixture("strong").replace(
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
          const history = `SELECT startedAt, endedAt, workouts.note AS remark, reps, weightKey, kind, rpe, sets.note, custom_exercises.name
          FROM workouts JOIN sets ON workoutId = workouts.id
          LEFT JOIN custom_exercises ON custom_exercises.id = exerciseId ORDER BY startedAt, sequence`;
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
    const { setCount } = await importCsv(source, readCsvFixture("strong"));
    await source.queryRows(`UPDATE sets SET ${assignment}`);
    const target = await launchTestApp();
    const plan = await importCsv(target, await exportCsv(source, false));
    expect(plan.setCount).toBe(setCount);
  });

  test.each([false, true])(
    "carries every kind of set and load to another phone (decimal comma: %s)",
    async (decimalComma) => {
      const source = await createJournalFixture();
      await source.addExercise("side-hold", {
        metric: "duration",
        perSide: true,
      });
      await source.addExercise("band-dip", { loadType: "assisted" });
      await source.addExercise("light-cable", { loadType: "external" });
      await source.addExercise("one-hand-lift", {
        loadType: "dumbbell",
        dumbbells: 1,
      });
      await source.enterWorkout("2026-01-02", [
        { ...createSet(12, 5), kind: "warmup" },
        { ...createSet(10, 20), rpe: 8.5, supersetId: 1 },
        { ...createTimedSet(45, 0, "side-hold"), supersetId: 1 },
        createTimedSet(0, 0, "side-hold"),
        { ...createSet(8, 10), kind: "drop" },
        createSet(6, 30, "band-dip"),
        createSet(15, 7, "light-cable"),
        createSet(15, 5, "one-hand-lift"),
      ]);
      const target = await launchTestApp();

      await importCsv(target, await exportCsv(source, decimalComma));

      const query = `SELECT kind, reps, seconds, weightKg, rpe, supersetId, note,
        name, metric, loadType, dumbbells, perSide
      FROM sets LEFT JOIN custom_exercises AS e ON e.id = exerciseId ORDER BY sequence`;
      expect(await target.queryRows(query)).toEqual(
        await source.queryRows(query),
      );
    },
  );

  /** Exports the Strong fixture after running `statement` on it. */
  async function exportEdited(statement, units = "kg") {
    const app = await launchTestApp({ units });
    await importCsv(app, readCsvFixture("strong"));
    await app.queryRows(statement);
    return exportCsv(app, false);
  }

  test.each([
    ["5/3/1", ",'5/3/1,"],
    ["8/10", ",'8/10,"],
    ["May 5", ",'May 5,"],
    ["Day 1", ",Day 1,"],
    ["a;=1+1", ',"a;=1+1",'],
  ])("writes the note %s as %s, and reads it back", async (note, expected) => {
    const csv = await exportEdited(`UPDATE sets SET note = '${note}'`);
    const target = await launchTestApp();
    await importCsv(target, csv);

    expect(csv).toContain(expected);
    expect(await queryValues(target, "SELECT DISTINCT note FROM sets")).toEqual(
      [note],
    );
  });

  test.each([61.23492, 61.23])("writes %d kg as 135 lb", async (weightKg) => {
    const csv = await exportEdited(
      `UPDATE sets SET weightKg = ${weightKg}`,
      "lb",
    );
    expect(csv).toContain(",135,lb,");
  });

  test("leaves an unknown duration empty", async () => {
    const app = await launchTestApp();
    await importCsv(app, readCsvFixture("fitnotes"));
    const { data } = Papa.parse(await exportCsv(app, false), { header: true });
    expect(data[0]["Duration (sec)"]).toBe("");
  });

  test.each(["1969-12-31", "0008-06-01"])(
    "can be imported with a workout dated %s",
    async (day) => {
      const csv = await exportEdited(
        `UPDATE workouts SET startedAt = ${Date.parse(day)}, utcOffsetMin = 0 WHERE rowid = 1`,
      );
      expect((await importCsv(await launchTestApp(), csv)).days).toContain(day);
    },
  );

  test("is not offered as an empty file", async () => {
    const app = await launchTestApp();
    expect(await app.dispatch(shareCsv(false))).toBe(false);
    expect(app.services.files.shared).toEqual([]);
  });
});
