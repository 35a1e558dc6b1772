import { maxBy } from "../../utils/collections";
import { isSameWeight, getStepAbove, toWeightKey } from "../equipment/weights";
import { createMeasure, getAmount, getMeasure } from "../measures";
import { INCREMENT } from "../progression/loadScale";
import type {
  DialSteps,
  Measure,
  PersonalRecord,
  SuggestedSet,
} from "../types";
import { isKeptPerWeight } from "./records";

const MAX_REPS_TO_RECORD = 2;

export interface RecordDialState {
  /** `record` is the most reps or the longest time at the step. */
  steps: { weightKg: number; record?: PersonalRecord }[];
  /** The record at the heaviest weight, which may be off the dial. */
  heaviest: PersonalRecord;
  /** Undefined at the top of the dial. */
  nextKg?: number;
}

/** Places one dumbbell exercise's `records` on `dial`. Returns null if it has none. */
export function getRecordDialState(
  records: readonly PersonalRecord[],
  dial: DialSteps,
): RecordDialState | null {
  const weightRecords = records.filter(({ kind }) => isKeptPerWeight(kind));
  const heaviest = maxBy(weightRecords, (record) => record.weightKey);
  if (!heaviest) return null;
  return {
    steps: dial.map((weightKg) => ({
      weightKg,
      record: weightRecords.find((record) =>
        isSameWeight(record.weightKg, weightKg),
      ),
    })),
    heaviest,
    nextKg: getStepAbove(heaviest.weightKg, dial),
  };
}

/** "weight" means that the set's weight is itself a record. */
export type RecordInReach = Measure | "weight";

/**
 * Returns what would make `set` a record, if that is at most two reps above its target.
 * A record from the workout `workoutId` is not offered to be broken again.
 */
export function findRecordInReach(
  records: readonly PersonalRecord[],
  set: Omit<SuggestedSet, "range">,
  workoutId: string,
): RecordInReach | null {
  if (set.kind !== "working") return null;
  const { metric } = set.target;
  const key = toWeightKey(set.weightKg);
  const earlierRecords = records.filter(
    (record) =>
      record.workoutId !== workoutId && getMeasure(record).metric === metric,
  );
  const isRecordWeight = earlierRecords.some(
    (record) =>
      (record.kind === "max_weight" && key > record.weightKey) ||
      (record.kind === "min_assistance" && key < record.weightKey),
  );
  if (isRecordWeight) return "weight";

  const best = earlierRecords.find(
    (record) => isKeptPerWeight(record.kind) && record.weightKey === key,
  );
  const reach = getAmount(set.target) + MAX_REPS_TO_RECORD * INCREMENT[metric];
  return best && best.value < reach
    ? createMeasure(metric, best.value + 1)
    : null;
}
