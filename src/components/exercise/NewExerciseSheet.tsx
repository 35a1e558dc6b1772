import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { fromCustomExercise } from "../../catalog/exercises";
import type { Exercise } from "../../catalog/types";
import { useWrite } from "../../hooks/useWrite";
import { saveCustomExercise } from "../../store/library/thunks";
import { Button } from "../Button";
import { Sheet } from "../overlays/Sheet";
import { ExerciseTraitFields } from "./ExerciseTraitFields";
import { NameAndGroupFields } from "./NameAndGroupFields";
import { useExerciseForm } from "./useExerciseForm";

interface NewExerciseSheetProps {
  initialName: string;
  /** Called once the exercise is stored. */
  onCreate: (exercise: Exercise) => void;
  onClose: () => void;
}

/** Creates a custom exercise from inside a sheet, which would cover the ExerciseEditor route. */
export function NewExerciseSheet({
  initialName,
  onCreate,
  onClose,
}: NewExerciseSheetProps): ReactElement {
  const { t } = useTranslation(["library", "common"]);
  const write = useWrite();
  const form = useExerciseForm({ initialName });
  const [isSaving, setIsSaving] = useState(false);

  async function saveExercise(): Promise<void> {
    const exercise = form.validateValues();
    if (!exercise) return;
    setIsSaving(true);
    const isSaved = await write(saveCustomExercise(exercise));
    setIsSaving(false);
    if (isSaved) onCreate(fromCustomExercise(exercise));
  }

  return (
    <Sheet
      testID="new-exercise"
      title={t("editor.new")}
      unsaved={form.hasChanges}
      onClose={onClose}
      footer={
        <Button
          label={t("common:save")}
          busy={isSaving}
          onPress={() => void saveExercise()}
        />
      }
    >
      <NameAndGroupFields form={form} autoFocus={initialName === ""} />
      <ExerciseTraitFields form={form} />
    </Sheet>
  );
}
