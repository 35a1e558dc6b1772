import type { ExerciseMetadata } from "../catalog/types";
import { toWeightKey } from "../training/equipment/weights";
import { createMeasure } from "../training/measures";
import { INCREMENT } from "../training/progression/loadScale";
import { getHardestWeight } from "../training/templates/planNext";
import type { TemplateItem } from "../training/types";
import type { Format } from "./format";
import { getTranslator } from "./index";

/** Describes how `raiseItem` changed the hardest set of `previousItem`. Null unless `item` is raised. */
export function formatIncrement(
  item: TemplateItem,
  previousItem: TemplateItem,
  { loadType, metric }: Pick<ExerciseMetadata, "loadType" | "metric">,
  format: Format,
): string | null {
  const t = getTranslator(format.language, "planNext");
  const weightKg = getHardestWeight(item, loadType);
  const previousKg = getHardestWeight(previousItem, loadType);
  if (item.weightMode !== "once" || weightKg === null || previousKg === null)
    return null;
  const keyChange = toWeightKey(weightKg) - toWeightKey(previousKg);
  if (loadType === "dumbbell" && keyChange <= 0) return t("atTop");
  if (keyChange !== 0)
    return t("harderThan", { previous: format.load(previousKg, loadType) });
  const increment = createMeasure(metric, INCREMENT[metric]);
  return t("longer", { amount: format.measure(increment) });
}
