import { MeshoptSimplifier } from "meshoptimizer";
import { BONES } from "../figure/skeleton";
import type { Surface } from "../shapes/surfaceNets";
import { scatterProbes } from "./probes";
import {
  BONES_PER_VERTEX,
  type Influences,
  type Mesh,
  type Paint,
} from "./types";

export interface Finish {
  /** Triangles to reduce the surface to; all are kept without it. */
  triangles?: number;
  casterTriangles: number;
  probeSpacing: number;
  gloss: number;
}

/** How much the simplifier cares for the normal's three axes, the grey and the tint's edge. */
const IMPORTANCE = [0.4, 0.4, 0.4, 3, 0.5];

await MeshoptSimplifier.ready;

function simplified(
  { triangles, positions, normals }: Surface,
  paints: Paint[],
  target: number,
): Uint32Array {
  const attributes = Float32Array.from(
    paints.flatMap(({ grey, tintable = 0 }, vertex) => [
      ...normals.subarray(vertex * 3, vertex * 3 + 3),
      grey,
      tintable,
    ]),
  );
  return MeshoptSimplifier.simplifyWithAttributes(
    triangles,
    positions,
    3,
    attributes,
    IMPORTANCE.length,
    IMPORTANCE,
    null,
    target * 3,
    1,
    ["Regularize"],
  )[0];
}

/** Lists the vertices in use, and renumbers the triangles to match. */
function compacted(triangles: Uint32Array): Mesh["caster"] {
  const vertices = [...new Set(triangles)];
  const numbers = new Map(vertices.map((vertex, index) => [vertex, index]));
  return {
    vertices: Uint32Array.from(vertices),
    triangles: triangles.map((vertex) => numbers.get(vertex)!),
  };
}

function pick(vectors: Float32Array, vertices: Uint32Array): Float32Array {
  return Float32Array.from(
    { length: vertices.length * 3 },
    (_, at) => vectors[vertices[Math.floor(at / 3)]! * 3 + (at % 3)]!,
  );
}

function caster(
  { triangles, positions }: Surface,
  target: number,
): Mesh["caster"] {
  const welded = MeshoptSimplifier.generatePositionRemap(positions, 3);
  const closed = compacted(triangles.map((vertex) => welded[vertex]!));
  const coarse = compacted(
    MeshoptSimplifier.simplify(
      closed.triangles,
      pick(positions, closed.vertices),
      3,
      target * 3,
      1,
    )[0],
  );
  return {
    ...coarse,
    vertices: coarse.vertices.map((vertex) => closed.vertices[vertex]!),
  };
}

function strongestBones(paints: Paint[]): Influences {
  const indices = new Uint16Array(paints.length * BONES_PER_VERTEX);
  const weights = new Float32Array(indices.length);
  paints.forEach(({ bones = [] }, vertex) => {
    const strongest = bones
      .toSorted((a, b) => b.weight - a.weight)
      .slice(0, BONES_PER_VERTEX);
    const total = strongest.reduce((sum, { weight }) => sum + weight, 0);
    strongest.forEach(({ bone, weight }, slot) => {
      indices[vertex * BONES_PER_VERTEX + slot] = BONES.indexOf(bone);
      weights[vertex * BONES_PER_VERTEX + slot] = weight / total;
    });
  });
  return { indices, weights };
}

/** Turns a dense painted surface into a mesh that is quick to pose and light. */
export function finish(
  dense: Surface,
  densePaints: Paint[],
  options: Finish,
): Mesh {
  const kept = compacted(
    options.triangles
      ? simplified(dense, densePaints, options.triangles)
      : dense.triangles,
  );
  const surface = {
    positions: pick(dense.positions, kept.vertices),
    normals: pick(dense.normals, kept.vertices),
    triangles: kept.triangles,
  };
  const paints = [...kept.vertices].map((vertex) => densePaints[vertex]!);
  return {
    ...surface,
    caster: caster(surface, options.casterTriangles),
    probes: scatterProbes(surface, options.probeSpacing),
    bones: strongestBones(paints),
    grey: Float32Array.from(paints, ({ grey }) => grey),
    muscle: Uint8Array.from(paints, ({ muscle = 0 }) => muscle),
    tintable: Float32Array.from(paints, ({ tintable = 0 }) => tintable),
    cloth: Float32Array.from(paints, ({ cloth = 0 }) => cloth),
    fibre: Float32Array.from(paints, ({ fibre = 0 }) => fibre),
    belly: Float32Array.from(paints, ({ belly = 0 }) => belly),
    gloss: options.gloss,
  };
}
