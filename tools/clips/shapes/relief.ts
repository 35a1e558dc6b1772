import { ramp } from "../math/scalar";
import { depthInside, roundedOutline } from "./outline";

/** A body part's skin is unrolled on a grid of one column a degree. */
export const COLUMNS = 360;
export const ROW_HEIGHT = 0.2;

export interface Grid {
  bottom: number;
  top: number;
  rows: number;
  cmPerDegree: number;
}

export interface Patch {
  muscle: string;
  /** Height of the belly in centimetres. */
  bulge: number;
  roundness: number;
  /** "angle,height" pairs: 0 is the front, 90 the outer side, 180 the back. */
  outline: string;
  /** The point that the fibres fan out from; without it they run lengthwise. */
  fibreFocus?: { angle: number; height: number };
}

export interface Relief {
  height: Float32Array;
  /** Distance to the nearest outline, positive inside it. */
  depth: Float32Array;
  /** Index of the nearest patch, or -1. */
  owner: Int8Array;
}

const MARGIN = 2;
const PASSES = 160;
const OVER_RELAXATION = 1.88;

/** Solves Poisson's equation: a membrane has no ridge along its middle, as a distance field would. */
function inflate(cells: number[], grid: Grid): Float32Array {
  const membrane = new Float32Array(grid.rows * COLUMNS);
  const across = 1 / grid.cmPerDegree ** 2;
  const upwards = 1 / ROW_HEIGHT ** 2;
  for (let pass = 0; pass < PASSES; pass++) {
    for (const cell of cells) {
      const row = cell - (cell % COLUMNS);
      const beside =
        membrane[row + ((cell + 1) % COLUMNS)]! +
        membrane[row + ((cell - 1) % COLUMNS)]!;
      const stacked = membrane[cell - COLUMNS]! + membrane[cell + COLUMNS]!;
      const balanced =
        (across * beside + upwards * stacked + 1) / (2 * (across + upwards));
      membrane[cell]! += OVER_RELAXATION * (balanced - membrane[cell]!);
    }
  }
  return membrane;
}

/** Marks the cells nearest to a patch as its own, and returns those inside it. */
function claim(
  relief: Relief,
  grid: Grid,
  patch: Patch,
  owner: number,
): number[] {
  const polygon = roundedOutline(patch.outline, grid.cmPerDegree);
  const xs = polygon.map(({ x }) => x);
  const ys = polygon.map(({ y }) => y - grid.bottom);
  const firstRow = Math.max(
    1,
    Math.floor((Math.min(...ys) - MARGIN) / ROW_HEIGHT),
  );
  const endRow = Math.min(
    grid.rows - 1,
    (Math.max(...ys) + MARGIN) / ROW_HEIGHT,
  );
  const firstColumn = Math.floor((Math.min(...xs) - MARGIN) / grid.cmPerDegree);
  const endColumn = (Math.max(...xs) + MARGIN) / grid.cmPerDegree;
  const inside: number[] = [];
  for (let row = firstRow; row < endRow; row++) {
    for (let column = firstColumn; column < endColumn; column++) {
      const depth = depthInside(
        polygon,
        column * grid.cmPerDegree,
        grid.bottom + row * ROW_HEIGHT,
      );
      const cell = row * COLUMNS + ((column + COLUMNS) % COLUMNS);
      if (depth > 0) inside.push(cell);
      if (depth <= relief.depth[cell]!) continue;
      relief.depth[cell] = depth;
      relief.owner[cell] = owner;
    }
  }
  return inside;
}

export function emboss(patches: Patch[], grid: Grid): Relief {
  const size = grid.rows * COLUMNS;
  const relief = {
    height: new Float32Array(size),
    depth: new Float32Array(size).fill(-3),
    owner: new Int8Array(size).fill(-1),
  };
  patches.forEach((patch, index) => {
    const cells = claim(relief, grid, patch, index);
    const membrane = inflate(cells, grid);
    const peak = cells.reduce(
      (most, cell) => Math.max(most, membrane[cell]!),
      0,
    );
    for (const cell of cells) {
      const y = grid.bottom + Math.floor(cell / COLUMNS) * ROW_HEIGHT;
      const belly =
        Math.expm1((-patch.roundness * membrane[cell]!) / peak) /
        Math.expm1(-patch.roundness);
      const height = patch.bulge * belly * ramp(0, 7, grid.top - y);
      relief.height[cell] = Math.max(relief.height[cell]!, height);
    }
  });
  return relief;
}
