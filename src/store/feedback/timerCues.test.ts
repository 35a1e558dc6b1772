import { flushListeners, launchTestApp } from "../../../dev/testing";
import {
  saveTestExercises,
  SIDE_HOLD,
} from "../../../dev/testing/testExercises";
import { createRange } from "../../training/templates/ranges";
import { createTemplateItem } from "../../training/templates/templates";
import { controlTimer } from "../workout/draftThunks";
import { timerCueReached } from "./timerCues";

async function getCueEffects(cue, profile) {
  const app = await launchTestApp(profile);
  await saveTestExercises(app);
  await app.startWorkout([
    createTemplateItem(SIDE_HOLD.id, 1, createRange("duration", 30)),
  ]);
  await app.dispatch(controlTimer("timerStarted"));
  const earlierCount = app.services.effects.length;
  app.getStore().dispatch(timerCueReached(cue));
  await flushListeners();
  return app.services.effects.slice(earlierCount);
}

test.each([
  ["tick", "haptic tick"],
  ["start", "beep"],
  ["target", "beep"],
])("the cue %s plays a %s", async (cue, expectedEffect) => {
  expect(await getCueEffects(cue, {})).toEqual([expectedEffect]);
});

test("the voice coach calls the change of sides at the first side's target", async () => {
  expect(await getCueEffects("target", { voiceCoach: true })).toContain(
    "speak en: Switch sides",
  );
});
