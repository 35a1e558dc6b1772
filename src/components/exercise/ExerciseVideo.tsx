import { useIsFocused } from "@react-navigation/native";
import {
  useReducer,
  useState,
  useSyncExternalStore,
  type ReactElement,
} from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { getMuscleIntensity } from "../../catalog/muscles";
import type { Exercise } from "../../catalog/types";
import { useServices } from "../../hooks/useServices";
import { radius, useTheme } from "../../theme";
import { ClipStream } from "./ClipStream";
import { MuscleFigure } from "./MuscleFigure";

interface ExerciseVideoProps {
  exercise: Exercise;
  /** Pauses the clip and keeps its player, while the parent hides it. */
  isHidden?: boolean;
  /** Gives it its size, which nothing inside it changes. */
  style?: StyleProp<ViewStyle>;
}

/** An exercise's looping clip, or its muscles if it has none. */
export function ExerciseVideo({
  exercise,
  isHidden,
  style,
}: ExerciseVideoProps): ReactElement {
  const { colors, scheme } = useTheme();
  const { device } = useServices();
  const isFocused = useIsFocused();
  const inForeground = useSyncExternalStore(
    device.onForegroundChange,
    device.isInForeground,
  );
  const [attempt, retry] = useReducer((count: number) => count + 1, 0);
  const path = exercise.videoPath?.replace("{theme}", scheme);

  return (
    <View
      testID="exercise-video"
      style={[styles.box, { backgroundColor: colors.card }, style]}
    >
      {path ? (
        <ClipStream
          key={`${exercise.id} ${path} ${attempt}`}
          exercise={exercise}
          path={path}
          inView={isFocused && !isHidden && inForeground}
          onRetry={retry}
        />
      ) : (
        <FittedFigure exercise={exercise} />
      )}
    </View>
  );
}

function FittedFigure({ exercise }: { exercise: Exercise }): ReactElement {
  const [side, setSide] = useState(0);
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        setSide(Math.min(layout.width, layout.height))
      }
      style={[StyleSheet.absoluteFill, styles.centred]}
    >
      {side > 0 && (
        <MuscleFigure intensity={getMuscleIntensity([exercise])} width={side} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { overflow: "hidden", borderRadius: radius.card },
  centred: { alignItems: "center", justifyContent: "center" },
});
