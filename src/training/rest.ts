import { SECOND } from "./dates";
import { clamp, REST_SEC } from "./limits";
import type { Instant, LiveWorkout, Plan } from "./types";

type Rest = Pick<Plan, "restSec" | "restDeadline">;

/** A clock set back never makes a rest longer than its length. */
export function restLeftMs(
  { restSec, restDeadline }: Rest,
  now: Instant,
): number {
  if (restDeadline === null) return 0;
  return clamp(restDeadline - now, { min: 0, max: restSec * SECOND });
}

/** Clears a deadline that has passed, and pulls in one that the clock left too far off. */
export function withRestSettled(plan: Plan, now: Instant): Plan {
  const left = restLeftMs(plan, now);
  const restDeadline = left > 0 ? now + left : null;
  return restDeadline === plan.restDeadline ? plan : { ...plan, restDeadline };
}

export function withoutRest(plan: Plan): Plan {
  return { ...plan, restDeadline: null };
}

/** No rest follows the last set. */
export function withRestStarted(plan: Plan, now: Instant): Plan {
  if (plan.currentItemId === null) return withoutRest(plan);
  return { ...plan, restDeadline: now + plan.restSec * SECOND };
}

/** If `live` had no set left and `plan` has one, the rest runs from the last set's `completedAt`. */
export function withRestResumed(
  live: LiveWorkout,
  plan: Plan,
  now: Instant,
): Plan {
  const lastSet = live.sets.at(-1);
  if (!lastSet || live.plan.currentItemId !== null) return plan;
  return withRestSettled(withRestStarted(plan, lastSet.completedAt), now);
}

/** The new length applies to the running rest and to every later one. */
export function withRestLength(
  plan: Plan,
  seconds: number,
  now: Instant,
): Plan {
  const restSec = clamp(Math.round(seconds), REST_SEC);
  const restDeadline =
    plan.restDeadline === null
      ? null
      : plan.restDeadline + (restSec - plan.restSec) * SECOND;
  return withRestSettled({ ...plan, restSec, restDeadline }, now);
}
