import { getExercise } from "../../../dev/testing/catalogFixture";
import { createFitContext } from "../../../dev/testing/fittingFixture";
import { PROGRAMS } from "../../catalog/programs";
import { BUILT_IN_WORKOUTS } from "../../catalog/workouts";
import { groupBy } from "../../utils/collections";
import {
  BENCH_KINDS,
  DUMBBELL_COUNTS,
  SPARED_AREAS,
} from "../equipment/restrictions";
import { fromCatalogItems } from "../templates/templates";
import { fitWorkout } from "./fitWorkout";
import { estimateWorkoutSeconds } from "./workoutDuration";

const MINUTES = [20, 30, 45];
const SWITCHES = [
  {},
  { guidedWarmUp: true, dialFreeSupersets: true, experience: "advanced" },
];

function getSubsets([first, ...rest]) {
  if (!first) return [[]];
  return getSubsets(rest).flatMap((subset) => [subset, [first, ...subset]]);
}

const PROFILES = DUMBBELL_COUNTS.flatMap((dumbbellCount) =>
  BENCH_KINDS.flatMap((bench) =>
    getSubsets(["pullUpBar"]).flatMap((extraEquipment) =>
      getSubsets(SPARED_AREAS).map((sparedAreas) => ({
        dumbbellCount,
        bench,
        extraEquipment,
        sparedAreas,
      })),
    ),
  ),
);

function getDistinctDays(days) {
  const daysByContent = groupBy(days, ({ items }) => JSON.stringify(items));
  return [...daysByContent.values()].map(([day]) =>
    fromCatalogItems(day.items),
  );
}

/** A built-in workout counts as a program of one day. */
const PLANS = [
  ...BUILT_IN_WORKOUTS.map((workout) => ({ id: workout.id, days: [workout] })),
  ...PROGRAMS,
].map(({ id, days }) => ({ id, programDays: getDistinctDays(days) }));

/** States the rule again, independently of `findRestriction`. */
function isPossible(
  exercise,
  { dumbbellCount, bench, extraEquipment, sparedAreas },
) {
  const isOwned = {
    chair: true,
    wall: true,
    flatBench: bench !== "none",
    inclineBench: bench === "adjustable",
  };
  return (
    (exercise.dumbbells <= dumbbellCount || exercise.allowsOneDumbbell) &&
    exercise.equipment.every(
      (item) => isOwned[item] || extraEquipment.includes(item),
    ) &&
    !exercise.loadedJoints.some((joint) => sparedAreas.includes(joint)) &&
    !(exercise.isOnFloor && sparedAreas.includes("floor"))
  );
}

function findViolation({ items, changes }, profile, minutes, context) {
  const ids = items.map((item) => item.exerciseId);
  if (ids.length === 0) return "empty";
  if (!ids.every((id) => isPossible(getExercise(id), profile)))
    return "impossible exercise";
  if (new Set(ids).size < ids.length) return "exercise twice";
  if (minutes === null) return;

  const timeRatio = estimateWorkoutSeconds(items, context) / (60 * minutes);
  const isTrimmed = changes.some(
    ({ kind }) => kind === "removed" || kind === "shortened",
  );
  if (timeRatio > 1.1) return "over 110% of the time";
  if (isTrimmed && timeRatio < 0.75) return "under 75% of the time";
}

describe.each(PLANS)("$id", ({ programDays }) => {
  test("is unchanged with the default profile", () => {
    for (const items of programDays)
      expect(
        fitWorkout(items, createFitContext(), { minutes: null, programDays }),
      ).toEqual({ items, changes: [] });
  });

  test.each(SWITCHES)(
    "fits every equipment and preference at 20, 30 and 45 minutes with %j",
    (switches) => {
      const failures = [];
      const trimmedKeys = new Set();
      for (const profile of PROFILES) {
        const context = { ...createFitContext(profile), ...switches };
        for (const [dayIndex, items] of programDays.entries()) {
          // Trimming depends only on the replacements and the dumbbells, so it runs once for each distinct set of them.
          const { changes } = fitWorkout(items, context, {
            minutes: null,
            programDays,
          });
          const key = JSON.stringify([
            dayIndex,
            changes,
            profile.dumbbellCount,
          ]);
          const limits = trimmedKeys.has(key) ? [null] : [null, ...MINUTES];
          trimmedKeys.add(key);
          for (const minutes of limits) {
            const fitted = fitWorkout(items, context, { minutes, programDays });
            const violation = findViolation(fitted, profile, minutes, context);
            if (violation)
              failures.push({ violation, dayIndex, minutes, ...profile });
          }
        }
      }
      expect(failures[0]).toBeUndefined();
    },
  );
});

test.each(PLANS.filter(({ programDays }) => programDays.length > 1))(
  "$id replaces an exercise by the same one on every day",
  ({ programDays }) => {
    for (const profile of PROFILES) {
      const context = createFitContext(profile);
      const changes = programDays.flatMap(
        (items) =>
          fitWorkout(items, context, { minutes: null, programDays }).changes,
      );
      const replacementIds = new Map(
        changes.map((change) => [change.exerciseId, change.replacementId]),
      );
      expect(
        changes.filter(
          (change) =>
            replacementIds.get(change.exerciseId) !== change.replacementId,
        ),
      ).toEqual([]);
    }
  },
);
