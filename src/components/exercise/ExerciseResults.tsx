import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";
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

const ITEMS_ABOVE_FOLD = 8;

interface ListHeading {
  group: MuscleGroup | "results";
  exerciseCount: number;
}

type ListItem = ListHeading | Exercise;

function isHeading(item: ListItem): item is ListHeading {
  return "group" in item;
}

function buildSection(
  group: ListHeading["group"],
  exercises: Exercise[],
): ListItem[] {
  if (exercises.length === 0) return [];
  return [{ group, exerciseCount: exercises.length }, ...exercises];
}

/** Search results keep their ranking in one section. Otherwise each muscle group has one. */
function buildListItems(exercises: Exercise[], isSearch: boolean): ListItem[] {
  if (isSearch) return buildSection("results", exercises);
  return MUSCLE_GROUPS.flatMap((group) =>
    buildSection(
      group,
      exercises.filter(({ muscleGroup }) => muscleGroup === group),
    ),
  );
}

/** Index keys let new results update the mounted rows, which is faster than mounting new ones. */
function getItemKey(_item: ListItem, index: number): string {
  return String(index);
}

/** A row below the fold. It shows a new `exercise` in a background render. */
function DeferredRow({ exercise, ...rest }: ExerciseRowProps): ReactElement {
  return <ExerciseRow exercise={useDeferredValue(exercise)} {...rest} />;
}

export interface ExerciseResultsProps extends Omit<
  ExerciseRowProps,
  "exercise"
> {
  filter: ExerciseFilter;
  onFilter: (filter: ExerciseFilter) => void;
  /** What the list lies on, which its sticky headings must match. */
  ground: "page" | "card";
  renderFooter?: (query: string) => ReactElement;
}

export function ExerciseResults({
  filter,
  onFilter,
  ground,
  renderFooter,
  icon,
  onPress,
}: ExerciseResultsProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  const backgroundColor = useTheme().colors[ground];
  const search = useAppSelector(selectExerciseSearch);
  const list = useRef<FlatList<ListItem>>(null);
  const previousFilter = useRef(filter);
  const items = buildListItems(search(filter), filter.query.trim() !== "");

  useEffect(() => {
    if (filter === previousFilter.current) return;
    previousFilter.current = filter;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  function renderItem({
    item,
    index,
  }: ListRenderItemInfo<ListItem>): ReactElement {
    if (isHeading(item)) {
      const { group, exerciseCount } = item;
      return (
        <SectionHeading
          title={
            group === "results"
              ? t("results")
              : t(`common:muscleGroup.${group}`)
          }
          count={exerciseCount}
          style={[styles.heading, { backgroundColor }]}
        />
      );
    }
    const Row = index < ITEMS_ABOVE_FOLD ? ExerciseRow : DeferredRow;
    return <Row exercise={item} icon={icon} onPress={onPress} />;
  }

  return (
    <FlatList
      ref={list}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      stickyHeaderIndices={items.flatMap((item, index) =>
        isHeading(item) ? [index] : [],
      )}
      // On Android, clipping would toggle with the presence of sticky headers, which crashes.
      removeClippedSubviews={false}
      initialNumToRender={ITEMS_ABOVE_FOLD}
      maxToRenderPerBatch={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ListFooterComponent={renderFooter?.(filter.query)}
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
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.lg },
  heading: {
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: 6,
  },
  empty: { marginHorizontal: space.gutter, marginTop: space.md },
});
