import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../catalog/types";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectExerciseNote } from "../../store/profile/selectors";
import { saveExerciseNote } from "../../store/profile/thunks";
import { MAX_EXERCISE_NOTE_LENGTH } from "../../training/limits";
import { Button } from "../Button";
import { useAttempt } from "../../hooks/useAttempt";
import { Sheet } from "../overlays/Sheet";
import { TextField } from "../TextField";

interface ExerciseNoteSheetProps {
  exercise: Pick<Exercise, "id" | "name">;
  onClose: () => void;
}

/** Mount it while the note is being edited. Every way of closing it keeps the text. */
export function ExerciseNoteSheet({
  exercise,
  onClose,
}: ExerciseNoteSheetProps): ReactElement {
  const { t } = useTranslation(["sets", "common"]);
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const stored = useAppSelector((state) =>
    selectExerciseNote(state, exercise.id),
  );
  const [note, setNote] = useState(stored);

  async function close(): Promise<void> {
    if (
      note === stored ||
      (await attempt(dispatch(saveExerciseNote(exercise.id, note))))
    )
      onClose();
  }

  return (
    <Sheet
      title={t("noteTitle")}
      subtitle={exercise.name}
      onClose={() => void close()}
      footer={<Button label={t("common:done")} onPress={() => void close()} />}
    >
      <TextField
        autoFocus
        label={t("noteLabel")}
        hint={t("noteHint")}
        placeholder={t("noteExample")}
        maxLength={MAX_EXERCISE_NOTE_LENGTH}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={() => void close()}
      />
    </Sheet>
  );
}
