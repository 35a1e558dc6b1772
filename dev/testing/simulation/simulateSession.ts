import { toLocalDay } from "../../../src/training/dates";
import { getAmount } from "../../../src/training/measures";
import { adaptRemainingSets } from "../../../src/training/progression/adaptSets";
import { EFFORT_RPE } from "../../../src/training/progression/effort";
import {
  planExercise,
  type ExerciseContext,
} from "../../../src/training/progression/planExercise";
import { shouldAskEffort } from "../../../src/training/progression/effortQuestion";
import type {
  ExerciseSession,
  PlannedExercise,
  SessionSet,
  TemplateItem,
} from "../../../src/training/types";
import { getRepsToFailure, rateEffort } from "./lifters";

export interface SimulatedSession {
  suggestion: PlannedExercise;
  session: ExerciseSession;
  /** A set ended short of the reps that the Player showed. */
  hasMissedReps: boolean;
}

/** Simulates a lifter who accepts every prefill, and stops each set at its target or at failure. */
export function simulateSession(
  item: TemplateItem,
  context: ExerciseContext,
  { strength, ratesEffort }: { strength: number; ratesEffort: boolean },
): SimulatedSession {
  const { exercise, lifter } = context;
  const suggestion = planExercise(item, context);
  const { reasonCode } = suggestion;
  const sets: SessionSet[] = [];
  let hasMissedReps = false;
  let remainingSets = suggestion.sets;

  for (const [setIndex, planned] of suggestion.sets.entries()) {
    const [prefill = planned, ...followingSets] = remainingSets;
    const { weightKg } = prefill;
    const targetReps = getAmount(prefill.target);
    const maxReps = getRepsToFailure(exercise, strength, weightKg, setIndex);
    const isRated =
      ratesEffort &&
      shouldAskEffort(reasonCode, sets.at(-1), followingSets.length === 0);
    const result = {
      reps: Math.min(targetReps, maxReps),
      seconds: null,
      weightKg,
      rpe: isRated ? EFFORT_RPE[rateEffort(maxReps - targetReps)] : null,
    };
    sets.push({ ...result, planned });
    hasMissedReps ||= maxReps < targetReps;
    remainingSets = adaptRemainingSets(
      followingSets,
      { planned: prefill, result, earlierResults: sets.slice(0, -1) },
      { ...lifter, exercise, reasonCode },
    );
  }

  const startedAt = lifter.now;
  const localDay = toLocalDay(startedAt);
  const session = { startedAt, localDay, reasonCode, sets };
  return { suggestion, session, hasMissedReps };
}
