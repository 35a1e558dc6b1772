import { DAY } from "../../training/dates";
import type { DateRange } from "../../training/history/trends";

// The instants, a day wider than any time zone needs, let an index on startedAt narrow the search.
export const IN_DATE_RANGE =
  "localDay BETWEEN ?1 AND ?2 AND startedAt BETWEEN ?3 AND ?4";

/** Returns the four parameters of `IN_DATE_RANGE`. */
export function getDateRangeParams(
  { from, to }: DateRange,
  latestStart: number = Number.MAX_SAFE_INTEGER,
): (string | number)[] {
  const end = Math.min(Date.parse(to) + 2 * DAY, latestStart);
  return [from, to, Date.parse(from) - DAY, end];
}
