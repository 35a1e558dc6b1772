import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FooterTray, Sheet, Text } from "../../../components";
import { ExerciseThumbnail } from "../../../components/exercise";
import { useFormat } from "../../../hooks/useFormat";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import type { NextPlan } from "../../../store/progress/planNext";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { deleteTemplate } from "../../../store/setup/thunks";
import { space } from "../../../theme";
import type { Workout } from "../../../training/types";
import { ChangeBadge } from "../progress/ChangeBadge";

interface PlanNextSheetProps {
  plan: NextPlan;
  /** The workout that it was planned from. */
  workout: Workout;
  onClose: () => void;
}

/** Shows what a plan, already saved, changed. */
export function PlanNextSheet({
  plan,
  workout,
  onClose,
}: PlanNextSheetProps): ReactElement {
  const { t } = useTranslation(["journal", "common"]);
  const format = useFormat();
  const write = useWrite();
  const nameOf = useWorkoutName();
  const exerciseOf = useAppSelector(selectExerciseOf);

  async function deletePlan(): Promise<void> {
    if (await write(deleteTemplate(plan.templateId))) onClose();
  }

  return (
    <Sheet
      title={t("plan.title")}
      subtitle={nameOf(workout)}
      onClose={onClose}
      footer={
        <FooterTray
          secondary={{
            label: t("plan.delete"),
            variant: "dangerPlain",
            onPress: () => void deletePlan(),
          }}
          primary={{ label: t("common:done"), onPress: onClose }}
        />
      }
    >
      <Text variant="bodySmall">
        {t("plan.where", {
          group: t(`common:muscleGroup.${workout.muscleGroup}`),
        })}
        {plan.replacesEarlier && ` ${t("plan.replaced")}`}
      </Text>
      {plan.items.map(({ exerciseId, lastKg, weightKg, atTop }) => (
        <View
          key={exerciseId}
          accessible
          testID="planned-exercise"
          style={styles.row}
        >
          <ExerciseThumbnail exercise={{ id: exerciseId }} size={48} />
          <View style={styles.words}>
            <Text variant="labelSmall">{exerciseOf(exerciseId).name}</Text>
            <Text variant="bodySmall" tone="muted">
              {!atTop && `${format.weight(lastKg)} → `}
              <Text variant="labelSmall">{format.weight(weightKg)}</Text>
              {atTop && ` · ${t("plan.atTop")}`}
            </Text>
          </View>
          {!atTop && (
            <ChangeBadge by={weightKg - lastKg} write={format.weight} />
          )}
        </View>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  words: { flex: 1 },
});
