import { SECOND } from "../../dates";
import { clamp, SECONDS } from "../../limits";
import type { Instant } from "../../types";
import type { DraftEvent, SetTimer, TimedDraft } from "./types";

/** The time to get into position after the tap. */
export const COUNT_IN_SEC = 5;

/** The last seconds before the start and before the target. */
const TICKED_SEC = 3;

export const IDLE_TIMER: SetTimer = { status: "idle" };

export type RunningTimer = Extract<SetTimer, { status: "running" }>;

/** Returns the whole seconds held on the running side. It is negative during the count-in. */
export function getElapsedSec(timer: RunningTimer, now: Instant): number {
  return clamp(Math.floor((now - timer.startsAt) / SECOND), {
    min: -COUNT_IN_SEC,
    max: SECONDS.max,
  });
}

export type TimerCue = "tick" | "start" | "target";

/** Returns the cue for the timer's advance from `previousSec` to `elapsedSec`. */
export function getTimerCue(
  previousSec: number,
  elapsedSec: number,
  targetSec: number,
): TimerCue | null {
  if (elapsedSec <= previousSec || previousSec >= targetSec) return null;
  if (elapsedSec >= targetSec) return "target";
  if (previousSec < 0 && elapsedSec >= 0) return "start";
  const leftSec = elapsedSec < 0 ? -elapsedSec : targetSec - elapsedSec;
  return leftSec <= TICKED_SEC ? "tick" : null;
}

function startTimer(now: Instant, firstSideSec: number | null): SetTimer {
  const startsAt = now + COUNT_IN_SEC * SECOND;
  return { status: "running", startsAt, firstSideSec };
}

/** A one-sided set's time is per side, so it is that of the shorter side. */
function stopTimer(
  timer: RunningTimer,
  status: "stopped" | "interrupted",
  now: Instant,
  perSide: boolean,
): SetTimer {
  const holds = [timer.firstSideSec ?? 0, getElapsedSec(timer, now)].filter(
    (seconds) => seconds > 0,
  );
  if (holds.length === 0) return IDLE_TIMER;
  const heldSec = Math.min(...holds);
  return perSide && timer.firstSideSec === null
    ? { status, heldSec, isSecondSideDue: true }
    : { status, heldSec };
}

function reduceTimer(
  timer: SetTimer,
  event: DraftEvent,
  perSide: boolean,
): SetTimer {
  if (timer.status !== "running") {
    if (event.type === "sideSwitched" && "isSecondSideDue" in timer)
      return startTimer(event.now, timer.heldSec);
    return event.type === "timerStarted" ? startTimer(event.now, null) : timer;
  }
  switch (event.type) {
    case "sideSwitched": {
      const elapsedSec = getElapsedSec(timer, event.now);
      return timer.firstSideSec === null && elapsedSec > 0
        ? startTimer(event.now, elapsedSec)
        : timer;
    }
    case "timerStopped":
      return stopTimer(timer, "stopped", event.now, perSide);
    case "timerInterrupted":
      return stopTimer(timer, "interrupted", event.now, perSide);
    default:
      return timer;
  }
}

/** An entered time corrects the time held or, before the timer has run, sets the target. */
function enterSeconds(draft: TimedDraft, seconds?: number): TimedDraft {
  if (seconds === undefined) return draft;
  return "heldSec" in draft.timer
    ? { ...draft, timer: { ...draft.timer, heldSec: seconds } }
    : { ...draft, targetSec: seconds };
}

export function reduceTimedDraft(
  draft: TimedDraft,
  event: DraftEvent,
  perSide: boolean,
): TimedDraft {
  if (event.type === "valuesEntered") {
    const { seconds, weightKg = draft.weightKg } = event.values;
    return { ...enterSeconds(draft, seconds), weightKg };
  }
  const timer = reduceTimer(draft.timer, event, perSide);
  return timer === draft.timer ? draft : { ...draft, timer };
}
