import type { ReactElement } from "react";
import { SwapSheet } from "../../../components/exercise/SwapSheet";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseOf } from "../../../store/setup/selectors";
import { keepSwap } from "../../../store/setup/thunks";
import { swapExercise } from "../../../store/workout/planThunks";
import { allowsStandingSwap } from "../../../training/templates";
import type { Plan, PlanItem } from "../../../training/types";

interface LiveSwapSheetProps {
  plan: Plan;
  item: PlanItem;
  onClose: () => void;
}

export function LiveSwapSheet({
  plan,
  item,
  onClose,
}: LiveSwapSheetProps): ReactElement {
  const write = useWrite();
  const exerciseOf = useAppSelector(selectExerciseOf);

  async function swap(replacementId: string, keep: boolean): Promise<void> {
    if (keep && !(await write(keepSwap(item.exerciseId, replacementId))))
      return;
    if (await write(swapExercise(item.id, replacementId))) onClose();
  }

  return (
    <SwapSheet
      canKeep={allowsStandingSwap(item.advice)}
      exercise={exerciseOf(item.exerciseId)}
      excludeIds={plan.items.map(({ exerciseId }) => exerciseId)}
      onPick={({ id }, keep) => void swap(id, keep)}
      onClose={onClose}
    />
  );
}
