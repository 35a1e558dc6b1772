import {
  DEFAULT_EXERCISE_TRAITS,
  findBundledMetadata,
  fromCustomExercise,
} from "../../catalog/exercises";
import type { LoadType } from "../../catalog/types";
import type { GetExerciseMetadata } from "../../training/history/totals";
import { IN_LIST, type Sql } from "../sql";

/** Also stands for an id that neither the catalog nor the database knows. */
const DEFAULT_METADATA = fromCustomExercise({
  ...DEFAULT_EXERCISE_TRAITS,
  id: "",
  name: "",
  muscleGroup: "full_body",
  cues: [],
});

/** Returns a lookup for `exerciseIds`. It runs no query if all are in the catalog. */
export async function readExerciseMetadata(
  sql: Sql,
  exerciseIds: Iterable<string>,
): Promise<GetExerciseMetadata> {
  const customIds = [...new Set(exerciseIds)].filter(
    (id) => !findBundledMetadata(id),
  );
  const rows =
    customIds.length > 0
      ? await sql.all<{ id: string; loadType: LoadType }>(
          `SELECT id, loadType FROM custom_exercises WHERE id ${IN_LIST}`,
          [JSON.stringify(customIds)],
        )
      : [];
  const customById = new Map(
    rows.map((row) => [row.id, { ...DEFAULT_METADATA, ...row }]),
  );
  return (id) =>
    findBundledMetadata(id) ?? customById.get(id) ?? DEFAULT_METADATA;
}
