import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdir } from "node:fs/promises";
import { dirname } from "node:path";
import { pipeline } from "node:stream/promises";
import { FPS } from "../motion/timeline";

export interface RawFrames {
  pixelFormat: "rgb24" | "rgba" | "yuv420p";
  size: number;
  frames: Iterable<Uint8Array>;
}

/** `options` are ffmpeg's output options, without their dashes. */
export async function encode(
  { pixelFormat, size, frames }: RawFrames,
  options: Record<string, string>,
  file: string,
): Promise<void> {
  const input = {
    v: "error",
    f: "rawvideo",
    pix_fmt: pixelFormat,
    s: `${size}x${size}`,
    r: String(FPS),
    i: "-",
  };
  const flags = [input, options]
    .flatMap((group) => Object.entries(group))
    .flatMap(([name, value]) => [`-${name}`, value]);
  await mkdir(dirname(file), { recursive: true });
  const ffmpeg = spawn("ffmpeg", [...flags, "-y", file], {
    stdio: ["pipe", "inherit", "inherit"],
  });
  await Promise.all([once(ffmpeg, "close"), pipeline(frames, ffmpeg.stdin)]);
  if (ffmpeg.exitCode !== 0) throw new Error(`ffmpeg could not write ${file}`);
}
