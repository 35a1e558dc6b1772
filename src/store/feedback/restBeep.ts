import { isAnyOf } from "@reduxjs/toolkit";
import { SECOND } from "../../training/dates";
import type { Instant } from "../../training/types";
import { appBackgrounded, appForegrounded, appLaunched } from "../lifecycle";
import type { Listen } from "../types";
import { restEnded } from "../workout/slice";
import { selectIsVoiceOn } from "./selectors";

const TOO_LATE_MS = 5 * SECOND;

/** Beeps for a rest that ran out with the app in front. Any other had its notification. */
export function beepAfterRest(listen: Listen): void {
  let inFrontSince: Instant | null = null;

  listen({
    matcher: isAnyOf(appLaunched, appForegrounded, appBackgrounded),
    effect: (_action, { extra: { services } }) => {
      inFrontSince = services.device.isInForeground() ? services.now() : null;
    },
  });

  listen({
    actionCreator: restEnded,
    effect: async (
      { payload: { lateMs } },
      { getState, extra: { services } },
    ) => {
      if (inFrontSince === null || lateMs > TOO_LATE_MS) return;
      const inFrontMs = services.now() - inFrontSince;
      // It is negative after the clock was set back, which is no time away.
      if (inFrontMs >= 0 && inFrontMs < lateMs) return;
      if (selectIsVoiceOn(getState())) services.audio.stopSpeaking();
      await services.audio.beep();
    },
  });
}
