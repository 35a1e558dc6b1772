import type { ComponentType } from "react";
import type { SwitchProps } from "react-native";

export interface Confirmation {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel: string;
  destructive?: boolean;
}

export interface SystemPickerProps {
  mode: "date" | "time";
  value: Date;
  maximumDate?: Date;
  /** A BCP 47 tag. Android ignores it and uses the device's locale. */
  locale: string;
  onChange: (value: Date) => void;
  /** Called when a picker that is its own dialog is cancelled. */
  onDismiss: () => void;
}

/** Controls that the operating system draws. */
export interface SystemUi {
  /** Shows an alert, and resolves to whether the user confirmed. */
  confirm(confirmation: Confirmation): Promise<boolean>;
  Switch: ComponentType<SwitchProps>;
  Picker: ComponentType<SystemPickerProps>;
  /** A dialog opens on mount and calls `onChange` once. An inline view calls it at each change. */
  pickerPresentation: "dialog" | "inline";
}
