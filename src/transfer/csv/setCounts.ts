import type { Range } from "../../training/limits";
import { within } from "../limits";
import { createCellError, type Cell } from "../errors";
import { readNumber } from "./numbers";
import type { Row } from "./table";

const SETS_PER_ROW: Range = { min: 0, max: 100 };

/** Reads the "Sets" column of a hand-kept spreadsheet. */
export interface SetCountReader {
  /** Returns how many equal sets `row` stands for. */
  readSetCount(row: Row): number;
  /** Call after the last row. Throws if most exercises run 1, 2, 3, which may number their sets. */
  assertUnambiguous(): void;
}

export function createSetCountReader(): SetCountReader {
  // By exercise, because a superset's rows alternate.
  const previousRows = new Map<string, { date: string; setCount: number }>();
  let pluralRowCount = 0;
  let sequentialRowCount = 0;
  let firstPluralCell: Cell | undefined;
  return {
    readSetCount(row) {
      if (!row.text("setCount")) return 1;
      const cell = row.cell("setCount");
      const setCount = within(readNumber(cell.value), SETS_PER_ROW);
      if (setCount === null || !Number.isInteger(setCount))
        throw createCellError("badSetCount", cell);
      const date = row.text("date");
      const previous = previousRows.get(row.text("exercise"));
      previousRows.set(row.text("exercise"), { date, setCount });
      if (setCount > 1) {
        firstPluralCell ??= cell;
        pluralRowCount++;
        if (previous?.date === date && setCount === previous.setCount + 1)
          sequentialRowCount++;
      }
      return setCount;
    },
    assertUnambiguous() {
      if (firstPluralCell && sequentialRowCount * 2 > pluralRowCount)
        throw createCellError("ambiguousSetCount", firstPluralCell);
    },
  };
}
