import { Vector3 } from "three";
import { SIDES } from "../figure/skeleton";
import { euler, type Frame } from "../math/frames";
import { MESHES } from "../mesh/cache";
import type { Mesh, MeshName } from "../mesh/types";
import { poseAt } from "../motion/interpolate";
import type { Moment } from "../motion/timeline";
import type { Motion, Placement } from "../motion/types";
import { MAX_PLATE_COUNT } from "../props/dumbbell";
import { solve, type Figure } from "../rig/solve";
import { skin } from "./skin";

/** A mesh with its vertices where they are in the room. */
export interface Placed {
  mesh: Mesh;
  positions: Float32Array;
  normals: Float32Array;
}

export interface Scene {
  figure: Figure;
  body: Placed;
  dumbbells: Placed[];
  furniture: Placed[];
  all: Placed[];
}

function place(name: MeshName, { position, rotation }: Frame): Placed {
  const mesh = MESHES[name]!;
  const positions = new Float32Array(mesh.positions.length);
  const normals = new Float32Array(positions.length);
  const scratch = new Vector3();
  for (let at = 0; at < positions.length; at += 3) {
    scratch
      .fromArray(mesh.positions, at)
      .applyQuaternion(rotation)
      .add(position)
      .toArray(positions, at);
    scratch
      .fromArray(mesh.normals, at)
      .applyQuaternion(rotation)
      .toArray(normals, at);
  }
  return { mesh, positions, normals };
}

export function furnitureFrame({ x = 0, z = 0, turn = 0 }: Placement): Frame {
  return { position: new Vector3(x, 0, z), rotation: euler(0, turn) };
}

const placedFurniture = new WeakMap<Placement, Placed>();

function placeFurniture(placement: Placement): Placed {
  const placed =
    placedFurniture.get(placement) ??
    place(placement.kind, furnitureFrame(placement));
  placedFurniture.set(placement, placed);
  return placed;
}

export function figureAt(motion: Motion, moment: Moment): Figure {
  return solve(poseAt(motion, moment));
}

export function createScene(
  motion: Motion,
  figure: Figure,
  plateCount: number,
): Scene {
  const mesh = MESHES[motion.figure ?? "man"];
  const body = { mesh, ...skin(mesh, figure) };
  const hands = SIDES.map((side) =>
    place(`${figure.hands[side]}${side}`, figure.bones[`hand${side}`]),
  );
  const dumbbells = figure.dumbbells.map((frame) =>
    place(`dumbbell${plateCount}`, frame),
  );
  const furniture = motion.on ? [placeFurniture(motion.on)] : [];
  return {
    figure,
    body,
    dumbbells,
    furniture,
    all: [body, ...hands, ...dumbbells, ...furniture],
  };
}

/** The scene in room coordinates, with fully loaded dumbbells, as the checks need it. */
export function sceneAt(motion: Motion, moment: Moment): Scene {
  return createScene(motion, figureAt(motion, moment), MAX_PLATE_COUNT);
}

/** Visits a few thousand evenly spread points of a surface. `point` is reused between visits. */
export function forEachProbe(
  { mesh, positions }: Placed,
  visit: (point: Vector3, vertex: number) => void,
): void {
  const point = new Vector3();
  for (const vertex of mesh.probes.vertices)
    visit(point.fromArray(positions, vertex * 3), vertex);
}
