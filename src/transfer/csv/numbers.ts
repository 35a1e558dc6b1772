const PLAIN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^(\d{1,3}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads `12.5`, `12,5`, `1.25E+01` and `1 234,5`. A lone mark is a decimal one. */
export function readNumber(cell: string): number | null {
  const text = cell.normalize("NFKC");
  if (PLAIN.test(text)) return Number(text.replace(",", "."));
  const [, whole, , fraction = "0"] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : null;
}

/** What `1,234` or `1.234` comes to if its mark parts thousands. */
export function readAsThousands(text: string): number | null {
  return ONE_GROUP.test(text) ? Number(text.replace(/\D/, "")) : null;
}

const CLOCK = /^(\d+):(\d\d):(\d\d)$/;
const SPELLED = /^(?:(\d+)(?:h|std))?(?:(\d+)m(?:in)?)?(?:(\d+)s(?:e[ck])?)?$/;

/** Reads `4543`, `1h 6min` and `0:09:21`. */
export function readSeconds(text: string): number | null {
  if (text === "") return null;
  const compact = text.toLowerCase().replace(/[\s.]/g, "");
  const parts = CLOCK.exec(compact) ?? SPELLED.exec(compact);
  if (!parts) return readAsThousands(text) ?? readNumber(text);
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}
