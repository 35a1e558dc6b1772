import { createJournalFixture } from "../../../dev/testing/journalFixture";
import { DAY } from "../../training/dates";
import { followsLastSession } from "../../training/progression/reasonCodes";
import { createRange } from "../../training/templates/ranges";
import {
  createTemplateItem,
  releaseWeights,
} from "../../training/templates/templates";
import { saveCustomDial, saveTemplate } from "../profile/thunks";
import { saveWorkout } from "../workout/lifecycleThunks";
import { loadSuggestions } from "./workoutDraft";

const PRESS = createTemplateItem("floor-press", 3, 10);

let journal;

beforeEach(async () => {
  journal = await createJournalFixture();
  await journal.dispatch(saveCustomDial("manual_a", "kg", [5, 10, 15, 20, 25]));
});

/** `results` are `[reps, weightKg]`. Returns the source that repeats the workout. */
async function logWorkout(items, results, name = "Push") {
  const workoutId = await journal.logActiveWorkout([], { name, items });
  for (const [reps, weightKg] of results)
    await journal.logSet({ reps, weightKg });
  await journal.dispatch(saveWorkout());
  return { kind: "repeat", workoutId };
}

/** Returns the first item's sets as `[minimum reps, weightKg]`. */
async function loadRepeatedSets(source) {
  const { items } = await journal.loadWorkoutDraft(source);
  return items[0].sets.map(({ range, weightKg }) => [range.min, weightKg]);
}

async function loadSuggestion(source) {
  const draft = await journal.loadWorkoutDraft(source);
  const [suggestion] = await journal.dispatch(loadSuggestions(draft));
  return suggestion;
}

// prettier-ignore
test.each([
  ["a pyramid set by set", [[12, 10], [12, 15], [10, 20]], [[12, 10], [12, 15], [10, 20]]],
  ["a near miss with its target", [[9, 20], [9, 20], [7, 20]], [[10, 20], [10, 20], [10, 20]]],
  ["a large shortfall with the reps done", [[5, 20], [5, 20]], [[5, 20], [5, 20]]],
  ["reps beyond the target", [[15, 20], [15, 20]], [[15, 20], [15, 20]]],
  ["no failed attempt", [[0, 25], [0, 25], [10, 15]], [[10, 15]]],
])("a workout planned as 3 × 10 repeats %s", async (_, results, expected) => {
  expect(await loadRepeatedSets(await logWorkout([PRESS], results))).toEqual(expected);
});

test.each([9, 15])(
  "a workout that was started empty repeats its %d reps",
  async (reps) => {
    const source = await logWorkout([PRESS], [[reps, 20]], null);
    expect(await loadRepeatedSets(source)).toEqual([[reps, 20]]);
  },
);

test("a repeat keeps a rep range", async () => {
  const range = createRange("reps", 8, 12);
  const item = createTemplateItem("floor-press", 1, range);
  const { items } = await journal.loadWorkoutDraft(
    await logWorkout([item], [[11, 20]]),
  );
  expect(items[0].sets).toEqual([{ kind: "working", range, weightKg: 20 }]);
});

test("a repeat keeps each set's kind", async () => {
  const kinds = ["warmup", "working", "drop"];
  const sets = kinds.map((kind) => ({ ...PRESS.sets[0], kind }));
  const source = await logWorkout(
    [{ ...PRESS, sets }],
    [5, 20, 10].map((weightKg) => [10, weightKg]),
  );
  const { items } = await journal.loadWorkoutDraft(source);
  expect(items[0].sets.map(({ kind }) => kind)).toEqual(kinds);
});

test("a repeat keeps a superset and its rest", async () => {
  const superset = ["floor-press", "hammer-curl"].map((exerciseId) => ({
    ...createTemplateItem(exerciseId, 2, 10, 10),
    supersetId: 1,
    restSec: 90,
  }));
  const source = await logWorkout(superset, Array(4).fill([10, 10]));
  expect((await journal.loadWorkoutDraft(source)).items).toEqual(superset);
});

test("an exercise with only failed attempts is left to the trainer", async () => {
  const source = await logWorkout([PRESS], [[0, 25]]);
  expect(await loadRepeatedSets(source)).toEqual([[10, null]]);
});

test("a repeat suggests the unchanged weight", async () => {
  const source = await logWorkout([PRESS], [[10, 20]]);
  expect(await loadSuggestion(source)).toMatchObject({
    sets: [{ weightKg: 20 }],
    reasonCode: "repeat",
  });
});

test("a repeat does not call a snapped weight unchanged", async () => {
  const source = await logWorkout([PRESS], [[10, 25]]);
  await journal.dispatch(saveCustomDial("manual_a", "kg", [8, 16, 24]));
  expect(await loadSuggestion(source)).toMatchObject({
    sets: [{ weightKg: 24 }],
    reasonCode: "nearest_to_repeat",
  });
});

test("a repeat that is saved as a template keeps its shape, with the trainer on", async () => {
  const pyramid = [
    [12, 10],
    [12, 15],
    [10, 20],
  ];
  const { items } = await journal.loadWorkoutDraft(
    await logWorkout([PRESS], pyramid),
  );
  await journal.dispatch(
    saveTemplate({
      id: "push",
      name: "Push",
      muscleGroup: "chest",
      plannedFrom: null,
      items: items.map(releaseWeights),
    }),
  );
  journal.clock.advance(DAY);
  const source = { kind: "template", templateId: "push" };
  expect(await loadRepeatedSets(source)).toEqual(pyramid);
  expect(followsLastSession((await loadSuggestion(source)).reasonCode)).toBe(
    true,
  );
});
