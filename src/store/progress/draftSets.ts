import type { TypedSet } from "../../training/pastWorkouts";
import type { TemplateItem } from "../../training/types";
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
