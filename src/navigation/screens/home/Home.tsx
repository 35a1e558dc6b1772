import { useState, type ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Screen } from "../../../components";
import { selectPendingPlans } from "../../../store/home/selectors";
import { useAppSelector } from "../../../store/hooks";
import { selectDueDay } from "../../../store/programs/selectors";
import {
  selectActiveWorkout,
  selectHasActiveWorkout,
} from "../../../store/workout/selectors";
import { space } from "../../../theme";
import type { Template } from "../../../training/types";
import { PairingPrompt } from "../pairing/PairingPrompt";
import { RecapOffer } from "../recap/RecapOffer";
import { NotificationOffer } from "../schedule/NotificationOffer";
import { LastWorkoutCard } from "../summary/LastWorkoutCard";
import { ActiveWorkoutCard } from "./ActiveWorkoutCard";
import { HomeHeader } from "./HomeHeader";
import { Links } from "./Links";
import { PlanRows } from "./PlanRows";
import { Tiles } from "./Tiles";
import { Today } from "./Today";
import { WeekStrip } from "./WeekStrip";

export function Home(): ReactElement {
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
      <PlanRows
        plans={pendingPlans.filter(
          (plan) => plan !== leadingPlan && plan.id !== activeTemplateId,
        )}
      />
      <Links />
      <LastWorkoutCard />
      <NotificationOffer />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.md },
});
