import { getTranslator } from "../../i18n";
import { selectExerciseGetter } from "../profile/selectors";
import { selectIsSettled } from "../sensor/settledState";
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
      const t = getTranslator(selectFormat(getState()).language, "cues");
      services.device.announce(`${t("restOver")}. ${nextSetText}`);
    },
  });

  listen({
    actionCreator: setLogged,
    effect: async (
      { payload: { activeWorkout, set, records } },
      { condition, getState, extra: { services } },
    ) => {
      // The weight change that logged the set also gives the next set its weight.
      if (!selectIsSettled(getState()))
        await condition((_action, state) => selectIsSettled(state));
      const format = selectFormat(getState());
      const t = getTranslator(format.language, "player");
      const { loadType } = selectExerciseGetter(getState())(set.exerciseId);
      const lift = format.set(set, loadType);
      const result = t(records.length > 0 ? "newRecord" : "setLogged", {
        lift,
      });
      const { rest } = activeWorkout.plan;
      const next = rest
        ? getTranslator(format.language, "common")("restLength.spoken", {
            seconds: rest.lengthSec,
          })
        : selectNextSetText(getState());
      services.device.announce(next ? `${result}. ${next}` : result);
    },
  });
}
