import { useToday } from "../../../hooks/useToday";
import { useJournalDateRangeQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectActiveEnrollment } from "../../../store/programs/selectors";
import { selectWeeklyGoal } from "../../../store/schedule/selectors";
import { countDaysBetween, toLocalDay } from "../../../training/dates";
import { countPlannedWorkouts } from "../../../training/history/recap";
import type { DateRange } from "../../../training/history/trends";

/** Training days are stored without a date, so older periods are not held to them. */
const MAX_SCHEDULE_AGE_DAYS = 31;

/** Returns the workouts planned for `dateRange`, or 0 if no plan is known for it. */
export function usePlannedCount(
  dateRange: DateRange,
  doneCount: number,
): number {
  const today = useToday();
  const weeklyGoal = useAppSelector(selectWeeklyGoal) ?? 0;
  const enrollment = useAppSelector(selectActiveEnrollment);
  const firstDay = useJournalDateRangeQuery().data?.from ?? today;
  if (
    !enrollment &&
    countDaysBetween(dateRange.to, today) > MAX_SCHEDULE_AGE_DAYS
  )
    return 0;
  const startDay = enrollment ? toLocalDay(enrollment.resumedAt) : firstDay;
  return countPlannedWorkouts(dateRange, weeklyGoal, startDay, doneCount);
}
