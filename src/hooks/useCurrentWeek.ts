import { startOfWeek } from "../training/dates";
import type { LocalDay } from "../training/types";
import { useServices } from "./useServices";
import { useToday } from "./useToday";

/** Returns the first day of the current week. */
export function useCurrentWeek(): LocalDay {
  return startOfWeek(useToday(), useServices().device.weekStart);
}
