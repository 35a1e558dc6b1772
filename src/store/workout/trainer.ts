import { EXERCISE_METADATA } from "../../catalog/exercises";
import {
  readLatestExerciseSessions,
  readLatestOneRepMaxes,
} from "../../db/history/exerciseSessions";
import { readUncheckedLifts } from "../../db/history/importedWeights";
import { readStartTimesSince } from "../../db/history/workouts";
import type { Sql } from "../../db/sql";
import { toLocalDay } from "../../training/dates";
import { EXERCISE_BREAK } from "../../training/progression/breaks";
import { getEffort } from "../../training/progression/effort";
import { KNOWN_LIFT_MAX_AGE } from "../../training/progression/firstSets";
import { planExercise } from "../../training/progression/planExercise";
import type { KnownLift, Lifter } from "../../training/progression/types";
import type {
  ExerciseSession,
  Instant,
  PlannedExercise,
  TemplateItem,
} from "../../training/types";
import {
  selectDial,
  selectExerciseGetter,
  selectProfile,
} from "../profile/selectors";
import { selectSuspectedPairSums } from "../repairs/selectors";
import type { RootState } from "../types";

export interface Suggestion extends PlannedExercise {
  /** The session that the reason quotes. */
  lastSession: ExerciseSession | null;
}

async function readKnownLifts(
  sql: Sql,
  state: RootState,
  now: Instant,
  excludedIds: readonly string[],
): Promise<KnownLift[]> {
  const getExercise = selectExerciseGetter(state);
  const rows = await readLatestOneRepMaxes(
    sql,
    EXERCISE_METADATA.map(({ id }) => id).filter(
      (id) => !excludedIds.includes(id),
    ),
    now - KNOWN_LIFT_MAX_AGE,
    now,
  );
  return rows.map(({ exerciseId, oneRepMaxKg, maxRpe }) => ({
    exercise: getExercise(exerciseId),
    oneRepMaxKg,
    wasEasy: getEffort(maxRpe) === "easy",
  }));
}

/** Without a history, `planExercise` would take relative weights as they are. */
function removeRelativeWeights(item: TemplateItem): TemplateItem {
  if (item.weightMode !== "relative") return item;
  return {
    ...item,
    sets: item.sets.map((set) => ({ ...set, weightKg: null })),
  };
}

/** Reads the history of `exerciseIds` up to `now`, and returns a function that plans an item of one of them. */
export async function readTrainer(
  sql: Sql,
  state: RootState,
  exerciseIds: readonly string[],
  now: Instant,
  { isEasyDay = false }: { isEasyDay?: boolean } = {},
): Promise<(item: TemplateItem) => Suggestion> {
  const [sessionsById, startTimes, uncheckedLifts] = await Promise.all([
    readLatestExerciseSessions(sql, exerciseIds, now, {
      heaviestItemOnly: true,
    }),
    readStartTimesSince(sql, toLocalDay(now - EXERCISE_BREAK)),
    readUncheckedLifts(sql, toLocalDay(now)),
  ]);
  // Weights that may be twice what was lifted count for nothing until the user has answered.
  const suspectedIds = selectSuspectedPairSums(state, uncheckedLifts).map(
    (lift) => lift.exerciseId,
  );
  for (const id of suspectedIds) delete sessionsById[id];
  const hasNewExercise = exerciseIds.some((id) => !sessionsById[id]);
  const { experience, units } = selectProfile(state);
  const lifter: Lifter = {
    dial: selectDial(state),
    units,
    experience,
    knownLifts: hasNewExercise
      ? await readKnownLifts(sql, state, now, suspectedIds)
      : [],
    recentStartTimes: startTimes.filter((startedAt) => startedAt <= now),
    now,
  };
  const getExercise = selectExerciseGetter(state);

  return (item) => {
    const sessions = sessionsById[item.exerciseId] ?? [];
    const exercise = getExercise(item.exerciseId);
    const plannedItem = suspectedIds.includes(item.exerciseId)
      ? removeRelativeWeights(item)
      : item;
    return {
      ...planExercise(plannedItem, { exercise, sessions, lifter, isEasyDay }),
      lastSession: sessions[0] ?? null,
    };
  };
}
