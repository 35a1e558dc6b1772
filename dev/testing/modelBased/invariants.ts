import assert from "node:assert/strict";
import { readLiveWorkout } from "../../../src/db/plans";
import { selectEnrollment } from "../../../src/store/setup/selectors";
import { selectLiveWorkout } from "../../../src/store/workout/selectors";
import { setsLeft } from "../../../src/training/plan";
import type { LiveWorkout, PersonalRecord } from "../../../src/training/types";
import type { TestApp } from "../testApp";
import { getWeightKey, type Model, type ModelSet } from "./model";
import type { Tables } from "./tables";

/** The app treats volumes that differ only by weight rounding as a tie. */
const VOLUME_TOLERANCE = 1.01;

/** The store clears an elapsed deadline without a database write. */
function omitRestDeadline(live: LiveWorkout | null): LiveWorkout | null {
  return live && { ...live, plan: { ...live.plan, restDeadline: null } };
}

function assertPlanIsConsistent({ plan, sets }: LiveWorkout): void {
  assert(
    plan.items.every((item) => setsLeft(item, sets) >= 0),
    "A plan item has more logged and skipped sets than planned sets.",
  );
  const unfinishedItemIds = plan.items
    .filter((item) => setsLeft(item, sets) > 0)
    .map(({ id }) => id);
  if (plan.currentItemId === null) {
    assert.deepEqual(unfinishedItemIds, []);
    assert.equal(plan.restDeadline, null);
  } else {
    assert(
      unfinishedItemIds.includes(plan.currentItemId),
      `currentItemId ${plan.currentItemId} has no remaining sets.`,
    );
  }
}

export async function assertStoreMatchesDatabase(
  app: TestApp,
  tables: Tables,
): Promise<void> {
  const live = app.select(selectLiveWorkout);
  const storedLive = await readLiveWorkout(app.services.sql);
  assert.deepEqual(omitRestDeadline(live), omitRestDeadline(storedLive));
  assert.deepEqual(
    app.select(selectEnrollment),
    tables.enrollments.at(-1) ?? null,
  );
  if (live) assertPlanIsConsistent(live);
}

function getRecordKey({ exerciseId, kind, weightKey }: PersonalRecord): string {
  return kind === "max_reps_at_weight"
    ? `${exerciseId} ${kind} ${weightKey}`
    : `${exerciseId} ${kind}`;
}

/** Returns the keys of the records that the set competes for. */
function getEligibleRecordKeys(set: ModelSet): string[] {
  const { exerciseId, reps, weightKg } = set;
  if (reps === 0) return [];
  const repsKey = `${exerciseId} max_reps_at_weight ${getWeightKey(weightKg)}`;
  if (weightKg === 0) return [repsKey];
  return [repsKey, `${exerciseId} max_weight`, `${exerciseId} max_volume`];
}

function isBetterThanRecord(set: ModelSet, record: PersonalRecord): boolean {
  if (record.kind === "max_volume")
    return set.reps * set.weightKg > record.value * VOLUME_TOLERANCE;
  const margin =
    record.kind === "max_weight"
      ? getWeightKey(set.weightKg) - getWeightKey(record.value)
      : set.reps - record.value;
  return margin > 0 || (margin === 0 && set.completedAt < record.achievedAt);
}

export function assertRecordsMatchModel(
  records: readonly PersonalRecord[],
  model: Model,
): void {
  const sets = model.workouts.flatMap((workout) => workout.sets);
  const expectedKeys = new Set(sets.flatMap(getEligibleRecordKeys));
  assert.deepEqual(records.map(getRecordKey).sort(), [...expectedKeys].sort());

  for (const record of records) {
    const key = getRecordKey(record);
    const candidates = sets.filter((set) =>
      getEligibleRecordKeys(set).includes(key),
    );
    assert(
      candidates.some(
        ({ reps, weightKg, completedAt }) =>
          reps === record.reps &&
          weightKg === record.weightKg &&
          completedAt === record.achievedAt,
      ),
      `Record "${key}" matches no set.`,
    );
    assert(
      !candidates.some((set) => isBetterThanRecord(set, record)),
      `Record "${key}" with value ${record.value} is not the earliest best set.`,
    );
  }
}
