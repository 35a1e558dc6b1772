import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text } from "../../../components";
import type { RecapReport } from "../../../db/history/recaps";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { MINIMAL_FONT_SCALE, radius, useTheme } from "../../../theme";
import { addDays } from "../../../training/dates";
import { getCalendarWeeks } from "../../../training/history/trends";
import type { LocalDay } from "../../../training/types";

const DOT_SIZE = 30;

/** A week or month as rows of days. Decorative: the headline above it gives the count. */
export function TrainedDays({
  dateRange,
  trainedDays,
}: Pick<RecapReport, "dateRange" | "trainedDays">): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const currentWeek = useCurrentWeek();
  const weeks = getCalendarWeeks(dateRange, useServices().device.weekStart);

  function renderDay(day: LocalDay): ReactElement {
    const isTrained = trainedDays.includes(day);
    return (
      <View
        style={[
          styles.dot,
          { backgroundColor: isTrained ? colors.ink : colors.soft },
        ]}
      >
        <Text
          variant="captionStrong"
          tone={isTrained ? "onInk" : "muted"}
          maxFontSizeMultiplier={MINIMAL_FONT_SCALE}
        >
          {format.number(new Date(day).getUTCDate())}
        </Text>
      </View>
    );
  }

  return (
    <View aria-hidden style={styles.grid}>
      <View style={styles.week}>
        {Array.from({ length: 7 }, (_, index) => (
          <View key={index} style={styles.cell}>
            <Text variant="tiny" tone="muted">
              {format.day(addDays(currentWeek, index), "weekdayInitial")}
            </Text>
          </View>
        ))}
      </View>
      {weeks.map((days, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {days.map((day, index) => (
            <View key={index} style={styles.cell}>
              {day && renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 6 },
  week: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center" },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
});
