import { createMemorySql } from "../../../../dev/testing";
import { bodyWeights } from "./bodyWeights";

/** Each of `workouts` is [localDay, bodyWeightKg, importBatchId]. */
async function migrateWeights(profileKg, workouts) {
  const sql = createMemorySql();
  await sql.exec(`
    CREATE TABLE v1_profile AS SELECT ${profileKg} AS bodyWeightKg;
    CREATE TABLE v1_workouts (state, startedAt, localDay, bodyWeightKg, importBatchId);`);
  for (const [day, weightKg, batchId = null] of workouts) {
    await sql.run("INSERT INTO v1_workouts VALUES ('completed', ?, ?, ?, ?)", [
      Date.parse(day),
      day,
      weightKg,
      batchId,
    ]);
  }
  await sql.exec(bodyWeights.schema + bodyWeights.copyRows);
  return sql.all("SELECT * FROM body_weights");
}

test("each change of weight between workouts becomes an entry", async () => {
  expect(
    await migrateWeights(78, [
      ["2020-01-01", 80],
      ["2020-01-03", 80],
      ["2020-01-05", 78],
    ]),
  ).toEqual([
    { day: "2020-01-01", weightKg: 80 },
    { day: "2020-01-05", weightKg: 78 },
  ]);
});

test("a newer weight in the profile follows the latest workout", async () => {
  expect(await migrateWeights(75, [["2020-01-01", 80]])).toEqual([
    { day: "2020-01-01", weightKg: 80 },
    { day: "2020-01-02", weightKg: 75 },
  ]);
});

test("with only imported workouts, the profile's weight is the one entry", async () => {
  expect(await migrateWeights(75, [["2020-01-01", 80, "batch"]])).toMatchObject(
    [{ weightKg: 75 }],
  );
});

test("without a weight the log is empty", async () => {
  expect(await migrateWeights(null, [["2020-01-01", null]])).toEqual([]);
});
