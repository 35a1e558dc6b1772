import { useEffect, useRef, type ReactElement, type ReactNode } from "react";
import { Platform, StyleSheet, View, type TextInput } from "react-native";
import { space, stroke, useTheme } from "../theme";
import { Field, type FieldProps } from "./Field";
import { Input, type InputProps } from "./Input";

/** Android shows no keyboard for an input that is focused before its modal's window. */
const ANDROID_FOCUS_DELAY_MS = 200;

export interface TextFieldProps extends Omit<InputProps, "ref">, FieldProps {
  /** Stands beside the box, as a unit or a button does. */
  trailing?: ReactNode;
}

export function TextField({
  label,
  hint,
  error,
  trailing,
  autoFocus,
  style,
  ...rest
}: TextFieldProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isFocusDelayed = autoFocus && Platform.OS === "android";
  useEffect(() => {
    if (!isFocusDelayed) return;
    const timer = setTimeout(
      () => inputRef.current?.focus(),
      ANDROID_FOCUS_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isFocusDelayed]);

  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error}>
      <View style={styles.line}>
        <Input
          ref={inputRef}
          aria-label={label}
          autoFocus={autoFocus && !isFocusDelayed}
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
