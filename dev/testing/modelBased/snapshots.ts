import {
  findBundledMetadata,
  fromCustomExercise,
} from "../../../src/catalog/exercises";
import { toLocalDay } from "../../../src/training/dates";
import type { Workout } from "../../../src/training/types";
import { groupBy, sumBy } from "../../../src/utils/collections";
import { HOLD, MACHINE_DIP } from "../testExercises";
import type { Model, ModelSet, ModelWorkout } from "./model";
import type { Tables } from "./tables";

// The model and the database are each converted to a snapshot without ids, for comparison.

export interface Snapshot {
  bodyWeightsByDay: Record<string, number>;
  workouts: object[];
  enrollments: object[];
}

/** Floating-point sums depend on the order of their terms. */
function roundSum(sum: number): number {
  return Number(sum.toFixed(5));
}

function toTotals(totals: { setCount: number; volumeKg: number }): object {
  return { setCount: totals.setCount, volumeKg: roundSum(totals.volumeKg) };
}

function computeTotals(sets: readonly ModelSet[]): object {
  return toTotals({
    setCount: sets.length,
    volumeKg: sumBy(sets, (set) =>
      set.exerciseId === MACHINE_DIP.id ? 0 : set.reps * set.weightKg,
    ),
  });
}

function pickSetFields(set: Omit<ModelSet, "key">): object {
  const { exerciseId, kind, reps, seconds, weightKg, source, completedAt } =
    set;
  return { exerciseId, kind, reps, seconds, weightKg, source, completedAt };
}

/** All custom exercises have the same tempo and calorie factor. */
function getCaloriesAt70Kg({ exerciseId, reps, seconds }: ModelSet): number {
  const { secondsPerRep, caloriesPerRepFactor } =
    findBundledMetadata(exerciseId) ?? fromCustomExercise(HOLD);
  return (reps + (seconds ?? 0) / secondsPerRep) * caloriesPerRepFactor;
}

/** Body weight reaches a workout in progress by a write of its own, so it is final only on completion. */
function pickWorkoutFields(
  workout:
    Workout | (ModelWorkout & Pick<Workout, "bodyWeightKg" | "caloriesEst">),
): object {
  const { state, bodyWeightKg, startedAt, endedAt, updatedAt } = workout;
  const caloriesEst = roundSum(workout.caloriesEst);
  return {
    in_progress: { state, startedAt, updatedAt },
    discarded: { state, startedAt, endedAt },
    completed: { state, startedAt, endedAt, bodyWeightKg, caloriesEst },
  }[state];
}

function findBodyWeightKg(model: Model, instant: number): number | null {
  const entries = Object.entries(model.bodyWeightsByDay).sort();
  const entry = entries.findLast(([day]) => day <= toLocalDay(instant));
  return (entry ?? entries[0])?.[1] ?? null;
}

function snapshotModelWorkout(workout: ModelWorkout, model: Model): object {
  const { sets } = workout;
  const bodyWeightKg = findBodyWeightKg(model, workout.startedAt);
  const setsByExercise = groupBy(sets, (set) => set.exerciseId);
  const caloriesEst =
    sumBy(sets, getCaloriesAt70Kg) * ((bodyWeightKg ?? 70) / 70);
  return {
    ...pickWorkoutFields({ ...workout, bodyWeightKg, caloriesEst }),
    ...computeTotals(sets),
    program: workout.program,
    repCount: sumBy(sets, (set) => set.reps),
    holdSec: sumBy(sets, (set) => set.seconds ?? 0),
    sets: sets.map((set, index) => ({
      ...pickSetFields(set),
      setNo: sets
        .slice(0, index + 1)
        .filter(({ exerciseId }) => exerciseId === set.exerciseId).length,
    })),
    exerciseTotals:
      workout.state === "completed"
        ? Object.fromEntries(
            [...setsByExercise].map(([id, group]) => [
              id,
              computeTotals(group),
            ]),
          )
        : {},
  };
}

export function snapshotModel(model: Model): Snapshot {
  return {
    bodyWeightsByDay: model.bodyWeightsByDay,
    workouts: model.workouts.map((workout) =>
      snapshotModelWorkout(workout, model),
    ),
    enrollments: model.enrollments,
  };
}

function snapshotStoredWorkout(workout: Workout, tables: Tables): object {
  const day = workout.programDay;
  const completesDay = tables.doneDays.some(
    ({ workoutId }) => workoutId === workout.id,
  );
  const enrollmentIndex = tables.enrollments.findIndex(
    ({ id }) => id === workout.enrollmentId,
  );
  return {
    ...pickWorkoutFields(workout),
    ...toTotals(workout),
    program: day === null ? null : { enrollmentIndex, day, completesDay },
    repCount: workout.repCount,
    holdSec: workout.holdSec,
    sets: tables.sets
      .filter((set) => set.workoutId === workout.id)
      .map((set) => ({ ...pickSetFields(set), setNo: set.setNo })),
    exerciseTotals: Object.fromEntries(
      tables.exerciseTotals
        .filter((row) => row.workoutId === workout.id)
        .map((row) => [row.exerciseId, toTotals(row)]),
    ),
  };
}

export function snapshotTables(tables: Tables): Snapshot {
  return {
    bodyWeightsByDay: Object.fromEntries(
      tables.bodyWeights.map(({ day, weightKg }) => [day, weightKg]),
    ),
    workouts: tables.workouts.map((workout) =>
      snapshotStoredWorkout(workout, tables),
    ),
    enrollments: tables.enrollments.map(({ programId, status, resumedAt }) => ({
      programId,
      status,
      resumedAt,
    })),
  };
}
