import type { Sphere } from "three";
import { RADIANS, clamp } from "../math/scalar";
import { PROBES_PER_VERTEX } from "../mesh/types";
import type { Placed } from "../scene/scene";
import { axesFrom, type Axes } from "./camera";
import { depthBuffer, rasterise } from "./raster";

const MAP_SIZE = 128;
const SKY_LIGHTS = 24;
const GOLDEN_ANGLE = 137.508;
/** Probes stand off their surface, so that its coarse shadow caster does not cover them. */
const STAND_OFF = 1.8;
const DEPTH_BIAS = 1.4;

const map = depthBuffer(MAP_SIZE);
const projected = new Float32Array(3 * 2 ** 16);

export const SKY = Array.from({ length: SKY_LIGHTS }, (_, index) =>
  axesFrom(
    index * GOLDEN_ANGLE,
    Math.asin((index + 0.5) / SKY_LIGHTS) / RADIANS,
  ),
);

/** Fills `projected` with the vertices as the light sees them. */
function project(
  { positions, normals }: Placed,
  vertices: Uint32Array,
  standOff: number,
  { right, up, back }: Axes,
  { center, radius }: Sphere,
): void {
  const scale = MAP_SIZE / (2 * radius);
  for (let index = 0; index < vertices.length; index++) {
    const at = vertices[index]! * 3;
    const x = positions[at]! + normals[at]! * standOff - center.x;
    const y = positions[at + 1]! + normals[at + 1]! * standOff - center.y;
    const z = positions[at + 2]! + normals[at + 2]! * standOff - center.z;
    projected[index * 3] = MAP_SIZE / 2 + (x * right.x + z * right.z) * scale;
    projected[index * 3 + 1] =
      MAP_SIZE / 2 - (x * up.x + y * up.y + z * up.z) * scale;
    projected[index * 3 + 2] =
      2 * radius + x * back.x + y * back.y + z * back.z;
  }
}

function visibility(probe: number): number {
  const x = clamp(projected[probe * 3]!, 0, MAP_SIZE - 2);
  const y = clamp(projected[probe * 3 + 1]!, 0, MAP_SIZE - 2);
  const z = projected[probe * 3 + 2]! + DEPTH_BIAS;
  const u = x - (x | 0);
  const v = y - (y | 0);
  const at = (y | 0) * MAP_SIZE + (x | 0);
  const { depth } = map;
  return (
    (depth[at]! < z ? (1 - u) * (1 - v) : 0) +
    (depth[at + 1]! < z ? u * (1 - v) : 0) +
    (depth[at + MAP_SIZE]! < z ? (1 - u) * v : 0) +
    (depth[at + MAP_SIZE + 1]! < z ? u * v : 0)
  );
}

/** Adds to each probe's pair of totals: light that arrives, and light that would with no shadow. */
function gather(
  { mesh, normals }: Placed,
  { back }: Axes,
  totals: Float32Array,
): void {
  const { vertices } = mesh.probes;
  for (let probe = 0; probe < vertices.length; probe++) {
    const at = vertices[probe]! * 3;
    const facing =
      normals[at]! * back.x +
      normals[at + 1]! * back.y +
      normals[at + 2]! * back.z;
    if (facing <= 0) continue;
    totals[probe * 2]! += facing * visibility(probe);
    totals[probe * 2 + 1]! += facing;
  }
}

function spreadToVertices(
  { mesh }: Placed,
  totals: Float32Array,
): Float32Array {
  const { indices, weights } = mesh.probes;
  const shares = new Float32Array(mesh.grey.length);
  for (let vertex = 0, slot = 0; vertex < shares.length; vertex++) {
    let arriving = 0;
    let possible = 1e-6;
    for (const end = slot + PROBES_PER_VERTEX; slot < end; slot++) {
      arriving += weights[slot]! * totals[indices[slot]! * 2]!;
      possible += weights[slot]! * totals[indices[slot]! * 2 + 1]!;
    }
    shares[vertex] = arriving / possible;
  }
  return shares;
}

/** For each vertex of each part, the share of the lights that no shadow takes away. */
export function exposure(
  parts: Placed[],
  lights: Axes[],
  bounds: Sphere,
): Float32Array[] {
  const receivers = parts.map((part) => ({
    part,
    totals: new Float32Array(part.mesh.probes.vertices.length * 2),
  }));
  for (const light of lights) {
    map.depth.fill(0);
    for (const part of parts) {
      project(part, part.mesh.caster.vertices, 0, light, bounds);
      rasterise(map, projected, part.mesh.caster.triangles, 0);
    }
    for (const { part, totals } of receivers) {
      project(part, part.mesh.probes.vertices, STAND_OFF, light, bounds);
      gather(part, light, totals);
    }
  }
  return receivers.map(({ part, totals }) => spreadToVertices(part, totals));
}
