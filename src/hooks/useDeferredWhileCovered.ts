import { useIsFocused } from "@react-navigation/native";
import { useDeferredValue } from "react";

/** On a covered screen, a new `value` renders in the background, after the focused screen. */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferredValue = useDeferredValue(value);
  return useIsFocused() ? value : deferredValue;
}
