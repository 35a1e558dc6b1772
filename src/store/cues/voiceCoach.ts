import { translator } from "../../i18n";
import { fromKg, isSameWeight } from "../../training/weights";
import { appBackgrounded } from "../lifecycle";
import { selectTargetWeightKg } from "../sensor/playerStatus";
import { selectLanguage, selectProfile } from "../setup/selectors";
import type { Listen, RootState } from "../types";
import { selectSetToDo, type SetToDo } from "../workout/selectors";
import { workoutLoaded } from "../workout/slice";
import { selectFormat } from "./selectors";

function selectCoachedSet(state: RootState): SetToDo | null {
  return selectProfile(state).voiceCoach ? selectSetToDo(state) : null;
}

function buildAnnouncement(state: RootState, { exercise }: SetToDo): string {
  const { language, units, weightValue } = selectFormat(state);
  const t = translator(language, "cues");
  const weightKg = selectTargetWeightKg(state);
  // Voices spell out "lb" and "kg", so the units are written as words.
  const weight = isSameWeight(weightKg, 0)
    ? t("spoken.bodyweight")
    : t(`spoken.${units}`, {
        count: fromKg(weightKg, units),
        value: weightValue(weightKg),
      });
  const next = t("spoken.next", { exercise: exercise.name, weight });
  return [next, ...exercise.cues.slice(0, 1)].join(" ");
}

export function coachByVoice(listen: Listen): void {
  listen({
    predicate: (_action, state, before) =>
      selectCoachedSet(state)?.exercise.id !==
      selectCoachedSet(before)?.exercise.id,
    effect: async (action, { getState, extra: { services } }) => {
      services.audio.stopSpeaking();
      const state = getState();
      const set = selectCoachedSet(state);
      // A workout found at launch is not under way yet.
      if (!set || workoutLoaded.match(action)) return;
      await services.audio.speak(
        buildAnnouncement(state, set),
        selectLanguage(state),
      );
    },
  });

  listen({
    predicate: (action, state) =>
      appBackgrounded.match(action) && selectCoachedSet(state) !== null,
    effect: (_action, { extra: { services } }) => services.audio.stopSpeaking(),
  });
}
