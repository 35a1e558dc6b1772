import type { Units } from "../../catalog/types";
import { looksLikeBackup } from "../backup/format";
import { TransferError, type Cell } from "../errors";
import { readOpening } from "../text";
import { unguardText } from "./formulas";
import { readHeader, type Column, type Header } from "./header";
import { isBlankOrZero } from "./numbers";
import { parseRecords, readRecordChunks } from "./records";

const DELIMITERS = [",", ";", "\t"];
/** How far down a title or export details may push the header. */
const MAX_HEADER_ROW = 30;
/** A spreadsheet translates "true" when it saves. */
const TRUE = /^(1|true|vrai|wahr|verdadero|vero)$/i;

export class Row {
  readonly number: number;
  readonly header: Header;
  /** Counts the repeated headers above the row, as in exports that were joined. */
  readonly sectionIndex: number;
  private readonly cells: readonly string[];

  constructor(
    number: number,
    cells: readonly string[],
    header: Header,
    sectionIndex: number,
  ) {
    this.number = number;
    this.cells = cells;
    this.header = header;
    this.sectionIndex = sectionIndex;
  }

  private getTextAt(index: number | undefined): string {
    return index === undefined ? "" : (this.cells[index]?.trim() ?? "");
  }

  /** Empty where the file lacks the column. */
  text(column: Column): string {
    return this.getTextAt(this.header.at[column]);
  }

  cell(column: Column): Cell {
    return { row: this.number, value: this.text(column) };
  }

  readFlag(column: Column): boolean {
    return TRUE.test(this.text(column));
  }

  /** Returns the cell in NFC, without NUL characters or the tracker's escapes. */
  readFreeText(column: Column): string {
    const cell = this.text(column);
    if (cell === "") return cell;
    const text = cell.normalize("NFC").replaceAll("\0", "");
    return this.header.tracker === "Detent"
      ? unguardText(text)
      : text.replaceAll("\\n", "\n");
  }

  /** Only Detent's ids mean anything here. */
  readId(column: Column): string | null {
    return (
      (this.header.tracker === "Detent" && this.readFreeText(column)) || null
    );
  }

  /** Of several weight columns, returns the first that is filled in. */
  getWeightCell(): { text: string; titleUnits: Units | null } {
    const { weightColumns } = this.header;
    const column =
      weightColumns.find(
        ({ index }) => !isBlankOrZero(this.getTextAt(index)),
      ) ?? weightColumns[0];
    return {
      text: this.getTextAt(column?.index),
      titleUnits: column?.units ?? null,
    };
  }

  /** Returns the titles of the unknown columns that hold a value in this row. */
  getIgnoredTitles(): string[] {
    return this.header.unknownColumns
      .filter(({ index }) => !isBlankOrZero(this.getTextAt(index)))
      .map(({ title }) => title);
  }
}

export interface TableLayout {
  header: Header;
  headerRowNumber: number;
  delimiter: string;
}

export function findHeader(bytes: Uint8Array): TableLayout {
  const opening = readOpening(bytes);
  for (const delimiter of DELIMITERS) {
    const records: string[][] = [];
    parseRecords(opening, delimiter, ({ data }) => records.push(data));
    for (const [index, cells] of records.slice(0, MAX_HEADER_ROW).entries()) {
      const header = readHeader(cells);
      if (header) return { header, headerRowNumber: index + 1, delimiter };
    }
  }
  throw new TransferError({
    code: looksLikeBackup(opening) ? "backupNotCsv" : "foreignFile",
  });
}

function isWord(cell = ""): boolean {
  return /^\s*[^\s\d.,+-]/.test(cell);
}

/**
 * FitNotes doesn't quote a comma in a name, which pushes the later cells right.
 * A spreadsheet then pads every row alike, so the cells show the shift and the
 * row's length doesn't: the category is the last word before the weight.
 */
function rejoinFitNotes(cells: string[], header: Header): string[] {
  const { exercise = 0, weight = 0, note } = header.at;
  // If a column was added after the comment, either cell of a shifted row could be the comment.
  if (note !== undefined && note < header.titledWidth - 1) return cells;
  // The layout with an equipment column quotes its cells.
  if ("equipment" in header.at) return cells;
  const surplusCount = cells.length - header.titledWidth;
  const shift = cells.slice(weight).findIndex((cell) => !isWord(cell));
  if (shift > 0 && shift <= surplusCount) {
    const parts = cells.slice(exercise, exercise + shift + 1);
    cells.splice(exercise, parts.length, parts.join());
  }
  // The same goes for a comment, which is the last cell.
  if (note === header.width - 1 && isWord(cells[note])) {
    cells.push(cells.splice(note).join());
  }
  return cells;
}

/** Yields the rows below the header that hold anything, a chunk of the file at a time. */
export function* readRowChunks(
  bytes: Uint8Array,
  layout: TableLayout,
): Generator<{ rows: Row[]; share: number }> {
  let { header } = layout;
  let sectionIndex = 0;
  let previousDate = "";
  for (const { records, share } of readRecordChunks(bytes, layout.delimiter)) {
    const rows: Row[] = [];
    for (const { rowNumber, cells: written } of records) {
      if (rowNumber <= layout.headerRowNumber) continue;
      const nextHeader = written.some((cell) => /\d/.test(cell))
        ? null
        : readHeader(written);
      if (nextHeader?.tracker === header.tracker) {
        header = nextHeader;
        sectionIndex++;
        continue;
      }
      if (nextHeader)
        throw new TransferError({ code: "mixedTrackers", row: rowNumber });

      const isShifted =
        header.tracker === "FitNotes" && written.length > header.titledWidth;
      const cells = isShifted ? rejoinFitNotes(written, header) : written;
      if (cells.length > header.width)
        throw new TransferError({ code: "surplusCells", row: rowNumber });
      const { date = 0, exercise = 0 } = header.at;
      // By hand, a date is often written on its day's first row only.
      if (header.tracker === "Spreadsheet") {
        previousDate = cells[date]?.trim() || previousDate;
        if (cells[exercise]?.trim()) cells[date] = previousDate;
      }
      rows.push(new Row(rowNumber, cells, header, sectionIndex));
    }
    yield { rows, share };
  }
}
