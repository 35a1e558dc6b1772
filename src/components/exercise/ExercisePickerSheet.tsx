import Plus from "lucide-react-native/icons/plus";
import type { ReactElement, ReactNode } from "react";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectProfile } from "../../store/setup/selectors";
import { Sheet } from "../overlays/Sheet";
import { ExerciseBrowser } from "./ExerciseBrowser";

interface ExercisePickerSheetProps {
  visible: boolean;
  title: string;
  /** The sheet stays until its owner hides it. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
  /** A sheet to present over this one. */
  children?: ReactNode;
}

export function ExercisePickerSheet({
  onPick,
  children,
  ...sheet
}: ExercisePickerSheetProps): ReactElement {
  const { hasBench } = useAppSelector(selectProfile);
  return (
    <Sheet tall padded={false} testID="exercise-picker" {...sheet}>
      <ExerciseBrowser
        startWith={{ noBench: !hasBench }}
        ground="card"
        icon={Plus}
        onPress={onPick}
      />
      {children}
    </Sheet>
  );
}
