import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import type { LiveWorkout } from "../../../training/types";
import { AddExercise } from "./AddExercise";
import { OverviewItem } from "./OverviewItem";

export function OverviewSheet({
  live,
  onClose,
}: {
  live: LiveWorkout;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation("player");
  const nameOf = useWorkoutName();
  const [openItemId, setOpenItemId] = useState(live.plan.currentItemId);
  return (
    <Sheet
      testID="overview"
      title={t("overview")}
      subtitle={nameOf(live.workout)}
      onClose={onClose}
      footer={<AddExercise />}
    >
      {live.plan.items.map((item) => (
        <OverviewItem
          key={item.id}
          live={live}
          item={item}
          isOpen={item.id === openItemId}
          onToggle={() =>
            setOpenItemId(item.id === openItemId ? null : item.id)
          }
          onMoved={onClose}
        />
      ))}
    </Sheet>
  );
}
