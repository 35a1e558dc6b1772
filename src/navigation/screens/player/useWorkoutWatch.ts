import { useEffect } from "react";
import { useServices } from "../../../hooks/useServices";
import {
  REST_COUNTDOWN_SEC,
  restCountedDown,
} from "../../../store/feedback/ticks";
import { timerCueReached } from "../../../store/feedback/timerCues";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { closeExpiredWorkout } from "../../../store/workout/lifecycleThunks";
import { checkRest } from "../../../store/workout/restThunks";
import {
  selectActiveWorkout,
  selectRestDeadline,
  selectRunningTimer,
} from "../../../store/workout/selectors";
import { SECOND } from "../../../training/dates";
import {
  getElapsedSec,
  getTimerCue,
} from "../../../training/workout/draft/timed";
import { hasExpired } from "../../../training/workout/lifecycle";
import { TICK_MS } from "./clocks";

const EXPIRY_CHECK_MS = 10 * SECOND;

function useRestWatch(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const deadline = useAppSelector(selectRestDeadline);
  useEffect(() => {
    if (deadline === null) return;
    let lastCountedSecond = REST_COUNTDOWN_SEC + 1;
    const interval = setInterval(() => {
      const secondsLeft = Math.ceil((deadline - services.now()) / SECOND);
      if (secondsLeft > 0 && secondsLeft < lastCountedSecond) {
        lastCountedSecond = secondsLeft;
        dispatch(restCountedDown({ secondsLeft }));
      }
      void dispatch(checkRest());
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [deadline, dispatch, services]);
}

function useSetTimerWatch(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const timer = useAppSelector(selectRunningTimer);
  useEffect(() => {
    if (!timer) return;
    let previousSec = getElapsedSec(timer, services.now());
    const interval = setInterval(() => {
      const elapsedSec = getElapsedSec(timer, services.now());
      const cue = getTimerCue(previousSec, elapsedSec, timer.targetSec);
      previousSec = elapsedSec;
      if (cue) dispatch(timerCueReached(cue));
    }, TICK_MS);
    return () => clearInterval(interval);
  }, [timer, dispatch, services]);
}

function useExpiryWatch(): void {
  const dispatch = useAppDispatch();
  const services = useServices();
  const workout = useAppSelector(
    (state) => selectActiveWorkout(state)?.workout,
  );
  useEffect(() => {
    if (!workout) return;
    const interval = setInterval(() => {
      if (hasExpired(workout, services.now()))
        void dispatch(closeExpiredWorkout());
    }, EXPIRY_CHECK_MS);
    return () => clearInterval(interval);
  }, [workout, dispatch, services]);
}

/** Runs the rest, a timed set's sounds and the 12-hour rule, whichever screen is showing. Mounted once. */
export function useWorkoutWatch(): void {
  useRestWatch();
  useSetTimerWatch();
  useExpiryWatch();
}
