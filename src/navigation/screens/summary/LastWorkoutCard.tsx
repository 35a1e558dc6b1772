import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components";
import { useJournalInfiniteQuery } from "../../../store/progress/reads";
import { ReadFailure } from "../progress/ReadFailure";
import { Section } from "../progress/Section";
import { SavedWorkoutCard } from "./SavedWorkoutCard";

export function LastWorkoutCard(): ReactElement {
  const { t } = useTranslation("summary");
  // The Journal shares this query, so it opens with its first page cached.
  const read = useJournalInfiniteQuery({});
  const lastWorkout = read.data?.pages[0]?.[0];
  return (
    <Section title={t("lastWorkout")}>
      <ReadFailure of={read} />
      {read.data && !lastWorkout && (
        <EmptyState title={t("noWorkouts")} message={t("noWorkoutsHint")} />
      )}
      {lastWorkout && (
        <SavedWorkoutCard testID="last-workout" workout={lastWorkout} />
      )}
    </Section>
  );
}
