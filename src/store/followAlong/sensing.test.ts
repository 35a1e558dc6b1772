import { createItem } from "../../../dev/testing";
import { withFollowAlongControls } from "../../../dev/testing/followAlongApp";
import { launchPairedApp } from "../../../dev/testing/sensorApp";
import { SECOND } from "../../training/dates";
import { createTemplateItem } from "../../training/templates/templates";
import { getLoggingCountdownSec } from "../../training/workout/followAlong";
import { updateProfile } from "../profile/thunks";
import { selectSensedSetEnd } from "../sensor/setEnd";
import { selectDialInstruction } from "../workout/dialInstruction";
import { enterValues } from "../workout/draftThunks";
import { rateSet } from "../workout/effortThunks";
import { discardWorkout } from "../workout/lifecycleThunks";
import { selectRestDeadline } from "../workout/selectors";
import { selectProvisionalSets, selectSensedPosition } from "./selectors";

let app;
beforeEach(async () => {
  app = withFollowAlongControls(await launchPairedApp());
  await app.dispatch(updateProfile({ followAlong: true }));
  await app.startWorkout([createItem("floor-press")]);
});

function getCountdownSec() {
  return getLoggingCountdownSec(
    app.select(selectSensedSetEnd),
    app.services.now(),
  );
}

test("with the sensor live, nothing is paced", async () => {
  await app.runSeconds(120);
  expect(app.getStatus()).toBe("sensing");
  expect(app.describeSets()).toEqual([]);
});

test("sensed reps are counted aloud", async () => {
  await app.liftReps(3);
  expect(app.getSpeech("count")).toEqual(["1", "2", "3"]);
});

describe("a sensed one-sided set of 6 reps", () => {
  async function startOneSidedSet(exerciseId = "one-arm-row") {
    await app.dispatch(discardWorkout());
    await app.startWorkout([createTemplateItem(exerciseId, 2, 6, 10)]);
    app.services.effects.length = 0;
  }

  function getCues() {
    return app.services.effects
      .filter((effect) => /^(count|speak) /.test(effect))
      .map((effect) => effect.replace(/^\w+ en: /, ""))
      .join(" ");
  }

  test("starts on the first side", async () => {
    await startOneSidedSet();
    expect(app.select(selectSensedPosition).side).toBe("first");
  });

  test.each([
    ["at its target", [6, 6], "1 2 3 4 5 Switch sides 1 2 3 4 5 6"],
    ["without a pause", [12], "1 2 3 4 5 Switch sides 1 2 3 4 5 6"],
    ["short of its target", [4, 4], "1 2 3 4 1 2 3 4"],
    ["past its target", [7, 3], "1 2 3 4 5 Switch sides 1 1 2 3"],
    ["at the later of two pauses", [4, 2, 3], "1 2 3 4 1 2 1 2 3"],
    ["only once", [6, 2, 2], "1 2 3 4 5 Switch sides 1 2 3 4"],
  ])("changes sides %s", async (_name, repCounts, expectedCues) => {
    await startOneSidedSet();
    for (const repCount of repCounts) {
      await app.liftReps(repCount);
      await app.waitSeconds(6);
    }
    expect(getCues()).toBe(expectedCues);
  });

  test("stays on its side after one unsensed rep", async () => {
    await startOneSidedSet();
    await app.liftReps(3);
    await app.liftReps(1, 6);
    expect(getCues()).toBe("1 2 3 4");
  });

  test("changes sides at a total that was entered beforehand", async () => {
    await startOneSidedSet();
    await app.dispatch(enterValues({ reps: 4 }));
    await app.liftReps(5);
    expect(getCues()).toBe("1 2 3 Switch sides 1");
  });

  test("gets one count for each pair of alternating reps", async () => {
    await startOneSidedSet("reverse-lunge");
    await app.liftReps(12);
    expect(getCues()).toBe("1 2 3 4 5 6");
  });
});

describe("a turn of the dial after a set", () => {
  beforeEach(async () => {
    await app.liftReps(10);
    await app.waitSeconds(4);
    await app.setDial(7.5);
  });

  test("starts the rest, from the last rep", () => {
    expect(app.select(selectRestDeadline)).toBe(
      app.services.now() + 56 * SECOND,
    );
  });

  test("still allows a drop set", async () => {
    await app.liftReps(6);
    await app.runUntilStatus("waiting");
    expect(app.describeSets()).toEqual([
      "floor-press 10 × 10",
      "floor-press 6 × 7.5 drop",
    ]);
  });

  test("leaves the third rep of that drop set audible", async () => {
    await app.liftReps(3);
    expect(
      app.services.effects.findLast((effect) => /speak|count/.test(effect)),
    ).toBe("count en: 3");
  });
});

test("a sensed set logs itself, and its rest runs from the last rep", async () => {
  await app.liftReps(11);
  const lastRepAt = app.services.now();
  await app.runSeconds(20);
  expect(await app.readStoredSets()).toEqual([
    { reps: 11, weightKg: 10, source: "sensor" },
  ]);
  expect(app.select(selectRestDeadline)).toBe(lastRepAt + 60 * SECOND);
  expect(app.select(selectProvisionalSets)).toEqual([]);
});

