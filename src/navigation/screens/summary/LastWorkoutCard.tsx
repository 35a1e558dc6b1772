import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { EmptyState } from "../../../components";
import { useLastWorkoutQuery } from "../../../store/progress/reads";
import { ReadFailure } from "../progress/ReadFailure";
import { Section } from "../progress/Section";
import { SavedWorkoutCard } from "./SavedWorkoutCard";

export function LastWorkoutCard(): ReactElement {
  const { t } = useTranslation("summary");
  const read = useLastWorkoutQuery();
  return (
    <Section title={t("lastWorkout")}>
      <ReadFailure of={read} />
      {read.data === null && (
        <EmptyState title={t("noWorkouts")} message={t("noWorkoutsHint")} />
      )}
      {read.data && (
        <SavedWorkoutCard testID="last-workout" workout={read.data} />
      )}
    </Section>
  );
}
