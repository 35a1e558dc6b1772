import { useCallback, useSyncExternalStore } from "react";
import type { Instant } from "../training/types";
import { useServices } from "./useServices";

/**
 * Follows the clock, and renders only when `read` gives a new value. It reads
 * the time rather than counting ticks, since timers stop in the background.
 */
export function useClock<Value extends string | number | null>(
  read: (now: Instant) => Value,
  everyMs: number,
): Value {
  const services = useServices();
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(onTick, everyMs);
      const stopListening = services.device.onForegroundChange(onTick);
      return () => {
        clearInterval(timer);
        stopListening();
      };
    },
    [services, everyMs],
  );
  return useSyncExternalStore(subscribe, () => read(services.now()));
}
