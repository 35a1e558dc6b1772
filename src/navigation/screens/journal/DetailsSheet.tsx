import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, Sheet, TextField } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import {
  correctWorkout,
  type WorkoutCorrection,
} from "../../../store/history/journalThunks";
import { getCorrectedTiming, getWhen } from "../../../training/history/timing";
import { MAX_NAME_LENGTH } from "../../../training/profile/customExercises";
import type { Workout } from "../../../training/types";
import { useTimingError } from "./useTimingError";
import { WhenFields } from "./WhenFields";

interface DetailsSheetProps {
  workout: Workout;
  onClose: () => void;
}

/** Corrects a saved workout's name, start and duration. */
export function DetailsSheet({
  workout,
  onClose,
}: DetailsSheetProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const write = useWrite();
  const getWorkoutName = useWorkoutName();
  const [correction, setCorrection] = useState<WorkoutCorrection>({});
  const { name, ...when } = correction;
  const isRetimed = Object.keys(when).length > 0;
  const error = useTimingError(
    isRetimed ? getCorrectedTiming(workout, when) : null,
  );

  function addCorrection(change: WorkoutCorrection): void {
    setCorrection((current) => ({ ...current, ...change }));
  }

  async function saveCorrection(): Promise<void> {
    if (await write(correctWorkout(workout.id, correction))) onClose();
  }

  return (
    <Sheet
      title={t("editDetails")}
      unsaved={isRetimed || name !== undefined}
      onClose={onClose}
      footer={
        <Button
          label={t("common:save")}
          disabled={error !== null}
          onPress={() => void saveCorrection()}
        />
      }
    >
      <TextField
        label={t("name")}
        value={name ?? getWorkoutName(workout)}
        placeholder={getWorkoutName({ ...workout, name: null })}
        // An imported name can exceed the limit, and must not be truncated.
        maxLength={Math.max(MAX_NAME_LENGTH, workout.name?.length ?? 0)}
        onChangeText={(text) => addCorrection({ name: text })}
      />
      <WhenFields
        when={{ ...getWhen(workout), ...when }}
        error={error}
        onChange={addCorrection}
      />
    </Sheet>
  );
}
