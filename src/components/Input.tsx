import { startTransition, useRef, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  Platform,
  StyleSheet,
  TextInput,
  type FocusEvent,
  type TextInputProps,
  type TextInputSubmitEditingEvent,
} from "react-native";
import { useTapGuard } from "../hooks/useTapGuard";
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
}

/** The bare box inside `TextField`, `SearchField` and `Stepper`. */
export function Input({
  variant = "body",
  value,
  onChangeText,
  onFocus,
  onSubmitEditing,
  style,
  ...rest
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const tapGuard = useTapGuard();
  const inputRef = useRef<TextInput>(null);

  // In a `Portal`, a new `value` arrives one commit after the keystroke. Without
  // `pendingText` the input would revert for that commit, and lose its caret position.
  const [pendingText, setPendingText] = useState<string | null>(null);

  function handleChangeText(text: string): void {
    setPendingText(text);
    onChangeText?.(text);
    startTransition(() => setPendingText(null));
  }

  function handleFocus(event: FocusEvent): void {
    // On iOS, `selectTextOnFocus` applies only to a focus requested from JavaScript.
    if (rest.selectTextOnFocus && Platform.OS === "ios")
      inputRef.current?.setSelection(0, value?.length ?? 0);
    onFocus?.(event);
  }

  function handleSubmit(event: TextInputSubmitEditingEvent): void {
    // The closing keyboard reveals the controls behind its return key.
    tapGuard.blockScreen();
    onSubmitEditing?.(event);
  }

  return (
    <TextInput
      ref={inputRef}
      value={pendingText ?? value}
      onChangeText={handleChangeText}
      onFocus={handleFocus}
      onSubmitEditing={handleSubmit}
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
