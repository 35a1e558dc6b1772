import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Badge, Card } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useVolumeTrendQuery } from "../../../store/progress/reads";
import { space, useTheme } from "../../../theme";
import { weekBarsOf, weeksSince, type DaySpan } from "../../../training/trends";
import type { LocalDay } from "../../../training/types";
import { fromKg, toKg } from "../../../training/weights";
import { ReadFailure } from "./ReadFailure";
import { Section } from "./Section";

interface VolumeChartProps {
  span: DaySpan;
  /** The day of the journal's first workout. */
  firstDay: LocalDay;
}

export function VolumeChart({
  span,
  firstDay,
}: VolumeChartProps): ReactElement {
  const { t } = useTranslation(["charts", "common"]);
  const { colors } = useTheme();
  const format = useFormat();
  const read = useVolumeTrendQuery(
    weekBarsOf(span, useServices().device.weekStart),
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
            value: fromKg(value, format.units),
          }),
        ),
      },
    [trend, format.units],
  );

  return (
    <Section title={t("volumePerWeek")}>
      <ReadFailure of={read} />
      {trend && series && (
        <Card style={styles.card}>
          <TrendChart
            title={t("volumePerWeek")}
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
              value: format.volume(toKg(value, format.units)),
            })}
            resting={{
              label: t("weeklyAverage"),
              value: format.volume(
                trend.volumeKg / weeksSince(firstDay, trend),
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
