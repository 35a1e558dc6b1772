import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { useTheme } from "../../../theme";
import { getDayState, getDueDay } from "../../../training/programs/enrollment";
import type { Enrollment } from "../../../training/programs/types";

const MAX_TICK_WIDTH = 5;
/** The part of the circumference that ticks may cover, so that many of them stay apart. */
const TOTAL_TICK_WIDTH = 120;

interface ProgramDialProps {
  size: number;
  dayCount: number;
  enrollment?: Enrollment | null;
  /** Fills every tick, whatever `enrollment` says. */
  isFull?: boolean;
  children: ReactNode;
}

/** A selector dial with a tick for each day. The text beside it says the same in words. */
export function ProgramDial({
  size,
  dayCount,
  enrollment = null,
  isFull,
  children,
}: ProgramDialProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        {Array.from({ length: dayCount }, (_, index) => {
          const day = index + 1;
          const angle = (2 * Math.PI * index) / dayCount;
          const [x, y] = [Math.sin(angle), -Math.cos(angle)];
          const isDone = isFull || getDayState(enrollment, day) === "done";
          const isToday = !isDone && day === getDueDay(enrollment);
          const inner = isToday ? 31 : 37;
          const idle = isToday ? colors.musclePrimary : colors.outline;
          return (
            <Line
              key={day}
              x1={x * inner}
              y1={y * inner}
              x2={x * 46}
              y2={y * 46}
              stroke={isDone ? colors.ink : idle}
              strokeWidth={Math.min(
                MAX_TICK_WIDTH,
                TOTAL_TICK_WIDTH / dayCount,
              )}
              strokeLinecap="round"
            />
          );
        })}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  dial: { alignItems: "center", justifyContent: "center" },
});
