import { EQUIPMENT, type Equipment } from "../../../src/catalog/types";
import type { Clip } from "../catalog";
import { START } from "../motion/timeline";
import type { FurnitureKind } from "../props/furniture";
import { figureAt } from "../scene/scene";
import type { Findings } from "./findings";

const FURNITURE_BY_EQUIPMENT: Record<Equipment, FurnitureKind[]> = {
  chair: ["chair"],
  wall: ["wall"],
  box: ["box"],
  flatBench: ["flat"],
  inclineBench: ["incline30", "incline45", "incline55", "upright"],
  declineBench: ["decline"],
  pullUpBar: ["pullUpBar"],
  dipBars: ["dipBars"],
};

/** A clip shows a beginner's first set: the catalog's equipment, and no dumbbell if it starts at 0 kg. */
export function checkEquipment(
  { exercise, motion }: Clip,
  findings: Findings,
): void {
  const dumbbellCount = exercise.startWeightKg > 0 ? exercise.dumbbells : 0;
  findings.expect(
    "catalog",
    "the number of dumbbells",
    figureAt(motion, START).dumbbells.length,
    [dumbbellCount, dumbbellCount],
  );
  for (const equipment of EQUIPMENT) {
    const expectedCount = Number(exercise.equipment.includes(equipment));
    findings.expect(
      "catalog",
      `the count of ${equipment}`,
      FURNITURE_BY_EQUIPMENT[equipment].filter(
        (kind) => kind === motion.on?.kind,
      ).length,
      [expectedCount, expectedCount],
    );
  }
}
