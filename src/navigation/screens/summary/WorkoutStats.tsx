import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Stat } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { space } from "../../../theme";
import { getKnownDurationSec } from "../../../training/history/pastWorkouts";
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
  const { t } = useTranslation(["summary", "common"]);
  const format = useFormat();
  const seconds = getKnownDurationSec(workout);
  const { volumeKg, setCount, repCount, holdSec, caloriesEst } = workout;
  // The short form has room for one measure of work.
  const showsReps = repCount > 0 && (!short || volumeKg === 0);
  const showsHoldTime = holdSec > 0 && volumeKg === 0 && (!short || !showsReps);
  return (
    <View style={short ? styles.row : styles.column}>
      {seconds !== null && (
        <Stat label={t("common:duration")} value={format.duration(seconds)} />
      )}
      {volumeKg > 0 && (
        <Stat
          label={t("common:volume")}
          value={format.volumeValue(volumeKg)}
          unit={format.units}
        />
      )}
      {showsHoldTime && (
        <Stat label={t("holdTime")} value={format.clock(holdSec)} />
      )}
      <View style={styles.row}>
        <Stat label={t("common:sets")} value={format.number(setCount)} />
        {showsReps && (
          <Stat label={t("common:reps")} value={format.number(repCount)} />
        )}
      </View>
      {!short && (
        <Stat
          label={t("common:calories")}
          value={format.number(caloriesEst)}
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
