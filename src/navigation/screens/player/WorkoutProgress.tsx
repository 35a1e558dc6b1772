import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../../components";
import { size, space } from "../../../theme";
import { shareDone } from "../../../training/plan";
import type { LiveWorkout } from "../../../training/types";
import { Stopwatch } from "./clocks";

export function WorkoutProgress({ live }: { live: LiveWorkout }): ReactElement {
  const { t } = useTranslation("player");
  return (
    <View style={styles.block}>
      <Stopwatch
        since={live.workout.startedAt}
        variant="stat"
        align="center"
        maxFontSizeMultiplier={1.2}
      />
      <ProgressBar
        label={t("progress")}
        value={shareDone(live)}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // One button stands to its left and two to its right.
  block: { gap: space.xs, marginLeft: size.target + space.sm },
  bar: { width: 88, alignSelf: "center" },
});
