import type { Units } from "../../../catalog/types";
import {
  findNamedLoadType,
  getNamedDumbbellCount,
} from "../../../training/equipment/namedEquipment";
import { toKg, toWeightKey } from "../../../training/equipment/weights";
import { inferLoadType } from "../../../training/history/inferLoadType";
import { updateRows, type Sql } from "../../sql";
import { parseImportedNote, visitImportedNotes } from "./importedNotes";
import type { Subject } from "./subject";

/** The top step of each stock dial of version 1, in whichever unit is heavier. */
const STOCK_TOP_STEP_KG: Record<string, number> = {
  manual_a: 25,
  manual_b: toKg(90, "lb"),
  connected: 27.5,
};

interface ExerciseWeights {
  id: string;
  name: string;
  setCount: number;
  maxSetKg: number;
  maxTemplateKg: number;
  /** The heaviest working set of the latest completed workout that has one. */
  latestKg: number;
}

const EXERCISE_WEIGHTS = `
  WITH per_workout AS MATERIALIZED (
    SELECT workoutId, exerciseId, count(*) AS setCount, max(weightKg) AS weightKg,
      max(weightKg) FILTER (WHERE type = 'working' AND reps > 0) AS workingKg
    FROM v1_sets WHERE exerciseId IN (SELECT id FROM v1_own_exercises)
    GROUP BY workoutId, exerciseId)
  SELECT id, name, coalesce(setCount, 0) AS setCount, coalesce(logged.weightKg, 0) AS maxSetKg,
    coalesce(planned.weightKg, 0) AS maxTemplateKg, coalesce(latest.workingKg, 0) AS latestKg
  FROM v1_own_exercises
  LEFT JOIN (SELECT exerciseId AS id, sum(setCount) AS setCount, max(weightKg) AS weightKg
    FROM per_workout GROUP BY exerciseId) AS logged USING (id)
  LEFT JOIN (SELECT exerciseId AS id, max(weightKg) AS weightKg
    FROM v1_template_items GROUP BY exerciseId) AS planned USING (id)
  LEFT JOIN (SELECT exerciseId AS id, max(startedAt), workingKg
    FROM per_workout JOIN v1_workouts ON v1_workouts.id = workoutId
    WHERE state = 'completed' AND workingKg IS NOT NULL GROUP BY exerciseId) AS latest USING (id)`;

/** Returns the heaviest step of the user's model, among its stock and its custom steps. */
async function readTopStepKg(sql: Sql): Promise<number> {
  const [profile] = await sql.all<{ model: string }>(
    "SELECT dumbbellModel AS model FROM v1_profile",
  );
  const model = profile?.model ?? "manual_a";
  const customSteps = await sql.all<{ step: number; units: Units }>(
    "SELECT max(step) AS step, units FROM v1_own_dial_steps WHERE model = ? GROUP BY units",
    [model],
  );
  return Math.max(
    STOCK_TOP_STEP_KG[model] ?? 0,
    ...customSteps.map(({ step, units }) => toKg(step, units)),
  );
}

async function storeLoadTypes(sql: Sql): Promise<void> {
  const topStepKey = toWeightKey(await readTopStepKg(sql));
  const idsWithAssistance = new Set<string>();
  await visitImportedNotes(sql, (sets) => {
    for (const set of sets) {
      if (parseImportedNote(set).assistance)
        idsWithAssistance.add(set.exerciseId);
    }
  });
  const exercises = await sql.all<ExerciseWeights>(EXERCISE_WEIGHTS);
  const rows = exercises.map(({ id, name, ...weights }) => {
    const { setCount, maxSetKg, maxTemplateKg, latestKg } = weights;
    const inferredType = inferLoadType({
      name,
      hasSets: setCount > 0,
      hasPositiveWeight: maxSetKg > 0 || maxTemplateKg > 0,
      hasNegativeWeight: idsWithAssistance.has(id),
      exceedsDial: toWeightKey(Math.max(latestKg, maxTemplateKg)) > topStepKey,
    });
    // A light cable or machine lift fits the dial too, but is not done on it.
    const loadType =
      inferredType === "dumbbell" && findNamedLoadType(name) === "external"
        ? "external"
        : inferredType;
    const dumbbells = loadType === "dumbbell" ? getNamedDumbbellCount(name) : 0;
    return { id, loadType, dumbbells };
  });
  await updateRows(
    sql,
    "custom_exercises",
    { key: ["id"], columns: ["loadType", "dumbbells"] },
    rows,
  );
}

export const customExercises: Subject = {
  schema: `
    CREATE TABLE custom_exercises (
      id TEXT PRIMARY KEY,
      name TEXT NOT NULL CHECK (name <> ''),
      muscleGroup TEXT NOT NULL,
      metric TEXT NOT NULL,
      loadType TEXT NOT NULL,
      dumbbells INTEGER NOT NULL CHECK (dumbbells >= 0),
      perSide INTEGER NOT NULL CHECK (perSide IN (0, 1)),
      cues TEXT NOT NULL,
      archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
      importBatchId TEXT REFERENCES import_batches ON DELETE SET NULL
    ) STRICT;`,

  copyRows: `
    INSERT INTO custom_exercises (id, name, muscleGroup, cues, archived, importBatchId,
      metric, loadType, dumbbells, perSide)
    SELECT *, 'reps', 'dumbbell', 2, 0 FROM v1_own_exercises;`,

  convertRows: storeLoadTypes,
};
