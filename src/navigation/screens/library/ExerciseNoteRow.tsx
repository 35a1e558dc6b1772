import StickyNote from "lucide-react-native/icons/sticky-note";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Group, Row } from "../../../components";
import { ExerciseNoteSheet } from "../../../components/workout/ExerciseNoteSheet";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseNote } from "../../../store/profile/selectors";

export function ExerciseNoteRow({
  exercise,
}: {
  exercise: Exercise;
}): ReactElement {
  const { t } = useTranslation("library");
  const note = useAppSelector((state) =>
    selectExerciseNote(state, exercise.id),
  );
  const [isEditing, setIsEditing] = useState(false);
  return (
    <Group>
      <Row
        icon={StickyNote}
        label={note || t("note.add")}
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <ExerciseNoteSheet
          exercise={exercise}
          onClose={() => setIsEditing(false)}
        />
      )}
    </Group>
  );
}
