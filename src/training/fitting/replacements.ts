import {
  getPreferredReplacements,
  rankReplacements,
} from "../../catalog/alternatives";
import type { ExerciseMetadata } from "../../catalog/types";
import { shiftRange } from "../templates/ranges";
import { applySavedSwaps } from "../templates/savedSwaps";
import { swapItemExercise } from "../templates/templates";
import type { TemplateItem } from "../types";
import type { FitContext, ProgramDays } from "./types";

const MIN_ISOLATION_REPS = 12;
/** A replacement by another movement never makes a third row or a third deadlift. */
const MAX_FAMILY_COUNT = 2;

/** The easiest version of a movement, with no weight that could make it harder. */
function isEntryLevel({
  category,
  loadType,
  easierId,
}: ExerciseMetadata): boolean {
  return category === "strength" && loadType === "bodyweight" && !easierId;
}

/**
 * Maps each exercise of `programDays` that the user cannot do to one replacement that
 * is on none of its days, so that its history carries through a program.
 * An exercise that has no replacement is left out of the map.
 */
export function chooseReplacements(
  programDays: ProgramDays,
  { getExercise, canDo, savedSwaps, experience }: FitContext,
): Map<string, ExerciseMetadata> {
  const days = programDays.map((items) => applySavedSwaps(items, savedSwaps));
  const idsByDay = days.map(
    (items) => new Set(items.map((item) => item.exerciseId)),
  );
  const programIds = new Set(days.flat().map((item) => item.exerciseId));
  const impossible = [...programIds]
    .map(getExercise)
    .filter((exercise) => !canDo(exercise));
  const replacements = new Map<string, ExerciseMetadata>();

  function hasRoomFor(
    candidate: ExerciseMetadata,
    original: ExerciseMetadata,
    dayIds: Set<string>,
  ): boolean {
    if (dayIds.has(candidate.id)) return false;
    if (candidate.family === original.family) return true;
    const sameFamily = [...dayIds]
      .map(getExercise)
      .filter((other) => other.family === candidate.family && canDo(other));
    return sameFamily.length < MAX_FAMILY_COUNT;
  }

  function assignFirstAvailable(
    original: ExerciseMetadata,
    candidates: ExerciseMetadata[],
  ): void {
    if (replacements.has(original.id)) return;
    const affectedDays = idsByDay.filter((ids) => ids.has(original.id));
    const isAvailable = (candidate: ExerciseMetadata): boolean =>
      canDo(candidate) &&
      affectedDays.every((ids) => hasRoomFor(candidate, original, ids));
    const closest = candidates.find(isAvailable);
    if (!closest) return;
    const saved = savedSwaps[closest.id];
    const replacement = saved && isAvailable(saved) ? saved : closest;
    replacements.set(original.id, replacement);
    for (const ids of [programIds, ...affectedDays]) ids.add(replacement.id);
  }

  function isHardEnough(candidate: ExerciseMetadata): boolean {
    return experience === "beginner" || !isEntryLevel(candidate);
  }

  // Versions of the same movement go first, so that a press does not take the only fly from a fly.
  for (const original of impossible) {
    const preferred = getPreferredReplacements(original);
    const versions = [
      ...preferred.filter(
        ({ id, family }) => family === original.family && !programIds.has(id),
      ),
      ...preferred,
      ...rankReplacements(original).filter(
        ({ family }) => family === original.family,
      ),
    ];
    assignFirstAvailable(original, versions.filter(isHardEnough));
  }
  for (const original of impossible)
    assignFirstAvailable(
      original,
      rankReplacements(original).filter(isHardEnough),
    );
  for (const original of impossible)
    assignFirstAvailable(original, rankReplacements(original));
  return replacements;
}

/** The low reps of a compound lift or a hard bodyweight exercise would make `replacement` too heavy. */
function getMinReps(
  original: ExerciseMetadata,
  replacement: ExerciseMetadata,
): number {
  if (replacement.pattern === "isolation" && original.pattern !== "isolation")
    return MIN_ISOLATION_REPS;
  return original.loadType === "bodyweight" ? replacement.startTarget : 0;
}

export function replaceItemExercise(
  item: TemplateItem,
  original: ExerciseMetadata,
  replacement: ExerciseMetadata,
): TemplateItem {
  const swapped = swapItemExercise(item, replacement);
  const minReps = getMinReps(original, replacement);
  const sets = swapped.sets.map((set) => ({
    ...set,
    range: shiftRange(set.range, Math.max(set.range.min, minReps)),
  }));
  return { ...swapped, sets };
}
