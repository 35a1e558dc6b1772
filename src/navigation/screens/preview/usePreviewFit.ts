import { useMemo, useState } from "react";
import { useAppSelector } from "../../../store/hooks";
import { selectProfile } from "../../../store/profile/selectors";
import { selectFitContext } from "../../../store/templates/fitting";
import type { WorkoutDraft } from "../../../store/templates/workoutDraft";
import { fitWorkout } from "../../../training/fitting/fitWorkout";
import type { FitChange } from "../../../training/fitting/types";
import type { TemplateItem } from "../../../training/types";

export interface PreviewFit {
  /** The fitted or the original items. Undefined without a draft. */
  items: TemplateItem[] | undefined;
  /** What fitting changes, or would change. */
  changes: FitChange[];
  /** Starts false for the user's own workouts, which are fitted on request. */
  isFitted: boolean;
  /** Today's limit. */
  minutes: number | null;
  setIsFitted: (isFitted: boolean) => void;
  setMinutes: (minutes: number | null) => void;
}

/** The choices last until the Preview closes. */
export function usePreviewFit(
  draft: WorkoutDraft | null | undefined,
): PreviewFit {
  const context = useAppSelector(selectFitContext);
  // A swap that is saved in this Preview already shows, and must stay reversible.
  const [savedSwaps] = useState(context.savedSwaps);
  const { workoutMinutes } = useAppSelector(selectProfile);
  const [minutes, setMinutes] = useState(workoutMinutes);
  const [fitChoice, setIsFitted] = useState<boolean>();
  const isFitted = fitChoice ?? Boolean(draft?.unfitted);
  const originalItems = (draft?.unfitted ?? draft)?.items;
  const programDays = draft?.unfitted?.programDays;
  const fitted = useMemo(
    () =>
      originalItems &&
      fitWorkout(
        originalItems,
        { ...context, savedSwaps },
        { minutes, programDays },
      ),
    [context, savedSwaps, originalItems, minutes, programDays],
  );

  return {
    items: isFitted ? fitted?.items : originalItems,
    changes: fitted?.changes ?? [],
    isFitted,
    minutes: isFitted ? minutes : null,
    setIsFitted,
    setMinutes: (chosenMinutes) => {
      setMinutes(chosenMinutes);
      if (chosenMinutes !== null) setIsFitted(true);
    },
  };
}