test("a rep cancels the countdown", async () => {
  await app.liftReps(10);
  await app.runSeconds(15);
  expect(getCountdownSec()).toBe(5);
  await app.performReps(1);
  expect(getCountdownSec()).toBeNull();
});

test("a tap cancels the countdown", async () => {
  await app.liftReps(10);
  await app.runSeconds(15);
  app.pause();
  await app.runSeconds(60);
  expect(app.describeSets()).toEqual([]);
});

test("a rep after that tap lets the set log itself again", async () => {
  await app.liftReps(10);
  app.pause();
  await app.liftReps(2);
  await app.runSeconds(20);
  expect(app.describeSets()).toEqual(["floor-press 12 × 10"]);
});

test("without a connection, the set is paced", async () => {
  await app.dropConnection();
  await app.runUntilStatus("resting");
  expect(app.select(selectProvisionalSets)).toMatchObject([{ reps: 10 }]);
});

test("a dumbbell that connects during the count-in takes the set over", async () => {
  await app.dropConnection();
  await app.runSeconds(2);
  await app.restoreConnection();
  expect(app.getStatus()).toBe("sensing");
});

test("a set that the dumbbell took over in the count-in logs itself", async () => {
  await app.dropConnection();
  await app.runSeconds(2);
  await app.restoreConnection();
  await app.liftReps(10);
  await app.runSeconds(20);
  expect(app.describeSets()).toEqual(["floor-press 10 × 10"]);
});

test("a paced set does not ask for an entry once the dumbbell is back", async () => {
  await app.dropConnection();
  await app.runUntilBeat(4);
  await app.restoreConnection();
  expect(app.getSensorStatus()).toBe("pacedSet");
});

test("a paced set without weight shows no sensor status", async () => {
  await app.dispatch(discardWorkout());
  await app.startWorkout([createItem("dead-bug", 2, 0)]);
  await app.runUntilBeat(1);
  expect(app.getSensorStatus()).toBe("hidden");
});

test("a dumbbell that connects in mid-set adds nothing to the paced reps", async () => {
  await app.dropConnection();
  await app.runUntilBeat(4);
  await app.restoreConnection();
  await app.performReps(6);
  await app.runUntilStatus("resting");
  expect(await app.readStoredSets()).toEqual([
    { reps: 10, weightKg: 10, source: "manual" },
  ]);
});

test("a rating that raises the weight asks for a turn of the connected dial", async () => {
  await app.dispatch(discardWorkout());
  await app.startWorkout([createTemplateItem("floor-press")]);
  await app.liftReps(10);
  await app.runUntilStatus("resting");
  await app.dispatch(rateSet(app.getActiveWorkout().sets[0].id, "easy"));
  expect(app.select(selectDialInstruction)).toBe("turnDial");
});

test("a rating after a lost connection gives the paced set the advised weight", async () => {
  await app.dispatch(discardWorkout());
  await app.startWorkout([createTemplateItem("floor-press")]);
  await app.liftReps(10);
  await app.runUntilStatus("resting");
  await app.dropConnection();
  await app.dispatch(rateSet(app.getActiveWorkout().sets[0].id, "easy"));
  expect(app.getEntry().weightKg).toBeGreaterThan(10);
});

describe("a connection lost in mid-set", () => {
  beforeEach(async () => {
    await app.liftReps(6);
    await app.dropConnection();
  });

  test("returns the set to its fields", () => {
    expect(app.getStatus()).toBe("paused");
    expect(app.getEntry()).toMatchObject({ reps: 6 });
  });

  test("is spoken with what to do", () => {
    expect(app.getSpeech("speak").at(-1)).toBe(
      "Connection lost. Check the reps after this set.",
    );
  });

  test("keeps the set from logging itself while the user corrects it", async () => {
    await app.restoreConnection();
    await app.liftReps(2);
    await app.runSeconds(60);
    await app.dispatch(enterValues({ reps: 9 }));
    await app.runSeconds(5);
    expect(app.describeSets()).toEqual([]);
  });
});

test("a rep that ends a pause is not followed by the set's announcement", async () => {
  await app.liftReps(4);
  app.pause();
  await app.liftReps(1);
  expect(app.getSpeech("speak")).toHaveLength(1);
});

test("the first rep ends the set's announcement", async () => {
  app.services.effects.length = 0;
  await app.liftReps(1);
  expect(app.services.effects).toContain("stop speaking");
});

describe("after the rest before a new exercise", () => {
  beforeEach(async () => {
    await app.dispatch(discardWorkout());
    await app.startWorkout([
      createItem("floor-press", 1),
      createItem("floor-fly", 1),
    ]);
  });

  test("a sensed set is announced, since its first rep starts it", async () => {
    await app.liftReps(10);
    await app.runSeconds(60);
    expect(app.getSpeech("speak").at(-1)).toContain("Floor Fly, set 1 of 1");
  });

  test("the coach asks for the tap that confirms a paced set", async () => {
    await app.dropConnection();
    await app.runUntilStatus("waiting");
    await app.restoreConnection();
    await app.runSeconds(60);
    expect(app.getSpeech("speak").at(-1)).toBe("Tap when you’re ready.");
  });
});

test("the end of a sensed workout is announced", async () => {
  for (let index = 0; index < 3; index++) {
    await app.liftReps(10);
    await app.runSeconds(60);
  }
  expect(app.getSpeech("speak").at(-1)).toContain("That was the last set.");
});
