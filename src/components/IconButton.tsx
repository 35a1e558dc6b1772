import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { radius, size, stroke, useTheme, type Tone } from "../theme";
import { Glass } from "./Glass";
import { Icon, type IconShape } from "./Icon";
import { Touchable, type TouchableProps } from "./Touchable";

export interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: IconShape;
  /** What a screen reader calls it. */
  label: string;
  variant?: "card" | "soft" | "primary" | "plain";
  tone?: Tone;
}

export function IconButton({
  icon,
  label,
  variant = "card",
  tone,
  style,
  ...rest
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const defaultTone = variant === "primary" ? "onInk" : "ink";
  const variantStyle = {
    card: {
      backgroundColor: colors.card,
      borderColor: colors.border,
      borderWidth: stroke.hairline,
    },
    soft: { backgroundColor: colors.soft },
    primary: { backgroundColor: colors.ink },
    plain: null,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      style={[styles.circle, variantStyle, style]}
      {...rest}
    >
      {variant === "card" && <Glass borderRadius={size.target / 2} />}
      <Icon icon={icon} tone={tone ?? defaultTone} size={21} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  circle: {
    width: size.target,
    height: size.target,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
