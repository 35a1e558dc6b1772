import {
  createJournalFixture,
  createSet,
  DEFAULT_EXERCISE_ID,
  type JournalFixture,
  type TestSet,
} from "../../../dev/testing/journalFixture";
import { createTemplateItem } from "../../training/templates/templates";
import { toKg } from "../../training/equipment/weights";
import { addDays, toLocalDay } from "../../training/dates";
import { isPendingPlan } from "../../training/templates/planNext";
import { editJournalSet, logPastWorkout } from "../history/journalThunks";
import { selectCustomTemplates } from "../profile/selectors";
import { saveTemplate, updateProfile } from "../profile/thunks";
import { saveWorkout, startWorkout } from "../workout/lifecycleThunks";
import { loadSuggestions, type WorkoutDraft } from "./workoutDraft";
import type { WorkoutSource } from "../../training/types";
import { buildNextPlan, selectDraftRaiser } from "./planNext";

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

async function loadRaisedDraft(workoutId: string) {
  const draft = await journal.loadWorkoutDraft({ kind: "repeat", workoutId });
  return journal.select(selectDraftRaiser)(draft);
}

async function planNext(workoutId: string) {
  const { items } = await loadRaisedDraft(workoutId);
  const plan = await journal.dispatch(buildNextPlan(workoutId, items));
  await journal.dispatch(saveTemplate(plan.template));
  return plan;
}

async function logAndPlan(
  sets: TestSet[],
  draft: Partial<WorkoutDraft> = CHEST,
) {
  return planNext(await journal.logSavedWorkout(sets, draft));
}

function getPlannedWeights() {
  const [{ items }] = getCustomTemplates();
  return items[0].sets.map(({ weightKg }) => weightKg);
}

function getCustomTemplates() {
  return journal.select(selectCustomTemplates);
}

async function loadSuggestedWeights(source: WorkoutSource) {
  const draft = await journal.loadWorkoutDraft(source);
  const suggestions = await journal.dispatch(loadSuggestions(draft));
  return suggestions[0].sets.map(({ weightKg }) => weightKg);
}

test.each([
  [20, 22.5],
  [25, 30],
  [50, 52.5],
])(
  "%d lb is raised to the next dial step, %d lb",
  async (lastLb, expectedLb) => {
    await logAndPlan([createSetInLb(lastLb)]);
    expect(getPlannedWeights()).toEqual([toKg(expectedLb, "lb")]);
  },
);

test("a weight between two dial steps is raised to the upper one", async () => {
  const workoutId = await journal.logSavedWorkout([createSetInLb(22.5)]);
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  await planNext(workoutId);
  expect(getPlannedWeights()).toEqual([toKg(25, "lb")]);
});

test("the dial's top weight stays", async () => {
  await logAndPlan([createSetInLb(52.5)]);
  expect(getPlannedWeights()).toEqual([toKg(52.5, "lb")]);
});

test("a weight above the dial is planned at the top step", async () => {
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_b" }));
  const workoutId = await journal.logSavedWorkout([createSetInLb(90)]);
  await journal.dispatch(updateProfile({ dumbbellModel: "manual_a" }));
  await planNext(workoutId);
  expect(getPlannedWeights()).toEqual([toKg(52.5, "lb")]);
});

test("the plan is stored as a template of the workout's muscle group", async () => {
  await logAndPlan([20, 20].map(createSetInLb));
  expect(getCustomTemplates()).toMatchObject([
    {
      muscleGroup: "chest",
      items: [
        {
          exerciseId: DEFAULT_EXERCISE_ID,
          sets: [{ range: { min: 10 } }, { range: { min: 10 } }],
        },
      ],
    },
  ]);
});

test("a workout started from the plan suggests the raised weight", async () => {
  const { template } = await logAndPlan([createSet(4, toKg(25, "lb"))]);
  const templateId = template.id;
  expect(await loadSuggestedWeights({ kind: "template", templateId })).toEqual([
    toKg(30, "lb"),
  ]);
});

test("a second plan from the same template replaces the first", async () => {
  await logAndPlan([createSetInLb(20)]);
  await logAndPlan([createSetInLb(25)]);
  expect(getCustomTemplates()).toMatchObject([
    { items: [{ sets: [{ weightKg: toKg(30, "lb") }] }] },
  ]);
});

test("planning from a workout that followed a plan replaces that plan", async () => {
  const templateId = (await logAndPlan([createSetInLb(20)])).template.id;
  await logAndPlan([createSetInLb(22.5)], { ...CHEST, templateId });
  expect(getCustomTemplates()).toMatchObject([
    { id: templateId, items: [{ sets: [{ weightKg: toKg(25, "lb") }] }] },
  ]);
});

test("plans from different templates coexist", async () => {
  await logAndPlan([createSetInLb(20)]);
  await logAndPlan([createSetInLb(20)], { templateId: "back-complete" });
  expect(getCustomTemplates()).toHaveLength(2);
});

test("plans from workouts that share only a name coexist", async () => {
  const draft = { name: "Evening Workout" };
  for (const exerciseId of ["bench-press", "squat"]) {
    const items = [createTemplateItem(exerciseId, 1)];
    const workoutId = await journal.logActiveWorkout([], { ...draft, items });
    await journal.logSet();
    await journal.dispatch(saveWorkout());
    await planNext(workoutId);
  }
  expect(getCustomTemplates()).toHaveLength(2);
});

