import {
  appBackgrounded,
  appForegrounded,
  interruptionChanged,
} from "../lifecycle";
import { hasSensedRep } from "../feedback/ticks";
import { playerFocusChanged } from "../sensor/slice";
import type { Listen } from "../types";
import { selectCurrentSet } from "../workout/selectors";
import { draftsChanged } from "../workout/slice";
import {
  selectIsFollowingAlong,
  selectNeedsCountCheck,
  selectPacedDraft,
} from "./selectors";
import { followAlongPaused } from "./slice";
import { resumeFollowAlong, resumeIfResting } from "./thunks";

export function pauseAndResumeFollowAlong(listen: Listen): void {
  listen({
    predicate: (action) =>
      appBackgrounded.match(action) ||
      (interruptionChanged.match(action) && action.payload) ||
      (playerFocusChanged.match(action) && !action.payload),
    effect: (_action, { dispatch }) => void dispatch(followAlongPaused()),
  });

  listen({
    predicate: (action) =>
      appForegrounded.match(action) ||
      (interruptionChanged.match(action) && !action.payload) ||
      (playerFocusChanged.match(action) && action.payload),
    effect: (_action, { dispatch }) => dispatch(resumeIfResting()),
  });

  listen({
    predicate: (_action, state, previousState) =>
      state.followAlong.isPaused &&
      hasSensedRep(state, previousState) &&
      !selectNeedsCountCheck(state),
    effect: (_action, { dispatch }) => dispatch(resumeFollowAlong()),
  });

  // The pause outlasts the first correction, so that the user can make several.
  listen({
    predicate: (_action, state) =>
      !state.followAlong.isPaused && selectNeedsCountCheck(state),
    effect: (_action, { dispatch }) => void dispatch(followAlongPaused()),
  });

  // Switching it off returns the current set to its fields.
  listen({
    predicate: (_action, state) =>
      !selectIsFollowingAlong(state) && selectPacedDraft(state) !== null,
    effect: (_action, { dispatch, getState }) => {
      const set = selectCurrentSet(getState());
      const draft = selectPacedDraft(getState());
      if (set && draft) dispatch(draftsChanged({ [set.id]: draft.entry }));
    },
  });
}
