import { HOUR, localDayAt, SECOND, utcOffsetAt } from "./dates";
import type { Instant, NewSet, Workout } from "./types";

const RESUMABLE_FOR = 12 * HOUR;

/** A workout with no sets yet, on the local day of its start. */
export function newWorkout(
  fields: Pick<Workout, "id" | "startedAt"> & Partial<Workout>,
): Workout {
  const utcOffsetMin = fields.utcOffsetMin ?? utcOffsetAt(fields.startedAt);
  return {
    state: "in_progress",
    name: null,
    muscleGroup: "full_body",
    templateId: null,
    challengeDay: null,
    enrollmentId: null,
    endedAt: null,
    updatedAt: fields.startedAt,
    editedAt: null,
    localDay: localDayAt(fields.startedAt, utcOffsetMin),
    utcOffsetMin,
    bodyWeightKg: null,
    note: "",
    setCount: 0,
    repCount: 0,
    volumeKg: 0,
    caloriesEst: 0,
    healthSyncState: "off",
    healthRecordId: null,
    importBatchId: null,
    sourceKey: null,
    ...fields,
  };
}

export function hasExpired(workout: Workout, now: Instant): boolean {
  return now - workout.updatedAt > RESUMABLE_FOR;
}

type Span = Pick<Workout, "startedAt" | "endedAt">;
type Timed = Pick<NewSet, "completedAt">;

/** The last set's time, until completion fixes it. */
export function endOf(
  { startedAt, endedAt }: Span,
  sets: readonly Timed[],
): Instant {
  return endedAt ?? Math.max(startedAt + SECOND, sets.at(-1)?.completedAt ?? 0);
}

export function durationSec(
  workout: Span,
  sets: readonly Timed[] = [],
): number {
  return Math.round((endOf(workout, sets) - workout.startedAt) / SECOND);
}

export function nextSequence(
  sets: readonly Pick<NewSet, "sequence">[],
): number {
  return (sets.at(-1)?.sequence ?? 0) + 1;
}
