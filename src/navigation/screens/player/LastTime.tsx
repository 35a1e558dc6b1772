import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { Text } from "../../../components";
import { useFormat } from "../../../hooks/useFormat";
import { useAppSelector } from "../../../store/hooks";
import { selectTargetWeightKg } from "../../../store/sensor/playerStatus";
import { useLatestExerciseSessionsQuery } from "../../../store/workout/reads";
import type { UpcomingSet } from "../../../store/workout/selectors";
import { createSetResult } from "../../../training/measures";
import type { ActiveWorkout } from "../../../training/types";

/** The matching set from last time or, where there is none or that was an easy day, today's target. */
export function LastTime({
  activeWorkout,
  set,
}: {
  activeWorkout: ActiveWorkout;
  set: UpcomingSet;
}): ReactNode {
  const { t } = useTranslation("player");
  const format = useFormat();
  const targetKg = useAppSelector(selectTargetWeightKg);
  const { currentData: sessions } = useLatestExerciseSessionsQuery({
    exerciseIds: activeWorkout.plan.items.map((item) => item.exerciseId),
    before: activeWorkout.workout.startedAt,
  });
  const lastSession = sessions?.[set.exercise.id]?.[0];
  const matching =
    set.kind === "working" && lastSession?.reasonCode !== "easy_day"
      ? lastSession?.sets[set.number - 1]
      : undefined;
  const lift = matching ?? createSetResult(set.target, targetKg);
  return (
    sessions && (
      <View testID="last-time">
        <Text variant="caption" tone="muted">
          {t(matching ? "lastTime" : "target")}
        </Text>
        <Text variant="labelSmall">
          {format.set(lift, set.exercise.loadType)}
        </Text>
      </View>
    )
  );
}
