import { MINUTE, SECOND } from "../../../src/training/dates";
import { IRREGULAR_LIFTER, REGULAR_LIFTER } from "./lifters";
import { simulateWorkout } from "./simulateWorkout";

const WORKOUT_COUNT = Number(process.env.WORKOUT_COUNT ?? 20);
const FIRST_SEED = Number(process.env.SEED ?? 1);
const SEEDS = Array.from(
  { length: WORKOUT_COUNT },
  (_, index) => FIRST_SEED + index,
);

jest.setTimeout(MINUTE + WORKOUT_COUNT * SECOND);

/** Counts the lifted sets that were logged with the same exercise, reps, weight and kind. */
function countMatches({ lifted, logged }) {
  const unmatched = [...logged];
  for (const set of lifted) {
    if (unmatched.includes(set)) unmatched.splice(unmatched.indexOf(set), 1);
  }
  return logged.length - unmatched.length;
}

async function measureAgreement(lifter) {
  const totals = { liftedCount: 0, loggedCount: 0, matchCount: 0 };
  const mismatches = [];
  for (const seed of SEEDS) {
    const { lifted, logged } = await simulateWorkout(lifter, seed);
    totals.liftedCount += lifted.length;
    totals.loggedCount += logged.length;
    totals.matchCount += countMatches({ lifted, logged });
    if (lifted.join() !== logged.join())
      mismatches.push({ seed, lifted, logged });
  }
  if (process.env.WORKOUT_COUNT)
    console.info({ ...totals, mismatchedWorkoutCount: mismatches.length });
  return { ...totals, mismatches };
}

test("every set of a lifter within the timing rules is logged as lifted", async () => {
  const { mismatches } = await measureAgreement(REGULAR_LIFTER);
  expect(mismatches).toEqual([]);
});

test("most sets of a lifter who crosses the timing rules are logged as lifted", async () => {
  const { matchCount, liftedCount } = await measureAgreement(IRREGULAR_LIFTER);
  expect(matchCount / liftedCount).toBeGreaterThan(0.75);
});
