import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SectionHeading } from "../../../components";
import { space } from "../../../theme";

interface SectionProps {
  title: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionHeading title={title} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: space.sm } });
