import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Sheet } from "../../../components";
import { useWorkoutName } from "../../../hooks/useWorkoutName";
import { useAppSelector } from "../../../store/hooks";
import { selectLiveWorkout } from "../../../store/workout/selectors";
import { AddExercise } from "./AddExercise";
import { OverviewItem } from "./OverviewItem";

export function OverviewSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation("player");
  const nameOf = useWorkoutName();
  const live = useAppSelector(selectLiveWorkout);
  const [openItemId, setOpenItemId] = useState(live?.plan.currentItemId);
  if (!live) return null;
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
