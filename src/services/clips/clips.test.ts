import { createMemoryClipStorage } from "../../../dev/testing/memoryClipStorage";
import { createMemoryLogger } from "../../../dev/testing/memoryLogger";
import { createClips } from "./clips";

const CLIP_SIZES = Object.fromEntries(
  [..."abcdefghij"].map((name) => [`${name}.mp4`, 100]),
);
const STREAM = { uri: "https://clips.invalid/a.mp4", useCaching: true };

let hostedSizes, storage, clips;
beforeEach(() => {
  hostedSizes = { ...CLIP_SIZES };
  storage = createMemoryClipStorage(hostedSizes);
  jest.spyOn(storage, "download");
  clips = createClips({
    clipSizes: CLIP_SIZES,
    getUrl: (path) => `https://clips.invalid/${path}`,
    storage,
    logger: createMemoryLogger(),
  });
});

/** Completes a.mp4. Every later download stalls, and leaves a partial file when aborted. */
async function startStalledDownload() {
  storage.download.mockImplementation(async (_url, path, signal) => {
    if (path === "a.mp4") return void storage.fileSizes.set(path, 100);
    await new Promise((resolve) => signal.addEventListener("abort", resolve));
    storage.fileSizes.set(path, 40);
    throw new Error("Aborted");
  });
  void clips.downloadAll();
  await new Promise(setImmediate);
}

test("a clip streams with caching on a fresh install", async () => {
  expect(await clips.findSources("a.mp4")).toEqual([STREAM]);
});

test("a downloaded clip is tried before its stream", async () => {
  await clips.downloadAll();
  expect(await clips.findSources("a.mp4")).toEqual([
    { uri: "file:///a.mp4", useCaching: false },
    STREAM,
  ]);
});

test("a partial file is not played", async () => {
  storage.fileSizes.set("a.mp4", 40);
  expect(await clips.findSources("a.mp4")).toEqual([STREAM]);
});

test("a clip streams when storage cannot be read", async () => {
  storage.findFile = () => Promise.reject(new Error("Permission denied"));
  expect(await clips.findSources("a.mp4")).toEqual([STREAM]);
});

test("progress counts the complete files", async () => {
  await startStalledDownload();
  expect(clips.getDownloadState()).toEqual({
    status: "downloading",
    downloadedBytes: 100,
    totalBytes: 1000,
  });
});

test("a second call during a download requests nothing twice", async () => {
  await Promise.all([clips.downloadAll(), clips.downloadAll()]);
  expect(storage.download).toHaveBeenCalledTimes(10);
});

test("a cancelled download keeps its complete files and requests no more", async () => {
  await startStalledDownload();
  storage.download.mockClear();
  clips.cancelDownload();
  await clips.refreshDownloadState();
  expect(storage.download).not.toHaveBeenCalled();
  expect(clips.getDownloadState()).toMatchObject({
    status: "idle",
    downloadedBytes: 100,
  });
});

test("a resumed download requests only purged and partial files", async () => {
  await clips.downloadAll();
  storage.fileSizes.delete("b.mp4");
  storage.fileSizes.set("c.mp4", 40);
  storage.download.mockClear();
  await clips.downloadAll();
  expect(storage.download.mock.calls.map(([, path]) => path)).toEqual([
    "b.mp4",
    "c.mp4",
  ]);
  expect(clips.getDownloadState()).toMatchObject({
    status: "idle",
    downloadedBytes: 1000,
  });
});

test.each([
  ["is missing from the host", undefined],
  ["arrives with another size", 60],
])("the download fails when a clip %s", async (_description, hostedSize) => {
  hostedSizes["j.mp4"] = hostedSize;
  await clips.downloadAll();
  expect(clips.getDownloadState()).toMatchObject({
    status: "failed",
    downloadedBytes: 900,
  });
});

test("a refresh notices a purged file", async () => {
  await clips.downloadAll();
  storage.fileSizes.delete("a.mp4");
  await clips.refreshDownloadState();
  expect(clips.getDownloadState().downloadedBytes).toBe(900);
});

test("removing during a download leaves no file", async () => {
  await startStalledDownload();
  await clips.removeDownloads();
  expect(storage.fileSizes.size).toBe(0);
  expect(clips.getDownloadState()).toMatchObject({
    status: "idle",
    downloadedBytes: 0,
  });
});
