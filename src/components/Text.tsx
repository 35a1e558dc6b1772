import type { ReactElement } from "react";
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  getMaxFontScale,
  tabularFigures,
  toneColor,
  typography,
  useTheme,
  type TextVariant,
  type Tone,
} from "../theme";

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  align?: "left" | "center" | "right";
  /** For figures that tick or stand in columns. The numeral variants always are. */
  tabular?: boolean;
}

export function Text({
  variant = "body",
  tone = "ink",
  align,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      style={[
        variantStyles[variant],
        tabular && tabularFigures,
        { color: toneColor(colors, tone), textAlign: align },
        style,
      ]}
      {...rest}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
