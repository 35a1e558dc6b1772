import type { Clip } from "../catalog";
import { samples } from "../motion/timeline";
import { createStage } from "../render/camera";
import { createRenderer, type Picture } from "../render/renderer";
import { createTint } from "../render/shade";
import { getFilmedScene } from "../scene/filmedScene";
import { checkAngles } from "./angles";
import { checkBalance } from "./balance";
import { checkContacts } from "./contacts";
import { checkContinuity } from "./continuity";
import { checkEquipment } from "./equipment";
import { Findings } from "./findings";

const PREVIEW_SIZE = 160;

function tintedPerThousand(picture: Picture): number {
  let tinted = 0;
  for (let at = 0; at < picture.length; at += 4)
    if (picture[at]! > Math.max(60, 2 * picture[at + 2]!)) tinted++;
  return (1000 * tinted) / PREVIEW_SIZE ** 2;
}

function checkMusclesShow(clip: Clip, findings: Findings): void {
  const { exercise, motion } = clip;
  const render = createRenderer(
    createStage(clip),
    createTint({ ...exercise, secondaryMuscles: [] }, motion),
    PREVIEW_SIZE,
  );
  const shown = samples(motion, 1)
    .flatMap((moment) => render(getFilmedScene(clip, moment)))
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
