// A spreadsheet runs a cell that opens with = + - or @. An apostrophe before it
// keeps it text. Apostrophes already there get one more, so that reading undoes it.
const FORMULA = /^['\s]*[=+\-@＝＋－＠]/;

export function guardFormula(text: string): string {
  return FORMULA.test(text) ? `'${text}` : text;
}

export function unguardFormula(text: string): string {
  return text.startsWith("'") && FORMULA.test(text) ? text.slice(1) : text;
}
