import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectProfile } from "../../store/profile/selectors";
import { space } from "../../theme";
import { isRestricted } from "../../training/equipment/restrictions";
import { AddCard } from "../AddCard";
import { Sheet, type SheetProps } from "../overlays/Sheet";
import { ExerciseBrowser } from "./ExerciseBrowser";
import { NewExerciseSheet } from "./NewExerciseSheet";
import type { ExerciseSelection } from "./SelectableExerciseRow";

interface ExercisePickerSheetProps extends Pick<
  SheetProps,
  "title" | "subtitle" | "unsaved" | "footer"
> {
  selection?: ExerciseSelection;
  /** Offers to create a custom exercise, which is then passed to `onPick`. */
  canCreate?: boolean;
  /** The sheet stays open until the parent sets `visible` to false. */
  onPick: (exercise: Exercise) => void;
  onClose: () => void;
  /** A sheet to present over this one. */
  children?: ReactNode;
}

export function ExercisePickerSheet({
  visible,
  ...rest
}: ExercisePickerSheetProps & { visible: boolean }): ReactNode {
  return visible && <OpenExercisePickerSheet {...rest} />;
}

function OpenExercisePickerSheet({
  canCreate = true,
  selection,
  onPick,
  children,
  ...sheet
}: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation("library");
  const onlyFitting = isRestricted(useAppSelector(selectProfile));
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);

  function renderCreateCard(query: string): ReactElement {
    return (
      <View style={styles.footer}>
        <AddCard
          label={t("createCustom")}
          onPress={() => setNewExerciseName(query)}
        />
      </View>
    );
  }

  return (
    <Sheet tall padded={false} testID="exercise-picker" {...sheet}>
      <ExerciseBrowser
        startWith={{ onlyFitting }}
        ground="card"
        icon={Plus}
        selection={selection}
        onPress={onPick}
        renderFooter={canCreate ? renderCreateCard : undefined}
      />
      {newExerciseName !== null && (
        <NewExerciseSheet
          initialName={newExerciseName}
          onCreate={(exercise) => {
            setNewExerciseName(null);
            onPick(exercise);
          }}
          onClose={() => setNewExerciseName(null)}
        />
      )}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  footer: { paddingHorizontal: space.gutter, paddingTop: space.md },
});
