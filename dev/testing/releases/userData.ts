import { readChallengeReport } from "../../../src/db/challengeResults";
import { readHeadlineRecords } from "../../../src/db/reports";
import { readSets } from "../../../src/db/sets";
import type { Sql } from "../../../src/db/sql";
import { readWorkouts } from "../../../src/db/workouts";
import type { RootState } from "../../../src/store/types";
import { selectLiveWorkout } from "../../../src/store/workout/selectors";

export const FIXTURES_DIRECTORY = "dev/fixtures/releases";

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
    workouts: workouts.map(
      ({ healthSyncState, healthRecordId, ...workout }) => workout,
    ),
    sets,
    records: await readHeadlineRecords(sql),
    challenge:
      setup.enrollment && (await readChallengeReport(sql, setup.enrollment.id)),
    livePlan: selectLiveWorkout(state)?.plan,
  };
}
