import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { TextField } from "../TextField";
import { MuscleGroupField } from "./MuscleGroupField";
import type { ExerciseForm } from "./useExerciseForm";

interface NameAndGroupFieldsProps {
  form: ExerciseForm;
  autoFocus: boolean;
}

export function NameAndGroupFields({
  form: { values, errors, maxNameLength, updateValues },
  autoFocus,
}: NameAndGroupFieldsProps): ReactElement {
  const { t } = useTranslation("library");
  return (
    <>
      <TextField
        label={t("name")}
        value={values.name}
        maxLength={maxNameLength}
        autoFocus={autoFocus}
        error={errors.name}
        onChangeText={(name) => updateValues({ name })}
      />
      <MuscleGroupField
        value={values.muscleGroup}
        error={errors.muscleGroup}
        onChange={(muscleGroup) => updateValues({ muscleGroup })}
      />
    </>
  );
}
