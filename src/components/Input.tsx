import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, TextInput, type TextInputProps } from "react-native";
import {
  MAX_FONT_SCALE,
  radius,
  size,
  space,
  typography,
  useTheme,
  type TextVariant,
} from "../theme";

export interface InputProps extends TextInputProps {
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** The bare box inside `TextField`, `SearchField` and `Stepper`. */
export function Input({
  variant = "body",
  style,
  ...rest
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  return (
    <TextInput
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      placeholderTextColor={colors.muted}
      cursorColor={colors.ink}
      // The default label above the iOS number pad is English in every language.
      inputAccessoryViewButtonLabel={t("done")}
      // On iOS, a multiline input scrolls its parent into view only if it cannot scroll itself.
      scrollEnabled={rest.multiline ? false : undefined}
      style={[
        // A line height pushes an input's text off centre on iOS.
        { ...typography[variant], lineHeight: undefined },
        styles.input,
        rest.multiline && styles.multiline,
        { color: colors.ink, backgroundColor: colors.input },
        style,
      ]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minWidth: size.target,
    minHeight: size.target,
    paddingHorizontal: 14,
    paddingVertical: 0,
    includeFontPadding: false,
    borderRadius: radius.row,
  },
  multiline: {
    minHeight: 96,
    paddingVertical: space.md,
    textAlignVertical: "top",
  },
});
