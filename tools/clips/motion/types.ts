import type { Bone, Side } from "../figure/skeleton";
import type { FigureName } from "../figure/types";
import type { FurnitureKind } from "../props/furniture";
import type { LimbMeasure, Measure } from "../rig/measures";
import type { Pose, PoseChange } from "../rig/pose";

export type Range = readonly [from: number, to: number];
/** A limb's measure without L or R applies to both sides. */
export type Ranges = Partial<Record<Measure | LimbMeasure, Range>>;

export interface View {
  /** 0 looks at the figure's front, 90 at its left side. */
  azimuth: number;
  elevation: number;
  /** A close-up frames only what lies above or below a height. */
  above?: number;
  below?: number;
  /** Frames only what lies behind this Z, such as the upper body of a supine figure. */
  behind?: number;
}

export interface Placement {
  kind: FurnitureKind;
  x?: number;
  z?: number;
  turn?: number;
}

/** A pose passed through without stopping; `when` is its share of the move. */
export type Waypoint = PoseChange & { when?: number };

/** One sweep from rest to rest. */
export interface Move {
  via?: Waypoint[];
  to: PoseChange;
  /** The share of the move in which a foot is carried to its new spot. */
  step?: Partial<Record<Side, Range>>;
  seconds?: number;
  pause?: number;
  /** What a coach would demand at the end of the move. */
  form?: Ranges;
}

/**
 * All but `cycle` and `steady` return by playing the moves backwards.
 * The last move of a `hold` is one inhalation.
 */
export type Rep =
  "liftFirst" | "lowerFirst" | "even" | "hold" | "cycle" | "steady";

export interface Motion {
  /** Who demonstrates it. Defaults to the man. */
  figure?: FigureName;
  rep: Rep;
  /** Follows the rep with its mirror image. */
  alternate?: boolean;
  /** Tints this side only. */
  side?: Side;
  /** Overrides `side` for the deltoids and arm muscles. */
  armSide?: Side;
  on?: Placement;
  views: readonly [View, View];
  /** Both cameras travel along Z with the hips, as for a carry. */
  tracking?: boolean;
  start: Pose;
  moves: Move[];
  /** Index of the move whose end pose is the thumbnail and the video's first frame. Defaults to `start`. */
  thumbnailMove?: number;
  form?: { always?: Ranges; start?: Ranges };
  /** Bones that must touch the floor or the furniture throughout. */
  rests?: Bone[];
  /** The hands carry the body, so both must grip the furniture throughout. */
  hangs?: boolean;
}

/** By the catalog's exercise id. */
export type Motions = Record<string, Motion>;
