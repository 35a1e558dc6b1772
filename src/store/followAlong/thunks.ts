import { shallowEqual } from "react-redux";
import { markSetProvisional } from "../../db/workout/provisionalSets";
import { createSetResult } from "../../training/measures";
import type { Instant } from "../../training/types";
import {
  getBeatMs,
  getPaceEndTime,
  getPacePosition,
  getResumeBeat,
} from "../../training/workout/draft/paced";
import type { SetDrafts } from "../../training/workout/draft/types";
import { getFirstRepTime } from "../../training/workout/followAlong";
import { getRestLeftMs } from "../../training/workout/rest";
import { selectProfile } from "../profile/selectors";
import {
  selectIsPlayerFocused,
  selectHasSensorWriteFailed,
} from "../sensor/selectors";
import { selectSensedSetEnd } from "../sensor/setEnd";
import { logSetIfOver } from "../sensor/thunks";
import type { AppThunk, RootState } from "../types";
import { selectDialInstruction } from "../workout/dialInstruction";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectDraft,
  selectRest,
  selectSetValues,
} from "../workout/selectors";
import { draftsChanged, setLogged } from "../workout/slice";
import { runTransaction } from "../workout/transaction";
import { writeSet } from "../workout/writeSet";
import {
  selectFollowAlongStatus,
  selectPacedDraft,
  selectPacedMeasure,
  selectPacedSet,
  selectPacePosition,
} from "./selectors";
import { followAlongPaused, followAlongResumed, setPaced } from "./slice";

/** Returns the current set's draft with a count-in from `now`, as a payload for `draftsChanged`. */
function createPacedDrafts(
  state: RootState,
  now: Instant,
  tappedAt: Instant,
): SetDrafts {
  const workout = selectActiveWorkout(state)?.workout;
  const set = selectCurrentSet(state);
  const pacedSet = selectPacedSet(state);
  const draft = selectDraft(state);
  if (!workout || !set || !pacedSet || !draft) return {};

  const isResumed = draft.mode === "paced";
  const pace = {
    startsAt: getFirstRepTime(set, {
      now,
      sinceLastActionMs: now - Math.max(tappedAt, workout.updatedAt),
      needsDialTurn: !isResumed && selectDialInstruction(state) === "turnDial",
    }),
    firstBeat: getResumeBeat(
      selectPacePosition(state)?.completedBeats ?? 0,
      pacedSet,
    ),
    beatMs: getBeatMs(
      pacedSet,
      set.item.reasonCode,
      selectProfile(state).tempo,
    ),
  };
  const entry = isResumed ? draft.entry : draft;
  return { [set.id]: { mode: "paced", entry, pace, advancedTo: now } };
}

/** Logs the current set as provisional, if its pace has reached the end. */
function logPacedSet(): AppThunk {
  return runTransaction(async (transaction) => {
    const { sql, state } = transaction;
    const set = selectCurrentSet(state);
    const pacedSet = selectPacedSet(state);
    const values = selectSetValues(state);
    const draft = selectPacedDraft(state);
    if (!set || !pacedSet || !values || !draft) return [];
    if (selectPacePosition(state)?.phase !== "done") return [];
    const endedAt = getPaceEndTime(draft.pace, pacedSet);
    const logged = await writeSet(transaction, set, values, "rest", endedAt);
    await markSetProvisional(sql, logged.set);
    return [setPaced(logged.set.id), setLogged(logged)];
  });
}

function advancePace(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const now = services.now();
    const set = selectCurrentSet(state);
    const pacedSet = selectPacedSet(state);
    const draft = selectPacedDraft(state);
    if (!set || !pacedSet) return;
    // After the clock was set back, the set counts in again from the rep that it had reached.
    if (!draft || now < draft.advancedTo) {
      dispatch(
        draftsChanged(
          createPacedDrafts(state, now, state.followAlong.tappedAt),
        ),
      );
      return;
    }

    const position = getPacePosition(draft.pace, pacedSet, now);
    if (!shallowEqual(position, selectPacePosition(state)))
      dispatch(draftsChanged({ [set.id]: { ...draft, advancedTo: now } }));
    if (position.phase !== "done") return;
    try {
      await dispatch(logPacedSet());
    } catch (error) {
      // The paused Player offers the whole set for another try.
      dispatch(followAlongPaused());
      throw error;
    }
  };
}

/** Starts, advances or logs the current set, as the clock requires. The Player calls it several times a second. */
export function advanceFollowAlong(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const state = getState();
    const status = selectFollowAlongStatus(state);
    if (status === "pacing") await dispatch(advancePace());
    if (status !== "sensing" || selectHasSensorWriteFailed(state)) return;
    const overAt = selectSensedSetEnd(state)?.overAt ?? Infinity;
    if (services.now() >= overAt) await dispatch(logSetIfOver());
  };
}

export function resumeFollowAlong(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const now = services.now();
    if (selectPacedDraft(getState()))
      dispatch(draftsChanged(createPacedDrafts(getState(), now, now)));
    dispatch(followAlongResumed(now));
  };
}

/** A user who is back before the rest is over has missed nothing, and needs no tap. */
export function resumeIfResting(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const isResting = getRestLeftMs(selectRest(getState()), services.now()) > 0;
    if (isResting && selectIsPlayerFocused(getState()))
      await dispatch(resumeFollowAlong());
  };
}

/** Logs the reps or seconds that were paced before a pause. */
export function logPacedSoFar(): AppThunk {
  return runTransaction(async (transaction) => {
    const { state } = transaction;
    const set = selectCurrentSet(state);
    const values = selectSetValues(state);
    const measure = selectPacedMeasure(state);
    if (!set || !values || !measure) return [];
    const result = { ...values, ...createSetResult(measure, values.weightKg) };
    return [setLogged(await writeSet(transaction, set, result, "rest"))];
  });
}
