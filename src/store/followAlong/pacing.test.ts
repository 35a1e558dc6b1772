import { createItem } from "../../../dev/testing";
import { startFollowingAlong } from "../../../dev/testing/followAlongApp";
import { HOUR, MINUTE } from "../../training/dates";
import { createRange } from "../../training/templates/ranges";
import { createTemplateItem } from "../../training/templates/templates";
import { getBeatMs } from "../../training/workout/draft/paced";
import { updateProfile } from "../profile/thunks";
import { playerFocusChanged } from "../sensor/slice";
import { enterValues } from "../workout/draftThunks";
import { jumpToExercise } from "../workout/planThunks";
import { selectDraft } from "../workout/selectors";
import {
  selectPacedDraft,
  selectPacedMeasure,
  selectPacedSet,
} from "./selectors";
import { logPacedSoFar, resumeFollowAlong } from "./thunks";

const PRESSES = [createItem("floor-press", 2)];

function createHold(exerciseId) {
  return createTemplateItem(exerciseId, 2, createRange("duration", 20), 0);
}

function getReps(app) {
  return app.getActiveWorkout().sets.map(({ reps }) => reps);
}

async function pauseAfterSixReps(items = PRESSES) {
  const app = await startFollowingAlong(items);
  await app.runUntilBeat(6);
  app.pause();
  return app;
}

test("a set is counted in, counted and logged at its target", async () => {
  const app = await startFollowingAlong(PRESSES);
  await app.runUntilStatus("resting");
  expect(app.getSpeech("count").join(" ")).toBe("3 2 1 1 2 3 4 5 6 7 8 9 10");
  expect(app.getActiveWorkout().sets).toMatchObject([
    { reps: 10, weightKg: 10, source: "manual" },
  ]);
});

test("the next set starts after the rest, without a tap", async () => {
  const app = await startFollowingAlong(PRESSES);
  await app.runUntilStatus("waiting");
  expect(getReps(app)).toEqual([10, 10]);
});

test.each([
  ["slower", 1250],
  ["normal", 1000],
  ["faster", 800],
])(
  "at a %s tempo, each second of the exercise's rep takes %d ms",
  async (tempo, expectedMs) => {
    const app = await startFollowingAlong(PRESSES, { tempo });
    await app.runSeconds(1);
    const { secondsPerRep } = app.getCurrentSet().exercise;
    expect(app.select(selectPacedDraft).pace.beatMs).toBe(
      secondsPerRep * expectedMs,
    );
  },
);

test("an exercise at the top of the dial is paced for a slow lowering", async () => {
  const set = (await startFollowingAlong(PRESSES)).select(selectPacedSet);
  expect(
    getBeatMs(set, "at_top", "normal") - getBeatMs(set, "repeat", "normal"),
  ).toBe(1500);
});

test("a one-sided exercise is counted twice, with a call to switch sides", async () => {
  const app = await startFollowingAlong([
    createTemplateItem("concentration-curl", 2, 4, 10),
  ]);
  await app.runUntilStatus("resting");
  expect(app.getSpeech("count").join(" ")).toBe("3 2 1 1 2 3 4 3 2 1 1 2 3 4");
  expect(app.getSpeech("speak")).toContain("Switch sides");
  expect(getReps(app)).toEqual([4]);
});

test("an alternating exercise gets one count for each pair of reps", async () => {
  const app = await startFollowingAlong([
    createTemplateItem("reverse-lunge", 2, 4, 10),
  ]);
  await app.runUntilBeat(7);
  await app.runUntilStatus("resting");
  expect(app.getSpeech("count").join(" ")).toBe("3 2 1 1 2 3 4");
  expect(app.getSpeech("speak")).not.toContain("Switch sides");
  expect(getReps(app)).toEqual([4]);
});

describe("a timed set", () => {
  test.each([
    ["plank", 1],
    ["side-plank", 2],
  ])(
    "%s starts and logs itself, and sounds %d time(s)",
    async (exerciseId, sideCount) => {
      const app = await startFollowingAlong([createHold(exerciseId)]);
      await app.runUntilStatus("resting");
      expect(app.getActiveWorkout().sets).toMatchObject([{ seconds: 20 }]);
      expect(
        app.services.effects.filter((effect) => effect === "beep"),
      ).toHaveLength(sideCount);
    },
  );

  test("that the app leaves offers the time held, and logs nothing", async () => {
    const app = await startFollowingAlong([createHold("plank")]);
    await app.runUntilBeat(12);
    await app.suspendAndResume(MINUTE);
    await app.runSeconds(30);
    expect(app.select(selectPacedMeasure)).toEqual({
      metric: "duration",
      seconds: 12,
    });
    expect(getReps(app)).toEqual([]);
  });

  test("starts its side again after a pause", async () => {
    const app = await startFollowingAlong([createHold("side-plank")]);
    await app.runUntilBeat(27);
    app.pause();
    await app.dispatch(resumeFollowAlong());
    expect(app.select(selectPacedDraft).pace.firstBeat).toBe(20);
  });
});

