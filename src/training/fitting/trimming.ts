import type { ExerciseMetadata } from "../../catalog/types";
import { clamp } from "../limits";
import { getMainSets } from "../templates/templates";
import type { TemplateItem } from "../types";
import { estimateWorkoutSeconds } from "./workoutDuration";
import type { FitContext } from "./types";

/** A workout may run this much over its minutes rather than lose an exercise. */
const MAX_TIME_RATIO = 1.1;
const MIN_SET_COUNT = 2;

/** "variation" repeats the movement of an earlier exercise. */
type Role = "main" | "accessory" | "variation";

interface Slot {
  item: TemplateItem;
  role: Role;
  fullSetCount: number;
  /** The working sets that remain. */
  setCount: number;
}

interface Cut {
  slot: Slot;
  setCount: number;
}

function getRole(
  exercise: ExerciseMetadata,
  earlier: readonly ExerciseMetadata[],
): Role {
  if (exercise.category !== "strength") return "accessory";
  if (!earlier.some(({ category }) => category === "strength")) return "main";
  if (
    exercise.family &&
    earlier.some(({ family }) => family === exercise.family)
  )
    return "variation";
  return exercise.pattern === "isolation" || exercise.pattern === "core"
    ? "accessory"
    : "main";
}

/** Keeps the first `setCount` working sets, with their warm-up and drop sets. */
function getTrimmedItem({ item, setCount }: Slot): TemplateItem | null {
  if (setCount === 0) return null;
  const mainKind = getMainSets(item.sets)[0]?.kind;
  const mainIndices = item.sets.flatMap(({ kind }, index) =>
    kind === mainKind ? index : [],
  );
  return { ...item, sets: item.sets.slice(0, mainIndices[setCount]) };
}

/** Takes a set from the last of the `slots` that have the most. */
function findSetCut(
  slots: readonly Slot[],
  minSetCount: number,
): Cut | undefined {
  const maxSetCount = Math.max(...slots.map(({ setCount }) => setCount));
  const slot = slots.findLast(
    ({ setCount }) => setCount === maxSetCount && setCount > minSetCount,
  );
  return slot && { slot, setCount: maxSetCount - 1 };
}

function findExerciseCut(slots: readonly Slot[]): Cut | undefined {
  const slot = slots.at(-1);
  return slot && { slot, setCount: 0 };
}

function findNextCut(slots: readonly Slot[]): Cut | undefined {
  const remaining = slots.filter(({ setCount }) => setCount > 0);
  const mainLifts = remaining.filter(({ role }) => role === "main");
  const others = remaining.filter(({ role }) => role !== "main");
  return (
    findSetCut(others, MIN_SET_COUNT) ??
    findExerciseCut(others.filter(({ role }) => role === "variation")) ??
    findExerciseCut(others) ??
    findSetCut(mainLifts, MIN_SET_COUNT) ??
    findExerciseCut(mainLifts.slice(1)) ??
    findSetCut(mainLifts, 1)
  );
}

/** An item, and the exercise that the workout was written with in its position. */
export interface TrimEntry {
  item: TemplateItem;
  original: ExerciseMetadata;
}

/** Returns the item of each entry with the sets that fit `minutes`, or null where none do. */
export function trimToMinutes(
  entries: readonly TrimEntry[],
  minutes: number,
  context: FitContext,
): (TemplateItem | null)[] {
  const originals = entries.map(({ original }) => original);
  const slots = entries.map(({ item, original }, index): Slot => ({
    item,
    role: getRole(original, originals.slice(0, index)),
    fullSetCount: getMainSets(item.sets).length,
    setCount: getMainSets(item.sets).length,
  }));
  const maxMinutes = Math.floor(minutes * MAX_TIME_RATIO);

  function getTotalMinutes(): number {
    const items = slots.flatMap((slot) => getTrimmedItem(slot) ?? []);
    return estimateWorkoutSeconds(items, context) / 60;
  }

  /** Removing an exercise can free more time than was needed, which goes back to the others. */
  function restoreSets(slot: Slot): void {
    while (
      slot.setCount < slot.fullSetCount &&
      Math.round(getTotalMinutes()) < minutes
    ) {
      const previousSetCount = slot.setCount;
      slot.setCount = clamp(previousSetCount + 1, {
        min: MIN_SET_COUNT,
        max: slot.fullSetCount,
      });
      if (getTotalMinutes() > maxMinutes) {
        slot.setCount = previousSetCount;
        return;
      }
    }
  }

  while (Math.round(getTotalMinutes()) > minutes) {
    const cut = findNextCut(slots);
    if (!cut || (cut.setCount === 0 && getTotalMinutes() <= maxMinutes)) break;
    cut.slot.setCount = cut.setCount;
  }
  slots.filter(({ setCount }) => setCount > 0).forEach(restoreSets);
  const areMainLiftsWhole = slots.every(
    ({ role, setCount, fullSetCount }) =>
      role !== "main" || setCount === fullSetCount,
  );
  if (areMainLiftsWhole) slots.forEach(restoreSets);
  return slots.map(getTrimmedItem);
}
