import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Card, Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { radius, space } from "../../../theme";
import type { Workout } from "../../../training/types";
import { WorkoutStats } from "./WorkoutStats";

interface SavedWorkoutCardProps {
  workout: Workout;
  /** Stands opposite the date. */
  mark: ReactNode;
  testID: string;
}

/** A saved workout in short. It opens the workout's detail. */
export function SavedWorkoutCard({
  workout,
  mark,
  testID,
}: SavedWorkoutCardProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const nameOf = useWorkoutName();
  return (
    <Card
      testID={testID}
      onPress={() =>
        navigation.navigate("WorkoutDetail", { workoutId: workout.id })
      }
      style={styles.card}
    >
      <View>
        <View style={styles.top}>
          <Text variant="overline" tone="muted" style={styles.date}>
            {format.day(workout.localDay, "full")}
          </Text>
          {mark}
        </View>
        <Text variant="heading" numberOfLines={2}>
          {nameOf(workout)}
        </Text>
      </View>
      <WorkoutStats short workout={workout} />
      {workout.note.trim() !== "" && (
        <Text variant="bodySmall" tone="muted" numberOfLines={2}>
          {workout.note}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderRadius: radius.listCard, paddingTop: space.md },
  top: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 26,
  },
  date: { flex: 1 },
});
