import ChartLine from "lucide-react-native/icons/chart-line";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, EmptyState, Group, Row, Stat } from "../../../components";
import type { ExerciseOverview } from "../../../db/trends";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useExerciseOverviewQuery } from "../../../store/progress/reads";
import { useLatestOutingsQuery } from "../../../store/workout/reads";
import { radius, space } from "../../../theme";
import {
  openingRange,
  spanOf,
  type ChartRange,
} from "../../../training/trends";
import { ExerciseRecords } from "../records/ExerciseRecords";
import { ExerciseChart } from "./ExerciseChart";
import { RangeControl } from "./RangeControl";
import { ReadFailure } from "./ReadFailure";
import { Section } from "./Section";
import { writeSets } from "./writeSets";

function Tiles({ overview }: { overview: ExerciseOverview }): ReactElement {
  const { t } = useTranslation("charts");
  const format = useFormat();
  const { bestWeightKg, bestOneRepMaxKg, bestReps, workoutCount } = overview;
  const unit = format.units;
  const bests =
    bestWeightKg > 0
      ? [
          {
            label: t("heaviest"),
            value: format.weightValue(bestWeightKg),
            unit,
          },
          {
            label: t("metric.oneRepMax"),
            value: format.volumeValue(bestOneRepMaxKg),
            unit,
          },
        ]
      : [{ label: t("metric.reps"), value: format.number(bestReps) }];
  return (
    <View style={styles.tiles}>
      {[
        ...bests,
        { label: t("workouts"), value: format.number(workoutCount) },
      ].map((stat) => (
        <Card key={stat.label} style={styles.tile}>
          <Stat align="center" {...stat} />
        </Card>
      ))}
    </View>
  );
}

/** The user's history with one exercise. */
export function ExerciseProgress({
  exerciseId,
}: {
  exerciseId: string;
}): ReactElement {
  const { t } = useTranslation("charts");
  const format = useFormat();
  const today = useToday();
  const [chosenRange, setRange] = useState<ChartRange>();
  const read = useExerciseOverviewQuery(exerciseId);
  const outings = useLatestOutingsQuery([exerciseId]).data?.[exerciseId];
  const overview = read.data;

  if (!overview) {
    return (
      <Section title={t("yourProgress")}>
        <ReadFailure of={read} />
        {overview === null && (
          <EmptyState
            icon={ChartLine}
            title={t("noHistory")}
            message={t("noHistoryHint")}
          />
        )}
      </Section>
    );
  }

  const range = chosenRange ?? openingRange(today, overview);
  return (
    <View testID="exercise-progress" style={styles.column}>
      <Section title={t("yourProgress")}>
        <Tiles overview={overview} />
        <RangeControl value={range} onChange={setRange} />
        <Card style={styles.chart}>
          <ExerciseChart
            exerciseId={exerciseId}
            span={spanOf(range, today, overview)}
          />
        </Card>
      </Section>
      <ExerciseRecords exerciseId={exerciseId} />
      {outings && (
        <Section title={t("latestSets")}>
          <Group>
            {outings.map(({ localDay, sets }, index) => (
              <Row
                key={index}
                label={writeSets(sets, format)}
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
  tiles: { flexDirection: "row", gap: space.sm },
  tile: {
    flex: 1,
    borderRadius: radius.tray,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
  chart: { paddingTop: space.sm },
});
