import type { Tap, TapGuard } from "../../hooks/useTapGuard";

/** Longer than Android's double-tap timeout of 300 ms. */
export const GUARD_MS = 350;
/** The longest that a pending task keeps an area blocked. Its control stays disabled. */
export const MAX_HOLD_MS = 3000;

interface GuardedTap extends Tap {
  pendingTaskCount: number;
}

export interface TapGuardState {
  tap: GuardedTap;
  durationMs: number;
}

export interface TapGuardController extends TapGuard {
  /** Unblocks the area, unless a newer state has replaced `expiredState`. */
  expireState(expiredState: TapGuardState): void;
}

function containsPoint(area: Tap["area"], x: number, y: number): boolean {
  if (area === null) return false;
  if (area === "screen") return true;
  const { left, top, width, height } = area;
  return x > left && x < left + width && y > top && y < top + height;
}

/** The caller renders each state, and calls `expireState` after its `durationMs`. */
export function createTapGuard(
  onChange: (state: TapGuardState | null) => void,
): TapGuardController {
  let state: TapGuardState | null = null;
  let causingTap: GuardedTap | null = null;

  function setState(nextState: TapGuardState | null): void {
    state = nextState;
    onChange(nextState);
  }

  /** Only tasks that start in this turn of the event loop belong to `tap`, so that a timer's never extend its guard. */
  function acceptTasks(tap: GuardedTap): void {
    causingTap = tap;
    setTimeout(() => {
      if (causingTap === tap) causingTap = null;
    }, 0);
  }

  function guardTap(tap: Tap): void {
    const guardedTap = { ...tap, pendingTaskCount: 0 };
    acceptTasks(guardedTap);
    setState({ tap: guardedTap, durationMs: GUARD_MS });
  }

  function holdTap(tap: GuardedTap, task: Promise<unknown>): void {
    tap.pendingTaskCount++;
    if (state?.tap === tap) setState({ tap, durationMs: MAX_HOLD_MS });
    // The delay keeps a control from flickering during a fast write.
    const busyTimer = setTimeout(() => tap.setIsBusy?.(true), GUARD_MS);

    function finishTask(): void {
      clearTimeout(busyTimer);
      // The handler may go on to start another task.
      acceptTasks(tap);
      tap.pendingTaskCount--;
      if (tap.pendingTaskCount > 0) return;
      tap.setIsBusy?.(false);
      // The task may have revealed other controls just now.
      if (state?.tap === tap) setState({ tap, durationMs: GUARD_MS });
    }
    task.then(finishTask, finishTask);
  }

  return {
    guardTap,
    blockScreen: () => guardTap({ area: "screen" }),
    holdUntil(task) {
      if (causingTap) holdTap(causingTap, task);
    },
    isBlocked: ({ pageX, pageY }) =>
      state !== null && containsPoint(state.tap.area, pageX, pageY),
    expireState(expiredState) {
      if (state === expiredState) setState(null);
    },
  };
}
