import { findBundledMetadata } from "../../catalog/exercises";
import { toLocalDay } from "../../training/dates";
import { toKg } from "../../training/equipment/weights";
import { isLoggedPerDumbbell } from "../../training/history/pairSums";
import type { LocalDay } from "../../training/types";
import type { FileExercise, FileSet } from "../csv/types";
import { namesTwoDumbbells } from "../../training/equipment/namedEquipment";
import type { Choice, ImportDraft, PairRule } from "./types";

const ONE_DUMBBELL: PairRule = { halved: false, changedOn: null };

/** An exercise's heaviest set of one workout, at the weight in the file. */
export interface TopSet extends Pick<FileSet, "reps" | "seconds"> {
  day: LocalDay;
  weightKg: number;
}

export function getLoggedKg({ weight }: FileSet, draft: ImportDraft): number {
  return toKg(Math.abs(weight.value), weight.units ?? draft.units ?? "kg");
}

/** True of a two-dumbbell lift from a tracker that does not say how it counts them. */
export function mayBePairSum(
  { exercise, exerciseId }: Pick<Choice, "exercise" | "exerciseId">,
  draft: Pick<ImportDraft, "log" | "customPairIds">,
): boolean {
  if (isLoggedPerDumbbell(draft.log.tracker, exercise.name)) return false;
  if (exerciseId === null) return namesTwoDumbbells(exercise.name);
  return (
    findBundledMetadata(exerciseId)?.dumbbells === 2 ||
    draft.customPairIds.has(exerciseId)
  );
}

export function getPairRule(choice: Choice, draft: ImportDraft): PairRule {
  const draftRule = mayBePairSum(choice, draft) ? draft.pairRule : null;
  return choice.pairRule ?? draftRule ?? ONE_DUMBBELL;
}

export function isHalvedOn(rule: PairRule, day: LocalDay): boolean {
  const isBeforeChange = rule.changedOn !== null && day < rule.changedOn;
  return isBeforeChange ? !rule.halved : rule.halved;
}

/** Returns the top set of each workout in which `exercise` has a weight, oldest first. */
export function getTopSets(
  exercise: FileExercise,
  draft: ImportDraft,
): TopSet[] {
  return draft.log.workouts.flatMap(({ start, sets }) =>
    sets
      .filter((set) => set.exercise === exercise && set.weight.value > 0)
      .map((set) => ({ set, weightKg: getLoggedKg(set, draft) }))
      .sort((a, b) => b.weightKg - a.weightKg)
      .slice(0, 1)
      .map(({ set: { reps, seconds }, weightKg }) => ({
        day: toLocalDay(start, 0),
        reps,
        seconds,
        weightKg,
      })),
  );
}

/** Returns the day of the steepest rise in `topSets` if `halved`, and otherwise of the steepest fall. */
export function guessChangeDay(
  topSets: readonly TopSet[],
  halved: boolean,
): LocalDay | null {
  const steps = topSets.map(({ day, weightKg }, index) => ({
    day,
    ratio: weightKg / (topSets[index - 1]?.weightKg ?? weightKg),
  }));
  return (
    steps.sort((a, b) => a.ratio - b.ratio).at(halved ? -1 : 0)?.day ?? null
  );
}
