import { hasLapsed } from "../../training/challenge";
import { daysBetween, localDayAt } from "../../training/dates";
import { selectEnrollment, selectMinutesOf } from "../setup/selectors";
import type { RootState } from "../types";
import { challengeOutline } from "../workout/outline";
import { selectHasLiveWorkout } from "../workout/selectors";

/** Calendar days since the last challenge activity, or null if no resume-or-restart prompt is due. */
export function selectLapsedDays(state: RootState): number | null {
  const enrollment = selectEnrollment(state);
  const { openedAt } = state.lifecycle;
  if (
    !enrollment ||
    selectHasLiveWorkout(state) ||
    !hasLapsed(enrollment, openedAt)
  )
    return null;
  return daysBetween(localDayAt(enrollment.lastActiveAt), localDayAt(openedAt));
}

export function selectDayMinutes(state: RootState, day: number): number {
  return selectMinutesOf(state)(challengeOutline(state, day).items);
}
