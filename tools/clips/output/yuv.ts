import type { Picture } from "../render/renderer";

const BLACK = 16;
const NEUTRAL = 128;
const LUMA_RANGE = 219 / 255;
const CHROMA_RANGE = 224 / 255;

/**
 * A picture on a grey background as BT.709 yuv420p. Skipping the empty pixels
 * makes this several times cheaper than ffmpeg's exact conversion.
 */
export function toYuv(
  picture: Picture,
  size: number,
  background: number,
): Uint8Array {
  const area = size * size;
  const planes = new Uint8ClampedArray(area * 1.5)
    .fill(BLACK + background * LUMA_RANGE, 0, area)
    .fill(NEUTRAL, area);
  for (let y = 0, block = area; y < size; y += 2) {
    for (let x = 0; x < size; x += 2, block++) {
      let blueness = 0;
      let redness = 0;
      for (let corner = 0; corner < 4; corner++) {
        const pixel = (y + (corner >> 1)) * size + x + (corner & 1);
        const alpha = picture[pixel * 4 + 3]!;
        if (alpha === 0) continue;
        const red = picture[pixel * 4]!;
        const blue = picture[pixel * 4 + 2]!;
        const luma =
          0.2126 * red + 0.7152 * picture[pixel * 4 + 1]! + 0.0722 * blue;
        planes[pixel] =
          BLACK + LUMA_RANGE * (luma + background * (1 - alpha / 255));
        blueness += (blue - luma) / 1.8556;
        redness += (red - luma) / 1.5748;
      }
      planes[block] = NEUTRAL + (CHROMA_RANGE * blueness) / 4;
      planes[block + (area >> 2)] = NEUTRAL + (CHROMA_RANGE * redness) / 4;
    }
  }
  return new Uint8Array(planes.buffer);
}
