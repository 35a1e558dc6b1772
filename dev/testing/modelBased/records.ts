import assert from "node:assert/strict";
import type { PersonalRecord } from "../../../src/training/types";
import { MACHINE_DIP } from "../testExercises";
import {
  getWeightKey,
  type Model,
  type ModelSet,
  type ModelWorkout,
} from "./model";

/** The app treats volumes that differ only by weight rounding as a tie. */
const VOLUME_TOLERANCE = 1.01;

function getRecordKey({ exerciseId, kind, weightKey }: PersonalRecord): string {
  return kind.endsWith("_at_weight")
    ? `${exerciseId} ${kind} ${weightKey}`
    : `${exerciseId} ${kind}`;
}

/** Returns the keys of the records that the set competes for. */
function getEligibleRecordKeys(set: ModelSet): string[] {
  const { exerciseId, kind, reps, seconds, weightKg } = set;
  if (kind !== "working" || (seconds ?? reps) === 0) return [];
  const weightKey = getWeightKey(weightKg);
  if (seconds !== null)
    return [`${exerciseId} max_duration_at_weight ${weightKey}`];
  const repsKey = `${exerciseId} max_reps_at_weight ${weightKey}`;
  if (exerciseId === MACHINE_DIP.id)
    return [repsKey, `${exerciseId} min_assistance`];
  if (weightKg === 0) return [repsKey];
  return [repsKey, `${exerciseId} max_weight`, `${exerciseId} max_volume`];
}

interface OrderedSet extends ModelSet {
  workout: ModelWorkout;
  index: number;
}

/** Workouts are ordered by their start, even where they overlap. */
function isEarlier(set: OrderedSet, other: OrderedSet): boolean {
  return set.workout === other.workout
    ? set.index < other.index
    : set.workout.startedAt < other.workout.startedAt;
}

/** Positive if `set` beats `record`, and 0 for a tie that the earlier set must win. */
function getMargin(set: ModelSet, record: PersonalRecord): number {
  if (record.kind === "max_volume")
    return set.reps * set.weightKg > record.value * VOLUME_TOLERANCE ? 1 : -1;
  const extraWeight = getWeightKey(set.weightKg) - getWeightKey(record.value);
  return {
    max_weight: extraWeight,
    min_assistance: -extraWeight,
    max_reps_at_weight: set.reps - record.value,
    max_duration_at_weight: (set.seconds ?? 0) - record.value,
  }[record.kind];
}

export function assertRecordsMatchModel(
  records: readonly PersonalRecord[],
  model: Model,
): void {
  const sets = model.workouts.flatMap((workout) =>
    workout.sets.map((set, index) => ({ ...set, workout, index })),
  );
  const expectedKeys = new Set(sets.flatMap(getEligibleRecordKeys));
  assert.deepEqual(records.map(getRecordKey).sort(), [...expectedKeys].sort());

  for (const record of records) {
    const key = getRecordKey(record);
    const candidates = sets.filter((set) =>
      getEligibleRecordKeys(set).includes(key),
    );
    const holders = candidates.filter(
      ({ reps, weightKg, completedAt }) =>
        reps === record.reps &&
        weightKg === record.weightKg &&
        completedAt === record.achievedAt,
    );
    assert(holders.length > 0, `Record "${key}" matches no set.`);
    const isBetter = (set: OrderedSet): boolean => {
      const margin = getMargin(set, record);
      return margin === 0
        ? holders.every((holder) => isEarlier(set, holder))
        : margin > 0;
    };
    assert(
      !candidates.some(isBetter),
      `Record "${key}" with value ${record.value} is not the earliest best set.`,
    );
  }
}
