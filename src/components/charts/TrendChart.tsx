import { useMemo, useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Svg, { Rect } from "react-native-svg";
import { useCurrentWeek } from "../../hooks/useCurrentWeek";
import { useFormat } from "../../hooks/useFormat";
import { useServices } from "../../hooks/useServices";
import { useViewLength } from "../../hooks/useViewLength";
import { space, useTheme } from "../../theme";
import { countDaysBetween } from "../../training/dates";
import type { DayValue } from "../../training/history/trends";
import type { LocalDay } from "../../training/types";
import { Text } from "../Text";
import { CHART_HEIGHT, layOut, findNearestPoint, type Series } from "./layout";
import { Plot } from "./Plot";

/** On a longer date range, dates need their year. */
const YEARLESS_DAYS = 300;

export interface Reading {
  label: string;
  value: string;
}

interface TrendChartProps {
  /** Opens the summary that a screen reader gives. */
  title: string;
  /** Keep it the same object between renders. */
  series: Series;
  color: string;
  read: (point: DayValue) => Reading;
  /** Shown until a point is touched. The default is the latest point. */
  resting?: Reading;
  /** Stands beside the reading. */
  aside?: ReactNode;
}

export function TrendChart({
  title,
  series,
  color,
  read,
  resting,
  aside,
}: TrendChartProps): ReactElement {
  const { t } = useTranslation(["charts", "recap"]);
  const { colors } = useTheme();
  const format = useFormat();
  const { haptics } = useServices();
  const currentWeek = useCurrentWeek();
  const [width, plotProps] = useViewLength("width");
  const [touchedDay, setTouchedDay] = useState<LocalDay | null>(null);
  const layout = useMemo(
    () =>
      series.points.length > 0 ? layOut(series, width, currentWeek) : null,
    [series, width, currentWeek],
  );

  const first = layout?.points[0];
  const last = layout?.points.at(-1);
  if (!layout || !first || !last) {
    return (
      <View style={styles.nothing}>
        <Text variant="bodySmall" tone="muted" align="center">
          {t("nothingInRange")}
        </Text>
      </View>
    );
  }

  const { points, barWidth, frame, dates, currentWeekLeft } = layout;
  const touched = points.find(({ day }) => day === touchedDay);
  const reading = touched ? read(touched) : (resting ?? read(last));
  const highest = points.reduce((most, point) =>
    point.value > most.value ? point : most,
  );
  const markerWidth = barWidth ? barWidth * 1.5 : 2;
  const dateStyle =
    countDaysBetween(series.from, series.to) > YEARLESS_DAYS
      ? "medium"
      : "short";

  function spoken(point: DayValue): string {
    const { label, value } = read(point);
    return `${value}, ${label}`;
  }

  function dragTo(x: number): void {
    const { day } = findNearestPoint(points, x);
    if (day === touchedDay) return;
    haptics.tick();
    setTouchedDay(day);
  }

  const touch = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-12, 12])
      .onUpdate(({ x }) => dragTo(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(10)
      .onStart(({ x }) => {
        const { day } = findNearestPoint(points, x);
        setTouchedDay((earlier) => (earlier === day ? null : day));
      }),
  );

  return (
    <View testID="chart" style={styles.chart}>
      <View style={styles.top}>
        <View accessible testID="chart-reading" style={styles.reading}>
          <Text variant="caption" tone="muted" numberOfLines={1}>
            {reading.label}
          </Text>
          <Text variant="cardTitle">{reading.value}</Text>
        </View>
        {!touched && aside}
      </View>
      <GestureDetector gesture={touch}>
        <View
          accessible
          collapsable={false}
          role="img"
          aria-label={t("spoken", {
            title,
            first: spoken(first),
            last: spoken(last),
            highest: spoken(highest),
          })}
        >
          <View aria-hidden style={styles.plot} {...plotProps}>
            {width > 0 && (
              <Svg width={width} height={CHART_HEIGHT}>
                {currentWeekLeft !== undefined && (
                  <Rect
                    x={currentWeekLeft}
                    width={
                      width -
                      currentWeekLeft -
                      (barWidth ? frame.padding.right : 0)
                    }
                    height={CHART_HEIGHT - frame.padding.bottom}
                    rx={6}
                    fill={colors.soft}
                  />
                )}
                {touched && (
                  <Rect
                    x={touched.left - markerWidth / 2}
                    width={markerWidth}
                    height={CHART_HEIGHT - frame.padding.bottom}
                    rx={Math.min(4, markerWidth / 2)}
                    fill={colors.outline}
                  />
                )}
                <Plot
                  layout={layout}
                  color={color}
                  isPercent={series.isPercent}
                />
              </Svg>
            )}
          </View>
          <View
            aria-hidden
            style={[styles.dates, { paddingLeft: frame.padding.left }]}
          >
            {dates.map((day) => (
              <Text
                key={day}
                variant="tiny"
                tone="muted"
                maxFontSizeMultiplier={1.15}
              >
                {day >= currentWeek
                  ? t("recap:current.week")
                  : format.day(day, dateStyle)}
              </Text>
            ))}
          </View>
        </View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.md },
  top: { flexDirection: "row", alignItems: "center", gap: space.md },
  reading: { flex: 1 },
  plot: { height: CHART_HEIGHT, pointerEvents: "none" },
  dates: { flexDirection: "row", justifyContent: "space-between" },
  nothing: {
    height: CHART_HEIGHT,
    justifyContent: "center",
    paddingHorizontal: space.xl,
  },
});
