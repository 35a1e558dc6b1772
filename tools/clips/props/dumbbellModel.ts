import {
  BoxGeometry,
  CylinderGeometry,
  ExtrudeGeometry,
  Shape,
  type BufferGeometry,
} from "three";
import {
  mergeGeometries,
  mergeVertices,
  toCreasedNormals,
} from "three/addons/utils/BufferGeometryUtils.js";
import type { Surface } from "../shapes/surfaceNets";
import { DUMBBELL, getDialInset } from "./dumbbell";

interface Part {
  geometry: BufferGeometry;
  grey: number;
}

const GREY = { plate: 0.085, core: 0.02, steel: 0.5, dial: 0.035, mark: 0.95 };
const SLOT_HALF_WIDTH = 2;
const BEVEL = 0.22;
const PLATE_GAP = 0.26;
const TICKS = 12;
const CREASE_ANGLE = 0.5;

function part(shape: BufferGeometry, grey: number): Part {
  shape.deleteAttribute("uv");
  return {
    geometry: mergeVertices(toCreasedNormals(shape, CREASE_ANGLE)),
    grey,
  };
}

function disc(
  radius: number,
  from: number,
  to: number,
  endRadius = radius,
): BufferGeometry {
  return new CylinderGeometry(endRadius, radius, to - from, 32)
    .rotateX(Math.PI / 2)
    .translate(0, 0, (from + to) / 2);
}

/** Flat below to stand in its cradle, and slotted above so that the handle lifts out. */
function plate(outerRadius: number, from: number): BufferGeometry {
  const radius = outerRadius - BEVEL;
  const flat = Math.asin((DUMBBELL.restHeight - BEVEL) / radius);
  const slot = Math.acos(SLOT_HALF_WIDTH / radius);
  const outline = new Shape()
    .absarc(0, 0, radius, -flat, slot)
    .lineTo(SLOT_HALF_WIDTH, 2)
    .lineTo(-SLOT_HALF_WIDTH, 2)
    .absarc(0, 0, radius, Math.PI - slot, Math.PI + flat);
  return new ExtrudeGeometry(outline, {
    depth: DUMBBELL.platePitch - PLATE_GAP - 2 * BEVEL,
    bevelSize: BEVEL,
    bevelThickness: BEVEL,
    bevelSegments: 1,
    curveSegments: 8,
  }).translate(0, 0, from + BEVEL);
}

function dial(): Part[] {
  const { dialRadius, dialStart, dialEnd } = DUMBBELL;
  const ticks = Array.from({ length: TICKS }, (_, index) =>
    new BoxGeometry(0.42, 1.25, 0.1)
      .translate(0, 3.4, dialEnd)
      .rotateZ((index / TICKS) * 2 * Math.PI),
  );
  return [
    part(disc(dialRadius, dialStart, dialEnd - 0.6), GREY.steel),
    part(
      disc(dialRadius, dialEnd - 0.6, dialEnd - 0.15, dialRadius - 0.45),
      GREY.steel,
    ),
    part(disc(dialRadius - 0.8, dialStart, dialEnd), GREY.dial),
    part(disc(1.7, dialEnd, dialEnd + 0.25, 1.5), GREY.steel),
    ...ticks.map((tick) => part(tick, GREY.mark)),
  ];
}

function end(plateCount: number): Part[] {
  const { handleRadius, handleEnd, plateRadii, firstPlate, platePitch } =
    DUMBBELL;
  const inset = getDialInset(plateCount);
  const dialStart = DUMBBELL.dialStart - inset;
  const carrier = new BoxGeometry(
    2 * SLOT_HALF_WIDTH - 0.7,
    4,
    dialStart - firstPlate + 0.2,
  ).translate(0, 4.7, (firstPlate + dialStart) / 2 - 0.05);
  return [
    part(disc(handleRadius, 0, handleEnd), GREY.steel),
    part(disc(4.6, handleEnd, firstPlate, 5.2), GREY.steel),
    part(disc(5.6, firstPlate + 0.3, dialStart - 0.5), GREY.core),
    part(carrier, GREY.steel),
    ...plateRadii
      .slice(-plateCount)
      .map((radius, index) =>
        part(plate(radius, firstPlate + index * platePitch), GREY.plate),
      ),
    ...dial().map(({ geometry, grey }) => ({
      geometry: geometry.translate(0, 0, -inset),
      grey,
    })),
  ];
}

export function dumbbellModel(plateCount: number): {
  surface: Surface;
  greys: number[];
} {
  const farEnd = end(plateCount).map(({ geometry, grey }) => ({
    geometry: geometry.rotateY(Math.PI),
    grey,
  }));
  const parts = [...end(plateCount), ...farEnd];
  const whole = mergeGeometries(parts.map(({ geometry }) => geometry));
  return {
    surface: {
      positions: Float32Array.from(whole.getAttribute("position").array),
      normals: Float32Array.from(whole.getAttribute("normal").array),
      triangles: Uint32Array.from(whole.index!.array),
    },
    greys: parts.flatMap(({ geometry, grey }) =>
      Array<number>(geometry.getAttribute("position").count).fill(grey),
    ),
  };
}
