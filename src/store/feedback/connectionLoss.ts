import { getTranslator } from "../../i18n";
import { MINUTE } from "../../training/dates";
import type { Instant } from "../../training/types";
import { selectConnectionStatus } from "../sensor/selectors";
import { selectLanguage } from "../profile/selectors";
import type { Listen, RootState } from "../types";
import { selectCurrentSet } from "../workout/selectors";
import { speakSentences } from "./voiceCoach";

/** Throttles the announcements of a flapping connection. */
const MIN_INTERVAL_MS = MINUTE;

function hasLostConnection(
  state: RootState,
  previousState: RootState,
): boolean {
  return (
    selectConnectionStatus(previousState) === "connected" &&
    selectConnectionStatus(state) === "reconnecting"
  );
}

/** A user who is lifting does not see the banner, and would assume that reps still count. */
export function announceConnectionLoss(listen: Listen): void {
  let announcedAt = -Infinity;
  listen({
    predicate: (_action, state, previousState) =>
      hasLostConnection(state, previousState),
    effect: (_action, { getState, extra: { services } }) => {
      const state = getState();
      if (!selectCurrentSet(state) || !services.device.isInForeground()) return;
      if (services.now() - announcedAt < MIN_INTERVAL_MS) return;
      announcedAt = services.now();

      const language = selectLanguage(state);
      const message = getTranslator(
        language,
        "sensorStatus",
      )("connectionLost.title");
      services.device.announce(message);
    },
  });
}

/**
 * The last word on a flapping connection must be "lost", so the throttle applies to
 * "restored". A loss goes unspoken only if "lost" was the last word, under a minute ago.
 */
export function speakConnectionChanges(listen: Listen): void {
  let lossSpokenAt: Instant | null = null;
  let restoredAt = -Infinity;
  listen({
    predicate: (_action, state, previousState) =>
      selectConnectionStatus(state) !== selectConnectionStatus(previousState),
    effect: async (
      _action,
      { getState, getOriginalState, extra: { services } },
    ) => {
      const state = getState();
      if (!selectCurrentSet(state)) {
        lossSpokenAt = null;
        return;
      }
      const language = selectLanguage(state);
      const now = services.now();
      if (hasLostConnection(state, getOriginalState())) {
        if (lossSpokenAt !== null && now - lossSpokenAt < MIN_INTERVAL_MS)
          return;
        lossSpokenAt = now;
        const t = getTranslator(language, "sensorStatus");
        await speakSentences(services, state, [t("connectionLost.title")]);
      } else if (
        selectConnectionStatus(state) === "connected" &&
        lossSpokenAt !== null &&
        now - restoredAt >= MIN_INTERVAL_MS
      ) {
        lossSpokenAt = null;
        restoredAt = now;
        const t = getTranslator(language, "coach");
        await speakSentences(services, state, [t("spoken.connectionRestored")]);
      }
    },
  });
}
