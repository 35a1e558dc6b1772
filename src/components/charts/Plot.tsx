import { memo, useId, type ReactElement } from "react";
import { Defs, LinearGradient, Path, Stop } from "react-native-svg";
import { VictoryArea } from "victory-native/lib/components/victory-area";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";
import { VictoryScatter } from "victory-native/lib/components/victory-scatter";
import { useFormat } from "../../hooks/useFormat";
import { fonts, typography, useTheme } from "../../theme";
import {
  buildBarsPath,
  omitCrowdedPoints,
  type ChartLayout,
  type PlacedPoint,
} from "./layout";

const DOT_RADIUS = 4.5;
/** A denser line marks only its last point. */
const MAX_DOT_COUNT = 24;

function toDatum({ x, value }: PlacedPoint): { x: number; y: number } {
  return { x, y: value };
}

interface PlotProps {
  layout: ChartLayout;
  color: string;
  isPercent?: boolean;
}

/** The gridlines and the bars or line, for an `Svg`. Memoized, so that a pan gesture does not re-render them. */
export const Plot = memo(function Plot({
  layout: { frame, ticks, points, barWidth, currentWeekLeft = 0 },
  color,
  isPercent,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const gradientId = useId();
  const layer = { ...frame, standalone: false };
  const isCurrent = ({ left }: PlacedPoint): boolean => left > currentWeekLeft;
  const data = points.map(toDatum);
  const dots =
    points.length > MAX_DOT_COUNT
      ? data.slice(-1)
      : omitCrowdedPoints(points, 2.5 * DOT_RADIUS).map(toDatum);
  return (
    <>
      <VictoryAxis
        {...layer}
        dependentAxis
        crossAxis={false}
        tickValues={ticks}
        tickFormat={(tick: number) =>
          isPercent ? format.percent(tick / 100) : format.number(tick)
        }
        style={{
          axis: { stroke: "none" },
          grid: { stroke: colors.track, strokeDasharray: "3,5" },
          tickLabels: {
            fill: colors.muted,
            fontFamily: fonts.medium,
            fontSize: typography.tiny.fontSize,
            padding: 6,
          },
        }}
      />
      {barWidth ? (
        <>
          <Path
            d={buildBarsPath(
              points.filter((point) => !isCurrent(point)),
              barWidth,
            )}
            fill={colors.faint}
          />
          <Path
            d={buildBarsPath(points.filter(isCurrent), barWidth)}
            fill={color}
          />
        </>
      ) : (
        <>
          <Defs>
            <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
              <Stop offset={0} stopColor={color} stopOpacity={0.16} />
              <Stop offset={1} stopColor={color} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          {data.length > 1 && (
            <VictoryArea
              {...layer}
              data={data}
              style={{
                data: {
                  fill: `url(#${gradientId})`,
                  stroke: color,
                  strokeWidth: 2.5,
                  strokeLinejoin: "round",
                },
              }}
            />
          )}
          <VictoryScatter
            {...layer}
            data={data.slice(-1)}
            size={8}
            style={{ data: { fill: color, fillOpacity: 0.2 } }}
          />
          <VictoryScatter
            {...layer}
            data={dots}
            size={DOT_RADIUS}
            style={{
              data: { fill: color, stroke: colors.card, strokeWidth: 1.5 },
            }}
          />
        </>
      )}
    </>
  );
});
