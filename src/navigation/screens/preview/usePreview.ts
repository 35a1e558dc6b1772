import { useEffect, useMemo, useState } from "react";
import type { Exercise } from "../../../catalog/types";
import { useToday } from "../../../hooks/useToday";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useJournalDateRangeQuery } from "../../../store/history/reads";
import { selectCustomTemplates } from "../../../store/profile/selectors";
import { selectFitContext } from "../../../store/templates/fitting";
import { selectDraftRaiser } from "../../../store/templates/planNext";
import {
  loadPreparedWorkout,
  type PreparedWorkout,
} from "../../../store/templates/preparedWorkout";
import {
  loadWorkoutDraft,
  type WorkoutDraft,
} from "../../../store/templates/workoutDraft";
import {
  getItemKey,
  swapDraftItems,
  type Replacements,
} from "../../../training/templates/savedSwaps";
import type {
  Template,
  TemplateItem,
  WorkoutSource,
} from "../../../training/types";
import { usePreviewFit, type PreviewFit } from "./usePreviewFit";

interface Shown extends PreparedWorkout {
  draft: WorkoutDraft;
  /** The saved workout's items that `draft` was raised from. Null unless it was raised. */
  previousItems: TemplateItem[] | null;
}

interface PreviewState {
  /** Undefined while it loads, and null if the source is gone. */
  shown: Shown | null | undefined;
  customTemplate: Template | undefined;
  fit: PreviewFit;
  swapItem: (index: number, replacement: Exercise) => void;
  /** Chooses between a saved workout's raised copy and its unchanged one. */
  setIsRaised: (isRaised: boolean) => void;
}

export function usePreview(source: WorkoutSource): PreviewState {
  const dispatch = useAppDispatch();
  const customTemplate = useAppSelector(selectCustomTemplates).find(
    ({ id }) => source.kind === "template" && id === source.templateId,
  );
  const today = useToday();
  const fitContext = useAppSelector(selectFitContext);
  // This query runs again after every change to the history.
  const { requestId: historyRequestId } = useJournalDateRangeQuery();
  const [loadedDraft, setLoadedDraft] = useState<WorkoutDraft | null>();
  const [swaps, setSwaps] = useState<Replacements>({});
  const [isRaised, setIsRaised] = useState(true);
  const raiseDraft = useAppSelector((state) =>
    source.kind === "repeat" && isRaised ? selectDraftRaiser(state) : null,
  );
  const baseDraft = useMemo(
    () => (loadedDraft && raiseDraft ? raiseDraft(loadedDraft) : loadedDraft),
    [loadedDraft, raiseDraft],
  );
  const previousItems = loadedDraft && raiseDraft ? loadedDraft.items : null;
  const fit = usePreviewFit(baseDraft);
  const draft = useMemo(
    () =>
      baseDraft && {
        ...baseDraft,
        items: swapDraftItems(fit.items ?? [], swaps),
      },
    [baseDraft, fit.items, swaps],
  );
  const [shown, setShown] = useState<Shown>();
  const [failure, setFailure] = useState<unknown>();
  // The recovery screen says what to do about a database that cannot be read.
  if (failure) throw failure;

  // Reloading drops the swaps, and saving any template gives `customTemplate` a new identity.
  const customTemplateJson = JSON.stringify(customTemplate);
  // A repeat copies its weights from the history.
  const repeatRequestId = source.kind === "repeat" ? historyRequestId : null;
  useEffect(() => {
    dispatch(loadWorkoutDraft(source))
      .then((loaded) => {
        setLoadedDraft(loaded);
        setSwaps({});
      })
      .catch(setFailure);
  }, [dispatch, source, customTemplateJson, repeatRequestId]);

  // Start uses these suggestions, so they follow the date, the history, the profile and the exercises.
  useEffect(() => {
    if (!draft) return;
    dispatch(loadPreparedWorkout(draft))
      .then((prepared) => setShown({ draft, previousItems, ...prepared }))
      .catch(setFailure);
  }, [dispatch, draft, previousItems, today, historyRequestId, fitContext]);

  function swapItem(index: number, replacement: Exercise): void {
    if (shown)
      setSwaps({
        ...swaps,
        [getItemKey(shown.draft.items, index)]: replacement,
      });
  }

  return { shown: draft && shown, customTemplate, fit, swapItem, setIsRaised };
}
