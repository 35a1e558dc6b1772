import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { LIMITED_FONT_SCALE, radius, space, useTheme } from "../theme";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

interface SegmentedControlProps<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.track, { backgroundColor: colors.soft }]}
    >
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View
              // Android loses the radius of a flattened view that gains a background.
              collapsable={false}
              style={[
                styles.segment,
                selected && { backgroundColor: colors.ink },
              ]}
            >
              <Text
                variant="captionStrong"
                align="center"
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
                tone={selected ? "onInk" : "ink"}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const INSET = 3;

const styles = StyleSheet.create({
  track: { flexDirection: "row", borderRadius: radius.row },
  target: { flexGrow: 1, flexShrink: 1, minWidth: 0, padding: INSET },
  segment: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: space.xxs,
    borderRadius: radius.row - INSET,
  },
});
