import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { readCurrentEnrollments } from "../../../src/db/programs/enrollments";
import { readDrafts } from "../../../src/db/workout/drafts";
import { readActiveWorkout } from "../../../src/db/workout/plans";
import { selectEnrollments } from "../../../src/store/programs/selectors";
import { selectActiveWorkout } from "../../../src/store/workout/selectors";
import type { ActiveWorkout, Plan } from "../../../src/training/types";
import type { SetDrafts } from "../../../src/training/workout/draft/types";
import { groupBy } from "../../../src/utils/collections";
import type { TestApp } from "../testApp";

/** The store ends an elapsed rest without a database write. */
function omitRest(workout: ActiveWorkout | null): ActiveWorkout | null {
  return workout && { ...workout, plan: { ...workout.plan, rest: null } };
}

function assertEqualKeysAreAdjacent(keys: readonly string[]): void {
  const runs = keys.filter((key, index) => key !== keys[index - 1]);
  assert.deepEqual(runs, [...new Set(keys)]);
}

function getGroupKey({ items }: Plan, itemId: number): string {
  const item = items.find(({ id }) => id === itemId);
  assert(item, `No plan item has id ${itemId}.`);
  return item.supersetId === null
    ? `item ${item.id}`
    : `superset ${item.supersetId}`;
}

function assertLoggedSetsMatchPlan({ plan, sets }: ActiveWorkout): void {
  assert.equal(new Set(sets.map((set) => set.plannedSetId)).size, sets.length);
  for (const set of sets) {
    const planned = plan.sets.find(({ id }) => id === set.plannedSetId);
    assert(planned && !planned.isSkipped, `Set ${set.id} is not planned.`);
    const item = plan.items.find(({ id }) => id === planned.itemId);
    assert.equal(set.exerciseId, item?.exerciseId);
    assert.equal(set.kind, planned.kind);
    assert.equal(set.seconds === null, planned.target.metric === "reps");
  }
}

function assertPlanIsOrdered({ plan, sets }: ActiveWorkout): void {
  const openSets = plan.sets.filter(
    ({ id, isSkipped }) =>
      !isSkipped && sets.every((set) => set.plannedSetId !== id),
  );
  if (openSets.length === 0) assert.equal(plan.rest, null);
  assertEqualKeysAreAdjacent(plan.items.map(({ id }) => getGroupKey(plan, id)));
  assertEqualKeysAreAdjacent(
    openSets.map(({ itemId }) => getGroupKey(plan, itemId)),
  );
  for (const [id, items] of groupBy(plan.items, (item) => item.supersetId))
    assert(id === null || items.length > 1, `Superset ${id} has one item.`);
}

export async function assertStoreMatchesDatabase(app: TestApp): Promise<void> {
  const activeWorkout = app.select(selectActiveWorkout);
  const storedWorkout = await readActiveWorkout(app.services.sql);
  assert.deepEqual(omitRest(activeWorkout), omitRest(storedWorkout));
  assert.deepEqual(
    app.select(selectEnrollments),
    await readCurrentEnrollments(app.services.sql),
  );
  if (!activeWorkout) return;
  assertLoggedSetsMatchPlan(activeWorkout);
  assertPlanIsOrdered(activeWorkout);
}

/** Unchanged drafts may differ from the stored ones, since only the next change repairs a failed write. */
export async function assertChangedDraftsAreStored(
  app: TestApp,
  previousDrafts: SetDrafts,
): Promise<void> {
  const drafts = app.select((state) => state.workout.drafts);
  if (!isDeepStrictEqual(drafts, previousDrafts))
    assert.deepEqual(await readDrafts(app.services.sql), drafts);
}
