import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { radius, space } from "../theme";
import { Card } from "./Card";
import { SectionHeading } from "./SectionHeading";
import { Text } from "./Text";

interface GroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** An inset card of `Row`s. */
export function Group({ title, footnote, children }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {title ? <SectionHeading title={title} style={styles.inset} /> : null}
      <Card padded={false} style={styles.card}>
        <View style={styles.rows}>{children}</View>
      </Card>
      {footnote ? (
        <Text variant="caption" tone="muted" style={styles.inset}>
          {footnote}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.lg },
  card: { borderRadius: radius.tray },
  // Every row draws a line above itself, and this clips the first one's.
  rows: { marginTop: -StyleSheet.hairlineWidth },
});
