import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useCurrentWeek } from "../../../hooks/useCurrentWeek";
import { LIMITED_FONT_SCALE, radius, useTheme } from "../../../theme";
import { listDays } from "../../../training/dates";
import { getWeekday, isTrainingDay } from "../../../training/schedule/schedule";

const CIRCLE_SIZE = 40;

interface WeekdayPickerProps {
  weekdays: number[];
  onToggle: (weekday: number) => void;
}

export function WeekdayPicker({
  weekdays,
  onToggle,
}: WeekdayPickerProps): ReactElement {
  const { colors } = useTheme();
  const format = useFormat();
  const days = listDays(useCurrentWeek(), 7);
  return (
    <View style={styles.row}>
      {days.map((day) => {
        const isSelected = isTrainingDay(weekdays, day);
        return (
          <Touchable
            key={day}
            guardsOnlyItself
            role="checkbox"
            aria-checked={isSelected}
            aria-label={format.day(day, "weekday")}
            onPress={() => onToggle(getWeekday(day))}
            style={styles.centered}
          >
            <View
              style={[
                styles.centered,
                styles.circle,
                { backgroundColor: isSelected ? colors.ink : colors.soft },
              ]}
            >
              <Text
                variant="labelSmall"
                tone={isSelected ? "onInk" : "ink"}
                maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              >
                {format.day(day, "weekdayInitial")}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", justifyContent: "space-between" },
  centered: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.round,
  },
  circle: { width: CIRCLE_SIZE, height: CIRCLE_SIZE },
});
