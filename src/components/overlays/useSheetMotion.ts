import { useEffect } from "react";
import { useWindowDimensions, type ViewStyle } from "react-native";
import { Gesture, type PanGesture } from "react-native-gesture-handler";
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

const DISMISS_DRAG = 80;
const SLIDE = { duration: 220, easing: Easing.out(Easing.exp) };

interface SheetMotion {
  slide: ReturnType<typeof useAnimatedStyle<ViewStyle>>;
  drag: PanGesture;
}

/** Slides a sheet up when it mounts, and lets a drag pull it down. */
export function useSheetMotion(onDismiss: () => void): SheetMotion {
  const offset = useSharedValue(useWindowDimensions().height / 2);
  useEffect(() => offset.set(withTiming(0, SLIDE)), [offset]);

  const drag = Gesture.Pan()
    .activeOffsetY(8)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DRAG) scheduleOnRN(onDismiss);
      // It comes back in any case, because its owner may ask before closing.
      offset.set(withTiming(0));
    });

  const slide = useAnimatedStyle<ViewStyle>(() => ({
    transform: [{ translateY: offset.get() }],
  }));
  return { slide, drag };
}
