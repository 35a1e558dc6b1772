export interface DepthBuffer {
  size: number;
  /** Larger is nearer; 0 is empty. */
  depth: Float32Array;
  /** Per sample, the caller's tag joined with the winning triangle's offset. */
  owner: Int32Array;
}

const EDGE_TOLERANCE = 1e-6;

export function depthBuffer(size: number): DepthBuffer {
  return {
    size,
    depth: new Float32Array(size * size),
    owner: new Int32Array(size * size),
  };
}

// These two use sums of magnitudes, because comparisons here defeat branch prediction.

/** The least of 0, `a` and `b`. */
function least(a: number, b: number): number {
  const twice = a + b - Math.abs(a - b);
  return (twice - Math.abs(twice)) / 4;
}

function isInside(u: number, v: number): boolean {
  return Math.abs(u) + Math.abs(v) + Math.abs(1 - u - v) <= 1 + EDGE_TOLERANCE;
}

/** Draws the front faces of `triangles`, whose vertices are x, y and depth in `screen`. */
export function rasterise(
  { size, depth, owner }: DepthBuffer,
  screen: Float32Array,
  triangles: Uint32Array,
  tag: number,
): void {
  for (let offset = 0; offset < triangles.length; offset += 3) {
    const a = triangles[offset]! * 3;
    const b = triangles[offset + 1]! * 3;
    const c = triangles[offset + 2]! * 3;
    const ax = screen[a]!;
    const ay = screen[a + 1]!;
    const bx = screen[b]! - ax;
    const by = screen[b + 1]! - ay;
    const cx = screen[c]! - ax;
    const cy = screen[c + 1]! - ay;
    const area = bx * cy - by * cx;
    if (area >= 0) continue;

    const top = Math.max(0, Math.ceil(ay + least(by, cy)) | 0);
    const bottom = Math.min(size - 1, (ay - least(-by, -cy)) | 0);
    const left = Math.max(0, Math.ceil(ax + least(bx, cx)) | 0);
    const right = Math.min(size - 1, (ax - least(-bx, -cx)) | 0);
    const perArea = 1 / area;
    const uStep = cy * perArea;
    const vStep = -by * perArea;
    const az = screen[a + 2]!;
    const bz = screen[b + 2]! - az;
    const cz = screen[c + 2]! - az;
    for (let y = top; y <= bottom; y++) {
      let u = ((left - ax) * cy - (y - ay) * cx) * perArea;
      let v = (bx * (y - ay) - by * (left - ax)) * perArea;
      let sample = y * size + left;
      const last = y * size + right;
      for (; sample <= last && !isInside(u, v); sample++) {
        u += uStep;
        v += vStep;
      }
      for (
        ;
        sample <= last && isInside(u, v);
        sample++, u += uStep, v += vStep
      ) {
        const z = az + u * bz + v * cz;
        if (z <= depth[sample]!) continue;
        depth[sample] = z;
        owner[sample] = tag | offset;
      }
    }
  }
}
