import { useEffect, useState, type ReactElement } from "react";
import { StyleSheet, type LayoutRectangle, type ViewProps } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { duration } from "../theme";

/** iOS does not hit-test a view below an opacity of 0.01. */
const INITIAL_OPACITY = 0.05;

/** Fades in on mounting, while it moves from `fromY` points below its position. */
export function FadeIn({
  fromY = 0,
  style,
  ...rest
}: ViewProps & { fromY?: number }): ReactElement {
  const progress = useSharedValue(useReducedMotion() ? 1 : INITIAL_OPACITY);
  useEffect(
    () => progress.set(withTiming(1, { duration: duration.enter })),
    [progress],
  );
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: fromY * (1 - progress.get()) }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...rest} />;
}

/**
 * When hidden, it gives up its space at once and fades out where it was. If `children`
 * becomes null at the same time, the previous ones stay mounted until the fade ends.
 */
export function FadeOut({
  isHidden,
  style,
  children,
  ...rest
}: ViewProps & { isHidden: boolean }): ReactElement {
  const [frame, setFrame] = useState<LayoutRectangle | null>(null);
  const [hasFaded, setHasFaded] = useState(false);
  const [lastChildren, setLastChildren] = useState(children);
  if (children && children !== lastChildren) setLastChildren(children);
  const prefersReducedMotion = useReducedMotion();
  useEffect(() => {
    if (!isHidden) return;
    const timer = setTimeout(() => setHasFaded(true), duration.exit);
    return () => {
      clearTimeout(timer);
      setHasFaded(false);
    };
  }, [isHidden]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: withTiming(Number(!isHidden), { duration: duration.exit }),
  }));

  const isFading = isHidden && frame && !hasFaded && !prefersReducedMotion;
  const hiddenStyle = isFading
    ? [styles.fading, { top: frame.y, height: frame.height }]
    : styles.removed;
  return (
    <Animated.View
      aria-hidden={isHidden}
      onLayout={({ nativeEvent }) => {
        if (!isHidden) setFrame(nativeEvent.layout);
      }}
      style={[style, isHidden && hiddenStyle, animatedStyle]}
      {...rest}
    >
      {isFading ? lastChildren : children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  fading: { position: "absolute", left: 0, right: 0, pointerEvents: "none" },
  removed: { display: "none" },
});
