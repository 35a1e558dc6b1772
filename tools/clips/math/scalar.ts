export type Vec3 = readonly [x: number, y: number, z: number];

export const RADIANS = Math.PI / 180;

export function clamp(value: number, low = 0, high = 1): number {
  return value < low ? low : value > high ? high : value;
}

export function mix(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Several times faster than Math.hypot, which guards against overflow. */
export function length(x: number, y: number, z = 0): number {
  return Math.sqrt(x * x + y * y + z * z);
}

/** Rises smoothly from 0 at `from` to 1 at `to`, which may be the smaller. */
export function ramp(from: number, to: number, value: number): number {
  const t = clamp((value - from) / (to - from));
  return t * t * (3 - 2 * t);
}
