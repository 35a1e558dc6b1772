import { readPlanItems } from "../../db/plans";
import type { WorkoutWithSets } from "../../db/storedTotals";
import { getPlateSteps } from "../../training/freeWeights";
import {
  getPlanOrigin,
  raiseOneStep,
  type RaisedItem,
} from "../../training/planNext";
import { getRepeatItems } from "../../training/repeatItems";
import { selectFreeWeightIds } from "../setup/freeWeights";
import {
  selectDial,
  selectOwnTemplates,
  selectUnits,
} from "../setup/selectors";
import { saveTemplate } from "../setup/thunks";
import type { AppThunk } from "../types";

export interface NextPlan {
  templateId: string;
  items: RaisedItem[];
  replacesEarlier: boolean;
}

/** Saves the workout as a template with each exercise one dial step or plate increment heavier. */
export function planNext(
  { workout, sets }: WorkoutWithSets,
  name: string,
): AppThunk<NextPlan> {
  return async (dispatch, getState, { db, services }) => {
    const planItems = await db.read((sql) => readPlanItems(sql, workout.id));
    const dial = selectDial(getState());
    const units = selectUnits(getState());
    const freeWeightIds = selectFreeWeightIds(getState());
    const items = getRepeatItems(workout, sets, planItems).map((item) =>
      raiseOneStep(
        item,
        freeWeightIds.has(item.exerciseId)
          ? getPlateSteps(item.weightKg, units)
          : dial,
      ),
    );
    const templates = selectOwnTemplates(getState());
    const plannedFrom = getPlanOrigin(workout, items, templates);
    const earlier = templates.find(
      (entry) => entry.plannedFrom === plannedFrom,
    );
    // The id stays, so that workouts done from the earlier plan keep their origin.
    const id = earlier?.id ?? services.newId();
    await dispatch(
      saveTemplate({
        id,
        name,
        muscleGroup: workout.muscleGroup,
        plannedFrom,
        items,
      }),
    );
    return { templateId: id, items, replacesEarlier: earlier !== undefined };
  };
}
