import type { DumbbellModel, Units } from "../../../src/catalog/types";
import { CHALLENGE } from "../../../src/catalog/programs";
import { DAY } from "../../../src/training/dates";
import { estimateOneRepMax } from "../../../src/training/history/totals";
import { SESSION_HISTORY_LIMIT } from "../../../src/training/progression/exerciseSessions";
import { isLimitUnknown } from "../../../src/training/progression/findWeight";
import type { ExerciseContext } from "../../../src/training/progression/planExercise";
import type { KnownLift } from "../../../src/training/progression/types";
import type { Instant } from "../../../src/training/types";
import { seeded } from "../../sampleHistory/generate";
import { getExercise, getStandardDial } from "../catalogFixture";
import { fitCatalogItems } from "../fittingFixture";
import { TEST_START } from "../testServices";
import type { SimulatedLifter } from "./lifters";
import { simulateSession, type SimulatedSession } from "./simulateSession";

export interface SimulationOptions {
  dumbbellModel: DumbbellModel;
  units: Units;
  hasBench: boolean;
  ratesEffort: boolean;
  seed: number;
}

/** One exercise on one challenge day. */
export interface SimulationEntry extends SimulatedSession {
  day: number;
  context: ExerciseContext;
}

/** Simulates the challenge on Mondays, Wednesdays and Fridays. */
export function simulateChallenge(
  { experience, getStrength }: SimulatedLifter,
  { dumbbellModel, units, hasBench, ratesEffort, seed }: SimulationOptions,
): SimulationEntry[] {
  const random = seeded(seed);
  const dial = getStandardDial(dumbbellModel, units);
  const sessionsByExercise = new Map<string, ExerciseContext["sessions"]>();
  const knownLifts = new Map<string, KnownLift>();
  const startTimes: Instant[] = [];
  const entries: SimulationEntry[] = [];

  for (const [index, { day, items, isEasy }] of CHALLENGE.days.entries()) {
    const elapsedDays =
      7 * Math.floor(index / CHALLENGE.daysPerWeek) +
      2 * (index % CHALLENGE.daysPerWeek);
    const dailyVariation = 0.98 + 0.04 * random();
    const strength = getStrength(elapsedDays / 7) * dailyVariation;
    const lifter = {
      experience,
      dial,
      units,
      knownLifts: [...knownLifts.values()],
      recentStartTimes: [...startTimes],
      now: TEST_START + elapsedDays * DAY,
    };

    for (const item of fitCatalogItems(
      items,
      { bench: hasBench ? "adjustable" : "none" },
      CHALLENGE.days,
    ).items) {
      const exercise = getExercise(item.exerciseId);
      const sessions = sessionsByExercise.get(exercise.id) ?? [];
      const context = {
        exercise,
        sessions,
        lifter,
        isEasyDay: isEasy ?? false,
      };
      const result = simulateSession(item, context, { strength, ratesEffort });

      sessionsByExercise.set(
        exercise.id,
        [result.session, ...sessions].slice(0, SESSION_HISTORY_LIMIT),
      );
      const oneRepMaxKg = Math.max(
        ...result.session.sets.map(estimateOneRepMax),
      );
      const wasEasy = isLimitUnknown(result.session.sets);
      knownLifts.set(exercise.id, { exercise, oneRepMaxKg, wasEasy });
      entries.push({ ...result, day, context });
    }
    startTimes.push(lifter.now);
  }
  return entries;
}
