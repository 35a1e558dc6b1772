import type { ReasonCode } from "../progression/reasonCodes";
import type {
  Plan,
  PlanItem,
  PlannedExercise,
  PlannedSet,
  TemplateItem,
} from "../types";
import { getItemSets, getLoggedSets, type Progress } from "./plan";
import { getSwapTemplate } from "./swap";

const USER_WEIGHT_REASONS: readonly ReasonCode[] = [
  "custom_weight",
  "nearest_to_custom",
  "planned",
];
const REPEAT_REASONS: readonly ReasonCode[] = ["repeat", "nearest_to_repeat"];

export interface ReplanOptions {
  /** Also plans the items whose weights were copied from an earlier workout. */
  includesRepeats: boolean;
}

/** Plans the items of `exerciseIds` again, unless they have a logged set or the user chose their weights. */
export function withExercisesReplanned(
  progress: Progress,
  exerciseIds: readonly string[],
  suggest: (item: TemplateItem) => PlannedExercise,
  { includesRepeats }: ReplanOptions,
): Plan {
  const { plan } = progress;
  const isOutdated = ({ id, exerciseId, reasonCode }: PlanItem): boolean =>
    exerciseIds.includes(exerciseId) &&
    getLoggedSets(progress, id).length === 0 &&
    !USER_WEIGHT_REASONS.includes(reasonCode) &&
    (includesRepeats || !REPEAT_REASONS.includes(reasonCode));
  if (!plan.items.some(isOutdated)) return plan;

  const newSets = new Map<number, PlannedSet>();
  const items = plan.items.map((item) => {
    if (!isOutdated(item)) return item;
    const { sets, reasonCode } = suggest(getSwapTemplate(progress, item));
    for (const [index, set] of getItemSets(plan, item.id).entries())
      newSets.set(set.id, { ...set, ...sets[index] });
    return { ...item, reasonCode };
  });
  return {
    ...plan,
    items,
    sets: plan.sets.map((set) => newSets.get(set.id) ?? set),
  };
}
