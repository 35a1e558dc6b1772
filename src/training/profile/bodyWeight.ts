import type { Units } from "../../catalog/types";
import type { Range } from "../limits";
import { readTypedNumber } from "../typedNumber";
import { toKg } from "../equipment/weights";
import type { LocalDay } from "../types";

export interface BodyWeightEntry {
  day: LocalDay;
  weightKg: number;
}

export const BODY_WEIGHT: Record<Units, Range> = {
  kg: { min: 25, max: 300 },
  lb: { min: 55, max: 660 },
};

/** Kilograms, or null where the field was left empty. */
export function readBodyWeight(
  text: string,
  units: Units,
): number | null | "invalid" {
  if (text.trim() === "") return null;
  const typed = readTypedNumber(text);
  const { min, max } = BODY_WEIGHT[units];
  return typed === null || typed < min || typed > max
    ? "invalid"
    : toKg(typed, units);
}
