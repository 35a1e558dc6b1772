import { Matrix4, Quaternion } from "three";
import type { Muscle } from "../../../src/catalog/types";
import { muscleTable } from "../figure/muscleIds";
import { BIND, BONES, type Side, type Skeleton } from "../figure/skeleton";
import { mix } from "../math/scalar";
import { BONES_PER_VERTEX, type Mesh } from "../mesh/types";
import type { Measures } from "../rig/measures";
import type { Figure } from "../rig/solve";

/** Dual quaternions bulge at a joint and matrices collapse; a blend cancels most of both. */
const MATRIX_SHARE = 0.3;
/** Per bone: a rotation, its dual part, then a 4×4 matrix. */
const STRIDE = 24;

/** How much a muscle's belly swells, or flattens, with the joint that it crosses. */
function swelling(muscle: Muscle, side: Side, measures: Measures): number {
  if (muscle === "biceps") return measures[`elbow${side}`] / 150;
  if (muscle === "quads") return measures[`knee${side}`] / 400;
  if (muscle === "glutes") return -measures[`hip${side}`] / 100;
  return muscle.endsWith("Delt")
    ? Math.min(measures[`shoulder${side}`], 90) / 70
    : 0;
}

function boneTransforms(bones: Skeleton): Float64Array {
  return Float64Array.from(
    BONES.flatMap((bone) => {
      const turn = bones[bone].rotation
        .clone()
        .multiply(BIND[bone].rotation.clone().invert());
      const shift = bones[bone].position
        .clone()
        .sub(BIND[bone].position.clone().applyQuaternion(turn));
      const dual = new Quaternion(
        shift.x / 2,
        shift.y / 2,
        shift.z / 2,
        0,
      ).multiply(turn);
      return [
        ...turn,
        ...dual,
        ...new Matrix4().makeRotationFromQuaternion(turn).setPosition(shift)
          .elements,
      ];
    }),
  );
}

/** Written out in scalars because it runs for every vertex of every frame. */
export function skin(
  mesh: Mesh,
  { bones, measures }: Figure,
): { positions: Float32Array; normals: Float32Array } {
  const swell = muscleTable((muscle, side) => swelling(muscle, side, measures));
  const table = boneTransforms(bones);
  const { indices, weights } = mesh.bones;
  const positions = new Float32Array(mesh.positions.length);
  const normals = new Float32Array(positions.length);

  for (let vertex = 0, at = 0; at < positions.length; vertex++, at += 3) {
    const nx = mesh.normals[at]!;
    const ny = mesh.normals[at + 1]!;
    const nz = mesh.normals[at + 2]!;
    const bulge = swell[mesh.muscle[vertex]!]! * mesh.belly[vertex]!;
    const px = mesh.positions[at]! + nx * bulge;
    const py = mesh.positions[at + 1]! + ny * bulge;
    const pz = mesh.positions[at + 2]! + nz * bulge;

    const firstSlot = vertex * BONES_PER_VERTEX;
    let x = 0,
      y = 0,
      z = 0,
      w = 0;
    let dx = 0,
      dy = 0,
      dz = 0,
      dw = 0;
    let linearX = 0,
      linearY = 0,
      linearZ = 0;
    for (let slot = firstSlot; slot < firstSlot + BONES_PER_VERTEX; slot++) {
      const weight = weights[slot]!;
      if (weight === 0) break;
      const q = indices[slot]! * STRIDE;
      const m = q + 8;
      linearX +=
        weight *
        (table[m]! * px +
          table[m + 4]! * py +
          table[m + 8]! * pz +
          table[m + 12]!);
      linearY +=
        weight *
        (table[m + 1]! * px +
          table[m + 5]! * py +
          table[m + 9]! * pz +
          table[m + 13]!);
      linearZ +=
        weight *
        (table[m + 2]! * px +
          table[m + 6]! * py +
          table[m + 10]! * pz +
          table[m + 14]!);
      // A quaternion and its negation are one rotation; blend the nearer of the two.
      const agreement =
        x * table[q]! +
        y * table[q + 1]! +
        z * table[q + 2]! +
        w * table[q + 3]!;
      const signed = agreement < 0 ? -weight : weight;
      x += signed * table[q]!;
      y += signed * table[q + 1]!;
      z += signed * table[q + 2]!;
      w += signed * table[q + 3]!;
      dx += signed * table[q + 4]!;
      dy += signed * table[q + 5]!;
      dz += signed * table[q + 6]!;
      dw += signed * table[q + 7]!;
    }

    const k = 2 / (x * x + y * y + z * z + w * w);
    const xx = 1 - k * (y * y + z * z);
    const xy = k * (x * y - z * w);
    const xz = k * (x * z + y * w);
    const yx = k * (x * y + z * w);
    const yy = 1 - k * (x * x + z * z);
    const yz = k * (y * z - x * w);
    const zx = k * (x * z - y * w);
    const zy = k * (y * z + x * w);
    const zz = 1 - k * (x * x + y * y);
    const shiftX = k * (w * dx - dw * x + y * dz - z * dy);
    const shiftY = k * (w * dy - dw * y + z * dx - x * dz);
    const shiftZ = k * (w * dz - dw * z + x * dy - y * dx);
    positions[at] = mix(
      xx * px + xy * py + xz * pz + shiftX,
      linearX,
      MATRIX_SHARE,
    );
    positions[at + 1] = mix(
      yx * px + yy * py + yz * pz + shiftY,
      linearY,
      MATRIX_SHARE,
    );
    positions[at + 2] = mix(
      zx * px + zy * py + zz * pz + shiftZ,
      linearZ,
      MATRIX_SHARE,
    );
    normals[at] = xx * nx + xy * ny + xz * nz;
    normals[at + 1] = yx * nx + yy * ny + yz * nz;
    normals[at + 2] = zx * nx + zy * ny + zz * nz;
  }
  return { positions, normals };
}
