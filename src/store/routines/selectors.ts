import { createSelector } from "@reduxjs/toolkit";
import type { Language, MuscleGroup } from "../../catalog/types";
import { getTranslator } from "../../i18n";
import { createDumbbellItems } from "../../training/routines/dumbbellItems";
import {
  findRoutines,
  type PastWorkout,
  type Routine,
} from "../../training/routines/findRoutines";
import {
  createRoutineItems,
  getNamingGroups,
} from "../../training/routines/routineItems";
import {
  getLeadingGroup,
  type TemplateDraft,
} from "../../training/templates/templateDraft";
import type { Template, TemplateItem } from "../../training/types";
import { findDumbbellVersions } from "../../transfer/matching/dumbbellVersions";
import { toNameKey } from "../../utils/text";
import { selectCanDoExercise } from "../profile/equipment";
import {
  selectCustomExercises,
  selectCustomTemplates,
  selectExerciseGetter,
  selectLanguage,
} from "../profile/selectors";
import type { RootState } from "../types";

export interface RoutineOffer extends TemplateDraft, Pick<Routine, "workouts"> {
  /** The id of the template that it becomes. */
  id: string;
  /** By the exercise id of the item that each would replace. */
  dumbbellItems: ReadonlyMap<string, TemplateItem>;
}

const TEMPLATE_ID_PREFIX = "routine-";

function getTemplateId(workout: PastWorkout): string {
  return TEMPLATE_ID_PREFIX + workout.id;
}

/** The id finds a template that was renamed, and the name finds one from a much earlier import. */
function isSavedAs(offer: RoutineOffer, { id, name }: Template): boolean {
  return (
    offer.workouts.some((workout) => getTemplateId(workout) === id) ||
    (id.startsWith(TEMPLATE_ID_PREFIX) &&
      toNameKey(name) === toNameKey(offer.name))
  );
}

function createName(
  groups: readonly MuscleGroup[],
  language: Language,
): string {
  const t = getTranslator(language, "common");
  const namingGroups = getNamingGroups(groups);
  if (namingGroups.length === 0)
    return groups.some((group) => group === "legs" || group === "full_body")
      ? t("muscleGroup.full_body")
      : getTranslator(language, "routines")("upperBody");
  return namingGroups.map((group) => t(`muscleGroup.${group}`)).join(" + ");
}

/** Appends A, B and so on to the names that occur twice. */
function distinguishNames(offers: readonly RoutineOffer[]): RoutineOffer[] {
  return offers.map((offer) => {
    const duplicates = offers.filter(({ name }) => name === offer.name);
    const letter = String.fromCharCode(
      "A".charCodeAt(0) + duplicates.indexOf(offer),
    );
    return duplicates.length > 1
      ? { ...offer, name: `${offer.name} ${letter}` }
      : offer;
  });
}

const selectRoutines = createSelector(
  [
    (_state: RootState, workouts: readonly PastWorkout[]) => workouts,
    selectCustomExercises,
  ],
  (workouts, customExercises) => {
    const archivedIds = new Set(
      customExercises.filter(({ archived }) => archived).map(({ id }) => id),
    );
    return findRoutines(
      workouts.map((workout) => ({
        ...workout,
        sets: workout.sets.filter((set) => !archivedIds.has(set.exerciseId)),
      })),
    );
  },
);

/** The routines in `workouts` that are not among the user's templates yet. */
export const selectRoutineOffers: (
  state: RootState,
  workouts: readonly PastWorkout[],
) => RoutineOffer[] = createSelector(
  [
    selectRoutines,
    selectExerciseGetter,
    selectCanDoExercise,
    selectCustomTemplates,
    selectLanguage,
  ],
  (routines, getExercise, canDo, templates, language) => {
    const offers = routines.flatMap((routine): RoutineOffer[] => {
      const items = createRoutineItems(routine, getExercise);
      if (items.length === 0) return [];
      const groups = items.map(
        (item) => getExercise(item.exerciseId).muscleGroup,
      );
      return [
        {
          id: getTemplateId(routine.workouts[0]),
          name: routine.name ?? createName(groups, language),
          muscleGroup: getLeadingGroup(groups),
          workouts: routine.workouts,
          items,
          dumbbellItems: createDumbbellItems(
            items,
            (id) => findDumbbellVersions(getExercise(id)),
            canDo,
          ),
        },
      ];
    });
    return distinguishNames(offers).filter(
      (offer) => !templates.some((template) => isSavedAs(offer, template)),
    );
  },
);

/** Returns the dumbbell version of `item`, unless it has none or `keptIds` has its exercise. */
export function getChosenItem(
  { dumbbellItems }: RoutineOffer,
  item: TemplateItem,
  keptIds: readonly string[],
): TemplateItem {
  return keptIds.includes(item.exerciseId)
    ? item
    : (dumbbellItems.get(item.exerciseId) ?? item);
}
