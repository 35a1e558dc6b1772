import { mix } from "../math/scalar";
import type { Picture } from "../render/renderer";

export const BACKGROUNDS = { light: 0xff, dark: 0x14 };
export type Theme = keyof typeof BACKGROUNDS;
export const THEMES = Object.keys(BACKGROUNDS) as Theme[];

/** Opaque RGB. */
export function onBackground(picture: Picture, theme: Theme): Uint8Array {
  const background = BACKGROUNDS[theme];
  const rgb = new Uint8ClampedArray((picture.length / 4) * 3).fill(background);
  for (let from = 0, to = 0; from < picture.length; from += 4, to += 3) {
    if (picture[from + 3] === 0) continue;
    const behind = background * (1 - picture[from + 3]! / 255);
    rgb[to] = picture[from]! + behind;
    rgb[to + 1] = picture[from + 1]! + behind;
    rgb[to + 2] = picture[from + 2]! + behind;
  }
  return new Uint8Array(rgb.buffer);
}

/** WebP stores alpha losslessly, so fewer levels make a soft shadow much smaller. */
const ALPHA_STEP = 5;

export function withStraightAlpha(picture: Picture): Uint8Array {
  return Uint8Array.from(
    picture.map((value, at) =>
      at % 4 === 3
        ? Math.round(value / ALPHA_STEP) * ALPHA_STEP
        : (value * 255) / (picture[at | 3] || 255),
    ),
  );
}

export function crossfade(from: Picture, to: Picture, share: number): Picture {
  const mixed = new Uint8ClampedArray(from.length);
  for (let at = 0; at < mixed.length; at++)
    mixed[at] = mix(from[at]!, to[at]!, share);
  return mixed;
}
