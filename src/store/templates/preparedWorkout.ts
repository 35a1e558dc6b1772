import type { Sql } from "../../db/sql";
import { pairDialFreeSupersets } from "../../training/fitting/dialFreeSupersets";
import { addGuidedWarmUp } from "../../training/fitting/guidedWarmUp";
import { estimateMinutes } from "../../training/templates/duration";
import type { Instant } from "../../training/types";
import { selectProfile } from "../profile/selectors";
import type { AppThunk, RootState } from "../types";
import type { Suggestion } from "../workout/trainer";
import { selectFitContext } from "./fitting";
import { readSuggestions, type WorkoutDraft } from "./workoutDraft";

export interface PreparedExercise extends Suggestion {
  /** Its index in the draft's `items`. */
  itemIndex: number;
}

/** A draft as it will start: planned by the trainer, with the profile's warm-up and supersets. */
export interface PreparedWorkout {
  /** Empty unless the guided warm-up is on. They come before `exercises`. */
  warmUpMoves: Suggestion[];
  exercises: PreparedExercise[];
  minutes: number;
  /** What dial-free supersets save, or would save if they were switched on. */
  supersetMinutesSaved: number;
}

export async function readPreparedWorkout(
  sql: Sql,
  state: RootState,
  draft: WorkoutDraft,
  now: Instant,
): Promise<PreparedWorkout> {
  const { guidedWarmUp, dialFreeSupersets } = selectProfile(state);
  const context = selectFitContext(state);
  const items = guidedWarmUp
    ? addGuidedWarmUp(draft.items, context)
    : draft.items;
  const moveCount = items.length - draft.items.length;
  const suggestions = await readSuggestions(
    sql,
    state,
    { ...draft, items },
    now,
  );
  const warmUpMoves = suggestions.slice(0, moveCount);
  const unpaired = suggestions
    .slice(moveCount)
    .map((suggestion, itemIndex) => ({ ...suggestion, itemIndex }));
  const paired = pairDialFreeSupersets(unpaired, context);
  const getMinutes = (exercises: PreparedExercise[]): number =>
    estimateMinutes(
      [...warmUpMoves, ...exercises],
      context.getExercise,
      context.defaultRestSec,
    );
  const exercises = dialFreeSupersets ? paired : unpaired;
  return {
    warmUpMoves,
    exercises,
    minutes: getMinutes(exercises),
    supersetMinutesSaved: getMinutes(unpaired) - getMinutes(paired),
  };
}

export function loadPreparedWorkout(
  draft: WorkoutDraft,
): AppThunk<PreparedWorkout> {
  return (_dispatch, getState, { db, services }) =>
    db.read((sql) =>
      readPreparedWorkout(sql, getState(), draft, services.now()),
    );
}

/** Returns what `startWorkout` takes, in order of performance. */
export function getAllSuggestions({
  warmUpMoves,
  exercises,
}: PreparedWorkout): Suggestion[] {
  return [...warmUpMoves, ...exercises];
}
