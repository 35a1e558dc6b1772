import type { Units } from "../../catalog/types";

export function findUnits(foldedText: string): Units | null {
  if (/^(kgs?|kilos?|kilograms?)$/.test(foldedText)) return "kg";
  return /^(lbs?|pounds?)$/.test(foldedText) ? "lb" : null;
}
