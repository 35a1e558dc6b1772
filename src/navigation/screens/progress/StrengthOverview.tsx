import TrendingUp from "lucide-react-native/icons/trending-up";
import { useMemo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, Text } from "../../../components";
import { TrendChart } from "../../../components/charts/TrendChart";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { space, useTheme } from "../../../theme";
import {
  getVerdict,
  type StrengthTrend,
} from "../../../training/history/strength";
import type { DateRange } from "../../../training/history/trends";

/** Says in one sentence whether the user got stronger, above the overall trend. */
export function StrengthOverview({
  trend,
}: {
  trend: StrengthTrend & DateRange;
}): ReactElement {
  const { t } = useTranslation("strength");
  const { colors } = useTheme();
  const format = useFormat();
  const today = useToday();
  const series = useMemo(
    () => ({
      from: trend.from,
      to: trend.to,
      isPercent: true,
      points: trend.points.map(({ day, value }) => ({
        day,
        value: 100 * value,
      })),
    }),
    [trend],
  );
  const [first, last] = [trend.points[0], trend.points.at(-1)];
  if (!first || !last) {
    return (
      <EmptyState
        testID="strength"
        icon={TrendingUp}
        title={t("tooEarly")}
        message={t("tooEarlyHint")}
      />
    );
  }

  const verdict = getVerdict(last.value);
  return (
    <View testID="strength" style={styles.column}>
      <View style={styles.sentence}>
        <Text role="heading" variant="headlineSmall">
          {t(`verdict.${verdict}`, {
            percent: format.percent(Math.abs(last.value)),
          })}
        </Text>
        <Text variant="bodySmall" tone="muted">
          {t("basis", { count: trend.liftCount })}
        </Text>
      </View>
      <Card style={styles.card}>
        <TrendChart
          title={t("title")}
          series={series}
          color={verdict === "up" ? colors.live : colors.ink}
          read={({ day, value }) => ({
            label: format.dayRange(first.day, day, today),
            value: format.percentChange(value / 100),
          })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.lg },
  sentence: { gap: space.xs },
  card: { paddingHorizontal: space.gutter },
});
