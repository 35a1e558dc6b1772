import { clamp, length, mix, type Vec3 } from "../math/scalar";

/** Signed distance to a surface in centimetres, negative inside. */
export type Sdf = (x: number, y: number, z: number) => number;

export const FAR = 99;

export function smoothMin(a: number, b: number, blend: number): number {
  const overlap = Math.max(blend - Math.abs(a - b), 0) / blend;
  return Math.min(a, b) - (overlap * overlap * blend) / 4;
}

export function smoothMax(a: number, b: number, blend: number): number {
  return -smoothMin(-a, -b, blend);
}

export function ellipsoid([cx, cy, cz]: Vec3, [rx, ry, rz]: Vec3): Sdf {
  return (x, y, z) => {
    const u = (x - cx) / rx;
    const v = (y - cy) / ry;
    const w = (z - cz) / rz;
    const scale = length(u, v, w);
    return scale < 1e-6
      ? -rx
      : (scale * (scale - 1)) / length(u / rx, v / ry, w / rz);
  };
}

export function rod(
  from: Vec3,
  to: Vec3,
  fromRadius: number,
  toRadius = fromRadius,
): Sdf {
  const [dx, dy, dz] = [to[0] - from[0], to[1] - from[1], to[2] - from[2]];
  const squared = dx * dx + dy * dy + dz * dz;
  return (x, y, z) => {
    const u = x - from[0];
    const v = y - from[1];
    const w = z - from[2];
    const t = clamp((u * dx + v * dy + w * dz) / squared);
    return (
      length(u - dx * t, v - dy * t, w - dz * t) - mix(fromRadius, toRadius, t)
    );
  };
}

export function roundedBox(centre: Vec3, half: Vec3, radius: number): Sdf {
  return (x, y, z) => {
    const u = Math.abs(x - centre[0]) - half[0] + radius;
    const v = Math.abs(y - centre[1]) - half[1] + radius;
    const w = Math.abs(z - centre[2]) - half[2] + radius;
    const outside = length(Math.max(u, 0), Math.max(v, 0), Math.max(w, 0));
    return outside + Math.min(Math.max(u, v, w), 0) - radius;
  };
}

export function union(blend: number, ...parts: Sdf[]): Sdf {
  return (x, y, z) => {
    let distance = 1e3;
    for (const part of parts)
      distance = smoothMin(distance, part(x, y, z), blend);
    return distance;
  };
}
