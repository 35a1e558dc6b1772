import fc from "fast-check";
import { getExercise } from "../../../dev/testing/catalogFixture";
import {
  createSession,
  TEST_LIFTER,
} from "../../../dev/testing/trainerFixture";
import { getExerciseSteps, toWeightKey } from "../equipment/weights";
import { getAmount } from "../measures";
import { createTemplateItem } from "../templates/templates";
import { planExercise } from "./planExercise";

const DIALS = [TEST_LIFTER.dial, [2, 4, 8, 12, 16, 20], [10]];

const trainerCase = fc
  .record({
    exerciseId: fc.constantFrom("bench-press", "goblet-squat", "lateral-raise"),
    dial: fc.constantFrom(...DIALS),
    stepIndex: fc.nat(20),
    repCounts: fc.array(fc.nat(25), { minLength: 3, maxLength: 3 }),
    rpe: fc.constantFrom(null, 6, 8, 9.5),
    daysAgo: fc.constantFrom(2, 2, 2, 40, 400),
    minReps: fc.integer({ min: 1, max: 20 }),
    rangeWidth: fc.nat(5),
    isEasyDay: fc.constantFrom(false, false, false, true),
  })
  .map(
    ({
      exerciseId,
      dial,
      stepIndex,
      repCounts,
      rpe,
      daysAgo,
      minReps,
      rangeWidth,
      isEasyDay,
    }) => {
      const exercise = getExercise(exerciseId);
      const lastKg = dial[stepIndex % dial.length];
      const range = { metric: "reps", min: minReps, max: minReps + rangeWidth };
      const planned = {
        range,
        target: { metric: "reps", reps: minReps },
        weightKg: lastKg,
      };
      const sets = repCounts.map((reps) => ({
        reps,
        seconds: null,
        weightKg: lastKg,
        rpe,
        planned,
      }));
      const session = createSession("1x1", { daysAgo, sets });
      const plan = planExercise(createTemplateItem(exerciseId, 3, range), {
        exercise,
        sessions: Array(1 + (stepIndex % 4)).fill(session),
        lifter: { ...TEST_LIFTER, dial },
        isEasyDay,
      });
      const targets = plan.sets.map((set) => getAmount(set.target));
      const sum = (counts) => counts.reduce((total, count) => total + count);
      return {
        ...plan,
        targets,
        steps: getExerciseSteps(exercise, dial),
        hasFailedAttempt: repCounts.includes(0),
        weightChange: Math.sign(
          toWeightKey(plan.sets[0].weightKg) - toWeightKey(lastKg),
        ),
        repChange: Math.sign(sum(targets) - sum(repCounts)),
      };
    },
  );

const cases = fc.sample(trainerCase, { numRuns: 5000, seed: 19 });

test("every weight is a step of the dial", () => {
  const offDial = cases.filter(({ sets, steps }) =>
    sets.some((set) => !steps.includes(set.weightKg)),
  );
  expect(offDial).toEqual([]);
});

test("every target is a positive integer", () => {
  const invalid = cases
    .flatMap(({ targets }) => targets)
    .filter((target) => !Number.isInteger(target) || target < 1);
  expect(invalid).toEqual([]);
});

const isHeavier = ({ weightChange }) => weightChange > 0;
const isLighter = ({ weightChange }) => weightChange < 0;
const hasMoreReps = ({ weightChange, repChange }) =>
  weightChange === 0 && repChange > 0;
const isUnchanged = ({ weightChange, repChange }) =>
  weightChange === 0 && repChange === 0;
const isLess = ({ weightChange, repChange }) => (weightChange || repChange) < 0;

test.each([
  ["step_up", isHeavier],
  ["big_step_up", isHeavier],
  ["add_reps", hasMoreReps],
  ["felt_easy", hasMoreReps],
  ["reps_before_jump", hasMoreReps],
  ["felt_hard", isUnchanged],
  ["hold", isUnchanged],
  ["at_top", isUnchanged],
  ["easy_before_jump", isUnchanged],
  ["too_heavy", isLighter],
  ["step_back", isLess],
  ["after_break", isLess],
  ["easy_day", (change) => isLess(change) || isUnchanged(change)],
])("the reason %s is true of its plan", (reasonCode, isTrue) => {
  const matches = cases.filter(
    (entry) => entry.reasonCode === reasonCode && !entry.hasFailedAttempt,
  );
  expect(matches.length).toBeGreaterThan(0);
  expect(matches.find((entry) => !isTrue(entry))).toBeUndefined();
});
