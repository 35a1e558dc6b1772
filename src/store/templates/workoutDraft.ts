import { findCatalogDay } from "../../catalog/programs";
import { getBundledWorkoutName } from "../../catalog/workouts";
import { readWorkoutWithSets } from "../../db/history/reports";
import type { WorkoutWithSets } from "../../db/history/storedTotals";
import type { Sql } from "../../db/sql";
import { readPlan } from "../../db/workout/plans";
import type { BuildRequest } from "../../training/building/buildWorkout";
import { describeBuiltWorkout } from "../../training/building/templateId";
import type { ProgramDays } from "../../training/fitting/types";
import type { ReasonCode } from "../../training/progression/reasonCodes";
import { getRepeatItems } from "../../training/templates/repeatItems";
import {
  applySavedSwaps,
  type DraftItem,
} from "../../training/templates/savedSwaps";
import type {
  Instant,
  TemplateItem,
  Workout,
  WorkoutSource,
} from "../../training/types";
import { selectUsableSwaps } from "../profile/equipment";
import {
  selectExerciseGetter,
  selectLanguage,
  selectTemplates,
} from "../profile/selectors";
import { selectProgramDays } from "../programs/days";
import { selectRotationTemplate } from "../programs/selectors";
import type { AppThunk, RootState } from "../types";
import { readTrainer, type Suggestion } from "../workout/trainer";
import { selectWorkoutBuilder } from "./building";
import { fitDraft } from "./fitting";

/** A workout before it starts: what the Preview shows and lets the user change. */
export interface WorkoutDraft extends Pick<
  Workout,
  "name" | "muscleGroup" | "templateId" | "programId" | "programDay"
> {
  items: DraftItem[];
  /** What `items` were fitted from. Null if they were not fitted. */
  unfitted: { items: TemplateItem[]; programDays?: ProgramDays } | null;
  /** Its weights are those of an earlier workout. */
  isRepeat: boolean;
  /** The trainer plans less than last time. */
  isEasyDay: boolean;
}

export const EMPTY_WORKOUT_DRAFT: WorkoutDraft = {
  name: null,
  muscleGroup: "full_body",
  templateId: null,
  programId: null,
  programDay: null,
  items: [],
  unfitted: null,
  isRepeat: false,
  isEasyDay: false,
};

/** Null if the program has no such day, as when a rotation has lost its templates. */
export function selectProgramDraft(
  state: RootState,
  programId: string,
  day: number,
): WorkoutDraft | null {
  const catalogDay = findCatalogDay(programId, day);
  if (!catalogDay) {
    const template = selectRotationTemplate(state, { programId, day });
    const draft = template && selectTemplateDraft(state, template.id);
    return draft ? { ...draft, programId, programDay: day } : null;
  }
  const programDays = selectProgramDays(state, programId);
  const draft = {
    ...EMPTY_WORKOUT_DRAFT,
    programId,
    programDay: day,
    isEasyDay: catalogDay.isEasy,
    items: [...(programDays[day - 1] ?? [])],
  };
  return fitDraft(state, draft, programDays);
}

function selectTemplateDraft(
  state: RootState,
  templateId: string,
): WorkoutDraft | null {
  const template = selectTemplates(state).find(({ id }) => id === templateId);
  if (!template) return null;
  const draft = {
    ...EMPTY_WORKOUT_DRAFT,
    name: template.source === "user" ? template.name : null,
    muscleGroup: template.muscleGroup,
    templateId,
    items: template.items,
  };
  return template.source === "builtin"
    ? fitDraft(state, draft)
    : {
        ...draft,
        items: applySavedSwaps(draft.items, selectUsableSwaps(state)),
      };
}

function selectBuiltDraft(
  state: RootState,
  request: BuildRequest,
): WorkoutDraft {
  const { regions, items } = selectWorkoutBuilder(state)(request);
  return fitDraft(state, {
    ...EMPTY_WORKOUT_DRAFT,
    ...describeBuiltWorkout(regions),
    items,
  });
}

export async function readRepeatItems(
  sql: Sql,
  state: RootState,
  { workout, sets }: WorkoutWithSets,
): Promise<TemplateItem[]> {
  const plan = await readPlan(sql, workout.id);
  return getRepeatItems(workout, sets, plan.sets, selectExerciseGetter(state));
}

async function readRepeatDraft(
  sql: Sql,
  state: RootState,
  workoutId: string,
): Promise<WorkoutDraft | null> {
  const source = await readWorkoutWithSets(sql, workoutId);
  if (!source) return null;
  const { workout } = source;
  return {
    ...EMPTY_WORKOUT_DRAFT,
    // A repeat stands outside the program, so a day's title becomes its own name.
    name: workout.programDay
      ? (getBundledWorkoutName(workout, selectLanguage(state)) ?? null)
      : workout.name,
    muscleGroup: workout.muscleGroup,
    templateId: workout.templateId,
    items: await readRepeatItems(sql, state, source),
    isRepeat: true,
  };
}

/** Null if the template or workout no longer exists. */
export function loadWorkoutDraft(
  source: WorkoutSource,
): AppThunk<WorkoutDraft | null> {
  return async (_dispatch, getState, { db }) => {
    switch (source.kind) {
      case "program":
        return selectProgramDraft(getState(), source.programId, source.day);
      case "template":
        return selectTemplateDraft(getState(), source.templateId);
      case "built":
        return selectBuiltDraft(getState(), source);
      case "repeat":
        return db.read((sql) =>
          readRepeatDraft(sql, getState(), source.workoutId),
        );
    }
  };
}

/** A repeat's fixed weights come from history, not from a template. */
const REPEAT_REASON_CODES: Partial<Record<ReasonCode, ReasonCode>> = {
  custom_weight: "repeat",
  nearest_to_custom: "nearest_to_repeat",
};

export async function readSuggestions(
  sql: Sql,
  state: RootState,
  { items, isRepeat, isEasyDay }: WorkoutDraft,
  now: Instant,
): Promise<Suggestion[]> {
  const suggestSets = await readTrainer(
    sql,
    state,
    items.map((item) => item.exerciseId),
    now,
    { isEasyDay },
  );
  return items.map((item) => {
    const suggestion = suggestSets(item);
    const repeatCode = isRepeat && REPEAT_REASON_CODES[suggestion.reasonCode];
    return {
      ...suggestion,
      reasonCode: repeatCode || suggestion.reasonCode,
      originalExerciseId: item.originalItem?.exerciseId,
    };
  });
}

export function loadSuggestions(draft: WorkoutDraft): AppThunk<Suggestion[]> {
  return (_dispatch, getState, { db, services }) =>
    db.read((sql) => readSuggestions(sql, getState(), draft, services.now()));
}
