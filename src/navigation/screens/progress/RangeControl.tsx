import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { MINIMAL_FONT_SCALE, radius, useTheme } from "../../../theme";
import { CHART_RANGES } from "../../../training/history/trends";
import type { ChartRangeState } from "./useChartRange";

/** Chooses the period of every figure below it, and names its first day. */
export function RangeControl({
  range,
  dateRange,
  setRange,
}: ChartRangeState): ReactElement {
  const { t } = useTranslation("charts");
  const { colors } = useTheme();
  const format = useFormat();
  const isEarlierYear = dateRange.from.slice(0, 4) < useToday().slice(0, 4);
  const dayStyle =
    range === "1y" || (range === "all" && isEarlierYear) ? "medium" : "short";
  return (
    <View style={styles.line}>
      <Text
        variant="caption"
        tone="muted"
        maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        style={styles.since}
      >
        {t("since", { day: format.day(dateRange.from, dayStyle) })}
      </Text>
      <View role="radiogroup" aria-label={t("range.label")} style={styles.line}>
        {CHART_RANGES.map((option) => (
          <Touchable
            key={option}
            role="radio"
            aria-checked={option === range}
            onPress={() => setRange(option)}
            style={styles.target}
          >
            <View
              collapsable={false}
              style={[
                styles.pill,
                option === range && { backgroundColor: colors.track },
              ]}
            >
              <Text
                variant="captionStrong"
                tone={option === range ? "ink" : "muted"}
                align="center"
                maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
              >
                {t(`range.${option}`)}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center" },
  since: { flex: 1 },
  target: { justifyContent: "center" },
  pill: { padding: 6, borderRadius: radius.round },
});
