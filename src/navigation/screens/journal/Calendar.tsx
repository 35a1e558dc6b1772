import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Card, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import {
  useJournalDateRangeQuery,
  useWorkoutsPerDayQuery,
} from "../../../store/history/reads";
import { radius, space } from "../../../theme";
import { addDays, listDays, startOfWeek } from "../../../training/dates";
import {
  getCalendarRange,
  type CalendarUnit,
} from "../../../training/history/calendar";
import {
  getCalendarEnd,
  getCalendarWeeks,
} from "../../../training/history/trends";
import type { LocalDay } from "../../../training/types";
import { CalendarDay } from "./CalendarDay";
import { CalendarHeader } from "./CalendarHeader";

const SWIPE = 30;

function WeekdayInitials({ firstDay }: { firstDay: LocalDay }): ReactElement {
  const format = useFormat();
  return (
    <View aria-hidden style={styles.week}>
      {listDays(firstDay, 7).map((day) => (
        <Text
          key={day}
          variant="caption"
          tone="muted"
          align="center"
          style={styles.cell}
        >
          {format.day(day, "weekdayInitial")}
        </Text>
      ))}
    </View>
  );
}

interface CalendarProps {
  /** The calendar shows this day's week or month. */
  shownDay: LocalDay;
  unit: CalendarUnit;
  selected: LocalDay | null;
  onShow: (day: LocalDay) => void;
  onToggleUnit: () => void;
  onSelect: (day: LocalDay) => void;
}

export function Calendar({
  shownDay,
  unit,
  selected,
  onShow,
  onToggleUnit,
  onSelect,
}: CalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { weekStart, announce } = useServices().device;
  const dateRange = getCalendarRange(shownDay, unit, weekStart);
  const workoutsPerDay = useWorkoutsPerDayQuery(dateRange).data;
  const trained = useJournalDateRangeQuery().data ?? { from: today, to: today };
  const reach = { from: trained.from, to: getCalendarEnd(today, trained.to) };

  function showDay(day: LocalDay): void {
    const reachableDay = day > reach.to ? reach.to : day;
    onShow(reachableDay);
    const { from } = getCalendarRange(reachableDay, unit, weekStart);
    announce(format.day(from, unit === "week" ? "long" : "monthYear"));
  }

  function renderCell(day: LocalDay | null, columnIndex: number): ReactElement {
    if (day === null) return <View key={columnIndex} style={styles.cell} />;
    const count = workoutsPerDay?.[day] ?? 0;
    const date = format.day(day, "long");
    return (
      <CalendarDay
        key={columnIndex}
        day={day}
        label={count > 0 ? `${date}, ${t("workoutCount", { count })}` : date}
        hasWorkout={count > 0}
        isSelected={day === selected}
        today={today}
        onSelect={onSelect}
      />
    );
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .failOffsetY([-SWIPE / 2, SWIPE / 2])
    .onEnd(({ translationX }) =>
      showDay(
        translationX > 0
          ? addDays(dateRange.from, -1)
          : addDays(dateRange.to, 1),
      ),
    );

  return (
    <Card testID="calendar" style={styles.card}>
      <CalendarHeader
        shownDay={shownDay}
        unit={unit}
        dateRange={dateRange}
        reach={reach}
        onShow={showDay}
        onToggleUnit={onToggleUnit}
      />
      <WeekdayInitials firstDay={startOfWeek(today, weekStart)} />
      <GestureDetector gesture={swipe}>
        <View collapsable={false}>
          {getCalendarWeeks(dateRange, weekStart).map((days, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {days.map(renderCell)}
            </View>
          ))}
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    borderRadius: radius.listCard,
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
  week: { flexDirection: "row", paddingVertical: space.xxs },
  row: { flexDirection: "row" },
  cell: { flex: 1 },
});
