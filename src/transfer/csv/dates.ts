import { DAY, HOUR, MINUTE, SECOND } from "../../training/dates";
import { FILE_INSTANT, within } from "../limits";
import { cellError, type Cell } from "../problems";
import { memoize } from "../../utils/memoize";
import { fold } from "../../utils/text";
import type { Row } from "./table";
import type { WallTime } from "./types";

/** English, French, German, Spanish, Italian and Portuguese, folded. */
const MONTH_NAMES = [
  "january janvier januar janner enero gennaio janeiro",
  "february fevrier februar febrero febbraio fevereiro",
  "march mars marz mrz marzo marco",
  "april avril abril aprile",
  "may mai mayo maggio maio",
  "june juin juni junio giugno junho",
  "july juillet juli julio luglio julho",
  "august aout agosto",
  "september septembre septiembre settembre setembro",
  "october octobre oktober octubre ottobre outubro",
  "november novembre noviembre novembro",
  "december decembre dezember diciembre dicembre dezembro",
].map((names) => names.split(" "));

const LONGEST_DATE = 60;
const TIME = /t?(\d{1,2}):(\d\d)(?::(\d\d)(?:\.\d+)?)? ?(?:([ap])\.? ?m\.?)?$/;
const YEAR_FIRST = /^(\d{4}) (\d{1,2}) (\d{1,2})$/;
const YEAR_LAST = /^(\d{1,2})([./-]) ?(\d{1,2})\2 ?(\d{4}|\d\d)\b/;
const DAY_THEN_NAME = /^(\d{1,2}) ([a-z]{3,}) (\d{4}|\d\d)$/;
const NAME_THEN_DAY = /^([a-z]{3,}) (\d{1,2}) (\d{4})$/;
const JOINING_WORDS = / (de|at|a|as|las|um|alle)\b/g;
const SERIAL = /^\d{5}([.,]\d+)?$/;
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
/** A day with no clock time starts at noon, which no clock change skips. */
const NOON = 12 * HOUR;

type Order = "dayFirst" | "monthFirst";
type Figure = string | number | undefined;

/** From 1, or 0 where the word starts no month's name or those of several. */
const monthNamed = memoize((word: string) => {
  const months = MONTH_NAMES.flatMap((names, index) =>
    names.some((name) => name.startsWith(word)) ? [index + 1] : [],
  );
  return months.length === 1 ? Number(months[0]) : 0;
});

function midnightOf(year: Figure, month: Figure, day: Figure): number {
  const fullYear = Number(year) + (String(year).length === 2 ? 2000 : 0);
  const date = new Date(Date.UTC(fullYear, Number(month) - 1, Number(day)));
  // Date would roll 31 February over into March.
  return date.getUTCMonth() + 1 === Number(month) ? date.getTime() : NaN;
}

function sinceMidnight(time: RegExpExecArray): number {
  const [hour = 0, minute = 0, second = 0] = time
    .slice(1, 4)
    .map((figure) => Number(figure ?? 0));
  const half = time[4];
  if (hour > (half ? 12 : 23) || minute > 59 || second > 59) return NaN;
  const hours = half ? (hour % 12) + (half === "p" ? 12 : 0) : hour;
  return hours * HOUR + minute * MINUTE + second * SECOND;
}

function fromSerial(text: string): WallTime {
  const days = Number(text.replace(",", "."));
  const elapsed = Math.round((days * DAY) / SECOND) * SECOND;
  return SERIAL_EPOCH + elapsed + (Number.isInteger(days) ? NOON : 0);
}

/** One date such as 31/01/2024 settles the order for the whole file. */
function orderOf(rows: readonly Row[]): Order | null {
  const orders = new Set<Order>();
  for (const row of rows) {
    const [, first, mark, second] = YEAR_LAST.exec(row.text("date")) ?? [];
    if (Number(second) > 12) orders.add("monthFirst");
    else if (Number(first) > 12 || mark === ".") orders.add("dayFirst");
  }
  return orders.size === 1 ? ([...orders][0] ?? null) : null;
}

function readSpelledDay(text: string): number {
  const words = fold(text).replace(JOINING_WORDS, "");
  let parts = YEAR_FIRST.exec(words);
  if (parts) return midnightOf(parts[1], parts[2], parts[3]);
  parts = DAY_THEN_NAME.exec(words);
  if (parts) return midnightOf(parts[3], monthNamed(parts[2] ?? ""), parts[1]);
  parts = NAME_THEN_DAY.exec(words);
  if (parts) return midnightOf(parts[3], monthNamed(parts[1] ?? ""), parts[2]);
  return NaN;
}

export function dateReader(rows: readonly Row[]): (cell: Cell) => WallTime {
  let order: Order | null | undefined;

  function readDay(text: string, cell: Cell): number {
    const [all, first, , second, year] = YEAR_LAST.exec(text) ?? [];
    if (!all || fold(text.slice(all.length))) return readSpelledDay(text);
    if (order === undefined) order = orderOf(rows);
    if (!order && Number(first) !== Number(second)) {
      throw cellError("ambiguousDate", cell);
    }
    return order === "monthFirst"
      ? midnightOf(year, first, second)
      : midnightOf(year, second, first);
  }

  function read(cell: Cell): number {
    if (cell.value.length > LONGEST_DATE) return NaN;
    const text = cell.value.normalize("NFKC").toLowerCase();
    if (SERIAL.test(text)) return fromSerial(text);
    const time = TIME.exec(text);
    const midnight = readDay(text.slice(0, time?.index), cell);
    return midnight + (time ? sinceMidnight(time) : NOON);
  }

  return (cell) => {
    const wallTime = within(read(cell), FILE_INSTANT);
    if (wallTime === null) throw cellError("badDate", cell);
    return wallTime;
  };
}

/** As `2024-01-31 18:05:00`, which every spreadsheet reads as a date. */
export function writeWallTime(wallTime: WallTime): string {
  return new Date(wallTime).toISOString().slice(0, 19).replace("T", " ");
}
