import { useCalendars, useLocales } from "expo-localization";
import { useMemo, type ReactElement, type ReactNode } from "react";
import { I18nextProvider } from "react-i18next";
import type { Language, Units } from "../catalog/types";
import { FormatContext } from "../hooks/useFormat";
import { i18n } from "../i18n";
import { createFormat } from "../i18n/format";

export interface Locale {
  language: Language;
  units: Units;
}

export function LocaleProvider({
  language,
  units,
  children,
}: Locale & { children: ReactNode }): ReactElement {
  const regionalTag = useLocales().find(
    ({ languageCode }) => languageCode === language,
  )?.languageTag;
  const [{ uses24hourClock }] = useCalendars();
  const format = useMemo(
    () => createFormat(language, units, regionalTag, uses24hourClock),
    [language, units, regionalTag, uses24hourClock],
  );
  // An instance per language switches words and numbers in the same render.
  const instance = useMemo(
    () => i18n.cloneInstance({ lng: language }),
    [language],
  );

  return (
    <I18nextProvider i18n={instance}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}
