import type { ReactElement } from "react";
import { SwapSheet } from "../../../components/exercise/SwapSheet";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { keepSwap } from "../../../store/profile/thunks";
import { swapExercise } from "../../../store/workout/planThunks";
import { allowsSavedSwap } from "../../../training/templates/savedSwaps";
import type { ActiveWorkout, PlanItem } from "../../../training/types";
import {
  getOriginalExerciseId,
  getSwapExclusions,
} from "../../../training/workout/swap";

interface ActiveSwapSheetProps {
  activeWorkout: ActiveWorkout;
  item: PlanItem;
  onClose: () => void;
}

export function ActiveSwapSheet({
  activeWorkout,
  item,
  onClose,
}: ActiveSwapSheetProps): ReactElement {
  const write = useWrite();
  const getExercise = useAppSelector(selectExerciseGetter);
  const originalId = getOriginalExerciseId(item);

  async function swapTo(replacementId: string, keep: boolean): Promise<void> {
    if (keep && !(await write(keepSwap(originalId, replacementId)))) return;
    if (await write(swapExercise(item.id, replacementId))) onClose();
  }

  return (
    <SwapSheet
      canKeep={allowsSavedSwap(item.reasonCode)}
      exercise={getExercise(item.exerciseId)}
      original={getExercise(originalId)}
      excludeIds={getSwapExclusions(activeWorkout, item)}
      onPick={({ id }, keep) => void swapTo(id, keep)}
      onClose={onClose}
    />
  );
}
