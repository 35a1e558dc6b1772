import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { CircularProgress } from "react-native-circular-progress";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useViewLength } from "../../../hooks/useViewLength";
import { space, useTheme } from "../../../theme";
import type { Plan } from "../../../training/types";
import { useRestSecondsLeft } from "./clocks";

const MAX_DIAMETER = 290;
/** Below this diameter the countdown stands beside the ring, where it can stay large. */
const MIN_ENCLOSING_DIAMETER = 170;
const SMALL_DIAMETER = 72;

/** Fills the Player's remaining height. */
export function RestRing({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation("player");
  const { colors } = useTheme();
  const format = useFormat();
  const secondsLeft = useRestSecondsLeft(plan);
  // Before the rest starts, the hidden ring is drawn as it will first appear.
  const seconds = plan.restDeadline === null ? plan.restSec : secondsLeft;
  const [height, containerProps] = useViewLength("height");
  // The height is 0 while the ring is pre-rendered for the first rest.
  const fittedDiameter =
    height === 0 ? MAX_DIAMETER : Math.min(MAX_DIAMETER, height - space.sm);
  const isEnclosing = fittedDiameter >= MIN_ENCLOSING_DIAMETER;
  const diameter = isEnclosing ? fittedDiameter : SMALL_DIAMETER;

  const countdown = (
    <View style={isEnclosing && styles.enclosed}>
      <Text variant="overline" tone="muted" maxFontSizeMultiplier={1}>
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
    <View style={styles.container} {...containerProps}>
      <View style={[StyleSheet.absoluteFill, styles.row]}>
        <CircularProgress
          size={diameter}
          width={Math.max(8, Math.round(diameter / 24))}
          fill={(100 * seconds) / plan.restSec}
          rotation={0}
          lineCap="round"
          tintColor={colors.ink}
          backgroundColor={colors.divider}
        >
          {() => isEnclosing && countdown}
        </CircularProgress>
        {!isEnclosing && countdown}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, minHeight: 80 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.lg,
  },
  enclosed: { alignItems: "center" },
});
