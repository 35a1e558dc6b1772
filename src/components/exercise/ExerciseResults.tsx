import SearchX from "lucide-react-native/icons/search-x";
import { memo, useEffect, useMemo, useRef, type ReactElement } from "react";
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

interface ExerciseSection {
  key: MuscleGroup | "results";
  data: Exercise[];
}

/** Search results keep their ranking in one section. Otherwise each muscle group has one. */
function buildSections(
  exercises: Exercise[],
  isSearch: boolean,
): ExerciseSection[] {
  const sections: ExerciseSection[] = isSearch
    ? [{ key: "results", data: exercises }]
    : MUSCLE_GROUPS.map((key) => ({
        key,
        data: exercises
          .filter(({ muscleGroup }) => muscleGroup === key)
          // An import can add hundreds of own exercises, so the catalog's come first.
          .sort((a, b) => Number(b.bundled) - Number(a.bundled)),
      }));
  return sections.filter(({ data }) => data.length > 0);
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

export const ExerciseResults = memo(function ExerciseResults({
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
  const sections = useMemo(
    () => buildSections(search(filter), filter.query.trim() !== ""),
    [filter, search],
  );

  useEffect(() => {
    list.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [filter]);

  return (
    <SectionList
      ref={list}
      sections={sections}
      renderItem={({ item }) => (
        <ExerciseRow exercise={item} icon={icon} onPress={onPress} />
      )}
      renderSectionHeader={({ section: { key, data } }) => (
        <SectionHeading
          title={
            key === "results" ? t("results") : t(`common:muscleGroup.${key}`)
          }
          count={data.length}
          style={[styles.heading, { backgroundColor }]}
        />
      )}
      stickySectionHeadersEnabled
      windowSize={7}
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
