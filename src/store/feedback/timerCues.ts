import { createAction } from "@reduxjs/toolkit";
import { getTranslator } from "../../i18n";
import type { TimerCue } from "../../training/workout/draft/timed";
import { selectLanguage } from "../profile/selectors";
import type { Listen } from "../types";
import { selectRunningTimer } from "../workout/selectors";
import { selectIsVoiceOn } from "./selectors";

export const timerCueReached = createAction<TimerCue>(
  "feedback/timerCueReached",
);

/** Beeps when a timed set starts and when it reaches its target, after haptic ticks. */
export function playTimerCues(listen: Listen): void {
  listen({
    actionCreator: timerCueReached,
    effect: async ({ payload: cue }, { getState, extra: { services } }) => {
      if (cue === "tick") return services.haptics.tick();

      const state = getState();
      const language = selectLanguage(state);
      const switchesSides =
        cue === "target" && selectRunningTimer(state)?.side === "first";
      const t = getTranslator(language, "activeSet");
      const message = t(
        switchesSides ? "timer.switchSides" : `timer.cue.${cue}`,
      );
      services.device.announce(message);

      const isVoiceOn = selectIsVoiceOn(state);
      // Queued speech would delay the beep.
      if (isVoiceOn) services.audio.stopSpeaking();
      await services.audio.beep();
      if (isVoiceOn && switchesSides)
        await services.audio.speak(message, language);
    },
  });
}
