import SearchX from "lucide-react-native/icons/search-x";
import {
  createContext,
  use,
  useEffect,
  useRef,
  type ReactElement,
} from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, type ListRenderItemInfo } from "react-native";
import { shallowEqual } from "react-redux";
import { NO_FILTER, type ExerciseFilter } from "../../catalog/search";
import {
  getSectionKey,
  SECTION_KEYS,
  type SectionKey,
} from "../../catalog/sections";
import type { Exercise } from "../../catalog/types";
import { useScrollable } from "../../hooks/useScrollable";
import { useAppSelector } from "../../store/hooks";
import { selectMatchingExercises } from "../../store/library/selectors";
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

type RenderFooter = (query: string) => ReactElement;

/** Passes the query to the footer without changing a prop of the list. */
const QueryContext = createContext("");

function ListFooter({ render }: { render: RenderFooter }): ReactElement {
  return render(use(QueryContext));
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
  renderFooter?: RenderFooter;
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
  const { ref: list, ...scrollProps } = useScrollable();
  const previousFilter = useRef(filter);
  // Most keystrokes leave the results equal, and then the list does not render.
  const exercises = useAppSelector(
    (state) => selectMatchingExercises(state, filter, excludedId),
    shallowEqual,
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
    <QueryContext value={filter.query}>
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
        ListFooterComponent={
          renderFooter && <ListFooter render={renderFooter} />
        }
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
    </QueryContext>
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
