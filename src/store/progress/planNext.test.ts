import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
  type TestSet,
} from "../../../dev/testing/journalFixture";
import { trainerItem } from "../../training/templates";
import { fromKg, toKg } from "../../training/weights";
import { selectOwnTemplates } from "../setup/selectors";
import { updateProfile } from "../setup/thunks";
import { saveWorkout } from "../workout/lifeThunks";
import { loadSuggestions, type Outline } from "../workout/outline";
import { addSet } from "../workout/planThunks";
import type { WorkoutSource } from "../../training/types";
import { planNext } from "./planNext";

const CHEST = { templateId: "chest-complete", muscleGroup: "chest" } as const;

let journal: JournalFixture;

beforeEach(async () => {
  journal = await createJournalFixture({
    dumbbellModel: "manual_a",
    units: "lb",
  });
});

function createSetInLb(weightLb: number) {
  return createSet(10, toKg(weightLb, "lb"));
}

async function logAndPlan(sets: TestSet[], outline: Partial<Outline> = CHEST) {
  const report = await journal.readReport(
    await journal.logSavedWorkout(sets, outline),
  );
  return journal.dispatch(planNext(report, "Chest"));
}

function getOwnTemplates() {
  return journal.select(selectOwnTemplates);
}

async function loadSuggestedWeights(source: WorkoutSource) {
  const outline = await journal.loadOutline(source);
  const suggestions = await journal.dispatch(loadSuggestions(outline));
  return suggestions.map(({ weightKg }) => weightKg);
}

test.each([
  [20, 22.5],
  [25, 30],
  [50, 52.5],
])(
  "%d lb is raised to the next dial step, %d lb",
  async (lastLb, expectedLb) => {
    const { items } = await logAndPlan([createSetInLb(lastLb)]);
    expect(items).toMatchObject([
      {
        lastKg: toKg(lastLb, "lb"),
        weightKg: toKg(expectedLb, "lb"),
        atTop: false,
      },
    ]);
  },
);

test("a weight between two dial steps is raised to the upper one", async () => {
  const workoutId = await journal.logSavedWorkout([createSetInLb(22.5)]);
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  const report = await journal.readReport(workoutId);
  const { items } = await journal.dispatch(planNext(report, "Chest"));
  expect(items).toMatchObject([{ weightKg: toKg(25, "lb") }]);
});

test("the dial's top weight stays and is flagged", async () => {
  const { items } = await logAndPlan([createSetInLb(52.5)]);
  expect(items).toMatchObject([{ weightKg: toKg(52.5, "lb"), atTop: true }]);
});

test("a weight above the dial is planned at the top step", async () => {
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  const workoutId = await journal.logSavedWorkout([createSetInLb(90)]);
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_a" }));
  const report = await journal.readReport(workoutId);
  const { items } = await journal.dispatch(planNext(report, "Chest"));
  expect(items).toMatchObject([{ weightKg: toKg(52.5, "lb"), atTop: true }]);
});

test("the step is taken from the weight that most sets used", async () => {
  const { items } = await logAndPlan([20, 20, 40].map(createSetInLb));
  expect(items).toMatchObject([{ weightKg: toKg(22.5, "lb") }]);
});

test("the plan is stored as a template of the workout's muscle group", async () => {
  await logAndPlan([20, 20].map(createSetInLb));
  expect(getOwnTemplates()).toMatchObject([
    {
      name: "Chest",
      muscleGroup: "chest",
      items: [
        { exerciseId: DEFAULT_EXERCISE_ID, targetSets: 2, targetReps: 10 },
      ],
    },
  ]);
});

test("a workout started from the plan suggests the raised weight", async () => {
  const { templateId } = await logAndPlan([createSet(4, toKg(25, "lb"))]);
  expect(await loadSuggestedWeights({ kind: "template", templateId })).toEqual([
    toKg(30, "lb"),
  ]);
});

test("a repeated workout suggests the unchanged weight", async () => {
  const workoutId = await journal.logSavedWorkout([createSetInLb(20)]);
  expect(await loadSuggestedWeights({ kind: "repeat", workoutId })).toEqual([
    toKg(20, "lb"),
  ]);
});

test("a second plan from the same template replaces the first", async () => {
  await logAndPlan([createSetInLb(20)]);
  const { replacesEarlier } = await logAndPlan([createSetInLb(25)]);
  expect(replacesEarlier).toBe(true);
  expect(getOwnTemplates()).toMatchObject([
    { items: [{ weightKg: toKg(30, "lb") }] },
  ]);
});

