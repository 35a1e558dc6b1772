import type { ClipStorage } from "../../src/services/clips/types";

export interface MemoryClipStorage extends ClipStorage {
  /** The stored files' sizes, by path. */
  fileSizes: Map<string, number>;
}

/** `hostedSizes` holds the size that the host serves for each path. */
export function createMemoryClipStorage(
  hostedSizes: Readonly<Record<string, number>>,
): MemoryClipStorage {
  const fileSizes = new Map<string, number>();
  return {
    fileSizes,
    async findFile(path) {
      const size = fileSizes.get(path);
      return size === undefined ? null : { uri: `file:///${path}`, size };
    },
    async download(_url, path) {
      const size = hostedSizes[path];
      if (size === undefined) throw new Error("Response has status 404");
      fileSizes.set(path, size);
    },
    removeAll: async () => fileSizes.clear(),
  };
}
