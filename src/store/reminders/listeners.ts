import { readLatestWorkout } from "../../db/history/journal";
import { getTranslator } from "../../i18n";
import type { Reminder } from "../../services/reminders/types";
import {
  getReminderTimes,
  UNSAVED_REMINDER_DELAY_MS,
} from "../../training/schedule/schedule";
import type { Instant, LocalDay } from "../../training/types";
import { appOpened } from "../lifecycle";
import { selectLanguage } from "../profile/selectors";
import { selectDueDay } from "../programs/selectors";
import { isHistoryChange } from "../reads";
import { selectRemindsToTrain, selectSchedule } from "../schedule/selectors";
import type { Listen, RootState } from "../types";
import {
  selectActiveWorkout,
  selectHasActiveWorkout,
} from "../workout/selectors";
import { permissionRead, selectNotifications } from "./slice";

function selectHasPermission(state: RootState): boolean | null {
  return selectNotifications(state).hasPermission;
}

/** False until the permission has been read, which at launch is the first change. */
function hasInputChanged(
  state: RootState,
  previousState: RootState,
  selectors: ((state: RootState) => unknown)[],
): boolean {
  return (
    selectHasPermission(state) !== null &&
    [selectHasPermission, selectSchedule, selectLanguage, ...selectors].some(
      (select) => select(state) !== select(previousState),
    )
  );
}

/** The user can change the permission in the system's settings. */
export function followNotificationPermission(listen: Listen): void {
  listen({
    matcher: appOpened,
    effect: async (_action, { dispatch, extra: { services } }) => {
      dispatch(permissionRead(await services.reminders.hasPermission()));
    },
  });
}

function createTrainingReminder(
  state: RootState,
  lastWorkoutDay: LocalDay | undefined,
  now: Instant,
): Reminder {
  const t = getTranslator(selectLanguage(state), "reminders");
  const dueDay = selectDueDay(state);
  const trainedDay =
    selectActiveWorkout(state)?.workout.localDay ?? lastWorkoutDay;
  return {
    times: getReminderTimes(selectSchedule(state), trainedDay, now),
    title: t("training.title"),
    body: dueDay
      ? t("training.programBody", { day: dueDay.day, title: dueDay.title })
      : t("training.body"),
    channelName: t("title"),
  };
}

/** Each return to the app schedules afresh, which extends the series and applies the time zone. */
export function scheduleTrainingReminders(listen: Listen): void {
  listen({
    predicate: (action, state, previousState) =>
      hasInputChanged(state, previousState, [
        selectDueDay,
        selectHasActiveWorkout,
      ]) ||
      (selectRemindsToTrain(state) &&
        (appOpened(action) || isHistoryChange(action))),
    effect: async (_action, { getState, extra: { db, services } }) => {
      const latest = selectRemindsToTrain(getState())
        ? await db.read((sql) => readLatestWorkout(sql, services.now()))
        : null;
      // The reminders may have been turned off during the read.
      const state = getState();
      await services.reminders.schedule(
        "training",
        selectRemindsToTrain(state)
          ? createTrainingReminder(state, latest?.localDay, services.now())
          : null,
      );
    },
  });
}

/** Null unless a workout with sets is in progress. */
function selectUnsavedSince(state: RootState): Instant | null {
  const activeWorkout = selectActiveWorkout(state);
  return activeWorkout?.sets.length ? activeWorkout.workout.updatedAt : null;
}

function createUnsavedReminder(state: RootState): Reminder | null {
  const unsavedSince = selectUnsavedSince(state);
  const isEnabled =
    selectHasPermission(state) && selectSchedule(state).remindsToSave;
  if (!isEnabled || unsavedSince === null) return null;
  const t = getTranslator(selectLanguage(state), "reminders");
  return {
    times: [unsavedSince + UNSAVED_REMINDER_DELAY_MS],
    title: t("unsaved.title"),
    body: t("unsaved.body"),
    channelName: t("title"),
  };
}

export function scheduleUnsavedReminder(listen: Listen): void {
  listen({
    predicate: (_action, state, previousState) =>
      hasInputChanged(state, previousState, [selectUnsavedSince]),
    effect: (_action, { getState, extra: { services } }) =>
      services.reminders.schedule("unsaved", createUnsavedReminder(getState())),
  });
}
