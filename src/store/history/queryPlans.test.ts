import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
} from "../../../dev/testing/journalFixture";
import { readBodyWeights, writeBodyWeight } from "../../db/history/bodyWeights";
import { readLongestStreak, readRecap } from "../../db/history/recaps";
import { readStrengthTrend } from "../../db/history/strength";
import {
  readConsistency,
  readJournalPage,
  readLatestWorkout,
  readJournalDateRange,
  readWorkoutsPerDay,
} from "../../db/history/journal";
import { readMatchingPage } from "../../db/history/journalSearch";
import { readRecentTraining } from "../../db/history/recentTraining";
import {
  readExerciseRecords,
  readHeadlineRecords,
  readWorkoutReport,
  type WorkoutReport,
} from "../../db/history/reports";
import {
  readExerciseActivity,
  readExerciseOverview,
  readExerciseDateRange,
  readExerciseTrend,
  readVolumeTrend,
} from "../../db/history/trends";
import { getWeekBars } from "../../training/history/trends";
import {
  addJournalSet,
  deleteJournalSet,
  deleteWorkout,
  editJournalSet,
  correctWorkout,
} from "./journalThunks";
import { buildNextPlan } from "../templates/planNext";

const exerciseId = DEFAULT_EXERCISE_ID;
const dateRange = { from: "2026-01-01", to: "2026-01-31" };

/** A full scan of a history table or of its alias, or a search constrained by `state` alone. */
const UNBOUNDED_STEP =
  /^SCAN (workouts|body_weights|sets|exercise_totals|note_words|plan_items|planned_sets|w|s|t|p)\b|workouts_by_day \(state=\?\)/;

type Operation = (context: JournalFixture & WorkoutReport) => Promise<unknown>;

const OPERATIONS: Record<string, Operation> = {
  readJournalPage: ({ sql, workout }) => readJournalPage(sql, {}, workout),
  readMatchingPage: ({ sql }) =>
    readMatchingPage(
      sql,
      {
        titleKeys: ["{}"],
        exerciseIds: [exerciseId],
        noteSubstrings: [["sore"]],
      },
      null,
    ),
  readRecentTraining: ({ sql, workout }) =>
    readRecentTraining(sql, workout.startedAt),
  readLatestWorkout: ({ sql, workout }) =>
    readLatestWorkout(sql, workout.startedAt),
  readWorkoutsPerDay: ({ sql }) => readWorkoutsPerDay(sql, dateRange),
  readConsistency: ({ sql }) => readConsistency(sql, "2026-01-05"),
  readWorkoutReport: ({ sql, workout }) => readWorkoutReport(sql, workout.id),
  readExerciseRecords: ({ sql }) => readExerciseRecords(sql, exerciseId),
  readHeadlineRecords: ({ sql }) => readHeadlineRecords(sql),
  readVolumeTrend: ({ sql }) => readVolumeTrend(sql, getWeekBars(dateRange, 1)),
  readExerciseTrend: ({ sql }) =>
    readExerciseTrend(sql, { ...dateRange, exerciseId, metric: "weight" }),
  readExerciseActivity: ({ sql }) => readExerciseActivity(sql, dateRange),
  readExerciseDateRange: ({ sql }) => readExerciseDateRange(sql, exerciseId),
  readExerciseOverview: ({ sql }) =>
    readExerciseOverview(sql, { ...dateRange, exerciseId }),
  readStrengthTrend: ({ sql }) => readStrengthTrend(sql, dateRange),
  readRecap: ({ sql }) =>
    readRecap(sql, { dateRange, comparisonRange: dateRange }),
  readLongestStreak: ({ sql }) => readLongestStreak(sql, "2026-01-05"),
  readBodyWeights: ({ sql }) => readBodyWeights(sql, dateRange),
  writeBodyWeight: ({ sql }) =>
    writeBodyWeight(sql, { day: dateRange.from, weightKg: 80 }),
  editJournalSet: ({ dispatch, workout, sets }) =>
    dispatch(editJournalSet(workout.id, sets[0].id, createSet(5, 25))),
  addJournalSet: ({ dispatch, workout }) =>
    dispatch(addJournalSet(workout.id, exerciseId, createSet(5, 25))),
  deleteJournalSet: ({ dispatch, workout, sets }) =>
    dispatch(deleteJournalSet(workout.id, sets[0].id)),
  correctWorkout: ({ dispatch, workout }) =>
    dispatch(correctWorkout(workout.id, { day: "2026-01-02" })),
  deleteWorkout: ({ dispatch, workout }) => dispatch(deleteWorkout(workout.id)),
  buildNextPlan: ({ dispatch, workout }) => dispatch(buildNextPlan(workout.id)),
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

test("readJournalDateRange takes its min() and max() from the index on localDay", async () => {
  const steps = await explainOperation(({ sql }) => readJournalDateRange(sql));
  expect(
    steps.filter((step) => step.includes("COVERING INDEX workouts_by_day")),
  ).toHaveLength(2);
});
