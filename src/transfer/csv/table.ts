import Papa from "papaparse";
import { looksLikeBackup } from "../backup/format";
import { TransferError, type Cell } from "../problems";
import { readHeader, type Column, type Header } from "./header";

const DELIMITERS = [",", ";", "\t"];
/** How far down a title or export details may push the header. */
const HEADER_WITHIN = { rows: 30, characters: 20_000 };

export class Row {
  readonly number: number;
  private readonly cells: readonly string[];
  private readonly at: Header["at"];

  constructor(number: number, cells: readonly string[], { at }: Header) {
    this.number = number;
    this.cells = cells;
    this.at = at;
  }

  /** Empty where the file lacks the column. */
  text(column: Column): string {
    const index = this.at[column];
    return index === undefined ? "" : (this.cells[index]?.trim() ?? "");
  }

  cell(column: Column): Cell {
    return { row: this.number, value: this.text(column) };
  }
}

export interface Table {
  header: Header;
  delimiter: string;
  rows: Row[];
}

function findHeader(text: string): Omit<Table, "rows"> & { index: number } {
  const opening = text.slice(0, HEADER_WITHIN.characters);
  for (const delimiter of DELIMITERS) {
    const { data } = Papa.parse<string[]>(opening, {
      delimiter,
      newline: "\n",
      preview: HEADER_WITHIN.rows,
    });
    for (const [index, cells] of data.entries()) {
      const header = readHeader(cells);
      if (header) return { header, delimiter, index };
    }
  }
  throw new TransferError({
    code: looksLikeBackup(text) ? "backupNotCsv" : "foreignFile",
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

/** Finds the header and gives the rows below it that hold anything. */
export function readTable(fileText: string): Table {
  const text = fileText.replace(/\r\n?/g, "\n");
  const { header, delimiter, index: headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
  });
  // A stray quote swallows the rows after it, which would lose their sets.
  if (errors[0]) {
    const row = (errors[0].row ?? 0) + 1;
    throw new TransferError({ code: "brokenQuotes", row });
  }

  const rows: Row[] = [];
  data.forEach((read, index) => {
    if (index <= headerIndex || !read.some((cell) => cell.trim())) return;
    const shifted =
      header.tracker === "FitNotes" && read.length > header.titledWidth;
    const cells = shifted ? rejoinFitNotes(read, header) : read;
    if (cells.length > header.width) {
      throw new TransferError({ code: "surplusCells", row: index + 1 });
    }
    rows.push(new Row(index + 1, cells, header));
  });
  return { header, delimiter, rows };
}
