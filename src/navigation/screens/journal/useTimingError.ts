import { useClock } from "../../../hooks/useClock";
import { SECOND } from "../../../training/dates";
import {
  findTimingError,
  type Timing,
  type TimingError,
} from "../../../training/history/timing";

export function useTimingError(timing: Timing | null): TimingError | null {
  return useClock((now) => timing && findTimingError(timing, now), 10 * SECOND);
}
