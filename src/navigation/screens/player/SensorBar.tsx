import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import {
  Icon,
  Text,
  Touchable,
  type IconShape,
  type TouchableProps,
} from "../../../components";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import {
  LIMITED_FONT_SCALE,
  radius,
  space,
  getToneFill,
  useTheme,
  type TintedTone,
} from "../../../theme";

export interface SensorBarProps extends Omit<TouchableProps, "children"> {
  /** "onInk" inverts the bar, for a primary action. */
  tone: TintedTone | "onInk";
  icon: IconShape;
  title: string;
  titleTestID?: string;
  message: string;
  /** Whether the screen reader speaks it when it appears. */
  isAlert?: boolean;
  trailing?: ReactNode;
}

/** A pressable two-line status row, the height of one touch target. */
export function SensorBar({
  tone,
  icon,
  title,
  titleTestID,
  message,
  isAlert,
  trailing,
  ...touchableProps
}: SensorBarProps): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(isAlert ? `${title}. ${message}` : null);
  const isInverted = tone === "onInk";
  const backgroundColor = isInverted ? colors.ink : getToneFill(colors, tone);
  return (
    <Touchable style={[styles.bar, { backgroundColor }]} {...touchableProps}>
      <Icon icon={icon} tone={tone} size={18} bold />
      <View style={styles.text}>
        <Text
          testID={titleTestID}
          variant="captionStrong"
          tone={tone}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {title}
        </Text>
        <Text
          variant="caption"
          tone={isInverted ? "onInk" : "ink"}
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {message}
        </Text>
      </View>
      {trailing}
      <Icon
        icon={ChevronRight}
        tone={isInverted ? "onInk" : "muted"}
        size={16}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingLeft: space.md,
    paddingRight: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.button,
  },
  text: { flex: 1 },
});
