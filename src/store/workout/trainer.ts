import { readLatestOutings } from "../../db/outings";
import type { Sql } from "../../db/sql";
import { readStartTimesSince } from "../../db/workouts";
import { EXERCISE_BREAK } from "../../training/breaks";
import { localDayAt } from "../../training/dates";
import { getPlateSteps } from "../../training/freeWeights";
import { evaluateOuting } from "../../training/outings";
import { suggest, type Lifter } from "../../training/progression";
import type {
  DialSteps,
  Instant,
  Outing,
  PlannedExercise,
  TemplateItem,
} from "../../training/types";
import { selectFreeWeightIds } from "../setup/freeWeights";
import {
  selectDial,
  selectExerciseOf,
  selectProfile,
  selectUnits,
} from "../setup/selectors";
import type { RootState } from "../types";

/** A suggestion, with the outing that its reason speaks of. */
export interface Suggested extends PlannedExercise {
  lastTime: Outing | null;
}

/** Reads the history of `exerciseIds`, and returns a function that plans an item of one of them. */
export async function readTrainer(
  sql: Sql,
  state: RootState,
  exerciseIds: readonly string[],
  now: Instant,
): Promise<(item: TemplateItem) => Suggested> {
  const [outings, recentWorkouts] = await Promise.all([
    readLatestOutings(sql, exerciseIds, { heaviestItemOnly: true }),
    readStartTimesSince(sql, localDayAt(now - EXERCISE_BREAK)),
  ]);
  const exerciseOf = selectExerciseOf(state);
  const { experience } = selectProfile(state);
  const freeWeightIds = selectFreeWeightIds(state);

  function getSteps(item: TemplateItem, lastTime: Outing | null): DialSteps {
    if (!freeWeightIds.has(item.exerciseId)) return selectDial(state);
    const baseKg =
      item.weightKg ?? (lastTime && evaluateOuting(lastTime).weightKg);
    return baseKg === null
      ? selectDial(state)
      : getPlateSteps(baseKg, selectUnits(state));
  }

  return (item) => {
    const history = outings[item.exerciseId] ?? [];
    const lastTime = history[0] ?? null;
    const lifter: Lifter = {
      dial: getSteps(item, lastTime),
      experience,
      recentWorkouts,
      now,
    };
    return {
      ...suggest(item, exerciseOf(item.exerciseId), history, lifter),
      lastTime,
    };
  };
}
