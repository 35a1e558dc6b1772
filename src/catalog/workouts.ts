import challenge from "./data/challenge.json";
import workouts from "./data/workouts.json";
import type { BuiltInWorkout, ChallengeDay, Language } from "./types";

export const BUILT_IN_WORKOUTS = workouts as BuiltInWorkout[];
export const CHALLENGE_DAYS: ChallengeDay[] = challenge;

export function challengeDay(day: number): ChallengeDay {
  const entry = CHALLENGE_DAYS[day - 1];
  if (!entry) throw new Error(`The challenge has no day ${day}.`);
  return entry;
}

interface Named {
  name: string | null;
  templateId: string | null;
  challengeDay: number | null;
}

/** A workout's own name, or the catalog's for it. Undefined if it has neither. */
export function workoutName(
  workout: Named,
  language: Language,
): string | undefined {
  if (workout.name) return workout.name;
  if (workout.challengeDay) {
    return challengeDay(workout.challengeDay).title[language];
  }
  return BUILT_IN_WORKOUTS.find(({ id }) => id === workout.templateId)?.name[
    language
  ];
}
