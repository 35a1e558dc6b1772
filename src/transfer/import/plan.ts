import { addDays, toLocalDay } from "../../training/dates";
import { sumBy } from "../../utils/collections";
import { memoize } from "../../utils/memoize";
import { TransferError } from "../errors";
import { findAdditions, matchWorkouts } from "./duplicates";
import { getLoggedKg, getPairRule, isHalvedOn, mayBePairSum } from "./pairs";
import type {
  Choice,
  ConvertedWorkout,
  Duplicate,
  ExercisePreview,
  ImportDraft,
  ImportPlan,
  PlannedSet,
  PlannedWorkout,
} from "./types";

function convertWorkouts(draft: ImportDraft): ConvertedWorkout[] {
  const choices = new Map(draft.choices.map((each) => [each.exercise, each]));
  const getRule = memoize((choice: Choice) => getPairRule(choice, draft));
  return draft.log.workouts.map((workout) => {
    const day = toLocalDay(workout.start, 0);
    const fileSets = workout.sets.map((read): PlannedSet => {
      const choice = choices.get(read.exercise) as Choice;
      const loggedKg = getLoggedKg(read, draft);
      // A negative weight is assistance, which only an assisted exercise stores.
      const addedKg = read.weight.value < 0 ? 0 : loggedKg;
      const weightKg = isHalvedOn(getRule(choice), day) ? addedKg / 2 : addedKg;
      return { read, choice, loggedKg, weightKg };
    });
    return { read: workout, day, fileSets };
  });
}

/** Returns the exercises of `setLists`, the most used first. */
function previewExercises(
  setLists: readonly PlannedSet[][],
  draft: ImportDraft,
): ExercisePreview[] {
  const previews = new Map<Choice, ExercisePreview>();
  for (const { choice, weightKg } of setLists.flat()) {
    const preview = previews.get(choice) ?? {
      choice,
      pairRule: getPairRule(choice, draft),
      setCount: 0,
      heaviestKg: 0,
    };
    preview.setCount++;
    preview.heaviestKg = Math.max(preview.heaviestKg, weightKg);
    previews.set(choice, preview);
  }
  return [...previews.values()].sort((a, b) => b.setCount - a.setCount);
}

/** Sorts `fileWorkouts` into those to write, those to ask about and those already known. */
function resolveDuplicates(
  fileWorkouts: readonly ConvertedWorkout[],
  draft: ImportDraft,
): Pick<ImportPlan, "workouts" | "duplicates" | "knownCount"> {
  const matches = matchWorkouts(fileWorkouts, draft);
  const workouts: PlannedWorkout[] = [];
  const duplicates: Duplicate[] = [];
  let knownCount = 0;

  for (const workout of fileWorkouts) {
    const match = matches.get(workout);
    if (!match) {
      workouts.push({ ...workout, sets: workout.fileSets, target: null });
      continue;
    }
    const { stored, hasSameSource, hasSameSets } = match;
    const additions = findAdditions(match);
    const isListed = additions.hasConflict || !hasSameSource;
    const resolution =
      (isListed && draft.resolutions.get(workout.read)) || "skip";
    if (isListed)
      duplicates.push({ ...workout, stored, hasSameSets, resolution });

    const target = { id: stored.id, isReplaced: resolution === "replace" };
    if (resolution !== "skip") {
      const sets = workout.fileSets;
      workouts.push({
        ...workout,
        sets,
        target: target.isReplaced ? target : null,
      });
    } else if (additions.sets.length > 0 || additions.hasDetails) {
      workouts.push({ ...workout, sets: additions.sets, target });
    } else if (!isListed) {
      knownCount++;
    }
  }
  return { workouts, duplicates, knownCount };
}

export function planImport(draft: ImportDraft): ImportPlan {
  if (draft.log.needsUnits && !draft.units)
    throw new TransferError({ code: "unitNeeded" });
  const fileWorkouts = convertWorkouts(draft);
  // In another time zone it may be tomorrow already.
  const latestDay = addDays(draft.today, 1);
  const { workouts, duplicates, knownCount } = resolveDuplicates(
    fileWorkouts.filter(({ day }) => draft.includesFuture || day <= latestDay),
    draft,
  );

  const writtenSets = workouts.map(({ sets }) => sets);
  const exercises = previewExercises(writtenSets, draft);
  // The answer also decides whether a duplicate's sets differ.
  const duplicateSets = duplicates.map(({ fileSets }) => fileSets);
  const pairPreviews = [
    ...exercises,
    ...previewExercises(duplicateSets, draft),
  ].filter(
    ({ choice, heaviestKg }) => heaviestKg > 0 && mayBePairSum(choice, draft),
  );
  // An exercise with a rule of its own would not follow the answer.
  const pairPreview = pairPreviews.find(({ choice }) => !choice.pairRule);
  return {
    workouts,
    exercises,
    setCount: sumBy(writtenSets, ({ length }) => length),
    days: workouts.map(({ day }) => day),
    knownCount,
    duplicates,
    futureDays: fileWorkouts
      .map(({ day }) => day)
      .filter((day) => day > latestDay),
    pairExercise: pairPreview?.choice.exercise ?? null,
  };
}
