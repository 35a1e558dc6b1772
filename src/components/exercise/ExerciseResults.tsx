import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
} from "@shopify/flash-list";
import SearchX from "lucide-react-native/icons/search-x";
import {
  memo,
  useCallback,
  useEffect,
  useMemo,
  useRef,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { NO_FILTER, type ExerciseFilter } from "../../catalog/search";
import {
  MUSCLE_GROUPS,
  type Exercise,
  type MuscleGroup,
} from "../../catalog/types";
import { useAppSelector } from "../../store/hooks";
import { selectExerciseSearch } from "../../store/library/selectors";
import { space, useTheme } from "../../theme";
import { EmptyState } from "../EmptyState";
import { SectionHeading } from "../SectionHeading";
import { ExerciseRow, type ExerciseRowProps } from "./ExerciseRow";

/** A heading with no group stands over search results. */
type Line = Exercise | { group: MuscleGroup | null; count: number };

function section(group: MuscleGroup | null, exercises: Exercise[]): Line[] {
  return exercises.length > 0
    ? [{ group, count: exercises.length }, ...exercises]
    : [];
}

function keyOf(line: Line): string {
  return "id" in line ? line.id : `heading ${line.group}`;
}

function typeOf(line: Line): string {
  return "id" in line ? "exercise" : "heading";
}

export interface ExerciseResultsProps extends Omit<
  ExerciseRowProps,
  "exercise"
> {
  filter: ExerciseFilter;
  onFilter: (filter: ExerciseFilter) => void;
  /** What the list lies on, which its sticky headings must match. */
  ground: "page" | "card";
  footer?: ReactElement;
}

export const ExerciseResults = memo(function ExerciseResults({
  filter,
  onFilter,
  ground,
  footer,
  icon,
  onPress,
}: ExerciseResultsProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  const backgroundColor = useTheme().colors[ground];
  const search = useAppSelector(selectExerciseSearch);
  const list = useRef<FlashListRef<Line>>(null);

  const lines = useMemo(() => {
    const found = search(filter);
    if (filter.query.trim()) return section(null, found);
    return MUSCLE_GROUPS.flatMap((group) =>
      section(
        group,
        found.filter(({ muscleGroup }) => muscleGroup === group),
      ),
    );
  }, [filter, search]);

  useEffect(
    () => list.current?.scrollToOffset({ offset: 0, animated: false }),
    [filter],
  );

  const renderLine = useCallback<ListRenderItem<Line>>(
    ({ item }) =>
      "id" in item ? (
        <ExerciseRow exercise={item} icon={icon} onPress={onPress} />
      ) : (
        <SectionHeading
          title={
            item.group ? t(`common:muscleGroup.${item.group}`) : t("results")
          }
          count={item.count}
          style={[styles.heading, { backgroundColor }]}
        />
      ),
    [backgroundColor, icon, onPress, t],
  );

  return (
    <FlashList
      ref={list}
      data={lines}
      renderItem={renderLine}
      keyExtractor={keyOf}
      getItemType={typeOf}
      stickyHeaderIndices={lines.flatMap((line, index) =>
        "id" in line ? [] : index,
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={footer}
      ListEmptyComponent={
        <EmptyState
          icon={SearchX}
          title={t("noMatch.title")}
          message={t("noMatch.message")}
          action={{
            label: t("noMatch.action"),
            onPress: () => onFilter(NO_FILTER),
          }}
          style={styles.empty}
        />
      }
    />
  );
});

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  heading: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: 6,
  },
  empty: { marginHorizontal: space.gutter, marginTop: space.md },
});
