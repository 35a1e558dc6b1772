import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { joinClipUrl } from "../../src/services/clips/clipUrl";

const REQUEST_TIMEOUT_MS = 30_000;

async function requestClip(
  url: string,
  headers: Record<string, string> = {},
): Promise<{ status: number; contentType: string | null; body: Buffer }> {
  const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
  const response = await fetch(url, { headers, signal });
  return {
    status: response.status,
    contentType: response.headers.get("content-type"),
    body: Buffer.from(await response.arrayBuffer()),
  };
}

async function findClipError(
  url: string,
  expectedBody: Buffer,
): Promise<string | null> {
  const { status, contentType, body } = await requestClip(url);
  if (status !== 200) return `status is ${status}, expected 200`;
  if (!body.equals(expectedBody)) return "content differs from the local file";
  if (!contentType?.startsWith("video/mp4"))
    return `Content-Type is ${contentType}, expected video/mp4`;
  // iOS streams only from a host that supports byte ranges.
  const range = await requestClip(url, { Range: "bytes=0-1" });
  return range.status === 206
    ? null
    : `status of a range request is ${range.status}, expected 206`;
}

/**
 * Returns one line for each of `paths` that `baseUrl` does not serve as it is in
 * `mediaDirectory`. Rejects if the host cannot be reached.
 */
export async function findHostErrors(
  baseUrl: string,
  mediaDirectory: string,
  paths: readonly string[],
): Promise<string[]> {
  const errors: string[] = [];
  for (const path of paths) {
    const expectedBody = await readFile(join(mediaDirectory, path));
    const error = await findClipError(joinClipUrl(baseUrl, path), expectedBody);
    if (error) errors.push(`${path}: ${error}`);
  }
  return errors;
}
