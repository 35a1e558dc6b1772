import type { ReactElement } from "react";
import { StyleSheet, View, type SwitchProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  withTiming,
} from "react-native-reanimated";

const THUMB_TRAVEL = 20;

/** Only a drawing: a press reaches the row that holds it. */
export function Switch({
  value,
  trackColor,
  thumbColor,
}: SwitchProps): ReactElement {
  const slide = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));
  const backgroundColor =
    (value ? trackColor?.true : trackColor?.false) ?? undefined;
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View
        style={[styles.thumb, { backgroundColor: thumbColor }, slide]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, padding: 2, borderRadius: 16 },
  thumb: {
    width: 27,
    height: 27,
    borderRadius: 14,
    boxShadow: "0 2px 4px #00000030",
  },
});
