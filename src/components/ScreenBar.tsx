import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  interpolate,
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from "react-native-reanimated";
import { duration, size, space, useTheme } from "../theme";
import { Text } from "./Text";

const COLLAPSED_TITLE_SCALE = 0.625;

interface ScreenBarProps {
  isCollapsed: boolean;
  /** A tab's title. It stays in the bar, and shrinks while the bar is collapsed. */
  largeTitle?: string;
  /** Repeats a title that has scrolled away, while the bar is collapsed. */
  compactTitle?: string;
  leading?: ReactNode;
  center?: ReactNode;
  trailing?: ReactNode;
}

export function ScreenBar({
  isCollapsed,
  largeTitle,
  compactTitle,
  leading,
  center,
  trailing,
}: ScreenBarProps): ReactElement {
  const { colors } = useTheme();
  const progress = useDerivedValue(() =>
    withTiming(Number(isCollapsed), { duration: duration.exit }),
  );
  const fadeIn = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const shrink = useAnimatedStyle(() => ({
    transform: [
      {
        scale: interpolate(progress.get(), [0, 1], [1, COLLAPSED_TITLE_SCALE]),
      },
    ],
  }));

  return (
    <View>
      <View style={styles.bar}>
        {leading}
        <View style={styles.center}>
          {center}
          {largeTitle ? (
            <Animated.View style={[styles.largeTitle, shrink]}>
              <Text role="heading" variant="title">
                {largeTitle}
              </Text>
            </Animated.View>
          ) : null}
          {compactTitle && isCollapsed && !center ? (
            <Animated.View aria-hidden testID="bar-title" style={fadeIn}>
              <Text variant="label" numberOfLines={1}>
                {compactTitle}
              </Text>
            </Animated.View>
          ) : null}
        </View>
        {trailing}
      </View>
      <Animated.View
        style={[styles.divider, { backgroundColor: colors.divider }, fadeIn]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "center",
    gap: space.sm,
    width: "100%",
    maxWidth: size.content,
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm,
  },
  center: { flex: 1, justifyContent: "center", minHeight: size.target },
  largeTitle: { transformOrigin: "left center" },
  divider: {
    position: "absolute",
    left: 0,
    right: 0,
    bottom: 0,
    height: StyleSheet.hairlineWidth,
  },
});
