import fc from "fast-check";
import { getExercise } from "../../../dev/testing/catalogFixture";
import { createFitContext } from "../../../dev/testing/fittingFixture";
import { LEVELS } from "../../catalog/types";
import {
  BENCH_KINDS,
  DUMBBELL_COUNTS,
  EXTRA_EQUIPMENT,
  SPARED_AREAS,
} from "../equipment/restrictions";
import { estimateMinutes } from "../templates/duration";
import { buildWorkout } from "./buildWorkout";
import {
  getTrainableRegions,
  REGION_MOVEMENTS,
  REGIONS_BY_SIZE,
} from "./movements";

const DEFAULT_CONTEXT = { ...createFitContext(), experience: "beginner" };

const arbitraryContext = fc
  .record({
    dumbbellCount: fc.constantFrom(...DUMBBELL_COUNTS),
    bench: fc.constantFrom(...BENCH_KINDS),
    extraEquipment: fc.subarray([...EXTRA_EQUIPMENT]),
    sparedAreas: fc.subarray([...SPARED_AREAS]),
    experience: fc.constantFrom(...LEVELS),
  })
  .map(({ experience, ...equipment }) => ({
    ...createFitContext(equipment),
    experience,
  }));

function checkBuiltWorkouts(check) {
  const arbitraryCase = fc.record({
    regions: fc.subarray(REGIONS_BY_SIZE, { minLength: 1 }),
    variant: fc.nat(12),
    minutes: fc.constantFrom(10, 20, 30, 45),
    context: arbitraryContext,
  });
  fc.assert(
    fc.property(arbitraryCase, (input) =>
      check(buildWorkout(input, input.minutes, input.context), input),
    ),
    { seed: 20, numRuns: 150 },
  );
}

function getExerciseIds(request, minutes = 30) {
  return buildWorkout(request, minutes, DEFAULT_CONTEXT).items.map(
    ({ exerciseId }) => exerciseId,
  );
}

test.each(REGIONS_BY_SIZE)(
  "the movements of %s name exercises of that group",
  (region) => {
    const exerciseIds = REGION_MOVEMENTS[region].flatMap(
      ({ ids, fallbackIds }) => [...ids, ...fallbackIds],
    );
    expect(
      exerciseIds.filter((id) => getExercise(id).muscleGroup !== region),
    ).toEqual([]);
  },
);

test("every region can be trained with any equipment and preferences", () =>
  fc.assert(
    fc.property(arbitraryContext, (context) => {
      expect(getTrainableRegions(context)).toEqual(REGIONS_BY_SIZE);
    }),
    { seed: 20, numRuns: 300 },
  ));

test("a workout holds only exercises that the user can do", () =>
  checkBuiltWorkouts(({ items }, { context }) => {
    expect(items).not.toEqual([]);
    expect(
      items.filter(({ exerciseId }) => !context.canDo(getExercise(exerciseId))),
    ).toEqual([]);
  }));

test("a workout holds no exercise twice", () =>
  checkBuiltWorkouts(({ items }) => {
    expect(new Set(items.map(({ exerciseId }) => exerciseId)).size).toBe(
      items.length,
    );
  }));

test("a workout runs at most 10% over its minutes", () =>
  checkBuiltWorkouts(({ items }, { minutes }) => {
    expect(estimateMinutes(items, getExercise, 60)).toBeLessThanOrEqual(
      minutes * 1.1,
    );
  }));

test("a workout reports exactly the regions that it trains", () =>
  checkBuiltWorkouts(({ items, regions }) => {
    expect(new Set(regions)).toEqual(
      new Set(
        items.map(({ exerciseId }) => getExercise(exerciseId).muscleGroup),
      ),
    );
  }));

test.each([20, 30, 45])(
  "three regions fill at least 85%% of %i minutes",
  (minutes) => {
    const { items } = buildWorkout(
      { regions: ["back", "shoulders", "biceps"] },
      minutes,
      DEFAULT_CONTEXT,
    );
    expect(estimateMinutes(items, getExercise, 60)).toBeGreaterThanOrEqual(
      minutes * 0.85,
    );
  },
);

test("compound lifts come first and core work last", () => {
  const patterns = getExerciseIds({ regions: ["core", "biceps", "chest"] }).map(
    (id) => getExercise(id).pattern,
  );
  expect(patterns.join()).toMatch(/^(push,)+(isolation,)+(core,?)+$/);
});

test.each(REGIONS_BY_SIZE)(
  "the next variant of a %s workout has other exercises",
  (region) => {
    expect(getExerciseIds({ regions: [region], variant: 1 })).not.toEqual(
      getExerciseIds({ regions: [region] }),
    );
  },
);

test("ten minutes with a warm-up and five-minute rests still hold an exercise", () => {
  const context = {
    ...DEFAULT_CONTEXT,
    guidedWarmUp: true,
    defaultRestSec: 300,
  };
  expect(
    buildWorkout({ regions: ["legs", "back"] }, 10, context).items,
  ).toHaveLength(1);
});

test("one dumbbell's press gives way to another loaded press", () => {
  const oneDumbbell = createFitContext({ dumbbellCount: 1, bench: "none" });
  const canDo = (exercise) =>
    oneDumbbell.canDo(exercise) && exercise.id !== "one-arm-floor-press";
  const { items } = buildWorkout({ regions: ["chest"] }, 20, {
    ...oneDumbbell,
    canDo,
  });
  expect(items[0].exerciseId).toBe("two-hand-floor-press");
});
