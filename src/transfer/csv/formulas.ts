import { fold } from "../../utils/text";
import { findMonthByName } from "./months";

// A spreadsheet runs a cell that opens with = + - or @, and converts one that
// looks like a date or a number. An apostrophe before it keeps it text.
// Apostrophes already there get one more, so that reading undoes it.
const FORMULA = /^['\s]*[=+\-@＝＋－＠]/;
const MAX_VALUE_LENGTH = 30;
const VALUE_WORD = /^(e|t|am|pm)$/;

/** True of "5/3/1", "8/10", "1e3" and "May 5". */
function looksLikeValue(text: string): boolean {
  if (text.length > MAX_VALUE_LENGTH || !/\d/.test(text)) return false;
  const words = fold(text).match(/\p{L}+/gu) ?? [];
  return words.every((word) => VALUE_WORD.test(word) || findMonthByName(word));
}

function looksGuarded(text: string): boolean {
  return text.startsWith("'") && (FORMULA.test(text) || /\d/.test(text));
}

export function guardText(text: string): string {
  return FORMULA.test(text) || looksGuarded(text) || looksLikeValue(text)
    ? `'${text}`
    : text;
}

export function unguardText(text: string): string {
  return looksGuarded(text) ? text.slice(1) : text;
}
