import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { LIMITED_FONT_SCALE } from "../theme";
import { Text, type TextProps } from "./Text";

interface UnitSuffixProps extends Pick<TextProps, "variant" | "tone"> {
  unit: string;
}

/** A smaller unit, nested in the `Text` of a display-size number. */
export function UnitSuffix({
  unit,
  ...textProps
}: UnitSuffixProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      style={styles.unit}
      {...textProps}
    >{` ${unit}`}</Text>
  );
}

// On Android, a nested text's own `lineHeight` would crop the whole line.
const styles = StyleSheet.create({ unit: { lineHeight: undefined } });
