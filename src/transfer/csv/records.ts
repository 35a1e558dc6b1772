import Papa from "papaparse";
import { TransferError } from "../errors";
import { decodeChunks } from "../text";

/** Bounds the memory of one record, which is parsed whole. */
export const MAX_RECORD_LENGTH = 1_000_000;

export interface CsvRecord {
  /** From 1, as a spreadsheet counts rows. */
  rowNumber: number;
  cells: string[];
}

/** Calls `onRecord` with each record of `text`, whose line ends must be LF. */
export function parseRecords(
  text: string,
  delimiter: string,
  onRecord: (result: Papa.ParseStepResult<string[]>) => void,
): void {
  // `newline` is fixed because Papa's guess takes quadratic time on Hermes.
  Papa.parse<string[]>(text, { delimiter, newline: "\n", step: onRecord });
}

/** Returns the lines that open `text` and hold nothing but separators. */
function getLeadingEmptyLines(text: string): string {
  const contentIndex = text.search(/[^\s,;]|$/);
  return text.slice(0, text.lastIndexOf("\n", contentIndex) + 1);
}

/** Yields the records of a CSV file that hold anything, a chunk of the file at a time. */
export function* readRecordChunks(
  bytes: Uint8Array,
  delimiter: string,
): Generator<{ records: CsvRecord[]; share: number }> {
  let rowCount = 0;
  let unparsed = "";
  for (const { text: chunk, share } of decodeChunks(bytes)) {
    // Millions of empty lines take seconds to parse, so they are only counted.
    const emptyLines = getLeadingEmptyLines(unparsed + chunk);
    rowCount += emptyLines.replace(/[^\n]+/g, "").length;
    const text = (unparsed + chunk).slice(emptyLines.length);

    const records: CsvRecord[] = [];
    let recordStart = 0;
    parseRecords(text, delimiter, ({ data: cells, errors, meta }) => {
      const isTooLong = meta.cursor - recordStart > MAX_RECORD_LENGTH;
      const mayContinue = meta.cursor >= text.length && share < 1;
      if (mayContinue && !isTooLong) return;
      const row = ++rowCount;
      // A stray quote swallows the rows after it, which would lose their sets.
      if (errors[0]) throw new TransferError({ code: "brokenQuotes", row });
      if (isTooLong) throw new TransferError({ code: "rowTooLong", row });
      recordStart = meta.cursor;
      if (cells.some((cell) => cell.trim()))
        records.push({ rowNumber: row, cells });
    });
    unparsed = text.slice(recordStart);
    yield { records, share };
  }
}
