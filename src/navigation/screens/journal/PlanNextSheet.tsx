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
import { LIMITED_FONT_SCALE, space } from "../../../theme";
import type { RaisedItem } from "../../../training/planNext";
import type { Workout } from "../../../training/types";
import { isSameWeight } from "../../../training/weights";
import { ChangeBadge } from "../progress/ChangeBadge";

function PlannedExercise({
  item: { exerciseId, lastKg, weightKg, atTop },
}: {
  item: RaisedItem;
}): ReactElement {
  const { t } = useTranslation("journal");
  const format = useFormat();
  const exercise = useAppSelector(selectExerciseOf)(exerciseId);
  const isChanged = !isSameWeight(lastKg, weightKg);
  return (
    <View accessible testID="planned-exercise" style={styles.row}>
      <ExerciseThumbnail exercise={exercise} size={48} />
      <View style={styles.details}>
        <Text variant="labelSmall" maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
          {exercise.name}
        </Text>
        <View style={styles.change}>
          <Text variant="bodySmall" tone="muted">
            {isChanged && `${format.weight(lastKg)} → `}
            <Text variant="labelSmall">{format.weight(weightKg)}</Text>
          </Text>
          {!atTop && (
            <ChangeBadge by={weightKg - lastKg} write={format.weight} />
          )}
        </View>
        {atTop && (
          <Text variant="caption" tone="muted">
            {t(isChanged ? "plan.aboveTop" : "plan.atTop")}
          </Text>
        )}
      </View>
    </View>
  );
}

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
  const write = useWrite();
  const nameOf = useWorkoutName();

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
      {plan.items.map((item) => (
        <PlannedExercise key={item.exerciseId} item={item} />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  details: { flex: 1 },
  change: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.sm,
  },
});
