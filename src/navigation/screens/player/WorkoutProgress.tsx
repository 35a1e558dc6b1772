import { useDeferredValue, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../../components";
import { useAppSelector } from "../../../store/hooks";
import { selectLiveWorkout } from "../../../store/workout/selectors";
import { size, space } from "../../../theme";
import { shareDone } from "../../../training/plan";
import { Stopwatch } from "./clocks";

export function WorkoutProgress(): ReactNode {
  const { t } = useTranslation("player");
  const live = useDeferredValue(useAppSelector(selectLiveWorkout));
  if (!live) return null;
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
