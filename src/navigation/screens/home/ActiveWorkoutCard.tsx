import { useNavigation } from "@react-navigation/native";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Badge, Button, Card, Text } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import { selectActiveWorkout } from "../../../store/workout/selectors";
import { radius, space } from "../../../theme";
import { Stopwatch } from "../player/clocks";

export function ActiveWorkoutCard(): ReactNode {
  const { t } = useTranslation(["home", "common"]);
  const navigation = useNavigation();
  const getWorkoutName = useWorkoutName();
  const activeWorkout = useAppSelector(selectActiveWorkout);
  if (!activeWorkout) return null;
  const { workout } = activeWorkout;
  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <Badge dot tone="live" label={t("inProgress")} />
        <Stopwatch
          activeWorkout={activeWorkout}
          variant="clock"
          align="center"
          maxFontSizeMultiplier={1}
        />
        <Text tone="muted" align="center">
          {getWorkoutName(workout)} ·{" "}
          {t("common:setCount", { count: workout.setCount })}
        </Text>
      </View>
      <Button
        testID="resume-workout"
        label={t("resume")}
        trailingIcon={ArrowRight}
        onPress={() => navigation.navigate("Workout", { screen: "Player" })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, borderRadius: radius.listCard },
  status: { alignItems: "center", gap: space.sm, paddingTop: space.sm },
});
