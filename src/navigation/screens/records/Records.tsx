import { FlashList } from "@shopify/flash-list";
import Trophy from "lucide-react-native/icons/trophy";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise, MuscleGroup } from "../../../catalog/types";
import {
  Card,
  ChipRow,
  EmptyState,
  Screen,
  ScreenTitle,
  Sheet,
  Text,
} from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { MuscleGroupChips } from "../../../components/exercise/MuscleGroupChips";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { useHeadlineRecordsQuery } from "../../../store/progress/reads";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { space } from "../../../theme";
import { ReadFailure } from "../progress/ReadFailure";
import { ExerciseRecords } from "./ExerciseRecords";
import { RecordStar } from "./RecordStar";

export function Records(): ReactElement {
  const { t } = useTranslation(["records", "common"]);
  const format = useFormat();
  const exerciseOf = useAppSelector(selectExerciseOf);
  const read = useHeadlineRecordsQuery();
  const [group, setGroup] = useState<MuscleGroup | null>(null);
  const [opened, setOpened] = useState<Exercise | null>(null);
  const lines = read.data
    ?.map((record) => ({ record, exercise: exerciseOf(record.exerciseId) }))
    .filter(({ exercise }) => !group || exercise.muscleGroup === group);

  return (
    <Screen scroll={false} padded={false}>
      <FlashList
        data={lines}
        keyExtractor={({ exercise }) => exercise.id}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={t("title")} />
            {read.data?.length !== 0 && (
              <ChipRow>
                <MuscleGroupChips value={group} onChange={setGroup} />
              </ChipRow>
            )}
            <ReadFailure of={read} />
          </View>
        }
        ListEmptyComponent={
          lines && (
            <EmptyState
              icon={Trophy}
              title={t("empty")}
              message={t("emptyHint")}
            />
          )
        }
        renderItem={({ item: { record, exercise } }) => (
          <Card
            testID="record-row"
            onPress={() => setOpened(exercise)}
            style={styles.row}
          >
            <ExerciseThumbnail exercise={exercise} size={52} />
            <View style={styles.words}>
              <Text variant="labelSmall">{exercise.name}</Text>
              <View style={styles.line}>
                <RecordStar size={15} />
                <Text variant="heading" style={styles.value}>
                  {record.kind === "max_weight"
                    ? format.weight(record.value)
                    : t("common:repCount", { count: record.reps })}
                </Text>
                <Text variant="caption" tone="muted">
                  {format.day(record.localDay)}
                </Text>
              </View>
            </View>
          </Card>
        )}
      />
      {opened && (
        <Sheet title={opened.name} onClose={() => setOpened(null)}>
          <ExerciseRecords exerciseId={opened.id} />
        </Sheet>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  header: { gap: space.sm, paddingBottom: space.md },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    padding: space.md,
    paddingRight: space.lg,
    marginBottom: space.sm,
  },
  words: { flex: 1, gap: space.xxs },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: 6,
  },
  value: { flexGrow: 1 },
});
