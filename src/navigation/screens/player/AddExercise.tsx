import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components";
import { ExercisePickerSheet } from "../../../components/exercise/ExercisePickerSheet";
import { useWrite } from "../../../hooks/useWrite";
import { addExercise } from "../../../store/workout/planThunks";

export function AddExercise({
  variant = "outlined",
}: Pick<ButtonProps, "variant">): ReactElement {
  const { t } = useTranslation("player");
  const write = useWrite();
  const [isPicking, setIsPicking] = useState(false);
  return (
    <>
      <Button
        variant={variant}
        icon={Plus}
        label={t("addExercise")}
        onPress={() => setIsPicking(true)}
      />
      <ExercisePickerSheet
        visible={isPicking}
        title={t("addExercise")}
        onPick={({ id }) => {
          setIsPicking(false);
          void write(addExercise(id));
        }}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
