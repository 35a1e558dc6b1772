import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import {
  LIMITED_FONT_SCALE,
  radius,
  space,
  getToneFill,
  useTheme,
  type TintedTone,
} from "../theme";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface BadgeProps extends ViewProps {
  label: string;
  tone?: TintedTone;
  icon?: IconShape;
  /** Marks something that is going on now. */
  dot?: boolean;
}

export function Badge({
  label,
  tone = "ink",
  icon,
  dot,
  style,
  ...rest
}: BadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: getToneFill(colors, tone) },
        style,
      ]}
      {...rest}
    >
      {dot && <View style={[styles.dot, { backgroundColor: colors[tone] }]} />}
      {icon && (
        <Icon
          icon={icon}
          tone={tone}
          size={13}
          filled={tone === "record"}
          bold
        />
      )}
      <Text
        variant="captionStrong"
        tone={tone}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  dot: { width: 6, height: 6, borderRadius: radius.round },
  label: { flexShrink: 1 },
});
