import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { IconButton, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useFormat } from "../../../hooks/useFormat";
import { reasonFor } from "../../../i18n/reason";
import type { Suggested } from "../../../store/workout/trainer";
import { LIMITED_FONT_SCALE, space } from "../../../theme";

interface PreviewRowProps {
  exercise: Exercise;
  suggestion: Suggested;
  onSwap: () => void;
}

export function PreviewRow({
  exercise,
  suggestion,
  onSwap,
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { targetSets, targetReps, weightKg, advice } = suggestion;
  return (
    <View testID="preview-row" style={styles.row}>
      <Touchable
        style={styles.exercise}
        onPress={() =>
          navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })
        }
      >
        <ExerciseThumbnail exercise={exercise} size={60} />
        <View style={styles.words}>
          <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {exercise.name}
          </Text>
          <Text variant="bodySmall">
            {targetSets} × {targetReps}
            {exercise.perSide && ` ${t("sets:perSide")}`} ·{" "}
            {format.weight(weightKg)}
          </Text>
          <Text
            variant="caption"
            tone={advice === "step_up" ? "live" : "muted"}
          >
            {reasonFor(suggestion, suggestion.lastTime, format)}
          </Text>
        </View>
      </Touchable>
      <IconButton
        icon={ArrowLeftRight}
        variant="plain"
        tone="muted"
        label={t("swapExercise", { name: exercise.name })}
        onPress={onSwap}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  exercise: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: 0,
  },
  words: { flex: 1, gap: 1 },
});
