import type { Calendar, Locale } from "expo-localization";
import { LANGUAGES, type Language } from "../../catalog/types";
import type { Device } from "./types";

interface Localization {
  getLocales(): Pick<
    Locale,
    "languageCode" | "languageTag" | "measurementSystem"
  >[];
  getCalendars(): Pick<Calendar, "firstWeekday" | "timeZone">[];
}

function isLanguage(code: string | null): code is Language {
  return LANGUAGES.some((language) => language === code);
}

export function readLocalePreferences(
  localization: Localization,
): Pick<Device, "language" | "units" | "weekStart"> {
  const locales = localization.getLocales();
  const inUnitedStates = locales[0]?.languageTag.endsWith("-US");
  const system =
    locales[0]?.measurementSystem ?? (inUnitedStates ? "us" : "metric");
  // The library counts weekdays from 1 for Sunday.
  const firstWeekday =
    localization.getCalendars()[0]?.firstWeekday ?? (inUnitedStates ? 1 : 2);
  return {
    language:
      locales.map((locale) => locale.languageCode).find(isLanguage) ?? "en",
    units: system === "us" ? "lb" : "kg",
    weekStart: firstWeekday - 1,
  };
}
