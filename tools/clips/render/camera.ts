import { Box2, Box3, Sphere, Vector2, Vector3 } from "three";
import { RADIANS } from "../math/scalar";
import { samples } from "../motion/timeline";
import type { Motion, View } from "../motion/types";
import { forEachProbe, sceneAt, type Scene } from "../scene/scene";

export const CAMERA_DISTANCE = 560;
const MARGIN = 0.065;

/** `back` points from the subject to the viewer. */
export interface Axes {
  back: Vector3;
  right: Vector3;
  up: Vector3;
}

export interface Camera extends Axes {
  azimuth: number;
  eye: Vector3;
  /** The middle of the picture, on a plane one unit from the eye. */
  centre: Vector2;
  /** Picture widths per unit on that plane. */
  zoom: number;
}

/** What stays fixed for a whole clip. */
export interface Stage {
  bounds: Sphere;
  cameras: Camera[];
}

export function axesFrom(azimuth: number, elevation: number): Axes {
  const back = new Vector3().setFromSphericalCoords(
    1,
    (90 - elevation) * RADIANS,
    azimuth * RADIANS,
  );
  const right = new Vector3(0, 1, 0).cross(back).normalize();
  return { back, right, up: back.clone().cross(right) };
}

function fitCamera(
  scenes: Scene[],
  { azimuth, elevation, above = -Infinity, below = Infinity }: View,
  target: Vector3,
): Camera {
  const axes = axesFrom(azimuth, elevation);
  const eye = target.clone().addScaledVector(axes.back, CAMERA_DISTANCE);
  const seen = new Box2();
  const projected = new Vector2();
  for (const { all, dumbbells } of scenes) {
    for (const part of all) {
      const lowest = dumbbells.includes(part) ? -Infinity : above;
      forEachProbe(part, (point) => {
        if (point.y < lowest || point.y > below) return;
        point.sub(eye);
        seen.expandByPoint(
          projected
            .set(point.dot(axes.right), point.dot(axes.up))
            .divideScalar(-point.dot(axes.back)),
        );
      });
    }
  }
  const zoom = (1 - 2 * MARGIN) / Math.max(...seen.getSize(new Vector2()));
  return { ...axes, azimuth, eye, centre: seen.getCenter(new Vector2()), zoom };
}

/** Fixed cameras that hold the whole motion. */
export function stageFor(motion: Motion): Stage {
  const moments = samples(motion, 6);
  const mirrored = motion.alternate
    ? moments.map((moment) => ({ ...moment, mirrored: true }))
    : [];
  const scenes = [...moments, ...mirrored].map((moment) =>
    sceneAt(motion, moment),
  );
  const box = new Box3();
  for (const part of scenes.flatMap(({ all }) => all))
    forEachProbe(part, (point) => box.expandByPoint(point));
  const bounds = box.getBoundingSphere(new Sphere());
  return {
    bounds,
    cameras: motion.views.map((view) => fitCamera(scenes, view, bounds.center)),
  };
}
