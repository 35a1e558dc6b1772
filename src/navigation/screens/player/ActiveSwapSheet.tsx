import { useState, type ReactElement } from "react";
import { SwapSheet } from "../../../components/exercise/SwapSheet";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { avoidExercise } from "../../../store/profile/avoidedExercises";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { keepSwap } from "../../../store/profile/thunks";
import { swapExercise } from "../../../store/workout/planThunks";
import { allowsSavedSwap } from "../../../training/templates/savedSwaps";
import type { ActiveWorkout, PlanItem } from "../../../training/types";
import {
  getOriginalExerciseId,
  getSwapExclusions,
} from "../../../training/workout/swap";
import { PainSheet } from "../effort/PainSheet";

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
  // `item` changes once the pain sheet has skipped or swapped it.
  const [painItem, setPainItem] = useState<PlanItem | null>(null);

  async function swapTo(replacementId: string, keep: boolean): Promise<void> {
    if (keep && !(await write(keepSwap(originalId, replacementId)))) return;
    if (await write(swapExercise(item.id, replacementId))) onClose();
  }

  async function reportPain(): Promise<void> {
    await write(avoidExercise(item.exerciseId));
    setPainItem(item);
  }

  if (painItem)
    return (
      <PainSheet
        subject={{ item: painItem, isLast: false }}
        onClose={onClose}
      />
    );
  return (
    <SwapSheet
      canKeep={allowsSavedSwap(item.reasonCode)}
      exercise={getExercise(item.exerciseId)}
      original={getExercise(originalId)}
      excludeIds={getSwapExclusions(activeWorkout, item)}
      onPick={({ id }, keep) => void swapTo(id, keep)}
      onPain={() => void reportPain()}
      onClose={onClose}
    />
  );
}
