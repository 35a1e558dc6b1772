import { useNavigation } from "@react-navigation/native";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Icon, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { usePeriodTotalsQuery } from "../../../store/history/progressReads";
import { LIMITED_FONT_SCALE, MINIMAL_FONT_SCALE, space } from "../../../theme";
import {
  getPeriodRange,
  RECAP_PERIODS,
  type RecapPeriod,
} from "../../../training/history/recap";
import type { LocalDay } from "../../../training/types";
import { Section } from "../progress/Section";
import { StreakCard } from "./StreakCard";

function RecapLink({
  period,
  day,
}: {
  period: RecapPeriod;
  day: LocalDay;
}): ReactElement {
  const { t } = useTranslation(["recap", "common"]);
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const dateRange = getPeriodRange(period, day, useServices().device.weekStart);
  const totals = usePeriodTotalsQuery(dateRange).data;
  const pastTitle =
    period === "month"
      ? format.day(day, "monthYear")
      : format.dayRange(dateRange.from, dateRange.to, today);
  return (
    <Card
      testID={`open-recap-${period}`}
      onPress={() => navigation.navigate("Recap", { period, day })}
      style={styles.card}
    >
      <View style={styles.fill}>
        <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {dateRange.to < today ? pastTitle : t(`current.${period}`)}
        </Text>
        <Text
          variant="caption"
          tone="muted"
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {totals && t("common:workoutCount", { count: totals.workoutCount })}
        </Text>
      </View>
      <Icon icon={ChevronRight} tone="faint" size={18} />
    </Card>
  );
}

/** Opens the recaps of the latest week and month with a workout, which was on `latestDay`. */
export function RecapLinks({
  latestDay,
}: {
  latestDay: LocalDay;
}): ReactElement {
  const { t } = useTranslation("recap");
  const today = useToday();
  const day = latestDay < today ? latestDay : today;
  return (
    <Section title={t("title")}>
      <View style={styles.links}>
        {RECAP_PERIODS.map((period) => (
          <RecapLink key={period} period={period} day={day} />
        ))}
      </View>
      <StreakCard />
    </Section>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", gap: space.sm },
  card: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    paddingRight: space.sm,
  },
  fill: { flex: 1, gap: space.xxs },
});
