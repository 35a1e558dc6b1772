import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { Text, Touchable } from "../../../components";
import { LIMITED_FONT_SCALE, radius, stroke, useTheme } from "../../../theme";
import type { LocalDay } from "../../../training/types";

interface CalendarDayProps {
  day: LocalDay;
  /** The accessible name. */
  label: string;
  hasWorkout: boolean;
  isSelected: boolean;
  today: LocalDay;
  onSelect: (day: LocalDay) => void;
}

export const CalendarDay = memo(function CalendarDay({
  day,
  label,
  hasWorkout,
  isSelected,
  today,
  onSelect,
}: CalendarDayProps): ReactElement {
  const { colors } = useTheme();
  const isToday = day === today;
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={label}
      disabled={day > today && !hasWorkout}
      onPress={() => onSelect(day)}
      style={styles.cell}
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
});

const styles = StyleSheet.create({
  // Yoga adds `minWidth` to a flex share, which would make a day wider than a blank cell.
  cell: {
    flex: 1,
    minWidth: 0,
    alignItems: "center",
    justifyContent: "center",
  },
  circle: {
    position: "absolute",
    width: 34,
    height: 34,
    borderRadius: radius.round,
    overflow: "hidden",
  },
});
