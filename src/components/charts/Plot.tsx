import { memo, type ReactElement } from "react";
import { VictoryAxis } from "victory-native/lib/components/victory-axis";
import { VictoryBar } from "victory-native/lib/components/victory-bar";
import { VictoryLine } from "victory-native/lib/components/victory-line";
import { VictoryScatter } from "victory-native/lib/components/victory-scatter";
import { useFormat } from "../../hooks/useFormat";
import { fonts, typography, useTheme } from "../../theme";
import type { ChartLayout } from "./layout";

/** Beyond this many, full-sized dots would run together. */
const ROOMY_POINTS = 24;

interface PlotProps {
  layout: ChartLayout;
  color: string;
}

/** The gridlines and the bars or line, for an `Svg`. A moving finger does not redraw them. */
export const Plot = memo(function Plot({
  layout: { frame, ticks, points, barWidth },
  color,
}: PlotProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const layer = { ...frame, standalone: false };
  const data = points.map(({ x, value }) => ({ x, y: value }));
  return (
    <>
      <VictoryAxis
        {...layer}
        dependentAxis
        crossAxis={false}
        tickValues={ticks}
        tickFormat={(tick: number) => format.number(tick)}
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
        <VictoryBar
          {...layer}
          data={data.filter(({ y }) => y > 0)}
          barWidth={barWidth}
          cornerRadius={{ top: Math.min(4, barWidth / 2) }}
          style={{ data: { fill: color } }}
        />
      ) : (
        <>
          {data.length > 1 && (
            <VictoryLine
              {...layer}
              data={data}
              style={{
                data: {
                  stroke: color,
                  strokeWidth: 2.5,
                  strokeLinejoin: "round",
                },
              }}
            />
          )}
          <VictoryScatter
            {...layer}
            data={data.length > ROOMY_POINTS ? data.slice(-1) : data}
            size={4}
            style={{ data: { fill: color } }}
          />
        </>
      )}
    </>
  );
});
