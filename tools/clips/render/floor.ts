import type { Sphere } from "three";
import { clamp, mix } from "../math/scalar";
import type { Placed } from "../scene/scene";
import type { Camera } from "./camera";

const CELLS = 160;
const CELL_CM = 2;
const DARKEST_ALPHA = 190;
/** What is higher casts a wider, fainter shadow. */
const BANDS = [
  { top: 5, blur: 1, strength: 0.75 },
  { top: 22, blur: 3, strength: 0.3 },
  { top: 110, blur: 7, strength: 0.42 },
];

function toCells(offset: number): number {
  return offset / CELL_CM + CELLS / 2;
}

function smear(
  cells: Float32Array,
  radius: number,
  stride: number,
): Float32Array {
  const smeared = new Float32Array(cells.length);
  for (
    let cell = stride * radius;
    cell < cells.length - stride * radius;
    cell++
  ) {
    if (cells[cell] === 0) continue;
    const share = cells[cell]! / (2 * radius + 1);
    for (let step = -radius; step <= radius; step++)
      smeared[cell + step * stride]! += share;
  }
  return smeared;
}

function lowestPoints(parts: Placed[], { center }: Sphere): Float32Array {
  const lowest = new Float32Array(CELLS * CELLS).fill(Infinity);
  for (const { positions } of parts) {
    for (let at = 0; at < positions.length; at += 3) {
      const cell =
        ((toCells(positions[at + 2]! - center.z) + 0.5) | 0) * CELLS +
        ((toCells(positions[at]! - center.x) + 0.5) | 0);
      if (positions[at + 1]! < lowest[cell]!) lowest[cell] = positions[at + 1]!;
    }
  }
  return lowest;
}

/** The floor's darkness, from blurred footprints; shadow maps leave it blotchy. */
export function floorShade(parts: Placed[], bounds: Sphere): Float32Array {
  const lowest = lowestPoints(parts, bounds);
  const shade = new Float32Array(lowest.length);
  for (const { top, blur, strength } of BANDS) {
    let band: Float32Array = new Float32Array(lowest.length);
    for (let cell = 0; cell < band.length; cell++)
      band[cell] = clamp(1 - lowest[cell]! / top);
    for (const stride of [1, CELLS, 1, CELLS]) band = smear(band, blur, stride);
    for (let cell = 0; cell < shade.length; cell++)
      shade[cell] = mix(shade[cell]!, 1, band[cell]! * strength);
  }
  return shade;
}

/** Writes the shadow as translucent black. */
export function drawFloor(
  pixels: Uint8ClampedArray,
  size: number,
  shade: Float32Array,
  { eye, back, right, up, centre, zoom }: Camera,
  { center }: Sphere,
): void {
  const perPixel = 1 / (zoom * size);
  const leftEdge = centre.x - (size / 2) * perPixel;
  for (let y = 0; y < size; y++) {
    const rise = centre.y - (y - size / 2) * perPixel;
    const distance = -eye.y / (up.y * rise - back.y);
    if (distance <= 0) continue;
    const firstColumn = toCells(
      eye.x - center.x + distance * (right.x * leftEdge + up.x * rise - back.x),
    );
    const firstRow = toCells(
      eye.z - center.z + distance * (right.z * leftEdge + up.z * rise - back.z),
    );
    const step = (distance * perPixel) / CELL_CM;
    for (let x = 0; x < size; x++) {
      const column = firstColumn + x * step * right.x;
      const row = firstRow + x * step * right.z;
      if (column < 0 || row < 0 || column >= CELLS - 1 || row >= CELLS - 1)
        continue;
      const cell = (row | 0) * CELLS + (column | 0);
      if (shade[cell] === 0 && shade[cell + CELLS + 1] === 0) continue;
      const across = column - (column | 0);
      const darkness = mix(
        mix(shade[cell]!, shade[cell + 1]!, across),
        mix(shade[cell + CELLS]!, shade[cell + CELLS + 1]!, across),
        row - (row | 0),
      );

      pixels[(y * size + x) * 4 + 3] = DARKEST_ALPHA * darkness;
    }
  }
}
