import assert from "node:assert/strict";
import { catchUpWithSensor } from "../../../../src/store/sensor/backlog";
import { selectPairedDevice } from "../../../../src/store/sensor/selectors";
import { startSetNow } from "../../../../src/store/sensor/thunks";
import type { AppThunk } from "../../../../src/store/types";
import {
  selectCountingTally,
  selectEntry,
  selectRestReps,
  selectTally,
} from "../../../../src/store/workout/selectors";
import { flushListeners } from "../../storeHelpers";
import type { TestApp } from "../../testApp";
import { applyLiveWrite, applyLogSet, getWeightKey } from "../model";
import { pickRandom } from "./randomValues";
import type { Command, CommandFactory } from "./types";

/** The dumbbell reconnects if necessary and reports `weightKg`. A change after any rep logs the set. */
function createWeightEventCommand(
  app: TestApp,
  weightKg: number,
): Command | undefined {
  if (!app.select(selectPairedDevice)) return undefined;
  const thunk: AppThunk = async (dispatch) => {
    app.services.dumbbell.dial(weightKg);
    app.services.dumbbell.start();
    await flushListeners();
    // Retries a failed write, as the Player's "Try again" button does.
    await dispatch(catchUpWithSensor());
  };

  const tally = app.select(selectTally);
  const entry = app.select(selectEntry);
  if (!tally || !entry) return { thunk };
  // These are the target, an undone set's reps, or reps entered before the dumbbell connected.
  const hasOnlyPrefilledReps =
    tally.counted === 0 &&
    (tally.repOffset === null ||
      app.select(({ workout }) => workout.entered.reps !== undefined));
  const endsSet =
    !hasOnlyPrefilledReps &&
    entry.reps > 0 &&
    entry.weightKg > 0 &&
    getWeightKey(weightKg) !== getWeightKey(entry.weightKg) &&
    getWeightKey(weightKg) !== getWeightKey(tally.dialKg);
  if (!endsSet) return { thunk };
  const exerciseId = app.getSetToDo().exercise.id;
  return {
    thunk,
    updateModel: (model) => applyLogSet(model, { ...entry, exerciseId }),
  };
}

function countSensedReps(app: TestApp): number {
  return (app.select(selectTally)?.counted ?? 0) + app.select(selectRestReps);
}

export const SENSOR_COMMANDS = {
  turnDial: ({ app, random }) =>
    createWeightEventCommand(app, pickRandom([10, 11.34, 15], random)),
  reconnectSensor: ({ app }) =>
    createWeightEventCommand(app, app.services.dumbbell.world.get().weightKg),
  disconnectSensor: ({ app }) => ({
    thunk: async () => app.services.dumbbell.stop(),
  }),
  emitReps: ({ app, random }) => ({
    async thunk() {
      const repCount = pickRandom([1, 5, 8], random);
      const isCounting = app.select(selectCountingTally) !== null;
      const expectedCount = countSensedReps(app) + (isCounting ? repCount : 0);
      for (let index = 0; index < repCount; index++)
        app.services.dumbbell.rep();
      await flushListeners();
      assert.equal(countSensedReps(app), expectedCount);
    },
  }),
  startSetNow: () => ({ thunk: startSetNow(), updateModel: applyLiveWrite }),
} satisfies Record<string, CommandFactory>;
