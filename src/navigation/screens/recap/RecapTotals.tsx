import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Divider, Group, Stat } from "../../../components";
import type { RecapReport } from "../../../db/history/recaps";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { space } from "../../../theme";
import type { PeriodTotals } from "../../../training/history/recap";
import { getWorkMetric } from "../../../training/history/trends";
import { ChangeBadge } from "../progress/ChangeBadge";
import { formatWork } from "../progress/wording";

const WORK_LABEL_KEYS = {
  volumeKg: "common:volume",
  repCount: "common:reps",
  holdSec: "summary:holdTime",
} as const;
/** A smaller change would be written as 0%. */
const MIN_SHOWN_CHANGE = 0.005;

/** Time, volume and sets, each against the period before. */
export function RecapTotals({
  report: { totals, comparisonTotals, comparisonRange },
}: {
  report: RecapReport;
}): ReactElement {
  const { t } = useTranslation(["recap", "common", "summary"]);
  const format = useFormat();
  const dates = format.dayRange(
    comparisonRange.from,
    comparisonRange.to,
    useToday(),
  );
  const metric = getWorkMetric([totals]);

  function renderRow(
    field: keyof PeriodTotals,
    label: string,
    value: string,
  ): ReactNode {
    if (totals[field] === 0) return null;
    const change = totals[field] / comparisonTotals[field] - 1;
    const badge =
      Math.abs(change) < MIN_SHOWN_CHANGE ? (
        <Badge label={t("summary:same")} />
      ) : (
        <ChangeBadge by={change} write={format.percent} />
      );
    return (
      <View testID={`recap-${field}`}>
        <Divider inset={space.lg} />
        <View style={styles.row}>
          <Stat label={label} value={value} style={styles.stat} />
          {comparisonTotals[field] > 0 && badge}
        </View>
      </View>
    );
  }

  return (
    <Group
      footnote={
        comparisonTotals.workoutCount > 0 ? t("against", { dates }) : undefined
      }
    >
      {renderRow(
        "durationSec",
        t("common:duration"),
        format.duration(totals.durationSec),
      )}
      {renderRow(
        metric,
        t(WORK_LABEL_KEYS[metric]),
        formatWork(metric, totals[metric], format),
      )}
      {renderRow("setCount", t("common:sets"), format.number(totals.setCount))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  stat: { flex: 1 },
});
