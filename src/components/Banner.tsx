import type { ReactElement } from "react";
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type ViewProps,
} from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import {
  LIMITED_FONT_SCALE,
  radius,
  size,
  space,
  getToneFill,
  useTheme,
  type TintedTone,
} from "../theme";
import { Button, type ButtonProps } from "./Button";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";

interface BannerProps extends ViewProps {
  title?: string;
  message: string;
  tone?: TintedTone;
  /** Whether the screen reader speaks it when it appears. */
  isAlert?: boolean;
  icon?: IconShape;
  action?: ButtonProps;
}

export function Banner({
  title,
  message,
  tone = "ink",
  isAlert = tone === "danger",
  icon,
  action,
  style,
  ...rest
}: BannerProps): ReactElement {
  const { colors } = useTheme();
  const announcement = title ? `${title}. ${message}` : message;
  useAnnouncement(isAlert ? announcement : null);
  // Beside large text, the action leaves a column too narrow for a long word.
  const isStacked = useWindowDimensions().fontScale > LIMITED_FONT_SCALE;
  const button = action && (
    <Button
      variant="plain"
      size="small"
      style={isStacked ? styles.stackedAction : styles.action}
      {...action}
    />
  );
  return (
    <View
      role={isAlert ? "alert" : "status"}
      style={[
        styles.banner,
        { backgroundColor: getToneFill(colors, tone) },
        style,
      ]}
      {...rest}
    >
      {icon && <Icon icon={icon} tone={tone} size={18} />}
      <View style={styles.words}>
        {title ? <Text variant="labelSmall">{title}</Text> : null}
        <Text variant="caption">{message}</Text>
        {isStacked && button}
      </View>
      {!isStacked && button}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: size.target,
    paddingHorizontal: 14,
    borderRadius: radius.button,
  },
  words: { flex: 1, gap: space.xxs, paddingVertical: 10 },
  action: { maxWidth: "40%", paddingHorizontal: 0 },
  stackedAction: { alignSelf: "flex-start", paddingHorizontal: 0 },
});
