import type { ExerciseMetadata } from "../../../src/catalog/types";
import { muscleTable } from "../figure/muscleIds";
import { clamp, mix, ramp } from "../math/scalar";
import type { Motion } from "../motion/types";
import type { Placed } from "../scene/scene";
import { smoothMax } from "../shapes/sdf";
import { axesFrom, type Axes, type Camera } from "./camera";

const PRIMARY = 2;
const SECONDARY = 1;
/** Linear red, green and blue for no tint, SECONDARY and PRIMARY. */
const HUES = Float32Array.from(
  [
    [0, 0, 0],
    [0.62, 0.4, 0.28],
    [0.95, 0.115, 0.018],
  ].flat(),
);
/** How much of PRIMARY's lighting is its own glow, which keeps it bright in shadow. */
const PRIMARY_GLOW = 0.38;
/** These work as one, whichever side lifts. */
const MIDLINE = ["abs", "lowerBack"];
const ARM_MUSCLES = [
  "frontDelt",
  "sideDelt",
  "rearDelt",
  "biceps",
  "triceps",
  "forearms",
];
const FIBRE_CONTRAST = 0.045;
const TONE_STEPS = 2048;

/** Linear light up to 2, with a soft shoulder, as a display value. */
const TONE = Float32Array.from({ length: 2 * TONE_STEPS + 1 }, (_, index) => {
  const light = index / TONE_STEPS;
  const limited =
    light < 0.7 ? light : 0.7 + 0.3 * Math.tanh((light - 0.7) / 0.3);
  return 255 * limited ** (1 / 2.2);
});

export function createTint(
  {
    primaryMuscles,
    secondaryMuscles,
  }: Pick<ExerciseMetadata, "primaryMuscles" | "secondaryMuscles">,
  motion: Pick<Motion, "side" | "armSide">,
): Float32Array {
  return muscleTable((muscle, side) => {
    const workingSide = ARM_MUSCLES.includes(muscle)
      ? (motion.armSide ?? motion.side)
      : motion.side;
    if (workingSide && side !== workingSide && !MIDLINE.includes(muscle))
      return 0;
    if (primaryMuscles.includes(muscle)) return PRIMARY;
    return secondaryMuscles.includes(muscle) ? SECONDARY : 0;
  });
}

/** The corners of a soft key light, above and to the left of the camera. */
export function softbox({ azimuth }: Camera): Axes[] {
  return [
    axesFrom(azimuth - 58, 32),
    axesFrom(azimuth - 42, 30),
    axesFrom(azimuth - 56, 46),
    axesFrom(azimuth - 38, 44),
  ];
}

/** Red, green, blue and the strength of the fibre pattern, for each vertex. */
export function shade(
  { mesh, normals }: Placed,
  sky: Float32Array,
  key: Float32Array,
  { azimuth, back }: Camera,
  tint: Float32Array,
): Float32Array {
  const colours = new Float32Array(sky.length * 4);
  const toKey = axesFrom(azimuth - 48, 38).back;
  const toRim = axesFrom(azimuth + 130, 22).back;
  const halfway = toKey.clone().add(back).normalize();
  for (let vertex = 0; vertex < sky.length; vertex++) {
    const x = normals[vertex * 3]!;
    const y = normals[vertex * 3 + 1]!;
    const z = normals[vertex * 3 + 2]!;
    const facing = clamp(x * back.x + y * back.y + z * back.z);
    const fromSky =
      0.24 * (1 + y) + 0.3 * clamp(x * toRim.x + y * toRim.y + z * toRim.z);
    const fromKey =
      0.88 * smoothMax(x * toKey.x + y * toKey.y + z * toKey.z, 0, 0.2);
    const direct = sky[vertex]! * fromSky + key[vertex]! * fromKey;
    const diffuse = direct + 0.05 + 0.14 * facing + 0.1 * clamp(0.4 - y * 0.6);

    let highlight = clamp(x * halfway.x + y * halfway.y + z * halfway.z);
    for (let squarings = 0; squarings < 4; squarings++) highlight *= highlight;
    // The glow at grazing angles keeps dark props apart from a dark background.
    const grazing = (1 - facing) * (1 - facing) * (1 - facing);
    const sheen =
      mesh.gloss * highlight * direct + grazing * (0.03 + 0.06 * diffuse);

    const role = tint[mesh.muscle[vertex]!]! | 0;
    // Cloth shows only PRIMARY: a paler patch on it resembles bare skin or a bruise.
    const covered = role === SECONDARY ? mesh.cloth[vertex]! : 0;
    const tinted = role ? mesh.tintable[vertex]! * (1 - covered) : 0;
    const glow = role === PRIMARY ? PRIMARY_GLOW * tinted : 0;
    const lighting = mix(diffuse, 1, glow);
    for (let channel = 0; channel < 3; channel++) {
      const hue = HUES[role * 3 + channel]!;
      const light =
        mix(mesh.grey[vertex]!, hue, tinted) * lighting + sheen * (1 - glow);
      colours[vertex * 4 + channel] =
        TONE[(clamp(light, 0, 2) * TONE_STEPS) | 0]!;
    }
    colours[vertex * 4 + 3] = FIBRE_CONTRAST * ramp(0.8, 1, tinted);
  }
  return colours;
}
