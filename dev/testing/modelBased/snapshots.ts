import { caloriesPerRep } from "../../../src/catalog/exercises";
import type { Workout } from "../../../src/training/types";
import { groupBy, sumBy } from "../../../src/utils/collections";
import type { Model, ModelEnrollment, ModelSet, ModelWorkout } from "./model";
import type { Tables } from "./tables";

// The model and the database are each converted to a snapshot without ids, for comparison.

export interface Snapshot {
  bodyWeightKg: number | null;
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
    volumeKg: sumBy(sets, (set) => set.reps * set.weightKg),
  });
}

function pickSetFields(set: Omit<ModelSet, "key">): object {
  const { exerciseId, reps, weightKg, source, completedAt } = set;
  return { exerciseId, reps, weightKg, source, completedAt };
}

function pickWorkoutFields(workout: ModelWorkout | Workout): object {
  const { state, bodyWeightKg, startedAt, endedAt, updatedAt } = workout;
  return state === "in_progress"
    ? { state, bodyWeightKg, startedAt, updatedAt }
    : { state, bodyWeightKg, startedAt, endedAt };
}

function pickEnrollmentFields(
  enrollment: Omit<ModelEnrollment, "results">,
): object {
  const { status, currentDay, lastActiveAt } = enrollment;
  return status === "active"
    ? { status, currentDay, lastActiveAt }
    : { status, currentDay };
}

function snapshotModelWorkout(workout: ModelWorkout): object {
  const { sets, bodyWeightKg } = workout;
  const setsByExercise = groupBy(sets, (set) => set.exerciseId);
  const caloriesAt70Kg = sumBy(
    sets,
    (set) => set.reps * caloriesPerRep(set.exerciseId),
  );
  return {
    ...pickWorkoutFields(workout),
    ...computeTotals(sets),
    challenge: workout.challenge,
    repCount: sumBy(sets, (set) => set.reps),
    caloriesEst: roundSum(caloriesAt70Kg * ((bodyWeightKg ?? 70) / 70)),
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
    bodyWeightKg: model.bodyWeightKg,
    workouts: model.workouts.map(snapshotModelWorkout),
    enrollments: model.enrollments.map((enrollment) => ({
      ...pickEnrollmentFields(enrollment),
      results: enrollment.results.map(({ day, sets }) => ({
        day,
        ...computeTotals(sets),
      })),
    })),
  };
}

function snapshotStoredWorkout(workout: Workout, tables: Tables): object {
  const day = workout.challengeDay;
  const enrollmentIndex = tables.enrollments.findIndex(
    ({ id }) => id === workout.enrollmentId,
  );
  return {
    ...pickWorkoutFields(workout),
    ...toTotals(workout),
    challenge: day === null ? null : { enrollmentIndex, day },
    repCount: workout.repCount,
    caloriesEst: roundSum(workout.caloriesEst),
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
    bodyWeightKg: tables.profiles[0]?.bodyWeightKg ?? null,
    workouts: tables.workouts.map((workout) =>
      snapshotStoredWorkout(workout, tables),
    ),
    enrollments: tables.enrollments.map((enrollment) => ({
      ...pickEnrollmentFields(enrollment),
      results: tables.results
        .filter((row) => row.enrollmentId === enrollment.id)
        .map((row) => ({ day: row.day, ...toTotals(row) })),
    })),
  };
}
