import { needsBench } from "../../catalog/equipment";
import type { ExerciseMetadata } from "../../catalog/types";
import { flattenGroups } from "../templates/supersets";
import { hasUniformWeight } from "../templates/templates";
import type { PlannedExercise, TemplateItem, TemplateSet } from "../types";
import { groupItems } from "../workout/setOrder";
import type { FitContext } from "./types";

/** Whether `a` tires a muscle that `b` uses. */
function tiresMusclesOf(a: ExerciseMetadata, b: ExerciseMetadata): boolean {
  const usedMuscles = [...b.primaryMuscles, ...b.secondaryMuscles];
  return a.primaryMuscles.some((muscle) => usedMuscles.includes(muscle));
}

/** The muscles of a custom exercise are unknown, so it alternates with nothing. */
function canAlternate(a: ExerciseMetadata, b: ExerciseMetadata): boolean {
  const areKnownLifts = [a, b].every(
    ({ category, family }) => category === "strength" && family !== null,
  );
  const movesBench =
    needsBench(a) && needsBench(b) && a.equipment.join() !== b.equipment.join();
  return (
    areKnownLifts &&
    !movesBench &&
    !tiresMusclesOf(a, b) &&
    !tiresMusclesOf(b, a)
  );
}

type PairedItem = Omit<TemplateItem, "weightMode">;
type PairingContext = Pick<
  FitContext,
  "getExercise" | "independentDumbbellCount"
>;

/** Warm-up sets come before a superset's first round, so their weight does not matter. */
function getLoadedSets({ sets }: PairedItem): TemplateSet[] {
  return sets.filter(
    ({ kind, weightKg }) => kind !== "warmup" && weightKg !== 0,
  );
}

/** Pairs each single exercise with the first later one that does not compete with it. Supersets stay as they are. */
function pairItems<Item extends PairedItem>(
  items: readonly Item[],
  { getExercise }: PairingContext,
  isDialFree: (pair: Item[]) => boolean,
): Item[] {
  const canPair = (first: Item, second: Item): boolean =>
    canAlternate(
      getExercise(first.exerciseId),
      getExercise(second.exerciseId),
    ) && isDialFree([first, second]);

  const groups: [Item, ...Item[]][] = [];
  for (const group of groupItems(items)) {
    const [second] = group;
    const partnerGroup =
      group.length === 1 &&
      groups.find((other) => other.length === 1 && canPair(other[0], second));
    if (!partnerGroup) {
      groups.push(group);
      continue;
    }
    // A superset rests once per round, so both take the first exercise's rest.
    partnerGroup.push({ ...second, restSec: partnerGroup[0].restSec });
  }
  return flattenGroups(groups);
}

/** Makes the pairs that need no turn of the dial whatever the trainer suggests, so that trimming can count on them. */
export function pairAtAnyWeight<Item extends PairedItem>(
  items: readonly Item[],
  context: PairingContext,
): Item[] {
  const { getExercise, independentDumbbellCount } = context;
  const needsNoDumbbell = ({ exerciseId }: Item): boolean =>
    getExercise(exerciseId).dumbbells === 0;
  const keepsOneDumbbell = (item: Item): boolean =>
    getExercise(item.exerciseId).dumbbells === 1 &&
    hasUniformWeight(getLoadedSets(item));
  return pairItems(
    items,
    context,
    (pair) =>
      pair.some(needsNoDumbbell) ||
      (independentDumbbellCount === 2 && pair.every(keepsOneDumbbell)),
  );
}

/** Adds to `pairAtAnyWeight` the pairs that today's weights allow. */
export function pairDialFreeSupersets<Item extends PlannedExercise>(
  items: readonly Item[],
  context: PairingContext,
): Item[] {
  return pairItems(pairAtAnyWeight(items, context), context, (pair) => {
    const loadedSets = pair.map(getLoadedSets);
    return (
      loadedSets.some((sets) => sets.length === 0) ||
      hasUniformWeight(loadedSets.flat())
    );
  });
}
