import { createSelector } from "@reduxjs/toolkit";
import { readWorkoutWithSets } from "../../db/history/reports";
import type { Sql } from "../../db/sql";
import { writeTemplateItems } from "../../db/templates/templates";
import {
  findConsumedItems,
  getPlanOrigin,
  hasRaisedSets,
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
import { readRepeatItems, type WorkoutDraft } from "./workoutDraft";

export interface NextPlan {
  template: StoredTemplate;
  /** Saving it overwrites a pending plan that is not a plain copy of the same workout. */
  replacesPendingPlan: boolean;
}

type ItemRaiser = (items: readonly TemplateItem[]) => TemplateItem[];

const selectItemRaiser: (state: RootState) => ItemRaiser = createSelector(
  [selectExerciseGetter, selectDial, selectUnits],
  (getExercise, dial, units): ItemRaiser =>
    (items) =>
      items.map((item) =>
        raiseItem(item, getExercise(item.exerciseId), dial, units),
      ),
);

type DraftRaiser = (draft: WorkoutDraft) => WorkoutDraft;

/** Makes the draft of a repeat one increment harder. */
export const selectDraftRaiser: (state: RootState) => DraftRaiser =
  createSelector(
    [selectItemRaiser, selectCustomTemplates],
    (raiseItems, templates): DraftRaiser =>
      (draft) => {
        // A workout with this id would consume the template's own raised sets.
        const hasPendingTemplate = templates.some(
          (template) =>
            template.id === draft.templateId && hasRaisedSets(template),
        );
        return {
          ...draft,
          templateId: hasPendingTemplate ? null : draft.templateId,
          items: raiseItems(draft.items),
        };
      },
  );

/**
 * Builds a template of the workout, one increment harder, for `saveTemplate` to store.
 * `shownItems` are the raised items after the Preview's swaps and fitting.
 */
export function buildNextPlan(
  workoutId: string,
  shownItems?: TemplateItem[],
): AppThunk<NextPlan> {
  return (_dispatch, getState, { db, services }) =>
    db.read(async (sql) => {
      const state = getState();
      const source = await readWorkoutWithSets(sql, workoutId);
      if (!source) throw new Error(`No workout has the id "${workoutId}"`);
      const { workout } = source;
      const previousItems = await readRepeatItems(sql, state, source);
      const raisedItems = selectItemRaiser(state)(previousItems);
      const items = shownItems ?? raisedItems;
      const templates = selectCustomTemplates(state);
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
            // A rebuild after a correction would revert the user's changes.
            workoutId: hasSameLayout(items, raisedItems) ? workoutId : null,
            plannedAt: services.now(),
          },
          items,
        },
        replacesPendingPlan:
          earlierPlan !== undefined &&
          isPendingPlan(earlierPlan) &&
          earlierPlan.plannedFrom?.workoutId !== workoutId,
      };
    });
}

/** Whether both lists have the same exercises and set counts, in order. */
function hasSameLayout(a: TemplateItem[], b: TemplateItem[]): boolean {
  return (
    a.length === b.length &&
    a.every(
      ({ exerciseId, sets }, index) =>
        exerciseId === b[index]?.exerciseId &&
        sets.length === b[index].sets.length,
    )
  );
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
  const raiseItems = selectItemRaiser(state);
  const items = raiseItems(await readRepeatItems(sql, state, source));
  await writeTemplateItems(
    sql,
    plan.id,
    items.map((item) =>
      consumedIds.includes(item.exerciseId) ? releaseWeights(item) : item,
    ),
  );
  return true;
}
