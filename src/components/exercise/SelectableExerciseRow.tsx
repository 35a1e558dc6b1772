import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../catalog/types";
import { radius, space, stroke, useTheme } from "../../theme";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { ExerciseRow, type ExerciseRowProps } from "./ExerciseRow";

const CIRCLE_SIZE = 28;

export interface ExerciseSelection {
  /** In the order of their selection. */
  ids: readonly string[];
  onToggle: (exercise: Exercise) => void;
}

/** A row with a checkbox that shows the exercise's position in the selection. */
export function SelectableExerciseRow({
  exercise,
  selection: { ids, onToggle },
  onPress,
}: ExerciseRowProps & { selection: ExerciseSelection }): ReactElement {
  const { colors } = useTheme();
  const position = ids.indexOf(exercise.id) + 1;
  const isSelected = position > 0;
  return (
    <View testID="selectable-exercise" style={styles.row}>
      <View style={styles.exercise}>
        <ExerciseRow exercise={exercise} icon={null} onPress={onPress} />
      </View>
      <Touchable
        role="checkbox"
        aria-label={exercise.name}
        aria-checked={isSelected}
        onPress={() => onToggle(exercise)}
        style={styles.checkbox}
      >
        <View
          style={[
            styles.circle,
            isSelected
              ? { backgroundColor: colors.ink, borderColor: colors.ink }
              : { borderColor: colors.faint },
          ]}
        >
          {isSelected && (
            <Text
              variant="captionStrong"
              tone="onInk"
              maxFontSizeMultiplier={1}
            >
              {position}
            </Text>
          )}
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  exercise: { flex: 1 },
  checkbox: {
    justifyContent: "center",
    paddingLeft: space.sm,
    paddingRight: space.gutter,
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: stroke.outline,
    borderRadius: radius.round,
  },
});
