import { readWorkoutIdentities, type WorkoutIdentity } from "../../db/imports";
import { readSets } from "../../db/sets";
import type { Sql } from "../../db/sql";
import type { LoggedSet } from "../../training/types";
import type { FileWorkout, TrainingLog } from "../csv/types";

export interface KnownWorkout extends WorkoutIdentity {
  /** Its stored sets, if the file may add to them. */
  sets: LoggedSet[] | null;
}

/** The file's workouts that the journal already has. */
export type Known = ReadonlyMap<FileWorkout, KnownWorkout>;

/**
 * An export made in the middle of a workout holds only its first sets. Once the
 * user has edited it, a set that is missing may be one that they deleted.
 */
function hasGrown(stored: WorkoutIdentity, workout: FileWorkout): boolean {
  return (
    stored.sourceKey !== null &&
    stored.editedAt === null &&
    workout.sets.length > stored.setCount
  );
}

export async function readKnown(sql: Sql, log: TrainingLog): Promise<Known> {
  const identities = await readWorkoutIdentities(sql);
  const byId = new Map(identities.map((each) => [each.id, each]));
  const byKey = new Map(identities.map((each) => [each.sourceKey, each]));
  const known = new Map<FileWorkout, KnownWorkout>();
  for (const workout of log.workouts) {
    const { id, sourceKey } = workout;
    const stored = (id && byId.get(id)) || (sourceKey && byKey.get(sourceKey));
    if (!stored) continue;
    const sets = hasGrown(stored, workout)
      ? await readSets(sql, [stored.id])
      : null;
    known.set(workout, { ...stored, sets });
  }
  return known;
}
