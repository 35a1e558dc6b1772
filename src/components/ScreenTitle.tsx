import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { size, space } from "../theme";
import { Text } from "./Text";

interface ScreenTitleProps {
  title: string;
  overline?: string;
  subtitle?: string;
}

/** `Screen` draws this itself. A list uses it as a header that scrolls away. */
export function ScreenTitle({
  title,
  overline,
  subtitle,
}: ScreenTitleProps): ReactElement {
  return (
    <View style={styles.block}>
      {overline ? (
        <Text variant="overline" tone="muted">
          {overline}
        </Text>
      ) : null}
      <View style={styles.line}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      {subtitle ? <Text tone="muted">{subtitle}</Text> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs },
  line: {
    flexDirection: "row",
    alignItems: "center",
    minHeight: size.target,
  },
  title: { flex: 1, paddingVertical: space.xxs },
});
