import { useNavigation } from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { useToday } from "../../../hooks/useToday";
import { useConsistencyQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectWeeklyGoal } from "../../../store/schedule/selectors";
import { MINIMAL_FONT_SCALE, space } from "../../../theme";

/** Without a streak it shows the date, so that nobody is greeted by a zero. */
function Streak(): ReactNode {
  const { t } = useTranslation("home");
  const format = useFormat();
  const today = useToday();
  const goal = useAppSelector(selectWeeklyGoal);
  const { data } = useConsistencyQuery(useCurrentWeek());
  if (!data) return null;
  const { streakWeeks, workoutsThisWeek: done } = data;
  if (streakWeeks === 0)
    return (
      <Text
        variant="overline"
        tone="muted"
        maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        style={styles.words}
      >
        {format.day(today, "weekdayLong")}
      </Text>
    );

  function describeWeek(): string {
    if (done === 0) return t("newWeek");
    return goal !== null && done <= goal
      ? t("thisWeekOfGoal", { done, goal })
      : t("thisWeek", { count: done });
  }

  return (
    <View accessible testID="week-and-streak" style={styles.row}>
      <Text variant="title">{format.number(streakWeeks)}</Text>
      <View style={styles.words}>
        <Text
          variant="captionStrong"
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {t("streak", { count: streakWeeks })}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {describeWeek()}
        </Text>
      </View>
    </View>
  );
}

export function HomeHeader(): ReactElement {
  const { t } = useTranslation("home");
  const navigation = useNavigation();
  return (
    <View style={styles.row}>
      <View style={styles.fill}>
        <Streak />
      </View>
      <IconButton
        icon={Trophy}
        label={t("records")}
        onPress={() => navigation.navigate("Records")}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  fill: { flex: 1 },
  words: { flexShrink: 1 },
});
