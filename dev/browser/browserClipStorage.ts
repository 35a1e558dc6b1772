import type { ClipFile, ClipStorage } from "../../src/services/clips/types";

const CACHE_NAME = "clips";

/** Keeps downloaded clips in Cache Storage, which survives a reload as a phone's files do. */
export function createBrowserClipStorage(): ClipStorage {
  const openFiles = new Map<string, ClipFile>();

  function closeFile(path: string): void {
    const file = openFiles.get(path);
    if (file) URL.revokeObjectURL(file.uri);
    openFiles.delete(path);
  }

  return {
    async findFile(path) {
      const response = await caches.match(path, { cacheName: CACHE_NAME });
      if (!response) return null;
      let file = openFiles.get(path);
      if (!file) {
        const blob = await response.blob();
        file = { uri: URL.createObjectURL(blob), size: blob.size };
        openFiles.set(path, file);
      }
      return file;
    },
    async download(url, path, signal) {
      const response = await fetch(url, { signal });
      if (!response.ok)
        throw new Error(`Response has status ${response.status}`);
      const cache = await caches.open(CACHE_NAME);
      await cache.put(path, response);
      closeFile(path);
    },
    async removeAll() {
      for (const path of openFiles.keys()) closeFile(path);
      await caches.delete(CACHE_NAME);
    },
  };
}
