import fc from "fast-check";
import { UNITS, type DumbbellModel } from "../../../src/catalog/types";
import { DAY, HOUR, MINUTE, SECOND } from "../../../src/training/dates";
import type { CommandName, Sequence, SequenceStep } from "./runSequence";

/** Each of a group's `values` is generated with the group's relative `weight`. */
function createWeightedArbitrary<Value>(
  ...groups: { weight: number; values: Value[] }[]
): fc.Arbitrary<Value> {
  return fc.oneof(
    ...groups.flatMap(({ weight, values }) =>
      values.map((value) => ({ weight, arbitrary: fc.constant(value) })),
    ),
  );
}

/** Commands whose effect the model can predict in any interleaving. */
const concurrentCommand = createWeightedArbitrary<CommandName>(
  { weight: 10, values: ["completeSet"] },
  { weight: 4, values: ["saveWorkout"] },
  { weight: 2, values: ["editJournalSet", "deleteJournalSet"] },
  { weight: 1, values: ["discardWorkout", "addJournalSet", "deleteWorkout"] },
  { weight: 1, values: ["suspendAndResume", "checkRest", "changeBodyWeight"] },
  { weight: 2, values: ["startProgram"] },
);

const userCommand = fc.oneof(
  concurrentCommand,
  createWeightedArbitrary<CommandName>(
    { weight: 12, values: ["enterAndCompleteSet"] },
    { weight: 3, values: ["skipSet", "swapExercise", "skipRest"] },
    { weight: 3, values: ["correctSet", "undoSet", "regroupSet"] },
    { weight: 1, values: ["regroupJournalSet"] },
    { weight: 1, values: ["startWorkout", "skipExercise", "jumpToExercise"] },
    { weight: 1, values: ["addSet", "addExercise", "setRestLength"] },
    { weight: 3, values: ["pairExercise", "changeSetKind", "runTimer"] },
    { weight: 1, values: ["unpairExercise", "moveExercise", "restoreSet"] },
    { weight: 1, values: ["changeUnits", "changeDumbbellModel"] },
    { weight: 1, values: ["restartProgram", "leaveProgram"] },
  ),
);

const sensorCommand = createWeightedArbitrary<CommandName>(
  { weight: 6, values: ["emitReps"] },
  { weight: 3, values: ["turnDial", "reconnectSensor"] },
  { weight: 1, values: ["disconnectSensor", "logSetIfOver", "logTrial"] },
);

const sqlFault = fc.record({
  kind: fc.constantFrom("error", "diskFull", "kill"),
  at: fc.oneof(fc.nat(8), fc.nat(30), fc.constant("COMMIT")),
});

const step: fc.Arbitrary<SequenceStep> = fc.record({
  clockDeltaMs: createWeightedArbitrary(
    { weight: 30, values: [0, 5 * SECOND, 2 * MINUTE] },
    { weight: 1, values: [12 * HOUR, 13 * HOUR, 15 * DAY] },
    { weight: 1, values: [-MINUTE, -HOUR, -2 * DAY] },
  ),
  commandNames: fc.oneof(
    { weight: 5, arbitrary: fc.tuple(userCommand) },
    { weight: 3, arbitrary: fc.tuple(sensorCommand) },
    { weight: 2, arbitrary: userCommand.map((name) => [name, name]) },
    {
      weight: 1,
      arbitrary: fc.array(concurrentCommand, { minLength: 2, maxLength: 3 }),
    },
  ),
  seed: fc.noShrink(fc.nat()),
  fault: fc.oneof(
    { weight: 4, arbitrary: fc.constant(null) },
    { weight: 1, arbitrary: sqlFault },
  ),
});

export const sequenceArbitrary: fc.Arbitrary<Sequence> = fc.noBias(
  fc.record({
    profile: fc.record({
      dumbbellModel: createWeightedArbitrary<DumbbellModel>(
        { weight: 1, values: ["manual_a", "manual_b"] },
        { weight: 2, values: ["connected"] },
      ),
      units: fc.constantFrom(...UNITS),
      bench: fc.constantFrom("none", "flat", "adjustable"),
      healthSync: fc.boolean(),
    }),
    initialChallengeDay: fc.constantFrom(null, 1, 17, 18),
    steps: fc.array(step, { maxLength: 50, size: "max" }),
  }),
);
