import type { TextStyle } from "react-native";
import type { FONT_FILES } from "./fonts";

export const MAX_FONT_SCALE = 1.5;
/** For display sizes and narrow columns, where a long word would otherwise break. */
export const LIMITED_FONT_SCALE = 1.25;
/** For a column that its longest German word nearly fills on a 360-point screen. */
export const MINIMAL_FONT_SCALE = 1.1;
const MIN_DISPLAY_FONT_SIZE = 20;

/** Each weight is its own family, so `fontWeight` is never set. */
export const fonts = {
  regular: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
  serif: "LibreCaslonText_400Regular",
} as const satisfies Record<string, keyof typeof FONT_FILES>;

function face(
  family: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0,
): TextStyle & { fontSize: number } {
  return { fontFamily: fonts[family], fontSize, lineHeight, letterSpacing };
}

/** Not for prose: Inter's tabular set also widens hyphens and colons. */
export const tabularFigures: Pick<TextStyle, "fontVariant"> = {
  fontVariant: ["tabular-nums"],
};

export const typography = {
  countLarge: { ...face("bold", 160, 168, -6), ...tabularFigures },
  count: { ...face("bold", 112, 120, -5), ...tabularFigures },
  countdown: { ...face("bold", 96, 108, -4), ...tabularFigures },
  clock: { ...face("bold", 72, 80, -3), ...tabularFigures },
  numeral: { ...face("bold", 56, 64, -2.5), ...tabularFigures },
  figure: { ...face("bold", 28, 34, -0.8), ...tabularFigures },
  stat: { ...face("bold", 22, 28, -0.6), ...tabularFigures },
  headline: face("serif", 40, 48, -0.4),
  headlineSmall: face("serif", 32, 39, -0.2),
  title: face("bold", 32, 37, -0.9),
  cardTitle: face("bold", 26, 31, -0.8),
  heading: face("bold", 20, 25, -0.5),
  label: face("semibold", 17, 22, -0.3),
  labelSmall: face("semibold", 15, 20, -0.2),
  row: face("medium", 16, 21, -0.2),
  cueLarge: face("medium", 18, 22, -0.4),
  cueSmall: face("medium", 14, 17, -0.2),
  body: face("regular", 16, 22, -0.15),
  bodySmall: face("regular", 14, 20, -0.1),
  caption: face("medium", 13, 18),
  captionStrong: face("semibold", 13, 18),
  overline: { ...face("semibold", 12, 16, 1.2), textTransform: "uppercase" },
  tiny: face("medium", 11, 14),
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= MIN_DISPLAY_FONT_SIZE
    ? LIMITED_FONT_SCALE
    : MAX_FONT_SCALE;
}

type TextMetrics = Pick<TextStyle, "fontSize" | "lineHeight" | "letterSpacing">;

export function scaleTextMetrics(
  { fontSize, lineHeight, letterSpacing }: TextMetrics,
  scale: number,
): TextMetrics {
  return {
    fontSize: fontSize && fontSize * scale,
    lineHeight: lineHeight && lineHeight * scale,
    letterSpacing: letterSpacing && letterSpacing * scale,
  };
}
