import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stat } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { knownDurationSec } from "../../../training/pastWorkouts";
import type { Workout } from "../../../training/types";

interface WorkoutStatsProps {
  /** With its end filled in. */
  workout: Workout;
  /** One line, without calories. */
  short?: boolean;
}

export function WorkoutStats({
  workout,
  short,
}: WorkoutStatsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const seconds = knownDurationSec(workout);
  const cell = !short && styles.half;
  return (
    <View style={[styles.stats, short && styles.line]}>
      {seconds !== null && (
        <Stat
          label={t("duration")}
          value={format.duration(seconds)}
          style={cell}
        />
      )}
      <Stat
        label={t("volume")}
        value={format.volumeValue(workout.volumeKg)}
        unit={format.units}
        style={cell}
      />
      <Stat
        label={t("sets")}
        value={format.number(workout.setCount)}
        style={cell}
      />
      {!short && (
        <Stat
          label={t("calories")}
          value={format.number(workout.caloriesEst)}
          unit="kcal"
          style={cell}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stats: { flexDirection: "row", flexWrap: "wrap", rowGap: space.md },
  line: { columnGap: space.xl },
  half: { width: "50%" },
});
