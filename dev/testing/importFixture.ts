import {
  pickImport,
  runImport,
  undoImport,
} from "../../src/store/transfer/thunks";
import type {
  Choice,
  ImportDraft,
  ImportPlan,
  Resolution,
} from "../../src/transfer/import/types";
import type { TestApp } from "./testApp";

interface Answers extends Partial<ImportDraft> {
  choicesByName?: Record<string, Partial<Choice>>;
  /** Applies to every duplicate. */
  resolution?: Resolution;
}

export async function queryValues(
  app: TestApp,
  query: string,
): Promise<unknown[]> {
  return (await app.queryRows<object>(query)).flatMap(Object.values);
}

export function readWeights(app: TestApp): Promise<unknown[]> {
  return queryValues(
    app,
    "SELECT weightKg FROM sets ORDER BY workoutStartedAt, sequence",
  );
}

export async function pickCsv(
  app: TestApp,
  content: string,
): Promise<ImportDraft> {
  app.services.files.offer("log.csv", content);
  return (await app.dispatch(pickImport())) as ImportDraft;
}

/** Imports `content`, reading weights with no unit as kilograms. */
export async function importCsv(
  app: TestApp,
  content: string,
  { choicesByName = {}, resolution = "skip", ...answers }: Answers = {},
): Promise<ImportPlan> {
  const draft = await pickCsv(app, content);
  const choices = draft.choices.map((choice) => ({
    ...choice,
    ...choicesByName[choice.exercise.name],
  }));
  const resolutions = new Map(
    draft.log.workouts.map((workout) => [workout, resolution]),
  );
  return app.dispatch(
    runImport({ ...draft, choices, resolutions, units: "kg", ...answers }),
  );
}

/** Undoes the import at `index` among those that remain, oldest first. */
export async function undoImportAt(app: TestApp, index: number): Promise<void> {
  const ids = await queryValues(
    app,
    "SELECT id FROM import_batches ORDER BY rowid",
  );
  await app.dispatch(undoImport(String(ids[index])));
}
