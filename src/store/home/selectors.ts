import { createSelector } from "@reduxjs/toolkit";
import { isPendingPlan } from "../../training/templates/planNext";
import type { Template } from "../../training/types";
import { selectCustomTemplates } from "../profile/selectors";
import type { RootState } from "../types";

function getPlannedAt({ plannedFrom }: Template): number {
  return plannedFrom?.plannedAt ?? 0;
}

/** Oldest first, which is the order of someone who plans each workout after doing it. */
export const selectPendingPlans: (state: RootState) => Template[] =
  createSelector([selectCustomTemplates], (templates) =>
    templates
      .filter(isPendingPlan)
      .sort((a, b) => getPlannedAt(a) - getPlannedAt(b)),
  );
