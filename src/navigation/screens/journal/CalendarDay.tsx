import { createContext, use, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { DateData } from "react-native-calendars";
import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { radius, stroke, useTheme } from "../../../theme";
import type { LocalDay } from "../../../training/types";

export interface CalendarDays {
  today: LocalDay;
  selected: LocalDay | null;
  workoutsPerDay: Readonly<Record<LocalDay, number>> | undefined;
  onSelect: (day: LocalDay) => void;
}

/** The calendar library hands a day nothing of ours but its date. */
export const CalendarDaysContext = createContext<CalendarDays | null>(null);

export function CalendarDay({ date }: { date?: DateData }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const format = useFormat();
  const days = use(CalendarDaysContext);
  if (!date || !days) return null;

  const day = date.dateString;
  const count = days.workoutsPerDay?.[day] ?? 0;
  const isSelected = day === days.selected;
  const name = format.day(day, "long");
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={count > 0 ? `${name}, ${t("workoutCount", { count })}` : name}
      disabled={day > days.today && count === 0}
      onPress={() => days.onSelect(day)}
      style={styles.centred}
    >
      <View
        style={[
          styles.centred,
          styles.circle,
          count > 0 && { backgroundColor: colors.track },
          day === days.today && {
            borderWidth: stroke.outline,
            borderColor: colors.ink,
          },
          isSelected && { backgroundColor: colors.ink },
        ]}
      >
        <Text
          variant={count > 0 || isSelected ? "labelSmall" : "bodySmall"}
          tone={isSelected ? "onInk" : "ink"}
          maxFontSizeMultiplier={1.25}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  centred: { alignItems: "center", justifyContent: "center" },
  circle: {
    width: 34,
    height: 34,
    borderRadius: radius.round,
    overflow: "hidden",
  },
});
