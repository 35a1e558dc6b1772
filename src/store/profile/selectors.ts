import { createSelector } from "@reduxjs/toolkit";
import { getStandardSteps } from "../../catalog/dials";
import {
  getBundledExercises,
  DEFAULT_EXERCISE_TRAITS,
  fromCustomExercise,
} from "../../catalog/exercises";
import type {
  DumbbellModel,
  Exercise,
  Language,
  Units,
} from "../../catalog/types";
import { BUILT_IN_WORKOUTS } from "../../catalog/workouts";
import { getTranslator } from "../../i18n";
import { findWorkoutName } from "../../i18n/workoutName";
import { convertSteps } from "../../training/equipment/customDial";
import { DEFAULT_REST_SEC } from "../../training/limits";
import { parsePlanOrigin } from "../../training/templates/planNext";
import type { SavedSwaps } from "../../training/templates/savedSwaps";
import { fromCatalogItems } from "../../training/templates/templates";
import type {
  DialSteps,
  CustomExercise,
  Profile,
  Template,
} from "../../training/types";
import { DEFAULT_EQUIPMENT } from "../../training/equipment/restrictions";
import { toKg } from "../../training/equipment/weights";
import type { RootState } from "../types";

/** What holds until onboarding says otherwise. */
export const DEFAULT_PROFILE: Profile = {
  id: "",
  units: "kg",
  language: null,
  dumbbellModel: "manual_a",
  bodyWeightKg: null,
  seenRecapWeek: null,
  healthSync: false,
  restDefaultSec: DEFAULT_REST_SEC,
  experience: "beginner",
  isCalendarFolded: false,
  ...DEFAULT_EQUIPMENT,
  guidedWarmUp: false,
  dialFreeSupersets: false,
  voiceCoach: false,
  followAlong: false,
  followAlongMuted: false,
  tempo: "normal",
  hasSeenPlateNotice: false,
};

export function selectIsOnboarded(state: RootState): boolean {
  return state.setup.profile !== null;
}

export function selectProfile(state: RootState): Profile {
  return state.setup.profile ?? DEFAULT_PROFILE;
}

export function selectLanguage(state: RootState): Language {
  return selectProfile(state).language ?? state.setup.deviceLanguage;
}

export function selectUnits(state: RootState): Units {
  return selectProfile(state).units;
}

/** A model's steps in the given units: the user's own, if they chose or entered any. */
export const selectModelSteps: (
  state: RootState,
  model: DumbbellModel,
  units: Units,
) => number[] = createSelector(
  [
    (state: RootState) => state.setup.customDials,
    (_state: RootState, model: DumbbellModel) => model,
    (_state: RootState, _model: DumbbellModel, units: Units) => units,
  ],
  (customDials, model, units) => {
    const modelDials = customDials.filter((dial) => dial.model === model);
    const customDial = modelDials.find((dial) => dial.units === units);
    if (customDial) return customDial.steps;
    // The catalog knows a named model's dial in both units, but not another dumbbell's.
    const [otherUnitsDial] = modelDials;
    return model === "other" && otherUnitsDial
      ? convertSteps(otherUnitsDial.steps, otherUnitsDial.units, units)
      : getStandardSteps(model, units);
  },
);

export const selectDial: (state: RootState) => DialSteps = createSelector(
  [
    (state: RootState) =>
      selectModelSteps(
        state,
        selectProfile(state).dumbbellModel,
        selectUnits(state),
      ),
    selectUnits,
  ],
  (steps, units) => steps.map((step) => toKg(step, units)),
);

export function selectCustomExercises(state: RootState): CustomExercise[] {
  return state.setup.customExercises;
}

const selectBundledExercises = createSelector(
  [selectLanguage],
  getBundledExercises,
);

/** The exercises on offer, in the app's language. Archived ones are left out. */
export const selectExercises: (state: RootState) => Exercise[] = createSelector(
  [selectBundledExercises, selectCustomExercises],
  (bundled, custom) => [
    ...bundled,
    ...custom.filter(({ archived }) => !archived).map(fromCustomExercise),
  ],
);

export type ExerciseGetter = (id: string) => Exercise;

/** Finds any exercise, archived ones too. */
export const selectExerciseGetter: (state: RootState) => ExerciseGetter =
  createSelector(
    [selectBundledExercises, selectCustomExercises, selectLanguage],
    (bundled, custom, language): ExerciseGetter => {
      const byId = new Map(
        [...bundled, ...custom.map(fromCustomExercise)].map((entry) => [
          entry.id,
          entry,
        ]),
      );
      // An id can be unknown just after a deletion, or in a backup from a later catalog.
      const name = getTranslator(language, "common")("unknownExercise");
      return (id) =>
        byId.get(id) ??
        fromCustomExercise({
          ...DEFAULT_EXERCISE_TRAITS,
          id,
          name,
          muscleGroup: "full_body",
          cues: [],
        });
    },
  );

export function selectExerciseNote(
  state: RootState,
  exerciseId: string,
): string {
  return state.setup.exerciseNotes[exerciseId] ?? "";
}

export function selectSavedSwaps(state: RootState): SavedSwaps {
  return state.setup.savedSwaps;
}

/** The user's templates. A plan of a built-in workout has that workout's name, in the app's language. */
export const selectCustomTemplates: (state: RootState) => Template[] =
  createSelector(
    [(state: RootState) => state.setup.templates, selectLanguage],
    (templates, language) =>
      templates.map((template) => {
        const { plannedFrom, muscleGroup } = template;
        const catalogName =
          plannedFrom &&
          findWorkoutName(
            { name: null, ...parsePlanOrigin(plannedFrom.origin) },
            language,
          );
        const name =
          catalogName ??
          template.name ??
          getTranslator(language, "common")(`muscleGroup.${muscleGroup}`);
        return { ...template, name, source: "user" };
      }),
  );

/** The user's templates, then the built-in ones in their language, not yet fitted. */
export const selectTemplates: (state: RootState) => Template[] = createSelector(
  [selectCustomTemplates, selectLanguage],
  (custom, language) => [
    ...custom,
    ...BUILT_IN_WORKOUTS.map(({ id, name, muscleGroup, items }): Template => ({
      id,
      name: name[language],
      muscleGroup,
      source: "builtin",
      plannedFrom: null,
      items: fromCatalogItems(items),
    })),
  ],
);
