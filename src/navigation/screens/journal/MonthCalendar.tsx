import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { Card, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import {
  useJournalSpanQuery,
  useWorkoutsPerDayQuery,
} from "../../../store/progress/reads";
import { radius, space } from "../../../theme";
import { addDays, startOfWeek } from "../../../training/dates";
import {
  getCalendarEnd,
  getCalendarWeeks,
  monthOf,
  type DaySpan,
} from "../../../training/trends";
import type { LocalDay } from "../../../training/types";
import { CalendarDay } from "./CalendarDay";
import { MonthHeader } from "./MonthHeader";

const SWIPE = 30;

function WeekdayInitials({ firstDay }: { firstDay: LocalDay }): ReactElement {
  const format = useFormat();
  const week = Array.from({ length: 7 }, (_, index) =>
    addDays(firstDay, index),
  );
  return (
    <View aria-hidden style={styles.week}>
      {week.map((day) => (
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

interface MonthCalendarProps {
  month: DaySpan;
  onMonth: (month: DaySpan) => void;
  selected: LocalDay | null;
  onSelect: (day: LocalDay) => void;
}

export function MonthCalendar({
  month,
  onMonth,
  selected,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const { weekStart, announce } = useServices().device;
  const workoutsPerDay = useWorkoutsPerDayQuery(month).data;
  const trained = useJournalSpanQuery().data ?? { from: today, to: today };
  const reach = { from: trained.from, to: getCalendarEnd(today, trained.to) };

  function showMonthOf(day: LocalDay): void {
    const nextMonth = monthOf(day > reach.to ? reach.to : day);
    onMonth(nextMonth);
    announce(format.day(nextMonth.from, "monthYear"));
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
      showMonthOf(
        translationX > 0 ? addDays(month.from, -1) : addDays(month.to, 1),
      ),
    );

  return (
    <Card testID="calendar" style={styles.card}>
      <MonthHeader month={month} reach={reach} onShow={showMonthOf} />
      <WeekdayInitials firstDay={startOfWeek(today, weekStart)} />
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          {getCalendarWeeks(month, weekStart).map((days, rowIndex) => (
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
