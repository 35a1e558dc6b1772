import { DUMBBELL_MODELS, UNITS } from "../../../src/catalog/types";
import { oneRepMax } from "../../../src/training/totals";
import { SIMULATED_LIFTERS } from "./lifters";
import { simulateChallenge } from "./simulateChallenge";

const SEEDS = [1, 2, 3, 4, 5];
const DIALS = DUMBBELL_MODELS.flatMap((model) =>
  UNITS.map((units) => [model, units]),
);

function countStepsAdded({ steps, suggestion, lastTime }) {
  return (
    steps.indexOf(suggestion.weightKg) -
    steps.indexOf(lastTime.sets[0].weightKg)
  );
}

describe.each(DIALS)("on %s in %s", (dumbbellModel, units) => {
  /** Returns one run for each seed, with and without a bench. */
  function simulateRuns(lifter) {
    return SEEDS.flatMap((seed) =>
      [true, false].map((hasBench) =>
        simulateChallenge(lifter, { dumbbellModel, units, hasBench }, seed),
      ),
    );
  }

  describe.each(Object.entries(SIMULATED_LIFTERS))(
    "the %s lifter",
    (_name, lifter) => {
      const entries = simulateRuns(lifter).flat();

      test("gets only weights on the dial", () => {
        const offDial = entries.filter(
          ({ steps, suggestion }) => !steps.includes(suggestion.weightKg),
        );
        expect(offDial).toEqual([]);
      });

      test("gets at most one more step at an unchanged rep target", () => {
        const stepCounts = entries
          .filter(
            ({ suggestion, lastTime }) =>
              lastTime?.targets.baseReps === suggestion.baseReps,
          )
          .map(countStepsAdded);
        expect(Math.max(...stepCounts)).toBe(1);
      });
    },
  );

  test("the steady lifter improves every lift of day 1 by day 18", () => {
    for (const entries of simulateRuns(SIMULATED_LIFTERS.steady)) {
      const firstDay = entries.filter(({ day }) => day === 1);
      const lastDay = entries.filter(({ day }) => day === 18);
      const improved = lastDay.filter(
        ({ sets }, index) =>
          oneRepMax(sets[0]) > oneRepMax(firstDay[index].sets[0]),
      );
      expect(improved.map(({ suggestion }) => suggestion.exerciseId)).toEqual(
        firstDay.map(({ suggestion }) => suggestion.exerciseId),
      );
    }
  });

  test("the stalling lifter is stepped back in every run", () => {
    for (const entries of simulateRuns(SIMULATED_LIFTERS.stalling)) {
      expect(entries.map(({ suggestion }) => suggestion.advice)).toContain(
        "step_back",
      );
    }
  });
});
