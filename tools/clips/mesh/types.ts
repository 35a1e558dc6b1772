import type { HandShape } from "../figure/hands";
import type { Bone, Side } from "../figure/skeleton";
import type { FigureName } from "../figure/types";
import type { FurnitureKind } from "../props/furniture";
import type { Surface } from "../shapes/surfaceNets";

export const BONES_PER_VERTEX = 4;
export const PROBES_PER_VERTEX = 6;

export interface BoneWeight {
  bone: Bone;
  weight: number;
}

/** What a vertex is made of. Props have only a grey. */
export interface Paint {
  /** Linear reflectance. */
  grey: number;
  muscle?: number;
  /** 1 inside a muscle's outline. */
  tintable?: number;
  cloth?: number;
  fibre?: number;
  /** How far the vertex moves when its muscle swells. */
  belly?: number;
  bones?: BoneWeight[];
}

/** A fixed number of weighted references for each vertex. */
export interface Influences {
  indices: Uint16Array;
  weights: Float32Array;
}

/** Shadows are tested only at these vertices, and blended between them. */
export interface Probes extends Influences {
  vertices: Uint32Array;
}

export interface Mesh extends Surface {
  /** Coarse triangles that cast the shadows; they index into their own `vertices`. */
  caster: { vertices: Uint32Array; triangles: Uint32Array };
  probes: Probes;
  bones: Influences;
  grey: Float32Array;
  muscle: Uint8Array;
  tintable: Float32Array;
  cloth: Float32Array;
  fibre: Float32Array;
  belly: Float32Array;
  gloss: number;
}

/** A dumbbell's number is its plate count on each end. */
export type MeshName =
  FigureName | `dumbbell${number}` | FurnitureKind | `${HandShape}${Side}`;
export type Meshes = Record<MeshName, Mesh>;
