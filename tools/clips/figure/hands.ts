import { RADIANS, type Vec3 } from "../math/scalar";
import { ellipsoid, rod, roundedBox, union, type Sdf } from "../shapes/sdf";

const FINGERS = [
  { z: 3, size: 1, setBack: 0.3 },
  { z: 1, size: 1.06, setBack: 0 },
  { z: -1, size: 1, setBack: 0.25 },
  { z: -2.9, size: 0.84, setBack: 0.9 },
];
const PHALANGES = [4.2, 2.7, 2.1];

function fingers(curl: Vec3, spread: number): Sdf[] {
  return FINGERS.map(({ z, size, setBack }) => {
    let joint: Vec3 = [0, setBack - 9.6, z];
    let angle = 0;
    const bones = PHALANGES.map((span, index) => {
      const from = joint;
      angle += curl[index]! * RADIANS;
      joint = [
        from[0] - Math.sin(angle) * span * size,
        from[1] - Math.cos(angle) * span * size,
        from[2] + z * spread,
      ];
      return rod(from, joint, 1.08 - index * 0.08, 1 - index * 0.09);
    });
    return union(0.2, ...bones);
  });
}

function hand(
  curl: Vec3,
  spread: number,
  [base, knuckle, tip]: [Vec3, Vec3, Vec3],
): Sdf {
  const palm = union(
    1.6,
    ellipsoid([0, -0.5, 0], [1.85, 2.6, 2.55]),
    roundedBox([0, -5.8, 0], [1.3, 4, 3.7], 1.3),
    ellipsoid([-0.9, -3.8, 2], [1.5, 2.6, 1.7]),
  );
  const thumb = union(
    0.2,
    rod([-0.6, -2.5, 2], base, 1.5, 1.25),
    rod(base, knuckle, 1.25, 1.1),
    rod(knuckle, tip, 1.1, 0.9),
  );
  return union(0.8, palm, union(0.15, ...fingers(curl, spread)), thumb);
}

/** Left hands: wrist at the origin, fingers along -Y, palm facing -X, thumb towards +Z. */
export const HANDS = {
  fist: hand([66, 82, 58], -0.02, [
    [-3, -4.6, 4],
    [-5.3, -6.6, 3.9],
    [-6.3, -8.8, 2.8],
  ]),
  flat: hand([4, 4, 2], 0.12, [
    [-0.8, -5, 5],
    [-0.8, -7.4, 6.6],
    [-0.8, -9.4, 7.6],
  ]),
  cup: hand([34, 24, 22], 0, [
    [-1.4, -5, 4.4],
    [-2.4, -7.4, 5.6],
    [-3.6, -9.4, 6.2],
  ]),
};
export type HandShape = keyof typeof HANDS;
