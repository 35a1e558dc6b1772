import { readFileSync } from "node:fs";
import { createMemorySql } from "../../../dev/testing";
import { getDayState } from "../../training/programs/enrollment";
import { openDatabase } from "../database";
import { readCurrentEnrollments } from "../programs/enrollments";

/** Migrates the 1.2.0 fixture, in which day 1 is done, after running `script` on it. */
async function migrateEnrollment(script) {
  const sql = createMemorySql(
    readFileSync("dev/fixtures/releases/1.2.0/database.sqlite"),
  );
  await sql.exec(script);
  await openDatabase(sql);
  return (await readCurrentEnrollments(sql))[0];
}

test("a version 1 day whose workout was deleted becomes available", async () => {
  const enrollment = await migrateEnrollment(`
    UPDATE enrollments SET currentDay = 3;
    INSERT INTO challenge_results SELECT id, 2, NULL, '2026-01-07', 60, 1, 100 FROM enrollments;`);
  expect([1, 2, 3].map((day) => getDayState(enrollment, day))).toEqual([
    "done",
    "available",
    "locked",
  ]);
});

test("a completed version 1 challenge stays completed without its workouts", async () => {
  const enrollment = await migrateEnrollment(
    "UPDATE enrollments SET currentDay = 18, status = 'completed'",
  );
  expect(enrollment).toMatchObject({
    programId: "challenge",
    status: "completed",
  });
});
