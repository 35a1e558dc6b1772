import { getTranslator } from "../../i18n";
import { selectLanguage } from "../profile/selectors";
import { updateSchedule } from "../schedule/thunks";
import type { AppThunk } from "../types";
import { permissionAnswered } from "./slice";

/** Shows the system's prompt. The caller must have explained what notifications are for. */
export function requestNotifications(): AppThunk {
  return async (dispatch, getState, { services }) => {
    const t = getTranslator(selectLanguage(getState()), "reminders");
    dispatch(
      permissionAnswered(
        await services.reminders.requestPermission(t("title")),
      ),
    );
    await dispatch(updateSchedule({ hasAnsweredOffer: true }));
  };
}
