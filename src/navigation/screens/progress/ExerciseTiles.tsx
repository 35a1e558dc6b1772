import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card, Stat } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useExerciseOverviewQuery } from "../../../store/history/reads";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { radius, space } from "../../../theme";
import type { DateRange } from "../../../training/history/trends";
import { ReadFailure } from "./ReadFailure";

interface ExerciseTilesProps {
  exerciseId: string;
  dateRange: DateRange;
}

/** The exercise's best values and workout count within `dateRange`. */
export function ExerciseTiles({
  exerciseId,
  dateRange,
}: ExerciseTilesProps): ReactElement {
  const { t } = useTranslation("charts");
  const format = useFormat();
  const { loadType } = useAppSelector(selectExerciseGetter)(exerciseId);
  const read = useExerciseOverviewQuery({ exerciseId, ...dateRange });
  if (!read.data) return <ReadFailure of={read} />;

  const {
    bestWeightKg,
    leastWeightKg,
    bestOneRepMaxKg,
    bestReps,
    bestSeconds,
    workoutCount,
  } = read.data;
  const unit = format.units;
  const bests: { label: string; value: string; unit?: string }[] = [];
  if (loadType === "assisted") {
    bests.push({
      label: t("metric.assistance"),
      value: format.weightValue(leastWeightKg),
      unit,
    });
  } else if (bestWeightKg > 0) {
    bests.push({
      label: t("heaviest"),
      value: format.weightValue(bestWeightKg),
      unit,
    });
  }
  if (bestOneRepMaxKg > 0) {
    bests.push({
      label: t("metric.oneRepMax"),
      value: format.volumeValue(bestOneRepMaxKg),
      unit,
    });
  } else if (bestSeconds > 0) {
    bests.push({
      label: t("metric.seconds"),
      value: format.amount({ metric: "duration", seconds: bestSeconds }),
    });
  } else {
    bests.push({ label: t("metric.reps"), value: format.number(bestReps) });
  }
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
