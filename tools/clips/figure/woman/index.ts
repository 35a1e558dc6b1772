import { ramp, type Vec3 } from "../../math/scalar";
import { loft, type Loft, type LoftTable } from "../../shapes/loft";
import type { Patch } from "../../shapes/relief";
import { ellipsoid, rod, smoothMin, union } from "../../shapes/sdf";
import armTable from "../lofts/arm.json";
import legTable from "../lofts/leg.json";
import torsoTable from "../lofts/torso.json";
import type { Physique } from "../types";
import { head, paintHead } from "./head";
import sections from "./sections.json";

const TOP_HEM_HEIGHT = 121;

/** One continuous form, as under a compression top. */
const bust = union(
  5,
  ...[-5.6, 5.6].map((x) => ellipsoid([x, 131.5, 5.4], [6.8, 6.4, 6])),
);

/** Flat and joined across the sternum, so that its tint reads as a band on the top. */
const CHEST_PATCH: Patch = {
  muscle: "chest",
  bulge: 0,
  roundness: 2,
  outline: "-20,144.4 14,145 48,146 80,144 78,136 64,131 40,130.6 -20,130.6",
};

/** The shared muscle map on other cross-sections, with its relief scaled by `bulgeScale`. */
function createLoft(
  table: LoftTable,
  crossSections: number[][],
  bulgeScale: number,
): Loft {
  return loft({
    ...table,
    sections: crossSections,
    patches: table.patches.map((patch) =>
      patch.muscle === "chest"
        ? CHEST_PATCH
        : { ...patch, bulge: patch.bulge * bulgeScale },
    ),
  });
}

/** A high-necked racerback top. */
function getTopDepth([x, y, z]: Vec3): number {
  const frontShare = ramp(-7, 3, z);
  const neckline = Math.hypot(x, (y - 154) * 0.85) - 7;
  const backCutout = 3.4 * (1 - frontShare) * ramp(150, 141, y);
  const armhole = -smoothMin(x - 11.6 + backCutout, y - 133, 7);
  return Math.min(y - TOP_HEM_HEIGHT, 153 - y, neckline, armhole);
}

function getShortsDepth([, y, z]: Vec3): number {
  return 103 - z * 0.12 - y;
}

export function createWoman(): Physique {
  const torso = createLoft(torsoTable, sections.torso, 0.5);
  return {
    lofts: {
      torso: { ...torso, sdf: union(3, torso.sdf, bust) },
      arm: createLoft(armTable, sections.arm, 0.6),
      leg: createLoft(legTable, sections.leg, 0.6),
    },
    neck: union(
      1.2,
      rod([0, 148, -2.8], [0, 164, -0.8], 5.1, 4.5),
      rod([1.4, 147.5, 2.2], [3.2, 162, -1.2], 0.6, 1),
    ),
    collarbone: rod([2.2, 146.2, 3.6], [14.5, 146.4, 0], 0.6),
    head,
    paintHead,
    getClothDepth: (point) =>
      Math.max(getTopDepth(point), getShortsDepth(point)),
    definition: 0.24,
  };
}
