import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { FooterTray, Sheet, Text } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useWrite } from "../../../hooks/useWrite";
import { deleteTemplate } from "../../../store/profile/thunks";
import type { NextPlan } from "../../../store/templates/planNext";
import type { Workout } from "../../../training/types";
import { RaisedItemRow } from "./RaisedItemRow";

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
  const getWorkoutName = useWorkoutName();

  async function deletePlan(): Promise<void> {
    if (await write(deleteTemplate(plan.template.id))) onClose();
  }

  return (
    <Sheet
      title={t("plan.title")}
      subtitle={getWorkoutName(workout)}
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
      </Text>
      {plan.template.items.map((item, index) => (
        <RaisedItemRow
          key={item.exerciseId}
          item={item}
          previousItem={plan.previousItems[index] ?? item}
        />
      ))}
    </Sheet>
  );
}
