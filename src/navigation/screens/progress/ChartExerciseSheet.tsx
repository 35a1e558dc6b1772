import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";
import { matchesName } from "../../../catalog/search";
import { EmptyState, SearchField, Sheet, TickRow } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import type { ExerciseActivity } from "../../../training/balance";
import type { LocalDay } from "../../../training/types";

interface ChartExerciseSheetProps {
  activity: readonly ExerciseActivity[];
  selectedId: string;
  onSelect: (exerciseId: string) => void;
  onClose: () => void;
}

/** Lists the exercises in `activity`, with the day of each one's latest workout. */
export function ChartExerciseSheet({
  activity,
  selectedId,
  onSelect,
  onClose,
}: ChartExerciseSheetProps): ReactElement {
  const { t } = useTranslation(["charts", "exercise"]);
  const format = useFormat();
  const getExercise = useAppSelector(selectExerciseOf);
  const [query, setQuery] = useState("");

  /** Marks own exercises, since an imported one can have a bundled one's name. */
  function formatHint(exerciseId: string, lastDay: LocalDay): string {
    const day = format.day(lastDay);
    return getExercise(exerciseId).bundled
      ? day
      : `${t("exercise:own")} · ${day}`;
  }

  return (
    <Sheet tall title={t("chooseExercise")} onClose={onClose}>
      <SearchField
        label={t("exercise:search")}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={activity.filter(({ exerciseId }) =>
          matchesName(getExercise(exerciseId).name, query),
        )}
        keyExtractor={({ exerciseId }) => exerciseId}
        renderItem={({ item: { exerciseId, lastDay } }) => (
          <TickRow
            label={getExercise(exerciseId).name}
            hint={formatHint(exerciseId, lastDay)}
            selected={exerciseId === selectedId}
            onPress={() => {
              onSelect(exerciseId);
              onClose();
            }}
          />
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            title={t("exercise:noMatch.title")}
            action={{
              label: t("exercise:noMatch.action"),
              onPress: () => setQuery(""),
            }}
          />
        }
      />
    </Sheet>
  );
}
