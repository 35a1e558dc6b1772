import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const TOOL_ROOT = fileURLToPath(new URL(".", import.meta.url));

export function inProject(...parts: string[]): string {
  return join(TOOL_ROOT, "../..", ...parts);
}
