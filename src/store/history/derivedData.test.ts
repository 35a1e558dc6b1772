import fc from "fast-check";
import {
  createJournalFixture,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import { addDays, toLocalDay } from "../../training/dates";
import type { LoggedSet, PersonalRecord, Workout } from "../../training/types";
import { groupBy, sumBy } from "../../utils/collections";
import { selectExerciseGetter } from "../profile/selectors";
import { discardWorkout } from "../workout/lifecycleThunks";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  logPastWorkout,
  correctWorkout,
  restoreJournalSet,
} from "./journalThunks";
import { noteWorkout } from "./notes";

// The expected values are recomputed from the `sets` table alone, in exact
// pounds, with none of the app's record or total functions.

const KG_PER_LB = 0.45359237;
const ASSISTED_ID = "assisted-dip";

// Few distinct values, so that ties such as 10 × 10 lb and 8 × 12.5 lb are frequent.
const setArbitrary = fc
  .record({
    exerciseId: fc.constantFrom("floor-press", "squat", ASSISTED_ID),
    reps: fc.constantFrom(0, 1, 4, 5, 8, 10),
    seconds: fc.constantFrom(null, null, null, null, 0, 30, 45),
    weightKg: fc.constantFrom(0, 10, 12.5, 20, 25).map((lb) => lb * KG_PER_LB),
    kind: fc.constantFrom("working", "working", "warmup", "drop"),
  })
  .map((set) => ({
    ...set,
    reps: set.seconds === null ? set.reps : 0,
    rpe: null,
    supersetId: null,
  }));

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    "save",
    "discard",
    "logPast",
    "editSet",
    "addSet",
    "deleteSet",
    "deleteAndRestoreSet",
    "correctWorkout",
    "noteWorkout",
    "deleteWorkout",
  ),
  sets: fc.array(setArbitrary, { minLength: 1, maxLength: 4 }),
  note: fc.constantFrom("", "slow", "tight"),
  targetIndex: fc.nat(),
  daysAgo: fc.integer({ min: 1, max: 4 }),
});

type Operation =
  typeof operationArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function readSetsInOrder({ sql }: JournalFixture) {
  return sql.all<LoggedSet>(
    `SELECT sets.* FROM sets JOIN workouts ON workouts.id = workoutId
     ORDER BY startedAt, workoutId, sequence`,
  );
}

async function applyOperation(
  journal: JournalFixture,
  { kind, sets, note, targetIndex, daysAgo }: Operation,
) {
  const { dispatch, services } = journal;
  const day = addDays(toLocalDay(services.now()), -daysAgo);
  const storedSets = await readSetsInOrder(journal);
  const target = storedSets[targetIndex % storedSets.length];
  if (kind === "save" || !target) return journal.logSavedWorkout(sets);

  switch (kind) {
    case "discard":
      await journal.logActiveWorkout(sets);
      return dispatch(discardWorkout());
    case "logPast":
      return dispatch(
        logPastWorkout({
          id: services.newId(),
          day,
          hour: 18,
          minutes: 45,
          sets: sets.map((set) => ({ ...set, id: services.newId() })),
        }),
      );
    case "editSet":
      return dispatch(editJournalSet(target.workoutId, target.id, sets[0]));
    case "addSet":
      return dispatch(
        addJournalSet(target.workoutId, sets[0].exerciseId, sets[0]),
      );
    case "deleteSet":
      return dispatch(deleteJournalSet(target.workoutId, target.id));
    case "deleteAndRestoreSet":
      await dispatch(deleteJournalSet(target.workoutId, target.id));
      return dispatch(restoreJournalSet(target));
    case "correctWorkout":
      return dispatch(correctWorkout(target.workoutId, { day }));
    case "noteWorkout":
      return dispatch(noteWorkout(target.workoutId, note));
    case "deleteWorkout":
      return dispatch(deleteWorkout(target.workoutId));
  }
}

/** Runs `assertInvariant` after every operation of seeded random sequences. */
function checkInvariant(
  assertInvariant: (journal: JournalFixture) => Promise<void>,
) {
  const sequenceArbitrary = fc.array(operationArbitrary, {
    maxLength: 25,
    size: "max",
  });
  return fc.assert(
    fc.asyncProperty(sequenceArbitrary, async (operations) => {
      const journal = await createJournalFixture({
        units: "lb",
        bodyWeightKg: 84,
      });
      await journal.addExercise(ASSISTED_ID, { loadType: "assisted" });
      for (const operation of operations) {
        await applyOperation(journal, operation);
        await assertInvariant(journal);
      }
    }),
    { seed: 5, numRuns: 40, includeErrorInReport: true },
  );
}

function getWeightLb(set: LoggedSet) {
  return Math.round((set.weightKg / KG_PER_LB) * 2) / 2;
}

function findFirstMaximum(
  sets: LoggedSet[],
  getScore: (set: LoggedSet) => number,
) {
  return sets.reduce((best, set) =>
    getScore(set) > getScore(best) ? set : best,
  );
}

