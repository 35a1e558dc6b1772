import { RADIANS, type Vec3 } from "../math/scalar";
import { FAR, rod, roundedBox, union, type Sdf } from "../shapes/sdf";

/** One definition serves both the mesh and the contact checks. */
export interface Furniture {
  sdf: Sdf;
  grey: Sdf;
  /** The volume that is meshed. */
  bounds: Bounds;
}

type Bounds = readonly [min: Vec3, max: Vec3];

export const BENCH_HEIGHT = 44;
export const BOX_HEIGHT = 40;
export const CHAIR_BACK_HEIGHT = 92;
export const PULL_UP_BAR_HEIGHT = 228;
export const DIP_BAR = { x: 28, height: 112 };
const BENCH_BOUNDS: Bounds = [
  [-39, -5.1, -98.1],
  [39, 130, 98],
];
const HINGE_Z = 22;
const PAD_GREY = 0.2;
const FRAME_GREY = 0.34;
const WALL_GREY = 0.3;

const base = union(
  0.6,
  roundedBox([0, 34.5, 0], [3, 2.6, 48], 1.2),
  ...[-44, 44].flatMap((z) => [
    roundedBox([0, 19, z], [3, 17, 3], 1.2),
    rod([-20, 2.8, z], [20, 2.8, z], 2.8),
  ]),
);

function upholstered(pad: Sdf, frame: Sdf, bounds = BENCH_BOUNDS): Furniture {
  return {
    bounds,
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

/** The seat is as high as a bench, so a seated pose fits either. */
function createChair(): Furniture {
  const seat = roundedBox([0, BENCH_HEIGHT - 2, 0], [19, 2, 20], 1.8);
  const back = roundedBox([0, CHAIR_BACK_HEIGHT - 11, -21], [19, 11, 1.8], 1.7);
  const legs = [-16.5, 16.5].flatMap((x) => [
    rod([x, 1.6, 18.5], [x, 40, 16.5], 1.6),
    rod([x, 1.6, -26], [x, 40, -20], 1.6),
    rod([x, 40, -20], [x, 84, -23], 1.6),
    rod([x, 38.5, -20], [x, 38.5, 16.5], 1.5),
  ]);
  return upholstered(union(0.1, seat, back), union(0.6, ...legs), [
    [-22, -2.1, -31],
    [22, 95, 23],
  ]);
}

function createBox(): Furniture {
  const top = roundedBox([0, BOX_HEIGHT - 2, 0], [30, 2, 23], 1.5);
  const body = roundedBox([0, 19, 0], [29, 19, 22], 1.2);
  const handHole = rod([0, 28, -5], [0, 28, 5], 2);
  return upholstered(
    top,
    (x, y, z) => Math.max(body(x, y, z), -handHole(0, y, z)),
    [
      [-33, -2.2, -26],
      [33, 43, 26],
    ],
  );
}

/** A section of wall with a baseboard. Its face is the plane Z = 0, seen from +Z. */
function createWall(): Furniture {
  const panel = roundedBox([0, 95, -3], [45, 95, 3], 1);
  const baseboard = roundedBox([0, 4.5, -3], [45.6, 4.5, 4], 0.8);
  return {
    sdf: union(0.1, panel, baseboard),
    grey: () => WALL_GREY,
    bounds: [
      [-48, -2.2, -9.1],
      [48, 193, 3],
    ],
  };
}

/** The uprights stand ahead of the bar, so that they do not hide the figure in a side view. */
function createPullUpBar(): Furniture {
  const frame = [-58, 58].flatMap((x) => [
    rod([x, 2.4, -35], [x, 2.4, 70], 2.4),
    rod([x, 2.4, 45], [x, PULL_UP_BAR_HEIGHT, 45], 2.2),
    rod([x, PULL_UP_BAR_HEIGHT, 45], [x, PULL_UP_BAR_HEIGHT, 0], 2.2),
  ]);
  return upholstered(
    rod([-58, PULL_UP_BAR_HEIGHT, 0], [58, PULL_UP_BAR_HEIGHT, 0], 1.6),
    union(0.6, ...frame),
    [
      [-63, -2.2, -40],
      [63, PULL_UP_BAR_HEIGHT + 5, 75],
    ],
  );
}

function createDipBars(): Furniture {
  const { height } = DIP_BAR;
  const offsets = [-DIP_BAR.x, DIP_BAR.x];
  const bars = offsets.map((x) => rod([x, height, -38], [x, height, 38], 1.7));
  const frame = [-38, 38].flatMap((z) => [
    rod([-42, 2.4, z], [42, 2.4, z], 2.4),
    ...offsets.map((x) => rod([x, 2.4, z], [x, height, z], 2)),
  ]);
  return upholstered(union(0.1, ...bars), union(0.6, ...frame), [
    [-47, -2.2, -43],
    [47, height + 5, 43],
  ]);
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
  chair: createChair(),
  box: createBox(),
  wall: createWall(),
  pullUpBar: createPullUpBar(),
  dipBars: createDipBars(),
  // The mat's top is at floor level, so a floor pose works with or without it.
  mat: upholstered(roundedBox([0, -1.5, 0], [36, 1.5, 95], 1.2), () => FAR),
};
export type FurnitureKind = keyof typeof FURNITURE;
