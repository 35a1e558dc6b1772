import { readLatestOutings } from "../../db/outings";
import type { Sql } from "../../db/sql";
import { readStartTimesSince } from "../../db/workouts";
import { EXERCISE_BREAK } from "../../training/breaks";
import { localDayAt } from "../../training/dates";
import { suggest, type Lifter } from "../../training/progression";
import type {
  Instant,
  Outing,
  PlannedExercise,
  TemplateItem,
} from "../../training/types";
import {
  selectDial,
  selectExerciseOf,
  selectProfile,
} from "../setup/selectors";
import type { RootState } from "../types";

/** A suggestion, with the outing that its reason speaks of. */
export interface Suggested extends PlannedExercise {
  lastTime: Outing | null;
}

/** Reads the history of these exercises, and returns a trainer who can plan them. */
export async function readTrainer(
  sql: Sql,
  state: RootState,
  exerciseIds: readonly string[],
  now: Instant,
): Promise<(item: TemplateItem) => Suggested> {
  const [outings, recentWorkouts] = await Promise.all([
    readLatestOutings(sql, exerciseIds),
    readStartTimesSince(sql, localDayAt(now - EXERCISE_BREAK)),
  ]);
  const exerciseOf = selectExerciseOf(state);
  const lifter: Lifter = {
    dial: selectDial(state),
    experience: selectProfile(state).experience,
    recentWorkouts,
    now,
  };
  return (item) => {
    const history = outings[item.exerciseId] ?? [];
    return {
      ...suggest(item, exerciseOf(item.exerciseId), history, lifter),
      lastTime: history[0] ?? null,
    };
  };
}
