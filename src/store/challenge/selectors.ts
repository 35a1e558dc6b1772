import { hasLapsed } from "../../training/challenge";
import { DAY } from "../../training/dates";
import { selectEnrollment, selectMinutesOf } from "../setup/selectors";
import type { RootState } from "../types";
import { challengeOutline } from "../workout/outline";
import { selectHasLiveWorkout } from "../workout/selectors";

/** How many days the challenge has lain idle, if that calls for "resume or restart". */
export function selectLapsedDays(state: RootState): number | null {
  const enrollment = selectEnrollment(state);
  const { openedAt } = state.lifecycle;
  if (
    !enrollment ||
    selectHasLiveWorkout(state) ||
    !hasLapsed(enrollment, openedAt)
  )
    return null;
  return Math.floor((openedAt - enrollment.lastActiveAt) / DAY);
}

export function selectDayMinutes(state: RootState, day: number): number {
  return selectMinutesOf(state)(challengeOutline(state, day).items);
}
