/** The steps run clockwise over this angle, and leave a gap at the bottom. */
const ARC_DEGREES = 270;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** The share of the arc that ticks may cover, so that many of them stay apart. */
const MAX_TICK_SHARE = 0.5;

interface TickProps {
  x1: number;
  y1: number;
  x2: number;
  y2: number;
  strokeWidth: number;
  strokeLinecap: "round";
}

/** Returns the angle of step `index`, clockwise from the top. */
export function getTickDegrees(index: number, stepCount: number): number {
  return stepCount > 1 ? ARC_DEGREES * (index / (stepCount - 1) - 0.5) : 0;
}

/** Returns the position of step `index`, relative to the dial's center. */
export function getDialPoint(
  index: number,
  stepCount: number,
  radius: number,
): { x: number; y: number } {
  const angle = getTickDegrees(index, stepCount) * RADIANS_PER_DEGREE;
  return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
}

/** Returns the props of the `Line` that marks step `index`. */
export function getTickProps(
  index: number,
  stepCount: number,
  tick: { innerRadius: number; outerRadius: number; width: number },
): TickProps {
  const inner = getDialPoint(index, stepCount, tick.innerRadius);
  const outer = getDialPoint(index, stepCount, tick.outerRadius);
  const maxWidth =
    (MAX_TICK_SHARE * ARC_DEGREES * RADIANS_PER_DEGREE * tick.innerRadius) /
    stepCount;
  return {
    x1: inner.x,
    y1: inner.y,
    x2: outer.x,
    y2: outer.y,
    strokeWidth: Math.min(tick.width, maxWidth),
    strokeLinecap: "round",
  };
}
