import { launchTestApp } from "../../../dev/testing";
import { selectProgramDraft } from "../templates/workoutDraft";
import { selectDayItems, selectDayNote, selectWeekNote } from "./days";

describe("a day's note", () => {
  async function getChallengeNote(day, answers) {
    const app = await launchTestApp(answers);
    return app.select((state) =>
      selectDayNote(state, { programId: "challenge", day }),
    );
  }

  test("stays where fitting changes other exercises", async () => {
    expect(await getChallengeNote(11, { bench: "none" })).toMatch(/lunges/);
  });

  test("gives way to the week's where it names a replaced exercise", async () => {
    expect(await getChallengeNote(9, { sparedAreas: ["knee"] })).toMatch(
      /^The big lifts/,
    );
  });

  test("follows the Preview's own changes", async () => {
    const app = await launchTestApp();
    const changes = [{ kind: "removed", exerciseId: "lateral-raise" }];
    expect(
      app.select((state) =>
        selectDayNote(state, { programId: "challenge", day: 14 }, changes),
      ),
    ).toMatch(/^Longer sets/);
  });

  test("counts no sets in a trimmed workout", async () => {
    expect(await getChallengeNote(14, { workoutMinutes: 20 })).toMatch(
      /^Longer sets/,
    );
  });
});

test("a week's note promises no fourth set that was trimmed", async () => {
  const app = await launchTestApp({ workoutMinutes: 20 });
  expect(
    app.select((state) => selectWeekNote(state, "second-six", 2)),
  ).toBeUndefined();
});

test.each([
  [{}, "pullover"],
  [{ extraEquipment: ["pullUpBar"] }, "chin-up"],
  [{ extraEquipment: ["pullUpBar"], sparedAreas: ["wrist"] }, "pullover"],
])("with %j, the upper day has %s", async (answers, expectedId) => {
  const app = await launchTestApp(answers);
  const items = app.select((state) =>
    selectDayItems(state, { programId: "upper-lower", day: 1 }),
  );
  expect(items[3].exerciseId).toBe(expectedId);
});

test("a day starts with the exercises that its row lists", async () => {
  const app = await launchTestApp({ extraEquipment: ["pullUpBar"] });
  const draft = app.select((state) =>
    selectProgramDraft(state, "upper-lower", 1),
  );
  expect(draft.items).toEqual(
    app.select((state) =>
      selectDayItems(state, { programId: "upper-lower", day: 1 }),
    ),
  );
});
