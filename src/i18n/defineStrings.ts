import type { Language } from "../catalog/types";

export interface Strings {
  [key: string]: string | Strings;
}

/** Types every language from English, so a missing or stray key fails to compile. */
export function defineStrings<English extends Strings>(
  strings: { en: English } & Record<Exclude<Language, "en">, NoInfer<English>>,
): Record<Language, English> {
  return strings;
}
