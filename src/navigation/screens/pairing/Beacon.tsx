import { useEffect, type ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";
import { Icon, type IconShape } from "../../../components";
import { radius, space, stroke, getToneFill, useTheme } from "../../../theme";
import { clamp } from "../../../training/limits";
import { DumbbellArt } from "./DumbbellArt";

const DIAMETER = { min: 150, max: 260 };
/** The height of the text, a card and the footer at a font scale of 1. */
const CONTENT_HEIGHT = 500;
const RING_SCALES = [1, 0.84];
const CORE_SCALE = 0.68;
const RIPPLE = { duration: 1800, easing: Easing.out(Easing.quad) };

export interface BeaconProps {
  state: "idle" | "searching" | "live";
  icon?: IconShape;
}

/** The dumbbell in rings, which ripple during a search and turn green once it is live. */
export function Beacon({ state, icon }: BeaconProps): ReactElement {
  const { colors } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const diameter = clamp(height - CONTENT_HEIGHT * fontScale, DIAMETER);
  const tone = state === "live" ? "live" : "ink";
  return (
    <View
      aria-hidden
      style={[styles.beacon, { width: diameter, height: diameter }]}
    >
      {RING_SCALES.map((scale, index) => (
        <View
          key={scale}
          style={[
            styles.disc,
            styles.ring,
            {
              borderColor: state === "live" ? colors.live : colors.faint,
              opacity: 0.16 * (index + 1),
              transform: [{ scale }],
            },
          ]}
        />
      ))}
      {state === "searching" && <Ripple />}
      <View
        style={[
          styles.disc,
          styles.core,
          { backgroundColor: getToneFill(colors, tone) },
        ]}
      />
      <View style={styles.art}>
        <DumbbellArt width={diameter * 0.78} isLit={state === "live"} />
      </View>
      {icon && (
        <View
          style={[
            styles.seal,
            { backgroundColor: colors.card, borderColor: colors.outline },
          ]}
        >
          <Icon icon={icon} tone={tone} bold />
        </View>
      )}
    </View>
  );
}

function Ripple(): ReactElement {
  const { colors } = useTheme();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, RIPPLE), -1));
    return () => cancelAnimation(progress);
  }, [progress]);
  const spread = useAnimatedStyle(() => ({
    opacity: 0.6 * (1 - progress.get()),
    transform: [{ scale: CORE_SCALE + (1 - CORE_SCALE) * progress.get() }],
  }));
  return (
    <Animated.View
      style={[styles.disc, styles.ring, { borderColor: colors.ink }, spread]}
    />
  );
}

const styles = StyleSheet.create({
  beacon: {
    alignSelf: "center",
    alignItems: "center",
    justifyContent: "center",
  },
  disc: {
    position: "absolute",
    width: "100%",
    height: "100%",
    borderRadius: radius.round,
  },
  ring: { borderWidth: stroke.outline },
  core: { transform: [{ scale: CORE_SCALE }] },
  art: { transform: [{ rotate: "-24deg" }] },
  seal: {
    position: "absolute",
    right: "11%",
    bottom: "7%",
    padding: space.sm + space.xxs,
    borderRadius: radius.round,
    borderWidth: stroke.hairline,
  },
});
