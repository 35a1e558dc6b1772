import { constrainWeight } from "../../equipment/loads";
import { createMeasure, createSetResult, getAmount } from "../../measures";
import {
  getSensedValues,
  isUnloaded,
  isUntouched,
  reduceSensedDraft,
} from "../../sensor/sensedDraft";
import type { DialSteps, Measure, SetValues } from "../../types";
import { BLANK_MANUAL_DRAFT, reduceManualDraft } from "./manual";
import { IDLE_TIMER, reduceTimedDraft } from "./timed";
import type { DraftContext, DraftEvent, PacedDraft, SetDraft } from "./types";

/** Returns the draft of a set for which nothing was entered. */
export function createDraft({ metric }: Measure): SetDraft {
  return metric === "reps"
    ? BLANK_MANUAL_DRAFT
    : { mode: "timed", targetSec: null, weightKg: null, timer: IDLE_TIMER };
}

/** Returns a draft with the values of an undone set. */
export function createUndoneDraft({
  reps,
  seconds,
  weightKg,
  source,
}: SetValues): SetDraft {
  const dialKg = source === "manual" ? null : weightKg;
  if (seconds === null)
    return { mode: "manual", reps, weightKg, dialKg, origin: "undo" };
  const timer = { status: "stopped", heldSec: seconds } as const;
  return { mode: "timed", targetSec: null, weightKg, timer };
}

/** A dumbbell that connects during the first count-in takes the set over. Later it would have missed reps. */
function reducePacedDraft(
  draft: PacedDraft,
  event: DraftEvent,
  context: DraftContext,
): SetDraft {
  const entry = reduceDraft(draft.entry, event, context);
  if (event.type === "dialRead") {
    const { pace, advancedTo } = draft;
    const hasStarted = pace.firstBeat > 0 || advancedTo >= pace.startsAt;
    const isSensed = entry.mode === "sensed" && !isUnloaded(entry);
    return isSensed && !hasStarted ? entry : draft;
  }
  return event.type === "valuesEntered" && entry.mode !== "paced"
    ? { ...draft, entry }
    : draft;
}

/** Returns `draft` itself if `event` does not apply to it. */
export function reduceDraft(
  draft: SetDraft,
  event: DraftEvent,
  context: DraftContext,
): SetDraft {
  switch (draft.mode) {
    case "manual":
      return reduceManualDraft(draft, event, context);
    case "sensed":
      return reduceSensedDraft(draft, event, context.exercise);
    case "timed":
      return reduceTimedDraft(draft, event, context.exercise.perSide);
    case "paced":
      return reducePacedDraft(draft, event, context);
  }
}

/** Returns the reps or seconds that `draft` holds, or null if the target applies. */
function getDraftAmount(
  draft: PacedDraft["entry"],
  { exercise }: DraftContext,
): number | null {
  switch (draft.mode) {
    case "manual":
      return draft.reps;
    case "sensed":
      return isUntouched(draft) ? null : getSensedValues(draft, exercise).reps;
    case "timed":
      return "heldSec" in draft.timer ? draft.timer.heldSec : draft.targetSec;
  }
}

/** Returns what Complete Set would log. Sensed values outlast the connection, and never snap. */
export function getDraftValues(
  draft: SetDraft,
  context: DraftContext,
  dial: DialSteps,
  isSensorActive: boolean,
): SetValues {
  if (draft.mode === "paced")
    return getDraftValues(draft.entry, context, dial, false);
  const { exercise, target } = context;
  const isSensed = draft.mode === "sensed";
  if (isSensed && !isUnloaded(draft) && (isSensorActive || draft.count > 0))
    return getSensedValues(draft, exercise);

  const amount = getDraftAmount(draft, context) ?? getAmount(target);
  const dialKg = "dialKg" in draft ? draft.dialKg : null;
  const weightKg = draft.weightKg ?? dialKg ?? context.weightKg;
  return {
    ...createSetResult(
      createMeasure(target.metric, amount),
      weightKg === dialKg
        ? weightKg
        : constrainWeight(weightKg, exercise, dial),
    ),
    source: "manual",
  };
}
