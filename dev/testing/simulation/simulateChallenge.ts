import assert from "node:assert/strict";
import { standardSteps } from "../../../src/catalog/dials";
import { bundledFacts } from "../../../src/catalog/exercises";
import { CHALLENGE_DAYS } from "../../../src/catalog/workouts";
import { DAYS_PER_WEEK } from "../../../src/training/challenge";
import { DAY, localDayAt } from "../../../src/training/dates";
import { OUTING_HISTORY_LIMIT } from "../../../src/training/outings";
import { suggest } from "../../../src/training/progression";
import { fromCatalogItems } from "../../../src/training/templates";
import type {
  DialSteps,
  Instant,
  Lift,
  Outing,
  PlannedExercise,
  Profile,
} from "../../../src/training/types";
import { stepsFor, toKg } from "../../../src/training/weights";
import { seeded } from "../../sampleHistory/generate";
import { TEST_START } from "../testServices";
import { simulateSets, type SimulatedLifter } from "./lifters";

export type Equipment = Pick<Profile, "dumbbellModel" | "units" | "hasBench">;

/** One exercise on one challenge day. */
export interface SimulationEntry {
  day: number;
  steps: DialSteps;
  suggestion: PlannedExercise;
  lastTime: Outing | null;
  sets: Lift[];
}

/** Simulates a lifter who follows every suggestion, on Mondays, Wednesdays and Fridays. */
export function simulateChallenge(
  { experience, getStrength }: SimulatedLifter,
  { dumbbellModel, units, hasBench }: Equipment,
  seed: number,
): SimulationEntry[] {
  const random = seeded(seed);
  const dial = standardSteps(dumbbellModel, units).map((step) =>
    toKg(step, units),
  );
  const historyByExercise = new Map<string, Outing[]>();
  const recentWorkouts: Instant[] = [];
  const entries: SimulationEntry[] = [];

  for (const [index, { day, items }] of CHALLENGE_DAYS.entries()) {
    const elapsedDays =
      7 * Math.floor(index / DAYS_PER_WEEK) + 2 * (index % DAYS_PER_WEEK);
    const now = TEST_START + elapsedDays * DAY;
    const dailyVariation = 0.98 + 0.04 * random();
    const strength = getStrength(elapsedDays / 7) * dailyVariation;

    for (const item of fromCatalogItems(items, hasBench)) {
      const exercise = bundledFacts(item.exerciseId);
      assert(exercise, `Unknown exerciseId "${item.exerciseId}".`);
      const history = historyByExercise.get(exercise.id) ?? [];
      const lifter = { experience, dial, recentWorkouts, now };
      const suggestion = suggest(item, exercise, history, lifter);
      const sets = simulateSets(exercise, suggestion, strength);

      const localDay = localDayAt(now);
      const latest = { startedAt: now, localDay, targets: suggestion, sets };
      historyByExercise.set(
        exercise.id,
        [latest, ...history].slice(0, OUTING_HISTORY_LIMIT),
      );
      entries.push({
        day,
        steps: stepsFor(exercise, dial),
        suggestion,
        lastTime: history[0] ?? null,
        sets,
      });
    }
    recentWorkouts.push(now);
  }
  return entries;
}
