import { useNavigation } from "@react-navigation/native";
import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise } from "../../../catalog/types";
import { IconButton, Text, Touchable } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise/ExerciseThumbnail";
import { useFormat } from "../../../hooks/useFormat";
import { formatPlannedSets } from "../../../i18n/plannedSets";
import type { Suggestion } from "../../../store/workout/trainer";
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import { getAmount } from "../../../training/measures";

interface PreviewRowProps {
  exercise: Exercise;
  suggestion: Suggestion;
  /** Null where the list states it for all rows. */
  reason: string | null;
  onSwap: () => void;
}

export function PreviewRow({
  exercise,
  suggestion,
  reason,
  onSwap,
}: PreviewRowProps): ReactElement {
  const { t } = useTranslation(["player", "sets"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { sets, restSec, reasonCode } = suggestion;
  // The row shows today's targets, as the Player will, in place of the ranges.
  const targetSets = sets.map(({ kind, target, weightKg }) => {
    const amount = getAmount(target);
    return {
      kind,
      weightKg,
      range: { metric: target.metric, min: amount, max: amount },
    };
  });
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
          <Text variant="bodySmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {formatPlannedSets(targetSets, exercise, format).join("\n")}
            {restSec !== null &&
              ` · ${t("sets:rest", { length: format.clock(restSec) })}`}
          </Text>
          {reason !== null && (
            <Text
              variant="caption"
              tone={reasonCode === "step_up" ? "live" : "muted"}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {reason}
            </Text>
          )}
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
