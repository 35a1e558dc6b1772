import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Card, Divider, Stat } from "../../../components";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { useFormat } from "../../../hooks/useFormat";
import { useLongestStreakQuery } from "../../../store/history/progressReads";
import { useConsistencyQuery } from "../../../store/history/reads";
import { space } from "../../../theme";

export function StreakCard(): ReactNode {
  const { t } = useTranslation("recap");
  const format = useFormat();
  const currentWeek = useCurrentWeek();
  const streak = useConsistencyQuery(currentWeek).data?.streakWeeks;
  const longestStreak = useLongestStreakQuery(currentWeek).data;
  if (streak === undefined || longestStreak === undefined) return null;

  function renderStat(label: string, count: number): ReactElement {
    return (
      <Stat
        label={label}
        value={format.number(count)}
        unit={t("weeks", { count })}
        style={styles.stat}
      />
    );
  }

  return (
    <Card testID="streaks" style={styles.card}>
      {renderStat(t("streak"), streak)}
      <Divider vertical />
      {renderStat(t("longestStreak"), longestStreak)}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", gap: space.gutter },
  stat: { flex: 1 },
});
