import { useCallback, useEffect, useState } from "react";
import { useAppDispatch, useAppSelector } from "../../../store/hooks";
import {
  selectEnrollment,
  selectOwnTemplates,
} from "../../../store/setup/selectors";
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
  swap: (index: number, exerciseId: string) => Promise<void>;
}

export function usePreview(source: WorkoutSource): PreviewState {
  const dispatch = useAppDispatch();
  const enrollmentId = useAppSelector(selectEnrollment)?.id;
  const ownTemplate = useAppSelector(selectOwnTemplates).find(
    ({ id }) => source.kind === "template" && id === source.templateId,
  );
  const [shown, setShown] = useState<Shown | null>();
  const [failure, setFailure] = useState<unknown>();
  // The recovery screen says what to do about a database that cannot be read.
  if (failure) throw failure;

  const show = useCallback(
    async (outline: Outline | null) =>
      setShown(
        outline && {
          outline,
          suggestions: await dispatch(loadSuggestions(outline)),
        },
      ),
    [dispatch],
  );

  useEffect(() => {
    dispatch(loadOutline(source)).then(show).catch(setFailure);
  }, [dispatch, show, source, ownTemplate, enrollmentId]);

  async function swap(index: number, exerciseId: string): Promise<void> {
    if (!shown) return;
    const items = shown.outline.items.map((item, at) =>
      at === index ? swapped(item, exerciseId) : item,
    );
    await show({ ...shown.outline, items }).catch(setFailure);
  }

  return { shown, ownTemplate, swap };
}
