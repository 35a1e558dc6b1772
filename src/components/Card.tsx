import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { radius, space, stroke, useTheme } from "../theme";
import { Glass } from "./Glass";
import { Touchable } from "./Touchable";

interface CardProps extends ViewProps {
  /** Dashed means "add" or "empty"; on an inverted card, text is `onInk`. */
  variant?: "plain" | "inverted" | "dashed" | "record";
  padded?: boolean;
  onPress?: () => void;
  onPressIn?: () => void;
}

export function Card({
  variant = "plain",
  padded = true,
  onPress,
  onPressIn,
  style,
  children,
  ...rest
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const look = {
    plain: { backgroundColor: colors.card, borderColor: colors.border },
    inverted: { backgroundColor: colors.ink, borderColor: colors.ink },
    dashed: [styles.dashed, { borderColor: colors.outline }],
    record: {
      backgroundColor: colors.card,
      borderColor: colors.record,
      borderWidth: stroke.outline,
    },
  }[variant];
  const cardStyle: ViewProps["style"] = [
    styles.card,
    padded ? styles.padded : styles.clipped,
    look,
    style,
  ];
  return onPress ? (
    <Touchable
      onPress={onPress}
      onPressIn={onPressIn}
      style={cardStyle}
      {...rest}
    >
      {variant !== "dashed" && (
        <Glass
          borderRadius={Number(StyleSheet.flatten(cardStyle).borderRadius)}
          tintColor={variant === "inverted" ? colors.ink : undefined}
        />
      )}
      {children}
    </Touchable>
  ) : (
    <View style={cardStyle} {...rest}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, borderWidth: stroke.hairline },
  padded: { padding: space.lg },
  clipped: { overflow: "hidden" },
  dashed: { borderStyle: "dashed", borderWidth: stroke.outline },
});
