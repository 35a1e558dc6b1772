import type { ExerciseMetadata, Metric } from "../../catalog/types";
import { constrainWeight, roundToPlates } from "../equipment/loads";
import { isSameWeight } from "../equipment/weights";
import { clamp } from "../limits";
import { createMeasure, getMeasure } from "../measures";
import type {
  ExerciseSession,
  PlannedExercise,
  SuggestedSet,
  TemplateItem,
  TemplateSet,
} from "../types";
import { getAuxiliaryWeight } from "./auxiliarySets";
import { getRetentionRatio } from "./breaks";
import { planFirstSets } from "./firstSets";
import {
  createLoadScale,
  findNearestStep,
  getAmountAt,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { planNextSets } from "./nextSets";
import type { ReasonCode } from "./reasonCodes";
import { capAmount } from "./targets";
import type { Lifter, SetLoad, WorkingPlan } from "./types";

export interface ExerciseContext {
  exercise: ExerciseMetadata;
  /** The exercise's latest sessions before `lifter.now`, newest first. */
  sessions: readonly ExerciseSession[];
  lifter: Lifter;
  isEasyDay: boolean;
}

/** An easy day says nothing about strength, and neither do sets in the other metric. */
function filterSessions(
  sessions: readonly ExerciseSession[],
  metric: Metric,
): ExerciseSession[] {
  return sessions
    .map((session) => ({
      ...session,
      sets: session.sets.filter((set) => getMeasure(set).metric === metric),
    }))
    .filter(
      ({ reasonCode, sets }) => reasonCode !== "easy_day" && sets.length > 0,
    );
}

function planWorkingSets(
  templateSets: readonly TemplateSet[],
  { exercise, sessions, lifter, isEasyDay }: ExerciseContext,
  scale: LoadScale,
): WorkingPlan {
  const [latest, ...earlier] = sessions;
  if (exercise.category !== "strength") {
    const { sets } = planFirstSets(templateSets, exercise, scale, lifter);
    return { sets, reasonCode: "mobility" };
  }
  if (!latest) return planFirstSets(templateSets, exercise, scale, lifter);
  return planNextSets({
    templateSets,
    sessions: [latest, ...earlier],
    scale,
    retentionRatio: getRetentionRatio(latest.startedAt, lifter),
    isEasyDay,
  });
}

/** Gives each warm-up and drop set of `item` a weight that follows the working `plan`. */
function planAllSets(
  item: TemplateItem,
  workingSets: readonly TemplateSet[],
  plan: WorkingPlan,
  scale: LoadScale,
): SetLoad[] {
  const firstKg = plan.sets[0]?.weightKg ?? 0;
  const templateKg = workingSets[0]?.weightKg ?? firstKg;
  const ratio = getLoadKg(firstKg, scale) / getLoadKg(templateKg, scale);

  const loads: SetLoad[] = [];
  for (const set of item.sets) {
    const adjacentKg =
      set.kind === "drop" ? (loads.at(-1)?.weightKg ?? firstKg) : firstKg;
    loads.push(
      plan.sets[workingSets.indexOf(set)] ?? {
        amount: set.range.min,
        weightKg:
          set.weightKg === null
            ? getAuxiliaryWeight(set.kind, adjacentKg, scale)
            : findNearestStep(getLoadKg(set.weightKg, scale) * ratio, scale),
      },
    );
  }
  return loads;
}

function getGivenWeightReason(
  item: TemplateItem,
  sets: readonly SuggestedSet[],
): ReasonCode {
  const isExact = item.sets.every(
    ({ weightKg }, index) =>
      weightKg === null || isSameWeight(weightKg, sets[index]?.weightKg ?? 0),
  );
  if (!isExact) return "nearest_to_custom";
  return item.weightMode === "once" ? "planned" : "custom_weight";
}

/** Plans every set of `templateItem`. */
export function planExercise(
  templateItem: TemplateItem,
  context: ExerciseContext,
): PlannedExercise {
  // The copies let equal sets be told apart by identity.
  const item = {
    ...templateItem,
    sets: templateItem.sets.map((set) => ({ ...set })),
  };
  const { exercise, lifter } = context;
  const workingSets = item.sets.some((set) => set.kind === "working")
    ? item.sets.filter((set) => set.kind === "working")
    : item.sets.map((set) => ({ ...set, weightKg: null }));
  const metric = workingSets[0]?.range.metric ?? exercise.metric;
  const sessions = filterSessions(context.sessions, metric);
  const referenceWeightsKg = (sessions[0] ?? item).sets.map(
    (set) =>
      set.weightKg ?? roundToPlates(exercise.startWeightKg, lifter.units),
  );
  const scale = createLoadScale(exercise, metric, referenceWeightsKg, lifter);
  const plan = planWorkingSets(workingSets, { ...context, sessions }, scale);
  const loads = planAllSets(item, workingSets, plan, scale);
  const hasHistory = sessions.length > 0;
  const usesGivenWeights = item.weightMode !== "relative" || !hasHistory;

  function applyGivenWeight(set: TemplateSet, load: SetLoad): SetLoad {
    if (!usesGivenWeights || set.weightKg === null) return load;
    const weightKg = constrainWeight(set.weightKg, exercise, lifter.dial);
    const amount =
      hasHistory && set.kind === "working"
        ? getAmountAt(getStrength(load, scale), weightKg, scale)
        : set.range.min;
    return { weightKg, amount: clamp(amount, set.range) };
  }

  const sets = item.sets.flatMap((set, index): SuggestedSet[] => {
    const load = loads[index];
    if (!load) return [];
    const { amount, weightKg } = applyGivenWeight(set, load);
    const target = createMeasure(
      set.range.metric,
      capAmount(set.range.metric, amount),
    );
    return [{ kind: set.kind, range: set.range, target, weightKg }];
  });
  const hasGivenWeight =
    usesGivenWeights &&
    exercise.category === "strength" &&
    workingSets.some((set) => set.weightKg !== null);
  return {
    exerciseId: item.exerciseId,
    restSec: item.restSec,
    supersetId: item.supersetId,
    sets,
    reasonCode: hasGivenWeight
      ? getGivenWeightReason(item, sets)
      : plan.reasonCode,
  };
}
