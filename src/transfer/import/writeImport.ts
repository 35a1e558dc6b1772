import { bundledFacts } from "../../catalog/exercises";
import type { MuscleGroup } from "../../catalog/types";
import type { SetChange } from "../../db/changeSets";
import { importedSetId, insertImportBatch } from "../../db/imports";
import { writeOwnExercises } from "../../db/ownExercises";
import { readProfile } from "../../db/profile";
import type { Sql } from "../../db/sql";
import { insertWorkouts, readTotalSetCount } from "../../db/workouts";
import type { Services } from "../../services/types";
import { getUtcOffsetAtLocalTime, MINUTE, SECOND } from "../../training/dates";
import type { NewSet, Workout } from "../../training/types";
import { newWorkout, nextSequence } from "../../training/workoutLife";
import { groupBy } from "../../utils/collections";
import { estimateBackupBytes } from "../backup/estimateBackupBytes";
import { MAX_HISTORY_BYTES, MAX_HISTORY_MB, MAX_SET_COUNT } from "../limits";
import { muscleGroupNamed } from "../matching/guessMuscleGroup";
import { TransferError, type Problem } from "../problems";
import { storeSets, type OnProgress } from "../storeSets";
import type { Choice } from "./choices";
import { readKnown } from "./known";
import {
  planImport,
  type ImportDraft,
  type ImportPlan,
  type PlannedWorkout,
} from "./plan";
import { buildSetNote } from "./setNote";

const HISTORY_FULL: Problem = {
  code: "historyFull",
  maxSetCount: MAX_SET_COUNT,
  limitMb: MAX_HISTORY_MB,
};

/** The group that more than half of the sets train. */
function mainMuscleGroup({ sets }: PlannedWorkout): MuscleGroup {
  const groups = groupBy(
    sets,
    ({ choice }) =>
      (bundledFacts(choice.exerciseId ?? "") ?? choice).muscleGroup,
  );
  const main = [...groups].find(([, some]) => some.length * 2 > sets.length);
  return main?.[0] ?? "full_body";
}

function workoutFields(
  planned: PlannedWorkout,
): Pick<Workout, "startedAt"> & Partial<Workout> {
  const { start, durationSec, name, note, category, sourceKey } = planned.read;
  // Other trackers write no time zone, so the phone's stands in.
  const utcOffsetMin = Math.round(
    planned.read.utcOffsetMin ?? getUtcOffsetAtLocalTime(start),
  );
  const startedAt = start - utcOffsetMin * MINUTE;
  return {
    state: "completed",
    name: name || null,
    muscleGroup: muscleGroupNamed(category) ?? mainMuscleGroup(planned),
    startedAt,
    endedAt: startedAt + Math.round(durationSec ?? 1) * SECOND,
    utcOffsetMin,
    note,
    sourceKey,
  };
}

/**
 * Writes the new sets of `draft` and returns their plan. The caller's
 * transaction must roll back if this throws.
 */
export async function writeImport(
  sql: Sql,
  draft: ImportDraft,
  services: Pick<Services, "now" | "newId">,
  onProgress?: OnProgress,
): Promise<ImportPlan> {
  // Read again, so that a second tap finds the first one's workouts.
  const plan = planImport({ ...draft, known: await readKnown(sql, draft.log) });
  if (plan.setCount === 0) return plan;
  if ((await readTotalSetCount(sql)) + plan.setCount > MAX_SET_COUNT) {
    throw new TransferError(HISTORY_FULL);
  }

  const batchId = services.newId();
  const choices = plan.exercises.map(({ choice }) => choice);
  const ids = new Map(
    choices.map((choice) => [choice, choice.exerciseId ?? services.newId()]),
  );
  const idOf = (choice: Choice): string => ids.get(choice) as string;
  const unmatched = choices.filter((choice) => choice.exerciseId === null);

  await writeOwnExercises(
    sql,
    unmatched.map((choice) => ({
      id: idOf(choice),
      name: choice.exercise.name,
      muscleGroup: choice.muscleGroup,
      cues: [],
      archived: false,
    })),
  );
  await insertImportBatch(
    sql,
    {
      id: batchId,
      tracker: draft.log.tracker,
      fileName: draft.fileName,
      importedAt: services.now(),
    },
    choices.map((choice) => ({
      nameKey: choice.exercise.key,
      matchedId: idOf(choice),
      halved: Number(choice.halved),
    })),
    unmatched.map(idOf),
  );

  const bodyWeightKg = (await readProfile(sql))?.bodyWeightKg ?? null;
  const workouts: Workout[] = [];
  function addWorkout(planned: PlannedWorkout): Workout {
    const workout = newWorkout({
      ...workoutFields(planned),
      id: planned.read.id ?? services.newId(),
      importBatchId: batchId,
      bodyWeightKg,
    });
    workouts.push(workout);
    return workout;
  }

  let setCount = 0;
  const changes = plan.workouts.map((planned): SetChange => {
    const { id, startedAt } = planned.joins ?? addWorkout(planned);
    const firstSequence = nextSequence(planned.joins?.sets ?? []);
    const put = planned.sets.map(
      ({ read, choice, weightKg }, index): NewSet => ({
        id: importedSetId(batchId, setCount++),
        exerciseId: idOf(choice),
        planItemId: null,
        sequence: firstSequence + index,
        reps: read.reps,
        weightKg,
        source: read.source,
        type: read.type === "warmup" ? "warmup" : "working",
        note: buildSetNote(read, planned.sets[index - 1]?.read, draft),
        completedAt: startedAt,
      }),
    );
    return { workoutId: id, put };
  });

  await insertWorkouts(sql, workouts);
  await storeSets(sql, changes, onProgress);
  // Imported notes and names have no length limit, so the set count does not bound the size.
  if ((await estimateBackupBytes(sql)) > MAX_HISTORY_BYTES) {
    throw new TransferError(HISTORY_FULL);
  }
  return plan;
}
