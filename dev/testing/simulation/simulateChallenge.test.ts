import { NAMED_MODELS, UNITS } from "../../../src/catalog/types";
import {
  getExerciseSteps,
  toKg,
} from "../../../src/training/equipment/weights";
import { estimateOneRepMax } from "../../../src/training/history/totals";
import { SIMULATED_LIFTERS } from "./lifters";
import { simulateChallenge } from "./simulateChallenge";

const SEEDS = [1, 2, 3, 4, 5];
const DIALS = NAMED_MODELS.flatMap((model) =>
  UNITS.map((units) => [model, units]),
);

function getBestOneRepMax({ sets }) {
  return Math.max(...sets.map(estimateOneRepMax));
}

describe.each(DIALS)("on %s in %s", (dumbbellModel, units) => {
  /** Returns one run for each seed, with and without a bench. */
  function simulateRuns(lifter, ratesEffort) {
    return SEEDS.flatMap((seed) =>
      [true, false].map((hasBench) =>
        simulateChallenge(lifter, {
          dumbbellModel,
          units,
          hasBench,
          ratesEffort,
          seed,
        }),
      ),
    );
  }

  describe.each([false, true])(
    "the steady lifter with ratings %s",
    (ratesEffort) => {
      const runs = simulateRuns(SIMULATED_LIFTERS.steady, ratesEffort);

      test("lifts only weights on the dial", () => {
        const offDial = runs.flat().filter(({ context, session }) => {
          const steps = getExerciseSteps(context.exercise, context.lifter.dial);
          return session.sets.some((set) => !steps.includes(set.weightKg));
        });
        expect(offDial).toEqual([]);
      });

      test("misses reps on at most 4 days", () => {
        const dayCounts = runs.map(
          (entries) =>
            new Set(
              entries
                .filter((entry) => entry.hasMissedReps)
                .map(({ day }) => day),
            ).size,
        );
        expect(Math.max(...dayCounts)).toBeLessThanOrEqual(4);
      });

      test("improves every lift of day 1 by day 18", () => {
        const unimprovedIds = runs.flatMap((entries) => {
          const firstDay = entries.filter(({ day }) => day === 1);
          return entries
            .filter(({ day }) => day === 18)
            .filter(
              ({ session }, index) =>
                getBestOneRepMax(session) <=
                getBestOneRepMax(firstDay[index].session),
            )
            .map(({ suggestion }) => suggestion.exerciseId);
        });
        expect(unimprovedIds).toEqual([]);
      });

      test("lifts nothing more on day 17 than the time before", () => {
        const raised = runs
          .flat()
          .filter(
            ({ day, session, context: { sessions } }) =>
              day === 17 &&
              sessions.length > 0 &&
              getBestOneRepMax(session) > getBestOneRepMax(sessions[0]),
          );
        expect(raised).toEqual([]);
      });
    },
  );

  test("a beginner who never fails or rates ends at 20 lb overhead or less", () => {
    const [entries] = simulateRuns(
      { experience: "beginner", getStrength: () => 10 },
      false,
    );
    const { session } = entries.findLast(
      ({ suggestion }) => suggestion.exerciseId === "overhead-press",
    );
    expect(session.sets[0].weightKg).toBeLessThanOrEqual(toKg(20, "lb"));
  });

  test("a lifter who gains nothing gets a lighter workout", () => {
    const lifter = { experience: "intermediate", getStrength: () => 1.5 };
    const reasonCodes = simulateRuns(lifter, false)
      .flat()
      .map(({ suggestion }) => suggestion.reasonCode);
    expect(reasonCodes).toContain("step_back");
  });
});
