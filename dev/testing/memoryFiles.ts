import type {
  Files,
  OutgoingFile,
  PickedFile,
} from "../../src/services/files/types";

interface SharedFile extends Omit<OutgoingFile, "chunks"> {
  /** Text, unless the file is a zip. */
  content: string | Uint8Array;
}

export interface MemoryFiles extends Files {
  /** What the user picks next. With nothing offered, they cancel. */
  offer(name: string, content: string | Uint8Array): void;
  shared: SharedFile[];
}

export function createMemoryFiles(): MemoryFiles {
  const offered: PickedFile[] = [];
  const shared: SharedFile[] = [];
  return {
    shared,
    offer(name, content) {
      const bytes =
        typeof content === "string"
          ? new TextEncoder().encode(content)
          : content;
      offered.push({ name, size: bytes.length, bytes: async () => bytes });
    },
    pick: async () => offered.shift() ?? null,
    async share({ name, type, chunks }) {
      const bytes = Buffer.concat(chunks);
      shared.push({
        name,
        type,
        content: type === "zip" ? bytes : bytes.toString(),
      });
    },
  };
}
