import type { PropsWithChildren, ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { useAnnouncement } from "../hooks/useAnnouncement";
import { Text } from "./Text";

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A control in a form, with its label above and its hint or error below. */
export function Field({
  label,
  hint,
  error,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="labelSmall">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      ) : null}
      {hint && !error ? (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
