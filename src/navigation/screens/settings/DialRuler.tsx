import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, getToneColor, useTheme, type Tone } from "../../../theme";

const HEIGHT = 16;
const TICK_WIDTH = 2;

interface DialRulerProps {
  steps: readonly number[];
  tone: Tone;
}

/** A dial unrolled: a tick for each step, placed and sized by its weight. */
export function DialRuler({ steps, tone }: DialRulerProps): ReactElement {
  const backgroundColor = getToneColor(useTheme().colors, tone);
  const lightest = Math.min(...steps);
  const weightRange = Math.max(...steps) - lightest || 1;
  return (
    <View style={styles.ruler}>
      {steps.map((step) => {
        const share = (step - lightest) / weightRange;
        return (
          <View
            key={step}
            style={[
              styles.tick,
              {
                backgroundColor,
                left: `${share * 100}%`,
                height: HEIGHT * (0.35 + 0.65 * share),
              },
            ]}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  ruler: { height: HEIGHT, marginRight: TICK_WIDTH },
  tick: {
    position: "absolute",
    bottom: 0,
    width: TICK_WIDTH,
    borderRadius: radius.round,
  },
});
