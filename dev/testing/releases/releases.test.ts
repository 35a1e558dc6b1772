import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { launchStore } from "../../../src/store/launch";
import { pickBackup, restore } from "../../../src/store/transfer/thunks";
import { createMemorySql, createTestServices } from "..";
import { FIXTURES_DIRECTORY, readUserData } from "./userData";

/** Keeps the fields of version 1 that the migration does not convert. version2.test.ts checks the others. */
function omitConvertedFields({
  setup,
  sets,
  livePlan,
  workouts,
  challenge,
  ...data
}) {
  const { currentDay, lastActiveAt, ...enrollment } = setup.enrollment;
  const { hasBench, ...profile } = setup.profile;
  return {
    ...data,
    workouts: workouts.map(({ challengeDay, ...workout }) => ({
      ...workout,
      programId: challengeDay && "challenge",
      programDay: challengeDay,
    })),
    dayWorkouts: [
      challenge.results.map(
        ({ workoutId, day, localDay, setCount, volumeKg }) => ({
          id: workoutId,
          programDay: day,
          localDay,
          setCount,
          volumeKg,
        }),
      ),
    ],
    sets: sets.map(({ planItemId, type, note, ...set }) => ({
      ...set,
      kind: type,
    })),
    setup: {
      profile: { ...profile, bench: hasBench ? "adjustable" : "none" },
      enrollments: [
        {
          ...enrollment,
          programId: "challenge",
          resumedAt: lastActiveAt,
          doneDays: Array.from({ length: currentDay - 1 }, (_, index) => ({
            day: index + 1,
          })),
        },
      ],
      exerciseNotes: setup.exerciseNotes,
      customDials: setup.ownDials,
      customExercises: setup.ownExercises,
      savedSwaps: setup.standingSwaps,
      templates: setup.templates.map(({ id, name }) => ({ id, name })),
    },
    activePlan: { rest: { deadline: livePlan.restDeadline } },
  };
}

describe.each(readdirSync(FIXTURES_DIRECTORY))("release %s", (version) => {
  const readFixture = (name) =>
    readFileSync(join(FIXTURES_DIRECTORY, version, name));
  // At a later time, the 12-hour rule would close the workout in progress.
  const { createdAt, version: dataVersion } = JSON.parse(
    readFixture("backup.json"),
  );
  const releasedData = JSON.parse(readFixture("expected.json"));
  const expectedData =
    dataVersion === 1 ? omitConvertedFields(releasedData) : releasedData;

  test("its database opens whole", async () => {
    const sql = createMemorySql(readFixture("database.sqlite"));
    const store = await launchStore(
      createTestServices({ connectSql: async () => sql, now: () => createdAt }),
    );

    expect(await readUserData(sql, store.getState())).toMatchObject(
      expectedData,
    );
  });

  test("its backup restores whole", async () => {
    const services = createTestServices({ now: () => createdAt });
    const store = await launchStore(services);
    services.files.offer("backup.json", readFixture("backup.json"));

    const { backup } = await store.dispatch(pickBackup());
    await store.dispatch(restore(backup));

    expect(await readUserData(services.sql, store.getState())).toMatchObject(
      expectedData,
    );
  });
});
