import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import {
  radius,
  space,
  stroke,
  getToneColor,
  useTheme,
  type Colors,
  type Tone,
} from "../theme";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

type Variant =
  "primary" | "outlined" | "soft" | "plain" | "danger" | "dangerPlain";

const LOOKS: Record<Variant, { tone: Tone; fill?: keyof Colors }> = {
  primary: { tone: "onInk", fill: "ink" },
  outlined: { tone: "ink" },
  soft: { tone: "ink", fill: "soft" },
  plain: { tone: "ink" },
  danger: { tone: "onDanger", fill: "danger" },
  dangerPlain: { tone: "danger" },
};

export interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  variant?: Variant;
  size?: "large" | "medium" | "small";
  icon?: IconShape;
  trailingIcon?: IconShape;
  /** Shows a spinner and takes no taps. */
  busy?: boolean;
  /** Limits the label's font scale in a narrow button. */
  maxFontSizeMultiplier?: number;
}

export function Button({
  label,
  variant = "primary",
  size = "large",
  icon,
  trailingIcon,
  busy,
  disabled,
  maxFontSizeMultiplier,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { tone, fill } = LOOKS[variant];
  const iconSize = size === "large" ? 20 : 18;
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[size],
        fill && { backgroundColor: colors[fill] },
        variant === "outlined" && {
          borderWidth: stroke.outline,
          borderColor: colors.outline,
        },
        style,
      ]}
      {...rest}
    >
      {busy && (
        <ActivityIndicator aria-hidden color={getToneColor(colors, tone)} />
      )}
      {icon && !busy && <Icon icon={icon} tone={tone} size={iconSize} bold />}
      <Text
        variant={size === "large" ? "label" : "labelSmall"}
        tone={tone}
        align="center"
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} tone={tone} size={iconSize} bold />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  large: { minHeight: 54, paddingHorizontal: space.lg },
  medium: { minHeight: 50, paddingHorizontal: space.md },
  small: { paddingHorizontal: space.lg, borderRadius: radius.row },
  label: { flexShrink: 1 },
});
