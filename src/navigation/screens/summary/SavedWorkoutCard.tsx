import { useIsFocused, useNavigation } from "@react-navigation/native";
import Star from "lucide-react-native/icons/star";
import { memo, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Card, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import type { JournalEntry } from "../../../db/history/journal";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  loadWorkoutReport,
  useNewRecordCountQuery,
} from "../../../store/history/reads";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { LIMITED_FONT_SCALE, radius, space } from "../../../theme";
import { WorkoutStats } from "./WorkoutStats";

function RecordCountBadge({ workoutId }: { workoutId: string }): ReactNode {
  const { t } = useTranslation("records");
  // A covered list would otherwise refetch one count per row after every edit.
  const { count } = useNewRecordCountQuery(workoutId, {
    skip: !useIsFocused(),
    // A change of the query's status alone then causes no render.
    selectFromResult: ({ data }) => ({ count: data ?? 0 }),
  });
  return (
    count > 0 && (
      <Badge tone="record" icon={Star} label={t("count", { count })} />
    )
  );
}

interface SavedWorkoutCardProps {
  workout: JournalEntry;
  testID: string;
}

/** The short summary of a saved workout. Pressing it opens the workout's detail. */
export const SavedWorkoutCard = memo(function SavedWorkoutCard({
  workout,
  testID,
}: SavedWorkoutCardProps): ReactElement {
  const format = useFormat();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getWorkoutName = useWorkoutName();
  const getExercise = useAppSelector(selectExerciseGetter);
  const exercises = workout.exerciseIds.map((id) => getExercise(id));

  return (
    <Card
      testID={testID}
      onPressIn={() => void dispatch(loadWorkoutReport(workout.id))}
      onPress={() =>
        navigation.navigate("WorkoutDetail", { workoutId: workout.id })
      }
      style={styles.card}
    >
      <View style={styles.dateRow}>
        <Text
          variant="overline"
          tone="muted"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.fill}
        >
          {format.day(workout.localDay, "full")}
        </Text>
        <RecordCountBadge key={workout.id} workoutId={workout.id} />
      </View>
      <View style={styles.titleRow}>
        {exercises[0] && (
          <ExerciseThumbnail exercise={exercises[0]} size={48} />
        )}
        <View style={styles.fill}>
          <Text variant="heading" numberOfLines={2}>
            {getWorkoutName(workout)}
          </Text>
          <Text variant="bodySmall" tone="muted" numberOfLines={1}>
            {exercises.map(({ name }) => name).join(", ")}
          </Text>
        </View>
      </View>
      <WorkoutStats short workout={workout} />
      {workout.note.trim() !== "" && (
        <Text variant="bodySmall" tone="muted" numberOfLines={2}>
          {workout.note}
        </Text>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.sm, borderRadius: radius.listCard, paddingTop: space.md },
  dateRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    minHeight: 26,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginBottom: space.xs,
  },
  fill: { flex: 1 },
});
