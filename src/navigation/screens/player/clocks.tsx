import type { ReactElement } from "react";
import { Text, type TextProps } from "../../../components";
import { useClock } from "../../../hooks/useClock";
import { useFormat } from "../../../hooks/useFormat";
import type { TargetedTimer } from "../../../store/workout/selectors";
import { SECOND } from "../../../training/dates";
import type { ActiveWorkout, Rest } from "../../../training/types";
import { getElapsedSec } from "../../../training/workout/draft/timed";
import { getActiveMs } from "../../../training/workout/lifecycle";
import { getRestLeftMs } from "../../../training/workout/rest";

export const TICK_MS = 200;

// Each clock ticks by itself, so that the screen around it does not render each second.

/** Shows the duration that the workout would have if a set were logged now. */
export function Stopwatch({
  activeWorkout: { workout, sets },
  ...text
}: TextProps & { activeWorkout: ActiveWorkout }): ReactElement {
  const format = useFormat();
  const seconds = useClock((now) => {
    const times = [...sets, { completedAt: now }];
    return Math.floor(getActiveMs(workout.startedAt, times) / SECOND);
  }, TICK_MS);
  return (
    <Text role="timer" tabular {...text}>
      {format.clock(seconds)}
    </Text>
  );
}

export function useRestSecondsLeft(rest: Rest): number {
  return useClock(
    (now) => Math.ceil(getRestLeftMs(rest, now) / SECOND),
    TICK_MS,
  );
}

export function RestCountdown({
  rest,
  ...text
}: TextProps & { rest: Rest }): ReactElement {
  const format = useFormat();
  const seconds = useRestSecondsLeft(rest);
  return (
    <Text role="timer" tabular {...text}>
      {format.clock(seconds)}
    </Text>
  );
}

export function useElapsedSec(timer: TargetedTimer): number {
  return useClock((now) => getElapsedSec(timer, now), TICK_MS);
}

/** The count-in (3), then the time left (0:25), then the time beyond the target (+0:04). */
export function SetCountdown({
  timer,
  ...text
}: TextProps & { timer: TargetedTimer }): ReactElement {
  const format = useFormat();
  const elapsedSec = useElapsedSec(timer);
  const leftSec = timer.targetSec - elapsedSec;
  return (
    <Text role="timer" tabular {...text}>
      {elapsedSec < 0
        ? format.number(-elapsedSec)
        : `${leftSec < 0 ? "+" : ""}${format.clock(Math.abs(leftSec))}`}
    </Text>
  );
}
