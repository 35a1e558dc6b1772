import { createItem, launchTestApp } from "../../../dev/testing";
import { createTemplateItem } from "../../training/templates/templates";
import { toKg } from "../../training/equipment/weights";
import { editJournalSet } from "../history/journalThunks";
import { updateProfile } from "../profile/thunks";
import { selectSetValues } from "./selectors";

const lbToKg = (weightLb) => toKg(weightLb, "lb");

let app;
beforeEach(async () => {
  app = await launchTestApp({ units: "lb", dumbbellModel: "manual_a" });
});

async function readOnlySet() {
  const sets = await app.queryRows("SELECT * FROM sets");
  expect(sets).toHaveLength(1);
  return sets[0];
}

describe("volume", () => {
  test.each(["bench-press", "one-arm-row"])(
    "of 3 × 10 at 20 lb of %s is 600 lb, never doubled",
    async (exerciseId) => {
      await app.completeWorkout([createItem(exerciseId, 3, lbToKg(20))]);
      const [workout] = await app.queryRows("SELECT volumeKg FROM workouts");
      expect(workout.volumeKg).toBeCloseTo(lbToKg(600), 9);
    },
  );
});

describe("a logged weight", () => {
  test("is stored in unrounded kilograms", async () => {
    await app.completeWorkout([createItem("bench-press", 1, lbToKg(25))]);
    expect((await readOnlySet()).weightKg).toBe(25 * 0.45359237);
  });

  test("is snapped if the entered value is off the dial", async () => {
    await app.startWorkout([createTemplateItem("bench-press")]);
    await app.logSet({ weightKg: lbToKg(28) });
    expect((await readOnlySet()).weightKg).toBe(lbToKg(30));
  });

  test("may be 0 for an exercise that allows bodyweight", async () => {
    await app.startWorkout([createTemplateItem("split-squat")]);
    await app.logSet({ weightKg: 0 });
    expect((await readOnlySet()).weightKg).toBe(0);
  });

  test("is at least the lightest step for a loaded exercise", async () => {
    await app.startWorkout([createTemplateItem("bench-press")]);
    await app.logSet({ weightKg: 0 });
    expect((await readOnlySet()).weightKg).toBe(lbToKg(5));
  });
});

describe("editing the reps of a 25 lb set while the units are kg", () => {
  beforeEach(async () => {
    await app.completeWorkout([createItem("bench-press", 1, lbToKg(25))]);
    await app.dispatch(updateProfile({ units: "kg" }));
    const { workoutId, id } = await readOnlySet();
    await app.dispatch(
      editJournalSet(workoutId, id, { reps: 9, weightKg: 11.34 }),
    );
  });

  test("keeps the stored weight", async () => {
    expect(await readOnlySet()).toMatchObject({
      reps: 9,
      weightKg: lbToKg(25),
    });
  });

  test("keeps the weight record", async () => {
    expect(
      await app.queryRows(
        "SELECT value FROM records WHERE kind = 'max_weight'",
      ),
    ).toEqual([{ value: lbToKg(25) }]);
  });
});

test("a 22.5 lb set keeps its weight when edited on a model with 5 lb steps", async () => {
  await app.completeWorkout([createItem("bench-press", 1, lbToKg(22.5))]);
  await app.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  const { workoutId, id, weightKg } = await readOnlySet();
  await app.dispatch(editJournalSet(workoutId, id, { reps: 9, weightKg }));
  expect(await readOnlySet()).toMatchObject({
    reps: 9,
    weightKg: lbToKg(22.5),
  });
});

test.each([
  [{ units: "kg" }, 10],
  [{ dumbbellModel: "manual_b" }, lbToKg(20)],
])(
  "a planned 22.5 lb snaps to the new dial after the change %j",
  async (patch, expectedKg) => {
    await app.startWorkout([createItem("bench-press", 3, lbToKg(22.5))]);
    await app.dispatch(updateProfile(patch));
    expect(app.select(selectSetValues).weightKg).toBe(expectedKg);
  },
);
