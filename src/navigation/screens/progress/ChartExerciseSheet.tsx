import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import {
  EmptyState,
  List,
  SearchField,
  Sheet,
  TickRow,
} from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectRowSearch } from "../../../store/library/selectors";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import type { ExerciseActivity } from "../../../training/history/balance";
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
  const getExercise = useAppSelector(selectExerciseGetter);
  const searchRows = useAppSelector(selectRowSearch);
  const [query, setQuery] = useState("");

  /** Marks custom exercises, since an imported one can have a bundled one's name. */
  function formatHint(exerciseId: string, lastDay: LocalDay): string {
    const day = format.day(lastDay);
    return getExercise(exerciseId).bundled
      ? day
      : `${t("exercise:custom")} · ${day}`;
  }

  return (
    <Sheet tall title={t("chooseExercise")} onClose={onClose}>
      <SearchField
        label={t("exercise:search")}
        value={query}
        onChangeText={setQuery}
      />
      <List
        data={searchRows(activity, query)}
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
