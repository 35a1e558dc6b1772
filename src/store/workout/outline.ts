import { challengeDay, workoutName } from "../../catalog/workouts";
import { readPlanItems } from "../../db/plans";
import { readSets } from "../../db/sets";
import type { Sql } from "../../db/sql";
import { readWorkout } from "../../db/workouts";
import { getRepeatItems } from "../../training/repeatItems";
import { applyStandingSwaps, fromCatalogItems } from "../../training/templates";
import type {
  Instant,
  TemplateItem,
  Workout,
  WorkoutSource,
} from "../../training/types";
import {
  selectLanguage,
  selectProfile,
  selectTemplates,
  selectUsableSwaps,
} from "../setup/selectors";
import type { AppThunk, RootState } from "../types";
import { readTrainer, type Suggested } from "./trainer";

/** A workout before it starts: what the Preview shows and lets the user change. */
export interface Outline extends Pick<
  Workout,
  "name" | "muscleGroup" | "templateId" | "challengeDay"
> {
  items: TemplateItem[];
  /** Its weights are those of an earlier workout. */
  isRepeat: boolean;
}

export const EMPTY_OUTLINE: Outline = {
  name: null,
  muscleGroup: "full_body",
  templateId: null,
  challengeDay: null,
  items: [],
  isRepeat: false,
};

export function challengeOutline(state: RootState, day: number): Outline {
  const items = fromCatalogItems(
    challengeDay(day).items,
    selectProfile(state).hasBench,
  );
  return {
    ...EMPTY_OUTLINE,
    challengeDay: day,
    items: applyStandingSwaps(items, selectUsableSwaps(state)),
  };
}

function templateOutline(state: RootState, templateId: string): Outline | null {
  const template = selectTemplates(state).find(({ id }) => id === templateId);
  if (!template) return null;
  return {
    ...EMPTY_OUTLINE,
    name: template.source === "user" ? template.name : null,
    muscleGroup: template.muscleGroup,
    templateId,
    items: applyStandingSwaps(template.items, selectUsableSwaps(state)),
  };
}

async function readRepeatOutline(
  sql: Sql,
  state: RootState,
  workoutId: string,
): Promise<Outline | null> {
  const workout = await readWorkout(sql, workoutId);
  if (!workout) return null;
  return {
    ...EMPTY_OUTLINE,
    // A repeat stands outside the challenge, so a day's title becomes its own name.
    name: workout.challengeDay
      ? (workoutName(workout, selectLanguage(state)) ?? null)
      : workout.name,
    muscleGroup: workout.muscleGroup,
    templateId: workout.templateId,
    items: getRepeatItems(
      workout,
      await readSets(sql, [workoutId]),
      await readPlanItems(sql, workoutId),
    ),
    isRepeat: true,
  };
}

/** Null if the template or workout no longer exists. */
export function loadOutline(source: WorkoutSource): AppThunk<Outline | null> {
  return async (_dispatch, getState, { db }) => {
    switch (source.kind) {
      case "challenge":
        return challengeOutline(getState(), source.day);
      case "template":
        return templateOutline(getState(), source.templateId);
      case "repeat":
        return db.read((sql) =>
          readRepeatOutline(sql, getState(), source.workoutId),
        );
    }
  };
}

export async function readSuggestions(
  sql: Sql,
  state: RootState,
  { items, isRepeat }: Outline,
  now: Instant,
): Promise<Suggested[]> {
  const plan = await readTrainer(
    sql,
    state,
    items.map((item) => item.exerciseId),
    now,
  );
  return items
    .map(plan)
    .map((suggested) =>
      isRepeat && ["own_weight", "nearest_to_own"].includes(suggested.advice)
        ? { ...suggested, advice: "repeat" }
        : suggested,
    );
}

export function loadSuggestions(outline: Outline): AppThunk<Suggested[]> {
  return (_dispatch, getState, { db, services }) =>
    db.read((sql) => readSuggestions(sql, getState(), outline, services.now()));
}
