/** Reasons that compare today's sets with the last session's. */
const SESSION_CODES = [
  "finding_weight",
  "found_weight",
  "add_reps",
  "add_time",
  "reps_before_jump",
  "easy_before_jump",
  "step_up",
  "big_step_up",
  "less_assistance",
  "felt_easy",
  "felt_hard",
  "hold",
  "step_back",
  "too_heavy",
  "more_assistance",
  "at_top",
  "at_bottom",
  "after_break",
  "new_rep_target",
  "nearest_step",
] as const;

/** Why the trainer suggests what it does. A workout's plan stores it. */
export const REASON_CODES = [
  ...SESSION_CODES,
  "first_time",
  "from_related",
  "from_easy_related",
  "heavy_start",
  "first_unloaded",
  "easy_day",
  "mobility",
  "custom_weight",
  "nearest_to_custom",
  "planned",
  "repeat",
  "nearest_to_repeat",
] as const;
export type ReasonCode = (typeof REASON_CODES)[number];

const GUESS_CODES: readonly ReasonCode[] = [
  "first_time",
  "from_easy_related",
  "finding_weight",
];
const FINDING_CODES: readonly ReasonCode[] = [
  ...GUESS_CODES,
  "from_related",
  "heavy_start",
  "first_unloaded",
];

/** Whether nothing bounds the lifter's strength yet, so that Easy calls for a large move. */
export function isUninformedGuess(reasonCode: ReasonCode | null): boolean {
  return reasonCode !== null && GUESS_CODES.includes(reasonCode);
}

/** Whether the weight is still an estimate, which a rating corrects from set to set. */
export function isFindingWeight(reasonCode: ReasonCode | null): boolean {
  return reasonCode !== null && FINDING_CODES.includes(reasonCode);
}

export function followsLastSession(reasonCode: ReasonCode): boolean {
  return SESSION_CODES.some((code) => code === reasonCode);
}
