import { Box2, Box3, Sphere, Vector2, Vector3 } from "three";
import type { Clip } from "../catalog";
import { RADIANS } from "../math/scalar";
import { samples } from "../motion/timeline";
import type { View } from "../motion/types";
import { getFilmedScene } from "../scene/filmedScene";
import { forEachProbe, type Placed, type Scene } from "../scene/scene";

export const CAMERA_DISTANCE = 560;
/** The border around the subject, as a fraction of the picture's width. */
export const MARGIN = 0.035;

/** `back` points from the subject to the viewer. */
export interface Axes {
  back: Vector3;
  right: Vector3;
  up: Vector3;
}

interface Viewpoint extends Axes {
  eye: Vector3;
}

export interface Camera extends Viewpoint {
  azimuth: number;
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

/** `point` on a plane one unit from the eye. */
function projectPoint(
  point: Vector3,
  { eye, right, up, back }: Viewpoint,
): Vector2 {
  const offset = point.clone().sub(eye);
  return new Vector2(offset.dot(right), offset.dot(up)).divideScalar(
    -offset.dot(back),
  );
}

/** Frames the figure and its dumbbells. Furniture may extend beyond the picture. */
function fitCamera(
  scenes: Scene[],
  {
    azimuth,
    elevation,
    above = -Infinity,
    below = Infinity,
    behind = Infinity,
  }: View,
  target: Vector3,
): Camera {
  const axes = axesFrom(azimuth, elevation);
  const eye = target.clone().addScaledVector(axes.back, CAMERA_DISTANCE);
  const viewpoint = { ...axes, eye };
  const seen = new Box2();
  for (const { all, dumbbells, furniture } of scenes) {
    for (const part of all.filter(
      (candidate) => !furniture.includes(candidate),
    )) {
      const lowest = dumbbells.includes(part) ? -Infinity : above;
      forEachProbe(part, (point) => {
        if (point.y >= lowest && point.y <= below && point.z <= behind)
          seen.expandByPoint(projectPoint(point, viewpoint));
      });
    }
  }
  const zoom = (1 - 2 * MARGIN) / Math.max(...seen.getSize(new Vector2()));
  return { ...viewpoint, azimuth, centre: seen.getCenter(new Vector2()), zoom };
}

/** Fixed cameras that hold the whole motion. */
export function createStage(clip: Clip): Stage {
  const { motion } = clip;
  const moments = samples(motion, 6);
  const mirrored = motion.alternate
    ? moments.map((moment) => ({ ...moment, mirrored: true }))
    : [];
  const scenes = [...moments, ...mirrored].map((moment) =>
    getFilmedScene(clip, moment),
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

/** The fraction of the picture that the bounding rectangle of `part` covers. */
export function getFrameFill(part: Placed, camera: Camera): number {
  const rectangle = new Box2();
  forEachProbe(part, (point) => {
    const inPicture = projectPoint(point, camera)
      .sub(camera.centre)
      .multiplyScalar(camera.zoom);
    rectangle.expandByPoint(inPicture.clampScalar(-0.5, 0.5));
  });
  const { width, height } = rectangle.getSize(new Vector2());
  return width * height;
}
