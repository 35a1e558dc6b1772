import { getTranslator } from "../../i18n";
import type { Services } from "../../services/types";
import { getCountedDraft } from "../../training/sensor/sensedDraft";
import { getRestLeftMs } from "../../training/workout/rest";
import {
  selectFollowAlongStatus,
  selectIsFollowingAlong,
  selectNeedsCountCheck,
  selectStartsOnRep,
} from "../followAlong/selectors";
import { appBackgrounded } from "../lifecycle";
import { selectLanguage, selectProfile } from "../profile/selectors";
import { updateProfile } from "../profile/thunks";
import { selectIsConnectionLost } from "../sensor/selectors";
import { listenToSettledState } from "../sensor/settledState";
import { playerFocusChanged } from "../sensor/slice";
import type { AppThunk, Listen, RootState } from "../types";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectDraft,
  selectHasActiveWorkout,
  selectRest,
} from "../workout/selectors";
import { workoutLoaded } from "../workout/slice";
import { selectIsVoiceOn } from "./selectors";
import {
  selectDialSpeech,
  selectNextExerciseSpeech,
  selectRecordSpeech,
  selectSetSpeech,
} from "./speechTexts";
import { REST_COUNTDOWN_SEC, restCountedDown } from "./ticks";

export function setVoiceOn(isOn: boolean): AppThunk {
  return (dispatch, getState) => {
    const { followAlong, voiceCoach } = selectProfile(getState());
    return dispatch(
      updateProfile(
        followAlong
          ? { followAlongMuted: !isOn, voiceCoach: voiceCoach && isOn }
          : { voiceCoach: isOn },
      ),
    );
  };
}

/** Speaks `sentences` as one announcement, if the voice is on and the app is in front. */
export async function speakSentences(
  { audio, device }: Services,
  state: RootState,
  sentences: readonly (string | null)[],
): Promise<void> {
  const text = sentences.filter(Boolean).join(" ");
  if (text !== "" && selectIsVoiceOn(state) && device.isInForeground())
    await audio.speak(text, selectLanguage(state));
}

type Phase = "rest" | "waiting" | "paused" | "set" | "finished";

function selectLoggedSetCount(state: RootState): number {
  return selectActiveWorkout(state)?.sets.length ?? 0;
}

function selectPhase(state: RootState): Phase {
  if (selectRest(state)) return "rest";
  const hasSets = selectLoggedSetCount(state) > 0;
  if (hasSets && !selectCurrentSet(state) && selectIsFollowingAlong(state))
    return "finished";
  const status = selectFollowAlongStatus(state);
  return status === "waiting" || status === "paused" ? status : "set";
}

/** Identifies what the coach is talking about. Speech ends when it changes. */
function selectTopic(state: RootState): string | null {
  return selectIsVoiceOn(state) && selectHasActiveWorkout(state)
    ? `${selectPhase(state)} ${selectCurrentSet(state)?.id}`
    : null;
}

function selectPhaseSentences(state: RootState): (string | null)[] {
  const language = selectLanguage(state);
  const t = getTranslator(language, "coach");
  const set = selectCurrentSet(state);
  switch (selectPhase(state)) {
    case "rest":
      return [
        t("spoken.rest"),
        selectNextExerciseSpeech(state),
        selectDialSpeech(state),
      ];
    case "waiting":
      return [
        selectDialSpeech(state),
        selectStartsOnRep(state) ? selectSetSpeech(state) : t("spoken.waiting"),
      ];
    case "paused":
      if (!selectNeedsCountCheck(state)) return [];
      return [
        selectIsConnectionLost(state)
          ? `${getTranslator(language, "sensorStatus")("connectionLost.title")}.`
          : null,
        t("spoken.checkCount"),
      ];
    case "finished":
      return [t("spoken.finished")];
    case "set":
      if (getCountedDraft(selectDraft(state))) return [];
      return [
        set?.startsWithoutRest ? selectDialSpeech(state) : null,
        selectSetSpeech(state),
      ];
  }
}

export function coachByVoice(listen: Listen): void {
  /** What was said about the next set in the last seconds of the running rest. */
  let previewedSpeech: string | null = null;

  listenToSettledState(listen, {
    predicate: ({ state, previousState }) =>
      selectTopic(state) !== selectTopic(previousState),
    effect: async ({ action, state, previousState }, services) => {
      services.audio.stopSpeaking();
      const wasPreviewed =
        getRestLeftMs(selectRest(previousState), services.now()) === 0 &&
        selectPhase(state) === "set" &&
        previewedSpeech === selectSetSpeech(state);
      previewedSpeech = null;
      // A workout found at launch is not under way yet.
      if (wasPreviewed || workoutLoaded.match(action)) return;
      const hasLoggedSet =
        selectLoggedSetCount(state) > selectLoggedSetCount(previousState);
      await speakSentences(services, state, [
        hasLoggedSet ? selectRecordSpeech(state) : null,
        ...selectPhaseSentences(state),
      ]);
    },
  });

  // A rating or a correction can change the next weight during the rest.
  listenToSettledState(listen, {
    predicate: ({ state, previousState }) =>
      selectTopic(state) !== null &&
      selectTopic(state) === selectTopic(previousState) &&
      selectPhase(state) === "rest" &&
      selectDialSpeech(state) !== selectDialSpeech(previousState),
    effect: ({ state }, services) =>
      speakSentences(services, state, [selectDialSpeech(state)]),
  });

  listen({
    actionCreator: restCountedDown,
    effect: async (
      { payload: { secondsLeft } },
      { getState, extra: { services } },
    ) => {
      const state = getState();
      if (secondsLeft !== REST_COUNTDOWN_SEC || !selectIsVoiceOn(state)) return;
      // No set starts before the awaited tap, and the dial instruction may still be playing.
      if (selectFollowAlongStatus(state) === "waiting") return;
      previewedSpeech = selectSetSpeech(state);
      const t = getTranslator(selectLanguage(state), "coach");
      await speakSentences(services, state, [
        t("spoken.tenSeconds"),
        previewedSpeech,
      ]);
    },
  });

  // With no set left the Summary opens by itself, which must not cut off a record.
  listen({
    predicate: (action, state) =>
      selectTopic(state) !== null &&
      (appBackgrounded.match(action) ||
        (playerFocusChanged.match(action) &&
          !action.payload &&
          selectCurrentSet(state) !== null)),
    effect: (_action, { extra: { services } }) => services.audio.stopSpeaking(),
  });
}
