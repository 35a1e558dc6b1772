import { translator } from "../../i18n";
import type { Listen } from "../types";
import { restEnded, setLogged } from "../workout/slice";
import { selectFormat, selectNextSetText } from "./selectors";

/** Announces the workout events that do not move the screen reader's focus. */
export function announceWorkoutEvents(listen: Listen): void {
  listen({
    actionCreator: restEnded,
    effect: (_action, { getState, extra: { services } }) => {
      const nextSetText = selectNextSetText(getState());
      if (nextSetText === null || !services.device.isInForeground()) return;
      const t = translator(selectFormat(getState()).language, "cues");
      services.device.announce(`${t("restOver")}. ${nextSetText}`);
    },
  });

  listen({
    actionCreator: setLogged,
    effect: (
      { payload: { set, records } },
      { getState, extra: { services } },
    ) => {
      if (records.length === 0) return;
      const format = selectFormat(getState());
      const t = translator(format.language, "player");
      services.device.announce(t("newRecord", { lift: format.set(set) }));
    },
  });
}
