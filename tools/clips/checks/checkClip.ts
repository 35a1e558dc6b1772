import type { Clip } from "../catalog";
import { START, samples } from "../motion/timeline";
import { stageFor } from "../render/camera";
import { createRenderer, type Picture } from "../render/renderer";
import { createTint } from "../render/shade";
import { figureAt, sceneAt } from "../scene/scene";
import { checkAngles } from "./angles";
import { checkBalance } from "./balance";
import { checkContacts } from "./contacts";
import { checkContinuity } from "./continuity";
import { Findings } from "./findings";

const PREVIEW_SIZE = 160;

function checkEquipment({ exercise, motion }: Clip, findings: Findings): void {
  const benches = Number(exercise.needsBench);
  findings.expect(
    "catalog",
    "the number of dumbbells",
    figureAt(motion, START).dumbbells.length,
    [exercise.dumbbells, exercise.dumbbells],
  );
  findings.expect(
    "catalog",
    "the number of benches",
    motion.on && motion.on.kind !== "mat" ? 1 : 0,
    [benches, benches],
  );
}

function tintedPerThousand(picture: Picture): number {
  let tinted = 0;
  for (let at = 0; at < picture.length; at += 4)
    if (picture[at]! > Math.max(60, 2 * picture[at + 2]!)) tinted++;
  return (1000 * tinted) / PREVIEW_SIZE ** 2;
}

function checkMusclesShow(
  { exercise, motion }: Clip,
  findings: Findings,
): void {
  const render = createRenderer(
    stageFor(motion),
    createTint({ ...exercise, secondaryMuscles: [] }, motion),
    PREVIEW_SIZE,
  );
  const shown = samples(motion, 1)
    .flatMap((moment) => render(sceneAt(motion, moment)))
    .map(tintedPerThousand);
  findings.expect(
    "muscle hidden",
    "the primary muscles' best share of 1000 pixels",
    Math.max(...shown),
    [1.5, 1000],
  );
}

export function checkClip(clip: Clip): Findings["failures"] {
  const findings = new Findings();
  checkEquipment(clip, findings);
  checkAngles(clip.motion, findings);
  checkContinuity(clip.motion, findings);
  checkBalance(clip.motion, findings);
  checkContacts(clip.motion, findings);
  checkMusclesShow(clip, findings);
  return findings.failures;
}
