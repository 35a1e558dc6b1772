import type * as ExpoSharing from "expo-sharing";
import type { Share } from "react-native";
import type * as ViewShot from "react-native-view-shot";
import { delay } from "../../utils/delay";
import type { Sharing } from "./types";

/**
 * On iOS, `Share.share` does not settle if the user picks an app and cancels
 * there, which would leave the caller's control disabled.
 */
export const TEXT_SHEET_TIMEOUT_MS = 2000;

export interface SharingLibraries {
  textSheet: Pick<typeof Share, "share">;
  fileSheet: Pick<typeof ExpoSharing, "shareAsync">;
  viewShot: Pick<typeof ViewShot, "captureRef">;
  /** Moves a file into the app's cache, and returns its new address. */
  moveToCache(uri: string, name: string): Promise<string>;
}

export function createSharing({
  textSheet,
  fileSheet,
  viewShot,
  moveToCache,
}: SharingLibraries): Sharing {
  return {
    async shareText(text) {
      await Promise.race([
        textSheet.share({ message: text }),
        delay(TEXT_SHEET_TIMEOUT_MS),
      ]);
    },
    async shareImage(view) {
      // The receiving app may read the file after the sheet has closed, so it
      // stays, in the one directory that "Delete all my data" empties.
      const capture = await viewShot.captureRef(view, { format: "png" });
      const uri = await moveToCache(capture, "detent-record.png");
      await fileSheet.shareAsync(uri, {
        mimeType: "image/png",
        UTI: "public.png",
      });
    },
  };
}
