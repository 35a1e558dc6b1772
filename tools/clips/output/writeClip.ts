import type { Clip } from "../catalog";
import { getThumbnailMoment, getVideoMoments } from "../motion/timeline";

import { inProject } from "../paths";
import { createStage } from "../render/camera";
import {
  createRenderer,
  type Picture,
  type Renderer,
} from "../render/renderer";
import { createTint } from "../render/shade";
import { getFilmedScene } from "../scene/filmedScene";
import { encode } from "./ffmpeg";
import {
  BACKGROUNDS,
  THEMES,
  crossfade,
  withStraightAlpha,
  type Theme,
} from "./pictures";
import { toYuv } from "./yuv";

export const VIDEO_SIZE = 720;
const THUMBNAIL_SIZE = 432;
const DISSOLVE_FRAMES = 4;

/** With these colour tags, players decode the backgrounds exactly. */
const H264 = {
  colorspace: "bt709",
  color_primaries: "bt709",
  color_trc: "iec61966-2-1",
  color_range: "tv",
  "c:v": "libx264",
  preset: "veryslow",
  // These two halve the preset's encoding time, for 3% more bytes.
  refs: "3",
  "motion-est": "hex",
  tune: "animation",
  crf: "31",
  level: "4.0",
  g: "600",
  threads: "1",
  movflags: "+faststart",
};
const WEBP = { "c:v": "libwebp", quality: "78" };

/** Encodes the last frame more finely, so that it matches the keyframe that it loops to. */
function getSeamZone(frameCount: number): string {
  return `zones=${frameCount - 1},${frameCount - 1},q=27`;
}

export function videoFile(id: string, theme: Theme): string {
  return inProject("media", theme, `${id}.mp4`);
}

export function thumbnailFile(id: string): string {
  return inProject("src/catalog/thumbnails", `${id}.webp`);
}

/** One rep from each camera. Each dissolves into the next, and the last into the first. */
function film(clip: Clip, render: Renderer): Picture[] {
  const { motion } = clip;
  const drawn = new Map<string, Picture[]>();
  const frames = getVideoMoments(motion).map((moment) => {
    const key = [
      moment.move,
      moment.progress.toFixed(6),
      moment.mirrored,
    ].join();
    const pictures = drawn.get(key) ?? render(getFilmedScene(clip, moment));
    drawn.set(key, pictures);
    return pictures;
  });
  return motion.views.flatMap((_, camera) => {
    const next = frames[0]![(camera + 1) % motion.views.length]!;
    return frames.map((pictures, frame) => {
      const share = 1 - (frames.length - 1 - frame) / DISSOLVE_FRAMES;
      return share > 0
        ? crossfade(pictures[camera]!, next, share)
        : pictures[camera]!;
    });
  });
}

function themed(pictures: Picture[], theme: Theme): Uint8Array[] {
  const frames = new Map(
    [...new Set(pictures)].map((picture) => [
      picture,
      toYuv(picture, VIDEO_SIZE, BACKGROUNDS[theme]),
    ]),
  );
  return pictures.map((picture) => frames.get(picture)!);
}

export async function writeClip(clip: Clip): Promise<void> {
  const { exercise, motion } = clip;
  const stage = createStage(clip);
  const tint = createTint(exercise, motion);
  const pictures = film(clip, createRenderer(stage, tint, VIDEO_SIZE));
  for (const theme of THEMES)
    await encode(
      {
        pixelFormat: "yuv420p",
        size: VIDEO_SIZE,
        frames: themed(pictures, theme),
      },
      { ...H264, "x264-params": getSeamZone(pictures.length) },
      videoFile(exercise.id, theme),
    );
  const [opening] = createRenderer(
    stage,
    tint,
    THUMBNAIL_SIZE,
  )(getFilmedScene(clip, getThumbnailMoment(motion)));
  await encode(
    {
      pixelFormat: "rgba",
      size: THUMBNAIL_SIZE,
      frames: [withStraightAlpha(opening!)],
    },
    WEBP,
    thumbnailFile(exercise.id),
  );
}
