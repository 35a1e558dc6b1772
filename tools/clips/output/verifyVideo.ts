import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { BACKGROUNDS, type Theme } from "./pictures";
import { VIDEO_SIZE } from "./writeClip";

const MOST_BYTES = 600_000;
/** Mean difference, out of 255, that compression leaves between two equal frames. */
const SEAM_TOLERANCE = 1.5;

function decodeFrame(input: string[]): Buffer {
  const output = [
    "-vf",
    "scale=flags=accurate_rnd+full_chroma_int",
    "-f",
    "rawvideo",
    "-pix_fmt",
    "rgb24",
    "-",
  ];
  return execFileSync(
    "ffmpeg",
    ["-v", "error", "-threads", "1", ...input, ...output],
    {
      maxBuffer: Infinity,
    },
  ).subarray(-3 * VIDEO_SIZE ** 2);
}

/** The names of the requirements that an encoded clip fails. */
export function verifyVideo(file: string, theme: Theme): string[] {
  const bytes = readFileSync(file);
  const streams = execFileSync(
    "ffprobe",
    [
      "-v",
      "error",
      "-show_entries",
      "stream=codec_name,width,height,pix_fmt",
      "-of",
      "csv=p=0",
      file,
    ],
    { encoding: "utf8" },
  );
  const first = decodeFrame(["-i", file, "-frames:v", "1"]);
  const last = decodeFrame(["-sseof", "-0.1", "-i", file]);
  const seam =
    last.reduce((sum, value, at) => sum + Math.abs(value - first[at]!), 0) /
    last.length;
  const passed = {
    format: streams.trim() === `h264,${VIDEO_SIZE},${VIDEO_SIZE},yuv420p`,
    faststart: bytes.indexOf("moov") < bytes.indexOf("mdat"),
    size: bytes.length <= MOST_BYTES,
    background: first
      .subarray(0, 3)
      .every((value) => value === BACKGROUNDS[theme]),
    seam: seam < SEAM_TOLERANCE,
  };
  return Object.entries(passed).flatMap(([name, ok]) => (ok ? [] : [name]));
}
