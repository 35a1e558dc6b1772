const DECIMAL = /^(\d+[.,]?\d*|[.,]\d+)$/;

/** Reads `22.5` and `22,5` alike. Empty or unreadable text gives null. */
export function readTypedNumber(text: string): number | null {
  const trimmed = text.trim();
  return DECIMAL.test(trimmed) ? Number(trimmed.replace(",", ".")) : null;
}