/** Returns "kind setId value" for every record. */
function recomputeRecords(allSets: LoggedSet[]) {
  const records: string[] = [];
  const countedSets = allSets.filter(
    (set) => set.kind === "working" && (set.reps > 0 || set.seconds > 0),
  );
  for (const [exerciseId, exerciseSets] of groupBy(
    countedSets,
    (set) => set.exerciseId,
  )) {
    const holds = exerciseSets.filter((set) => set.seconds > 0);
    for (const holdsAtWeight of groupBy(holds, getWeightLb).values()) {
      const longest = findFirstMaximum(holdsAtWeight, (set) => set.seconds);
      records.push(`max_duration_at_weight ${longest.id} ${longest.seconds}`);
    }
    const sets = exerciseSets.filter((set) => set.reps > 0);
    if (sets.length === 0) continue;
    for (const setsAtWeight of groupBy(sets, getWeightLb).values()) {
      const mostReps = findFirstMaximum(setsAtWeight, (set) => set.reps);
      records.push(`max_reps_at_weight ${mostReps.id} ${mostReps.reps}`);
    }
    if (exerciseId === ASSISTED_ID) {
      const lightest = findFirstMaximum(sets, (set) => -getWeightLb(set));
      records.push(`min_assistance ${lightest.id} ${lightest.weightKg}`);
      continue;
    }
    const heaviest = findFirstMaximum(sets, getWeightLb);
    if (heaviest.weightKg === 0) continue;
    const largest = findFirstMaximum(
      sets,
      (set) => set.reps * getWeightLb(set),
    );
    records.push(
      `max_weight ${heaviest.id} ${heaviest.weightKg}`,
      `max_volume ${largest.id} ${largest.reps * largest.weightKg}`,
    );
  }
  return records;
}

function recomputeTotals(sets: LoggedSet[]) {
  return {
    setCount: sets.length,
    repCount: sumBy(sets, (set) => set.reps),
    volumeKg: expect.closeTo(
      sumBy(sets, (set) =>
        set.exerciseId === ASSISTED_ID ? 0 : set.reps * set.weightKg,
      ),
      6,
    ),
  };
}

test("stored records equal a recomputation after any sequence of operations", () =>
  checkInvariant(async (journal) => {
    const stored = await journal.sql.all<PersonalRecord>(
      "SELECT * FROM records",
    );
    const actual = stored.map(
      ({ kind, setId, value }) => `${kind} ${setId} ${value}`,
    );
    const expected = recomputeRecords(await readSetsInOrder(journal));
    expect(actual.sort()).toEqual(expected.sort());
  }));

test("stored workout totals equal a recomputation after any sequence of operations", () =>
  checkInvariant(async (journal) => {
    const allSets = await readSetsInOrder(journal);
    for (const workout of await journal.sql.all<Workout>(
      "SELECT * FROM workouts",
    )) {
      const sets = allSets.filter((set) => set.workoutId === workout.id);
      const calories = sumBy(sets, (set) => {
        const { secondsPerRep, caloriesPerRepFactor } = journal.select(
          selectExerciseGetter,
        )(set.exerciseId);
        return (
          (set.reps + (set.seconds ?? 0) / secondsPerRep) *
          caloriesPerRepFactor *
          (84 / 70)
        );
      });
      expect(workout).toMatchObject({
        ...recomputeTotals(sets),
        caloriesEst: expect.closeTo(calories, 6),
      });
    }
  }));

test("stored chart totals equal a recomputation after any sequence of operations", () =>
  checkInvariant(async ({ sql }) => {
    const actual = await sql.all(`
      SELECT workoutId, exerciseId, startedAt, localDay, workingSetCount, countedSetCount,
        bestReps, bestSeconds, bestWeightKg,
        round(volumeKg, 4) AS volumeKg, round(bestOneRepMaxKg, 4) AS bestOneRepMaxKg
      FROM exercise_totals ORDER BY workoutId, exerciseId`);
    const expected = await sql.all(`
      WITH marked AS (
        SELECT *, kind = 'working' AND coalesce(seconds, reps) > 0 AS isCounted,
          iif(exerciseId = '${ASSISTED_ID}', -1, 1) AS sign FROM sets)
      SELECT workoutId, exerciseId, startedAt, localDay,
        sum(kind = 'working') AS workingSetCount, sum(isCounted) AS countedSetCount,
        max(reps) FILTER (WHERE isCounted AND reps > 0) AS bestReps,
        max(seconds) FILTER (WHERE isCounted) AS bestSeconds,
        0 + abs(max(sign * weightKg) FILTER (WHERE isCounted)) AS bestWeightKg,
        round(total(reps * weightKg) FILTER (WHERE sign > 0), 4) AS volumeKg,
        round(max(weightKg * iif(reps = 1, 1, 1 + reps / 30.0))
          FILTER (WHERE isCounted AND reps > 0 AND sign > 0), 4) AS bestOneRepMaxKg
      FROM marked JOIN workouts ON workouts.id = workoutId
      GROUP BY workoutId, exerciseId ORDER BY workoutId, exerciseId`);
    expect(actual).toEqual(expected);
  }));

test("stored note words equal the notes after any sequence of operations", () =>
  checkInvariant(async ({ sql }) => {
    const actual = await sql.all(
      "SELECT workoutId, startedAt, trim(words) AS note FROM note_words ORDER BY 1",
    );
    const expected = await sql.all(
      "SELECT id AS workoutId, startedAt, note FROM workouts WHERE note <> '' ORDER BY 1",
    );
    expect(actual).toEqual(expected);
  }));
