import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import { useFormat } from "../hooks/useFormat";
import { space } from "../theme";
import { Text } from "./Text";

interface SectionHeadingProps extends ViewProps {
  title: string;
  count?: number;
}

/** Children, such as a "See all" button, go at the end of the line. */
export function SectionHeading({
  title,
  count,
  children,
  style,
  ...rest
}: SectionHeadingProps): ReactElement {
  const format = useFormat();
  return (
    <View style={[styles.line, style]} {...rest}>
      <Text role="heading" variant="overline" tone="muted" style={styles.title}>
        {title}
      </Text>
      {count !== undefined && (
        <Text variant="captionStrong" tone="muted">
          {format.number(count)}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  title: { flex: 1 },
});
