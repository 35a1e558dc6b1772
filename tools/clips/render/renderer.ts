import type { Placed, Scene } from "../scene/scene";
import { fadeBorder } from "./border";
import { CAMERA_DISTANCE, type Camera, type Stage } from "./camera";
import { drawFloor, floorShade } from "./floor";
import { depthBuffer, rasterise } from "./raster";
import { LAYER_SHIFT, SUPERSAMPLING, resolve } from "./resolve";
import { shade, softbox } from "./shade";
import { SKY, exposure } from "./shadows";

/** Square, premultiplied RGBA. */
export type Picture = Uint8ClampedArray;

/** Draws a scene from each of the stage's cameras. */
export type Renderer = (scene: Scene) => Picture[];

function project(
  { positions }: Placed,
  { eye, back, right, up, centre, zoom }: Camera,
  size: number,
): Float32Array {
  const screen = new Float32Array(positions.length);
  for (let at = 0; at < positions.length; at += 3) {
    const x = positions[at]! - eye.x;
    const y = positions[at + 1]! - eye.y;
    const z = positions[at + 2]! - eye.z;
    const distance = -(x * back.x + y * back.y + z * back.z);
    const across = (x * right.x + z * right.z) / distance - centre.x;
    const rise = (x * up.x + y * up.y + z * up.z) / distance - centre.y;
    screen[at] = size * (0.5 + across * zoom);
    screen[at + 1] = size * (0.5 - rise * zoom);
    screen[at + 2] = 2 * CAMERA_DISTANCE - distance;
  }
  return screen;
}

export function createRenderer(
  { bounds, cameras }: Stage,
  tint: Float32Array,
  size: number,
): Renderer {
  const buffer = depthBuffer(size * SUPERSAMPLING);
  return ({ all }) => {
    // Sky light and the floor's shadow are the same from every camera.
    const sky = exposure(all, SKY, bounds);
    const floor = floorShade(all, bounds);
    return cameras.map((camera) => {
      const key = exposure(all, softbox(camera), bounds);
      buffer.depth.fill(0);
      const layers = all.map((part, index) => {
        const { triangles, fibre } = part.mesh;
        const screen = project(part, camera, buffer.size);
        rasterise(buffer, screen, triangles, index << LAYER_SHIFT);
        return {
          triangles,
          fibre,
          screen,
          colours: shade(part, sky[index]!, key[index]!, camera, tint),
        };
      });
      const picture = new Uint8ClampedArray(size * size * 4);
      drawFloor(picture, size, floor, camera, bounds);
      resolve(picture, buffer, layers);
      fadeBorder(picture, size);
      return picture;
    });
  };
}
