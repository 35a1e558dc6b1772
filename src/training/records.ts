import { groupBy } from "../utils/collections";
import { countsForRecords, volumeOf } from "./totals";
import type {
  Lift,
  LoggedSet,
  NewRecord,
  PersonalRecord,
  RecordKind,
} from "./types";

type Result = Lift & { weightKey: number };

/** Other trackers round converted weights to two decimals. */
const ROUNDING_KG = 0.005;

const KINDS: Record<
  RecordKind,
  { valueOf(result: Result): number; beats(a: Result, b: Result): boolean }
> = {
  max_weight: {
    valueOf: (result) => result.weightKg,
    beats: (a, b) => a.weightKey > b.weightKey,
  },
  max_reps_at_weight: {
    valueOf: (result) => result.reps,
    beats: (a, b) => a.reps > b.reps,
  },
  max_volume: {
    valueOf: volumeOf,
    beats: (a, b) =>
      volumeOf(a) - volumeOf(b) > ROUNDING_KG * (a.reps + b.reps),
  },
};

function earlierFirst(a: LoggedSet, b: LoggedSet): number {
  return (
    a.completedAt - b.completedAt ||
    a.sequence - b.sequence ||
    (a.id < b.id ? -1 : 1)
  );
}

/** The best of the sets, if there are any. A tie keeps the earlier set. */
function winners(kind: RecordKind, sets: readonly LoggedSet[]): LoggedSet[] {
  if (sets.length === 0) return [];
  return [
    [...sets]
      .sort(earlierFirst)
      .reduce((best, set) => (KINDS[kind].beats(set, best) ? set : best)),
  ];
}

function asRecord(kind: RecordKind, set: LoggedSet): PersonalRecord {
  return {
    exerciseId: set.exerciseId,
    kind,
    weightKey: set.weightKey,
    value: KINDS[kind].valueOf(set),
    reps: set.reps,
    weightKg: set.weightKg,
    workoutId: set.workoutId,
    setId: set.id,
    achievedAt: set.completedAt,
  };
}

function isLoaded(set: LoggedSet): boolean {
  return set.weightKey > 0;
}

function recordsOfExercise(sets: readonly LoggedSet[]): PersonalRecord[] {
  const bestPerWeight = [...groupBy(sets, (set) => set.weightKey).values()]
    .flatMap((atWeight) => winners("max_reps_at_weight", atWeight))
    .sort((a, b) => b.weightKey - a.weightKey);
  const heaviest = winners("max_weight", sets.filter(isLoaded));
  const biggest = winners("max_volume", bestPerWeight.filter(isLoaded));
  return [
    ...heaviest.map((set) => asRecord("max_weight", set)),
    ...bestPerWeight.map((set) => asRecord("max_reps_at_weight", set)),
    ...biggest.map((set) => asRecord("max_volume", set)),
  ];
}

export function recordsOf(sets: readonly LoggedSet[]): PersonalRecord[] {
  const byExercise = groupBy(
    sets.filter(countsForRecords),
    (set) => set.exerciseId,
  );
  return [...byExercise.values()].flatMap(recordsOfExercise);
}

export function holdsRecordAmong(
  set: LoggedSet,
  sets: readonly LoggedSet[],
): boolean {
  const exerciseSets = sets.filter(
    ({ exerciseId }) => exerciseId === set.exerciseId,
  );
  return recordsOf(exerciseSets).some(({ setId }) => setId === set.id);
}

function isSameContest(a: PersonalRecord, b: PersonalRecord): boolean {
  return (
    a.kind === b.kind &&
    (a.kind !== "max_reps_at_weight" || a.weightKey === b.weightKey)
  );
}

/**
 * The records that a workout broke, at their final values. An exercise with no
 * earlier sets is measured against its own sets earlier in the workout.
 */
export function newRecordsOf(
  workoutSets: readonly LoggedSet[],
  earlierSets: readonly LoggedSet[],
): NewRecord[] {
  const standing = groupBy(recordsOf(earlierSets), (best) => best.exerciseId);

  function bestsBefore({
    exerciseId,
    setId,
  }: PersonalRecord): PersonalRecord[] {
    const position = workoutSets.findIndex((set) => set.id === setId);
    return (
      standing.get(exerciseId) ??
      recordsOf(
        workoutSets
          .slice(0, position)
          .filter((set) => set.exerciseId === exerciseId),
      )
    );
  }

  return recordsOf(workoutSets).flatMap((record) => {
    const previous = bestsBefore(record).find((best) =>
      isSameContest(best, record),
    );
    return previous && KINDS[record.kind].beats(record, previous)
      ? [{ ...record, previousValue: previous.value }]
      : [];
  });
}
