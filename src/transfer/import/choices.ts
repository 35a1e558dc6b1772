import { bundledFacts } from "../../catalog/exercises";
import type { MuscleGroup } from "../../catalog/types";
import { readImportMatches } from "../../db/imports";
import { readOwnExercises } from "../../db/ownExercises";
import type { Sql } from "../../db/sql";
import type { FileExercise, TrainingLog } from "../csv/types";
import { guessMuscleGroup } from "../matching/guessMuscleGroup";
import { matchCatalog } from "../matching/matchCatalog";
import { nameKey } from "../../utils/text";

/** What becomes of one of the file's exercises. The preview can change it. */
export interface Choice {
  exercise: FileExercise;
  /** Null makes a new own exercise of it, in `muscleGroup`. */
  exerciseId: string | null;
  muscleGroup: MuscleGroup;
  /** The weights were logged for the pair. */
  halved: boolean;
  /** The catalog's exercise of this name, whether or not it is chosen. */
  suggestedId: string | null;
  /** Only the user knows whether it was done with dumbbells. */
  unsure: boolean;
}

/** An id decides, then an earlier import, then an own exercise's name, then the catalog's. */
export async function firstChoices(
  sql: Sql,
  log: TrainingLog,
): Promise<Choice[]> {
  const own = await readOwnExercises(sql);
  const ownIds = new Set(own.map(({ id }) => id));
  const ownByName = new Map(own.map(({ id, name }) => [nameKey(name), id]));

  function existing(id: string | null | undefined): string | null {
    return id && (ownIds.has(id) || bundledFacts(id)) ? id : null;
  }

  const matches = await readImportMatches(sql, log.tracker);
  const earlier = new Map(matches.map((match) => [match.nameKey, match]));
  const exercises = new Set(
    log.workouts.flatMap(({ sets }) => sets.map((set) => set.exercise)),
  );

  return [...exercises].map((exercise) => {
    const { id, key, name, category } = exercise;
    const settled =
      existing(id) ??
      existing(earlier.get(key)?.matchedId) ??
      ownByName.get(nameKey(name));
    const match = matchCatalog(name);
    // An unknown id is an own exercise from another phone, whatever its name.
    const matchedId = match?.certain && !id ? match.exerciseId : null;
    return {
      exercise,
      exerciseId: settled ?? matchedId,
      muscleGroup: guessMuscleGroup(name, category),
      halved: !id && earlier.get(key)?.halved === 1,
      suggestedId: match?.exerciseId ?? null,
      unsure: !id && !settled && match?.certain === false,
    };
  });
}
