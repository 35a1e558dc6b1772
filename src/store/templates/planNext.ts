import { readWorkoutWithSets } from "../../db/history/reports";
import type { WorkoutWithSets } from "../../db/history/storedTotals";
import type { Sql } from "../../db/sql";
import { writeTemplateItems } from "../../db/templates/templates";
import {
  findConsumedItems,
  getPlanOrigin,
  isPendingPlan,
  raiseItem,
  type SavedWorkout,
} from "../../training/templates/planNext";
import { releaseWeights } from "../../training/templates/templates";
import type { StoredTemplate, TemplateItem } from "../../training/types";
import {
  selectCustomTemplates,
  selectDial,
  selectExerciseGetter,
  selectUnits,
} from "../profile/selectors";
import type { AppThunk, RootState } from "../types";
import { readRepeatItems } from "./workoutDraft";

export interface NextPlan {
  template: StoredTemplate;
  /** The template's items before they were raised, in the same order. */
  previousItems: TemplateItem[];
  /** Saving it overwrites a pending plan that was made from another workout. */
  replacesPendingPlan: boolean;
}

function raiseItems(
  state: RootState,
  items: readonly TemplateItem[],
): TemplateItem[] {
  const getExercise = selectExerciseGetter(state);
  return items.map((item) =>
    raiseItem(
      item,
      getExercise(item.exerciseId),
      selectDial(state),
      selectUnits(state),
    ),
  );
}

/** Builds a template of the workout, one increment harder. `saveTemplate` stores it. */
export function buildNextPlan(source: WorkoutWithSets): AppThunk<NextPlan> {
  return async (_dispatch, getState, { db, services }) => {
    const { workout } = source;
    const previousItems = await db.read((sql) =>
      readRepeatItems(sql, getState(), source),
    );
    const templates = selectCustomTemplates(getState());
    const origin = getPlanOrigin(workout, previousItems, templates);
    const earlierPlan = templates.find(
      ({ plannedFrom }) => plannedFrom?.origin === origin,
    );
    return {
      template: {
        // The id stays, so that workouts done from the earlier plan keep their origin.
        id: earlierPlan?.id ?? services.newId(),
        name: workout.name,
        muscleGroup: workout.muscleGroup,
        plannedFrom: {
          origin,
          workoutId: workout.id,
          plannedAt: services.now(),
        },
        items: raiseItems(getState(), previousItems),
      },
      previousItems,
      replacesPendingPlan:
        earlierPlan !== undefined &&
        isPendingPlan(earlierPlan) &&
        earlierPlan.plannedFrom?.workoutId !== workout.id,
    };
  };
}

/** Hands the raised sets that `workout` consumed to the trainer. */
export async function releasePlannedWeights(
  sql: Sql,
  state: RootState,
  workout: SavedWorkout,
): Promise<void> {
  const getExercise = selectExerciseGetter(state);
  for (const template of selectCustomTemplates(state)) {
    const consumedItems = findConsumedItems(template, workout, getExercise);
    if (consumedItems.length === 0) continue;
    await writeTemplateItems(
      sql,
      template.id,
      template.items.map((item) =>
        consumedItems.includes(item) ? releaseWeights(item) : item,
      ),
    );
  }
}

/** Rebuilds the pending plan that was made from a corrected workout. Returns whether there was one. */
export async function rebuildPendingPlan(
  sql: Sql,
  state: RootState,
  workoutId: string,
): Promise<boolean> {
  const plan = selectCustomTemplates(state)
    .filter(isPendingPlan)
    .find(({ plannedFrom }) => plannedFrom?.workoutId === workoutId);
  const source = plan && (await readWorkoutWithSets(sql, workoutId));
  if (!source) return false;
  const consumedIds = plan.items
    .filter(({ weightMode }) => weightMode !== "once")
    .map(({ exerciseId }) => exerciseId);
  const items = raiseItems(state, await readRepeatItems(sql, state, source));
  await writeTemplateItems(
    sql,
    plan.id,
    items.map((item) =>
      consumedIds.includes(item.exerciseId) ? releaseWeights(item) : item,
    ),
  );
  return true;
}
