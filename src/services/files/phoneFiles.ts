import type * as DocumentPicker from "expo-document-picker";
import type * as FileSystem from "expo-file-system";
import type * as ExpoSharing from "expo-sharing";
import { FILE_TYPES, type Files } from "./types";

/** Exports and picked copies lie in the cache, which the wipe clears. */
export function createPhoneFiles(
  picker: Pick<typeof DocumentPicker, "getDocumentAsync">,
  { File, Paths }: Pick<typeof FileSystem, "File" | "Paths">,
  sharing: Pick<typeof ExpoSharing, "shareAsync">,
): Files {
  return {
    async pick() {
      // Any type: Android's providers label a CSV in half a dozen ways.
      const { assets } = await picker.getDocumentAsync({ type: "*/*" });
      const asset = assets?.[0];
      if (!asset) return null;
      // The provider may not know the size, but the picker's copy has one.
      const copy = new File(asset.uri);
      return { name: asset.name, size: copy.size, bytes: () => copy.bytes() };
    },
    async share({ name, type, chunks }) {
      const file = new File(Paths.cache, name);
      file.create({ overwrite: true });
      for (const chunk of chunks) file.write(chunk, { append: true });
      // It isn't deleted here: on Android the receiver may read it later.
      await sharing.shareAsync(file.uri, FILE_TYPES[type]);
    },
  };
}
