import { findBundledMetadata } from "../../catalog/exercises";
import {
  readImportMatches,
  type StoredImportMatch,
} from "../../db/history/imports";
import { readCustomExercises } from "../../db/profile/customExercises";
import type { Sql } from "../../db/sql";
import { isCustomPairLift } from "../../training/history/pairSums";
import { toNameKey } from "../../utils/text";
import type { TrainingLog } from "../csv/types";
import { guessMuscleGroup } from "../matching/guessMuscleGroup";
import { matchCatalog } from "../matching/matchCatalog";
import { ignoreProgress, type OnProgress } from "../../utils/progress";
import { readCandidates } from "./candidates";
import { mayBePairSum } from "./pairs";
import type { Choice, ImportDraft, PairRule } from "./types";

/** Returns the rule of `match` if the user gave it for that exercise and not for the whole file. */
function getPairException(
  match: StoredImportMatch | undefined,
  followsFileAnswer: boolean,
): PairRule | null {
  if (!match) return null;
  const { halved, changedOn, isPairSum, isPairChecked } = match;
  const defaultHalved = followsFileAnswer ? (isPairSum ?? 0) : 0;
  return isPairChecked || changedOn !== null || halved !== defaultHalved
    ? { halved: halved === 1, changedOn }
    : null;
}

/** An id decides, then an earlier import, then a custom exercise's name, then the catalog's. */
function createChoices(
  draft: Pick<ImportDraft, "log" | "customPairIds">,
  customExercises: readonly { id: string; name: string }[],
  earlierMatches: readonly StoredImportMatch[],
): Choice[] {
  const customIds = new Set(customExercises.map(({ id }) => id));
  const customIdsByName = new Map(
    customExercises.map(({ id, name }) => [toNameKey(name), id]),
  );

  function keepIfExists(id: string | null | undefined): string | null {
    return id && (customIds.has(id) || findBundledMetadata(id)) ? id : null;
  }

  const earlier = new Map(earlierMatches.map((each) => [each.nameKey, each]));
  const sets = draft.log.workouts.flatMap((workout) => workout.sets);
  const exercises = new Set(sets.map((set) => set.exercise));
  // A negative weight is assistance, which no catalog exercise takes.
  const assistedExercises = new Set(
    sets.filter((set) => set.weight.value < 0).map((set) => set.exercise),
  );

  return [...exercises].map((exercise) => {
    const { id, key, name, category } = exercise;
    const knownId =
      keepIfExists(id) ??
      keepIfExists(earlier.get(key)?.matchedId) ??
      customIdsByName.get(toNameKey(name));
    const match = assistedExercises.has(exercise) ? null : matchCatalog(name);
    // An unknown id is a custom exercise from another phone, whatever its name.
    const matchedId = match?.certain && !id ? match.exerciseId : null;
    const exerciseId = knownId ?? matchedId;
    const followsFileAnswer = mayBePairSum({ exercise, exerciseId }, draft);
    return {
      exercise,
      exerciseId,
      muscleGroup: guessMuscleGroup(name, category),
      pairRule: id
        ? null
        : getPairException(earlier.get(key), followsFileAnswer),
      suggestedId: match?.exerciseId ?? null,
      unsure: !id && !knownId && match?.certain === false,
    };
  });
}

export async function draftImport(
  sql: Sql,
  file: Pick<ImportDraft, "fileName" | "log" | "language" | "today">,
  onProgress: OnProgress = ignoreProgress,
): Promise<ImportDraft> {
  const { log } = file;
  const customExercises = await readCustomExercises(sql);
  const earlierMatches = (await readImportMatches(sql)).filter(
    ({ tracker }) => tracker === log.tracker,
  );
  const answered = earlierMatches.findLast((each) => each.isPairSum !== null);
  const customPairIds = new Set(
    customExercises.filter(isCustomPairLift).map(({ id }) => id),
  );
  return {
    ...file,
    candidates: await readCandidates(sql, log, onProgress),
    customPairIds,
    choices: createChoices(
      { log, customPairIds },
      customExercises,
      earlierMatches,
    ),
    units: null,
    pairRule: answered
      ? { halved: answered.isPairSum === 1, changedOn: null }
      : null,
    resolutions: new Map(),
    includesFuture: false,
  };
}

/** The answers that outlast a failed import. They hold none of its sets. */
export interface SavedAnswers extends Pick<
  ImportDraft,
  "choices" | "pairRule"
> {
  tracker: TrainingLog["tracker"];
}

export function getAnswers({
  log,
  choices,
  pairRule,
}: ImportDraft): SavedAnswers {
  return { tracker: log.tracker, choices, pairRule };
}

/** Applies `answers` to a corrected file from the same tracker. */
export function applyAnswers(
  draft: ImportDraft,
  answers: SavedAnswers | null,
): ImportDraft {
  if (answers?.tracker !== draft.log.tracker) return draft;
  const savedChoices = new Map(
    answers.choices.map((choice) => [choice.exercise.key, choice]),
  );
  return {
    ...draft,
    pairRule: answers.pairRule,
    choices: draft.choices.map((choice) => ({
      ...(savedChoices.get(choice.exercise.key) ?? choice),
      exercise: choice.exercise,
    })),
  };
}
