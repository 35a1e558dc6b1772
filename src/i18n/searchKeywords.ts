import type { ParseKeys } from "i18next";
import { DUMBBELL_WORDS } from "../catalog/names";
import type { Keywords } from "../catalog/search";
import { getSectionKey } from "../catalog/sections";
import type { ExerciseMetadata, Language, Muscle } from "../catalog/types";
import { memoize } from "../utils/memoize";
import { getTranslator } from "./index";

/** Returns a getter of an exercise's search keywords, in `language` and in English. */
export function createKeywordGetter(
  language: Language,
): (exercise: ExerciseMetadata) => Keywords {
  const translators = [
    getTranslator(language, "common"),
    getTranslator("en", "common"),
  ];
  const getLabels = memoize((key: ParseKeys<"common">) =>
    translators.map((t) => t(key)),
  );
  const getMuscleLabels = (muscle: Muscle): string[] =>
    getLabels(`muscle.${muscle}`);

  return (exercise) => ({
    primary: [
      ...exercise.primaryMuscles.flatMap(getMuscleLabels),
      ...getLabels(getSectionKey(exercise)),
    ],
    secondary: [
      ...exercise.secondaryMuscles.flatMap(getMuscleLabels),
      ...(exercise.loadType === "bodyweight"
        ? getLabels("equipment.bodyweight")
        : []),
      ...(exercise.loadType === "dumbbell" ? DUMBBELL_WORDS : []),
    ],
    equipment: exercise.equipment.flatMap((item) =>
      getLabels(`equipment.${item}`),
    ),
  });
}
