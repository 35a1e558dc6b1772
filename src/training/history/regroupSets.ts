import type { ExerciseMetadata } from "../../catalog/types";
import { REPS } from "../limits";
import { convertCountToReps, convertRepsToCount } from "../sensor/sensedDraft";
import type { LoggedSet } from "../types";
import { withCorrection } from "../workout/corrections";

/** A correction of which set, or which exercise, logged reps belong to. */
export type Regrouping =
  | { type: "join" }
  | { type: "split"; firstReps: number }
  | { type: "move"; exerciseId: string };

export interface RegroupedSets {
  /** The first is the set that received the reps. It follows no planned set if it is new or moved. */
  put: LoggedSet[];
  remove: string[];
}

type GetExercise = (id: string) => Pick<ExerciseMetadata, "perSide" | "metric">;

const NO_CHANGE: RegroupedSets = { put: [], remove: [] };

/** The sensor counted both sides, so its count gives other reps in a one-sided exercise. */
function convertReps(
  set: LoggedSet,
  exerciseId: string,
  getExercise: GetExercise,
): number {
  if (set.source !== "sensor") return set.reps;
  const count = convertRepsToCount(set.reps, getExercise(set.exerciseId));
  return convertCountToReps(count, getExercise(exerciseId));
}

/** Returns the set done before `set`, with the reps of both. Null if they cannot be joined. */
export function getJoinedSet(
  sets: readonly LoggedSet[],
  set: LoggedSet,
  getExercise: GetExercise,
): LoggedSet | null {
  const previous = sets[sets.indexOf(set) - 1];
  if (!previous || previous.seconds !== null || set.seconds !== null)
    return null;
  const reps =
    previous.reps + convertReps(set, previous.exerciseId, getExercise);
  const note = [previous.note, set.note].filter(Boolean).join(" ");
  return reps <= REPS.max
    ? { ...withCorrection(previous, { reps }), note }
    : null;
}

export function canMoveSet(
  { seconds }: LoggedSet,
  { metric }: Pick<ExerciseMetadata, "metric">,
): boolean {
  return (seconds === null) === (metric === "reps");
}

function splitSet(
  sets: readonly LoggedSet[],
  set: LoggedSet,
  firstReps: number,
  newSetId: string,
): LoggedSet[] {
  if (firstReps < 1 || firstReps >= set.reps) return [];
  const second = {
    ...withCorrection(set, { reps: set.reps - firstReps }),
    id: newSetId,
    plannedSetId: null,
    note: "",
  };
  const shifted = [second, ...sets.slice(sets.indexOf(set) + 1)].map(
    (other) => ({ ...other, sequence: other.sequence + 1 }),
  );
  return [...shifted, withCorrection(set, { reps: firstReps })];
}

/** A drop set continues its own exercise, so in another it is a working set. */
function moveSet(
  sets: readonly LoggedSet[],
  set: LoggedSet,
  exerciseId: string,
  getExercise: GetExercise,
): LoggedSet[] {
  if (
    exerciseId === set.exerciseId ||
    !canMoveSet(set, getExercise(exerciseId))
  )
    return [];
  const sibling = sets.find((other) => other.exerciseId === exerciseId);
  return [
    {
      ...set,
      exerciseId,
      reps: convertReps(set, exerciseId, getExercise),
      kind: set.kind === "drop" ? "working" : set.kind,
      plannedSetId: null,
      supersetId: sibling?.supersetId ?? null,
    },
  ];
}

/** `sets` are one workout's, in order. A regrouping that does not apply changes nothing. */
export function regroupSets(
  sets: readonly LoggedSet[],
  setId: string,
  regrouping: Regrouping,
  { getExercise, newId }: { getExercise: GetExercise; newId: () => string },
): RegroupedSets {
  const set = sets.find(({ id }) => id === setId);
  if (!set) return NO_CHANGE;
  switch (regrouping.type) {
    case "join": {
      const joined = getJoinedSet(sets, set, getExercise);
      return joined ? { put: [joined], remove: [setId] } : NO_CHANGE;
    }
    case "split":
      return {
        put: splitSet(sets, set, regrouping.firstReps, newId()),
        remove: [],
      };
    case "move":
      return {
        put: moveSet(sets, set, regrouping.exerciseId, getExercise),
        remove: [],
      };
  }
}
