import type { ReactElement } from "react";
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";
import {
  getMaxFontScale,
  scaleTextMetrics,
  tabularFigures,
  getToneColor,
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
  maxFontSizeMultiplier,
  style,
  ...rest
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const maxFontScale = maxFontSizeMultiplier ?? getMaxFontScale(variant);
  const textStyle: TextProps["style"] = [
    variantStyles[variant],
    tabular && tabularFigures,
    { color: getToneColor(colors, tone), textAlign: align },
    style,
  ];

  // Android applies `maxFontSizeMultiplier` to `fontSize`, but not to `lineHeight`.
  if (Platform.OS === "android" && PixelRatio.getFontScale() > maxFontScale) {
    const metrics = scaleTextMetrics(
      StyleSheet.flatten(textStyle),
      maxFontScale,
    );
    return (
      <NativeText
        allowFontScaling={false}
        style={[textStyle, metrics]}
        {...rest}
      />
    );
  }
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={textStyle}
      {...rest}
    />
  );
}

const variantStyles = StyleSheet.create(typography);
