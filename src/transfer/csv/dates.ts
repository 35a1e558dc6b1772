import { DAY, HOUR, MINUTE, SECOND } from "../../training/dates";
import type { Range } from "../../training/limits";
import { fold } from "../../utils/text";
import { UTC_OFFSET_MIN, within } from "../limits";
import { createCellError, type Cell } from "../errors";
import { DATE_FILLER, readMonth } from "./months";
import type { WallTime } from "./types";

export interface FileDate {
  wallTime: WallTime;
  /** Null unless the date ends in a time zone. */
  utcOffsetMin: number | null;
}

const MAX_DATE_LENGTH = 60;
const TIME =
  /(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)? ?(z|utc|gmt)?(?:([+-])(\d\d):?(\d\d)?)?$/;
const YEAR_FIRST = /^(\d{4})[年년]? ?(\d{1,2})(?:[月월] ?| )(\d{1,2})[日일]?$/;
const YEAR_LAST = /^(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d\d)\b/;
// Both may open with a weekday.
const DAY_THEN_NAME = /^(?:\D+ )?(\d{1,2}) (\d*[^\d ]+) (\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^(?:\D+ )?(\d*[^\d ]+) (\d{1,2}) (\d{4})$/;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
/** As in POSIX, two-digit years from this one on are in the 20th century. */
const CENTURY_PIVOT = 69;
/** A day with no clock time starts at noon, which no clock change skips. */
export const NOON = 12 * HOUR;

type Order = "dayFirst" | "monthFirst";
type Figure = string | number | undefined;

function getMidnight(year: Figure, month: Figure, day: Figure): number {
  const century = Number(year) < CENTURY_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (String(year).length === 2 ? century : 0);
  const date = new Date(0);
  date.setUTCFullYear(fullYear, Number(month) - 1, Number(day));
  // Date would roll 31 February over into March.
  return date.getUTCMonth() + 1 === Number(month) ? date.getTime() : NaN;
}

function getTimeOfDay(time: RegExpExecArray): number {
  const [hour = 0, minute = 0, second = 0] = time
    .slice(1, 4)
    .map((figure) => Number(figure ?? 0));
  const half = time[4];
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return NaN;
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return hours * HOUR + minute * MINUTE + second * SECOND;
}

function getUtcOffsetMin(time: RegExpExecArray): number | null {
  const [utcName, sign, hours, minutes = 0] = time.slice(5);
  if (!sign) return utcName ? 0 : null;
  const offsetMin = Number(hours) * 60 + Number(minutes);
  return sign === "-" ? 0 - offsetMin : offsetMin;
}

function readSerial(text: string): WallTime {
  const days = Number(text.replace(",", "."));
  const elapsed = Math.round((days * DAY) / SECOND) * SECOND;
  return SERIAL_EPOCH + elapsed + (Number.isInteger(days) ? NOON : 0);
}

/** One date such as 31/01/2024 settles the order for the whole file. */
function findOrder(dateTexts: readonly string[]): Order | null {
  const orders = new Set<Order>();
  for (const text of dateTexts) {
    const [, first, mark, second] = YEAR_LAST.exec(text) ?? [];
    if (Number(second) > 12) orders.add("monthFirst");
    else if (Number(first) > 12 || mark === ".") orders.add("dayFirst");
  }
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function readSpelledDay(text: string): number {
  const words = fold(text).replace(DATE_FILLER, "");
  // Folding decomposes Hangul.
  let parts = YEAR_FIRST.exec(words.normalize("NFC"));
  if (parts) return getMidnight(parts[1], parts[2], parts[3]);
  parts = DAY_THEN_NAME.exec(words);
  if (parts) return getMidnight(parts[3], readMonth(parts[2] ?? ""), parts[1]);
  parts = NAME_THEN_DAY.exec(words);
  if (parts) return getMidnight(parts[3], readMonth(parts[1] ?? ""), parts[2]);
  return NaN;
}

/** Returns a reader for the dates of one file, all of which are in `dateTexts`. */
export function createDateReader(
  dateTexts: readonly string[],
  range: Range,
): (cell: Cell) => FileDate {
  let order: Order | null | undefined;

  function readDay(text: string, cell: Cell): number {
    const [all, first, , second, year] = YEAR_LAST.exec(text) ?? [];
    if (!all || fold(text.slice(all.length))) return readSpelledDay(text);
    if (order === undefined) order = findOrder(dateTexts);
    if (!order && Number(first) !== Number(second)) {
      throw createCellError("ambiguousDate", cell);
    }
    return order === "monthFirst"
      ? getMidnight(year, first, second)
      : getMidnight(year, second, first);
  }

  function readDate(cell: Cell): FileDate {
    const text = cell.value
      .normalize("NFKC")
      .toLowerCase()
      .replace(/(\d)t(\d)/, "$1 $2");
    if (SERIAL.test(text))
      return { wallTime: readSerial(text), utcOffsetMin: null };
    const time = TIME.exec(text);
    const midnight = readDay(text.slice(0, time?.index), cell);
    return {
      wallTime: midnight + (time ? getTimeOfDay(time) : NOON),
      utcOffsetMin: time && getUtcOffsetMin(time),
    };
  }

  return (cell) => {
    const date = cell.value.length <= MAX_DATE_LENGTH && readDate(cell);
    if (
      !date ||
      within(date.wallTime, range) === null ||
      within(date.utcOffsetMin ?? 0, UTC_OFFSET_MIN) === null
    ) {
      throw createCellError("badDate", cell);
    }
    return date;
  };
}

/** As `2024-01-31 18:05:00`, which every spreadsheet reads as a date. */
export function writeWallTime(wallTime: WallTime): string {
  return new Date(wallTime).toISOString().slice(0, 19).replace("T", " ");
}
