import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar } from "react-native-calendars";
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
  monthOf,
  type DaySpan,
} from "../../../training/trends";
import type { LocalDay } from "../../../training/types";
import {
  CalendarDay,
  CalendarDaysContext,
  type CalendarDays,
} from "./CalendarDay";
import { MonthHeader } from "./MonthHeader";

const THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const SWIPE = 30;

/** The library's own header names months from a global table, not in the app's locale. */
function NoHeader(): null {
  return null;
}

interface MonthCalendarProps extends Pick<
  CalendarDays,
  "selected" | "onSelect"
> {
  month: DaySpan;
  onMonth: (month: DaySpan) => void;
}

export function MonthCalendar({
  month,
  onMonth,
  selected,
  onSelect,
}: MonthCalendarProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { weekStart } = useServices().device;
  const workoutsPerDay = useWorkoutsPerDayQuery(month).data;
  const trained = useJournalSpanQuery().data ?? { from: today, to: today };
  const reach = { from: trained.from, to: getCalendarEnd(today, trained.to) };
  const week = Array.from({ length: 7 }, (_, index) =>
    addDays(startOfWeek(today, weekStart), index),
  );

  function show(day: LocalDay): void {
    onMonth(monthOf(day > reach.to ? reach.to : day));
  }

  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE, SWIPE])
    .failOffsetY([-SWIPE / 2, SWIPE / 2])
    .onEnd(({ translationX }) =>
      show(translationX > 0 ? addDays(month.from, -1) : addDays(month.to, 1)),
    );

  return (
    <Card testID="calendar" style={styles.card}>
      <MonthHeader month={month} reach={reach} onShow={show} />
      <View aria-hidden style={styles.week}>
        {week.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            align="center"
            style={styles.weekday}
          >
            {format.day(day, "weekdayInitial")}
          </Text>
        ))}
      </View>
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <View collapsable={false}>
          <CalendarDaysContext
            value={{ today, selected, workoutsPerDay, onSelect }}
          >
            <Calendar
              hideExtraDays
              initialDate={month.from}
              firstDay={weekStart}
              customHeader={NoHeader}
              dayComponent={CalendarDay}
              theme={THEME}
              style={styles.grid}
            />
          </CalendarDaysContext>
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
  weekday: { flex: 1 },
  grid: { paddingLeft: 0, paddingRight: 0 },
});
