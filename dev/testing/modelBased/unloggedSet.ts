import { readDrafts } from "../../../src/db/workout/drafts";
import { readActiveWorkout } from "../../../src/db/workout/plans";
import { selectCountedSet } from "../../../src/store/sensor/countedSet";
import type { RootState } from "../../../src/store/types";
import type { TestApp } from "../testApp";
import type { UnloggedSet } from "./model";

export function selectUnloggedSet(state: RootState): UnloggedSet | null {
  const counted = selectCountedSet(state);
  if (!counted) return null;
  const { set, values, endedAt } = counted;
  const { kind, exercise } = set;
  return { values: { ...values, kind, exerciseId: exercise.id }, endedAt };
}

/** Reads from the database, which a killed store may be ahead of or behind. */
export async function readUnloggedSet(
  app: TestApp,
): Promise<UnloggedSet | null> {
  const { sql } = app.services;
  const workout = {
    activeWorkout: await readActiveWorkout(sql),
    drafts: await readDrafts(sql),
    freshRecords: [],
  };
  return app.select((state) => selectUnloggedSet({ ...state, workout }));
}
