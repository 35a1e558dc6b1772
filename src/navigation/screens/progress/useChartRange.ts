import { useState } from "react";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import {
  getChartDateRange,
  getInitialRange,
  type ChartRange,
  type DateRange,
} from "../../../training/history/trends";

export interface ChartRangeState {
  range: ChartRange;
  dateRange: DateRange;
  setRange: (range: ChartRange) => void;
}

/** The period of a screen's charts. `logged` runs from the first day with data to the latest. */
export function useChartRange(logged?: DateRange | null): ChartRangeState {
  const today = useToday();
  const { weekStart } = useServices().device;
  const [chosenRange, setRange] = useState<ChartRange>();
  const bounds = logged ?? { from: today, to: today };
  const range = chosenRange ?? getInitialRange(today, bounds);
  const dateRange = getChartDateRange(range, today, bounds, weekStart);
  return { range, dateRange, setRange };
}
