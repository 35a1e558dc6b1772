/** The cell that stopped an import. Rows count as a spreadsheet shows them. */
export interface Cell {
  row: number;
  value: string;
}

export type CellProblemCode =
  | "badDate"
  | "ambiguousDate"
  | "badWeight"
  | "ambiguousWeight"
  | "badReps"
  | "badUnit";

/** Why a file was refused or not created. Each code has a message in every language. */
export type Problem =
  | { code: "tooLarge"; limitMb: number }
  | { code: "historyFull"; maxSetCount: number; limitMb: number }
  | { code: "emptyFile" | "unreadableFile" | "notUtf8" }
  | { code: "foreignFile" | "backupNotCsv" | "noSets" | "unitNeeded" }
  | { code: "missingColumn"; column: "date" | "exercise" | "weight" | "reps" }
  | { code: "repeatedColumn"; value: string }
  | { code: "brokenQuotes" | "surplusCells" | "unnamedSet"; row: number }
  | ({ code: CellProblemCode } & Cell)
  | {
      code: "notBackup" | "newerBackup" | "unreadableBackup" | "workoutRunning";
    }
  | { code: "tooMuchData" }
  | { code: "damagedBackup" | "damagedData"; location: string };

export class TransferError extends Error {
  readonly problem: Problem;

  constructor(problem: Problem) {
    super(JSON.stringify(problem));
    this.name = "TransferError";
    this.problem = problem;
  }
}

const QUOTED_LENGTH = 40;

export function cellError(
  code: CellProblemCode,
  { row, value }: Cell,
): TransferError {
  return new TransferError({ code, row, value: value.slice(0, QUOTED_LENGTH) });
}
