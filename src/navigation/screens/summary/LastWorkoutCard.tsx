import Star from "lucide-react-native/icons/star";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Badge, EmptyState } from "../../../components";
import { useLastWorkoutQuery } from "../../../store/progress/reads";
import { ReadFailure } from "../progress/ReadFailure";
import { Section } from "../progress/Section";
import { SavedWorkoutCard } from "./SavedWorkoutCard";

export function LastWorkoutCard(): ReactElement {
  const { t } = useTranslation(["summary", "records"]);
  const read = useLastWorkoutQuery();
  const count = read.data?.newRecords.length ?? 0;
  return (
    <Section title={t("lastWorkout")}>
      <ReadFailure of={read} />
      {read.data === null && (
        <EmptyState title={t("noWorkouts")} message={t("noWorkoutsHint")} />
      )}
      {read.data && (
        <SavedWorkoutCard
          testID="last-workout"
          workout={read.data.workout}
          mark={
            count > 0 && (
              <Badge
                tone="record"
                icon={Star}
                label={t("records:count", { count })}
              />
            )
          }
        />
      )}
    </Section>
  );
}
