import { useEffect, useState } from "react";
import { usePreparedWrite } from "../../../hooks/usePreparedWrite";
import { useToday } from "../../../hooks/useToday";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import { useJournalSpanQuery } from "../../../store/progress/reads";
import {
  selectExerciseOf,
  selectOwnTemplates,
} from "../../../store/setup/selectors";
import { prepareStart } from "../../../store/workout/lifeThunks";
import {
  loadOutline,
  loadSuggestions,
  type Outline,
} from "../../../store/workout/outline";
import type { Suggested } from "../../../store/workout/trainer";
import { swapped } from "../../../training/templates";
import type { Template, WorkoutSource } from "../../../training/types";

interface Shown {
  outline: Outline;
  suggestions: Suggested[];
}

interface PreviewState {
  /** Undefined while it loads, and null if the source is gone. */
  shown: Shown | null | undefined;
  ownTemplate: Template | undefined;
  swap: (index: number, exerciseId: string) => void;
}

export function usePreview(source: WorkoutSource): PreviewState {
  const dispatch = useAppDispatch();
  const ownTemplate = useAppSelector(selectOwnTemplates).find(
    ({ id }) => source.kind === "template" && id === source.templateId,
  );
  const today = useToday();
  const exerciseOf = useAppSelector(selectExerciseOf);
  // This query runs again after every change to the history.
  const { requestId: historyRequestId } = useJournalSpanQuery();
  const [outline, setOutline] = useState<Outline | null>();
  const [shown, setShown] = useState<Shown>();
  const [failure, setFailure] = useState<unknown>();
  // The recovery screen says what to do about a database that cannot be read.
  if (failure) throw failure;

  // Reloading drops the swaps, and saving any template gives `ownTemplate` a new identity.
  const ownTemplateJson = JSON.stringify(ownTemplate);
  useEffect(() => {
    dispatch(loadOutline(source)).then(setOutline).catch(setFailure);
  }, [dispatch, source, ownTemplateJson]);

  // Start uses these suggestions, so they follow the date, the history and the exercises.
  useEffect(() => {
    if (!outline) return;
    dispatch(loadSuggestions(outline))
      .then((suggestions) => setShown({ outline, suggestions }))
      .catch(setFailure);
  }, [dispatch, outline, today, historyRequestId, exerciseOf]);

  usePreparedWrite(
    shown ? prepareStart(shown.outline, shown.suggestions) : null,
  );

  function swap(swappedIndex: number, exerciseId: string): void {
    if (!outline) return;
    const items = outline.items.map((item, index) =>
      index === swappedIndex ? swapped(item, exerciseId) : item,
    );
    setOutline({ ...outline, items });
  }

  return { shown: outline && shown, ownTemplate, swap };
}
