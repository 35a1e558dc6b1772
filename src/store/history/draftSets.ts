import { applyLastSession } from "../../training/history/pastPlan";
import type { TypedSet } from "../../training/history/pastWorkouts";
import { createSetResult } from "../../training/measures";
import { releaseWeights } from "../../training/templates/templates";
import type { Instant, Template, TemplateItem } from "../../training/types";
import { orderSets } from "../../training/workout/setOrder";
import { selectTemplateItemsGetter } from "../templates/fitting";
import {
  EMPTY_WORKOUT_DRAFT,
  readSuggestions,
} from "../templates/workoutDraft";
import type { AppThunk } from "../types";

/** Fills in `items` with what was last lifted before `startedAt`, or else with the trainer's first weights. */
export function draftSets(
  items: TemplateItem[],
  startedAt: Instant,
): AppThunk<TypedSet[]> {
  return async (_dispatch, getState, { db, services }) => {
    const suggestions = await db.read((sql) =>
      readSuggestions(
        sql,
        getState(),
        { ...EMPTY_WORKOUT_DRAFT, items },
        startedAt,
      ),
    );
    const exercises = suggestions.map((suggestion) => ({
      ...suggestion,
      sets: applyLastSession(suggestion.sets, suggestion.lastSession),
    }));
    return orderSets(exercises).map(({ item, set }) => ({
      ...createSetResult(set.target, set.weightKg),
      id: services.newId(),
      exerciseId: item.exerciseId,
      supersetId: item.supersetId,
      kind: set.kind,
      rpe: null,
      planned: { range: set.range, target: set.target, restSec: item.restSec },
    }));
  };
}

/** Drafts the exercises that the template's Preview shows. A plan made after `startedAt` gives no weights. */
export function draftTemplateSets(
  template: Template,
  startedAt: Instant,
): AppThunk<TypedSet[]> {
  return (dispatch, getState) => {
    const items = selectTemplateItemsGetter(getState())(template);
    const isLaterPlan = startedAt < (template.plannedFrom?.plannedAt ?? 0);
    return dispatch(
      draftSets(isLaterPlan ? items.map(releaseWeights) : items, startedAt),
    );
  };
}
