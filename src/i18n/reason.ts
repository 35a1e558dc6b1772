import type { ExerciseMetadata } from "../catalog/types";
import { isSameWeight } from "../training/equipment/weights";
import { getMeasure } from "../training/measures";
import { getSessionLoad } from "../training/progression/baseline";
import { getDirection } from "../training/progression/loadScale";
import {
  followsLastSession,
  type ReasonCode,
} from "../training/progression/reasonCodes";
import type { ExerciseSession } from "../training/types";
import type { Format } from "./format";
import { getTranslator } from "./index";

/** Reasons for a plan that is easier than the session it builds on. */
const SETBACK_CODES: readonly ReasonCode[] = [
  "step_back",
  "too_heavy",
  "more_assistance",
];

/** Words the sets at the working weight: "3 × 10 at 20 lb", or "10 / 9 / 8 at 20 lb". */
function formatWorkingSets(
  session: ExerciseSession,
  exercise: Pick<ExerciseMetadata, "loadType">,
  format: Format,
): string {
  const t = getTranslator(format.language, "trainer");
  const { weightKg } = getSessionLoad(session, {
    direction: getDirection(exercise),
  });
  const amounts = session.sets
    .filter((set) => isSameWeight(set.weightKg, weightKg))
    .map((set) => format.amount(getMeasure(set)));
  const sets =
    new Set(amounts).size === 1
      ? `${amounts.length} × ${amounts[0]}`
      : amounts.join(" / ");
  return isSameWeight(weightKg, 0)
    ? sets
    : t("setsAt", { sets, weight: format.load(weightKg, exercise.loadType) });
}

/** A hold has no tempo, and assistance gets lighter as the set gets harder. */
function getReasonKey(
  reasonCode: ReasonCode,
  { loadType, metric }: Pick<ExerciseMetadata, "loadType" | "metric">,
): ReasonCode | "at_top_timed" | "at_top_of_dial" {
  if (reasonCode === "at_top" && metric === "duration") return "at_top_timed";
  if (reasonCode === "at_top" && loadType === "dumbbell")
    return "at_top_of_dial";
  if (reasonCode === "finding_weight" && loadType === "assisted")
    return "less_assistance";
  return reasonCode;
}

/** The trainer's one line on a suggestion: "3 × 12 at 20 lb last time: one step up". */
export function formatReason(
  reasonCode: ReasonCode,
  lastSession: ExerciseSession | null,
  exercise: Pick<ExerciseMetadata, "loadType" | "metric">,
  format: Format,
): string {
  const t = getTranslator(format.language, "trainer");
  const reason = t(`reasons.${getReasonKey(reasonCode, exercise)}`);
  if (!lastSession || !followsLastSession(reasonCode)) return reason;
  // The plan builds on the session before an easy day, which is not "last time".
  if (lastSession.reasonCode === "easy_day")
    return SETBACK_CODES.includes(reasonCode)
      ? t("beforeEasyDay", { reason })
      : t("afterEasyDay");
  const last = formatWorkingSets(lastSession, exercise, format);
  return t("lastTime", { last, reason });
}
