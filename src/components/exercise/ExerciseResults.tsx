import SearchX from "lucide-react-native/icons/search-x";
import { useDeferredValue, useEffect, useRef, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { SectionList, StyleSheet } from "react-native";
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

const ROWS_ABOVE_FOLD = 7;

interface ExerciseSection {
  group: MuscleGroup | "results";
  data: Exercise[];
}

/** Search results keep their ranking in one section. Otherwise each muscle group has one. */
function buildSections(
  exercises: Exercise[],
  isSearch: boolean,
): ExerciseSection[] {
  const sections: ExerciseSection[] = isSearch
    ? [{ group: "results", data: exercises }]
    : MUSCLE_GROUPS.map((group) => ({
        group,
        data: exercises.filter(({ muscleGroup }) => muscleGroup === group),
      }));
  return sections.filter(({ data }) => data.length > 0);
}

/** Index keys let new results update the mounted rows, which is faster than mounting new ones. */
function getRowKey(_exercise: Exercise, index: number): string {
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
  const list = useRef<SectionList<Exercise, ExerciseSection>>(null);
  const previousFilter = useRef(filter);
  const sections = buildSections(search(filter), filter.query.trim() !== "");

  useEffect(() => {
    if (filter === previousFilter.current) return;
    previousFilter.current = filter;
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  return (
    <SectionList
      ref={list}
      sections={sections}
      keyExtractor={getRowKey}
      renderItem={({ item, index }) => {
        const Row = index < ROWS_ABOVE_FOLD ? ExerciseRow : DeferredRow;
        return <Row exercise={item} icon={icon} onPress={onPress} />;
      }}
      renderSectionHeader={({ section: { group, data } }) => (
        <SectionHeading
          title={
            group === "results"
              ? t("results")
              : t(`common:muscleGroup.${group}`)
          }
          count={data.length}
          style={[styles.heading, { backgroundColor }]}
        />
      )}
      stickySectionHeadersEnabled
      initialNumToRender={1 + ROWS_ABOVE_FOLD}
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
