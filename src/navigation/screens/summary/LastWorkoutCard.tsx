import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components";
import { useLatestWorkoutQuery } from "../../../store/history/reads";
import { ReadFailure } from "../progress/ReadFailure";
import { Section } from "../progress/Section";
import { SavedWorkoutCard } from "./SavedWorkoutCard";

export function LastWorkoutCard(): ReactElement {
  const { t } = useTranslation("summary");
  const read = useLatestWorkoutQuery();
  const lastWorkout = read.data;
  return (
    <Section title={t("lastWorkout")}>
      <ReadFailure of={read} />
      {lastWorkout === null && (
        <EmptyState title={t("noWorkouts")} message={t("noWorkoutsHint")} />
      )}
      {lastWorkout && (
        <SavedWorkoutCard testID="last-workout" workout={lastWorkout} />
      )}
    </Section>
  );
}
