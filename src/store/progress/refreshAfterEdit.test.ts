import {
  createJournalFixture,
  createSet,
} from "../../../dev/testing/journalFixture";
import { flushListeners } from "../../../dev/testing/storeHelpers";
import { reads } from "../reads";
import { editJournalSet } from "./journalThunks";
import { EDIT_DEBOUNCE_MS } from "./refreshAfterEdit";

const { journal, workoutReport } = reads.endpoints;
let app, workoutId;

// Edits a saved set of 10 × 20 kg to 5 × 20 kg while both queries are subscribed.
beforeEach(async () => {
  jest.useFakeTimers({ doNotFake: ["setImmediate"] });
  app = await createJournalFixture();
  workoutId = await app.logSavedWorkout([createSet(10, 20)]);
  await app.dispatch(journal.initiate({}));
  const { data: report } = await app.dispatch(
    workoutReport.initiate(workoutId),
  );
  await app.dispatch(
    editJournalSet(workoutId, report.sets[0].id, { reps: 5, weightKg: 20 }),
  );
});

afterEach(() => jest.useRealTimers());

test("the cached report is current when an edit resolves", () => {
  expect(
    app.select(workoutReport.select(workoutId)).data.workout.volumeKg,
  ).toBe(100);
});

test("the cached journal page is current after the debounce interval", async () => {
  await jest.advanceTimersByTimeAsync(EDIT_DEBOUNCE_MS);
  await flushListeners();
  expect(app.select(journal.select({})).data.pages[0][0].volumeKg).toBe(100);
});
