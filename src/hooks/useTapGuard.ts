import { createContext, use } from "react";

export interface TapGuard {
  /** Briefly blocks touches near a point, given in page coordinates. */
  blockAround(point: { pageX: number; pageY: number }): void;
  /** Briefly blocks all touches, after a tap whose position is unknown. */
  blockScreen(): void;
}

/** Null on the error screens, which render outside the provider. */
export const TapGuardContext = createContext<TapGuard | null>(null);

/** `Touchable` and `useConfirm` call it. Only a tap that uses neither has to. */
export function useTapGuard(): TapGuard | null {
  return use(TapGuardContext);
}
