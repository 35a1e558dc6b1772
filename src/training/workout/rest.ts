import { SECOND } from "../dates";
import { clamp, REST_SEC } from "../limits";
import type { Instant, Plan, PlannedSet, Rest } from "../types";
import {
  getCurrentPlannedSet,
  getLatestPlannedSet,
  type Progress,
} from "./plan";
import { hasRestBetween } from "./setPosition";

export interface RestContext {
  now: Instant;
  /** The profile's rest length. */
  defaultSec: number;
}

/** A clock set back never makes a rest longer than its length. */
export function getRestLeftMs(rest: Rest | null, now: Instant): number {
  if (!rest) return 0;
  return clamp(rest.deadline - now, { min: 0, max: rest.lengthSec * SECOND });
}

/** Returns the length of a rest that follows `set`. */
function getRestLengthSec(
  plan: Plan,
  set: PlannedSet,
  defaultSec: number,
): number {
  const plannedSec = set.restSec ?? defaultSec;
  return plan.restAdjustments[plannedSec] ?? plannedSec;
}

export function withoutRest(plan: Plan): Plan {
  return plan.rest ? { ...plan, rest: null } : plan;
}

/** Ends a rest whose deadline has passed, and pulls in a deadline that the clock left too far off. */
export function withRestSettled(plan: Plan, now: Instant): Plan {
  const leftMs = getRestLeftMs(plan.rest, now);
  if (!plan.rest || leftMs === 0) return withoutRest(plan);
  const deadline = now + leftMs;
  return deadline === plan.rest.deadline
    ? plan
    : { ...plan, rest: { ...plan.rest, deadline } };
}

/** Whether a rest belongs between the latest logged set and the current one. */
function isRestDue(progress: Progress): boolean {
  return hasRestBetween(
    progress.plan,
    getLatestPlannedSet(progress),
    getCurrentPlannedSet(progress),
  );
}

/** Starts the rest that follows the latest logged set, if one is due. */
export function withRestStarted(
  progress: Progress,
  { now, defaultSec }: RestContext,
  startedAt: Instant = now,
): Plan {
  const { plan } = progress;
  const set = getLatestPlannedSet(progress);
  if (!set || !isRestDue(progress)) return withoutRest(plan);
  const lengthSec = getRestLengthSec(plan, set, defaultSec);
  const rest = { deadline: startedAt + lengthSec * SECOND, lengthSec };
  return withRestSettled({ ...plan, rest }, now);
}

/**
 * Adapts the rest to `plan`, an edit of `before.plan`. A rest that the edit makes
 * due, as when the end of a superset round is skipped, runs from the latest set.
 */
export function withRestReconciled(
  before: Progress,
  plan: Plan,
  context: RestContext,
): Plan {
  const after = { ...before, plan };
  if (isRestDue(before) && isRestDue(after)) return plan;
  return withRestStarted(after, context, before.sets.at(-1)?.completedAt);
}

/** The length applies to the running rest, and to later rests that were planned as long. */
export function withRestLength(
  progress: Progress,
  seconds: number,
  { now, defaultSec }: RestContext,
): Plan {
  const { plan } = progress;
  if (!plan.rest) return plan;
  const plannedSec = getLatestPlannedSet(progress)?.restSec ?? defaultSec;
  const lengthSec = clamp(Math.round(seconds), REST_SEC);
  const deadline =
    plan.rest.deadline + (lengthSec - plan.rest.lengthSec) * SECOND;
  return withRestSettled(
    {
      ...plan,
      rest: { deadline, lengthSec },
      restAdjustments: { ...plan.restAdjustments, [plannedSec]: lengthSec },
    },
    now,
  );
}
