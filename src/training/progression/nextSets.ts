import { sumBy } from "../../utils/collections";
import { isOnDial, isSameWeight } from "../equipment/weights";
import { isFailedAttempt } from "../history/totals";
import type { ExerciseSession, TemplateSet } from "../types";
import { advanceSets } from "./advanceSets";
import {
  alignSets,
  fitSetsToStrength,
  getRepresentativeSets,
  getSessionLoad,
  getUsualDrop,
  matchesTemplate,
} from "./baseline";
import { filterWorkingWeight, reduceSets, snapSets } from "./changeLoad";
import { getEffort, type Effort } from "./effort";
import {
  getSessionEffort,
  hasStalled,
  isShortOfTarget,
} from "./exerciseSessions";
import {
  fitRightSet,
  fitTrialSet,
  getRatedStrength,
  isLimitUnknown,
} from "./findWeight";
import {
  findEasierStep,
  findHarderStep,
  findNearestStep,
  getLoadKg,
  getStrength,
  type LoadScale,
} from "./loadScale";
import { fitSetsToNewTargets } from "./newTargets";
import {
  isFindingWeight,
  isUninformedGuess,
  type ReasonCode,
} from "./reasonCodes";
import { getTargetLimits } from "./targets";
import type { SetLoad, WorkingPlan, WorkingSet } from "./types";

const EASY_DAY_RATIO = 0.88;
const STALL_RATIO = 0.9;
/** Without a lighter step the reps take the whole reduction, and `STALL_RATIO` would cut ten to six. */
const STALL_RATIO_AT_BOTTOM = 0.95;
/** For a workout with other targets than the last. In a set of ten, a rep is 2.5%. */
const SESSION_GROWTH: Record<Effort, number> = {
  easy: 1.07,
  right: 1.04,
  hard: 1,
};

const INCREASE_CODES: readonly ReasonCode[] = [
  "add_reps",
  "add_time",
  "reps_before_jump",
];

export interface ProgressionContext {
  templateSets: readonly TemplateSet[];
  /** Newest first, without easy days. */
  sessions: readonly [ExerciseSession, ...ExerciseSession[]];
  scale: LoadScale;
  retentionRatio: number;
  isEasyDay: boolean;
}

/** Plans a lighter workout after `load` proved too heavy for the range. */
function planLighterSets(
  load: SetLoad,
  { templateSets, scale }: ProgressionContext,
): WorkingPlan {
  if (findEasierStep(load.weightKg, scale) === undefined) {
    const weightKg = findNearestStep(getLoadKg(load.weightKg, scale), scale);
    const amount =
      (Math.floor(load.amount / scale.increment) + 1) * scale.increment;
    return {
      sets: templateSets.map(({ range }) => ({ range, weightKg, amount })),
      reasonCode: "at_bottom",
    };
  }
  return {
    sets: fitSetsToStrength(getStrength(load, scale), templateSets, scale),
    reasonCode: scale.direction === 1 ? "too_heavy" : "more_assistance",
  };
}

/** Continues or concludes the search for a first weight. Null if the last session's ratings do neither. */
function planAfterTrials(
  lastKg: number,
  { templateSets, sessions: [lastSession], scale }: ProgressionContext,
): WorkingPlan | null {
  const { reasonCode, sets: trials } = lastSession;
  if (!isFindingWeight(reasonCode)) return null;

  const hardTrial = trials.findLast((set) => getEffort(set.rpe) === "hard");
  if (hardTrial && trials.some(isShortOfTarget)) {
    const strength = getRatedStrength(hardTrial, scale);
    const sets = templateSets.map(({ range }) => ({
      range,
      ...fitRightSet(strength, range, scale),
    }));
    return { sets, reasonCode: "found_weight" };
  }

  const wasUnderestimated =
    reasonCode === "heavy_start" &&
    trials.some((set) => !isSameWeight(set.weightKg, lastKg));
  const continuesSearch =
    (isUninformedGuess(reasonCode) || wasUnderestimated) &&
    isLimitUnknown(trials) &&
    findHarderStep(lastKg, scale) !== undefined;
  if (!continuesSearch) return null;
  const sets = templateSets.map(({ range }) => ({
    range,
    ...fitTrialSet(lastKg, range, scale),
  }));
  return { sets, reasonCode: "finding_weight" };
}

