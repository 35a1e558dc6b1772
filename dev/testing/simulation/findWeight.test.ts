import { EXERCISE_METADATA } from "../../../src/catalog/exercises";
import { NAMED_MODELS, UNITS } from "../../../src/catalog/types";
import {
  getExerciseSteps,
  snapToDial,
} from "../../../src/training/equipment/weights";
import { createTemplateItem } from "../../../src/training/templates/templates";
import { TEST_LIFTER } from "../trainerFixture";
import { getIdealWeightKg } from "./lifters";
import { getStandardDial } from "../catalogFixture";
import { simulateSession } from "./simulateSession";

const LOADED_EXERCISES = EXERCISE_METADATA.filter(
  ({ metric, startWeightKg }) => metric === "reps" && startWeightKg > 0,
);
const DIALS = NAMED_MODELS.flatMap((model) =>
  UNITS.map((units) => getStandardDial(model, units)),
);

/** `getIdealWeightKg` is linear in the strength. */
function getStrengthFor(exercise, idealKg) {
  const interceptKg = getIdealWeightKg(exercise, 0);
  return (
    (idealKg - interceptKg) / (getIdealWeightKg(exercise, 1) - interceptKg)
  );
}

function reachesWeight(exercise, dial, idealKg) {
  const item = createTemplateItem(exercise.id);
  const context = {
    exercise,
    lifter: { ...TEST_LIFTER, dial },
    isEasyDay: false,
  };
  const behavior = {
    strength: getStrengthFor(exercise, idealKg),
    ratesEffort: true,
  };
  const first = simulateSession(
    item,
    { ...context, sessions: [] },
    behavior,
  ).session;
  const second = simulateSession(
    item,
    { ...context, sessions: [first] },
    behavior,
  ).session;

  const nearestKg = snapToDial(idealKg, getExerciseSteps(exercise, dial));
  const toleranceKg =
    Math.max(0.15 * idealKg, Math.abs(nearestKg - idealKg)) + 1e-6;
  return [...first.sets, ...second.sets].some(
    ({ weightKg }) => Math.abs(weightKg - idealKg) <= toleranceKg,
  );
}

test.each([0.5, 0.75, 1, 1.5, 2, 2.5, 3])(
  "a lifter at %d times the catalog's weight reaches it by the second workout",
  (ratio) => {
    const unreachedIds = LOADED_EXERCISES.filter((exercise) =>
      DIALS.some(
        (dial) =>
          !reachesWeight(exercise, dial, ratio * exercise.startWeightKg),
      ),
    ).map(({ id }) => id);
    expect(unreachedIds).toEqual([]);
  },
);
