import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../catalog/types";
import { useServices } from "../../hooks/useServices";
import { Button } from "../Button";
import { ExercisePickerSheet } from "./ExercisePickerSheet";

interface MultiExercisePickerSheetProps {
  title: string;
  /** Gets the exercises in the order of their selection. */
  onPick: (exercises: Exercise[]) => void;
  onClose: () => void;
}

/** A tap on a row picks that exercise at once, unless a checkbox has begun a selection. */
export function MultiExercisePickerSheet({
  onPick,
  ...sheet
}: MultiExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation("workouts");
  const { haptics } = useServices();
  const [selected, setSelected] = useState<Exercise[]>([]);
  const selectedIds = selected.map(({ id }) => id);
  const isSelecting = selected.length > 0;

  function toggleExercise(exercise: Exercise): void {
    haptics.tick();
    setSelected(
      selectedIds.includes(exercise.id)
        ? selected.filter(({ id }) => id !== exercise.id)
        : [...selected, exercise],
    );
  }

  return (
    <ExercisePickerSheet
      visible
      subtitle={t("picker.hint")}
      unsaved={isSelecting}
      selection={{ ids: selectedIds, onToggle: toggleExercise }}
      footer={
        isSelecting && (
          <Button
            label={t("picker.add", { count: selected.length })}
            onPress={() => onPick(selected)}
          />
        )
      }
      onPick={isSelecting ? toggleExercise : (exercise) => onPick([exercise])}
      {...sheet}
    />
  );
}
