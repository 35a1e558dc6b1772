import { createItem, createTestServices } from "../../../dev/testing";
import { launchPairedApp } from "../../../dev/testing/sensorApp";
import {
  flushListeners,
  launchOnboardedStore,
  logSet,
  startShortWorkout,
} from "../../../dev/testing/storeHelpers";
import { launchStore } from "../launch";
import { selectExerciseOf } from "../setup/selectors";
import { updateProfile } from "../setup/thunks";

let services, store;

async function startCoachedWorkout(answers = {}) {
  services = createTestServices();
  store = await launchOnboardedStore(services, {
    voiceCoach: true,
    ...answers,
  });
  await startShortWorkout(store);
}

function getUtterances() {
  return services.effects.filter((effect) => effect.startsWith("speak"));
}

function getExercise(exerciseId) {
  return selectExerciseOf(store.getState())(exerciseId);
}

test("each exercise is announced once, with its weight and first cue", async () => {
  await startCoachedWorkout();
  await logSet(store);
  await logSet(store);
  expect(getUtterances()).toEqual([
    `speak en: Next: Bench Press, 10 kilos. ${getExercise("bench-press").cues[0]}`,
    `speak en: Next: Floor Press, 10 kilos. ${getExercise("floor-press").cues[0]}`,
  ]);
});

test("speech uses the profile's language and units", async () => {
  await startCoachedWorkout({ language: "fr", units: "lb" });
  const { name, cues } = getExercise("bench-press");
  expect(getUtterances()).toEqual([
    `speak fr: À suivre : ${name}, 22,5 livres. ${cues[0]}`,
  ]);
});

test("disabling the voice coach stops the speech", async () => {
  await startCoachedWorkout();
  await store.dispatch(updateProfile({ voiceCoach: false }));
  await flushListeners();
  expect(services.effects.at(-1)).toBe("stop speaking");
});

test("a workout loaded at launch is not announced again", async () => {
  await startCoachedWorkout();
  await launchStore(services);
  await flushListeners();
  expect(getUtterances()).toHaveLength(1);
});

test("a new exercise is announced with its planned weight, not the dial's", async () => {
  const app = await launchPairedApp();
  services = app.services;
  await app.dispatch(updateProfile({ voiceCoach: true }));
  await app.setDial(25);
  await app.startWorkout([createItem("lateral-raise", 3, 5)]);
  await flushListeners();
  expect(getUtterances()).toEqual([
    expect.stringContaining("Lateral Raise, 5 kilos."),
  ]);
});
