import type { Units } from "../../catalog/types";
import { toKg } from "../../training/equipment/weights";
import { memoize } from "../../utils/memoize";
import { fold } from "../../utils/text";
import { FILE_WEIGHT_KG, within } from "../limits";
import { createCellError, type Cell } from "../errors";
import { readAsThousands, readNumber } from "./numbers";
import type { Row } from "./table";
import type { FileWeight } from "./types";
import { findUnits } from "./units";

export interface WeightReader {
  /** Equal cells share one object. */
  readWeight(row: Row): FileWeight;
  /** Call after the last row. Settles weights such as `1,250` in place, by the file's other weights. */
  resolveAmbiguousWeights(): void;
}

interface AmbiguousWeight {
  weight: FileWeight;
  thousands: number;
  cell: Cell;
}

const UNIT_SUFFIX = /(kgs?|lbs?)$/i;

export function createWeightReader(delimiter: string): WeightReader {
  const readUnits = memoize((text: string) => findUnits(fold(text)));
  const getWeightsByText = memoize<Units | null, Map<string, FileWeight>>(
    () => new Map(),
  );
  const decimalMarks = new Set<string>();
  const ambiguousWeights: AmbiguousWeight[] = [];

  function parseWeight(cell: Cell, columnUnits: Units | null): FileWeight {
    const figure = cell.value.replace(UNIT_SUFFIX, "").trim();
    const units = readUnits(cell.value.slice(figure.length)) ?? columnUnits;
    const value = figure === "" ? 0 : readNumber(figure);
    if (
      value === null ||
      within(toKg(value, units ?? "kg"), FILE_WEIGHT_KG) === null
    ) {
      throw createCellError("badWeight", cell);
    }
    const weight = { value, units };
    // `1,250` could be a leg press, but `22.046` is no weight unless it is a decimal.
    const thousands = within(readAsThousands(figure), FILE_WEIGHT_KG);
    const mark = /([.,])\d+$/.exec(figure)?.[1];
    if (thousands !== null) ambiguousWeights.push({ weight, thousands, cell });
    else if (mark) decimalMarks.add(mark);
    return weight;
  }

  function findDecimalMark(): string | null {
    if (decimalMarks.size > 0 || delimiter !== ",")
      return decimalMarks.size === 1 ? [...decimalMarks].join() : null;
    // Points among commas are how every tracker writes its decimals.
    return ambiguousWeights.some(({ cell }) => cell.value.includes(","))
      ? null
      : ".";
  }

  return {
    readWeight(row) {
      const { text, titleUnits } = row.getWeightCell();
      const statedUnits = row.text("units");
      const units = statedUnits ? readUnits(statedUnits) : titleUnits;
      if (statedUnits && !units)
        throw createCellError("badUnit", row.cell("units"));
      const weightsByText = getWeightsByText(units);
      let weight = weightsByText.get(text);
      if (!weight) {
        weight = parseWeight({ row: row.number, value: text }, units);
        weightsByText.set(text, weight);
      }
      return weight;
    },
    resolveAmbiguousWeights() {
      const decimalMark = findDecimalMark();
      for (const { weight, thousands, cell } of ambiguousWeights) {
        if (!decimalMark) throw createCellError("ambiguousWeight", cell);
        if (!cell.value.includes(decimalMark)) weight.value = thousands;
      }
    },
  };
}
