import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectTargetWeightKg } from "../../../store/sensor/playerStatus";
import { useLatestOutingsQuery } from "../../../store/workout/reads";
import type { SetToDo } from "../../../store/workout/selectors";
import type { LiveWorkout } from "../../../training/types";

/** The matching set from last time or, where there is none, today's target. */
export function LastTime({
  live,
  set,
}: {
  live: LiveWorkout;
  set: SetToDo;
}): ReactNode {
  const { t } = useTranslation(["player", "common"]);
  const format = useFormat();
  const targetKg = useAppSelector(selectTargetWeightKg);
  const { currentData: outings } = useLatestOutingsQuery(
    live.plan.items.map((item) => item.exerciseId),
  );
  const matching = outings?.[set.exercise.id]?.[0]?.sets[set.number - 1];
  const lift = matching ?? {
    reps: set.item.targetReps,
    weightKg: targetKg,
  };
  return (
    outings && (
      <View testID="last-time">
        <Text variant="caption" tone="muted">
          {t(matching ? "lastTime" : "target")}
        </Text>
        <Text variant="labelSmall">
          {lift.weightKg === 0
            ? t("common:repCount", { count: lift.reps })
            : format.set(lift)}
        </Text>
      </View>
    )
  );
}
