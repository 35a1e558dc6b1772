import { createTestServices } from "../../../dev/testing";
import { DEFAULT_EXERCISE_TRAITS } from "../../catalog/exercises";
import { createTemplateItem } from "../../training/templates/templates";
import type { CustomExercise } from "../../training/types";
import { launchStore } from "../launch";
import { selectExerciseGetter, selectExercises } from "../profile/selectors";
import {
  completeOnboarding,
  keepSwap,
  loadSetup,
  saveExerciseNote,
  saveTemplate,
} from "../profile/thunks";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../workout/lifecycleThunks";
import { EMPTY_WORKOUT_DRAFT } from "../templates/workoutDraft";
import { selectCurrentSet } from "../workout/selectors";
import { completeSet } from "../workout/setThunks";
import { removeCustomExercise, saveCustomExercise } from "./thunks";

const halo: CustomExercise = {
  ...DEFAULT_EXERCISE_TRAITS,
  id: "halo",
  name: "Halo'); --",
  muscleGroup: "shoulders",
  cues: ["Ribs down", "Circle close"],
  archived: false,
};

async function withHalo() {
  const services = createTestServices();
  const { dispatch, getState } = await launchStore(services);
  await dispatch(completeOnboarding({}));
  await dispatch(saveCustomExercise(halo));
  const templates = {
    mixed: ["halo", "shrug", "halo"],
    alone: ["halo", "halo"],
    other: ["squat"],
  };
  for (const [id, exerciseIds] of Object.entries(templates)) {
    const items = exerciseIds.map((exerciseId) =>
      createTemplateItem(exerciseId),
    );
    await dispatch(
      saveTemplate({
        id,
        name: id,
        muscleGroup: "back",
        plannedFrom: null,
        items,
      }),
    );
  }
  await dispatch(saveExerciseNote("halo", "Go slowly"));
  await dispatch(saveExerciseNote("squat", "Heels raised"));
  await dispatch(keepSwap("front-raise", "halo"));
  await dispatch(keepSwap("squat", "goblet-squat"));
  return {
    services,
    dispatch,
    getState,
    start: () =>
      dispatch(
        startWorkout({
          ...EMPTY_WORKOUT_DRAFT,
          items: [createTemplateItem("halo")],
        }),
      ),
    lift: () => dispatch(completeSet(selectCurrentSet(getState()).id)),
    isOffered: () =>
      selectExercises(getState()).some(({ id }) => id === "halo"),
  };
}

test("deleting an unused exercise takes it out of templates, notes and swaps, and nothing else", async () => {
  const { dispatch, getState } = await withHalo();
  await dispatch(removeCustomExercise("halo"));
  const { customExercises, templates, exerciseNotes, savedSwaps } =
    getState().setup;
  expect(customExercises).toEqual([]);
  expect(templates.map(({ id, items }) => [id, items])).toEqual([
    ["mixed", [createTemplateItem("shrug")]],
    ["other", [createTemplateItem("squat")]],
  ]);
  expect(exerciseNotes).toEqual({ squat: "Heels raised" });
  expect(savedSwaps).toEqual({ squat: "goblet-squat" });
});

test("one with history is archived, keeps its name, and can be brought back", async () => {
  const { dispatch, getState, start, lift, isOffered } = await withHalo();
  await start();
  await lift();
  await dispatch(saveWorkout());
  const { templates, exerciseNotes } = getState().setup;

  await dispatch(removeCustomExercise("halo"));
  expect(isOffered()).toBe(false);
  expect(selectExerciseGetter(getState())("halo")).toMatchObject({
    name: halo.name,
    cues: halo.cues,
  });
  expect(getState().setup).toMatchObject({ templates, exerciseNotes });
  expect(getState().setup.savedSwaps).toEqual({ squat: "goblet-squat" });

  await dispatch(saveCustomExercise(halo));
  expect(isOffered()).toBe(true);
});

test("one that the workout in progress has yet to reach is archived", async () => {
  const { dispatch, getState, start } = await withHalo();
  await start();
  await dispatch(removeCustomExercise("halo"));
  expect(getState().setup.customExercises).toEqual([
    { ...halo, archived: true },
  ]);
  expect(selectCurrentSet(getState())?.exercise.name).toBe(halo.name);
});

test("a discarded workout is no history", async () => {
  const { dispatch, getState, start, lift } = await withHalo();
  await start();
  await lift();
  await dispatch(discardWorkout());
  await dispatch(removeCustomExercise("halo"));
  expect(getState().setup.customExercises).toEqual([]);
});

test("a deletion that fails at its last step changes nothing", async () => {
  const { services, dispatch, getState } = await withHalo();
  const before = getState().setup;
  await services.sql.exec(
    "CREATE TRIGGER refuse BEFORE DELETE ON custom_exercises BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(dispatch(removeCustomExercise("halo"))).rejects.toThrow(
    "disk full",
  );
  await dispatch(loadSetup());
  expect(getState().setup).toEqual(before);
});
