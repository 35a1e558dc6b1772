import { spawnSync } from "node:child_process";

export const PRODUCTION = {
  APP_VARIANT: "production",
  EXPO_PUBLIC_VIDEO_BASE_URL: "https://clips.invalid",
};

/** Runs the Expo CLI and returns what it printed. A failure throws its error output. */
export function expo(args: string[], env: Record<string, string>): string {
  const { status, stdout, stderr } = spawnSync(
    "npm",
    ["run", "-s", "expo:offline", "--", ...args],
    {
      env: { ...process.env, EXPO_NO_DOTENV: "1", ...env },
      encoding: "utf8",
    },
  );
  if (status !== 0) throw new Error(stderr || stdout);
  return stdout;
}
