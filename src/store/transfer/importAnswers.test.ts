import { launchTestApp } from "../../../dev/testing";
import {
  importCsv,
  pickCsv,
  queryValues,
  readWeights,
} from "../../../dev/testing/importFixture";
import { applyAnswers, getAnswers } from "../../transfer/import/draft";
import { MAX_HISTORY_BYTES } from "../../transfer/limits";
import { CancelledError, createProgressReporter } from "../../utils/progress";
import {
  pickBackup,
  restore,
  runImport,
  shareBackup,
  shareCsv,
} from "./thunks";

const createLog = (...rows) =>
  ["Date,Exercise,Weight (kg),Reps", ...rows.map((row) => `${row},10`)].join(
    "\n",
  );
const BOTH_TOGETHER = { halved: true, changedOn: null };

let app;
beforeEach(async () => {
  app = await launchTestApp();
});

describe("the answer that weights are a pair's sum", () => {
  test.each([
    ["Lateral Raise (Dumbbell)", 12],
    ["Garage Press (Dumbbell)", 12],
    ["Goblet Squat", 24],
    ["Single Arm Garage Press (Dumbbell)", 24],
    ["Lateral Raise (Cable)", 24],
    ["Dumbbell Hammer Curl (Each Side)", 24],
  ])("makes 24 kg of %s %d kg", async (name, expectedKg) => {
    await importCsv(app, createLog(`2025-06-02,${name},24`), {
      pairRule: BOTH_TOGETHER,
    });
    expect(await readWeights(app)).toEqual([expectedKg]);
  });

  test("can apply from a date on", async () => {
    await importCsv(
      app,
      createLog("2025-05-01,Hammer Curl,20", "2025-06-02,Hammer Curl,40"),
      {
        pairRule: { halved: true, changedOn: "2025-06-02" },
      },
    );
    expect(await readWeights(app)).toEqual([20, 20]);
  });

  test("does not halve an exercise whose dumbbells an earlier import only inferred", async () => {
    await importCsv(app, createLog("2025-06-02,Garage Squeeze,20"));
    await importCsv(app, createLog("2025-06-04,Garage Squeeze,20"), {
      pairRule: BOTH_TOGETHER,
    });
    expect(await readWeights(app)).toEqual([20, 20]);
  });

  test("is remembered for an exercise that the file's answer does not cover", async () => {
    await importCsv(app, createLog("2025-06-02,Goblet Squat,24"), {
      pairRule: BOTH_TOGETHER,
      choicesByName: { "Goblet Squat": { pairRule: BOTH_TOGETHER } },
    });
    await importCsv(app, createLog("2025-06-04,Goblet Squat,30"));
    expect(await readWeights(app)).toEqual([12, 15]);
  });

  test("is remembered for the tracker's next file", async () => {
    await importCsv(app, createLog("2025-06-02,Hammer Curl,24"), {
      pairRule: BOTH_TOGETHER,
    });
    await importCsv(app, createLog("2025-06-04,Arnold Press,30"));
    expect(await readWeights(app)).toEqual([12, 15]);
  });
});

test("Fitbod's file raises no question about pairs", async () => {
  const plan = await importCsv(
    app,
    "Date,Exercise,Reps,Weight(kg),isWarmup\n2025-06-02,Hammer Curl,10,12,false",
  );
  expect(plan.pairExercise).toBeNull();
});

test.each([
  ["Hammer Curl (Cable)", "external"],
  ["Muscle Up (Weighted)", "bodyweight"],
  ["Pull Up (Assisted)", "assisted"],
])(
  "%s at a weight on the dial has the load type %s",
  async (name, loadType) => {
    await importCsv(app, createLog(`2025-06-02,${name},10`));
    expect(
      await queryValues(app, "SELECT loadType FROM custom_exercises"),
    ).toEqual([loadType]);
  },
);

test.each([
  [false, [20]],
  [true, [20, 5]],
])(
  "a future workout is flagged, and with includesFuture %s the weights are %j",
  async (includesFuture, expected) => {
    const log = createLog(
      "2025-06-02,Hammer Curl,20",
      "2052-06-04,Hammer Curl,5",
    );
    expect((await importCsv(app, log, { includesFuture })).futureDays).toEqual([
      "2052-06-04",
    ]);
    expect(await readWeights(app)).toEqual(expected);
  },
);

test("a CSV of release 1.2.0 has its set type and RPE moved out of the notes", async () => {
  await importCsv(
    app,
    "Date,Exercise,Set Type,Reps,Weight,Weight Unit,Notes,Workout ID,Exercise ID,Imported From\n" +
      "2025-06-02 18:00:00,Shrug,working,10,20,kg,Dropsatz · RPE 8.5 · Slow,a,shrug,Hevy 2025-06-02 18:00",
  );
  expect(await app.queryRows("SELECT kind, rpe, note FROM sets")).toEqual([
    { kind: "drop", rpe: 8.5, note: "Slow" },
  ]);
});

test("the matches of a failed import carry over to the corrected file", async () => {
  const failed = await pickCsv(app, createLog("2025-06-02,Garage special,10"));
  failed.choices[0].exerciseId = "shrug";
  const corrected = await pickCsv(
    app,
    createLog("2025-06-03,Garage special,10"),
  );
  await app.dispatch(runImport(applyAnswers(corrected, getAnswers(failed))));
  expect(await queryValues(app, "SELECT exerciseId FROM sets")).toEqual([
    "shrug",
  ]);
});

test("notes that exceed MAX_HISTORY_BYTES are refused before any set is written", async () => {
  const draft = await pickCsv(app, createLog("2025-06-02,Hammer Curl,20"));
  draft.log.workouts[0].sets[0].note = "x".repeat(MAX_HISTORY_BYTES);
  app.injectFault({ kind: "error", at: "INSERT" });
  await expect(app.dispatch(runImport(draft))).rejects.toThrow("historyFull");
});

describe("canceling at the last moment", () => {
  function cancelAtEnd(share) {
    if (share === 1) throw new CancelledError();
  }

  test("leaves nothing of an import", async () => {
    const draft = await pickCsv(app, createLog("2025-06-02,Hammer Curl,20"));
    await expect(app.dispatch(runImport(draft, cancelAtEnd))).rejects.toThrow(
      CancelledError,
    );
    expect(await readWeights(app)).toEqual([]);
  });

  test("leaves the data that a restore would replace", async () => {
    const { files } = app.services;
    await app.dispatch(shareBackup());
    await importCsv(app, createLog("2025-06-02,Hammer Curl,20"));
    files.offer("backup.json", files.shared[0].content);
    const { backup } = await app.dispatch(pickBackup());
    await expect(app.dispatch(restore(backup, cancelAtEnd))).rejects.toThrow(
      CancelledError,
    );
    expect(await readWeights(app)).toEqual([20]);
  });

  test.each([
    ["backup", shareBackup(cancelAtEnd)],
    ["CSV", shareCsv(false, cancelAtEnd)],
  ])("shares no %s", async (_name, share) => {
    await importCsv(app, createLog("2025-06-02,Hammer Curl,20"));
    await expect(app.dispatch(share)).rejects.toThrow(CancelledError);
    expect(app.services.files.shared).toEqual([]);
  });
});

test("a progress reporter throws once its signal is aborted", async () => {
  const controller = new AbortController();
  const onProgress = createProgressReporter(controller.signal, jest.fn());
  await onProgress(0.1);
  controller.abort();
  await expect(onProgress(0.2)).rejects.toThrow(CancelledError);
});
