// The pure state machine predicts these commands' writes, so they check that the
// store commits its decisions exactly once, also under faults. The simulated
// lifter checks the decisions themselves.
import { flushBacklog } from "../../../../src/store/sensor/backlog";
import {
  selectSensorContext,
  selectSensorState,
} from "../../../../src/store/sensor/machineSelectors";
import {
  selectIsSensorActive,
  selectPairedDevice,
} from "../../../../src/store/sensor/selectors";
import { playerFocusChanged } from "../../../../src/store/sensor/slice";
import { logSetIfOver, logTrial } from "../../../../src/store/sensor/thunks";
import type { AppThunk } from "../../../../src/store/types";
import { stepSensor } from "../../../../src/training/sensor/machine";
import { getCountedDraft } from "../../../../src/training/sensor/sensedDraft";
import type { SensorInput } from "../../../../src/training/sensor/types";
import { flushListeners } from "../../storeHelpers";
import type { TestApp } from "../../testApp";
import { applyActiveWrite, applyLogSet } from "../model";
import { pickRandom } from "./randomValues";
import type { Command, CommandFactory } from "./types";

/** Returns the first write that `inputs` cause, and how many of them lead up to it. */
function predictWrite(
  app: TestApp,
  inputs: readonly SensorInput[],
): Pick<Command, "updateModel"> & { inputCount: number } {
  const context = app.select(selectSensorContext);
  let state = app.select(selectSensorState);
  for (const [index, input] of inputs.entries()) {
    const transition = stepSensor(state, input, context, app.services.now());
    const { command } = transition;
    state = transition.state;
    if (!command) continue;

    const inputCount = index + 1;
    if (!("values" in command) || !context.set)
      return { inputCount, updateModel: applyActiveWrite };
    const { kind, exercise } = context.set;
    const set = { ...command.values, kind, exerciseId: exercise.id };
    const endedAt = command.type === "logSet" ? command.lastRepAt : undefined;
    return {
      inputCount,
      updateModel: (model) => applyLogSet(model, set, endedAt),
    };
  }
  return { inputCount: inputs.length };
}

/** One input could then log a set or end the rest, and log that set too, which is beyond `predictWrite`. */
function hasUpcomingCountedSet(app: TestApp): boolean {
  const { set, rest } = app.select(selectSensorContext);
  return Object.entries(app.select(({ workout }) => workout.drafts)).some(
    ([id, draft]) =>
      (rest !== null || Number(id) !== set?.id) && getCountedDraft(draft),
  );
}

/** Each dispatch of `sendInput` must cause the next of `inputs`. */
function createSensorCommand(
  app: TestApp,
  inputs: readonly SensorInput[],
  sendInput: AppThunk,
): Command | undefined {
  if (!app.select(selectPairedDevice) || hasUpcomingCountedSet(app))
    return undefined;
  const { inputCount, ...prediction } = predictWrite(app, inputs);
  const thunk: AppThunk = async (dispatch) => {
    dispatch(playerFocusChanged(true));
    for (let index = 0; index < inputCount; index++) await dispatch(sendInput);
    await flushListeners();
    // Retries a failed write, as a tap on the Player's failure notice does.
    await dispatch(flushBacklog());
  };
  return { thunk, ...prediction };
}

/** The dumbbell reconnects if necessary, and reports `weightKg`. */
function createWeightCommand(
  app: TestApp,
  weightKg: number,
): Command | undefined {
  const { dumbbell, now } = app.services;
  const isUnchanged = dumbbell.world.get().weightKg === weightKg;
  if (isUnchanged && app.select(selectIsSensorActive)) return undefined;
  const input = { weightKg, ts: now(), isPlayerInFront: true };
  return createSensorCommand(app, [{ type: "weight", ...input }], async () => {
    dumbbell.dial(weightKg);
    dumbbell.start();
  });
}

export const SENSOR_COMMANDS = {
  turnDial: ({ app, random }) =>
    createWeightCommand(app, pickRandom([10, 11.34, 15], random)),
  reconnectSensor: ({ app }) =>
    createWeightCommand(app, app.services.dumbbell.world.get().weightKg),
  disconnectSensor: ({ app }) => ({
    thunk: async () => app.services.dumbbell.stop(),
  }),
  emitReps({ app, model, random }) {
    if (!app.select(selectIsSensorActive)) return undefined;
    const inputs = Array.from(
      { length: pickRandom([1, 5, 8], random) },
      (): SensorInput => ({
        type: "rep",
        ts: model.now,
        isPlayerInFront: true,
      }),
    );
    return createSensorCommand(app, inputs, async () =>
      app.services.dumbbell.rep(),
    );
  },
  logSetIfOver: ({ app, model }) =>
    createSensorCommand(
      app,
      [{ type: "stillnessChecked", ts: model.now }],
      logSetIfOver(),
    ),
  logTrial: ({ app }) =>
    createSensorCommand(app, [{ type: "trialAccepted" }], logTrial()),
} satisfies Record<string, CommandFactory>;
