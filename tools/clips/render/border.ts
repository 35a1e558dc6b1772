import { ramp } from "../math/scalar";
import { MARGIN } from "./camera";

/** Fades the margin to transparent, so that a cropped mat or shadow has no hard edge on a wider card. */
export function fadeBorder(pixels: Uint8ClampedArray, size: number): void {
  const width = size * MARGIN;
  for (let inset = 0; inset < width; inset++) {
    const opacity = ramp(width * 0.1, width, inset);
    for (const line of [inset, size - 1 - inset]) {
      for (let index = 0; index < size; index++) {
        for (let channel = 0; channel < 4; channel++) {
          pixels[(line * size + index) * 4 + channel]! *= opacity;
          pixels[(index * size + line) * 4 + channel]! *= opacity;
        }
      }
    }
  }
}
