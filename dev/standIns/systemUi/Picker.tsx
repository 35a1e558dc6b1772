import { useRef, useState, type ReactElement } from "react";
import {
  Pressable,
  ScrollView,
  StyleSheet,
  Text,
  View,
  type PressableProps,
} from "react-native";
import type { SystemPickerProps } from "../../../src/services/systemUi/types";
import { typography } from "../../../src/theme";
import { useSystemColors } from "./colors";

const CELL_SIZE = 44;
const WHEEL_ROW_COUNT = 5;

function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

interface CellProps extends PressableProps {
  text: string;
}

function Cell({ text, ...rest }: CellProps): ReactElement {
  const colors = useSystemColors();
  const isSelected = rest["aria-checked"];
  return (
    <Pressable
      role={isSelected === undefined ? "button" : "radio"}
      style={[
        styles.cell,
        isSelected && { backgroundColor: colors.tint },
        rest.disabled && styles.disabled,
      ]}
      {...rest}
    >
      <Text
        maxFontSizeMultiplier={1.2}
        style={[
          typography.row,
          { color: isSelected ? colors.onTint : colors.text },
        ]}
      >
        {text}
      </Text>
    </Pressable>
  );
}

function Calendar({
  value,
  maximumDate,
  locale,
  onChange,
}: SystemPickerProps): ReactElement {
  const colors = useSystemColors();
  const [firstDate, setFirstDate] = useState(
    new Date(value.getFullYear(), value.getMonth(), 1),
  );

  function getDate(dayOfMonth: number, monthOffset = 0): Date {
    const month = firstDate.getMonth() + monthOffset;
    return new Date(firstDate.getFullYear(), month, dayOfMonth, 12);
  }

  return (
    <View style={styles.calendar}>
      <Text style={[styles.month, { color: colors.text }]}>
        {firstDate.toLocaleDateString(locale, {
          month: "long",
          year: "numeric",
        })}
      </Text>
      <Cell
        text="‹"
        aria-label="Previous month"
        onPress={() => setFirstDate(getDate(1, -1))}
      />
      <Cell
        text="›"
        aria-label="Next month"
        onPress={() => setFirstDate(getDate(1, 1))}
      />
      {createRange(7).map((index) => (
        <Text key={index} style={[styles.weekday, { color: colors.muted }]}>
          {getDate(1 + index - firstDate.getDay()).toLocaleDateString(locale, {
            weekday: "narrow",
          })}
        </Text>
      ))}
      <View style={{ width: firstDate.getDay() * CELL_SIZE }} />
      {createRange(getDate(0, 1).getDate()).map((index) => {
        const date = getDate(index + 1);
        return (
          <Cell
            key={index}
            text={String(index + 1)}
            aria-label={date.toLocaleDateString(locale, {
              day: "numeric",
              month: "long",
              year: "numeric",
            })}
            aria-checked={date.toDateString() === value.toDateString()}
            disabled={maximumDate && date > maximumDate}
            onPress={() => onChange(date)}
          />
        );
      })}
    </View>
  );
}

interface WheelProps {
  labels: string[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

function Wheel({ labels, selectedIndex, onSelect }: WheelProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const centeredOffset =
    (selectedIndex - (WHEEL_ROW_COUNT - 1) / 2) * CELL_SIZE;
  return (
    <ScrollView
      ref={scrollRef}
      style={styles.wheel}
      showsVerticalScrollIndicator={false}
      onLayout={() =>
        scrollRef.current?.scrollTo({ y: centeredOffset, animated: false })
      }
    >
      {labels.map((label, index) => (
        <Cell
          key={label}
          text={label}
          aria-checked={index === selectedIndex}
          onPress={() => onSelect(index)}
        />
      ))}
    </ScrollView>
  );
}

function TimeWheels({
  value,
  locale,
  onChange,
}: SystemPickerProps): ReactElement {
  function getTime(hour: number, minute: number): Date {
    return new Date(new Date(value).setHours(hour, minute));
  }

  return (
    <View style={styles.wheels}>
      <Wheel
        labels={createRange(24).map((hour) =>
          getTime(hour, 0).toLocaleTimeString(locale, { hour: "numeric" }),
        )}
        selectedIndex={value.getHours()}
        onSelect={(hour) => onChange(getTime(hour, value.getMinutes()))}
      />
      <Wheel
        labels={createRange(60).map((minute) =>
          String(minute).padStart(2, "0"),
        )}
        selectedIndex={value.getMinutes()}
        onSelect={(minute) => onChange(getTime(value.getHours(), minute))}
      />
    </View>
  );
}

export function Picker(props: SystemPickerProps): ReactElement {
  return props.mode === "date" ? (
    <Calendar {...props} />
  ) : (
    <TimeWheels {...props} />
  );
}

const styles = StyleSheet.create({
  calendar: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    width: 7 * CELL_SIZE,
  },
  month: { ...typography.label, width: 5 * CELL_SIZE, paddingLeft: 12 },
  weekday: { ...typography.caption, width: CELL_SIZE, textAlign: "center" },
  cell: {
    minWidth: CELL_SIZE,
    height: CELL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: CELL_SIZE / 2,
  },
  disabled: { opacity: 0.3 },
  wheels: { flexDirection: "row", gap: 12 },
  wheel: { flexGrow: 0, width: 100, height: WHEEL_ROW_COUNT * CELL_SIZE },
});
