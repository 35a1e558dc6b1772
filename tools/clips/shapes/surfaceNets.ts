import { clamp, length, type Vec3 } from "../math/scalar";
import type { Sdf } from "./sdf";

export interface Surface {
  positions: Float32Array;
  normals: Float32Array;
  triangles: Uint32Array;
}

/** `inside` has one bit per corner; a corner's number has one bit per axis. */
interface Cell {
  vertex: number;
  inside: number;
}

/** Cells are visited in blocks, so that empty space costs one sample a block. */
const BLOCK = 6;
const SIDE = BLOCK + 1;

function forEachCell(
  [nx, ny, nz]: Vec3,
  stride: number,
  visit: (i: number, j: number, k: number) => void,
): void {
  for (let k = 0; k < nz; k += stride)
    for (let j = 0; j < ny; j += stride)
      for (let i = 0; i < nx; i += stride) visit(i, j, k);
}

/** The mean of the points where the surface crosses a cell's edges. */
function crossing(corners: Float32Array, inside: number): Vec3 {
  let [x, y, z, count] = [0, 0, 0, 0];
  for (let from = 0; from < 8; from++) {
    for (let bit = 1; bit < 8; bit *= 2) {
      const to = from | bit;
      if (((inside >> from) & 1) === ((inside >> to) & 1)) continue;
      const t = clamp(corners[from]! / (corners[from]! - corners[to]!));
      x += bit === 1 ? t : from & 1;
      y += bit === 2 ? t : (from >> 1) & 1;
      z += bit === 4 ? t : from >> 2;
      count++;
    }
  }
  return [x / count, y / count, z / count];
}

function normalAt(sdf: Sdf, [x, y, z]: Vec3, reach: number): Vec3 {
  const dx = sdf(x + reach, y, z) - sdf(x - reach, y, z);
  const dy = sdf(x, y + reach, z) - sdf(x, y - reach, z);
  const dz = sdf(x, y, z + reach) - sdf(x, y, z - reach);
  const size = length(dx, dy, dz) || 1;
  return [dx / size, dy / size, dz / size];
}

function connect(cells: Map<number, Cell>, strides: Vec3): Uint32Array {
  const triangles: number[] = [];
  for (const [key, { vertex: a, inside }] of cells) {
    for (let axis = 0; axis < 3; axis++) {
      if ((inside & 1) === ((inside >> (1 << axis)) & 1)) continue;
      const [u, v] = [strides[(axis + 1) % 3]!, strides[(axis + 2) % 3]!];
      const [b, c, d] = [u, u + v, v].map(
        (back) => cells.get(key - back)?.vertex,
      );
      if (b === undefined || c === undefined || d === undefined) continue;
      if (inside & 1) triangles.push(a, b, c, a, c, d);
      else triangles.push(a, c, b, a, d, c);
    }
  }
  return Uint32Array.from(triangles);
}

/** Meshes the part of `sdf` between two corners, with cells `size` across. */
export function surfaceNets(
  sdf: Sdf,
  low: Vec3,
  high: Vec3,
  size: number,
): Surface {
  const cellsAlong = (axis: 0 | 1 | 2): number =>
    Math.ceil((high[axis] - low[axis]) / size / BLOCK) * BLOCK;
  const place = (i: number, j: number, k: number): Vec3 => [
    low[0] + i * size,
    low[1] + j * size,
    low[2] + k * size,
  ];
  const counts: Vec3 = [cellsAlong(0), cellsAlong(1), cellsAlong(2)];
  const strides: Vec3 = [1, counts[0], counts[0] * counts[1]];
  const cells = new Map<number, Cell>();
  const positions: number[] = [];
  const normals: number[] = [];
  const samples = new Float32Array(SIDE ** 3);
  const corners = new Float32Array(8);

  forEachCell(counts, BLOCK, (bi, bj, bk) => {
    const centre = place(bi + BLOCK / 2, bj + BLOCK / 2, bk + BLOCK / 2);
    if (Math.abs(sdf(...centre)) > BLOCK * size * 1.7) return;
    forEachCell([SIDE, SIDE, SIDE], 1, (i, j, k) => {
      samples[i + SIDE * (j + SIDE * k)] = sdf(
        ...place(bi + i, bj + j, bk + k),
      );
    });
    forEachCell([BLOCK, BLOCK, BLOCK], 1, (i, j, k) => {
      let inside = 0;
      for (let corner = 0; corner < 8; corner++) {
        const row = j + ((corner >> 1) & 1) + SIDE * (k + (corner >> 2));
        corners[corner] = samples[i + (corner & 1) + SIDE * row]!;
        if (corners[corner]! < 1e-5) inside |= 1 << corner;
      }
      if (inside === 0 || inside === 255) return;
      const [u, v, w] = crossing(corners, inside);
      const point = place(bi + i + u, bj + j + v, bk + k + w);
      const key = bi + i + (bj + j) * strides[1] + (bk + k) * strides[2];
      cells.set(key, { vertex: cells.size, inside });
      positions.push(...point);
      normals.push(...normalAt(sdf, point, size * 0.7));
    });
  });
  return {
    positions: Float32Array.from(positions),
    normals: Float32Array.from(normals),
    triangles: connect(cells, strides),
  };
}
