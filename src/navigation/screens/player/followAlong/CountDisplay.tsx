import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { Text } from "../../../../components";
import { radius, space, typography, useTheme } from "../../../../theme";
import { usePlayerLayout } from "../usePlayerLayout";

/** Fills once in `lengthMs`, which shows the tempo without sound. */
function BeatBar({ lengthMs }: { lengthMs: number }): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(
    () =>
      progress.set(
        withTiming(1, { duration: lengthMs, easing: Easing.linear }),
      ),
    [progress, lengthMs],
  );
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: progress.get() }],
  }));
  return (
    <View style={[styles.track, { backgroundColor: colors.track }]}>
      <Animated.View
        style={[styles.fill, { backgroundColor: colors.ink }, fillStyle]}
      />
    </View>
  );
}

interface CountDisplayProps {
  heading: string | null;
  value: string | null;
  caption: string;
  /** For a countdown, which must not be taken for the reps. */
  isMuted?: boolean;
  beat?: { index: number; lengthMs: number };
}

/** Every line keeps its height when empty, so that the clip above does not jump. */
export function CountDisplay({
  heading,
  value,
  caption,
  isMuted,
  beat,
}: CountDisplayProps): ReactElement {
  const { isTall } = usePlayerLayout();
  // "10:00" is wider than a phone at the larger size.
  const variant = isTall && (value ?? "").length <= 4 ? "countLarge" : "count";
  const lineProps = {
    align: "center",
    numberOfLines: 1,
    maxFontSizeMultiplier: 1,
  } as const;
  return (
    <View testID="hands-free">
      <Text
        {...lineProps}
        variant="title"
        adjustsFontSizeToFit
        style={styles.heading}
      >
        {heading}
      </Text>
      <Text
        {...lineProps}
        testID="hands-free-count"
        variant={variant}
        tone={isMuted ? "muted" : "ink"}
        style={{ minHeight: typography[variant].lineHeight }}
      >
        {value}
      </Text>
      <Text
        {...lineProps}
        variant="title"
        tone={isMuted ? "ink" : "muted"}
        adjustsFontSizeToFit
      >
        {caption}
      </Text>
      <View style={styles.beat}>
        {beat && <BeatBar key={beat.index} lengthMs={beat.lengthMs} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: typography.title.lineHeight },
  beat: { height: 12, marginVertical: space.sm },
  track: { flex: 1, borderRadius: radius.round, overflow: "hidden" },
  fill: { flex: 1, transformOrigin: "left center" },
});
