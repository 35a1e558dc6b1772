import { mix, ramp } from "../math/scalar";
import type { Motion, Rep } from "./types";

export const FPS = 24;

export interface Moment {
  move: number;
  progress: number;
  mirrored?: boolean;
}

export const START: Moment = { move: 0, progress: 0 };

/** Lifting takes half as long as lowering, so it reuses every second frame. */
const TEMPO: Record<Rep, { seconds: number; returnTakes: number }> = {
  liftFirst: { seconds: 1, returnTakes: 2 },
  lowerFirst: { seconds: 2, returnTakes: 0.5 },
  even: { seconds: 1.5, returnTakes: 1 },
  hold: { seconds: 1.25, returnTakes: 1 },
  cycle: { seconds: 1.25, returnTakes: 0 },
  steady: { seconds: 1.25, returnTakes: 0 },
};
/** A `steady` rep repeats to fill about this duration on each camera. */
const STEADY_SECONDS = 3.5;
const PAUSE_SECONDS = {
  opening: 0.2,
  between: 0.08,
  turning: 0.25,
  closing: 0.3,
};

/** Part minimum-jerk, as limbs move, and part smoothstep, which is steadier under load. */
function ease(t: number): number {
  return mix(ramp(0, 1, t), t ** 3 * (10 - 15 * t + 6 * t * t), 0.35);
}

function hold(moment: Moment, seconds: number): Moment[] {
  return Array<Moment>(Math.round(seconds * FPS)).fill(moment);
}

function sweep({ rep, moves }: Motion, stretch: number): Moment[] {
  const isSteady = rep === "steady";
  const defaultPause = isSteady ? 0 : PAUSE_SECONDS.between;
  return moves.flatMap(
    ({ seconds = TEMPO[rep].seconds, pause = defaultPause }, move) => {
      const frames = 2 * Math.round((seconds * FPS) / 2) * stretch;
      const moments = Array.from({ length: frames }, (_, frame) => {
        const time = (frame + 1) / frames;
        return { move, progress: isSteady ? time : ease(time) };
      });
      return [
        ...moments,
        ...hold({ move, progress: 1 }, move < moves.length - 1 ? pause : 0),
      ];
    },
  );
}

/** The frames between the moves and their reversal: a pause or, in a `hold`, one more breath. */
function getTurningMoments({ rep, moves }: Motion, out: Moment[]): Moment[] {
  if (rep !== "hold")
    return hold(out.at(-1)!, moves.at(-1)?.pause ?? PAUSE_SECONDS.turning);
  const inhalation = out.filter(({ move }) => move === moves.length - 1);
  return [...inhalation.toReversed(), ...inhalation];
}

function oneRep(motion: Motion): Moment[] {
  if (motion.rep === "steady") return [START, ...sweep(motion, 1)];
  const out = [...hold(START, PAUSE_SECONDS.opening), ...sweep(motion, 1)];
  if (motion.rep === "cycle") return out;
  return [
    ...out,
    ...getTurningMoments(motion, out),
    ...sweep(motion, TEMPO[motion.rep].returnTakes).reverse(),
    START,
  ];
}

/** One moment per frame, from `start` through the rep and, with `alternate`, its mirror image. */
export function getRepMoments(motion: Motion): Moment[] {
  const rep = oneRep(motion);
  return motion.alternate
    ? [...rep, ...rep.map((moment) => ({ ...moment, mirrored: true }))]
    : rep;
}

export function getThumbnailMoment({ thumbnailMove }: Motion): Moment {
  return thumbnailMove === undefined
    ? START
    : { move: thumbnailMove, progress: 1 };
}

/** The rep without its last frame, which equals its first, repeated for about `STEADY_SECONDS`. */
function repeatSteadyRep(moments: Moment[]): Moment[] {
  const period = moments.slice(0, -1);
  const count = Math.max(1, Math.round((STEADY_SECONDS * FPS) / period.length));
  return Array.from({ length: count }, () => period).flat();
}

/** One camera's frames: the rep, rotated so that the thumbnail's moment is first. */
export function getVideoMoments(motion: Motion): Moment[] {
  const moments =
    motion.rep === "steady"
      ? repeatSteadyRep(getRepMoments(motion))
      : getRepMoments(motion);
  const thumbnail = getThumbnailMoment(motion);
  const firstIndex = moments.findIndex(
    ({ move, progress }) =>
      move === thumbnail.move && progress === thumbnail.progress,
  );
  if (firstIndex < 0)
    throw new Error(`thumbnailMove ${thumbnail.move} is not an index of moves`);
  const rotated = [
    ...moments.slice(firstIndex),
    ...moments.slice(0, firstIndex),
  ];
  if (motion.rep === "steady") return rotated;
  return [...rotated, ...hold(rotated.at(-1)!, PAUSE_SECONDS.closing)];
}

/** The start, then `perMove` evenly spread moments of each move. */
export function samples({ moves }: Motion, perMove: number): Moment[] {
  return [
    START,
    ...moves.flatMap((_, move) =>
      Array.from({ length: perMove }, (_, index) => ({
        move,
        progress: (index + 1) / perMove,
      })),
    ),
  ];
}

export function describeMoment({ move, progress, mirrored }: Moment): string {
  const place =
    move + progress === 0
      ? "start"
      : `move ${move + 1} at ${Math.round(progress * 100)}%`;
  return mirrored ? `mirrored ${place}` : place;
}
