import {
  getUtcOffsetAtLocalTime,
  HOUR,
  MINUTE,
  SECOND,
  getUtcOffset,
} from "../dates";
import { clamp, type Range } from "../limits";
import type { Instant, LocalDay, Workout } from "../types";
import { getEndTime } from "../workout/lifecycle";

export const DURATION_MIN: Range = { min: 1, max: 300 };

const DEFAULT_HOUR = 18;
const DEFAULT_MINUTES = 45;

export interface Timing extends Pick<
  Workout,
  "startedAt" | "localDay" | "utcOffsetMin"
> {
  endedAt: Instant;
}

/** A workout's timing as the user enters it. */
export interface When {
  day: LocalDay;
  /** The start time, with its minutes as a fraction. */
  hour: number;
  minutes: number;
}

/** Without `fixedOffsetMin`, `when` is in the device's time zone. */
export function getTiming(
  { day, hour, minutes }: When,
  fixedOffsetMin?: number,
): Timing {
  const localTime = Date.parse(day) + Math.round(hour * HOUR);
  const utcOffsetMin = fixedOffsetMin ?? getUtcOffsetAtLocalTime(localTime);
  const startedAt = localTime - utcOffsetMin * MINUTE;
  const endedAt = startedAt + Math.round(minutes * MINUTE);
  return { localDay: day, utcOffsetMin, startedAt, endedAt };
}

/** Nothing is rounded, so that a field left alone keeps its seconds. */
export function getWhen(workout: Workout): When {
  const { startedAt, localDay, utcOffsetMin } = workout;
  return {
    day: localDay,
    hour: (startedAt + utcOffsetMin * MINUTE - Date.parse(localDay)) / HOUR,
    minutes: (getEndTime(workout, []) - startedAt) / MINUTE,
  };
}

/** A workout that was done in another time zone stays in it. */
export function getCorrectedTiming(
  workout: Workout,
  correction: Partial<When>,
): Timing {
  const { startedAt, utcOffsetMin } = workout;
  const keepsStart =
    correction.day === undefined && correction.hour === undefined;
  const keepsOffset = keepsStart || getUtcOffset(startedAt) !== utcOffsetMin;
  return getTiming(
    { ...getWhen(workout), ...correction },
    keepsOffset ? utcOffsetMin : undefined,
  );
}

export type EnteredWhen = Pick<When, "day"> & Partial<When>;

/** Without an entered hour, the workout starts in the evening or, if it would not be over, ends at `now`. */
export function completeWhen(
  { day, hour, minutes = DEFAULT_MINUTES }: EnteredWhen,
  now: Instant,
): When {
  const localNow = now + getUtcOffset(now) * MINUTE;
  const latestHour =
    (Math.floor((localNow - Date.parse(day)) / MINUTE) - minutes) / 60;
  return {
    day,
    hour: hour ?? clamp(latestHour, { min: 0, max: DEFAULT_HOUR }),
    minutes,
  };
}

export type TimingError = "startsInFuture" | "endsInFuture";

export function findTimingError(
  { startedAt, endedAt }: Timing,
  now: Instant,
): TimingError | null {
  if (startedAt > now) return "startsInFuture";
  return endedAt > now ? "endsInFuture" : null;
}

/** Delays `timing` by whole seconds until its start is unique, so that workouts entered for one hour keep their order of entry. */
export function avoidStartTimes(
  timing: Timing,
  startTimes: readonly Instant[],
): Timing {
  let delay = 0;
  while (startTimes.includes(timing.startedAt + delay)) delay += SECOND;
  return {
    ...timing,
    startedAt: timing.startedAt + delay,
    endedAt: timing.endedAt + delay,
  };
}
