import type { LoadType } from "../../catalog/types";
import { getTranslator } from "../../i18n";
import type { Format } from "../../i18n/format";
import { fromKg, isSameWeight } from "../../training/equipment/weights";
import { createSetResult, getMeasure } from "../../training/measures";
import type { Measure } from "../../training/types";
import { selectExerciseGetter } from "../profile/selectors";
import { selectTargetWeightKg } from "../sensor/playerStatus";
import type { RootState } from "../types";
import { selectDialInstruction } from "../workout/dialInstruction";
import {
  selectActiveWorkout,
  selectCurrentSet,
  selectFreshRecord,
  selectSensedDraft,
  selectSetValues,
} from "../workout/selectors";
import { selectFormat } from "./selectors";

function formatLoad(
  { language, units, weightValue }: Format,
  weightKg: number,
  loadType: LoadType,
): string {
  const t = getTranslator(language, "cues");
  if (isSameWeight(weightKg, 0)) return t("spoken.bodyweight");
  // Voices spell out "lb" and "kg", so the units are written as words.
  const weight = t(`spoken.${units}`, {
    count: fromKg(weightKg, units),
    value: weightValue(weightKg),
  });
  if (loadType === "assisted") return t("spoken.assistance", { weight });
  return loadType === "bodyweight" ? t("spoken.added", { weight }) : weight;
}

function formatLift(
  format: Format,
  measure: Measure,
  weightKg: number,
  { loadType, perSide }: { loadType: LoadType; perSide: boolean },
): string {
  const { language } = format;
  const amount =
    measure.metric === "reps"
      ? getTranslator(language, "coach")("spoken.reps", { count: measure.reps })
      : getTranslator(language, "cues")("spoken.seconds", {
          count: measure.seconds,
        });
  const sides = perSide ? ` ${getTranslator(language, "sets")("perSide")}` : "";
  return `${amount}${sides}, ${formatLoad(format, weightKg, loadType)}`;
}

/** The current set's number, target and weight, and the next of its exercise's cues. */
export function selectSetSpeech(state: RootState): string | null {
  const set = selectCurrentSet(state);
  if (!set) return null;
  const { exercise } = set;
  const format = selectFormat(state);
  const t = getTranslator(format.language, "cues");
  // The fields hold what the user entered, but a sensed set's hold the count so far.
  const fieldValues = selectSensedDraft(state) ? null : selectSetValues(state);
  const target =
    fieldValues ?? createSetResult(set.target, selectTargetWeightKg(state));
  const summary = t(`nextSet.${set.kind}`, {
    exercise: exercise.name,
    number: set.number,
    total: set.count,
    lift: formatLift(format, getMeasure(target), target.weightKg, exercise),
  });
  const loggedSets = selectActiveWorkout(state)?.sets ?? [];
  const loggedCount = loggedSets.filter(
    ({ exerciseId }) => exerciseId === exercise.id,
  ).length;
  const cue = exercise.cues[loggedCount % exercise.cues.length];
  return cue ? `${summary}. ${cue}` : `${summary}.`;
}

/** Null unless the current set needs a turn of the dial. */
export function selectDialSpeech(state: RootState): string | null {
  if (selectDialInstruction(state) !== "turnDial") return null;
  const format = selectFormat(state);
  const weight = formatLoad(format, selectTargetWeightKg(state), "dumbbell");
  return `${getTranslator(format.language, "player")("turnDial", { weight })}.`;
}

/** Null unless the current set is of another exercise than the latest one. */
export function selectNextExerciseSpeech(state: RootState): string | null {
  const exercise = selectCurrentSet(state)?.exercise;
  const latestSet = selectActiveWorkout(state)?.sets.at(-1);
  if (!exercise || exercise.id === latestSet?.exerciseId) return null;
  const t = getTranslator(selectFormat(state).language, "cues");
  return t("spoken.next", { exercise: exercise.name });
}

/** Null unless the latest set broke a record. */
export function selectRecordSpeech(state: RootState): string | null {
  const record = selectFreshRecord(state);
  // In a superset, a record stays fresh until the round's end.
  const latestSet = selectActiveWorkout(state)?.sets.at(-1);
  if (!record || record.setId !== latestSet?.id) return null;
  const format = selectFormat(state);
  const exercise = selectExerciseGetter(state)(record.exerciseId);
  const lift = formatLift(
    format,
    getMeasure(record),
    record.weightKg,
    exercise,
  );
  return `${getTranslator(format.language, "player")("newRecord", { lift })}.`;
}
