import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space, stroke, useTheme } from "../theme";
import { Field, type FieldProps } from "./Field";
import { Input, type InputProps } from "./Input";

export interface TextFieldProps extends InputProps, FieldProps {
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
    <Field label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <Input
          aria-label={label}
          style={[
            styles.input,
            !rest.multiline && styles.single,
            { borderColor: error ? colors.dangerText : colors.border },
            style,
          ]}
          {...rest}
        />
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: space.sm },
  input: { flex: 1, borderWidth: stroke.outline },
  single: { minHeight: 50 },
});
