import type { ExerciseMetadata, MuscleGroup } from "../../catalog/types";
import { groupBy, sumBy } from "../../utils/collections";
import { getAmount, getMeasure } from "../measures";
import { createRoutineItem } from "../progression/routineItem";
import { flattenGroups } from "../templates/supersets";
import type { TemplateItem } from "../types";
import type { PastSet, PastWorkout, Routine } from "./findRoutines";

type GetExercise = (id: string) => ExerciseMetadata;
type SetsByExercise = Map<string, [PastSet, ...PastSet[]]>;

const SAMPLED_WORKOUT_COUNT = 4;
/** The share of a routine's exercises that the muscle groups in its name must cover. */
const MIN_NAMED_SHARE = 0.7;

/** Leaves out failed attempts and sets in another metric than their exercise's. */
function groupRepeatableSets(
  { sets }: PastWorkout,
  getExercise: GetExercise,
): SetsByExercise {
  const repeatableSets = sets.filter((set) => {
    const measure = getMeasure(set);
    return (
      getAmount(measure) > 0 &&
      measure.metric === getExercise(set.exerciseId).metric
    );
  });
  return groupBy(repeatableSets, (set) => set.exerciseId);
}

/** Returns the exercise ids of `workout` in their order, a superset's in one group. */
function getExerciseGroups(workout: SetsByExercise): string[][] {
  const groups = groupBy(
    [...workout.keys()],
    (id) =>
      workout.get(id)?.find((set) => set.supersetId !== null)?.supersetId ?? id,
  );
  return [...groups.values()];
}

/**
 * Returns the exercises of the last two `workouts` that occur twice, so that
 * neither a one-off nor a workout that was cut short defines the routine.
 */
function getUsualGroups(workouts: readonly SetsByExercise[]): string[][] {
  const isRepeated = (id: string): boolean =>
    workouts.filter((workout) => workout.has(id)).length > 1;
  const groups: string[][] = [];
  for (const workout of workouts.slice(0, 2)) {
    let insertionIndex = 0;
    for (const ids of getExerciseGroups(workout)) {
      const knownIndex = groups.findLastIndex((group) =>
        group.some((id) => ids.includes(id)),
      );
      if (knownIndex >= 0) insertionIndex = knownIndex + 1;
      const newIds = ids.filter(
        (id) => isRepeated(id) && !groups.flat().includes(id),
      );
      if (newIds.length > 0) groups.splice(insertionIndex++, 0, newIds);
    }
  }
  return groups;
}

export function createRoutineItems(
  routine: Routine,
  getExercise: GetExercise,
): TemplateItem[] {
  const workouts = routine.workouts
    .slice(0, SAMPLED_WORKOUT_COUNT)
    .map((workout) => groupRepeatableSets(workout, getExercise));
  // Two workouts cannot tell a one-off from a change.
  const usualGroups = workouts.length > 2 ? getUsualGroups(workouts) : [];
  const latestGroups = workouts.slice(0, 1).flatMap(getExerciseGroups);
  const groups =
    usualGroups.length * 2 >= latestGroups.length ? usualGroups : latestGroups;

  function createItems(exerciseId: string): TemplateItem[] {
    const [latest, ...earlier] = workouts
      .map((workout) => workout.get(exerciseId))
      .filter((sets) => sets !== undefined);
    return latest
      ? [createRoutineItem(getExercise(exerciseId), [latest, ...earlier])]
      : [];
  }

  return flattenGroups(groups.map((ids) => ids.flatMap(createItems)));
}

/** Returns the one or two of `groups` that name a routine, or none if it is more mixed. */
export function getNamingGroups(groups: readonly MuscleGroup[]): MuscleGroup[] {
  const largestFirst = [...groupBy(groups, (group) => group).values()]
    .filter(([group]) => group !== "full_body")
    .sort((a, b) => b.length - a.length);
  const leading = [largestFirst.slice(0, 1), largestFirst.slice(0, 2)].find(
    (candidates) =>
      sumBy(candidates, ({ length }) => length) >=
      groups.length * MIN_NAMED_SHARE,
  );
  return leading?.map(([group]) => group) ?? [];
}
