import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../hooks/useServices";
import { useTapGuard } from "../../hooks/useTapGuard";
import type { SystemPickerProps } from "../../services/systemUi/types";
import { toLocalDay } from "../../training/dates";
import type { LocalDay } from "../../training/types";
import { Button } from "../Button";
import { Sheet } from "./Sheet";

/** Mount a picker while it is open. A pick calls `onPick`, then `onClose`. */
interface PickerProps<Value> {
  title: string;
  value: Value;
  onPick: (value: Value) => void;
  onClose: () => void;
}

function SystemPicker({
  title,
  value,
  onPick,
  onClose,
  ...options
}: PickerProps<Date> &
  Pick<SystemPickerProps, "mode" | "maximumDate">): ReactElement {
  const { t } = useTranslation();
  const { locale } = useFormat();
  const { Picker, pickerPresentation } = useServices().systemUi;
  const tapGuard = useTapGuard();
  const [draft, setDraft] = useState(value);
  const pickerProps = {
    ...options,
    locale,
    value: draft,
    onDismiss: closePicker,
  };

  function closePicker(): void {
    tapGuard.blockScreen();
    onClose();
  }

  function submitValue(picked: Date): void {
    tapGuard.blockScreen();
    onPick(picked);
    onClose();
  }

  if (pickerPresentation === "dialog")
    return <Picker {...pickerProps} onChange={submitValue} />;
  return (
    <Sheet
      testID={`${options.mode}-picker`}
      title={title}
      // The time wheel turns by vertical drags.
      isDraggable={options.mode === "date"}
      onClose={onClose}
      footer={<Button label={t("done")} onPress={() => submitValue(draft)} />}
    >
      <View style={styles.picker}>
        <Picker {...pickerProps} onChange={setDraft} />
      </View>
    </Sheet>
  );
}

export function DatePicker({
  value,
  maxDay,
  onPick,
  ...rest
}: PickerProps<LocalDay> & { maxDay?: LocalDay }): ReactElement {
  // A date-time without an offset is parsed as local time.
  return (
    <SystemPicker
      mode="date"
      value={new Date(`${value}T12:00:00`)}
      maximumDate={maxDay ? new Date(`${maxDay}T23:59:59`) : undefined}
      onPick={(date) => onPick(toLocalDay(date.getTime()))}
      {...rest}
    />
  );
}

/** Its value is in minutes after midnight. */
export function TimePicker({
  value,
  onPick,
  ...rest
}: PickerProps<number>): ReactElement {
  return (
    <SystemPicker
      mode="time"
      // Any date without a clock change will do.
      value={new Date(2020, 0, 15, 0, value)}
      onPick={(date) => onPick(date.getHours() * 60 + date.getMinutes())}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({ picker: { alignItems: "center" } });
