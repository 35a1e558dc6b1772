import { mix, ramp } from "../math/scalar";
import type { DepthBuffer } from "./raster";

export const SUPERSAMPLING = 2;
/** A sample's owner is its layer's index above this bit, and its triangle's offset below. */
export const LAYER_SHIFT = 24;

export interface Layer {
  triangles: Uint32Array;
  screen: Float32Array;
  colours: Float32Array;
  fibre: Float32Array;
}

const CONTOUR_INK = 0.28;
const FIBRE_PATTERN = Float32Array.from({ length: 1024 }, (_, index) => {
  const angle = (index / 1024) * 2 * Math.PI;
  return 0.6 * Math.sin(angle * 17) + 0.4 * Math.sin(angle * 11 + 1);
});

/** Darkens a thin line wherever the surface stands clear of what is behind it. */
function contour({ size, depth }: DepthBuffer, sample: number): number {
  const behind = Math.min(
    depth[sample - 2]!,
    depth[sample + 2]!,
    depth[sample - 2 * size]!,
    depth[sample + 2 * size]!,
  );
  return 1 - CONTOUR_INK * ramp(2, 6, depth[sample]! - behind);
}

function addSample(
  sum: Float64Array,
  buffer: DepthBuffer,
  layers: Layer[],
  x: number,
  y: number,
): void {
  const sample = y * buffer.size + x;
  if (buffer.depth[sample] === 0) return;
  const owner = buffer.owner[sample]!;
  const { triangles, screen, colours, fibre } = layers[owner >> LAYER_SHIFT]!;
  const offset = owner & ((1 << LAYER_SHIFT) - 1);
  const a = triangles[offset]!;
  const b = triangles[offset + 1]!;
  const c = triangles[offset + 2]!;
  const ax = screen[a * 3]!;
  const ay = screen[a * 3 + 1]!;
  const bx = screen[b * 3]! - ax;
  const by = screen[b * 3 + 1]! - ay;
  const cx = screen[c * 3]! - ax;
  const cy = screen[c * 3 + 1]! - ay;
  const perArea = 1 / (bx * cy - by * cx);
  const u = ((x - ax) * cy - (y - ay) * cx) * perArea;
  const v = (bx * (y - ay) - by * (x - ax)) * perArea;
  const w = 1 - u - v;

  let ink = contour(buffer, sample);
  if (colours[a * 4 + 3]! > 0) {
    const grain = Math.min(
      colours[a * 4 + 3]!,
      colours[b * 4 + 3]!,
      colours[c * 4 + 3]!,
    );
    ink *=
      1 +
      grain *
        FIBRE_PATTERN[
          ((w * fibre[a]! + u * fibre[b]! + v * fibre[c]!) * 64) & 1023
        ]!;
  }
  sum[0]! +=
    ink * (w * colours[a * 4]! + u * colours[b * 4]! + v * colours[c * 4]!);
  sum[1]! +=
    ink *
    (w * colours[a * 4 + 1]! +
      u * colours[b * 4 + 1]! +
      v * colours[c * 4 + 1]!);
  sum[2]! +=
    ink *
    (w * colours[a * 4 + 2]! +
      u * colours[b * 4 + 2]! +
      v * colours[c * 4 + 2]!);
  sum[3]! += 1;
}

/** Averages the samples into premultiplied RGBA, over the shadow already in `pixels`. */
export function resolve(
  pixels: Uint8ClampedArray,
  buffer: DepthBuffer,
  layers: Layer[],
): void {
  const { depth, size: width } = buffer;
  const size = width / SUPERSAMPLING;
  const sum = new Float64Array(4);
  for (let row = 1; row < size - 1; row++) {
    for (let column = 0; column < size; column++) {
      const x = column * SUPERSAMPLING;
      const y = row * SUPERSAMPLING;
      const sample = y * width + x;
      const falling = depth[sample]! + depth[sample + width + 1]!;
      const rising = depth[sample + 1]! + depth[sample + width]!;
      if (falling + rising === 0) continue;
      sum[0] = sum[1] = sum[2] = sum[3] = 0;
      addSample(sum, buffer, layers, x, y);
      const firstGreen = sum[1];
      addSample(sum, buffer, layers, x + 1, y + 1);
      // Where one diagonal finds an even surface, the other would add nothing.
      const isEven =
        Math.abs(sum[1] - 2 * firstGreen) < 8 &&
        Math.abs(falling - rising) < 0.2;
      if (!isEven) {
        addSample(sum, buffer, layers, x + 1, y);
        addSample(sum, buffer, layers, x, y + 1);
      }
      const share = isEven ? 0.5 : 0.25;
      const at = (row * size + column) * 4;
      pixels[at] = sum[0] * share;
      pixels[at + 1] = sum[1] * share;
      pixels[at + 2] = sum[2] * share;
      pixels[at + 3] = mix(pixels[at + 3]!, 255, sum[3] * share);
    }
  }
  // The contour needs a row on either side, so the outer rows repeat their neighbours.
  const rowBytes = size * 4;
  pixels.copyWithin(0, rowBytes, 2 * rowBytes);
  pixels.copyWithin(-rowBytes, -2 * rowBytes, -rowBytes);
}