test("planning from a workout that followed a plan replaces that plan", async () => {
  const { templateId } = await logAndPlan([createSetInLb(20)]);
  await logAndPlan([createSetInLb(22.5)], { ...CHEST, templateId });
  expect(getOwnTemplates()).toMatchObject([
    { id: templateId, items: [{ weightKg: toKg(25, "lb") }] },
  ]);
});

test("plans from different templates coexist", async () => {
  await logAndPlan([createSetInLb(20)]);
  await logAndPlan([createSetInLb(20)], { templateId: "back-complete" });
  expect(getOwnTemplates()).toHaveLength(2);
});

test("plans from workouts that share only a name coexist", async () => {
  const outline = { name: "Evening Workout" };
  for (const exerciseId of ["bench-press", "squat"]) {
    const items = [trainerItem(exerciseId, 1)];
    const workoutId = await journal.logLiveWorkout([], { ...outline, items });
    await journal.logSet();
    await journal.dispatch(saveWorkout());
    await journal.dispatch(
      planNext(await journal.readReport(workoutId), "Next"),
    );
  }
  expect(getOwnTemplates()).toHaveLength(2);
});

test("a repeat keeps reps that the trainer reduced by more than two", async () => {
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  const workoutId = await journal.completeWorkout([
    trainerItem("lateral-raise", 2, 12),
  ]);
  const { items } = await journal.loadOutline({ kind: "repeat", workoutId });
  expect(items).toMatchObject([{ targetReps: 6 }]);
});

describe("a workout planned as 3 × 10", () => {
  /** `sets` are `[reps, weightLb]`. Those after the third are added to the plan. */
  async function logWorkout(
    sets: number[][],
    outline: Partial<Outline> = CHEST,
  ) {
    const items = [trainerItem(DEFAULT_EXERCISE_ID, 3, 10)];
    const workoutId = await journal.logLiveWorkout([], { ...outline, items });
    const itemId = journal.getSetToDo().item.id;
    for (const [index, [reps, weightLb]] of sets.entries()) {
      if (index >= 3) await journal.dispatch(addSet(itemId));
      await journal.logSet({ reps, weightKg: toKg(weightLb, "lb") });
    }
    await journal.dispatch(saveWorkout());
    return workoutId;
  }

  /** Returns `[targetSets, targetReps, weightLb]`. */
  async function loadRepeatTargets(workoutId: string) {
    const { items } = await journal.loadOutline({ kind: "repeat", workoutId });
    const [{ targetSets, targetReps, weightKg }] = items;
    return [targetSets, targetReps, Math.round(fromKg(weightKg ?? 0, "lb"))];
  }

  const PYRAMID = [
    [12, 10],
    [10, 15],
    [5, 20],
  ];

  // prettier-ignore
  test.each([
    ["a pyramid at its heaviest weight on target", PYRAMID, [3, 10, 15]],
    ["no weight that was lifted 0 times", [[0, 25], [0, 25], [10, 15]], [3, 10, 15]],
    ["a near miss with its target", [[9, 20], [9, 20], [7, 20]], [3, 10, 20]],
    ["a large shortfall with the reps done", [[5, 20], [5, 20], [5, 20]], [3, 5, 20]],
    ["no back-off sets", [[10, 15], [10, 20], [10, 20], [10, 15], [10, 15]], [3, 10, 20]],
    ["an extra set at the working weight", [[10, 20], [10, 20], [10, 20], [8, 20]], [4, 10, 20]],
  ])("repeats %s", async (_, sets, expected) => {
    expect(await loadRepeatTargets(await logWorkout(sets))).toEqual(expected);
  });

  test.each([5, 15])(
    "repeats %d logged reps if it was started empty",
    async (reps) => {
      const workoutId = await logWorkout([[reps, 20]], {});
      expect(await loadRepeatTargets(workoutId)).toEqual([1, reps, 20]);
    },
  );

  test("plans a pyramid one step above its heaviest weight on target", async () => {
    const report = await journal.readReport(await logWorkout(PYRAMID));
    const { items } = await journal.dispatch(planNext(report, "Chest"));
    expect(items).toMatchObject([
      { targetReps: 10, weightKg: toKg(17.5, "lb") },
    ]);
  });
});
