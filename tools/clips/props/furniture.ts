import { RADIANS } from "../math/scalar";
import { FAR, rod, roundedBox, union, type Sdf } from "../shapes/sdf";

/** One definition serves both the mesh and the contact checks. */
export interface Furniture {
  sdf: Sdf;
  grey: Sdf;
}

export const BENCH_HEIGHT = 44;
const HINGE_Z = 22;
const PAD_GREY = 0.2;
const FRAME_GREY = 0.34;

const base = union(
  0.6,
  roundedBox([0, 34.5, 0], [3, 2.6, 48], 1.2),
  ...[-44, 44].flatMap((z) => [
    roundedBox([0, 19, z], [3, 17, 3], 1.2),
    rod([-20, 2.8, z], [20, 2.8, z], 2.8),
  ]),
);

function upholstered(pad: Sdf, frame: Sdf): Furniture {
  return {
    sdf: (x, y, z) => Math.min(pad(x, y, z), frame(x, y, z)),
    grey: (x, y, z) => (pad(x, y, z) < frame(x, y, z) ? PAD_GREY : FRAME_GREY),
  };
}

/** A padded board on a rail, rising from its hinge towards -Z, and the strut that props it. */
function backrest(
  degrees: number,
  hingeY: number,
  span: number,
): { pad: Sdf; frame: Sdf } {
  const [cos, sin] = [Math.cos(degrees * RADIANS), Math.sin(degrees * RADIANS)];
  const hinged =
    (shape: Sdf): Sdf =>
    (x, y, z) =>
      shape(
        x,
        (y - hingeY) * cos + (z - HINGE_Z) * sin,
        (z - HINGE_Z) * cos - (y - hingeY) * sin,
      );
  const strut = rod(
    [0, 35, -30],
    [0, hingeY + 45 * sin - 8 * cos, HINGE_Z - 45 * cos - 8 * sin],
    2,
  );
  return {
    pad: hinged(
      roundedBox([0, -3.5, -1 - span / 2], [14.5, 3.5, span / 2], 2.4),
    ),
    frame: union(
      0.6,
      base,
      strut,
      hinged(roundedBox([0, -8, -25], [2.6, 1.8, 32], 1)),
    ),
  };
}

function adjustableBench(degrees: number): Furniture {
  const { pad, frame } = backrest(degrees, BENCH_HEIGHT, 85);
  const seat = roundedBox([0, BENCH_HEIGHT - 3.5, 39], [14.5, 3.5, 16], 2.4);
  return upholstered(union(0.1, pad, seat), frame);
}

function declineBench(): Furniture {
  const { pad, frame } = backrest(-15, 62, 96);
  const roller = (y: number, z: number): Sdf =>
    rod([-16, y, z], [16, y, z], 4.6);
  const posts = [
    rod([0, 35, 22], [0, 54, 22], 2.2),
    rod([0, 35, 44], [0, 70, 53], 2.2),
    rod([0, 70, 53], [0, 61, 84], 2.2),
  ];
  return upholstered(
    union(0.1, pad, roller(70, 53), roller(61, 84)),
    union(0.6, frame, ...posts),
  );
}

export const FURNITURE = {
  flat: upholstered(
    roundedBox([0, BENCH_HEIGHT - 3.5, 0], [14.5, 3.5, 60], 2.4),
    base,
  ),
  incline30: adjustableBench(30),
  incline45: adjustableBench(45),
  incline55: adjustableBench(55),
  upright: adjustableBench(82),
  decline: declineBench(),
  // The mat's top is at floor level, so a floor pose works with or without it.
  mat: upholstered(roundedBox([0, -1.5, 0], [36, 1.5, 95], 1.2), () => FAR),
};
export type FurnitureKind = keyof typeof FURNITURE;
