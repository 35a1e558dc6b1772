import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Button, type ButtonProps } from "../../../components";
import { MultiExercisePickerSheet } from "../../../components/exercise/MultiExercisePickerSheet";
import { useWrite } from "../../../hooks/useWrite";
import { addExercises } from "../../../store/workout/planThunks";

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
      {isPicking && (
        <MultiExercisePickerSheet
          title={t("addExercise")}
          onPick={(exercises) => {
            setIsPicking(false);
            void write(addExercises(exercises.map(({ id }) => id)));
          }}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
