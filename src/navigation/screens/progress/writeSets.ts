import type { Format } from "../../../i18n/format";
import type { Lift } from "../../../training/types";
import { weightKey } from "../../../training/weights";
import { groupBy } from "../../../utils/collections";

/** 10/10/8 × 20 lb · 6 × 25 lb */
export function writeSets(sets: readonly Lift[], format: Format): string {
  return [...groupBy(sets, (set) => weightKey(set.weightKg)).values()]
    .map((atWeight) => {
      const reps = atWeight.map((set) => set.reps).join("/");
      return `${reps} × ${format.weight(atWeight[0].weightKg)}`;
    })
    .join(" · ");
}
