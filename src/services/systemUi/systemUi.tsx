import DateTimePicker from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { Alert, Platform, Switch } from "react-native";
import { delay } from "../../utils/delay";
import type { Confirmation, SystemPickerProps, SystemUi } from "./types";

const IOS_DISPLAYS = { date: "inline", time: "spinner" } as const;
/**
 * An Android dialog takes touches at once, so the second tap of a double tap would answer or
 * dismiss it. It opens after the double-tap timeout. iOS ignores touches while it presents one.
 */
const DIALOG_DELAY_MS = Platform.OS === "android" ? 300 : 0;

async function confirm(confirmation: Confirmation): Promise<boolean> {
  if (DIALOG_DELAY_MS > 0) await delay(DIALOG_DELAY_MS);
  return showAlert(confirmation);
}

function showAlert({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive,
}: Confirmation): Promise<boolean> {
  return new Promise((resolve) =>
    Alert.alert(
      title,
      message,
      [
        { text: cancelLabel, style: "cancel", onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: destructive ? "destructive" : "default",
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    ),
  );
}

function Picker({
  onChange,
  onDismiss,
  ...rest
}: SystemPickerProps): ReactElement {
  // Android resets its open dialog to `value` whenever a callback's identity changes.
  const callbacksRef = useRef({ onChange, onDismiss });
  useEffect(() => {
    callbacksRef.current = { onChange, onDismiss };
  });
  const handleValueChange = useCallback(
    (_event: unknown, value: Date) => callbacksRef.current.onChange(value),
    [],
  );
  const handleDismiss = useCallback(() => callbacksRef.current.onDismiss(), []);
  return (
    <DateTimePicker
      display={Platform.OS === "ios" ? IOS_DISPLAYS[rest.mode] : "default"}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
      {...rest}
    />
  );
}

export const systemUi: SystemUi = {
  confirm,
  Switch,
  Picker,
  pickerPresentation: Platform.OS === "android" ? "dialog" : "inline",
};
