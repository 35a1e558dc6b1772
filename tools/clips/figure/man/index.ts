import { loft } from "../../shapes/loft";
import { rod, union } from "../../shapes/sdf";
import armTable from "../lofts/arm.json";
import legTable from "../lofts/leg.json";
import torsoTable from "../lofts/torso.json";
import type { Physique } from "../types";
import { head, paintHead } from "./head";

export function createMan(): Physique {
  return {
    lofts: {
      torso: loft(torsoTable),
      arm: loft(armTable),
      leg: loft(legTable),
    },
    neck: union(
      1.2,
      rod([0, 148, -3], [0, 164, -0.8], 6.2, 5.3),
      rod([1.6, 147.5, 3.6], [4, 162, -1.2], 0.9, 1.3),
    ),
    collarbone: rod([2.4, 146.6, 4.9], [15, 147.4, 0.2], 0.8),
    head,
    paintHead,
    getClothDepth: ([, y, z]) => 100.5 - z * 0.12 - y,
    definition: 0.36,
  };
}
