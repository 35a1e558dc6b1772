import type { ReactElement, ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { radius, space, stroke, useTheme } from "../theme";
import { Icon, type IconShape } from "./Icon";
import { Text } from "./Text";
import { Touchable, type TouchableProps } from "./Touchable";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  selected?: boolean;
  icon?: IconShape;
  trailingIcon?: IconShape;
  /** One of several, a filter of its own, or an action. */
  role?: "radio" | "checkbox" | "button";
}

export function Chip({
  label,
  selected = false,
  icon,
  trailingIcon,
  role = "radio",
  style,
  ...rest
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const tone = selected ? "onInk" : "ink";
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      style={[styles.target, style]}
      {...rest}
    >
      <View
        style={[
          styles.pill,
          selected
            ? { backgroundColor: colors.ink, borderColor: colors.ink }
            : { borderColor: colors.outline },
        ]}
      >
        {icon && <Icon icon={icon} tone={tone} size={15} bold />}
        <Text variant="captionStrong" tone={tone}>
          {label}
        </Text>
        {trailingIcon && (
          <Icon icon={trailingIcon} tone={tone} size={15} bold />
        )}
      </View>
    </Touchable>
  );
}

interface ChipRowProps {
  /** Shows every chip on several lines instead of scrolling. */
  wrap?: boolean;
  children: ReactNode;
}

/** It expects a parent with gutters, and scrolls through them to the edges. */
export function ChipRow({ wrap, children }: ChipRowProps): ReactElement {
  if (wrap) return <View style={styles.wrapped}>{children}</View>;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.scrolled}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: "center" },
  pill: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.round,
    borderWidth: stroke.outline,
  },
  wrapped: { flexDirection: "row", flexWrap: "wrap", columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.gutter },
  scrolled: { gap: space.sm, paddingHorizontal: space.gutter },
});
