import { useState } from "react";
import { useTranslation } from "react-i18next";
import { shallowEqual } from "react-redux";
import type { MuscleGroup } from "../../catalog/types";
import { useServices } from "../../hooks/useServices";
import { useAppSelector } from "../../store/hooks";
import {
  selectExercises,
  selectOwnExercises,
} from "../../store/setup/selectors";
import {
  cuesProblem,
  exerciseNameProblem,
  MAX_CUE_LENGTH,
  MAX_CUES,
  MAX_NAME_LENGTH,
  readCues,
} from "../../training/ownExercises";
import type { OwnExercise } from "../../training/types";
import { tidyName } from "../../utils/text";

interface ExerciseFormValues {
  name: string;
  muscleGroup: MuscleGroup | null;
  cueText: string;
}

export interface ExerciseForm {
  values: ExerciseFormValues;
  /** The translated message to show at each field. */
  errors: Record<keyof ExerciseFormValues, string | null>;
  maxNameLength: number;
  hasChanges: boolean;
  hasValidNameAndGroup: boolean;
  updateValues: (patch: Partial<ExerciseFormValues>) => void;
  /** Reveals `errors`. Returns the exercise to save, or null if a field is invalid. */
  validateValues: () => OwnExercise | null;
}

/** Holds the values and rules for editing `savedExercise`, or for creating one named `initialName`. */
export function useExerciseForm({
  savedExercise,
  initialName = "",
}: {
  savedExercise?: OwnExercise;
  initialName?: string;
}): ExerciseForm {
  const { t } = useTranslation("library");
  const services = useServices();
  const listedExercises = useAppSelector(selectExercises);
  const ownExercises = useAppSelector(selectOwnExercises);

  const [id] = useState(() => savedExercise?.id ?? services.newId());
  const [initialValues] = useState<ExerciseFormValues>({
    name: savedExercise?.name ?? initialName.slice(0, MAX_NAME_LENGTH),
    muscleGroup: savedExercise?.muscleGroup ?? null,
    cueText: savedExercise?.cues.join("\n") ?? "",
  });
  const [values, setValues] = useState(initialValues);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { muscleGroup } = values;
  const name = tidyName(values.name);
  const cues = readCues(values.cueText);
  const nameError = exerciseNameProblem({ id, name }, [
    ...listedExercises,
    ...ownExercises,
  ]);
  const cuesError = cuesProblem(cues);
  const hasValidNameAndGroup = nameError === null && muscleGroup !== null;

  function validateValues(): OwnExercise | null {
    setIsSubmitted(true);
    if (!hasValidNameAndGroup || cuesError) return null;
    const archived = savedExercise?.archived ?? false;
    return { id, name, muscleGroup, cues, archived };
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
    updateValues: (patch) => setValues({ ...values, ...patch }),
    validateValues,
  };
}
