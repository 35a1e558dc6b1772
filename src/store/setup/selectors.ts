import { createSelector } from "@reduxjs/toolkit";
import { standardSteps } from "../../catalog/dials";
import { bundledExercises, fromOwnExercise } from "../../catalog/exercises";
import type {
  DumbbellModel,
  Exercise,
  Language,
  Units,
} from "../../catalog/types";
import { BUILT_IN_WORKOUTS } from "../../catalog/workouts";
import { translator } from "../../i18n";
import { estimateMinutes } from "../../training/duration";
import { DEFAULT_REST_SEC } from "../../training/limits";
import { fromCatalogItems, type StandingSwaps } from "../../training/templates";
import type {
  DialSteps,
  Enrollment,
  OwnExercise,
  Profile,
  Template,
  TemplateItem,
} from "../../training/types";
import { toKg } from "../../training/weights";
import type { RootState } from "../types";

/** What holds until onboarding says otherwise. */
export const DEFAULT_PROFILE: Profile = {
  id: "",
  units: "kg",
  language: null,
  dumbbellModel: "manual_a",
  bodyWeightKg: null,
  healthSync: false,
  restDefaultSec: DEFAULT_REST_SEC,
  experience: "beginner",
  hasBench: true,
  voiceCoach: false,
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

/** A model's steps in the given units: the user's own, if they entered any. */
export function selectModelSteps(
  state: RootState,
  model: DumbbellModel,
  units: Units,
): number[] {
  const own = state.setup.ownDials.find(
    (dial) => dial.model === model && dial.units === units,
  );
  return own?.steps ?? standardSteps(model, units);
}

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

export function selectOwnExercises(state: RootState): OwnExercise[] {
  return state.setup.ownExercises;
}

const selectBundledExercises = createSelector(
  [selectLanguage],
  bundledExercises,
);

/** The exercises on offer, in the app's language. Archived ones are left out. */
export const selectExercises: (state: RootState) => Exercise[] = createSelector(
  [selectBundledExercises, selectOwnExercises],
  (bundled, own) => [
    ...bundled,
    ...own.filter(({ archived }) => !archived).map(fromOwnExercise),
  ],
);

export type ExerciseOf = (id: string) => Exercise;

/** Finds any exercise, archived ones too. */
export const selectExerciseOf: (state: RootState) => ExerciseOf =
  createSelector(
    [selectBundledExercises, selectOwnExercises, selectLanguage],
    (bundled, own, language): ExerciseOf => {
      const byId = new Map(
        [...bundled, ...own.map(fromOwnExercise)].map((entry) => [
          entry.id,
          entry,
        ]),
      );
      // An id can be unknown just after a deletion, or in a backup from a later catalog.
      const name = translator(language, "common")("unknownExercise");
      return (id) =>
        byId.get(id) ??
        fromOwnExercise({ id, name, muscleGroup: "full_body", cues: [] });
    },
  );

export function selectExerciseNote(
  state: RootState,
  exerciseId: string,
): string {
  return state.setup.exerciseNotes[exerciseId] ?? "";
}

export function selectStandingSwaps(state: RootState): StandingSwaps {
  return state.setup.standingSwaps;
}

/** The standing swaps whose replacement the user has the equipment for. */
export const selectUsableSwaps: (state: RootState) => StandingSwaps =
  createSelector(
    [
      selectStandingSwaps,
      selectExerciseOf,
      (state: RootState) => selectProfile(state).hasBench,
    ],
    (swaps, exerciseOf, hasBench) =>
      Object.fromEntries(
        Object.entries(swaps).filter(
          ([, replacementId]) =>
            hasBench || !exerciseOf(replacementId).needsBench,
        ),
      ),
  );

export function selectEnrollment(state: RootState): Enrollment | null {
  return state.setup.enrollment;
}

export function selectOwnTemplates(state: RootState): Template[] {
  return state.setup.templates;
}

/** The user's templates, then the built-in ones fitted to their language and bench. */
export const selectTemplates: (state: RootState) => Template[] = createSelector(
  [
    selectOwnTemplates,
    selectLanguage,
    (state: RootState) => selectProfile(state).hasBench,
  ],
  (own, language, hasBench) => [
    ...own,
    ...BUILT_IN_WORKOUTS.map(({ id, name, muscleGroup, items }): Template => ({
      id,
      name: name[language],
      muscleGroup,
      source: "builtin",
      plannedFrom: null,
      items: fromCatalogItems(items, hasBench),
    })),
  ],
);

type MinutesOf = (items: readonly TemplateItem[]) => number;

/** How long a workout takes with the user's own rest. */
export const selectMinutesOf: (state: RootState) => MinutesOf = createSelector(
  [selectExerciseOf, (state: RootState) => selectProfile(state).restDefaultSec],
  (exerciseOf, restSec): MinutesOf =>
    (items) =>
      estimateMinutes(items, exerciseOf, restSec),
);
