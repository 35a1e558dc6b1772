import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import {
  Button,
  EmptyState,
  List,
  SearchField,
  SectionHeading,
} from "../../../components";
import type { JournalEntry } from "../../../db/history/journal";
import { useFormat } from "../../../hooks/useFormat";
import { useServices } from "../../../hooks/useServices";
import { useToday } from "../../../hooks/useToday";
import { useJournalInfiniteQuery } from "../../../store/history/reads";
import { size, space } from "../../../theme";
import {
  getCalendarRange,
  getInitialDay,
} from "../../../training/history/calendar";
import type { LocalDay } from "../../../training/types";
import { ReadFailure } from "../progress/ReadFailure";
import { useProfileEditor } from "../settings/useProfileEditor";
import { SavedWorkoutCard } from "../summary/SavedWorkoutCard";
import { Calendar } from "./Calendar";
import { useJournalSearch } from "./useJournalSearch";

/** About one screen of cards, each of which reads its records. */
const BATCH_SIZE = 4;

const CARD_GAP = 10;

function renderEntry({ item }: { item: JournalEntry }): ReactElement {
  return (
    <View style={styles.entry}>
      <SavedWorkoutCard testID="journal-row" workout={item} />
    </View>
  );
}

interface WorkoutListProps {
  header: ReactElement;
  /** The day of the journal's latest workout. */
  latestDay: LocalDay;
}

/** The workouts that match the search, or those of the selected day, or those up to the calendar's last day. */
export function WorkoutList({
  header,
  latestDay,
}: WorkoutListProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const { weekStart } = useServices().device;
  const { profile, change } = useProfileEditor();
  const [chosenDay, setChosenDay] = useState<LocalDay | null>(null);
  const [selectedDay, setSelectedDay] = useState<LocalDay | null>(null);
  const [query, setQuery] = useState("");
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const { matches, ...searchRead } = useJournalSearch(query, isSearchFocused);

  const { isCalendarFolded } = profile;
  const unit = isCalendarFolded ? "week" : "month";
  const shownDay = chosenDay ?? getInitialDay(today, latestDay);
  const lastDay = getCalendarRange(shownDay, unit, weekStart).to;
  const hidesLaterWorkouts = lastDay < latestDay && lastDay < today;
  const upToLastDay = hidesLaterWorkouts ? { to: lastDay } : {};
  const dateRange = selectedDay
    ? { from: selectedDay, to: selectedDay }
    : upToLastDay;
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useJournalInfiniteQuery(matches ? { matches } : dateRange);
  const entries = data?.pages.flat();

  /** The unfiltered list has no title, which leaves room for its first card under six weeks. */
  function getTitle(): string | null {
    if (matches) return t("search.results");
    if (selectedDay) return format.day(selectedDay, "long");
    const date = format.day(lastDay, isCalendarFolded ? "medium" : "monthYear");
    return hidesLaterWorkouts ? t("upTo", { date }) : null;
  }
  const title = getTitle();

  function showDay(day: LocalDay | null): void {
    setChosenDay(day);
    setSelectedDay(null);
  }

  function toggleDay(day: LocalDay): void {
    setChosenDay(day);
    setSelectedDay((current) => (day === current ? null : day));
  }

  const emptyState = matches ? (
    <EmptyState title={t("search.empty")} message={t("search.emptyHint")} />
  ) : (
    <EmptyState
      title={t(selectedDay ? "restDay" : "nothingEarlier")}
      action={{
        label: t("past.title"),
        variant: "outlined",
        onPress: () =>
          navigation.navigate("LogWorkout", { day: selectedDay ?? lastDay }),
      }}
    />
  );

  return (
    <List
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={BATCH_SIZE}
      maxToRenderPerBatch={BATCH_SIZE}
      windowSize={5}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage();
      }}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField
            testID="journal-search"
            label={t("search.label")}
            value={query}
            maxLength={80}
            onChangeText={setQuery}
            onFocus={() => setIsSearchFocused(true)}
            onBlur={() => setIsSearchFocused(false)}
          />
          {!matches && (
            <Calendar
              shownDay={shownDay}
              unit={unit}
              selected={selectedDay}
              onShow={showDay}
              onToggleUnit={() =>
                void change({ isCalendarFolded: !isCalendarFolded })
              }
              onSelect={toggleDay}
            />
          )}
          <ReadFailure
            of={searchRead.isError ? searchRead : { isError, refetch }}
          />
          {title !== null && (
            <SectionHeading title={title} style={styles.heading}>
              {!matches && (
                <Button
                  variant="plain"
                  size="small"
                  label={t("showAll")}
                  onPress={() => showDay(null)}
                  style={styles.showAll}
                />
              )}
            </SectionHeading>
          )}
        </View>
      }
      ListEmptyComponent={entries && emptyState}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  header: { gap: CARD_GAP, paddingBottom: CARD_GAP },
  heading: { minHeight: size.target, marginVertical: -CARD_GAP },
  showAll: { paddingHorizontal: 0 },
  entry: { paddingBottom: CARD_GAP },
});
