import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stat } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { knownDurationSec } from "../../../training/pastWorkouts";
import type { Workout } from "../../../training/types";

interface WorkoutStatsProps {
  /** `endedAt` must be set. */
  workout: Workout;
  /** A row without calories, instead of a column. */
  short?: boolean;
}

export function WorkoutStats({
  workout,
  short,
}: WorkoutStatsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = knownDurationSec(workout);
  return (
    <View style={short ? styles.row : styles.column}>
      {seconds !== null && (
        <Stat label={t("duration")} value={format.duration(seconds)} />
      )}
      <Stat
        label={t("volume")}
        value={format.volumeValue(workout.volumeKg)}
        unit={format.units}
      />
      <Stat label={t("sets")} value={format.number(workout.setCount)} />
      {!short && (
        <Stat
          label={t("calories")}
          value={format.number(workout.caloriesEst)}
          unit="kcal"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: space.md,
    columnGap: space.xl,
  },
  column: { flex: 1, gap: space.sm },
});
