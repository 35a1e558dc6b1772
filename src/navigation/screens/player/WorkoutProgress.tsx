import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ProgressBar } from "../../../components";
import { selectIsHandsFree } from "../../../store/followAlong/selectors";
import { useAppSelector } from "../../../store/hooks";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { size, space } from "../../../theme";
import { getDoneFraction } from "../../../training/workout/plan";
import { Stopwatch } from "./clocks";
import { PauseOverlay } from "./followAlong/PauseButton";

export function WorkoutProgress(): ReactNode {
  const { t } = useTranslation("player");
  const activeWorkout = useAppSelector(selectActiveWorkout);
  const isHandsFree = useAppSelector(selectIsHandsFree);
  if (!activeWorkout) return null;
  return (
    <>
      <View style={styles.block}>
        <Stopwatch
          activeWorkout={activeWorkout}
          variant="stat"
          align="center"
          maxFontSizeMultiplier={1.2}
        />
        <ProgressBar
          label={t("progress")}
          value={getDoneFraction(activeWorkout)}
          style={styles.bar}
        />
      </View>
      {isHandsFree && (
        <View style={styles.pauseArea}>
          <PauseOverlay />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // One button stands to its left and two to its right.
  block: { gap: space.xs, marginLeft: size.target + space.sm },
  // The overlay is a gutter wider on each side, and must end at the bar's buttons.
  pauseArea: {
    position: "absolute",
    top: -space.sm,
    bottom: -space.sm,
    left: space.gutter - space.sm,
    right: space.gutter - space.sm,
  },
  bar: { width: 88, alignSelf: "center" },
});
