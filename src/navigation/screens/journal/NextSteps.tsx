import { useNavigation } from "@react-navigation/native";
import Repeat from "lucide-react-native/icons/repeat";
import TrendingUp from "lucide-react-native/icons/trending-up";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, useAttempt } from "../../../components";
import type { WorkoutWithSets } from "../../../db/storedTotals";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppDispatch } from "../../../store/hooks";
import { planNext, type NextPlan } from "../../../store/progress/planNext";
import { space } from "../../../theme";
import { PlanNextSheet } from "./PlanNextSheet";

/** The two ways to do a saved workout again: a step heavier, or unchanged. */
export function NextSteps({ workout, sets }: WorkoutWithSets): ReactElement {
  const { t } = useTranslation("journal");
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const attempt = useAttempt();
  const nameOf = useWorkoutName();
  const [plan, setPlan] = useState<NextPlan | null>(null);
  return (
    <View style={styles.line}>
      <Button
        size="small"
        icon={TrendingUp}
        label={t("plan.action")}
        onPress={() =>
          void attempt(
            dispatch(planNext({ workout, sets }, nameOf(workout))).then(
              setPlan,
            ),
          )
        }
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
