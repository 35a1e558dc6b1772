import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import { useFormat } from "../../../hooks/useFormat";
import { space, useTheme } from "../../../theme";
import { fromKg, toKg } from "../../../training/equipment/weights";
import {
  downsamplePoints,
  type DateRange,
} from "../../../training/history/trends";
import type { BodyWeightEntry } from "../../../training/profile/bodyWeight";
import { ChangeBadge } from "../progress/ChangeBadge";

const MIN_SHOWN_CHANGE_KG = 0.05;

interface BodyWeightChartProps extends DateRange {
  /** Oldest first. */
  entries: readonly BodyWeightEntry[];
}

export function BodyWeightChart({
  entries,
  from,
  to,
}: BodyWeightChartProps): ReactElement {
  const { t } = useTranslation("settings");
  const { colors } = useTheme();
  const format = useFormat();
  const { units } = format;
  const series = useMemo(() => {
    const points = entries
      .filter(({ day }) => day >= from)
      .map(({ day, weightKg }) => ({ day, value: fromKg(weightKg, units) }));
    return { from, to, points: downsamplePoints(points) };
  }, [entries, from, to, units]);
  const changeKg =
    (entries.at(-1)?.weightKg ?? 0) - (entries[0]?.weightKg ?? 0);

  return (
    <Card style={styles.card}>
      <TrendChart
        title={t("bodyWeight.label")}
        series={series}
        color={colors.ink}
        read={({ day, value }) => ({
          label: format.day(day),
          value: format.weight(toKg(value, units)),
        })}
        aside={
          Math.abs(changeKg) >= MIN_SHOWN_CHANGE_KG && (
            // The app does not know whether the user means to gain or to lose.
            <ChangeBadge
              by={changeKg}
              isImprovement={false}
              write={format.weight}
            />
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: space.gutter } });
