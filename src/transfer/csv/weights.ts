import type { Units } from "../../catalog/types";
import { toKg } from "../../training/weights";
import { FILE_WEIGHT_KG, within } from "../limits";
import { cellError } from "../problems";
import { memoize } from "../../utils/memoize";
import { fold } from "../../utils/text";
import { readAsThousands, readNumber } from "./numbers";
import type { Row, Table } from "./table";
import type { FileSet } from "./types";

type Weight = Pick<FileSet, "weight" | "units">;

const UNIT_SUFFIX = /(kgs?|lbs?)$/i;

export function unitsNamed(folded: string): Units | null {
  if (/^(kgs?|kilos?|kilograms?)$/.test(folded)) return "kg";
  return /^(lbs?|pounds?)$/.test(folded) ? "lb" : null;
}

function withoutUnit(text: string): string {
  return text.replace(UNIT_SUFFIX, "").trim();
}

/** `1,250` could be a leg press, but `22.046` is no weight unless it is a decimal. */
function plausibleThousands(figure: string): number | null {
  return within(readAsThousands(figure), FILE_WEIGHT_KG);
}

/** The decimal mark, if the weights that leave no doubt agree on one. */
function decimalMarkOf({ rows, delimiter }: Table): string | null {
  const marks = new Set<string>();
  for (const row of rows) {
    const figure = withoutUnit(row.text("weight"));
    const mark = /([.,])\d+$/.exec(figure)?.[1];
    if (mark && plausibleThousands(figure) === null) marks.add(mark);
  }
  if (marks.size === 0 && delimiter === ",") {
    // Points among commas are how every tracker writes its decimals.
    return rows.some((row) => row.text("weight").includes(",")) ? null : ".";
  }
  return marks.size === 1 ? [...marks].join() : null;
}

export function createWeightReader(table: Table): (row: Row) => Weight {
  let decimalMark: string | null | undefined;
  const unitsIn = memoize((text: string) => unitsNamed(fold(text)));

  const readCell = memoize((text: string) => {
    const figure = withoutUnit(text);
    const units = unitsIn(text.slice(figure.length));
    if (figure === "") return { weight: 0, units };
    const thousands = plausibleThousands(figure);
    if (thousands !== null) {
      decimalMark ??= decimalMarkOf(table);
      if (!decimalMark) return "ambiguousWeight";
      if (!figure.includes(decimalMark)) return { weight: thousands, units };
    }
    const weight = readNumber(figure);
    return weight === null ? "badWeight" : { weight, units };
  });

  return (row) => {
    const read = readCell(row.text("weight"));
    if (typeof read === "string") throw cellError(read, row.cell("weight"));
    const stated = row.text("units");
    const rowUnits = stated ? unitsIn(stated) : table.header.units;
    if (stated && !rowUnits) throw cellError("badUnit", row.cell("units"));
    const units = read.units ?? rowUnits;
    if (within(toKg(read.weight, units ?? "kg"), FILE_WEIGHT_KG) === null) {
      throw cellError("badWeight", row.cell("weight"));
    }
    return { weight: read.weight, units };
  };
}
