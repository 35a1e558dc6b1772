import { useNavigation } from "@react-navigation/native";
import Repeat from "lucide-react-native/icons/repeat";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, useAttempt, useConfirm } from "../../../components";
import type { WorkoutWithSets } from "../../../db/history/storedTotals";
import { useAppDispatch } from "../../../store/hooks";
import { saveTemplate } from "../../../store/profile/thunks";
import {
  buildNextPlan,
  type NextPlan,
} from "../../../store/templates/planNext";
import { space } from "../../../theme";
import { PlanNextSheet } from "./PlanNextSheet";

/** The two ways to do a saved workout again: a step heavier, or unchanged. */
export function NextSteps({ workout, sets }: WorkoutWithSets): ReactElement {
  const { t } = useTranslation(["journal", "workouts"]);
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const confirm = useConfirm();
  const [plan, setPlan] = useState<NextPlan | null>(null);

  async function planNext(): Promise<void> {
    const nextPlan = await dispatch(buildNextPlan({ workout, sets }));
    const isConfirmed =
      !nextPlan.replacesPendingPlan ||
      (await confirm({
        title: t("workouts:replacePlan.title"),
        message: t("workouts:replacePlan.message"),
        confirmLabel: t("workouts:replacePlan.action"),
      }));
    if (!isConfirmed) return;
    await dispatch(saveTemplate(nextPlan.template));
    setPlan(nextPlan);
  }

  return (
    <View style={styles.line}>
      <Button
        size="small"
        icon={TrendingUp}
        label={t("plan.action")}
        onPress={() => void attempt(planNext())}
        style={styles.button}
      />
      <Button
        variant="outlined"
        size="small"
        icon={Repeat}
        label={t("repeat")}
        onPress={() =>
          navigation.navigate("Preview", {
            source: { kind: "repeat", workoutId: workout.id },
          })
        }
        style={styles.button}
      />
      {plan && (
        <PlanNextSheet
          plan={plan}
          workout={workout}
          onClose={() => setPlan(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  button: { flexGrow: 1 },
});
