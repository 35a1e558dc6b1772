import { sumBy } from "../../utils/collections";
import { createEmitter } from "../../utils/emitter";
import { createQueue } from "../../utils/queue";
import type { Logger } from "../logger/types";
import type { ClipFile, Clips, ClipStorage, DownloadState } from "./types";

/** Clips are small, so a single connection would mostly wait for round trips. */
const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface ClipsOptions {
  /** Each clip's size in bytes, by path. */
  clipSizes: Readonly<Record<string, number>>;
  getUrl(path: string): string;
  storage: ClipStorage;
  logger: Logger;
}

export function createClips({
  clipSizes,
  getUrl,
  storage,
  logger,
}: ClipsOptions): Clips {
  const paths = Object.keys(clipSizes);
  const totalBytes = sumBy(paths, getSize);
  const changes = createEmitter<void>();
  const runExclusive = createQueue();
  let state: DownloadState = { status: "idle", downloadedBytes: 0, totalBytes };
  let activeDownload: AbortController | undefined;

  function getSize(path: string): number {
    return clipSizes[path] ?? 0;
  }

  function updateState(change: Partial<DownloadState>): void {
    state = { ...state, ...change };
    changes.emit();
  }

  /** A file of another size is partial, or belongs to an earlier release. */
  async function findCompleteFile(path: string): Promise<ClipFile | null> {
    const file = await storage
      .findFile(path)
      .catch((error) => logger.logError("clips.find", error));
    return file && file.size === getSize(path) ? file : null;
  }

  /** Updates `downloadedBytes`, and returns the paths that have no complete file. */
  async function scanStorage(): Promise<string[]> {
    const files = await Promise.all(paths.map(findCompleteFile));
    const missingPaths = paths.filter((_path, index) => !files[index]);
    updateState({ downloadedBytes: totalBytes - sumBy(missingPaths, getSize) });
    return missingPaths;
  }

  async function downloadClip(
    path: string,
    signal: AbortSignal,
  ): Promise<void> {
    await storage.download(getUrl(path), path, signal);
    if (!(await findCompleteFile(path)))
      throw new Error(`A download's size is not ${getSize(path)} bytes.`);
    updateState({ downloadedBytes: state.downloadedBytes + getSize(path) });
  }

  /** Takes paths from the shared `pendingPaths`. A failure aborts the other workers. */
  async function runWorker(
    pendingPaths: string[],
    controller: AbortController,
  ): Promise<void> {
    const { signal } = controller;
    try {
      while (!signal.aborted) {
        const path = pendingPaths.shift();
        if (!path) return;
        await downloadClip(path, signal);
      }
    } catch (error) {
      if (signal.aborted) return;
      controller.abort();
      logger.logError("clips.download", error);
      updateState({ status: "failed" });
    }
  }

  function cancelDownload(): void {
    activeDownload?.abort();
    updateState({ status: "idle" });
  }

  return {
    async findSources(path) {
      const file = await findCompleteFile(path);
      const stream = { uri: getUrl(path), useCaching: true };
      return file ? [{ uri: file.uri, useCaching: false }, stream] : [stream];
    },
    getDownloadState: () => state,
    onDownloadChange: changes.subscribe,
    async refreshDownloadState() {
      if (state.status !== "downloading") await runExclusive(scanStorage);
    },
    async downloadAll() {
      if (state.status === "downloading") return;
      const controller = new AbortController();
      activeDownload = controller;
      updateState({ status: "downloading" });
      await runExclusive(async () => {
        const pendingPaths = await scanStorage();
        await Promise.all(
          Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, () =>
            runWorker(pendingPaths, controller),
          ),
        );
      });
      if (!controller.signal.aborted) updateState({ status: "idle" });
    },
    cancelDownload,
    async removeDownloads() {
      cancelDownload();
      await runExclusive(() => storage.removeAll().finally(scanStorage));
    },
  };
}
