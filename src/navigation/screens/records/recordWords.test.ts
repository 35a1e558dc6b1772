import {
  createJournalFixture,
  createSet,
  type TestSet,
} from "../../../../dev/testing/journalFixture";
import { setTimeZone } from "../../../../dev/testing/timeZone";
import { createFormat } from "../../../i18n/format";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { formatRecord, formatTextCard } from "./recordWords";

afterEach(() => jest.restoreAllMocks());

test.each<[string, TestSet, string]>([
  ["weight", createSet(5, 22.5), "★ 22.5 kg"],
  ["volume", createSet(15, 15), "★ 15 × 15 kg = 225 kg"],
  ["reps", createSet(12, 10), "★ 12 × 10 kg"],
])(
  "the text card of a %s record holds only exercise name, value and date",
  async (_kind, set, expectedValue) => {
    setTimeZone("UTC");
    const journal = await createJournalFixture();
    await journal.logSavedWorkout([createSet(10, 20), createSet(10, 10)]);
    const { toShare } = await journal.readReport(
      await journal.logActiveWorkout([set]),
    );

    const text = formatTextCard(
      toShare,
      journal.select(selectExerciseGetter),
      createFormat("en", "kg"),
    );

    expect(text.replaceAll("\u00a0", " ")).toBe(
      `Floor Press\n${expectedValue}\nJanuary 6, 2026`,
    );
  },
);

test("a bodyweight record is shared as its reps", async () => {
  const journal = await createJournalFixture();
  const { toShare } = await journal.readReport(
    await journal.enterWorkout("2026-01-02", [createSet(25, 0, "push-up")]),
  );
  expect(formatRecord(toShare[0], "bodyweight", createFormat("en", "kg"))).toBe(
    "25 reps",
  );
});
