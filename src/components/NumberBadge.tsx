import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space, useTheme } from "../theme";
import { Text } from "./Text";

interface NumberBadgeProps {
  value: number;
  inverted?: boolean;
}

export function NumberBadge({
  value,
  inverted,
}: NumberBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.badge,
        { backgroundColor: inverted ? colors.ink : colors.soft },
      ]}
    >
      <Text variant="captionStrong" tone={inverted ? "onInk" : "ink"} tabular>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 28,
    minHeight: 28,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.xs,
    borderRadius: radius.badge,
  },
});