function planReducedSets(
  baseline: readonly WorkingSet[],
  ratio: number,
  reasonCode: ReasonCode,
  scale: LoadScale,
): WorkingPlan {
  const sets = reduceSets(baseline, ratio, scale);
  const getSetStrength = (set: SetLoad): number => getStrength(set, scale);
  const isReduced =
    sumBy(sets, getSetStrength) < sumBy(baseline, getSetStrength);
  return { sets, reasonCode: isReduced ? reasonCode : "hold" };
}

function isBelowLimits(sets: readonly WorkingSet[], scale: LoadScale): boolean {
  return filterWorkingWeight(sets, scale).every(
    (set) => set.amount < getTargetLimits(set.range).min,
  );
}

function haveSameWeights(
  sets: readonly SetLoad[],
  otherSets: readonly SetLoad[],
): boolean {
  return sets.every((set, index) => {
    const other = otherSets[index];
    return other !== undefined && isSameWeight(set.weightKg, other.weightKg);
  });
}

/** Plans the working sets of an exercise with history. The first rule that applies decides. */
export function planNextSets(context: ProgressionContext): WorkingPlan {
  const { templateSets, sessions, scale, retentionRatio } = context;
  const [lastSession] = sessions;
  const lastSets = getRepresentativeSets(lastSession);
  const lastLoad = getSessionLoad(lastSession, scale);
  if (lastSets.length === 0) return planLighterSets(lastLoad, context);

  const effort = getSessionEffort(lastSession);
  const lastStrength = getStrength(lastLoad, scale);
  const usualDrop = getUsualDrop(sessions, scale);
  const baseline = alignSets(lastSets, templateSets, usualDrop, scale);

  if (context.isEasyDay) {
    const sets = reduceSets(baseline, EASY_DAY_RATIO * retentionRatio, scale);
    return { sets, reasonCode: "easy_day" };
  }
  if (retentionRatio < 1)
    return planReducedSets(baseline, retentionRatio, "after_break", scale);

  const trialPlan = planAfterTrials(lastLoad.weightKg, context);
  if (trialPlan) return trialPlan;
  const hasOtherTargets = !matchesTemplate(lastSession, templateSets);
  const isAtBottom = findEasierStep(lastLoad.weightKg, scale) === undefined;
  if (isBelowLimits(baseline, scale) && (isAtBottom || !hasOtherTargets))
    return planLighterSets(lastLoad, context);
  const hasFailedAtWorkingWeight = lastSession.sets.some(
    (set) =>
      isFailedAttempt(set) && isSameWeight(set.weightKg, lastLoad.weightKg),
  );
  if (hasOtherTargets) {
    const lastEffort = hasFailedAtWorkingWeight ? "hard" : (effort ?? "right");
    const sets = fitSetsToNewTargets(
      lastStrength * SESSION_GROWTH[lastEffort],
      lastSets,
      templateSets,
      scale,
      { allowsLargeStep: lastEffort !== "hard" },
    );
    // At unchanged weights the targets continue from last time, whatever the range.
    if (!haveSameWeights(sets, baseline))
      return { sets, reasonCode: "new_rep_target" };
  }

  const sets = snapSets(baseline, scale);
  if (!isOnDial(lastLoad.weightKg, scale.steps))
    return { sets, reasonCode: "nearest_step" };
  if (hasStalled(sessions, scale)) {
    const ratio = isAtBottom ? STALL_RATIO_AT_BOTTOM : STALL_RATIO;
    return planReducedSets(sets, ratio, "step_back", scale);
  }
  if (effort === "hard") return { sets, reasonCode: "felt_hard" };
  // One set says too little about three.
  const hasTooFewSets = lastSession.sets.length * 2 < templateSets.length;

  if (hasTooFewSets || hasFailedAtWorkingWeight)
    return { sets, reasonCode: "hold" };
  const plan = advanceSets(sets, effort === "easy", scale);
  // Sets beyond last time's lag the most, so they may take the whole increase.
  const repeatsLastSets = sets
    .slice(0, lastSets.length)
    .every((set, index) => set.amount === plan.sets[index]?.amount);
  return repeatsLastSets && INCREASE_CODES.includes(plan.reasonCode)
    ? { ...plan, reasonCode: "new_rep_target" }
    : plan;
}
