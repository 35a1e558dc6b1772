import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import {
  LIMITED_FONT_SCALE,
  MINIMAL_FONT_SCALE,
  radius,
  space,
  useTheme,
} from "../../../theme";
import { getMeasure } from "../../../training/measures";
import {
  EFFORTS,
  getEffort,
  type Effort,
} from "../../../training/progression/effort";
import type { SetToRate } from "../../../training/workout/setsToRate";

interface EffortQuestionProps {
  subject: SetToRate;
  onRate: (effort: Effort) => void;
  onPain: () => void;
}

export function EffortQuestion({
  subject: { item, set, isLast },
  onRate,
  onPain,
}: EffortQuestionProps): ReactElement {
  const { t } = useTranslation(["effort", "sets"]);
  const { colors } = useTheme();
  const { name } = useAppSelector(selectExerciseGetter)(set.exerciseId);
  const { metric } = getMeasure(set);
  const question =
    isLast || item.supersetId !== null
      ? t("exerciseQuestion", { name })
      : t(set.weightKg > 0 ? "weightQuestion" : "setQuestion");

  return (
    <View testID="effort-question">
      <View style={styles.heading}>
        <Text
          variant="labelSmall"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.question}
        >
          {question}
        </Text>
        <Touchable testID="effort-pain" style={styles.pain} onPress={onPain}>
          <Text
            variant="captionStrong"
            tone="muted"
            maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            style={styles.painLabel}
          >
            {t("pain.action")}
          </Text>
        </Touchable>
      </View>
      <View role="radiogroup" aria-label={question} style={styles.answers}>
        {EFFORTS.map((effort) => {
          const isSelected = getEffort(set.rpe) === effort;
          const backgroundColor = isSelected ? colors.ink : colors.soft;
          return (
            <Touchable
              key={effort}
              testID={`effort-${effort}`}
              role="radio"
              aria-checked={isSelected}
              style={[styles.answer, { backgroundColor }]}
              onPress={() => onRate(effort)}
            >
              <Text
                variant="label"
                tone={isSelected ? "onInk" : "ink"}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {t(`sets:effort.${effort}`)}
              </Text>
              <Text
                variant="caption"
                tone={isSelected ? "onInk" : "muted"}
                align="center"
                maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
              >
                {t(`${metric}.${effort}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: "row", alignItems: "center", gap: space.sm },
  question: { flex: 1 },
  pain: { alignItems: "flex-end", justifyContent: "center" },
  painLabel: { textDecorationLine: "underline" },
  answers: { flexDirection: "row", gap: 6 },
  answer: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    paddingVertical: 6,
    borderRadius: radius.button,
  },
});
