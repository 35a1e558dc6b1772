import type { Range } from "../motion/types";

export type Check =
  | "catalog"
  | "joint limit"
  | "reach"
  | "form"
  | "pop"
  | "loop seam"
  | "foot slide"
  | "balance"
  | "floor"
  | "furniture"
  | "rests"
  | "limbs cross"
  | "dumbbell collision"
  | "muscle hidden";

/** Keeps the worst failure of each check. */
export class Findings {
  readonly failures = new Map<Check, { message: string; excess: number }>();

  expect(
    check: Check,
    subject: string,
    value: number,
    [low, high]: Range,
  ): void {
    if (value >= low && value <= high) return;
    const excess = Number.isNaN(value)
      ? Infinity
      : Math.max(low - value, value - high);
    if (excess <= (this.failures.get(check)?.excess ?? 0)) return;
    this.failures.set(check, {
      excess,
      message: `${subject} is ${value.toFixed(1)}, expected ${low.toFixed(1)} to ${high.toFixed(1)}`,
    });
  }
}
