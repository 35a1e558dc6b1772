import { useEffect, useState } from "react";
import { useServices } from "../../../hooks/useServices";
import { useAppDispatch } from "../../../store/hooks";
import {
  EMPTY_WORKOUT_DRAFT,
  loadSuggestions,
} from "../../../store/templates/workoutDraft";
import type {
  SuggestedSet,
  TemplateItem,
  TemplateSet,
} from "../../../training/types";

/** Returns the sets of `item`. One without a weight gets today's suggestion, once that has loaded. */
export function useWeighedSets(item: TemplateItem): TemplateSet[] {
  const dispatch = useAppDispatch();
  const { logger } = useServices();
  const [suggestedSets, setSuggestedSets] = useState<SuggestedSet[]>([]);

  useEffect(() => {
    if (item.sets.every(({ weightKg }) => weightKg !== null)) return;
    dispatch(loadSuggestions({ ...EMPTY_WORKOUT_DRAFT, items: [item] }))
      .then(([suggestion]) => setSuggestedSets(suggestion?.sets ?? []))
      .catch((error) => logger.logError("templates.suggestWeights", error));
  }, [dispatch, item, logger]);

  return item.sets.map((set, index) => ({
    ...set,
    weightKg: set.weightKg ?? suggestedSets[index]?.weightKg ?? null,
  }));
}
