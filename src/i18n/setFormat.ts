import type { Language, LoadType } from "../catalog/types";
import { isSameWeight } from "../training/equipment/weights";
import { createMeasure, getMeasure } from "../training/measures";
import type { Measure, SetResult, TargetRange } from "../training/types";
import { preventLineBreaks } from "../utils/text";
import { getTranslator } from "./index";

/** From this length on, a timed set is written in minutes and seconds. */
const MIN_CLOCK_SEC = 120;
/** A run of sets never wraps, so its length is limited to what fits one line. */
const MAX_RUN_LENGTH = 5;

export interface SetFormat {
  /** 20 lb, +10 lb, 30 lb assist, or Bodyweight */
  load: (weightKg: number, loadType: LoadType) => string;
  /** 10, 45 s, or 2:30 */
  amount: (measure: Measure) => string;
  /** 10 reps, 45 s, or 2:30 */
  measure: (measure: Measure) => string;
  /** 10, 8–12, 45 s, or 30–45 s */
  range: (range: TargetRange) => string;
  /** 10 × 20 lb, or 45 s × 20 lb. Without a load: 10 reps, or 45 s. */
  set: (result: SetResult, loadType: LoadType) => string;
  /** In the given order: 10/10/8 × 20 lb · 6 × 25 lb. It wraps only at the dots. */
  sets: (results: readonly SetResult[], loadType: LoadType) => string;
}

interface ValueFormat {
  number: (value: number) => string;
  weight: (weightKg: number) => string;
  clock: (seconds: number) => string;
}

/** Consecutive sets of one weight and metric. */
type Run = [SetResult, ...SetResult[]];

function splitIntoRuns(results: readonly SetResult[]): Run[] {
  const runs: Run[] = [];
  for (const result of results) {
    const run = runs.at(-1);
    const continuesRun =
      run !== undefined &&
      run.length < MAX_RUN_LENGTH &&
      isSameWeight(run[0].weightKg, result.weightKg) &&
      getMeasure(run[0]).metric === getMeasure(result).metric;
    if (continuesRun) run.push(result);
    else runs.push([result]);
  }
  return runs;
}

export function createSetFormat(
  language: Language,
  { number, weight, clock }: ValueFormat,
): SetFormat {
  const t = getTranslator(language, "common");

  function formatLoad(weightKg: number, loadType: LoadType): string {
    const text = weight(weightKg);
    if (isSameWeight(weightKg, 0)) return text;
    if (loadType === "assisted") return t("assistance", { weight: text });
    return loadType === "bodyweight" ? `+${text}` : text;
  }

  function formatAmount(measure: Measure): string {
    if (measure.metric === "reps") return number(measure.reps);
    const { seconds } = measure;
    return seconds < MIN_CLOCK_SEC ? `${number(seconds)} s` : clock(seconds);
  }

  function formatMeasure(measure: Measure): string {
    return measure.metric === "reps"
      ? t("repCount", { count: measure.reps })
      : formatAmount(measure);
  }

  function formatRange({ metric, min, max }: TargetRange): string {
    if (min === max) return formatAmount(createMeasure(metric, min));
    const text = `${number(min)}–${number(max)}`;
    return metric === "reps" ? text : `${text} s`;
  }

  function formatRun(run: Run, loadType: LoadType): string {
    const { weightKg } = run[0];
    const isLoaded = !isSameWeight(weightKg, 0);
    const measures = run.map(getMeasure);
    const amounts = measures.map(formatAmount).join("/");
    if (isLoaded) return `${amounts} × ${formatLoad(weightKg, loadType)}`;
    const firstMeasure = getMeasure(run[0]);
    if (run.length === 1) return formatMeasure(firstMeasure);
    return firstMeasure.metric === "reps"
      ? t("repList", { reps: amounts })
      : amounts;
  }

  return {
    load: formatLoad,
    amount: formatAmount,
    measure: formatMeasure,
    range: formatRange,
    set: (result, loadType) => formatRun([result], loadType),
    sets: (results, loadType) =>
      splitIntoRuns(results)
        .map((run) => preventLineBreaks(formatRun(run, loadType)))
        .join(" · "),
  };
}
