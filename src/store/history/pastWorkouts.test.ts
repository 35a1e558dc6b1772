import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
} from "../../../dev/testing/journalFixture";
import { toKg } from "../../training/equipment/weights";
import { getTiming } from "../../training/history/timing";
import { selectPendingPlans } from "../home/selectors";
import { selectTemplates } from "../profile/selectors";
import { saveTemplate, updateProfile } from "../profile/thunks";
import { buildNextPlan } from "../templates/planNext";
import { draftTemplateSets } from "./draftSets";
import { logPastWorkout } from "./journalThunks";

const DECEMBER_30 = { day: "2025-12-30", hour: 18, minutes: 45 };

let journal;
beforeEach(async () => {
  journal = await createJournalFixture({
    units: "lb",
    dumbbellModel: "manual_b",
  });
  journal.clock.set(Date.parse("2026-01-10T12:00Z"));
  await enterSets("2025-12-21", 12, 20);
});

function enterSets(day, reps, weightLb) {
  return journal.enterWorkout(
    day,
    Array(3).fill(createSet(reps, toKg(weightLb, "lb"))),
  );
}

async function fillDecember30(template) {
  const sets = await journal.dispatch(
    draftTemplateSets(template, getTiming(DECEMBER_30).startedAt),
  );
  return sets.filter(({ exerciseId }) => exerciseId === DEFAULT_EXERCISE_ID);
}

function getChestExpress() {
  return journal
    .select(selectTemplates)
    .find(({ id }) => id === "chest-express");
}

async function planNext(workoutId) {
  const { template } = await journal.dispatch(buildNextPlan(workoutId));
  await journal.dispatch(saveTemplate(template));
  return journal.select(selectPendingPlans)[0];
}

describe("with 20 lb on December 21, and 25 lb and a plan on January 8", () => {
  let plan;
  beforeEach(async () => {
    plan = await planNext(await enterSets("2026-01-08", 12, 25));
  });

  test.each([
    ["a built-in workout", getChestExpress],
    ["the plan", () => plan],
  ])(
    "December 30 is filled in from %s with 20 lb",
    async (_name, getTemplate) => {
      const sets = await fillDecember30(getTemplate());
      expect(sets.map(({ weightKg }) => weightKg)).toEqual(
        Array(3).fill(toKg(20, "lb")),
      );
    },
  );

  test("logging December 30 from the plan leaves it pending", async () => {
    const sets = await fillDecember30(plan);
    await journal.dispatch(
      logPastWorkout({ id: "past", template: plan, sets, ...DECEMBER_30 }),
    );
    expect(journal.select(selectPendingPlans)).toEqual([plan]);
  });
});

describe("a past Chest Express with 9 reps of a target of 10", () => {
  beforeEach(async () => {
    const template = getChestExpress();
    const sets = (await fillDecember30(template)).map((set) => ({
      ...set,
      reps: 9,
    }));
    await journal.dispatch(
      logPastWorkout({ id: "past", template, sets, ...DECEMBER_30 }),
    );
  });

  test("keeps its target for Repeat", async () => {
    const { items } = await journal.loadWorkoutDraft({
      kind: "repeat",
      workoutId: "past",
    });
    expect(items[0].sets.map(({ range }) => range.min)).toEqual([10, 10, 10]);
  });

  test("gives a plan whose name follows the language", async () => {
    await planNext("past");
    await journal.dispatch(updateProfile({ language: "de" }));
    expect(journal.select(selectPendingPlans)[0].name).toBe("Brust kompakt");
  });
});

test("30 lb and then 25 lb entered for one hour give one record", async () => {
  for (const [id, weightLb] of [
    ["second-by-id", 30],
    ["first-by-id", 25],
  ]) {
    const sets = [{ id: "set", ...createSet(10, toKg(weightLb, "lb")) }];
    await journal.dispatch(logPastWorkout({ id, sets, ...DECEMBER_30 }));
  }
  expect((await journal.readReport("second-by-id")).newRecords).not.toEqual([]);
  expect((await journal.readReport("first-by-id")).newRecords).toEqual([]);
});
