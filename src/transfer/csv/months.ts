import { memoize } from "../../utils/memoize";
import { fold } from "../../utils/text";

/** The app's languages come first, so that they win where two share a word. */
const LOCALES = `en fr de es it pt tr ru ja ko zh nl pl ca de-AT uk sv da nb fi
  cs sk hu ro el id hi he`.split(/\s+/);

const MIN_ABBREVIATION_LENGTH = 3;

/** Folded words that stand between or after the parts of a date. */
export const DATE_FILLER =
  / (de|del|d|at|a|as|las|les|um|alle|om|kl|г|р)(?= |$)/g;

/** Maps the folded month names of a locale to months from 1. */
const getMonthsByName = memoize((locale: string) => {
  const monthsByName = new Map<string, number>();
  for (const month of ["short", "long"] as const) {
    // Beside a day, many languages inflect the name.
    for (const day of [undefined, "numeric"] as const) {
      const options = { day, month, timeZone: "UTC" };
      const formatter = new Intl.DateTimeFormat(locale, options);
      for (let index = 0; index < 12; index++) {
        const text = fold(formatter.format(Date.UTC(2000, index, 20)));
        const name = text.replace(DATE_FILLER, "").replace("20", "").trim();
        monthsByName.set(name, index + 1);
      }
    }
  }
  return monthsByName;
});

/** Returns the month, from 1, that `foldedWord` names in any of `LOCALES`. */
export function findMonthByName(foldedWord: string): number | undefined {
  for (const locale of LOCALES) {
    const month = getMonthsByName(locale).get(foldedWord);
    if (month) return month;
  }
  return undefined;
}

/** Reads abbreviations that `Intl` lacks, such as Excel's "Mrz", if they fit only one month. */
function findMonthByAbbreviation(foldedWord: string): number | undefined {
  if (foldedWord.length < MIN_ABBREVIATION_LENGTH) return undefined;
  const pattern = new RegExp(`^${[...foldedWord].join(".?")}`);
  const months = new Set(
    LOCALES.flatMap((locale) => [...getMonthsByName(locale)])
      .filter(([name]) => pattern.test(name))
      .map(([, month]) => month),
  );
  return months.size === 1 ? [...months][0] : undefined;
}

/** Returns the month of a folded name or abbreviation, from 1, or NaN. */
export const readMonth = memoize(
  (foldedWord: string) =>
    findMonthByName(foldedWord) ?? findMonthByAbbreviation(foldedWord) ?? NaN,
);
