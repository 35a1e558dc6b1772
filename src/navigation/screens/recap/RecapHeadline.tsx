import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Text } from "../../../components";
import type { RecapReport } from "../../../db/history/recaps";
import { MINIMAL_FONT_SCALE, space } from "../../../theme";
import { TrainedDays } from "./TrainedDays";
import { usePlannedCount } from "./usePlannedCount";

/** The period's workouts against the plan, and the days on which they fell. */
export function RecapHeadline({
  report: { dateRange, totals, trainedDays },
}: {
  report: RecapReport;
}): ReactElement {
  const { t } = useTranslation(["recap", "common"]);
  const plannedCount = usePlannedCount(dateRange, totals.workoutCount);

  function formatHeadline(done: number): string {
    if (plannedCount === 0) return t("common:workoutCount", { count: done });
    return done > plannedCount
      ? t("beyondPlan", { done, extra: done - plannedCount })
      : t("ofPlanned", { done, count: plannedCount });
  }

  return (
    <Card style={styles.card}>
      <Text
        testID="recap-headline"
        role="heading"
        variant="headlineSmall"
        align="center"
        maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
      >
        {formatHeadline(totals.workoutCount)}
      </Text>
      <TrainedDays dateRange={dateRange} trainedDays={trainedDays} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, paddingVertical: space.gutter },
});
