import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Stat } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useExerciseOverviewQuery } from "../../../store/progress/reads";
import { radius, space } from "../../../theme";
import type { DaySpan } from "../../../training/trends";
import { ReadFailure } from "./ReadFailure";

interface ExerciseTilesProps {
  exerciseId: string;
  span: DaySpan;
}

/** The exercise's best values and workout count within `span`. */
export function ExerciseTiles({
  exerciseId,
  span,
}: ExerciseTilesProps): ReactElement {
  const { t } = useTranslation("charts");
  const format = useFormat();
  const read = useExerciseOverviewQuery({ exerciseId, ...span });
  if (!read.data) return <ReadFailure of={read} />;

  const { bestWeightKg, bestOneRepMaxKg, bestReps, workoutCount } = read.data;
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
          <Stat align="center" style={styles.stat} {...stat} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: "row", gap: space.sm },
  stat: { flexGrow: 1, justifyContent: "space-between" },
  tile: {
    flex: 1,
    borderRadius: radius.tray,
    paddingHorizontal: space.xs,
    paddingVertical: space.md,
  },
});
