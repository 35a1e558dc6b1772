import { translator } from "../../i18n";
import { MINUTE } from "../../training/dates";
import { selectConnectionStatus } from "../sensor/selectors";
import { selectLanguage, selectProfile } from "../setup/selectors";
import type { Listen } from "../types";
import { selectSetToDo } from "../workout/selectors";

/** Throttles the announcements of a flapping connection. */
const MIN_INTERVAL_MS = MINUTE;

/** A user who is lifting does not see the banner, and would assume that reps still count. */
export function announceConnectionLoss(listen: Listen): void {
  let announcedAt = -Infinity;
  listen({
    predicate: (_action, state, previousState) =>
      selectConnectionStatus(previousState) === "connected" &&
      selectConnectionStatus(state) === "reconnecting",
    effect: async (_action, { getState, extra: { services } }) => {
      const state = getState();
      if (!selectSetToDo(state) || !services.device.isInForeground()) return;
      if (services.now() - announcedAt < MIN_INTERVAL_MS) return;
      announcedAt = services.now();

      const language = selectLanguage(state);
      const message = translator(
        language,
        "sensorStatus",
      )("connectionLost.title");
      services.device.announce(message);
      if (selectProfile(state).voiceCoach)
        await services.audio.speak(message, language);
    },
  });
}
