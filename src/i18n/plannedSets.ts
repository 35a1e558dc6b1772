import type { ExerciseMetadata } from "../catalog/types";
import { hasUniformWeight } from "../training/templates/templates";
import { SET_KINDS, type TemplateSet } from "../training/types";
import { preventLineBreaks } from "../utils/text";
import type { Format } from "./format";
import { getTranslator } from "./index";

type ExerciseWording = Pick<ExerciseMetadata, "loadType" | "perSide">;

/** 3 × 10 · 20 lb, or 12 / 10 / 8, or 12 × 40 lb · 10 × 50 lb */
function formatSetsOfKind(
  sets: readonly TemplateSet[],
  { loadType, perSide }: ExerciseWording,
  format: Format,
): string {
  const sides = perSide
    ? [getTranslator(format.language, "sets")("perSide")]
    : [];
  const targets = sets.map(({ range }) => format.range(range));
  const loads = sets.map(({ weightKg }) =>
    weightKg === null ? [] : [format.load(weightKg, loadType)],
  );
  if (!hasUniformWeight(sets)) {
    const setTexts = targets.map((target, index) =>
      preventLineBreaks([target, ...(loads[index] ?? [])].join(" × ")),
    );
    return [...setTexts, ...sides].join(" · ");
  }
  const targetText =
    new Set(targets).size === 1
      ? `${sets.length} × ${targets[0]}`
      : targets.join(" / ");
  return [[targetText, ...sides].join(" "), ...(loads[0] ?? [])].join(" · ");
}

/** Returns one line for each kind of set in `sets`. A null weight is left out. */
export function formatPlannedSets(
  sets: readonly TemplateSet[],
  exercise: ExerciseWording,
  format: Format,
): string[] {
  const t = getTranslator(format.language, "sets");
  return SET_KINDS.flatMap((kind) => {
    const kindSets = sets.filter((set) => set.kind === kind);
    if (kindSets.length === 0) return [];
    const text = formatSetsOfKind(kindSets, exercise, format);
    return kind === "working" ? text : `${t(`kind.${kind}`)} · ${text}`;
  });
}
