import type * as FileSystem from "expo-file-system";
import type { ClipStorage } from "./types";

/** Stores clips in the cache directory, so that they stay out of the device's backup. */
export function createFileClipStorage({
  Directory,
  File,
  Paths,
}: Pick<typeof FileSystem, "Directory" | "File" | "Paths">): ClipStorage {
  const directory = new Directory(Paths.cache, "clips");
  return {
    async findFile(path) {
      if (!directory.exists) return null;
      const file = new File(directory, path);
      return file.exists ? { uri: file.uri, size: file.size } : null;
    },
    async download(url, path, signal) {
      const file = new File(directory, path);
      file.parentDirectory.create({ intermediates: true, idempotent: true });
      await File.downloadFileAsync(url, file, { idempotent: true, signal });
    },
    async removeAll() {
      if (directory.exists) directory.delete();
    },
  };
}
