import type { StaticScreenProps } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  EmptyState,
  IconButton,
  Screen,
  SegmentedControl,
  Text,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useRecapQuery } from "../../../store/history/progressReads";
import { useJournalDateRangeQuery } from "../../../store/history/reads";
import { MINIMAL_FONT_SCALE, space } from "../../../theme";
import { addDays } from "../../../training/dates";
import {
  getComparisonRange,
  getPeriodRange,
  RECAP_PERIODS,
  type RecapPeriod,
} from "../../../training/history/recap";
import type { LocalDay } from "../../../training/types";
import { ReadFailure } from "../progress/ReadFailure";
import { RecapHeadline } from "./RecapHeadline";
import { RecapHighlights } from "./RecapHighlights";
import { RecapMuscles } from "./RecapMuscles";
import { RecapTotals } from "./RecapTotals";
import { StreakCard } from "./StreakCard";

/** The recap of the week or month that contains `day`, and of those around it. */
export function Recap({
  route,
}: StaticScreenProps<{ period: RecapPeriod; day: LocalDay }>): ReactElement {
  const { t } = useTranslation(["recap", "charts"]);
  const format = useFormat();
  const today = useToday();
  const { weekStart } = useServices().device;
  const [{ period, day }, setSelection] = useState(route.params);
  const firstDay = useJournalDateRangeQuery().data?.from ?? today;
  const dateRange = getPeriodRange(period, day, weekStart);
  const query = useRecapQuery({
    dateRange,
    comparisonRange: getComparisonRange(period, dateRange, today),
  });
  const report = query.data;

  return (
    <Screen testID="recap" title={t("title")}>
      <View style={styles.controls}>
        <SegmentedControl
          label={t("charts:range.label")}
          options={RECAP_PERIODS.map((value) => ({
            value,
            label: t(`period.${value}`),
          }))}
          value={period}
          onChange={(value) => setSelection({ period: value, day })}
        />
        <View style={styles.pager}>
          <IconButton
            isRepeatable
            icon={ChevronLeft}
            variant="plain"
            label={t(`previous.${period}`)}
            disabled={dateRange.from <= firstDay}
            onPress={() =>
              setSelection({ period, day: addDays(dateRange.from, -1) })
            }
          />
          <Text
            testID="recap-period"
            variant="label"
            align="center"
            maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
            style={styles.period}
          >
            {period === "month"
              ? format.day(day, "monthYear")
              : format.dayRange(dateRange.from, dateRange.to, today)}
          </Text>
          <IconButton
            isRepeatable
            icon={ChevronRight}
            variant="plain"
            label={t(`next.${period}`)}
            disabled={dateRange.to >= today}
            onPress={() =>
              setSelection({ period, day: addDays(dateRange.to, 1) })
            }
          />
        </View>
      </View>
      <ReadFailure of={query} />
      {report?.totals.workoutCount === 0 && (
        <EmptyState
          icon={CalendarDays}
          title={t("empty")}
          message={t("emptyHint")}
        />
      )}
      {report && !query.isError && report.totals.workoutCount > 0 && (
        <>
          <RecapHeadline report={report} />
          <RecapTotals report={report} />
          <RecapHighlights key={report.dateRange.to} report={report} />
          <RecapMuscles report={report} />
        </>
      )}
      {report && <StreakCard />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: space.xs, marginBottom: -space.md },
  pager: { flexDirection: "row", alignItems: "center" },
  period: { flex: 1 },
});
