import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useServices } from "../hooks/useServices";
import { LIMITED_FONT_SCALE, radius, space } from "../theme";
import { readTypedNumber } from "../training/typedNumber";
import { IconButton } from "./IconButton";
import { Input } from "./Input";
import { Text } from "./Text";

export interface StepperProps {
  /** Shown, and the input's accessible name. */
  label: string;
  unit?: string;
  hint?: string;
  decreaseLabel?: string;
  increaseLabel?: string;
  size?: "large" | "compact";
  value: number;
  /** The value as it is shown. */
  text: string;
  /** Where − and + lead. Undefined disables the button. */
  below: number | undefined;
  above: number | undefined;
  /** Turns a typed number into an allowed value. */
  fromTyped: (typed: number) => number;
  /** Follows each keystroke too, so the caller can act with the keypad open. */
  onChange?: (value: number) => void;
  /** A new value drops half-typed text and closes the keypad. */
  inputKey?: string;
  disabled?: boolean;
  testID?: string;
}

interface Draft {
  text: string;
  value: number;
  /** What empty or unreadable text falls back to. */
  earlier: number;
  inputKey: string | undefined;
}

export function Stepper({
  label,
  unit,
  hint,
  decreaseLabel,
  increaseLabel,
  size = "compact",
  value,
  text,
  below,
  above,
  fromTyped,
  onChange,
  inputKey,
  disabled,
  testID,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const [draft, setDraft] = useState<Draft | null>(null);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    // An external change to `value`, such as a sensor rep, replaces the typed text.
    if (value !== draft?.value) setDraft(null);
  }
  if (draft && draft.inputKey !== inputKey) setDraft(null);
  const isLarge = size === "large";
  const shown = draft?.text ?? text;

  function type(typedText: string): void {
    const earlier = draft?.earlier ?? value;
    const typed = readTypedNumber(typedText);
    const next = typed === null ? earlier : fromTyped(typed);
    setDraft({ text: typedText, value: next, earlier, inputKey });
    onChange?.(next);
  }

  function stepButton(
    icon: typeof Plus,
    name: string,
    next: number | undefined,
  ): ReactElement {
    return (
      <IconButton
        icon={icon}
        label={name}
        variant="soft"
        isRepeatable
        disabled={disabled || next === undefined}
        style={isLarge ? styles.wideButton : styles.button}
        onPress={() => {
          if (next === undefined) return;
          haptics.tick();
          setDraft(null);
          onChange?.(next);
        }}
      />
    );
  }

  const minus = stepButton(
    Minus,
    decreaseLabel ?? t("stepper.decrease", { label }),
    below,
  );
  const plus = stepButton(
    Plus,
    increaseLabel ?? t("stepper.increase", { label }),
    above,
  );
  const input = (
    <Input
      key={inputKey}
      aria-label={label}
      testID={testID}
      variant={isLarge ? "numeral" : "stat"}
      // The numeral is already large, and has no room to grow.
      maxFontSizeMultiplier={isLarge ? 1 : 1.2}
      inputMode="decimal"
      enterKeyHint="done"
      maxLength={6}
      selectTextOnFocus
      readOnly={disabled}
      value={shown}
      onChangeText={type}
      onBlur={() => setDraft(null)}
      style={[
        styles.input,
        isLarge ? styles.numeral : styles.figure,
        isLarge && shown.length > 4 && styles.longNumeral,
      ]}
    />
  );
  const note = [unit, hint].filter(Boolean).join(" · ");

  if (isLarge) {
    return (
      <View style={styles.column}>
        <Text
          variant="overline"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
        >
          {label}
        </Text>
        {input}
        <Text
          variant="caption"
          tone="muted"
          align="center"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.note}
        >
          {note}
        </Text>
        <View style={styles.buttons}>
          {minus}
          {plus}
        </View>
      </View>
    );
  }
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="row">{label}</Text>
        {note ? (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </View>
      {minus}
      {input}
      {plus}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexGrow: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: space.xs },
  words: { flex: 1 },
  input: {
    paddingHorizontal: 0,
    textAlign: "center",
    backgroundColor: "transparent",
  },
  figure: { width: 76 },
  // If `height` is less than the font's line height, Android scrolls the text.
  numeral: { width: "100%", height: 68, marginTop: -7, marginBottom: -3 },
  longNumeral: { fontSize: 42 },
  note: { flexGrow: 1, minHeight: 18, marginTop: space.xxs },
  buttons: { flexDirection: "row", gap: space.sm, marginTop: 6 },
  button: { borderRadius: radius.row },
  wideButton: { flex: 1, borderRadius: radius.row },
});
