import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useConsistencyQuery } from "../../../store/progress/reads";
import { MINIMAL_FONT_SCALE, size, space } from "../../../theme";
import { startOfWeek } from "../../../training/dates";

export function WeekAndStreak(): ReactElement {
  const { t } = useTranslation("summary");
  const format = useFormat();
  const { weekStart } = useServices().device;
  const { data } = useConsistencyQuery(startOfWeek(useToday(), weekStart));
  return (
    <View accessible testID="week-and-streak" style={styles.block}>
      {data && (
        <>
          <Text variant="title">{format.number(data.streakWeeks)}</Text>
          <View style={styles.words}>
            <Text
              variant="captionStrong"
              maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            >
              {t("streak", { count: data.streakWeeks })}
            </Text>
            <Text
              variant="caption"
              tone="muted"
              maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            >
              {t("thisWeek", { count: data.workoutsThisWeek })}
            </Text>
          </View>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: space.sm,
    minHeight: size.target,
  },
  words: { flexShrink: 1 },
});
