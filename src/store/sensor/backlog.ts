import { stepSensor } from "../../training/sensor/machine";
import type { SensorInput } from "../../training/sensor/types";
import type { AppThunk } from "../types";
import { draftsChanged } from "../workout/slice";
import { commitTransaction } from "../workout/transaction";
import { writeCommand } from "./commands";
import { selectSensorContext, selectSensorState } from "./machineSelectors";
import { writeFailed, machineStepped } from "./slice";

/** Feeds `input` to the state machine until it is consumed. A failed write leaves the state as it was. */
function applyInput(input: SensorInput): AppThunk {
  return async (dispatch, getState, { services }) => {
    const before = selectSensorState(getState());
    const context = selectSensorContext(getState());
    const { state, command } = stepSensor(
      before,
      input,
      context,
      services.now(),
    );
    const { draft, ...memory } = state;
    // A draft that is derived from the live dial is stored too, so that it outlasts the connection.
    const storesDraft = !command || draft !== before.draft;
    const drafts =
      context.set && draft && storesDraft ? { [context.set.id]: draft } : {};
    const actions = [
      draftsChanged(drafts),
      machineStepped({ memory, isInputConsumed: !command }),
    ];
    if (!command) {
      for (const action of actions) dispatch(action);
      return;
    }
    await dispatch(
      commitTransaction(async (transaction) => [
        ...actions,
        ...(await writeCommand(transaction, command)),
      ]),
    );
    await dispatch(applyInput(input));
  };
}

/** Applies the queued inputs, oldest first. Its caller must be inside `runExclusive`. */
export function applyBacklog(): AppThunk {
  return async (dispatch, getState) => {
    try {
      for (const input of getState().sensor.backlog)
        await dispatch(applyInput(input));
    } catch (error) {
      dispatch(writeFailed());
      throw error;
    }
  };
}

export function flushBacklog(): AppThunk {
  return (dispatch, _getState, { runExclusive }) =>
    runExclusive(() => dispatch(applyBacklog()));
}
