import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useVolumeTrendQuery } from "../../../store/progress/reads";
import {
  getChartSpan,
  openingRange,
  weekBarsOf,
  type DaySpan,
} from "../../../training/trends";

/** Keeps the first chart's data cached, so that `Progress` draws it in its first frame. */
export function ProgressPrefetch({ trained }: { trained: DaySpan }): null {
  const today = useToday();
  const { weekStart } = useServices().device;
  const span = getChartSpan(openingRange(today, trained), today, trained);
  useVolumeTrendQuery(weekBarsOf(span, weekStart));
  return null;
}
