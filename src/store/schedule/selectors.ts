import type { Schedule } from "../../training/schedule/schedule";
import { selectPlannedWorkoutsPerWeek } from "../programs/selectors";
import { selectNotifications } from "../reminders/slice";
import type { RootState } from "../types";

export function selectSchedule(state: RootState): Schedule {
  return state.setup.schedule;
}

/** Whether training reminders are on, and can be delivered. */
export function selectRemindsToTrain(state: RootState): boolean {
  const { remindsToTrain, weekdays } = selectSchedule(state);
  return (
    selectNotifications(state).hasPermission === true &&
    remindsToTrain &&
    weekdays.length > 0
  );
}

/** Workouts per week: the user's training days, or else the active program's. Null with neither. */
export function selectWeeklyGoal(state: RootState): number | null {
  return (
    selectSchedule(state).weekdays.length || selectPlannedWorkoutsPerWeek(state)
  );
}
