import { localDayAt, SECOND } from "../training/dates";
import type { LocalDay } from "../training/types";
import { useClock } from "./useClock";

export function useToday(): LocalDay {
  return useClock((now) => localDayAt(now), 30 * SECOND);
}
