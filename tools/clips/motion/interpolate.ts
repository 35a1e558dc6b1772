import { SIDES } from "../figure/skeleton";
import { monotoneCurve, type Knot } from "../math/curve";
import { clamp, mix, ramp, type Vec3 } from "../math/scalar";
import { getLeg, type Pose } from "../rig/pose";
import { amend, bySide, mirror } from "./poses";
import type { Moment } from "./timeline";
import type { Motion } from "./types";

const STEP_CLEARANCE = 7;
/** A greater change of level is climbed before the foot travels. */
const LEDGE = 15;

function getField(value: unknown, name: string): unknown {
  return (value as Record<string, unknown> | undefined)?.[name];
}

/** Every field follows its own curve through the waypoints that mention it. */
function blend(
  knots: Knot<unknown>[],
  progress: number,
  path: string,
): unknown {
  const given = knots.filter(({ value }) => value !== undefined);
  const example = given[0]?.value;
  if (typeof example === "number") {
    const ends = knots.filter(
      (knot) => knot.value !== undefined || knot.at === 0 || knot.at === 1,
    );
    return monotoneCurve(
      ends.map(({ at, value }) => ({ at, value: Number(value ?? 0) })),
      progress,
    );
  }
  if (typeof example !== "object")
    return given.findLast(({ at }) => at <= progress)?.value;

  const blendField = (name: string): unknown =>
    blend(
      knots.map(({ at, value }) => ({ at, value: getField(value, name) })),
      progress,
      `${path}.${name}`,
    );
  const names = [
    ...new Set(given.flatMap(({ value }) => Object.keys(value as object))),
  ];
  if (!Array.isArray(example))
    return Object.fromEntries(names.map((name) => [name, blendField(name)]));
  if (knots[0]?.value === undefined)
    throw new Error(`${path} must be set, because a move changes it`);
  return names.map(blendField);
}

function footInFlight(from: Vec3, to: Vec3, share: number): Vec3 {
  if (from[1] - to[1] > LEDGE) return footInFlight(to, from, 1 - share);
  const climbs = to[1] - from[1] > LEDGE;
  const across = ramp(climbs ? 0.3 : 0.06, 0.94, share);
  const level = mix(from[1], to[1], ramp(0, climbs ? 0.65 : 1, share));
  return [
    mix(from[0], to[0], across),
    level + STEP_CLEARANCE * Math.sin(Math.PI * share),
    mix(from[2], to[2], across),
  ];
}

export function poseAt(
  { start, moves }: Motion,
  { move, progress, mirrored }: Moment,
): Pose {
  const { via = [], to, step } = moves[move]!;
  const first = amend(
    start,
    ...moves.slice(0, move).map((earlier) => earlier.to),
  );
  const last = amend(first, to);
  const waypoints = via.map(({ when, ...change }, index) => ({
    at: when ?? (index + 1) / (via.length + 1),
    value: bySide(change),
  }));
  const pose = blend(
    [{ at: 0, value: first }, ...waypoints, { at: 1, value: last }],
    progress,
    "start",
  ) as Pose;
  for (const side of SIDES) {
    const [flight, origin, target] = [
      step?.[side],
      getLeg(first, side).at,
      getLeg(last, side).at,
    ];
    if (!flight || !origin || !target) continue;
    const share = clamp((progress - flight[0]) / (flight[1] - flight[0]));
    pose[`leg${side}`] = {
      ...getLeg(pose, side),
      at: footInFlight(origin, target, share),
    };
  }
  return mirrored ? mirror(pose) : pose;
}
