import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, stroke, useTheme } from "../theme";
import { Input, type InputProps } from "./Input";
import { Text } from "./Text";

export interface TextFieldProps extends InputProps {
  label: string;
  hint?: string;
  error?: string | null;
  /** Stands beside the box, as a unit or a button does. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <Text variant="captionStrong" tone="muted">
        {label}
      </Text>
      <View style={styles.line}>
        <Input
          aria-label={label}
          style={[
            styles.input,
            !rest.multiline && styles.single,
            { borderColor: error ? colors.dangerText : colors.input },
            style,
          ]}
          {...rest}
        />
        {trailing}
      </View>
      {error ? (
        <Text role="alert" aria-live="polite" variant="caption" tone="danger">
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

const styles = StyleSheet.create({
  field: { gap: 6 },
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: { flex: 1, borderWidth: stroke.outline },
  single: { minHeight: 50 },
});
