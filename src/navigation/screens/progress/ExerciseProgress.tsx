import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, Group, Row } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useExerciseSpanQuery } from "../../../store/progress/reads";
import { useLatestOutingsQuery } from "../../../store/workout/reads";
import { space } from "../../../theme";
import {
  getChartSpan,
  openingRange,
  type ChartRange,
} from "../../../training/trends";
import { ExerciseChart } from "./ExerciseChart";
import { ExerciseTiles } from "./ExerciseTiles";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { Section } from "./Section";
import { formatSets } from "./formatSets";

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
  const today = useToday();
  const [chosenRange, setRange] = useState<ChartRange>();
  const read = useExerciseSpanQuery(exerciseId);
  const outings = useLatestOutingsQuery([exerciseId]).data?.[exerciseId];
  const trainedSpan = read.data;

  if (!trainedSpan) {
    return (
      <Section title={t("yourProgress")}>
        <ReadFailure of={read} />
        {trainedSpan === null && (
          <EmptyState
            icon={ChartLine}
            title={t("noHistory")}
            message={t("noHistoryHint")}
          />
        )}
      </Section>
    );
  }

  const range = chosenRange ?? openingRange(today, trainedSpan);
  const span = getChartSpan(range, today, trainedSpan);
  return (
    <View testID="exercise-progress" style={styles.column}>
      <Section title={t("yourProgress")}>
        <RangeControl value={range} onChange={setRange} />
        <ExerciseTiles exerciseId={exerciseId} span={span} />
        <Card style={styles.chart}>
          <ExerciseChart exerciseId={exerciseId} span={span} />
        </Card>
      </Section>
      {children}
      {outings && (
        <Section title={t("latestSets")}>
          <Group>
            {outings.map(({ localDay, sets }, index) => (
              <Row
                key={index}
                label={formatSets(sets, format)}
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
