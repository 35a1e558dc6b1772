import { shallowEqual } from "react-redux";
import { getTranslator } from "../../i18n";
import type { Services } from "../../services/types";
import {
  isAlternating,
  type PacedSet,
  type PacePosition,
} from "../../training/workout/draft/paced";
import {
  selectFollowAlongStatus,
  selectPacedSet,
  selectPacePosition,
  selectSensedPosition,
} from "../followAlong/selectors";
import { selectLanguage } from "../profile/selectors";
import type { Listen, RootState } from "../types";
import { selectIsVoiceOn } from "./selectors";
import { hasSensedRep } from "./ticks";
import { speakSentences } from "./voiceCoach";

/** The last seconds of a count-in or a hold, which are counted aloud. */
const COUNTED_SEC = 3;
/** A hold also calls out each multiple of this many seconds left. */
const HOLD_INTERVAL_SEC = 10;

function shouldCount(
  { phase, displayedNumber, side }: PacePosition,
  set: PacedSet,
): boolean {
  if (phase === "done") return false;
  if (phase !== "working") return displayedNumber <= COUNTED_SEC;
  if (set.target.metric === "reps")
    return !isAlternating(set) || side === "first";
  return (
    displayedNumber <= COUNTED_SEC || displayedNumber % HOLD_INTERVAL_SEC === 0
  );
}

function speakNumber(
  { audio, device }: Services,
  state: RootState,
  value: number,
): void {
  if (selectIsVoiceOn(state))
    audio.speakCount(String(value), selectLanguage(state));
  else device.announce(String(value));
}

function callSideSwitch(services: Services, state: RootState): Promise<void> {
  const message = getTranslator(
    selectLanguage(state),
    "activeSet",
  )("timer.switchSides");
  if (!selectIsVoiceOn(state)) services.device.announce(message);
  return speakSentences(services, state, [message]);
}

/** Counts a set that is followed along: aloud, or else to the screen reader. */
export function playPaceCues(listen: Listen): void {
  listen({
    predicate: (_action, state, previousState) =>
      selectFollowAlongStatus(state) === "pacing" &&
      !shallowEqual(
        selectPacePosition(state),
        selectPacePosition(previousState),
      ),
    effect: async (
      _action,
      { getState, getOriginalState, extra: { services } },
    ) => {
      const state = getState();
      const position = selectPacePosition(state);
      const set = selectPacedSet(state);
      if (!position || !set) return;
      const previousPhase = selectPacePosition(getOriginalState())?.phase;
      const startedPhase =
        position.phase === previousPhase ? null : position.phase;

      if (startedPhase === "working") services.audio.stopSpeaking();
      if (shouldCount(position, set)) {
        services.haptics.tick();
        speakNumber(services, state, position.displayedNumber);
      }
      const hasSideEnded =
        startedPhase === "switchingSides" || startedPhase === "done";
      if (hasSideEnded && set.target.metric === "duration")
        void services.audio.beep();
      if (startedPhase === "switchingSides")
        await callSideSwitch(services, state);
    },
  });

  listen({
    predicate: (_action, state, previousState) =>
      selectFollowAlongStatus(state) !== "off" &&
      hasSensedRep(state, previousState),
    effect: async (_action, { getState, extra: { services } }) => {
      const position = selectSensedPosition(getState());
      // Counts are dropped during an announcement, which is obsolete once the user lifts.
      if (selectFollowAlongStatus(getState()) === "sensing")
        services.audio.stopSpeaking();
      if (position?.phase === "switchingSides")
        await callSideSwitch(services, getState());
      else if (position)
        speakNumber(services, getState(), position.displayedNumber);
    },
  });
}
