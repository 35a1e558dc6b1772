import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, Polyline } from "react-native-svg";
import { countDaysBetween } from "../../training/dates";
import type { DayValue } from "../../training/history/trends";

const WIDTH = 56;
const HEIGHT = 30;
const DOT_RADIUS = 3;
/** The height stands for at least this share of the maximum, so that a small change looks small. */
const MIN_RANGE_SHARE = 0.08;

interface SparklineProps {
  /** Positive values, oldest first. */
  points: readonly DayValue[];
  color: string;
}

/** Decorative: the text beside it must state the change. */
export function Sparkline({ points, color }: SparklineProps): ReactNode {
  const [first, last] = [points[0], points.at(-1)];
  if (!first || !last || first.day === last.day) return null;
  const values = points.map(({ value }) => value);
  const [min, max] = [Math.min(...values), Math.max(...values)];
  const dayWidth =
    (WIDTH - 2 * DOT_RADIUS) / countDaysBetween(first.day, last.day);
  const unitHeight =
    (HEIGHT - 2 * DOT_RADIUS) / Math.max(max - min, max * MIN_RANGE_SHARE);
  const getX = ({ day }: DayValue): number =>
    DOT_RADIUS + countDaysBetween(first.day, day) * dayWidth;
  const getY = ({ value }: DayValue): number =>
    HEIGHT / 2 - (value - (min + max) / 2) * unitHeight;

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Polyline
          points={points
            .map((point) => `${getX(point)},${getY(point)}`)
            .join(" ")}
          fill="none"
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Circle cx={getX(last)} cy={getY(last)} r={DOT_RADIUS} fill={color} />
      </Svg>
    </View>
  );
}
