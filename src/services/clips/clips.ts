import type { Clips } from "./types";

export function createClips(baseUrl: string): Clips {
  const folder = baseUrl.replace(/\/+$/, "");
  return { urlOf: (path) => `${folder}/${path}` };
}
