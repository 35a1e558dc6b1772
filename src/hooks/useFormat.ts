import { createContext, use } from "react";
import { createFormat, type Format } from "../i18n/format";

export const FormatContext = createContext(createFormat("en", "lb"));

/** Writes numbers, weights and dates in the user's language and units. */
export function useFormat(): Format {
  return use(FormatContext);
}
