import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import type { Units } from "../../../catalog/types";
import { Badge, Card } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useVolumeTrendQuery } from "../../../store/history/reads";
import { space, useTheme } from "../../../theme";
import {
  countElapsedWeeks,
  getWeekBars,
  type DateRange,
  type WorkMetric,
} from "../../../training/history/trends";
import { toKg } from "../../../training/equipment/weights";
import { ReadFailure } from "./ReadFailure";
import { Section } from "./Section";
import { formatWork } from "./wording";

const TITLE_KEYS = {
  volumeKg: "volumePerWeek",
  repCount: "repsPerWeek",
  holdSec: "holdPerWeek",
} as const;

/** Returns how much of `metric` one unit of the axis stands for. Hold time is drawn in minutes. */
function getAxisUnit(metric: WorkMetric, units: Units): number {
  return { volumeKg: toKg(1, units), repCount: 1, holdSec: 60 }[metric];
}

interface VolumeChartProps {
  dateRange: DateRange;
  /** From the journal's first workout to its latest. */
  trained: DateRange;
}

export function VolumeChart({
  dateRange,
  trained,
}: VolumeChartProps): ReactElement {
  const { t } = useTranslation(["charts", "common"]);
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const read = useVolumeTrendQuery(
    getWeekBars(dateRange, useServices().device.weekStart),
  );
  const trend = read.data;
  const series = useMemo(
    () =>
      trend && {
        from: trend.from,
        to: trend.to,
        barDays: trend.weeksPerBar * 7,
        points: (trend.workoutCount > 0 ? trend.bars : []).map(
          ({ day, value }) => ({
            day,
            value: value / getAxisUnit(trend.metric, format.units),
          }),
        ),
      },
    [trend, format.units],
  );

  const title = t(TITLE_KEYS[trend?.metric ?? "volumeKg"]);
  return (
    <Section title={title}>
      <ReadFailure of={read} />
      {trend && series && (
        <Card style={styles.card}>
          <TrendChart
            title={title}
            series={series}
            color={colors.ink}
            read={({ day, value }) => ({
              label:
                trend.weeksPerBar > 1
                  ? t("weeksFrom", {
                      weeks: trend.weeksPerBar,
                      day: format.day(day),
                    })
                  : t("weekOf", { day: format.day(day) }),
              value: formatWork(
                trend.metric,
                value * getAxisUnit(trend.metric, format.units),
                format,
              ),
            })}
            resting={{
              label: t("weeklyAverage"),
              value: formatWork(
                trend.metric,
                trend.total / countElapsedWeeks(trend, trained, today),
                format,
              ),
            }}
            aside={
              <Badge
                label={t("common:workoutCount", { count: trend.workoutCount })}
                style={styles.count}
              />
            }
          />
        </Card>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.gutter },
  count: { alignSelf: "center" },
});
