/** Lower-case words, without accents or punctuation, one space apart. */
export function fold(text: string): string {
  return text
    .normalize("NFKD")
    .toLowerCase()
    .replace(/\p{M}/gu, "")
    .replaceAll("ß", "ss")
    .replace(/[^\p{L}\p{N}]+/gu, " ")
    .trim();
}

/** A name on one line, as it is stored and shown. */
export function normalizeName(text: string): string {
  return text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .trim();
}

/** Equal for spellings of one name. Signs count: "Dips +" is not "Dips -". */
export function toNameKey(name: string): string {
  return normalizeName(name)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[–—]/g, "-");
}

/** Replaces the spaces in `text` with no-break spaces, so that a weight or date wraps as one word. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", "\u00a0");
}

/** Shortens `text` to at most `maxLength` characters, the last of which is then an ellipsis. */
export function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  if (characters.length <= maxLength) return text;
  return `${characters
    .slice(0, maxLength - 1)
    .join("")
    .trimEnd()}…`;
}
