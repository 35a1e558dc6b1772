// Hermes has no Intl.PluralRules, and i18next would quietly use English rules.
import "intl-pluralrules";
import { createInstance, type ResourceLanguage, type TFunction } from "i18next";
import { LANGUAGES, type Language } from "../catalog/types";
import * as areas from "./strings";

export type Area = keyof typeof areas;

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: { [Name in Area]: (typeof areas)[Name]["en"] };
  }
}

function getStrings(language: Language): ResourceLanguage {
  return Object.fromEntries(
    Object.entries(areas).map(([area, strings]) => [area, strings[language]]),
  );
}

export const i18n = createInstance();

void i18n.init({
  resources: Object.fromEntries(
    LANGUAGES.map((language) => [language, getStrings(language)]),
  ),
  lng: "en",
  fallbackLng: "en",
  defaultNS: "common",
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates outside React, as store listeners must. */
export function getTranslator<Name extends Area>(
  language: Language,
  area: Name,
): TFunction<Name> {
  return i18n.getFixedT<Name, undefined, Name>(language, area);
}
