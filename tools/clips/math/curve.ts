import { clamp, mix } from "./scalar";

export interface Knot<Value = number> {
  at: number;
  value: Value;
}

type Slope = (knots: Knot[], index: number) => number;

function secant(from: Knot, to: Knot): number {
  return (to.value - from.value) / (to.at - from.at);
}

function centralSlope(knots: Knot[], index: number): number {
  const knot = knots[index]!;
  return secant(knots[index - 1] ?? knot, knots[index + 1] ?? knot);
}

/** The slope of the parabola through the nearest three knots, limited so that the curve never overshoots. */
function monotoneSlope(knots: Knot[], index: number): number {
  if (knots.length < 3) return centralSlope(knots, index);
  const middle = clamp(index, 1, knots.length - 2);
  const [a, b, c] = [knots[middle - 1]!, knots[middle]!, knots[middle + 1]!];
  const curvature = (secant(b, c) - secant(a, b)) / (c.at - a.at);
  const slope = secant(a, b) + curvature * (2 * knots[index]!.at - a.at - b.at);
  const before = index > middle ? secant(b, c) : secant(a, b);
  const after = index < middle ? secant(a, b) : secant(b, c);
  if (before * after <= 0 || slope * after <= 0) return 0;
  const limit = 3 * Math.min(Math.abs(before), Math.abs(after));
  return clamp(slope, -limit, limit);
}

function hermite(knots: Knot[], at: number, slope: Slope): number {
  let index = 0;
  while (index < knots.length - 2 && at > knots[index + 1]!.at) index++;
  const [from, to] = [knots[index]!, knots[index + 1]!];
  const span = to.at - from.at;
  const t = clamp((at - from.at) / span);
  const lean = (1 - t) * slope(knots, index) - t * slope(knots, index + 1);
  return (
    mix(from.value, to.value, t * t * (3 - 2 * t)) + span * t * (1 - t) * lean
  );
}

export function smoothCurve(knots: Knot[], at: number): number {
  return hermite(knots, at, centralSlope);
}

/** Stays flat between equal knots, so a planted foot stays planted. */
export function monotoneCurve(knots: Knot[], at: number): number {
  return hermite(knots, at, monotoneSlope);
}
