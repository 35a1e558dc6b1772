import { getStandardSteps } from "../../catalog/dials";
import type { ExerciseTraits } from "../../catalog/exercises";
import { UNITS } from "../../catalog/types";
import { writeCustomExercises } from "../../db/profile/customExercises";
import { readCustomDials, readProfile } from "../../db/profile/profile";
import type { Sql } from "../../db/sql";
import { toKg, toWeightKey } from "../../training/equipment/weights";
import { inferLoadType } from "../../training/history/inferLoadType";
import { groupBy } from "../../utils/collections";
import type { FileExercise } from "../csv/types";
import {
  findNamedLoadType,
  getNamedDumbbellCount,
} from "../../training/equipment/namedEquipment";
import type { Choice, ImportPlan, PlannedSet } from "./types";

/** Reads the heaviest step of the user's model, among its stock and custom steps in both units. */
async function readTopStepKg(sql: Sql): Promise<number> {
  const model = (await readProfile(sql))?.dumbbellModel ?? "manual_a";
  const stockDials = UNITS.map((units) => ({
    model,
    units,
    steps: getStandardSteps(model, units),
  }));
  const stepsKg = [...stockDials, ...(await readCustomDials(sql))]
    .filter((dial) => dial.model === model)
    .flatMap(({ steps, units }) => steps.map((step) => toKg(step, units)));
  return Math.max(...stepsKg);
}

/** Returns the traits that the file states, or else those that the name and `sets` imply. */
function getExerciseTraits(
  { name, statedTraits }: FileExercise,
  sets: readonly PlannedSet[],
  topStepKg: number,
): ExerciseTraits {
  const timedCount = sets.filter(({ read }) => read.seconds !== null).length;
  const metric = timedCount * 2 > sets.length ? "duration" : "reps";
  if (statedTraits) return { ...statedTraits, metric };

  const inferredType = inferLoadType({
    name,
    hasSets: true,
    hasPositiveWeight: sets.some(({ read }) => read.weight.value > 0),
    hasNegativeWeight: sets.some(({ read }) => read.weight.value < 0),
    exceedsDial: sets.some(
      ({ weightKg }) => toWeightKey(weightKg) > toWeightKey(topStepKg),
    ),
  });
  const loadType =
    inferredType === "assisted"
      ? inferredType
      : (findNamedLoadType(name) ?? inferredType);
  const dumbbells = loadType === "dumbbell" ? getNamedDumbbellCount(name) : 0;
  return { metric, loadType, dumbbells, perSide: false };
}

/** Stores a custom exercise for each choice of `plan` that has no match, and returns their ids. */
export async function createExercises(
  sql: Sql,
  plan: ImportPlan,
  newId: () => string,
): Promise<Map<Choice, string>> {
  const topStepKg = await readTopStepKg(sql);
  const unmatchedSets = plan.workouts
    .flatMap(({ sets }) => sets)
    .filter(({ choice }) => choice.exerciseId === null);
  const created = [...groupBy(unmatchedSets, ({ choice }) => choice)].map(
    ([choice, sets]) => ({ choice, sets, id: newId() }),
  );
  await writeCustomExercises(
    sql,
    created.map(({ choice, sets, id }) => ({
      id,
      name: choice.exercise.name,
      muscleGroup: choice.muscleGroup,
      ...getExerciseTraits(choice.exercise, sets, topStepKg),
      cues: [],
      archived: false,
    })),
  );
  return new Map(created.map(({ choice, id }) => [choice, id]));
}
