import { length, mix, ramp } from "../../math/scalar";
import { loft } from "../../shapes/loft";
import { ellipsoid, rod, smoothMax, smoothMin } from "../../shapes/sdf";
import sections from "./sections.json";

/** The head is modelled this far above where it sits. */
const DROP = 2.5;
const HAIR_GREY = 0.075;

const skull = loft({
  girth: 8,
  aspect: 1,
  squareness: 2.1,
  sections: sections.skull,
  patches: [],
});
const cranium = ellipsoid([0, 171.6, -0.3], [6.9, 7.6, 8.6]);
const nose = rod([0, 169.6, 8], [0, 166.9, 9.4], 0.32, 0.68);
const lips = ellipsoid([0, 164, 8.2], [2.1, 0.85, 0.9]);
const eyeSocket = ellipsoid([3.2, 169.7, 10], [2.3, 1.3, 1.8]);
const ear = ellipsoid([6.8, 168, -0.4], [0.8, 2.2, 1.4]);
/** High on the crown, so that it clears the bench when she lies on her back. */
const bun = ellipsoid([0, 181.2, -5.1], [4.9, 4, 4.4]);

/** Height above the hairline, which sweeps from a center parting over the temples. */
function getHairDepth(x: number, y: number, z: number): number {
  const side = 163.5 + 6.2 * ramp(-4.5, -0.5, z);
  const forehead = 175.9 - 0.08 * x - 0.1 * x * x;
  return y - mix(side, forehead, ramp(1.5, 5, z));
}

/** From -1 to 1 across the strands, which converge on the bun. */
function getStrandWave(x: number, y: number, z: number): number {
  const angle = Math.atan2(x, 0.9 * (z + 0.3) + 0.44 * (y - 171.6));
  return Math.sin(angle * 17 + Math.sin(angle * 7) - Math.PI / 2);
}

export function head(x: number, height: number, z: number): number {
  const y = height + DROP;
  const bone = smoothMin(skull.sdf(x, y, z), cranium(x, y, z), 0.8);
  const hollowed = smoothMax(bone, -eyeSocket(x, y, z), 1.6);
  const withNose = smoothMin(hollowed, nose(x, y, z), 1.1);
  const face = smoothMin(withNose, lips(x, y, z), 0.5);
  const strands = 0.09 * getStrandWave(x, y, z);
  const thickness = 0.5 + 0.6 * ramp(-8, 2, z) + strands;
  const hair = ramp(-0.2, 1.3, getHairDepth(x, y, z)) * thickness;
  const withBun = smoothMin(face - hair, bun(x, y, z) - strands, 0.6);
  return smoothMin(withBun, ear(x, y, z), 0.5);
}

export function paintHead(
  skinGrey: number,
  x: number,
  height: number,
  z: number,
): number {
  const y = height + DROP;
  const hair =
    ramp(-0.1, 0.4, getHairDepth(x, y, z)) * ramp(0.1, 0.4, ear(x, y, z));
  const browHeight = 171.6 - 0.1 * (x - 3.5) ** 2;
  const brow =
    0.65 * ramp(1.25, 0.65, length((x - 3.2) / 1.9, (y - browHeight) / 0.27));
  const eyeHeight = 169.65 + 0.1 * (x - 3.1);
  const eye =
    0.78 * ramp(1.3, 0.6, length((x - 3.1) / 1.35, (y - eyeHeight) / 0.42));
  const mouth =
    0.35 * ramp(1.2, 0.6, length(x / 2, (y - 163.95 - 0.06 * x * x) / 0.24));
  return mix(
    skinGrey,
    HAIR_GREY,
    z > 4 ? Math.max(hair, brow, eye, mouth) : hair,
  );
}
