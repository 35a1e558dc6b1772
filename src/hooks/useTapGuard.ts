import { createContext, use } from "react";

/** In page coordinates. */
export interface Rectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface Tap {
  /** Where a second tap is blocked. Null for a press that has no position. */
  area: Rectangle | "screen" | null;
  /** Disables the tapped control while a slow task that it started is pending. */
  setIsBusy?: (isBusy: boolean) => void;
}

export interface TapGuard {
  /** Briefly blocks touches in the area of `tap`. */
  guardTap(tap: Tap): void;
  /** Briefly blocks all touches, after a tap whose position is unknown. */
  blockScreen(): void;
  /** Extends the guard of the tap that is being handled, if any, until `task` settles. */
  holdUntil(task: Promise<unknown>): void;
  isBlocked(point: { pageX: number; pageY: number }): boolean;
}

export const TapGuardContext = createContext<TapGuard | null>(null);

/** The kit and `useAttempt` call it. A screen does only for a task that `useAttempt` does not await. */
export function useTapGuard(): TapGuard {
  const tapGuard = use(TapGuardContext);
  if (!tapGuard) throw new Error("TapGuardProvider is missing.");
  return tapGuard;
}
