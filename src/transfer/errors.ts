/** The cell that stopped an import. Rows count as a spreadsheet shows them. */
export interface Cell {
  row: number;
  value: string;
}

export type CellErrorCode =
  | "badDate"
  | "ambiguousDate"
  | "badWeight"
  | "ambiguousWeight"
  | "badReps"
  | "badSetCount"
  | "ambiguousSetCount"
  | "badUnit";

/** Why a file was refused or not created. Each code has a message in every language. */
export type TransferErrorDetails =
  | { code: "tooLarge"; limitMb: number }
  | { code: "historyFull"; maxSetCount: number; limitMb: number }
  | { code: "emptyFile" | "unreadableFile" | "notUtf8" }
  | { code: "foreignFile" | "backupNotCsv" | "noSets" | "unitNeeded" }
  | { code: "missingColumn"; column: "date" | "exercise" | "weight" | "reps" }
  | { code: "repeatedColumn"; value: string }
  | {
      code:
        | "brokenQuotes"
        | "rowTooLong"
        | "surplusCells"
        | "unnamedSet"
        | "mixedTrackers";
      row: number;
    }
  | ({ code: CellErrorCode } & Cell)
  | {
      code: "notBackup" | "newerBackup" | "unreadableBackup" | "workoutRunning";
    }
  | { code: "tooMuchData" | "corruptZip" }
  | { code: "damagedBackup" | "damagedData"; location: string };

export class TransferError extends Error {
  readonly details: TransferErrorDetails;

  constructor(details: TransferErrorDetails, options?: ErrorOptions) {
    super(JSON.stringify(details), options);
    this.name = "TransferError";
    this.details = details;
  }
}

const QUOTED_LENGTH = 40;

export function createCellError(
  code: CellErrorCode,
  { row, value }: Cell,
): TransferError {
  return new TransferError({ code, row, value: value.slice(0, QUOTED_LENGTH) });
}
