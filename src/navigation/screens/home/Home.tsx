import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { Screen, SectionHeading } from "../../../components";
import { selectPendingPlans } from "../../../store/home/selectors";
import { useAppSelector } from "../../../store/hooks";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import { selectDueDay } from "../../../store/programs/selectors";
import {
  selectActiveWorkout,
  selectHasActiveWorkout,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { Template } from "../../../training/types";
import { WorkoutCard } from "../muscleGroups/WorkoutCard";
import { PairingPrompt } from "../pairing/PairingPrompt";
import { RecapOffer } from "../recap/RecapOffer";
import { NotificationOffer } from "../schedule/NotificationOffer";
import { LastWorkoutCard } from "../summary/LastWorkoutCard";
import { ActiveWorkoutCard } from "./ActiveWorkoutCard";
import { HomeHeader } from "./HomeHeader";
import { Links } from "./Links";
import { Tiles } from "./Tiles";
import { Today } from "./Today";
import { WeekStrip } from "./WeekStrip";

const MAX_CUSTOM_WORKOUT_COUNT = 3;

function TemplateSection({
  title,
  templates,
}: {
  title: string;
  templates: Template[];
}): ReactNode {
  return (
    templates.length > 0 && (
      <>
        <SectionHeading title={title} style={styles.heading} />
        {templates.map((template) => (
          <WorkoutCard
            key={template.id}
            testID="home-workout"
            template={template}
          />
        ))}
      </>
    )
  );
}

export function Home(): ReactElement {
  const { t } = useTranslation("home");
  const customTemplates = useAppSelector(selectCustomTemplates);
  const pendingPlans = useAppSelector(selectPendingPlans);
  const dueDay = useAppSelector(selectDueDay);
  const hasActiveWorkout = useAppSelector(selectHasActiveWorkout);
  const activeTemplateId = useAppSelector(
    (state) => selectActiveWorkout(state)?.workout.templateId,
  );
  // Declining lasts until the plans are next read, as after a saved workout.
  const [declinedPlans, setDeclinedPlans] = useState<Template[]>();
  const leadsWithPlan =
    !hasActiveWorkout && !dueDay && declinedPlans !== pendingPlans;
  const leadingPlan = leadsWithPlan ? pendingPlans[0] : undefined;

  return (
    <Screen testID="home" contentStyle={styles.content}>
      <HomeHeader />
      <WeekStrip />
      {hasActiveWorkout ? (
        <ActiveWorkoutCard />
      ) : (
        <Today
          dueDay={dueDay}
          plan={leadingPlan}
          onDeclinePlan={() => setDeclinedPlans(pendingPlans)}
        />
      )}
      <PairingPrompt />
      <RecapOffer />
      <Tiles />
      <Links />
      <TemplateSection
        title={t("planned")}
        templates={pendingPlans.filter(
          (plan) => plan !== leadingPlan && plan.id !== activeTemplateId,
        )}
      />
      <LastWorkoutCard />
      <NotificationOffer />
      <TemplateSection
        title={t("myWorkouts")}
        templates={customTemplates
          .filter(({ plannedFrom }) => !plannedFrom)
          .slice(0, MAX_CUSTOM_WORKOUT_COUNT)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
  heading: { marginTop: space.sm },
});
