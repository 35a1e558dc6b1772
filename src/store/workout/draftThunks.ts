import { reduceDraft } from "../../training/workout/draft/setDraft";
import type {
  DraftEvent,
  EnteredValues,
  SetDrafts,
  TimerEventType,
} from "../../training/workout/draft/types";
import { selectIsSensorActive } from "../sensor/selectors";
import type { AppThunk, RootState } from "../types";
import { selectCurrentSet, selectDraft } from "./selectors";
import { draftsChanged } from "./slice";

/** Returns the current set's draft after `event`, as a payload for `draftsChanged`. */
export function reduceCurrentDraft(
  state: RootState,
  event: DraftEvent,
): SetDrafts {
  const set = selectCurrentSet(state);
  const draft = selectDraft(state);
  return set && draft ? { [set.id]: reduceDraft(draft, event, set) } : {};
}

/** Takes effect synchronously. */
export function updateDraft(event: DraftEvent): AppThunk {
  return async (dispatch, getState) => {
    dispatch(draftsChanged(reduceCurrentDraft(getState(), event)));
  };
}

/** Takes a change in the Player's fields. On a sensed set it is a correction. */
export function enterValues(values: EnteredValues): AppThunk {
  return (dispatch, getState) => {
    const isSensorActive = selectIsSensorActive(getState());
    return dispatch(
      updateDraft({ type: "valuesEntered", values, isSensorActive }),
    );
  };
}

export function controlTimer(type: TimerEventType): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(updateDraft({ type, now: services.now() }));
}
