import { length, mix, ramp } from "../../math/scalar";
import { loft } from "../../shapes/loft";
import { ellipsoid, rod, smoothMax, smoothMin } from "../../shapes/sdf";
import skullTable from "./skull.json";

/** The head is modelled this far above where it sits. */
const DROP = 1;
const HAIR_GREY = 0.1;

const skull = loft(skullTable);
const cranium = ellipsoid([0, 171.8, -0.4], [7.2, 7.9, 9.1]);
const nose = rod([0, 170, 8.5], [0, 166.7, 10.1], 0.45, 0.85);
const lips = ellipsoid([0, 163.6, 8.6], [2.3, 0.8, 1]);
const eyeSocket = ellipsoid([3.3, 169.7, 10.5], [2.4, 1.2, 1.8]);
const ear = ellipsoid([7.2, 168, -0.6], [0.9, 2.6, 1.6]);

function aboveHairline(y: number, z: number): number {
  return y - (164.5 + 6.8 * ramp(-5.5, -0.5, z) + 4.1 * ramp(3, 6.5, z));
}

export function head(x: number, height: number, z: number): number {
  const y = height + DROP;
  const bone = smoothMin(skull.sdf(x, y, z), cranium(x, y, z), 0.8);
  const hollowed = smoothMax(bone, -eyeSocket(x, y, z), 1.6);
  const face = smoothMin(
    smoothMin(hollowed, nose(x, y, z), 1.3),
    lips(x, y, z),
    0.7,
  );
  const thickness = 0.08 + ramp(173, 178, y) * (0.5 + 0.8 * ramp(-3, 7, z));
  const hair = ramp(-0.2, 0.7, aboveHairline(y, z)) * thickness;
  return smoothMin(face - hair, ear(x, y, z), 0.5);
}

/** Paints brows, eyes and a cut that fades towards the ears and the nape. */
export function paintHead(
  skin: number,
  x: number,
  height: number,
  z: number,
): number {
  const y = height + DROP;
  const fade = mix(0.5, 1, ramp(167, 175.5, y));
  const hair =
    fade * ramp(-0.2, 0.5, aboveHairline(y, z)) * ramp(0.1, 0.4, ear(x, y, z));
  const arch = 171.35 - 0.07 * (x - 3.4) ** 2;
  const brow = 0.7 * ramp(1.25, 0.65, length((x - 3.3) / 2, (y - arch) / 0.38));
  const eye = 0.6 * ramp(1.3, 0.6, length((x - 3.1) / 1.2, (y - 169.6) / 0.36));
  return mix(skin, HAIR_GREY, z > 4 ? Math.max(hair, brow, eye) : hair);
}
