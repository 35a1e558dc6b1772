import { useNavigation } from "@react-navigation/native";
import Trophy from "lucide-react-native/icons/trophy";
import { useCallback, useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import type { Exercise, MuscleGroup } from "../../../catalog/types";
import {
  EmptyState,
  List,
  Screen,
  ScreenTitle,
  SearchField,
} from "../../../components";
import { MuscleGroupFilter } from "../../../components/exercise/MuscleGroupChips";
import { useAppSelector } from "../../../store/hooks";
import { useHeadlineRecordsQuery } from "../../../store/history/reads";
import { selectRowSearch } from "../../../store/library/selectors";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { space } from "../../../theme";
import { ReadFailure } from "../progress/ReadFailure";
import { RecordCard } from "./RecordCard";

export function Records(): ReactElement {
  const { t } = useTranslation(["records", "exercise", "journal"]);
  const navigation = useNavigation();
  const getExercise = useAppSelector(selectExerciseGetter);
  const searchRows = useAppSelector(selectRowSearch);
  const read = useHeadlineRecordsQuery();
  const [query, setQuery] = useState("");
  const [group, setGroup] = useState<MuscleGroup | null>(null);
  const rows =
    read.data &&
    searchRows(read.data, query)
      .map((record) => ({ record, exercise: getExercise(record.exerciseId) }))
      .filter(({ exercise }) => !group || exercise.muscleGroup === group);

  const openHistory = useCallback(
    ({ id }: Exercise) =>
      navigation.navigate("ExerciseHistory", { exerciseId: id }),
    [navigation],
  );

  function clearFilters(): void {
    setQuery("");
    setGroup(null);
  }

  const hasNoRecords = read.data?.length === 0;
  const noRecordsState = (
    <EmptyState
      icon={Trophy}
      title={t("empty")}
      message={t("emptyHint")}
      action={{
        label: t("journal:chooseWorkout"),
        onPress: () => navigation.navigate("MuscleGroups"),
      }}
    />
  );
  const noMatchState = (
    <EmptyState
      title={t("exercise:noMatch.title")}
      action={{ label: t("exercise:noMatch.action"), onPress: clearFilters }}
    />
  );

  return (
    <Screen barTitle={t("title")} scroll={false} padded={false}>
      <List
        data={rows}
        keyExtractor={({ exercise }) => exercise.id}
        renderItem={({ item }) => (
          <RecordCard {...item} onPress={openHistory} />
        )}
        windowSize={5}
        contentContainerStyle={styles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <ScreenTitle title={t("title")} />
            {!hasNoRecords && (
              <>
                <SearchField
                  label={t("exercise:search")}
                  value={query}
                  onChangeText={setQuery}
                />
                <MuscleGroupFilter value={group} onChange={setGroup} />
              </>
            )}
            <ReadFailure of={read} />
          </View>
        }
        ListEmptyComponent={
          rows && (hasNoRecords ? noRecordsState : noMatchState)
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.xl },
  header: { gap: space.sm, paddingBottom: space.md },
});
