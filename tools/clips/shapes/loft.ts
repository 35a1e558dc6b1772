import { smoothCurve } from "../math/curve";
import { RADIANS, clamp, length, mix } from "../math/scalar";
import { COLUMNS, ROW_HEIGHT, emboss, type Grid, type Patch } from "./relief";
import { smoothMax, type Sdf } from "./sdf";

/** A body part: cross-sections give its silhouette and patches its muscles. */
export interface LoftTable {
  /** Typical radius, which turns an outline's angles into centimetres. */
  girth: number;
  aspect: number;
  /** Exponent of the cross-section: 2 is an ellipse. */
  squareness: number;
  /** Rows of [height, outer, inner, front, back], from the bottom up. */
  sections: number[][];
  patches: Patch[];
}

export interface MusclePoint {
  muscle: string | undefined;
  depth: number;
  belly: number;
  fibre: number;
}

export interface Loft {
  sdf: Sdf;
  muscleAt: (x: number, y: number, z: number) => MusclePoint;
}

interface Silhouette {
  centreX: Float32Array;
  centreZ: Float32Array;
  radius: Float32Array;
}

interface Place {
  row: number;
  angle: number;
  radius: number;
}

function silhouette(
  { sections, aspect, squareness }: LoftTable,
  grid: Grid,
): Silhouette {
  const centreX = new Float32Array(grid.rows);
  const centreZ = new Float32Array(grid.rows);
  const radius = new Float32Array(grid.rows * COLUMNS);
  for (let row = 0; row < grid.rows; row++) {
    const extent = (column: number): number =>
      smoothCurve(
        sections.map((section) => ({
          at: section[0]!,
          value: section[column]!,
        })),
        grid.bottom + row * ROW_HEIGHT,
      );
    const [outer, inner] = [extent(1), extent(2)];
    const [front, back] = [extent(3), extent(4)];
    centreX[row] = (outer - inner) / 2;
    centreZ[row] = (front + back) / 2;
    for (let angle = 0; angle < COLUMNS; angle++) {
      const x = Math.abs(
        (Math.sin(angle * RADIANS) * aspect * 2) / (outer + inner),
      );
      const z = Math.abs((Math.cos(angle * RADIANS) * 2) / (front - back));
      radius[row * COLUMNS + angle] =
        (x ** squareness + z ** squareness) ** (-1 / squareness);
    }
  }
  return { centreX, centreZ, radius };
}

/** Turns a horizontal gap into a true distance where the surface slopes. */
function slopeCorrection(
  radius: Float32Array,
  rows: number,
  aspect: number,
): Float32Array {
  return radius.map((_, cell) => {
    const [row, angle] = [Math.floor(cell / COLUMNS), cell % COLUMNS];
    const [below, above] = [Math.max(row - 5, 0), Math.min(row + 5, rows - 1)];
    const stretch = length(
      Math.sin(angle * RADIANS) * aspect,
      Math.cos(angle * RADIANS),
    );
    const widening =
      radius[above * COLUMNS + angle]! - radius[below * COLUMNS + angle]!;
    return (
      stretch / length(1, (stretch * widening) / ((above - below) * ROW_HEIGHT))
    );
  });
}

function sample(values: Float32Array, { row, angle }: Place): number {
  const start = Math.floor(row) * COLUMNS;
  const left = start + Math.floor(angle);
  const right = start + ((Math.floor(angle) + 1) % COLUMNS);
  const across = angle - Math.floor(angle);
  return mix(
    mix(values[left]!, values[right]!, across),
    mix(values[left + COLUMNS]!, values[right + COLUMNS]!, across),
    row - Math.floor(row),
  );
}

/** A coordinate that runs across the muscle's fibres. */
function fibreAt(
  patch: Patch | undefined,
  angle: number,
  y: number,
  grid: Grid,
): number {
  const focus = patch?.fibreFocus;
  if (!focus) return Math.abs(((angle + 90) % 360) - 180) * grid.cmPerDegree;
  const across = (((angle - focus.angle + 540) % 360) - 180) * grid.cmPerDegree;
  return Math.atan2(Math.abs(across), y - focus.height) * 14;
}

export function loft(table: LoftTable): Loft {
  const bottom = table.sections[0]![0]!;
  const top = table.sections.at(-1)![0]!;
  const rows = Math.ceil((top - bottom) / ROW_HEIGHT) + 2;
  const grid = { bottom, top, rows, cmPerDegree: table.girth * RADIANS };
  const { centreX, centreZ, radius } = silhouette(table, grid);
  const correction = slopeCorrection(radius, rows, table.aspect);
  const relief = emboss(table.patches, grid);

  function locate(x: number, y: number, z: number): Place {
    const row = (clamp(y, bottom, top) - bottom) / ROW_HEIGHT;
    const below = Math.floor(row);
    const dx =
      (x - mix(centreX[below]!, centreX[below + 1]!, row - below)) /
      table.aspect;
    const dz = z - mix(centreZ[below]!, centreZ[below + 1]!, row - below);
    return {
      row,
      angle: (Math.atan2(dx, dz) / RADIANS + 360) % 360,
      radius: length(dx, dz),
    };
  }

  return {
    sdf: (x, y, z) => {
      const place = locate(x, y, z);
      const gap = place.radius - sample(radius, place);
      const side =
        gap * mix(sample(correction, place), 1, clamp(gap / 14)) -
        sample(relief.height, place);
      const end = Math.max(bottom - y, y - top);
      const capped = smoothMax(side, end, 0.6);
      return side > 0 && end > 0 ? Math.max(length(side, end), capped) : capped;
    },
    muscleAt: (x, y, z) => {
      const place = locate(x, y, z);
      const cell = Math.floor(place.row) * COLUMNS + Math.floor(place.angle);
      const patch = table.patches[relief.owner[cell]!];
      return {
        muscle: patch?.muscle,
        depth: sample(relief.depth, place),
        belly: sample(relief.height, place),
        fibre: fibreAt(patch, place.angle, y, grid),
      };
    },
  };
}
