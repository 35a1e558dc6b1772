import {
  createSharing,
  TEXT_SHEET_TIMEOUT_MS,
  type SharingLibraries,
} from "./sharing";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createTextSharing(share: SharingLibraries["textSheet"]["share"]) {
  return createSharing({
    textSheet: { share },
    fileSheet: { shareAsync: jest.fn() },
    viewShot: { captureRef: jest.fn() },
    moveToCache: jest.fn(),
  });
}

test("shareText resolves when the user dismisses the share sheet", async () => {
  const sharing = createTextSharing(async () => ({
    action: "dismissedAction",
  }));
  await expect(sharing.shareText("Floor Press")).resolves.toBeUndefined();
});

test("shareText rejects when the share sheet fails", async () => {
  const error = new Error("The share sheet failed to open.");
  const sharing = createTextSharing(() => Promise.reject(error));
  await expect(sharing.shareText("Floor Press")).rejects.toBe(error);
});

test("shareText resolves when the share sheet never reports a result", async () => {
  const sharing = createTextSharing(() => new Promise(() => {}));
  const share = sharing.shareText("Floor Press");
  jest.advanceTimersByTime(TEXT_SHEET_TIMEOUT_MS);
  await expect(share).resolves.toBeUndefined();
});
