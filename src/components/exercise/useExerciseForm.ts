import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import {
  DEFAULT_EXERCISE_TRAITS,
  type ExerciseTraits,
} from "../../catalog/exercises";
import type { MuscleGroup } from "../../catalog/types";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../store/hooks";
import { selectIsInActiveWorkout } from "../../store/library/selectors";
import {
  selectExercises,
  selectCustomExercises,
} from "../../store/profile/selectors";
import {
  changesMetricOrLoad,
  getCuesError,
  getExerciseNameError,
  MAX_CUE_LENGTH,
  MAX_CUES,
  MAX_NAME_LENGTH,
  readCues,
} from "../../training/profile/customExercises";
import type { CustomExercise } from "../../training/types";
import { normalizeName } from "../../utils/text";

interface ExerciseFormValues extends ExerciseTraits {
  name: string;
  muscleGroup: MuscleGroup | null;
  cueText: string;
}

export interface ExerciseForm {
  values: ExerciseFormValues;
  /** The translated message to show at each field. */
  errors: Record<"name" | "muscleGroup" | "cueText", string | null>;
  maxNameLength: number;
  hasChanges: boolean;
  hasValidNameAndGroup: boolean;
  changesMetricOrLoad: boolean;
  /** Its planned sets depend on the traits, which are locked meanwhile. */
  isInActiveWorkout: boolean;
  updateValues: (patch: Partial<ExerciseFormValues>) => void;
  /** Reveals `errors`. Returns the exercise to save, or null if a field is invalid. */
  validateValues: () => CustomExercise | null;
}

function getTraits({
  metric,
  loadType,
  dumbbells,
  perSide,
}: ExerciseTraits): ExerciseTraits {
  return { metric, loadType, dumbbells, perSide };
}

/** Holds the values and rules for editing `savedExercise`, or for creating one named `initialName`. */
export function useExerciseForm({
  savedExercise,
  initialName = "",
}: {
  savedExercise?: CustomExercise;
  initialName?: string;
}): ExerciseForm {
  const { t } = useTranslation("library");
  const services = useServices();
  const listedExercises = useAppSelector(selectExercises);
  const customExercises = useAppSelector(selectCustomExercises);

  const [id] = useState(() => savedExercise?.id ?? services.newId());
  const isInActiveWorkout = useAppSelector((state) =>
    selectIsInActiveWorkout(state, id),
  );
  const [initialValues] = useState<ExerciseFormValues>({
    ...getTraits(savedExercise ?? DEFAULT_EXERCISE_TRAITS),
    name: savedExercise?.name ?? initialName.slice(0, MAX_NAME_LENGTH),
    muscleGroup: savedExercise?.muscleGroup ?? null,
    cueText: savedExercise?.cues.join("\n") ?? "",
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { muscleGroup } = values;
  const name = normalizeName(values.name);
  const cues = readCues(values.cueText);
  const nameError = getExerciseNameError({ id, name }, [
    ...listedExercises,
    ...customExercises,
  ]);
  const cuesError = getCuesError(cues);
  const hasValidNameAndGroup = nameError === null && muscleGroup !== null;

  function validateValues(): CustomExercise | null {
    setIsSubmitted(true);
    if (!hasValidNameAndGroup || cuesError) return null;
    const archived = savedExercise?.archived ?? false;
    return { ...getTraits(values), id, name, muscleGroup, cues, archived };
  }

  return {
    values,
    errors: {
      name: isSubmitted && nameError ? t(`nameError.${nameError}`) : null,
      muscleGroup:
        isSubmitted && !muscleGroup ? t("editor.groupMissing") : null,
      cueText:
        cuesError &&
        t(`editor.${cuesError}`, {
          cues: MAX_CUES,
          characters: MAX_CUE_LENGTH,
        }),
    },
    // An imported name may exceed MAX_NAME_LENGTH.
    maxNameLength: Math.max(MAX_NAME_LENGTH, initialValues.name.length),
    hasChanges: !shallowEqual(values, initialValues),
    hasValidNameAndGroup,
    changesMetricOrLoad: changesMetricOrLoad(savedExercise, values),
    isInActiveWorkout,
    updateValues: (patch) => setValues({ ...values, ...patch }),
    validateValues,
  };
}
