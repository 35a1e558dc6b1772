import { memoize } from "../../utils/memoize";
import { applySavedSwaps } from "../templates/savedSwaps";
import { normalizeSupersets } from "../templates/supersets";
import type { TemplateItem } from "../types";
import { chooseReplacements, replaceItemExercise } from "./replacements";
import { trimToMinutes, type TrimEntry } from "./trimming";
import type {
  FitChange,
  FitContext,
  FitOptions,
  FittedWorkout,
  ProgramDays,
} from "./types";

/** Memoized by context and days, since a program's screen fits each of its days. */
const getReplacementChooser = memoize(
  (context: FitContext) =>
    memoize(
      (days: ProgramDays) => chooseReplacements(days, context),
      new WeakMap(),
    ),
  new WeakMap(),
);

function listChanges(
  { item, original }: TrimEntry,
  trimmed: TemplateItem | null,
): FitChange[] {
  if (!trimmed) return [{ kind: "removed", exerciseId: original.id }];
  const changes: FitChange[] = [];
  if (item.exerciseId !== original.id)
    changes.push({
      kind: "replaced",
      exerciseId: original.id,
      replacementId: item.exerciseId,
    });
  if (trimmed.sets.length < item.sets.length)
    changes.push({
      kind: "shortened",
      exerciseId: original.id,
      originalSetCount: item.sets.length,
      setCount: trimmed.sets.length,
    });
  return changes;
}

/** Applies the saved swaps, replaces what the user cannot do, and trims to `minutes`, main lifts last. */
export function fitWorkout(
  items: readonly TemplateItem[],
  context: FitContext,
  { minutes, programDays = [items] }: FitOptions,
): FittedWorkout {
  const { getExercise, canDo, savedSwaps } = context;
  const replacements = getReplacementChooser(context)(programDays);

  const entries: TrimEntry[] = [];
  const unsuitable: FitChange[] = [];
  for (const item of applySavedSwaps(items, savedSwaps)) {
    const original = getExercise(item.exerciseId);
    const replacement = replacements.get(original.id);
    if (replacement)
      entries.push({
        item: replaceItemExercise(item, original, replacement),
        original,
      });
    else if (canDo(original)) entries.push({ item, original });
    else unsuitable.push({ kind: "unsuitable", exerciseId: original.id });
  }

  const trimmed =
    minutes === null
      ? entries.map(({ item }) => item)
      : trimToMinutes(entries, minutes, context);
  const remaining = trimmed.filter((item) => item !== null);
  return {
    items:
      remaining.length < items.length
        ? normalizeSupersets(remaining)
        : remaining,
    changes: [
      ...entries.flatMap((entry, index) =>
        listChanges(entry, trimmed[index] ?? null),
      ),
      ...unsuitable,
    ],
  };
}
