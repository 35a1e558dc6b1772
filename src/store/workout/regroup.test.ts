import { createItem } from "../../../dev/testing";
import {
  describeSet,
  startPairedWorkout,
} from "../../../dev/testing/sensorApp";
import { regroupJournalSet } from "../history/journalThunks";
import { saveWorkout } from "./lifecycleThunks";
import { regroupSet } from "./regroupThunks";

const JOIN = { type: "join" };
const SPLIT = { type: "split", firstReps: 12 };

function createMove(exerciseId) {
  return { type: "move", exerciseId };
}

/** The plan is three sets each of floor press and floor fly. */
async function liftSets(repCounts) {
  const app = await startPairedWorkout();
  for (const repCount of repCounts) {
    await app.liftReps(repCount);
    await app.completeSet();
    await app.waitSeconds(60);
  }
  return app;
}

function regroupInWorkout(app, index, regrouping) {
  return app.dispatch(
    regroupSet(app.getActiveWorkout().sets[index].id, regrouping),
  );
}

async function regroupInJournal(app, index, regrouping) {
  const { id, workoutId } = app.getActiveWorkout().sets[index];
  await app.dispatch(saveWorkout());
  await app.dispatch(regroupJournalSet(workoutId, id, regrouping));
}

async function describeStoredSets(app) {
  const sets = await app.queryRows("SELECT * FROM sets ORDER BY sequence");
  return sets.map(describeSet);
}

describe.each([
  ["the active workout", regroupInWorkout],
  ["the Journal", regroupInJournal],
])("in %s", (_title, regroup) => {
  test.each([
    [
      "a join adds the reps to the previous set",
      [7, 3, 9],
      1,
      JOIN,
      ["floor-press 10 × 10", "floor-press 9 × 10"],
    ],
    ["the first set cannot be joined", [7], 0, JOIN, ["floor-press 7 × 10"]],
    [
      "a join cannot exceed 100 reps",
      [60, 41],
      1,
      JOIN,
      ["floor-press 60 × 10", "floor-press 41 × 10"],
    ],
    [
      "a split keeps the order of sets",
      [20, 9],
      0,
      SPLIT,
      ["floor-press 12 × 10", "floor-press 8 × 10", "floor-press 9 × 10"],
    ],
    ["a split leaves no empty set", [12], 0, SPLIT, ["floor-press 12 × 10"]],
    [
      "a move changes the exercise",
      [10, 8],
      1,
      createMove("floor-fly"),
      ["floor-press 10 × 10", "floor-fly 8 × 10"],
    ],
    [
      "a move to a one-sided exercise halves a sensed count",
      [20],
      0,
      createMove("one-arm-row"),
      ["one-arm-row 10 × 10"],
    ],
    [
      "reps cannot move to a timed exercise",
      [10],
      0,
      createMove("plank"),
      ["floor-press 10 × 10"],
    ],
  ])("%s", async (_name, repCounts, index, regrouping, expected) => {
    const app = await liftSets(repCounts);
    await regroup(app, index, regrouping);
    expect(await describeStoredSets(app)).toEqual(expected);
  });

  test("a split takes back the record of the merged set", async () => {
    const app = await liftSets([20]);
    await regroup(app, 0, SPLIT);
    expect(
      await app.queryRows(
        "SELECT value FROM records WHERE kind = 'max_reps_at_weight'",
      ),
    ).toEqual([{ value: 12 }]);
  });
});

describe("the active workout's plan", () => {
  test.each([
    ["a join reopens a set", [7, 3], JOIN, "floor-press", 2],
    ["a split uses up the next set", [20], SPLIT, "floor-press", 3],
    [
      "a split of an exercise's last set adds a set",
      [10, 10, 20],
      SPLIT,
      "floor-fly",
      1,
    ],
    [
      "a move continues with its exercise",
      [10, 10],
      createMove("floor-fly"),
      "floor-fly",
      2,
    ],
    [
      "a move to a finished exercise reopens the set",
      [10, 10, 10, 10],
      createMove("floor-press"),
      "floor-fly",
      1,
    ],
    [
      "a move out of the plan reopens the set",
      [10],
      createMove("squat"),
      "floor-press",
      1,
    ],
  ])("%s", async (_title, repCounts, regrouping, id, number) => {
    const app = await liftSets(repCounts);
    await regroupInWorkout(app, repCounts.length - 1, regrouping);
    await app.relaunch();
    expect(app.getCurrentSet()).toMatchObject({
      exercise: { id },
      number,
      count: 3,
    });
  });

  test.each([
    ["a join", [7, 3], JOIN],
    ["a split", [20], SPLIT],
    ["a split before the exercise's last set", [10, 20], SPLIT],
    ["a move", [10], createMove("floor-fly")],
  ])(
    "keeps the count of the set in progress through %s",
    async (_title, repCounts, regrouping) => {
      const app = await liftSets(repCounts);
      await app.liftReps(4);
      await regroupInWorkout(app, repCounts.length - 1, regrouping);
      await app.completeSet();
      expect(app.describeSets().at(-1)).toBe("floor-press 4 × 10");
      expect(app.getEntry().reps).toBe(0);
    },
  );

  test("a drop set that was the next exercise leaves no drop set open", async () => {
    const app = await startPairedWorkout([
      createItem("floor-press", 1),
      createItem("floor-fly", 1),
    ]);
    await app.liftReps(10);
    await app.setDial(5);
    await app.liftReps(8);
    await app.completeSet();
    await regroupInWorkout(app, 1, createMove("floor-fly"));
    expect(app.describeSets()).toEqual([
      "floor-press 10 × 10",
      "floor-fly 8 × 5",
    ]);
    expect(app.getEntry()).toBeNull();
  });

  test("is unchanged by a failed write", async () => {
    const app = await liftSets([20]);
    const expected = app.getActiveWorkout();
    app.injectFault({ kind: "diskFull", at: "COMMIT" });
    await expect(regroupInWorkout(app, 0, SPLIT)).rejects.toThrow();
    await app.relaunch();
    expect(app.getActiveWorkout()).toEqual(expected);
  });
});
