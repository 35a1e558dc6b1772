import ChevronRight from "lucide-react-native/icons/chevron-right";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../catalog/types";
import { LIMITED_FONT_SCALE, space } from "../../theme";
import { Icon, type IconShape } from "../Icon";
import { Text } from "../Text";
import { Touchable } from "../Touchable";
import { ExerciseThumbnail } from "./ExerciseThumbnail";

const MUSCLES_SHOWN = 3;

export interface ExerciseRowProps {
  exercise: Exercise;
  /** Shows what a tap does. Null leaves room for a control beside the row. */
  icon?: IconShape | null;
  onPress: (exercise: Exercise) => void;
}

export const ExerciseRow = memo(function ExerciseRow({
  exercise,
  icon = ChevronRight,
  onPress,
}: ExerciseRowProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  const muscles = [...exercise.primaryMuscles, ...exercise.secondaryMuscles]
    .slice(0, MUSCLES_SHOWN)
    .map((muscle) => t(`common:muscle.${muscle}`));
  const tags = [
    t(exercise.bundled ? `common:level.${exercise.level}` : "custom"),
    ...(exercise.loadType === "bodyweight"
      ? [t("common:equipment.bodyweight")]
      : []),
    ...exercise.equipment.map((item) => t(`common:equipment.${item}`)),
  ];
  return (
    <Touchable
      testID="exercise-row"
      onPress={() => onPress(exercise)}
      style={[styles.row, !icon && styles.openEnded]}
    >
      <ExerciseThumbnail exercise={exercise} size={68} />
      <View style={styles.words}>
        <Text variant="label" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          numberOfLines={2}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {muscles.join(", ")}
        </Text>
        <Text
          variant="tiny"
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {tags.join(" · ")}
        </Text>
      </View>
      {icon && <Icon icon={icon} tone="faint" size={18} />}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    paddingHorizontal: space.gutter,
    paddingVertical: 6,
  },
  openEnded: { paddingRight: 0 },
  words: { flex: 1, gap: space.xxs },
});
