import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, Text } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import { useFormat } from "../../../hooks/useFormat";
import {
  useExerciseRecordsQuery,
  useExerciseTrendQuery,
} from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space, useTheme } from "../../../theme";
import {
  getChartMetrics,
  type ChartMetric,
  type DateRange,
} from "../../../training/history/trends";
import { fromKg, toKg } from "../../../training/equipment/weights";
import { ChangeBadge } from "./ChangeBadge";
import { ReadFailure } from "./ReadFailure";

/** Anything less would be written as 0. */
const SMALLEST_CHANGE = 0.05;

interface ExerciseChartProps {
  exerciseId: string;
  dateRange: DateRange;
}

export function ExerciseChart({
  exerciseId,
  dateRange,
}: ExerciseChartProps): ReactElement {
  const { t } = useTranslation("charts");
  const { colors } = useTheme();
  const format = useFormat();
  const { loadType } = useAppSelector(selectExerciseGetter)(exerciseId);
  const [chosen, setChosen] = useState<ChartMetric>();
  const records = useExerciseRecordsQuery(exerciseId).data ?? [];
  const metrics = getChartMetrics(records, loadType);
  const metric =
    metrics.find((each) => each === chosen) ?? metrics[0] ?? "weight";
  const read = useExerciseTrendQuery({ exerciseId, metric, ...dateRange });

  const trend = read.data;
  const series = useMemo(
    () =>
      trend && trend.metric !== "reps" && trend.metric !== "seconds"
        ? {
            ...trend,
            points: trend.points.map(({ day, value }) => ({
              day,
              value: fromKg(value, format.units),
            })),
          }
        : trend,
    [trend, format.units],
  );

  function write(value: number): string {
    const valueKg = toKg(value, format.units);
    switch (series?.metric) {
      case "reps":
        return format.measure({ metric: "reps", reps: value });
      case "seconds":
        return format.measure({ metric: "duration", seconds: value });
      case "weight":
      case "assistance":
        return format.weight(valueKg);
      default:
        return format.volume(valueKg);
    }
  }

  const change =
    (series?.points.at(-1)?.value ?? 0) - (series?.points[0]?.value ?? 0);
  return (
    <View style={styles.column}>
      <ChipRow>
        {metrics.map((each) => (
          <Chip
            key={each}
            label={t(`metric.${each}`)}
            selected={each === metric}
            onPress={() => setChosen(each)}
          />
        ))}
      </ChipRow>
      <ReadFailure of={read} />
      {series && (
        <TrendChart
          title={t(`metric.${series.metric}`)}
          series={series}
          color={series.metric === "volume" ? colors.volume : colors.ink}
          read={({ day, value }) => ({
            label: format.day(day),
            value: write(value),
          })}
          aside={
            Math.abs(change) >= SMALLEST_CHANGE && (
              <ChangeBadge
                by={change}
                isImprovement={
                  series.metric === "assistance" ? change < 0 : change > 0
                }
                write={write}
              />
            )
          }
        />
      )}
      {series?.points.length === 1 && (
        <Text variant="caption" tone="muted" align="center">
          {t("singlePoint")}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ column: { gap: space.sm } });
