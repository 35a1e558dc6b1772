import assert from "node:assert/strict";
import { DAY, toLocalDay } from "../../src/training/dates";
import { fromKg, toKg } from "../../src/training/equipment/weights";
import { getAmount } from "../../src/training/measures";
import type { Lifter } from "../../src/training/progression/types";
import type {
  ExerciseSession,
  SessionSet,
  SuggestedSet,
} from "../../src/training/types";
import { getStandardDial } from "./catalogFixture";
import { TEST_START } from "./testServices";

/** A beginner with the Selector 52 in pounds. */
export const TEST_LIFTER: Lifter = {
  dial: getStandardDial("manual_a", "lb"),
  units: "lb",
  experience: "beginner",
  knownLifts: [],
  recentStartTimes: [],
  now: TEST_START,
};

/** Parses sets in pounds, such as "10x20 30sx0 8x25@9.5", where `@` precedes the RPE. */
export function parseSets(text: string): SessionSet[] {
  return text.split(" ").map((token) => {
    const match = /^(\d+)(s?)x([\d.]+)(?:@([\d.]+))?$/.exec(token);
    assert(match, `Invalid set "${token}".`);
    const [, amount, secondsSuffix, weightLb, rpe] = match;
    return {
      reps: secondsSuffix ? 0 : Number(amount),
      seconds: secondsSuffix ? Number(amount) : null,
      weightKg: toKg(Number(weightLb), "lb"),
      rpe: rpe ? Number(rpe) : null,
      planned: null,
    };
  });
}

/** The inverse of `parseSets`. */
export function printSets(sets: readonly SuggestedSet[]): string {
  return sets
    .map(({ target, weightKg }) => {
      const suffix = target.metric === "duration" ? "s" : "";
      const weightLb = Number(fromKg(weightKg, "lb").toFixed(2));
      return `${getAmount(target)}${suffix}x${weightLb}`;
    })
    .join(" ");
}

export function createSession(
  sets: string,
  {
    daysAgo = 2,
    ...fields
  }: Partial<ExerciseSession> & { daysAgo?: number } = {},
): ExerciseSession {
  const startedAt = TEST_START - daysAgo * DAY;
  return {
    startedAt,
    localDay: toLocalDay(startedAt),
    reasonCode: null,
    sets: parseSets(sets),
    ...fields,
  };
}
