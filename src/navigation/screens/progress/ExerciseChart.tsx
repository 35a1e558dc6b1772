import { useMemo, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Chip, ChipRow, Text } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import type { DatedRecord } from "../../../db/reports";
import { useFormat } from "../../../hooks/useFormat";
import {
  useExerciseRecordsQuery,
  useExerciseTrendQuery,
} from "../../../store/progress/reads";
import { space, useTheme } from "../../../theme";
import type { DaySpan, Metric } from "../../../training/trends";
import { fromKg, toKg } from "../../../training/weights";
import { ChangeBadge } from "./ChangeBadge";
import { ReadFailure } from "./ReadFailure";

/** Anything less would be written as 0. */
const SMALLEST_CHANGE = 0.05;

/** Reps are charted for an exercise that was done unloaded, where weight says nothing. */
function metricsFor(records: readonly DatedRecord[]): [Metric, ...Metric[]] {
  const unloaded = records.filter(({ weightKey }) => weightKey === 0).length;
  if (unloaded === 0) return ["weight", "oneRepMax", "volume"];
  return unloaded === records.length
    ? ["reps"]
    : ["weight", "oneRepMax", "volume", "reps"];
}

interface ExerciseChartProps {
  exerciseId: string;
  span: DaySpan;
}

export function ExerciseChart({
  exerciseId,
  span,
}: ExerciseChartProps): ReactElement {
  const { t } = useTranslation(["charts", "common"]);
  const { colors } = useTheme();
  const format = useFormat();
  const [chosen, setChosen] = useState<Metric>("weight");
  const metrics = metricsFor(useExerciseRecordsQuery(exerciseId).data ?? []);
  const metric = metrics.includes(chosen) ? chosen : metrics[0];
  const read = useExerciseTrendQuery({ exerciseId, metric, ...span });

  const trend = read.data;
  const series = useMemo(
    () =>
      trend && trend.metric !== "reps"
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
    if (series?.metric === "reps")
      return t("common:repCount", { count: value });
    const kg = toKg(value, format.units);
    return series?.metric === "weight" ? format.weight(kg) : format.volume(kg);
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
              <ChangeBadge by={change} write={write} />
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
