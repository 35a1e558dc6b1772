import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { Button, EmptyState, SectionHeading } from "../../../components";
import type { JournalEntry } from "../../../db/journal";
import { useFormat } from "../../../hooks/useFormat";
import { useToday } from "../../../hooks/useToday";
import { useJournalInfiniteQuery } from "../../../store/progress/reads";
import { size, space } from "../../../theme";
import { getInitialMonth, type DaySpan } from "../../../training/trends";
import type { LocalDay } from "../../../training/types";
import { ReadFailure } from "../progress/ReadFailure";
import { SavedWorkoutCard } from "../summary/SavedWorkoutCard";
import { MonthCalendar } from "./MonthCalendar";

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

/** The calendar, then the workouts of the selected day or of the displayed month and earlier. */
export function WorkoutList({
  header,
  latestDay,
}: WorkoutListProps): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const [chosenMonth, setMonth] = useState<DaySpan | null>(null);
  const [day, setDay] = useState<LocalDay | null>(null);
  const month = chosenMonth ?? getInitialMonth(today, latestDay);
  const hidesLaterWorkouts = month.to < latestDay && month.to < today;

  const upToMonth = hidesLaterWorkouts ? { to: month.to } : {};
  const { data, isError, refetch, hasNextPage, fetchNextPage } =
    useJournalInfiniteQuery(day ? { from: day, to: day } : upToMonth);
  const entries = data?.pages.flat();
  const monthTitle = hidesLaterWorkouts
    ? t("upTo", { month: format.day(month.from, "monthYear") })
    : t("latest");

  function showMonth(shown: DaySpan | null): void {
    setMonth(shown);
    setDay(null);
  }

  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      data={entries}
      renderItem={renderEntry}
      initialNumToRender={2}
      maxToRenderPerBatch={3}
      windowSize={5}
      onEndReached={() => {
        if (hasNextPage) void fetchNextPage();
      }}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <MonthCalendar
            month={month}
            onMonth={showMonth}
            selected={day}
            onSelect={(tapped) =>
              setDay((selected) => (tapped === selected ? null : tapped))
            }
          />
          <ReadFailure of={{ isError, refetch }} />
          <SectionHeading
            title={day ? format.day(day, "long") : monthTitle}
            style={styles.heading}
          >
            {(day !== null || hidesLaterWorkouts) && (
              <Button
                variant="plain"
                size="small"
                label={t("showAll")}
                onPress={() => showMonth(null)}
                style={styles.showAll}
              />
            )}
          </SectionHeading>
        </View>
      }
      ListEmptyComponent={
        entries && (
          <EmptyState
            title={t(day ? "restDay" : "nothingEarlier")}
            action={{
              label: t("past.title"),
              variant: "outlined",
              onPress: () =>
                navigation.navigate("LogWorkout", { day: day ?? month.to }),
            }}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg },
  header: { gap: space.md },
  heading: { minHeight: size.target, marginTop: -space.sm },
  showAll: { paddingHorizontal: 0 },
  entry: { paddingBottom: 10 },
});
