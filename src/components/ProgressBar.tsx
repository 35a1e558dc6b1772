import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, getToneColor, useTheme, type Tone } from "../theme";
import { clamp } from "../training/limits";

interface ProgressBarProps extends ViewProps {
  /** What a screen reader calls it. */
  label: string;
  /** From 0 to 1. */
  value: number;
  tone?: Tone;
}

export function ProgressBar({
  label,
  value,
  tone = "ink",
  style,
  ...rest
}: ProgressBarProps): ReactElement {
  const backgroundColor = getToneColor(useTheme().colors, tone);
  const percent = clamp(Math.round(value * 100), { min: 0, max: 100 });
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, style]}
      {...rest}
    >
      <View
        style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]}
      />
      <View style={[styles.bar, { backgroundColor, width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 4, borderRadius: radius.round, overflow: "hidden" },
  track: { opacity: 0.15 },
});
