import { toLocalDay, SECOND } from "../training/dates";
import type { LocalDay } from "../training/types";
import { useClock } from "./useClock";

export function useToday(): LocalDay {
  return useClock((now) => toLocalDay(now), 30 * SECOND);
}
