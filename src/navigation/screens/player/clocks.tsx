import { useEffect, type ReactElement } from "react";
import { Text, type TextProps } from "../../../components";
import { useClock } from "../../../hooks/useClock";
import { useFormat } from "../../../hooks/useFormat";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { checkRest } from "../../../store/workout/planThunks";
import { selectRestDeadline } from "../../../store/workout/selectors";
import { SECOND } from "../../../training/dates";
import { restLeftMs } from "../../../training/rest";
import type { Instant, Plan } from "../../../training/types";

const TICK_MS = 200;

/** It ticks by itself, so that the screen around it does not render each second. */
export function Stopwatch({
  since,
  ...text
}: TextProps & { since: Instant }): ReactElement {
  const format = useFormat();
  const seconds = useClock(
    (now) => Math.floor((now - since) / SECOND),
    TICK_MS,
  );
  return (
    <Text role="timer" tabular {...text}>
      {format.clock(seconds)}
    </Text>
  );
}

export function useRestSecondsLeft(plan: Plan): number {
  return useClock((now) => Math.ceil(restLeftMs(plan, now) / SECOND), TICK_MS);
}

export function RestCountdown({
  plan,
  ...text
}: TextProps & { plan: Plan }): ReactElement {
  const format = useFormat();
  const seconds = useRestSecondsLeft(plan);
  return (
    <Text role="timer" tabular {...text}>
      {format.clock(seconds)}
    </Text>
  );
}

/** Ends each rest at its deadline, whichever screen is showing. Mounted once. */
export function useRestWatch(): void {
  const dispatch = useAppDispatch();
  const isResting = useAppSelector(selectRestDeadline) !== null;
  useEffect(() => {
    if (!isResting) return;
    const timer = setInterval(() => void dispatch(checkRest()), TICK_MS);
    return () => clearInterval(timer);
  }, [dispatch, isResting]);
}
