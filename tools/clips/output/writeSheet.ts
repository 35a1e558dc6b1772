import type { Clip } from "../catalog";
import { START, type Moment } from "../motion/timeline";
import type { Motion } from "../motion/types";
import { createStage } from "../render/camera";
import { createRenderer } from "../render/renderer";
import { createTint } from "../render/shade";
import { getFilmedScene } from "../scene/filmedScene";
import { encode } from "./ffmpeg";
import { THEMES, onBackground } from "./pictures";

const SHEET_WIDTH = 2000;

function getPoseCount({ moves }: Motion): number {
  const isIntricate = moves.some(
    ({ via = [], step }) => step ?? via.length > 1,
  );
  return 1 + 2 * moves.length + (isIntricate && moves.length < 3 ? 2 : 0);
}

/** The start and the end of every move, with the remaining poses spread between them. */
function momentsShown({ moves }: Motion, count: number): Moment[] {
  return [
    START,
    ...moves.flatMap((_, move) => {
      const poses = Math.ceil((count - 1 - move) / moves.length);
      return Array.from({ length: poses }, (_, index) => ({
        move,
        progress: (index + 1) / poses,
      }));
    }),
  ];
}

/** Each exercise from its first camera on the light background, then from its second on the dark. */
export async function writeSheet(clips: Clip[], file: string): Promise<void> {
  const poses = Math.max(...clips.map(({ motion }) => getPoseCount(motion)));
  const rowsEach = clips.length === 1 || poses > 4 ? 2 : 1;
  const columns = (2 * poses) / rowsEach;
  const size = Math.floor(SHEET_WIDTH / columns);
  const frames = clips.flatMap((clip) => {
    const { exercise, motion } = clip;
    const render = createRenderer(
      createStage(clip),
      createTint(exercise, motion),
      size,
    );
    const shots = momentsShown(motion, poses).map((moment) =>
      render(getFilmedScene(clip, moment)),
    );
    return THEMES.flatMap((theme, camera) =>
      shots.map((pictures) => onBackground(pictures[camera]!, theme)),
    );
  });
  const labels = clips.map(
    ({ exercise }, index) =>
      `drawtext=text=${exercise.id}:fontsize=20:x=4:y=${index * rowsEach * size + 2}`,
  );
  const vf = [`tile=${columns}x${clips.length * rowsEach}`, ...labels].join();
  await encode(
    { pixelFormat: "rgb24", size, frames },
    { vf, "frames:v": "1", update: "1" },
    file,
  );
}
