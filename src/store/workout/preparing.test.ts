import { launchTestApp } from "../../../dev/testing";
import { trainerItem } from "../../training/templates";
import {
  prepareSave,
  prepareStart,
  saveWorkout,
  startWorkout,
} from "./lifeThunks";
import { loadSuggestions } from "./outline";
import { prepareSetWrite } from "./setThunks";

const ITEMS = [{ ...trainerItem("bench-press", 3, 8), weightKg: 10 }];

let app, outline, suggestions;
beforeEach(async () => {
  app = await launchTestApp();
  await app.completeWorkout(ITEMS);
  outline = await app.loadOutline(ITEMS);
  suggestions = await app.dispatch(loadSuggestions(outline));
});

function readChangedRowCount() {
  return app.queryRows("SELECT total_changes() AS rowCount");
}

function listStatements(spy) {
  return spy.mock.calls.map(([statement]) => statement);
}

describe.each([
  {
    name: "prepareStart",
    setUp: async () => undefined,
    prepare: () => app.dispatch(prepareStart(outline, suggestions)),
    write: () => app.dispatch(startWorkout(outline, suggestions)),
  },
  {
    name: "prepareSetWrite",
    setUp: () => app.startWorkout(ITEMS),
    prepare: () => app.dispatch(prepareSetWrite(app.getSetToDo().slot)),
    write: () => app.logSet(),
  },
  {
    name: "prepareSave",
    setUp: () => app.startWorkout(ITEMS).then(() => app.logSet()),
    prepare: () => app.dispatch(prepareSave()),
    write: () => app.dispatch(saveWorkout()),
  },
])("$name", ({ setUp, prepare, write }) => {
  beforeEach(setUp);

  test("changes no row", async () => {
    const expected = await readChangedRowCount();
    await prepare();
    expect(await readChangedRowCount()).toEqual(expected);
  });

  test("does not change the store", async () => {
    const expected = app.getStore().getState();
    await prepare();
    expect(app.getStore().getState()).toBe(expected);
  });

  test("compiles every statement that the write runs", async () => {
    const prepareSpy = jest.spyOn(app.services.sql, "prepare");
    const runSpy = jest.spyOn(app.services.sql, "run");
    await prepare();
    await write();
    expect(runSpy).toHaveBeenCalled();
    expect(listStatements(prepareSpy)).toEqual(listStatements(runSpy));
  });
});
