import StickyNote from "lucide-react-native/icons/sticky-note";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import type { Exercise } from "../../../catalog/types";
import { Button, Sheet } from "../../../components";
import { ExerciseCautions } from "../../../components/exercise/ExerciseCautions";
import { ExerciseNoteSheet } from "../../../components/workout/ExerciseNoteSheet";
import { Technique } from "../library/Technique";

interface HowToSheetProps {
  exercise: Exercise;
  note: string;
  onClose: () => void;
}

export function HowToSheet({
  exercise,
  note,
  onClose,
}: HowToSheetProps): ReactElement {
  const { t } = useTranslation("player");
  const [isNoting, setIsNoting] = useState(false);
  return (
    <Sheet
      title={exercise.name}
      onClose={onClose}
      footer={
        <Button
          variant="soft"
          size="medium"
          icon={StickyNote}
          label={note || t("addNote")}
          onPress={() => setIsNoting(true)}
        />
      }
    >
      <ExerciseCautions exercise={exercise} />
      <Technique exercise={exercise} />
      {isNoting && (
        <ExerciseNoteSheet
          exercise={exercise}
          onClose={() => setIsNoting(false)}
        />
      )}
    </Sheet>
  );
}
