import { createTestServices } from "../../../dev/testing";
import { trainerItem } from "../../training/templates";
import type { OwnExercise } from "../../training/types";
import { launchStore } from "../launch";
import { selectExerciseOf, selectExercises } from "../setup/selectors";
import {
  completeOnboarding,
  keepSwap,
  loadSetup,
  saveExerciseNote,
  saveTemplate,
} from "../setup/thunks";
import {
  discardWorkout,
  saveWorkout,
  startWorkout,
} from "../workout/lifeThunks";
import { EMPTY_OUTLINE } from "../workout/outline";
import { selectSetToDo } from "../workout/selectors";
import { completeSet } from "../workout/setThunks";
import { removeOwnExercise, saveOwnExercise } from "./thunks";

const halo: OwnExercise = {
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
  await dispatch(saveOwnExercise(halo));
  const templates = {
    mixed: ["halo", "shrug", "halo"],
    alone: ["halo", "halo"],
    other: ["squat"],
  };
  for (const [id, exerciseIds] of Object.entries(templates)) {
    const items = exerciseIds.map((exerciseId) => trainerItem(exerciseId));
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
        startWorkout({ ...EMPTY_OUTLINE, items: [trainerItem("halo")] }),
      ),
    lift: () => dispatch(completeSet(selectSetToDo(getState())?.slot ?? "")),
    isOffered: () =>
      selectExercises(getState()).some(({ id }) => id === "halo"),
  };
}

test("deleting an unused exercise takes it out of templates, notes and swaps, and nothing else", async () => {
  const { dispatch, getState } = await withHalo();
  await dispatch(removeOwnExercise("halo"));
  const { ownExercises, templates, exerciseNotes, standingSwaps } =
    getState().setup;
  expect(ownExercises).toEqual([]);
  expect(templates.map(({ id, items }) => [id, items])).toEqual([
    ["mixed", [trainerItem("shrug")]],
    ["other", [trainerItem("squat")]],
  ]);
  expect(exerciseNotes).toEqual({ squat: "Heels raised" });
  expect(standingSwaps).toEqual({ squat: "goblet-squat" });
});

test("one with history is archived, keeps its name, and can be brought back", async () => {
  const { dispatch, getState, start, lift, isOffered } = await withHalo();
  await start();
  await lift();
  await dispatch(saveWorkout());
  const { templates, exerciseNotes } = getState().setup;

  await dispatch(removeOwnExercise("halo"));
  expect(isOffered()).toBe(false);
  expect(selectExerciseOf(getState())("halo")).toMatchObject({
    name: halo.name,
    cues: halo.cues,
  });
  expect(getState().setup).toMatchObject({ templates, exerciseNotes });
  expect(getState().setup.standingSwaps).toEqual({ squat: "goblet-squat" });

  await dispatch(saveOwnExercise(halo));
  expect(isOffered()).toBe(true);
});

test("one that the workout in progress has yet to reach is archived", async () => {
  const { dispatch, getState, start } = await withHalo();
  await start();
  await dispatch(removeOwnExercise("halo"));
  expect(getState().setup.ownExercises).toEqual([{ ...halo, archived: true }]);
  expect(selectSetToDo(getState())?.exercise.name).toBe(halo.name);
});

test("a discarded workout is no history", async () => {
  const { dispatch, getState, start, lift } = await withHalo();
  await start();
  await lift();
  await dispatch(discardWorkout());
  await dispatch(removeOwnExercise("halo"));
  expect(getState().setup.ownExercises).toEqual([]);
});

test("a deletion that fails at its last step changes nothing", async () => {
  const { services, dispatch, getState } = await withHalo();
  const before = getState().setup;
  await services.sql.exec(
    "CREATE TRIGGER refuse BEFORE DELETE ON own_exercises BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );
  await expect(dispatch(removeOwnExercise("halo"))).rejects.toThrow(
    "disk full",
  );
  await dispatch(loadSetup());
  expect(getState().setup).toEqual(before);
});
