import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Easing, StyleSheet, View } from "react-native";
import { AnimatedCircularProgress } from "react-native-circular-progress";
import { useReducedMotion } from "react-native-reanimated";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useViewLength } from "../../../hooks/useViewLength";
import { space, useTheme } from "../../../theme";
import { SECOND } from "../../../training/dates";
import type { Rest } from "../../../training/types";
import { useRestSecondsLeft } from "./clocks";

const MAX_DIAMETER = 290;
/** Below this diameter the countdown stands beside the ring, where it can stay large. */
const MIN_ENCLOSING_DIAMETER = 188;
const SMALL_DIAMETER = 52;

/** Between the rest length's buttons on a 360-point screen. */
const MAX_FLANKED_DIAMETER = 208;

interface RestRingProps {
  rest: Rest;
  /** It stands in a row, between two buttons. */
  isFlanked?: boolean;
}

/** Fills the Player's remaining height. */
export function RestRing({ rest, isFlanked }: RestRingProps): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const format = useFormat();
  const seconds = useRestSecondsLeft(rest);
  const prefersReducedMotion = useReducedMotion();
  const [height, containerProps] = useViewLength("height");
  const fittedDiameter = Math.min(
    isFlanked ? MAX_FLANKED_DIAMETER : MAX_DIAMETER,
    height - space.sm,
  );
  const isEnclosing = fittedDiameter >= MIN_ENCLOSING_DIAMETER;
  const diameter = isEnclosing ? fittedDiameter : SMALL_DIAMETER;

  const countdown = (
    <View style={isEnclosing && styles.enclosed}>
      <Text
        variant="overline"
        tone="muted"
        maxFontSizeMultiplier={1}
        style={!isEnclosing && styles.tightLabel}
      >
        {t("rest")}
      </Text>
      <Text
        role="timer"
        testID="rest-left"
        variant="numeral"
        maxFontSizeMultiplier={1}
        style={
          isEnclosing && {
            fontSize: diameter * 0.3,
            lineHeight: diameter * 0.34,
            letterSpacing: -diameter / 100,
          }
        }
      >
        {format.clock(seconds)}
      </Text>
    </View>
  );

  return (
    <View
      style={[styles.container, isFlanked && styles.flanked]}
      {...containerProps}
    >
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        <AnimatedCircularProgress
          size={diameter}
          width={Math.max(8, Math.round(diameter / 24))}
          // Each second it sweeps to where it must be when that second ends.
          prefill={(100 * seconds) / rest.lengthSec}
          fill={(100 * Math.max(0, seconds - 1)) / rest.lengthSec}
          duration={prefersReducedMotion ? 0 : SECOND}
          easing={Easing.linear}
          rotation={0}
          lineCap="round"
          tintColor={colors.ink}
          backgroundColor={colors.divider}
        >
          {() => isEnclosing && countdown}
        </AnimatedCircularProgress>
        {!isEnclosing && countdown}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 68 },
  flanked: { flex: 1, alignSelf: "stretch" },
  tightLabel: { marginBottom: -space.sm, marginTop: space.xs },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
  },
  enclosed: { alignItems: "center" },
});
