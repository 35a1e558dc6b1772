import { createSelector, lruMemoize } from "@reduxjs/toolkit";
import { getTranslator } from "../../i18n";
import type { RestAlert } from "../../services/restAlerts/types";
import { appOpened } from "../lifecycle";
import { selectLanguage } from "../profile/selectors";
import { permissionAnswered } from "../reminders/slice";
import type { Listen } from "../types";
import { selectRestDeadline } from "../workout/selectors";
import { restEnded } from "../workout/slice";
import { selectNextSetText } from "./selectors";

const selectRestAlert = createSelector(
  [selectRestDeadline, selectNextSetText, selectLanguage],
  (at, body, language): RestAlert | null => {
    if (at === null || body === null) return null;
    const t = getTranslator(language, "cues");
    return { at, title: t("restOver"), body, channelName: t("channel") };
  },
  // The default cache would keep an entry for every deadline.
  { memoize: lruMemoize },
);

/** Keeps the scheduled notification equal to the running rest. */
export function scheduleRestAlert(listen: Listen): void {
  listen({
    predicate: (action, state, before) =>
      appOpened(action) ||
      permissionAnswered.match(action) ||
      selectRestAlert(state) !== selectRestAlert(before),
    effect: async (action, { getState, extra: { services } }) => {
      // Out of sight, the notification is this rest's one sound, and must stay.
      if (restEnded.match(action) && !services.device.isInForeground()) return;
      const alert = selectRestAlert(getState());
      await (alert
        ? services.restAlerts.schedule(alert)
        : services.restAlerts.cancel());
    },
  });
}
