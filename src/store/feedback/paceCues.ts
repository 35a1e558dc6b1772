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
  selectSensedSet,
} from "../followAlong/selectors";
import { selectLanguage } from "../profile/selectors";
import { listenToSettledState } from "../sensor/settledState";
import type { Listen, RootState } from "../types";
import { selectCountingDraft } from "../workout/selectors";
import { selectIsVoiceOn } from "./selectors";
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

/** Also true for the rep that starts another set, whose count may be the lower one. */
function hasCountedRep(state: RootState, previousState: RootState): boolean {
  const { lastCountedRep } = state.sensor.memory;
  return (
    lastCountedRep !== previousState.sensor.memory.lastCountedRep &&
    Boolean(selectCountingDraft(state)?.count)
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

  listenToSettledState(listen, {
    predicate: ({ state, previousState }) =>
      hasCountedRep(state, previousState) &&
      selectFollowAlongStatus(state) !== "off",
    effect: async ({ state }, services) => {
      const position = selectSensedPosition(state);
      const set = selectSensedSet(state);
      if (!position || !set) return;
      // Counts are dropped during an announcement, which is obsolete once the user lifts.
      if (selectFollowAlongStatus(state) === "sensing")
        services.audio.stopSpeaking();
      if (position.phase === "switchingSides")
        await callSideSwitch(services, state);
      else if (shouldCount(position, set))
        speakNumber(services, state, position.displayedNumber);
    },
  });
}
