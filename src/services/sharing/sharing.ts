import type * as ExpoSharing from "expo-sharing";
import type { Share } from "react-native";
import type * as ViewShot from "react-native-view-shot";
import type { Sharing } from "./types";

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
      await textSheet.share({ message: text });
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
