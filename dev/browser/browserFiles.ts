import { getDocumentAsync } from "expo-document-picker";
import { FILE_TYPES, type Files } from "../../src/services/files/types";
import { download } from "./download";

/** A browser has no share sheet for files, so it downloads them. */
export const browserFiles: Files = {
  async pick() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      bytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
  async share({ name, type, chunks }) {
    const blob = new Blob(
      chunks.map((chunk) => chunk.slice()),
      { type: FILE_TYPES[type].mimeType },
    );
    download(URL.createObjectURL(blob), name);
  },
};
