import { clamp, length, mix } from "../math/scalar";

export interface Point {
  x: number;
  y: number;
}

function cutCorners(points: Point[]): Point[] {
  return points.flatMap((from, index) => {
    const to = points[(index + 1) % points.length]!;
    return [0.22, 0.78].map((t) => ({
      x: mix(from.x, to.x, t),
      y: mix(from.y, to.y, t),
    }));
  });
}

/** Turns "angle,height angle,height …" into a rounded polygon in centimetres. */
export function roundedOutline(text: string, cmPerDegree: number): Point[] {
  const corners = text.split(" ").map((pair) => {
    const [angle, height] = pair.split(",");
    return { x: Number(angle) * cmPerDegree, y: Number(height) };
  });
  return cutCorners(cutCorners(cutCorners(corners)));
}

/** Distance to the polygon's edge, positive inside. */
export function depthInside(polygon: Point[], x: number, y: number): number {
  let nearest = Infinity;
  let inside = false;
  let previous = polygon.at(-1)!;
  for (const point of polygon) {
    const edgeX = previous.x - point.x;
    const edgeY = previous.y - point.y;
    const dx = x - point.x;
    const dy = y - point.y;
    const t = clamp((dx * edgeX + dy * edgeY) / (edgeX ** 2 + edgeY ** 2));
    nearest = Math.min(nearest, length(dx - edgeX * t, dy - edgeY * t));
    if (point.y > y !== previous.y > y && dx < (edgeX * dy) / edgeY)
      inside = !inside;
    previous = point;
  }
  return inside ? nearest : -nearest;
}
