export interface DepthBuffer {
  size: number;
  /** Larger is nearer; 0 is empty. */
  depth: Float32Array;
  /** Per sample, the caller's tag joined with the winning triangle's offset. */
  owner: Int32Array;
}

const EDGE_TOLERANCE = 1e-6;

export function depthBuffer(size: number): DepthBuffer {
  return { size, depth: new Float32Array(size * size), owner: new Int32Array(size * size) };
}

/** Draws the front faces of `triangles`, whose vertices are x, y and depth in `screen`. */
export function rasterise({ size, depth, owner }: DepthBuffer, screen: Float32Array, triangles: Uint32Array, tag: number): void {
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

    const left = Math.max(0, Math.ceil(ax + Math.min(0, bx, cx)) | 0);
    const right = Math.min(size - 1, Math.floor(ax + Math.max(0, bx, cx)) | 0);
    const top = Math.max(0, Math.ceil(ay + Math.min(0, by, cy)) | 0);
    const bottom = Math.min(size - 1, Math.floor(ay + Math.max(0, by, cy)) | 0);
    const perArea = 1 / area;
    const az = screen[a + 2]!;
    const bz = screen[b + 2]! - az;
    const cz = screen[c + 2]! - az;
    for (let y = top; y <= bottom; y++) {
      let u = ((left - ax) * cy - (y - ay) * cx) * perArea;
      let v = (bx * (y - ay) - by * (left - ax)) * perArea;
      for (let x = left; x <= right; x++, u += cy * perArea, v -= by * perArea) {
        if (u < -EDGE_TOLERANCE || v < -EDGE_TOLERANCE || u + v > 1 + EDGE_TOLERANCE) continue;
        const z = az + u * bz + v * cz;
        const sample = y * size + x;
        if (z <= depth[sample]!) continue;
        depth[sample] = z;
        owner[sample] = tag | offset;
      }
    }
  }
}
