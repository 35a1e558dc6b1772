import { sumBy } from "../../utils/collections";
import { HOUR, toLocalDay, MINUTE, SECOND, getUtcOffset } from "../dates";
import type { Instant, NewSet, Workout } from "../types";

const EXPIRY_MS = 12 * HOUR;
/** A longer gap between two sets is time away from the workout. */
const MAX_GAP_MS = 30 * MINUTE;

/** A workout with no sets yet, on the local day of its start. */
export function createWorkout(
  fields: Pick<Workout, "id" | "startedAt"> & Partial<Workout>,
): Workout {
  const utcOffsetMin = fields.utcOffsetMin ?? getUtcOffset(fields.startedAt);
  return {
    state: "in_progress",
    name: null,
    muscleGroup: "full_body",
    templateId: null,
    programId: null,
    programDay: null,
    enrollmentId: null,
    endedAt: null,
    updatedAt: fields.startedAt,
    editedAt: null,
    localDay: toLocalDay(fields.startedAt, utcOffsetMin),
    utcOffsetMin,
    bodyWeightKg: null,
    note: "",
    setCount: 0,
    repCount: 0,
    holdSec: 0,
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
  return now - workout.updatedAt > EXPIRY_MS;
}

type WorkoutTimes = Pick<Workout, "startedAt" | "endedAt">;
type SetTime = Pick<NewSet, "completedAt">;

/** Returns the time from `startedAt` to the last of `sets`, less any gap over `MAX_GAP_MS`. */
export function getActiveMs(
  startedAt: Instant,
  sets: readonly SetTime[],
): number {
  const gaps = sets.map(
    ({ completedAt }, index) =>
      completedAt - (sets[index - 1]?.completedAt ?? startedAt),
  );
  return sumBy(gaps, (gapMs) => (gapMs > MAX_GAP_MS ? 0 : Math.max(0, gapMs)));
}

/** Returns the start plus the active time, until completion stores it as `endedAt`. */
export function getEndTime(
  { startedAt, endedAt }: WorkoutTimes,
  sets: readonly SetTime[],
): Instant {
  return endedAt ?? startedAt + Math.max(SECOND, getActiveMs(startedAt, sets));
}

export function getDurationSec(
  workout: WorkoutTimes,
  sets: readonly SetTime[] = [],
): number {
  return Math.round((getEndTime(workout, sets) - workout.startedAt) / SECOND);
}

/** A workout must end after its start, so an unknown duration is stored as one second. */
export function hasKnownDuration(workout: WorkoutTimes): boolean {
  return getDurationSec(workout) > 1;
}

export function getNextSequence(
  sets: readonly Pick<NewSet, "sequence">[],
): number {
  return (sets.at(-1)?.sequence ?? 0) + 1;
}
