import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { duration, radius, useTheme } from "../theme";

const RAY_COUNT = 18;
const RAY_INDICES = Array.from({ length: RAY_COUNT }, (_, index) => index);
const RAY_COLORS = ["musclePrimary", "record", "ink"] as const;

interface RayProps {
  index: number;
  distance: number;
  progress: SharedValue<number>;
}

function Ray({ index, distance, progress }: RayProps): ReactElement {
  const { colors } = useTheme();
  const rotate = `${(360 * index) / RAY_COUNT}deg`;
  const rayDistance = index % 2 === 0 ? distance : 0.75 * distance;
  const motion = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.2, 0.85, 1], [0, 1, 1, 0]),
    transform: [
      { rotate },
      { translateY: -rayDistance * progress.get() },
      { scaleY: interpolate(progress.get(), [0, 0.7, 1], [0.4, 1, 0.4]) },
    ],
  }));
  const backgroundColor =
    colors[RAY_COLORS[index % RAY_COLORS.length] ?? "ink"];
  return <Animated.View style={[styles.ray, { backgroundColor }, motion]} />;
}

interface CelebrationProps extends ViewProps {
  /** How far the rays travel from the center, in points. */
  distance?: number;
  /** Read on mount. When false, only the child shows. */
  shouldPlay?: boolean;
}

/** On mount, its child pops and a dial's ticks burst from it. A new `key` replays it. */
export function Celebration({
  distance = 80,
  shouldPlay = true,
  children,
  ...rest
}: CelebrationProps): ReactElement {
  const [isPlaying, setIsPlaying] = useState(!useReducedMotion() && shouldPlay);
  const progress = useSharedValue(isPlaying ? 0 : 1);
  useEffect(() => {
    progress.set(
      withTiming(
        1,
        { duration: duration.celebration, easing: Easing.out(Easing.cubic) },
        () => scheduleOnRN(setIsPlaying, false),
      ),
    );
  }, [progress]);
  const pop = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(progress.get(), [0, 0.5, 0.8, 1], [0.6, 1.12, 1, 1]),
      },
    ],
  }));

  return (
    <View {...rest}>
      {isPlaying && (
        <View
          testID="celebration"
          style={[StyleSheet.absoluteFill, styles.rays]}
        >
          {RAY_INDICES.map((index) => (
            <Ray
              key={index}
              index={index}
              distance={distance}
              progress={progress}
            />
          ))}
        </View>
      )}
      <Animated.View style={pop}>{children}</Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  rays: {
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "none",
  },
  ray: {
    position: "absolute",
    width: 4,
    height: 18,
    borderRadius: radius.round,
  },
});
