import SearchX from "lucide-react-native/icons/search-x";
import { useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";
import { NO_FILTER, type ExerciseFilter } from "../../catalog/search";
import {
  getSectionKey,
  SECTION_KEYS,
  type SectionKey,
} from "../../catalog/sections";
import type { Exercise } from "../../catalog/types";
import { useScrollable } from "../../hooks/useScrollable";
import { useAppSelector } from "../../store/hooks";
import { selectExerciseSearch } from "../../store/library/selectors";
import { selectCanDoExercise } from "../../store/profile/equipment";
import { space, useTheme } from "../../theme";
import { EmptyState } from "../EmptyState";
import { SectionHeading } from "../SectionHeading";
import { ExerciseRow, type ExerciseRowProps } from "./ExerciseRow";
import {
  SelectableExerciseRow,
  type ExerciseSelection,
} from "./SelectableExerciseRow";

interface ListHeading {
  titleKey: SectionKey | "results";
  exerciseCount: number;
}

type ListItem = ListHeading | Exercise;

function isHeading(item: ListItem): item is ListHeading {
  return "titleKey" in item;
}

function buildSection(
  titleKey: ListHeading["titleKey"],
  exercises: Exercise[],
): ListItem[] {
  if (exercises.length === 0) return [];
  return [{ titleKey, exerciseCount: exercises.length }, ...exercises];
}

/** Search results keep their ranking in one section. */
function buildListItems(exercises: Exercise[], isSearch: boolean): ListItem[] {
  if (isSearch) return buildSection("results", exercises);
  return SECTION_KEYS.flatMap((titleKey) =>
    buildSection(
      titleKey,
      exercises.filter((exercise) => getSectionKey(exercise) === titleKey),
    ),
  );
}

function getItemKey(item: ListItem): string {
  return isHeading(item) ? `heading-${item.titleKey}` : item.id;
}

export interface ExerciseResultsProps extends Omit<
  ExerciseRowProps,
  "exercise"
> {
  filter: ExerciseFilter;
  onFilter: (filter: ExerciseFilter) => void;
  /** What the list lies on, which its sticky headings must match. */
  ground: "page" | "card";
  /** Gives each row a checkbox. */
  selection?: ExerciseSelection;
  excludedId?: string;
  renderFooter?: (query: string) => ReactElement;
}

export function ExerciseResults({
  filter,
  onFilter,
  ground,
  selection,
  excludedId,
  renderFooter,
  icon,
  onPress,
}: ExerciseResultsProps): ReactElement {
  const { t } = useTranslation(["exercise", "common"]);
  const backgroundColor = useTheme().colors[ground];
  const search = useAppSelector(selectExerciseSearch);
  const canDo = useAppSelector(selectCanDoExercise);
  const { ref: list, ...scrollProps } = useScrollable();
  const previousFilter = useRef(filter);
  const exercises = search(filter).filter(
    (exercise) =>
      exercise.id !== excludedId && (!filter.onlyFitting || canDo(exercise)),
  );
  const isSearch = filter.query.trim() !== "";
  const items = buildListItems(exercises, isSearch);

  useEffect(() => {
    if (filter === previousFilter.current) return;
    previousFilter.current = filter;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter, list]);

  function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
    if (isHeading(item)) {
      const { titleKey, exerciseCount } = item;
      return (
        <SectionHeading
          title={
            titleKey === "results" ? t("results") : t(`common:${titleKey}`)
          }
          count={exerciseCount}
          style={[styles.heading, { backgroundColor }]}
        />
      );
    }
    return selection ? (
      <SelectableExerciseRow
        exercise={item}
        selection={selection}
        onPress={onPress}
      />
    ) : (
      <ExerciseRow exercise={item} icon={icon} onPress={onPress} />
    );
  }

  return (
    <FlatList
      ref={list}
      {...scrollProps}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      stickyHeaderIndices={items.flatMap((item, index) =>
        isHeading(item) ? [index] : [],
      )}
      // On Android, clipping would toggle with the presence of sticky headers, which crashes.
      removeClippedSubviews={false}
      // Each keystroke replaces the results, so fewer are mounted ahead.
      windowSize={isSearch ? 3 : 5}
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
