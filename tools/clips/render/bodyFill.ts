import type { Clip } from "../catalog";
import { samples } from "../motion/timeline";
import { getFilmedScene } from "../scene/filmedScene";
import { createStage, getFrameFill } from "./camera";

/** The fraction of the picture inside the body's bounding rectangle, averaged over both cameras and each move's middle and end. */
export function measureBodyFill(clip: Clip): number {
  const { cameras } = createStage(clip);
  const fills = samples(clip.motion, 2).flatMap((moment) => {
    const { body } = getFilmedScene(clip, moment);
    return cameras.map((camera) => getFrameFill(body, camera));
  });
  return fills.reduce((sum, fill) => sum + fill, 0) / fills.length;
}
