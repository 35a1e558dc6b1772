import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import type { Exercise } from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectProfile } from "../../store/setup/selectors";
import { space } from "../../theme";
import { AddCard } from "../AddCard";
import { Sheet } from "../overlays/Sheet";
import { ExerciseBrowser } from "./ExerciseBrowser";
import { NewExerciseSheet } from "./NewExerciseSheet";

interface ExercisePickerSheetProps {
  title: string;
  /** Offers to create an own exercise, which is then passed to `onPick`. */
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
  onPick,
  children,
  ...sheet
}: ExercisePickerSheetProps): ReactElement {
  const { t } = useTranslation("library");
  const { hasBench } = useAppSelector(selectProfile);
  const [newExerciseName, setNewExerciseName] = useState<string | null>(null);

  function openNewExerciseSheet(name: string): void {
    // On iOS the search field would keep the focus under the nested sheet.
    Keyboard.dismiss();
    setNewExerciseName(name);
  }

  function renderCreateCard(query: string): ReactElement {
    return (
      <View style={styles.footer}>
        <AddCard
          label={t("createOwn")}
          onPress={() => openNewExerciseSheet(query)}
        />
      </View>
    );
  }

  return (
    <Sheet tall padded={false} testID="exercise-picker" {...sheet}>
      <ExerciseBrowser
        startWith={{ noBench: !hasBench }}
        ground="card"
        icon={Plus}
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
