import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import {
  readConsistency,
  readJournalPage,
  readJournalSpan,
  readWorkoutsPerDay,
} from "../../db/journal";
import {
  readExerciseRecords,
  readHeadlineRecords,
  readWorkoutReport,
  type WorkoutReport,
} from "../../db/reports";
import {
  readExerciseActivity,
  readExerciseOverview,
  readExerciseSpan,
  readExerciseTrend,
  readVolumeTrend,
} from "../../db/trends";
import { weekBarsOf } from "../../training/trends";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  moveWorkout,
} from "./journalThunks";
import { planNext } from "./planNext";

const exerciseId = DEFAULT_EXERCISE_ID;
const span = { from: "2026-01-01", to: "2026-01-31" };

/** A full scan of a history table or of its alias, or a search constrained by `state` alone. */
const UNBOUNDED_STEP =
  /^SCAN (workouts|sets|exercise_totals|plan_items|w|s|t|p)\b|workouts_by_day \(state=\?\)/;

type Operation = (context: JournalFixture & WorkoutReport) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  readJournalPage: ({ sql, workout }) => readJournalPage(sql, {}, workout),
  readWorkoutsPerDay: ({ sql }) => readWorkoutsPerDay(sql, span),
  readConsistency: ({ sql }) => readConsistency(sql, "2026-01-05"),
  readWorkoutReport: ({ sql, workout }) => readWorkoutReport(sql, workout.id),
  readExerciseRecords: ({ sql }) => readExerciseRecords(sql, exerciseId),
  readHeadlineRecords: ({ sql }) => readHeadlineRecords(sql),
  readVolumeTrend: ({ sql }) => readVolumeTrend(sql, weekBarsOf(span, 1)),
  readExerciseTrend: ({ sql }) =>
    readExerciseTrend(sql, { ...span, exerciseId, metric: "weight" }),
  readExerciseActivity: ({ sql }) => readExerciseActivity(sql, span),
  readExerciseSpan: ({ sql }) => readExerciseSpan(sql, exerciseId),
  readExerciseOverview: ({ sql }) =>
    readExerciseOverview(sql, { ...span, exerciseId }),
  editJournalSet: ({ dispatch, workout, sets }) =>
    dispatch(editJournalSet(workout.id, sets[0].id, createSet(5, 25))),
  addJournalSet: ({ dispatch, workout }) =>
    dispatch(addJournalSet(workout.id, exerciseId, createSet(5, 25))),
  deleteJournalSet: ({ dispatch, workout, sets }) =>
    dispatch(deleteJournalSet(workout.id, sets[0].id)),
  moveWorkout: ({ dispatch, workout }) =>
    dispatch(moveWorkout(workout.id, "2026-01-02")),
  deleteWorkout: ({ dispatch, workout }) => dispatch(deleteWorkout(workout.id)),
  planNext: ({ dispatch, workout, sets }) =>
    dispatch(planNext({ workout, sets }, "Chest")),
};

/** Returns the query plan steps of every statement that `operation` executes. */
async function explainOperation(operation: Operation) {
  const journal = await createJournalFixture();
  const workoutId = await journal.logSavedWorkout([
    createSet(10, 20),
    createSet(8, 20),
  ]);
  const report = await journal.readReport(workoutId);
  const readSpy = jest.spyOn(journal.sql, "all");
  const writeSpy = jest.spyOn(journal.sql, "run");

  await operation({ ...journal, ...report });

  const steps: string[] = [];
  for (const [statement, params] of [
    ...readSpy.mock.calls,
    ...writeSpy.mock.calls,
  ]) {
    const plan = await journal.sql.all<{ detail: string }>(
      `EXPLAIN QUERY PLAN ${statement}`,
      params,
    );
    steps.push(...plan.map(({ detail }) => detail));
  }
  return steps;
}

test.each(Object.entries(OPERATIONS))(
  "%s scans no history table",
  async (_name, operation) => {
    const steps = await explainOperation(operation);
    expect(steps).not.toEqual([]);
    expect(steps.filter((step) => UNBOUNDED_STEP.test(step))).toEqual([]);
  },
);

test("readJournalSpan takes its min() and max() from the index on localDay", async () => {
  const steps = await explainOperation(({ sql }) => readJournalSpan(sql));
  expect(
    steps.filter((step) => step.includes("COVERING INDEX workouts_by_day")),
  ).toHaveLength(2);
});