test("planning from an older workout reports the pending plan that it would overwrite", async () => {
  const olderId = await journal.logSavedWorkout([createSetInLb(20)], CHEST);
  await logAndPlan([createSetInLb(25)]);
  expect((await planNext(olderId)).replacesPendingPlan).toBe(true);
});

test("planning twice from one workout overwrites no other plan", async () => {
  const workoutId = await journal.logSavedWorkout([createSetInLb(20)], CHEST);
  await planNext(workoutId);
  expect((await planNext(workoutId)).replacesPendingPlan).toBe(false);
});

test.each([
  ["a built-in workout", { templateId: "chest-express" }, "Brust kompakt"],
  ["an unnamed workout", {}, "Brust"],
  ["a named workout", { name: "Push" }, "Push"],
])(
  "the plan of %s is named in the current language",
  async (_, draft, expected) => {
    await logAndPlan([createSetInLb(20)], draft);
    await journal.dispatch(updateProfile({ language: "de" }));
    expect(getCustomTemplates()[0].name).toBe(expected);
  },
);

describe("a raised copy that is started without being saved", () => {
  async function completeRaisedCopy(workoutId: string) {
    await journal.dispatch(startWorkout(await loadRaisedDraft(workoutId)));
    await journal.logSet();
    await journal.dispatch(saveWorkout());
  }

  test("suggests the raised weight", async () => {
    const workoutId = await journal.logSavedWorkout([createSetInLb(20)]);
    const draft = await loadRaisedDraft(workoutId);
    const [{ sets }] = await journal.dispatch(loadSuggestions(draft));
    expect(sets).toMatchObject([{ weightKg: toKg(22.5, "lb") }]);
  });

  test("stores no template", async () => {
    await completeRaisedCopy(
      await journal.logSavedWorkout([createSetInLb(20)]),
    );
    expect(getCustomTemplates()).toEqual([]);
  });

  test("does not consume a heavier plan of the same template", async () => {
    const templateId = (await logAndPlan([createSetInLb(10)])).template.id;
    const draft = { ...CHEST, templateId };
    const olderId = await journal.logSavedWorkout([createSetInLb(15)], draft);
    await logAndPlan([createSetInLb(25)], draft);
    await completeRaisedCopy(olderId);
    expect(getPlannedWeights()).toEqual([toKg(30, "lb")]);
  });
});

describe("a plan that was changed in the Preview", () => {
  let workoutId: string;

  beforeEach(async () => {
    workoutId = await journal.logSavedWorkout([20, 20].map(createSetInLb));
    const [item] = (await loadRaisedDraft(workoutId)).items;
    const trimmedItems = [{ ...item, sets: item.sets.slice(1) }];
    const plan = await journal.dispatch(buildNextPlan(workoutId, trimmedItems));
    await journal.dispatch(saveTemplate(plan.template));
  });

  test("keeps the change after a correction of its workout", async () => {
    const [set] = (await journal.readReport(workoutId)).sets;
    await journal.dispatch(editJournalSet(workoutId, set.id, { reps: 9 }));
    expect(getPlannedWeights()).toHaveLength(1);
  });

  test("is reported before the same workout overwrites it", async () => {
    expect((await planNext(workoutId)).replacesPendingPlan).toBe(true);
  });
});

describe("a pending plan", () => {
  beforeEach(() => logAndPlan([createSetInLb(20)]));

  const isPending = () => isPendingPlan(getCustomTemplates()[0]);

  test("is consumed by doing it", async () => {
    const templateId = getCustomTemplates()[0].id;
    await journal.completeWorkout({ kind: "template", templateId });
    expect(isPending()).toBe(false);
  });

  test("is consumed by reaching its weight in another workout", async () => {
    await journal.logSavedWorkout([createSetInLb(22.5)]);
    expect(isPending()).toBe(false);
  });

  async function correctSourceSet(weightLb: number) {
    const { workoutId } = getCustomTemplates()[0].plannedFrom;
    const [set] = (await journal.readReport(workoutId)).sets;
    await journal.dispatch(
      editJournalSet(workoutId, set.id, { weightKg: toKg(weightLb, "lb") }),
    );
  }

  test("follows a correction of the workout that it was made from", async () => {
    await correctSourceSet(10);
    expect(getPlannedWeights()).toEqual([toKg(12.5, "lb")]);
  });

  test("stays consumed after such a correction", async () => {
    await journal.logSavedWorkout([createSetInLb(22.5)]);
    await correctSourceSet(10);
    expect(isPending()).toBe(false);
  });

  test("outlasts a lighter workout", async () => {
    await journal.logSavedWorkout([createSetInLb(20)]);
    expect(isPending()).toBe(true);
  });

  test("outlasts a heavier workout that is logged for an earlier day", async () => {
    await journal.dispatch(
      logPastWorkout({
        id: "past",
        day: addDays(toLocalDay(journal.services.now()), -5),
        hour: 18,
        minutes: 45,
        sets: [
          {
            ...createSetInLb(25),
            id: "a",
            kind: "working",
            seconds: null,
            rpe: null,
            supersetId: null,
          },
        ],
      }),
    );
    expect(isPending()).toBe(true);
  });
});
