const MAX_NUMBER_LENGTH = 60;
const PLAIN = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
const GROUPED = /^(\d{1,3}([., '’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const ONE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads `12.5`, `12,5`, `1.25E+01` and `1 234,5`. A lone mark is a decimal one. */
export function readNumber(cell: string): number | null {
  const text = cell.normalize("NFKC");
  if (text.length > MAX_NUMBER_LENGTH) return null;
  if (PLAIN.test(text)) {
    const value = Number(text.replace(",", "."));
    return Number.isFinite(value) ? value : null;
  }
  const [, whole, , fraction = "0"] = GROUPED.exec(text) ?? [];
  return whole ? Number(`${whole.replace(/\D/g, "")}.${fraction}`) : null;
}

/** What `1,234` or `1.234` comes to if its mark parts thousands. */
export function readAsThousands(text: string): number | null {
  return ONE_GROUP.test(text) ? Number(text.replace(/\D/, "")) : null;
}

/** Trackers fill the cells that they do not use with 0. */
export function isBlankOrZero(text: string): boolean {
  return !/[^0.,:]/.test(text);
}

const CLOCK = /^(?:(\d+):)?(\d+):(\d\d(?:\.\d+)?)$/;
const SPELLED =
  /^(?:([\d.]+)(?:h|hrs?|hours?|std)\.?)?(?:([\d.]+)(?:m|mins?|minutes?)\.?)?(?:([\d.]+)(?:s|se[ck]s?|seconds?)\.?)?$/;
/** One digit is hours, as in `1:05` or `1h05`. Two are minutes, as in `45:00`. */
const HOURS_AND_MINUTES = /^0?\d ?[:h] ?\d\d$/;

/** Reads `4543`, `1h 6min`, `0:09:21` and `1:30`, which is 90 seconds. */
export function readSeconds(text: string): number | null {
  if (text === "" || text.length > MAX_NUMBER_LENGTH) return null;
  const compact = text.toLowerCase().replace(/\s/g, "").replace(",", ".");
  const parts = CLOCK.exec(compact) ?? SPELLED.exec(compact);
  if (!parts) return readAsThousands(text) ?? readNumber(text);
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

/** Like `readSeconds`, but a workout of `1:05` took 65 minutes. */
export function readWorkoutSeconds(text: string): number | null {
  return readSeconds(
    HOURS_AND_MINUTES.test(text) ? `${text.replace("h", ":")}:00` : text,
  );
}
