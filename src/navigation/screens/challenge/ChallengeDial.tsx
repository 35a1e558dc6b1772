import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Line } from "react-native-svg";
import { CHALLENGE_DAYS } from "../../../catalog/workouts";
import { useTheme } from "../../../theme";
import { CHALLENGE_LENGTH } from "../../../training/challenge";

interface ChallengeDialProps {
  size: number;
  daysDone: number;
  /** Marks the tick after the done ones as today's. */
  isActive?: boolean;
  children: ReactNode;
}

/** A selector dial with a tick for each day. The text beside it says the same in words. */
export function ChallengeDial({
  size,
  daysDone,
  isActive,
  children,
}: ChallengeDialProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg
        width={size}
        height={size}
        viewBox="-50 -50 100 100"
        style={StyleSheet.absoluteFill}
      >
        {CHALLENGE_DAYS.map(({ day }) => {
          const angle = (2 * Math.PI * (day - 1)) / CHALLENGE_LENGTH;
          const [x, y] = [Math.sin(angle), -Math.cos(angle)];
          const isToday = isActive && day === daysDone + 1;
          const inner = isToday ? 31 : 37;
          const idle = isToday ? colors.musclePrimary : colors.outline;
          return (
            <Line
              key={day}
              x1={x * inner}
              y1={y * inner}
              x2={x * 46}
              y2={y * 46}
              stroke={day <= daysDone ? colors.ink : idle}
              strokeWidth={5}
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
