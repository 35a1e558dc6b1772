import { useState, type Dispatch, type SetStateAction } from "react";
import { useIsVisible } from "../components/Hideable";

/** State that returns to `initialValue` when a `Hideable` hides its component. */
export function useStateWhileVisible<Value extends boolean | number | null>(
  initialValue: Value,
): [Value, Dispatch<SetStateAction<Value>>] {
  const [value, setValue] = useState(initialValue);
  const isVisible = useIsVisible();
  if (!isVisible && value !== initialValue) setValue(initialValue);
  return [value, setValue];
}
