import type { LoadType } from "../../../catalog/types";
import type { Format } from "../../../i18n/format";
import type { LiftChange } from "../../../training/history/liftTrend";
import type { WorkMetric } from "../../../training/history/trends";
import { preventLineBreaks } from "../../../utils/text";

export function formatWork(
  metric: WorkMetric,
  value: number,
  format: Format,
): string {
  switch (metric) {
    case "volumeKg":
      return format.volume(value);
    case "repCount":
      return format.measure({ metric: "reps", reps: Math.round(value) });
    case "holdSec":
      return format.duration(value);
  }
}

/** 10 × 20 lb → 12 × 25 lb, or the one set if both are equal. */
export function formatLiftChange(
  { before, after }: LiftChange,
  loadType: LoadType,
  format: Format,
): string {
  const texts = [before, after].map((set) =>
    preventLineBreaks(format.set(set, loadType)),
  );
  return [...new Set(texts)].join(" → ");
}
