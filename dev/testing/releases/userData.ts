import { readDayWorkouts } from "../../../src/db/programs/results";
import { readHeadlineRecords } from "../../../src/db/history/reports";
import { readSets } from "../../../src/db/history/sets";
import type { Sql } from "../../../src/db/sql";
import { readWorkouts } from "../../../src/db/history/workouts";
import type { RootState } from "../../../src/store/types";
import { selectActiveWorkout } from "../../../src/store/workout/selectors";
import type { Workout } from "../../../src/training/types";

export const FIXTURES_DIRECTORY = "dev/fixtures/releases";

function omitHealthFields({
  healthSyncState,
  healthRecordId,
  ...workout
}: Workout): object {
  return workout;
}

/** Returns the data that both a database and its backup hold, as the app reads it. */
export async function readUserData(
  sql: Sql,
  state: RootState,
): Promise<object> {
  const { pairedDevice, deviceLanguage, ...setup } = state.setup;
  const idRows = await sql.all<{ id: string }>("SELECT id FROM workouts");
  const workoutIds = idRows.map(({ id }) => id);
  const workouts = await readWorkouts(sql, workoutIds);
  const sets = await readSets(sql, workoutIds);
  return {
    setup,
    workouts: workouts.map(omitHealthFields),
    sets,
    records: await readHeadlineRecords(sql),
    dayWorkouts: await Promise.all(
      setup.enrollments.map(async ({ id }) =>
        (await readDayWorkouts(sql, id)).map(omitHealthFields),
      ),
    ),
    activePlan: selectActiveWorkout(state)?.plan,
  };
}
