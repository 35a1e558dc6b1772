import type { TypedSet } from "../../training/pastWorkouts";
import { applyStandingSwaps } from "../../training/templates";
import type { Template, TemplateItem } from "../../training/types";
import { selectUsableSwaps } from "../setup/selectors";
import type { AppThunk } from "../types";
import { EMPTY_OUTLINE, loadSuggestions } from "../workout/outline";

/** The sets that the trainer would ask for, as a start for entering a past workout. */
export function draftSets(items: TemplateItem[]): AppThunk<TypedSet[]> {
  return async (dispatch, _getState, { services }) => {
    const planned = await dispatch(
      loadSuggestions({ ...EMPTY_OUTLINE, items }),
    );
    return planned.flatMap(({ exerciseId, targetSets, targetReps, weightKg }) =>
      Array.from({ length: targetSets }, () => ({
        id: services.newId(),
        exerciseId,
        reps: targetReps,
        weightKg,
      })),
    );
  };
}

/** Drafts the sets of the exercises that the template's Preview shows. */
export function draftTemplateSets({ items }: Template): AppThunk<TypedSet[]> {
  return (dispatch, getState) =>
    dispatch(
      draftSets(applyStandingSwaps(items, selectUsableSwaps(getState()))),
    );
}
