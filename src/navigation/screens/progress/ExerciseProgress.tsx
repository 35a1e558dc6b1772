import ChartLine from "lucide-react-native/icons/chart-line";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, Group, Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useExerciseDateRangeQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { useLatestExerciseSessionsQuery } from "../../../store/workout/reads";
import { space } from "../../../theme";
import { addDays } from "../../../training/dates";
import { ExerciseChart } from "./ExerciseChart";
import { ExerciseTiles } from "./ExerciseTiles";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { Section } from "./Section";
import { useChartRange } from "./useChartRange";

interface ExerciseProgressProps {
  exerciseId: string;
  /** Rendered between the chart and the latest sets, if the exercise has history. */
  children?: ReactNode;
}

export function ExerciseProgress({
  exerciseId,
  children,
}: ExerciseProgressProps): ReactElement {
  const { t } = useTranslation("charts");
  const format = useFormat();
  const { loadType } = useAppSelector(selectExerciseGetter)(exerciseId);
  const today = useToday();
  const read = useExerciseDateRangeQuery(exerciseId);
  // An instant after today in every time zone, which is stable between renders.
  const before = Date.parse(addDays(today, 2));
  const sessions = useLatestExerciseSessionsQuery({
    exerciseIds: [exerciseId],
    before,
  }).data?.[exerciseId];
  const trainedRange = read.data;
  const chartRange = useChartRange(trainedRange);

  if (!trainedRange) {
    return (
      <Section title={t("yourProgress")}>
        <ReadFailure of={read} />
        {trainedRange === null && (
          <EmptyState
            icon={ChartLine}
            title={t("noHistory")}
            message={t("noHistoryHint")}
          />
        )}
      </Section>
    );
  }

  const { dateRange } = chartRange;
  return (
    <View testID="exercise-progress" style={styles.column}>
      <Section title={t("yourProgress")}>
        <RangeControl {...chartRange} />
        <ExerciseTiles exerciseId={exerciseId} dateRange={dateRange} />
        <Card style={styles.chart}>
          <ExerciseChart exerciseId={exerciseId} dateRange={dateRange} />
        </Card>
      </Section>
      {children}
      {sessions && (
        <Section title={t("latestSets")}>
          <Group>
            {sessions.map(({ localDay, sets }, index) => (
              <Row
                key={index}
                label={format.sets(sets, loadType)}
                hint={format.day(localDay, "full")}
              />
            ))}
          </Group>
        </Section>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: space.gutter },
  chart: { paddingTop: space.sm, paddingHorizontal: space.gutter },
});