describe("a pause", () => {
  test("offers to log the reps so far, and then the rest runs", async () => {
    const app = await pauseAfterSixReps();
    await app.runSeconds(60);
    await app.dispatch(logPacedSoFar());
    expect(getReps(app)).toEqual([6]);
    await app.runSeconds(61);
    expect(app.getStatus()).toBe("pacing");
  });

  test("ends with a count-in and the next rep", async () => {
    const app = await pauseAfterSixReps();
    await app.runSeconds(60);
    app.services.effects.length = 0;
    await app.dispatch(resumeFollowAlong());
    await app.runUntilStatus("resting");
    expect(app.getSpeech("count").join(" ")).toBe("3 2 1 7 8 9 10");
  });

  test("takes a new target and weight", async () => {
    const app = await pauseAfterSixReps();
    await app.dispatch(enterValues({ reps: 8, weightKg: 12.5 }));
    await app.dispatch(resumeFollowAlong());
    await app.runUntilStatus("resting");
    expect(app.getActiveWorkout().sets).toMatchObject([
      { reps: 8, weightKg: 12.5 },
    ]);
  });

  test("on the first side offers that side's reps", async () => {
    const app = await pauseAfterSixReps([createItem("concentration-curl")]);
    expect(app.select(selectPacedMeasure)).toMatchObject({ reps: 6 });
  });

  test("leaves no pace behind in a set that was jumped over", async () => {
    const app = await pauseAfterSixReps([...PRESSES, createItem("floor-fly")]);
    await app.dispatch(jumpToExercise(2));
    await app.dispatch(jumpToExercise(1));
    expect(app.select(selectDraft).mode).toBe("manual");
  });
});

test.each([
  ["a kill", (app) => app.relaunch(10 * MINUTE)],
  ["a call or a locked phone", (app) => app.suspendAndResume(10 * MINUTE)],
  ["a call over the running app", (app) => app.services.setInterrupted(true)],
  [
    "minimizing the Player",
    (app) => app.getStore().dispatch(playerFocusChanged(false)),
  ],
])(
  "%s pauses the set at the rep that it had reached",
  async (_name, interrupt) => {
    const app = await startFollowingAlong(PRESSES);
    await app.runUntilBeat(6);
    await interrupt(app);
    await app.runSeconds(60);
    expect(app.getStatus()).toBe("paused");
    expect(app.select(selectPacedMeasure)).toMatchObject({ reps: 6 });
    expect(getReps(app)).toEqual([]);
  },
);

test.each([
  [20, "pacing"],
  [90, "paused"],
])(
  "after %d s away during a rest of 60 s, the next set is %s",
  async (awaySec, expectedStatus) => {
    const app = await startFollowingAlong(PRESSES);
    await app.runUntilStatus("resting");
    await app.suspendAndResume(awaySec * 1000);
    await app.runSeconds(45);
    expect(app.getStatus()).toBe(expectedStatus);
  },
);

test("a call that ends within the rest needs no tap", async () => {
  const app = await startFollowingAlong(PRESSES);
  await app.runUntilStatus("resting");
  app.services.setInterrupted(true);
  await app.runSeconds(20);
  app.services.setInterrupted(false);
  await app.runSeconds(45);
  expect(app.getStatus()).toBe("pacing");
});

test("a clock that is set back does not stall the set", async () => {
  const app = await startFollowingAlong(PRESSES);
  await app.runUntilBeat(6);
  app.services.clock.advance(-HOUR);
  await app.runSeconds(40);
  expect(getReps(app)).toEqual([10]);
});

test("a failed write pauses, and keeps the whole set for another try", async () => {
  const app = await startFollowingAlong(PRESSES);
  app.injectFault({ kind: "error", at: "INSERT INTO provisional_sets" });
  await expect(app.runUntilStatus("resting")).rejects.toThrow("Injected");
  expect(app.getStatus()).toBe("paused");
  await app.dispatch(logPacedSoFar());
  expect(getReps(app)).toEqual([10]);
});

test("switching it off returns the set to its fields", async () => {
  const app = await pauseAfterSixReps();
  await app.dispatch(updateProfile({ followAlong: false }));
  expect(app.getStatus()).toBe("off");
  expect(app.select(selectDraft).mode).toBe("manual");
});
