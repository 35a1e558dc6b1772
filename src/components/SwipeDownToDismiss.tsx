import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import { duration, radius, useTheme } from "../theme";

/** More than a scroll view's touch slop, so that content which overflows scrolls instead. */
const ACTIVATION_DISTANCE = 24;
const DISMISS_DISTANCE = 120;
/** A flick counts as the distance that it would cover in this time. */
const PROJECTION_SEC = 0.1;

interface SwipeDownToDismissProps {
  onDismiss: () => void;
  children: ReactNode;
}

/** Lets a whole screen follow a downward drag, and dismisses it after a long drag or a flick. */
export function SwipeDownToDismiss({
  onDismiss,
  children,
}: SwipeDownToDismissProps): ReactElement {
  const { colors } = useTheme();
  const offset = useSharedValue(0);
  const pan = Gesture.Pan()
    .activeOffsetY(ACTIVATION_DISTANCE)
    .failOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      const distance = translationY + velocityY * PROJECTION_SEC;
      if (isCompleted && distance > DISMISS_DISTANCE) scheduleOnRN(onDismiss);
      else offset.set(withTiming(0, { duration: duration.exit }));
    });
  const motion = useAnimatedStyle(() => ({
    borderRadius: Math.min(offset.get(), radius.listCard),
    transform: [{ translateY: offset.get() }],
  }));
  return (
    <GestureDetector gesture={pan}>
      <Animated.View style={[styles.fill, { backgroundColor: colors.outline }]}>
        <Animated.View style={[styles.fill, motion]}>{children}</Animated.View>
      </Animated.View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, overflow: "hidden" } });
