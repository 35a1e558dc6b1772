import type { LoadType } from "../../catalog/types";
import { groupBy } from "../../utils/collections";
import type {
  LoggedSet,
  NewRecord,
  PersonalRecord,
  RecordKind,
  SetResult,
} from "../types";
import { countsForRecords } from "./totals";

type Result = SetResult & { weightKey: number };
type GetExercise = (exerciseId: string) => { loadType: LoadType };

/** Other trackers round converted weights to two decimals. */
const ROUNDING_KG = 0.005;

function getValue(kind: RecordKind, result: Result): number {
  switch (kind) {
    case "max_weight":
    case "min_assistance":
      return result.weightKg;
    case "max_reps_at_weight":
      return result.reps;
    case "max_duration_at_weight":
      return result.seconds ?? 0;
    case "max_volume":
      return result.reps * result.weightKg;
  }
}

function isBetter(kind: RecordKind, result: Result, best: Result): boolean {
  if (kind === "max_weight") return result.weightKey > best.weightKey;
  if (kind === "min_assistance") return result.weightKey < best.weightKey;
  const tolerance =
    kind === "max_volume" ? ROUNDING_KG * (result.reps + best.reps) : 0;
  return getValue(kind, result) - getValue(kind, best) > tolerance;
}

export function isKeptPerWeight(kind: RecordKind): boolean {
  return kind === "max_reps_at_weight" || kind === "max_duration_at_weight";
}

function toRecord(kind: RecordKind, set: LoggedSet): PersonalRecord {
  return {
    exerciseId: set.exerciseId,
    kind,
    weightKey: set.weightKey,
    value: getValue(kind, set),
    reps: set.reps,
    seconds: set.seconds,
    weightKg: set.weightKg,
    workoutId: set.workoutId,
    setId: set.id,
    achievedAt: set.completedAt,
  };
}

/**
 * Returns the records of one exercise, its headline record first. `sets` must be
 * in order of performance, since a tie keeps the earlier set.
 */
export function findExerciseRecords(
  sets: readonly LoggedSet[],
  loadType: LoadType,
): PersonalRecord[] {
  const isAssisted = loadType === "assisted";

  function findRecords(
    kind: RecordKind,
    candidates: readonly LoggedSet[],
  ): PersonalRecord[] {
    const groups = groupBy(candidates, (set) =>
      isKeptPerWeight(kind) ? set.weightKey : null,
    );
    return [...groups.values()]
      .map((group) =>
        group.reduce((best, set) => (isBetter(kind, set, best) ? set : best)),
      )
      .sort((a, b) => (a.weightKey - b.weightKey) * (isAssisted ? 1 : -1))
      .map((set) => toRecord(kind, set));
  }

  const countedSets = sets.filter(countsForRecords);
  const timedSets = countedSets.filter((set) => set.seconds !== null);
  const repSets = countedSets.filter((set) => set.seconds === null);
  const loadedSets = repSets.filter((set) => !isAssisted && set.weightKey > 0);
  const repRecords = findRecords("max_reps_at_weight", repSets);
  const repRecordSets = loadedSets.filter((set) =>
    repRecords.some((record) => isHeldBy(record, set)),
  );
  return [
    ...findRecords("min_assistance", isAssisted ? repSets : []),
    ...findRecords("max_weight", loadedSets),
    ...findRecords("max_volume", repRecordSets),
    ...repRecords,
    ...findRecords("max_duration_at_weight", timedSets),
  ];
}

export function isHeldBy(record: PersonalRecord, set: LoggedSet): boolean {
  return record.setId === set.id && record.workoutId === set.workoutId;
}

function isSameContest(a: PersonalRecord, b: PersonalRecord): boolean {
  return (
    a.kind === b.kind &&
    (!isKeptPerWeight(a.kind) || a.weightKey === b.weightKey)
  );
}

/**
 * Returns the records that `workoutSets` broke, at their final values. An exercise
 * with no earlier record is measured against its own earlier sets in the workout.
 */
export function findNewRecords(
  workoutSets: readonly LoggedSet[],
  earlierSets: readonly LoggedSet[],
  getExercise: GetExercise,
): NewRecord[] {
  const earlierSetsById = groupBy(earlierSets, (set) => set.exerciseId);
  const workoutSetsById = groupBy(workoutSets, (set) => set.exerciseId);

  return [...workoutSetsById].flatMap(([exerciseId, sets]) => {
    const { loadType } = getExercise(exerciseId);
    const earlierRecords = findExerciseRecords(
      earlierSetsById.get(exerciseId) ?? [],
      loadType,
    );
    return findExerciseRecords(sets, loadType).flatMap((record) => {
      const setIndex = sets.findIndex((set) => isHeldBy(record, set));
      const previousRecords =
        earlierRecords.length > 0
          ? earlierRecords
          : findExerciseRecords(sets.slice(0, setIndex), loadType);
      const previous = previousRecords.find((best) =>
        isSameContest(best, record),
      );
      return previous && isBetter(record.kind, record, previous)
        ? [{ ...record, previousValue: previous.value }]
        : [];
    });
  });
}

/** Omits a best set that is also a rep record, since both then describe the same gain. */
export function omitImpliedRecords(records: readonly NewRecord[]): NewRecord[] {
  const repRecordSetIds = records
    .filter(({ kind }) => kind === "max_reps_at_weight")
    .map(({ setId }) => setId);
  return records.filter(
    ({ kind, setId }) =>
      kind !== "max_volume" || !repRecordSetIds.includes(setId),
  );
}

/** Counts each exercise once, however many of its records one workout broke. */
export function countRecords(records: readonly PersonalRecord[]): number {
  return new Set(records.map((record) => record.exerciseId)).size;
}
