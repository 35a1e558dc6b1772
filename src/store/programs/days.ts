import { createSelector } from "@reduxjs/toolkit";
import { findCatalogDay, findCatalogProgram } from "../../catalog/programs";
import type {
  FittedWorkout,
  ProgramDays,
  FitChange,
} from "../../training/fitting/types";
import type { Range } from "../../training/limits";
import { isNoteAccurate } from "../../training/programs/notes";
import type { DayReference } from "../../training/programs/types";
import { fromCatalogItems } from "../../training/templates/templates";
import type { TemplateItem } from "../../training/types";
import { selectCanDoExercise } from "../profile/equipment";
import {
  selectExerciseGetter,
  selectLanguage,
  selectTemplates,
} from "../profile/selectors";
import {
  selectMinutesEstimator,
  selectTemplateItemsGetter,
  selectWorkoutFitter,
} from "../templates/fitting";
import type { RootState } from "../types";
import { selectRotation, selectRotationTemplate } from "./selectors";

/** The items of each day before fitting, which caches its replacements by their identity. Empty for a rotation. */
export const selectProgramDays: (
  state: RootState,
  programId: string,
) => ProgramDays = createSelector(
  [
    selectExerciseGetter,
    selectCanDoExercise,
    (_state: RootState, programId: string) => programId,
  ],
  (getExercise, canDo, programId) =>
    (findCatalogProgram(programId)?.days ?? []).map(({ items }) =>
      fromCatalogItems(
        items.map((item) =>
          item.preferred && canDo(getExercise(item.preferred.exerciseId))
            ? { ...item, ...item.preferred }
            : item,
        ),
      ),
    ),
);

const selectFittedDay: (
  state: RootState,
  reference: DayReference,
) => FittedWorkout = createSelector(
  [
    selectWorkoutFitter,
    (state: RootState, { programId }: DayReference) =>
      selectProgramDays(state, programId),
    (_state: RootState, { day }: DayReference) => day,
  ],
  (fit, programDays, day) => fit(programDays[day - 1] ?? [], { programDays }),
);

/** The items that the day's Preview opens with. */
export const selectDayItems: (
  state: RootState,
  reference: DayReference,
) => TemplateItem[] = createSelector(
  [selectFittedDay, selectRotationTemplate, selectTemplateItemsGetter],
  (fittedDay, rotationTemplate, getTemplateItems) =>
    rotationTemplate ? getTemplateItems(rotationTemplate) : fittedDay.items,
);

/** Undefined where fitting has made the note untrue. */
export function selectWeekNote(
  state: RootState,
  programId: string,
  week: number,
): string | undefined {
  const program = findCatalogProgram(programId);
  const programWeek = program?.weeks[week - 1];
  if (!program || !programWeek) return undefined;
  const changes = program.days
    .filter((entry) => entry.week === week)
    .flatMap(({ day }) => selectFittedDay(state, { programId, day }).changes);
  return isNoteAccurate(programWeek, changes)
    ? programWeek.note[selectLanguage(state)]
    : undefined;
}

/** Falls back to the week's note where `changes` make the day's untrue. A rotation has no notes. */
export function selectDayNote(
  state: RootState,
  reference: DayReference,
  changes: readonly FitChange[] = selectFittedDay(state, reference).changes,
): string | undefined {
  const catalogDay = findCatalogDay(reference.programId, reference.day);
  const week =
    catalogDay &&
    findCatalogProgram(reference.programId)?.weeks[catalogDay.week - 1];
  return [catalogDay, week].find(
    (entry) => entry && isNoteAccurate(entry, changes),
  )?.note[selectLanguage(state)];
}

/** The minutes of the program's shortest and longest days. Null if it has no days. */
export const selectMinuteRange: (
  state: RootState,
  programId: string,
) => Range | null = createSelector(
  [
    selectProgramDays,
    selectWorkoutFitter,
    selectRotation,
    selectTemplates,
    selectTemplateItemsGetter,
    selectMinutesEstimator,
  ],
  (programDays, fit, rotation, templates, getItems, estimateMinutes) => {
    const dayItems = rotation
      ? templates
          .filter(({ id }) => rotation.templateIds.includes(id))
          .map(getItems)
      : programDays.map((items) => fit(items, { programDays }).items);
    const minutes = dayItems.map(estimateMinutes);
    return minutes.length > 0
      ? { min: Math.min(...minutes), max: Math.max(...minutes) }
      : null;
  },
);
