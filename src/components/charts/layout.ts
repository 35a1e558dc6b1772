import { addDays, countDaysBetween } from "../../training/dates";
import type { DateRange, DayValue } from "../../training/history/trends";
import type { LocalDay } from "../../training/types";

export const CHART_HEIGHT = 190;
const MOST_GAPS = 4;
/** The space above and below a line, as a share of its height. */
const MARGIN_SHARE = 0.1;
const DIGIT_WIDTH = 6.5;
const BOTTOM_PADDING = 8;
const MAX_BAR_RADIUS = 4;

export interface Series extends DateRange {
  /** In the units that the axis shows. */
  points: readonly DayValue[];
  /** Draws bars, each this many days wide, instead of a line. */
  barDays?: number;
  /** Whether the values are percentages. */
  isPercent?: boolean;
}

/** Round whole numbers that enclose the values, five at most. */
function roundTicks(low: number, high: number): number[] {
  for (let magnitude = 1; ; magnitude *= 10) {
    for (const step of [magnitude, 2 * magnitude, 5 * magnitude]) {
      const first = Math.floor(low / step);
      const gaps = Math.max(1, Math.ceil(high / step) - first);
      if (gaps <= MOST_GAPS) {
        return Array.from(
          { length: gaps + 1 },
          (_, gap) => (first + gap) * step,
        );
      }
    }
  }
}

export interface PlacedPoint extends DayValue {
  /** Days into the date range. */
  x: number;
  /** From the chart's left edge, in points. */
  left: number;
  /** From the chart's bottom gridline, in points. */
  bottom: number;
}

export interface ChartLayout {
  frame: {
    width: number;
    height: number;
    padding: { top: number; right: number; bottom: number; left: number };
    domain: { x: [number, number]; y: [number, number] };
  };
  ticks: number[];
  dates: LocalDay[];
  points: PlacedPoint[];
  /** Undefined for a line. */
  barWidth?: number;
  /** Where the current week begins, from the left edge. Undefined if the chart ends before it. */
  currentWeekLeft?: number;
}

export function layOut(
  { from, to, points, barDays = 0, isPercent }: Series,
  width: number,
  currentWeek: LocalDay,
): ChartLayout {
  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const margin = MARGIN_SHARE * (max - min || Math.abs(max));
  const ticks = barDays
    ? roundTicks(0, max)
    : roundTicks(min < 0 ? min : Math.max(0, min - margin), max + margin);
  const top = Math.max(...ticks);
  const padding = {
    top: 8,
    right: 8,
    bottom: BOTTOM_PADDING,
    left: (String(top).length + (isPercent ? 4 : 2)) * DIGIT_WIDTH,
  };
  const days = barDays ? points.length * barDays : countDaysBetween(from, to);
  const dayWidth = (width - padding.left - padding.right) / days;
  const currentWeekX = barDays
    ? days - barDays
    : countDaysBetween(from, currentWeek) - 0.5;
  const minTick = Math.min(...ticks);
  const unitHeight =
    (CHART_HEIGHT - padding.top - padding.bottom) / (top - minTick);
  return {
    frame: {
      width,
      height: CHART_HEIGHT,
      padding,
      domain: { x: [0, days], y: [minTick, top] },
    },
    ticks,
    dates: [from, addDays(from, Math.floor(days / 2)), to],
    points: points.map((point) => {
      const x = countDaysBetween(from, point.day) + barDays / 2;
      return {
        ...point,
        x,
        left: padding.left + x * dayWidth,
        bottom: (point.value - minTick) * unitHeight,
      };
    }),
    barWidth: barDays ? barDays * dayWidth * 0.66 : undefined,
    currentWeekLeft:
      currentWeek <= to ? padding.left + currentWeekX * dayWidth : undefined,
  };
}

/** Returns all bars as one SVG path, which is one native view however many there are. */
export function buildBarsPath(
  points: readonly PlacedPoint[],
  barWidth: number,
): string {
  return points
    .filter(({ bottom }) => bottom > 0)
    .map(({ left, bottom: height }) => {
      const radius = Math.min(MAX_BAR_RADIUS, barWidth / 2, height);
      const arc = `a${radius} ${radius} 0 0 1 ${radius}`;
      return [
        `M${left - barWidth / 2} ${CHART_HEIGHT - BOTTOM_PADDING}`,
        `v${radius - height}`,
        `${arc} ${-radius}`,
        `h${barWidth - 2 * radius}`,
        `${arc} ${radius}`,
        `v${height - radius}z`,
      ].join("");
    })
    .join("");
}

export function findNearestPoint(
  points: readonly PlacedPoint[],
  left: number,
): PlacedPoint {
  return points.reduce((nearest, point) =>
    Math.abs(point.left - left) < Math.abs(nearest.left - left)
      ? point
      : nearest,
  );
}

/** Omits each point within `minDistance` of the first or the next one. The first and the last always stay. */
export function omitCrowdedPoints(
  points: readonly PlacedPoint[],
  minDistance: number,
): PlacedPoint[] {
  return points.filter((point, index) => {
    const [first, next] = [points[0], points[index + 1]];
    if (!first || !next || point === first) return true;
    return [first, next].every(
      ({ left, bottom }) =>
        Math.hypot(left - point.left, bottom - point.bottom) > minDistance,
    );
  });
}
