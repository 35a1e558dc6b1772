import fc from "fast-check";
import { MINUTE, SECOND } from "../../../src/training/dates";
import { sequenceArbitrary } from "./arbitraries";
import { runSequence } from "./runSequence";

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SEED ?? 1);
const TIMEOUT_MS = MINUTE + SEQUENCE_COUNT * SECOND;

function listStates({ workouts, enrollments }) {
  return [
    ...enrollments.map(({ status }) => `enrollment ${status}`),
    ...workouts.map(({ state }) => `workout ${state}`),
    ...workouts.flatMap(({ sets }) =>
      sets.map(({ source }) => `set ${source}`),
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
      { seed: SEED, numRuns: SEQUENCE_COUNT, includeErrorInReport: true },
    );

    // Fails if a change to the generators makes the property pass vacuously.
    expect([...reachedStates].sort()).toEqual([
      "enrollment abandoned",
      "enrollment active",
      "enrollment completed",
      "set manual",
      "set sensor",
      "set sensor_edited",
      "workout completed",
      "workout discarded",
      "workout in_progress",
    ]);
  },
  TIMEOUT_MS,
);
