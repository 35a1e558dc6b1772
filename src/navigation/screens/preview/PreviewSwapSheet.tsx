import type { ReactNode } from "react";
import type { Exercise } from "../../../catalog/types";
import { SwapSheet } from "../../../components/exercise/SwapSheet";
import { useWrite } from "../../../hooks/useWrite";
import { useAppSelector } from "../../../store/hooks";
import { selectExerciseGetter } from "../../../store/profile/selectors";
import { keepSwap } from "../../../store/profile/thunks";
import type { WorkoutDraft } from "../../../store/templates/workoutDraft";

interface PreviewSwapSheetProps {
  draft: WorkoutDraft;
  itemIndex: number;
  onSwap: (replacement: Exercise) => void;
  onClose: () => void;
}

export function PreviewSwapSheet({
  draft: { items, isRepeat },
  itemIndex,
  onSwap,
  onClose,
}: PreviewSwapSheetProps): ReactNode {
  const write = useWrite();
  const getExercise = useAppSelector(selectExerciseGetter);
  const item = items[itemIndex];
  if (!item) return null;
  const originalItem = item.originalItem ?? item;

  async function swapTo(replacement: Exercise, keep: boolean): Promise<void> {
    if (
      keep &&
      !(await write(keepSwap(originalItem.exerciseId, replacement.id)))
    )
      return;
    onSwap(replacement);
    onClose();
  }

  return (
    <SwapSheet
      // Saved swaps skip a template's fixed weights.
      canKeep={isRepeat || originalItem.weightMode !== "fixed"}
      exercise={getExercise(item.exerciseId)}
      original={getExercise(originalItem.exerciseId)}
      excludeIds={items.map(({ exerciseId }) => exerciseId)}
      onPick={(replacement, keep) => void swapTo(replacement, keep)}
      onClose={onClose}
    />
  );
}
