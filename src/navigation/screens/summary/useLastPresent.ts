import { useState } from "react";

/** Holds on to a value once it is gone, so that a screen does not blank while it slides away. */
export function useLastPresent<Value>(
  value: Value | null | undefined,
): Value | undefined {
  const [kept, setKept] = useState(value ?? undefined);
  if (value && value !== kept) setKept(value);
  return value ?? kept;
}
