import { useEffect, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from "react-native-reanimated";
import Svg, { Circle, Line, Path } from "react-native-svg";
import { Text } from "../../../components";
import { getTickDegrees } from "../../../components/dialGeometry";
import { useFormat } from "../../../hooks/useFormat";
import { duration, useTheme } from "../../../theme";
import { snapToDial } from "../../../training/equipment/weights";
import type { DialSteps } from "../../../training/types";

const RADIUS = 80;
const KNOB_RADIUS = 63;
const VIEW_BOX = `${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`;
const POINTER = `M-9 ${2 - KNOB_RADIUS}L0 ${-KNOB_RADIUS - 7}L9 ${2 - KNOB_RADIUS}Z`;
const TURN_MS = 1200;
/** A longer weight, such as 22.5, is narrowed to fit the knob at the same height. */
const KNOB_WIDTH_IN_CHARACTERS = 3.5;

/** Returns the angle of the step nearest to `weightKg`, clockwise from the top. */
function getStepDegrees(weightKg: number, steps: DialSteps): number {
  const index = steps.indexOf(snapToDial(weightKg, steps));
  return getTickDegrees(index, steps.length);
}

interface DialDrawingProps {
  steps: DialSteps;
  fromKg: number;
  toKg: number;
}

/** A tick for each of `steps`, and a knob that turns from one weight to the other. */
export function DialDrawing({
  steps,
  fromKg,
  toKg,
}: DialDrawingProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const toDegrees = getStepDegrees(toKg, steps);
  const degrees = useSharedValue(getStepDegrees(fromKg, steps));
  useEffect(
    () =>
      degrees.set(
        withDelay(duration.enter, withTiming(toDegrees, { duration: TURN_MS })),
      ),
    [degrees, toDegrees],
  );
  const rotation = useAnimatedStyle(() => ({
    transform: [{ rotate: `${degrees.get()}deg` }],
  }));
  const value = format.weightValue(toKg);
  const scaleX = Math.min(1, KNOB_WIDTH_IN_CHARACTERS / value.length);

  function renderTick(stepKg: number): ReactElement {
    const tickDegrees = getStepDegrees(stepKg, steps);
    const isTarget = tickDegrees === toDegrees;
    const idleColor = tickDegrees < toDegrees ? colors.ink : colors.faint;
    return (
      <Line
        key={stepKg}
        y1={3 - RADIUS}
        y2={(isTarget ? 6 : 8) - RADIUS}
        stroke={isTarget ? colors.musclePrimary : idleColor}
        strokeWidth={isTarget ? 6 : 2.5}
        strokeLinecap="round"
        transform={`rotate(${tickDegrees})`}
      />
    );
  }

  return (
    <View aria-hidden testID="dial-drawing" style={styles.dial}>
      <Svg viewBox={VIEW_BOX} style={styles.layer}>
        {steps.map(renderTick)}
      </Svg>
      <Animated.View style={[styles.layer, rotation]}>
        <Svg viewBox={VIEW_BOX} style={styles.layer}>
          <Circle r={KNOB_RADIUS} fill={colors.ink} />
          <Path d={POINTER} fill={colors.ink} />
        </Svg>
      </Animated.View>
      <View style={[styles.layer, styles.label]}>
        <Text
          variant="numeral"
          tone="onInk"
          maxFontSizeMultiplier={1}
          style={[styles.value, { transform: [{ scaleX }] }]}
        >
          {value}
        </Text>
        <Text variant="label" tone="mutedOnInk" maxFontSizeMultiplier={1}>
          {format.units}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dial: {
    width: 2 * RADIUS,
    height: RADIUS + KNOB_RADIUS,
    pointerEvents: "none",
  },
  layer: { position: "absolute", width: 2 * RADIUS, height: 2 * RADIUS },
  label: { alignItems: "center", justifyContent: "center" },
  value: {
    marginTop: 16,
    fontVariant: ["proportional-nums"],
  },
});
