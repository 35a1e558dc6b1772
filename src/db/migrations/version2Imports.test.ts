import { readFileSync } from "node:fs";
import { createMemorySql, createTestServices } from "../../../dev/testing";
import { importCsv } from "../../../dev/testing/importFixture";
import { launchStore } from "../../store/launch";

// Release 1.2.0 imported dev/fixtures/hevy.csv into this database.
const DATABASE = readFileSync("dev/fixtures/releases/1.2.0/database.sqlite");

let sql, app;
beforeEach(async () => {
  sql = createMemorySql(Uint8Array.from(DATABASE));
  const services = createTestServices({
    connectSql: async () => sql,
    now: () => Date.UTC(2026, 5),
  });
  app = { services, dispatch: (await launchStore(services)).dispatch };
});

test("importing a file again adds the timed set that release 1.2.0 left out", async () => {
  const plan = await importCsv(
    app,
    readFileSync("dev/fixtures/hevy.csv", "utf8"),
  );

  expect(plan).toMatchObject({ setCount: 1, duplicates: [] });
  expect(
    await sql.all(
      "SELECT name, seconds FROM sets JOIN workouts ON workouts.id = workoutId WHERE seconds IS NOT NULL",
    ),
  ).toEqual([{ name: "Pull", seconds: 60 }]);
});

test("the migration leaves no free pages in the file", async () => {
  expect(await sql.all("PRAGMA freelist_count")).toEqual([
    { freelist_count: 0 },
  ]);
});
