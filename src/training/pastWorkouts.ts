import type { MuscleGroup } from "../catalog/types";
import {
  DAY,
  daysBetween,
  getUtcOffsetAtLocalTime,
  HOUR,
  MINUTE,
  utcOffsetAt,
} from "./dates";
import type { Range } from "./limits";
import type { Instant, Lift, LocalDay, NewSet, Workout } from "./types";
import { durationSec, endOf, nextSequence } from "./workoutLife";

export interface Timing extends Pick<
  Workout,
  "startedAt" | "localDay" | "utcOffsetMin"
> {
  endedAt: Instant;
}

/** An import without a duration is stored as one second. */
export function knownDurationSec(workout: Workout): number | null {
  const seconds = durationSec(workout);
  return workout.sourceKey !== null && seconds <= 1 ? null : seconds;
}

/** Starts earlier where it would end in the future, but never leaves its day. */
function placed(
  localDay: LocalDay,
  {
    clock,
    utcOffsetMin,
    length,
  }: { clock: number; utcOffsetMin: number; length: number },
  now: Instant,
): Timing {
  const offset = utcOffsetMin * MINUTE;
  const startedAt = Math.max(
    Date.parse(localDay) - offset,
    Math.min(clock - offset, now - length),
  );
  return { localDay, utcOffsetMin, startedAt, endedAt: startedAt + length };
}

export const DURATION_MIN: Range = { min: 1, max: 300 };

export interface When {
  day: LocalDay;
  hour: number;
  minutes: number;
}

export function timingOf({ day, hour, minutes }: When, now: Instant): Timing {
  const clock = Date.parse(day) + hour * HOUR;
  const utcOffsetMin = getUtcOffsetAtLocalTime(clock);
  return placed(day, { clock, utcOffsetMin, length: minutes * MINUTE }, now);
}

/** The same time on the clock and the same length, on another day. */
export function movedTo(workout: Workout, day: LocalDay, now: Instant): Timing {
  const { startedAt, localDay, utcOffsetMin } = workout;
  const clock =
    startedAt + utcOffsetMin * MINUTE + daysBetween(localDay, day) * DAY;
  const wasElsewhere = utcOffsetAt(startedAt) !== utcOffsetMin;
  return placed(
    day,
    {
      clock,
      utcOffsetMin: wasElsewhere
        ? utcOffsetMin
        : getUtcOffsetAtLocalTime(clock),
      length: endOf(workout, []) - startedAt,
    },
    now,
  );
}

export type TypedSet = Lift & Pick<NewSet, "id" | "exerciseId">;

export const BY_HAND = { source: "manual", type: "working", note: "" } as const;

/** Sets entered afterwards follow the others, and date from the workout's end. */
export function lateSets(
  typed: readonly TypedSet[],
  workout: Workout,
  earlier: readonly NewSet[],
): NewSet[] {
  return typed.map(({ id, exerciseId, reps, weightKg }, index) => ({
    id,
    exerciseId,
    reps,
    weightKg,
    planItemId:
      earlier.findLast((set) => set.exerciseId === exerciseId)?.planItemId ??
      null,
    sequence: nextSequence(earlier) + index,
    ...BY_HAND,
    completedAt: endOf(workout, earlier),
  }));
}

/** The group that all the exercises share, or else full body. */
export function commonGroup(groups: readonly MuscleGroup[]): MuscleGroup {
  const [first = "full_body"] = groups;
  return groups.every((group) => group === first) ? first : "full_body";
}
