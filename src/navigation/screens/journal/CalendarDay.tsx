import { createContext, use, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { LIMITED_FONT_SCALE, radius, stroke, useTheme } from "../../../theme";
import type { LocalDay } from "../../../training/types";

export interface CalendarDays {
  today: LocalDay;
  selected: LocalDay | null;
  workoutsPerDay: Readonly<Record<LocalDay, number>> | undefined;
  onSelect: (day: LocalDay) => void;
}

/** The calendar library passes its day component only the date. */
export const CalendarDaysContext = createContext<CalendarDays | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const days = use(CalendarDaysContext);
  if (!date || !days) return null;
  const day = date.dateString;
  return (
    <DayButton
      day={day}
      today={days.today}
      workoutCount={days.workoutsPerDay?.[day] ?? 0}
      isSelected={day === days.selected}
      onSelect={days.onSelect}
    />
  );
}

interface DayButtonProps extends Pick<CalendarDays, "today" | "onSelect"> {
  day: LocalDay;
  workoutCount: number;
  isSelected: boolean;
}

/** Takes primitive props, so that a context change re-renders only the days that it affects. */
function DayButton({
  day,
  today,
  workoutCount,
  isSelected,
  onSelect,
}: DayButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const name = format.day(day, "long");
  const hasWorkout = workoutCount > 0;
  const isToday = day === today;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={
        hasWorkout
          ? `${name}, ${t("workoutCount", { count: workoutCount })}`
          : name
      }
      disabled={day > today && !hasWorkout}
      onPress={() => onSelect(day)}
      style={styles.centred}
    >
      {(hasWorkout || isToday || isSelected) && (
        <View
          style={[
            styles.circle,
            hasWorkout && { backgroundColor: colors.track },
            isToday && { borderWidth: stroke.outline, borderColor: colors.ink },
            isSelected && { backgroundColor: colors.ink },
          ]}
        />
      )}
      <Text
        variant={hasWorkout || isSelected ? "labelSmall" : "bodySmall"}
        tone={isSelected ? "onInk" : "ink"}
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {Number(day.slice(-2))}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  circle: {
    position: "absolute",
    width: 34,
    height: 34,
    borderRadius: radius.round,
    overflow: "hidden",
  },
});
