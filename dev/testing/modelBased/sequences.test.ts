import fc from "fast-check";
import { HOUR, MINUTE, SECOND } from "../../../src/training/dates";
import { sequenceArbitrary } from "./arbitraries";
import { runSequence } from "./runSequence";

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SEED ?? 1);
const TIMEOUT_MS = MINUTE + SEQUENCE_COUNT * SECOND;

/** Random sequences rarely save a program's final day. */
const FINAL_DAY_SEQUENCE = {
  profile: {},
  initialChallengeDay: 18,
  steps: [1, 2, 3, 4, 5, 6].flatMap((seed) =>
    ["startWorkout", "completeSet", "saveWorkout"].map((name) => ({
      clockDeltaMs: MINUTE,
      commandNames: [name],
      seed,
      fault: null,
    })),
  ),
};

/** Nor do they often let a workout expire with sensed reps that were not logged. */
const UNLOGGED_SET_SEQUENCE = {
  profile: { dumbbellModel: "connected" },
  initialChallengeDay: null,
  steps: [1, 2, 3, 4, 5, 6].flatMap((seed) =>
    ["startWorkout", "emitReps", "suspendAndResume"].map((name) => ({
      clockDeltaMs: name === "suspendAndResume" ? 13 * HOUR : MINUTE,
      commandNames: [name],
      seed,
      fault: null,
    })),
  ),
};

function listStates({ workouts, enrollments }) {
  return [
    ...enrollments.map(({ status }) => `enrollment ${status}`),
    ...workouts.map(({ state }) => `workout ${state}`),
    ...workouts.flatMap(({ sets }) =>
      sets.flatMap(({ source, kind, seconds }) => [
        `set ${source}`,
        `set ${kind}`,
        ...(seconds === null ? [] : ["set timed"]),
      ]),
    ),
  ];
}

test(
  `the app matches the model after every step of ${SEQUENCE_COUNT} random sequences`,
  async () => {
    const reachedStates = new Set();
    await fc.assert(
      fc.asyncProperty(sequenceArbitrary, async (sequence) => {
        const model = await runSequence(sequence);
        for (const state of listStates(model)) reachedStates.add(state);
      }),
      {
        seed: SEED,
        numRuns: SEQUENCE_COUNT,
        includeErrorInReport: true,
        examples: [[FINAL_DAY_SEQUENCE], [UNLOGGED_SET_SEQUENCE]],
      },
    );

    // Fails if a change to the generators makes the property pass vacuously.
    expect([...reachedStates].sort()).toEqual([
      "enrollment abandoned",
      "enrollment active",
      "enrollment completed",
      "enrollment paused",
      "set drop",
      "set manual",
      "set sensor",
      "set sensor_edited",
      "set timed",
      "set warmup",
      "set working",
      "workout completed",
      "workout discarded",
      "workout in_progress",
    ]);
  },
  TIMEOUT_MS,
);
