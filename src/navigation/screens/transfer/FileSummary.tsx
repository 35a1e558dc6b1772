import FileText from "lucide-react-native/icons/file-text";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Divider, Icon, Stat, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import type { LocalDay } from "../../../training/types";

interface FileSummaryProps {
  fileName: string;
  /** One for each workout, oldest first. */
  days: readonly LocalDay[];
  setCount: number;
  exerciseCount: number;
}

export function FileSummary({
  fileName,
  days,
  setCount,
  exerciseCount,
}: FileSummaryProps): ReactElement {
  const { t } = useTranslation(["yourData", "common"]);
  const format = useFormat();
  const dateRange = [...new Set([...days.slice(0, 1), ...days.slice(-1)])]
    .map((day) => format.day(day))
    .join(" – ");
  return (
    <Card testID="file-summary" style={styles.card}>
      <View style={styles.file}>
        <Icon icon={FileText} />
        <View style={styles.words}>
          <Text variant="labelSmall" numberOfLines={2}>
            {fileName}
          </Text>
          {dateRange ? (
            <Text variant="caption" tone="muted">
              {dateRange}
            </Text>
          ) : null}
        </View>
      </View>
      <Divider />
      <View style={styles.stats}>
        <Stat label={t("workouts")} value={format.number(days.length)} />
        {setCount > 0 && (
          <>
            <Stat label={t("common:sets")} value={format.number(setCount)} />
            <Stat label={t("exercises")} value={format.number(exerciseCount)} />
          </>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  file: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1, gap: space.xxs },
  stats: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: space.lg,
  },
});
