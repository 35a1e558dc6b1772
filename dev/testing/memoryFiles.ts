import type {
  Files,
  OutgoingFile,
  PickedFile,
} from "../../src/services/files/types";

export interface MemoryFiles extends Files {
  /** What the user picks next. With nothing offered, they cancel. */
  offer(name: string, content: string | Uint8Array): void;
  shared: OutgoingFile[];
}

export function createMemoryFiles(): MemoryFiles {
  const offered: PickedFile[] = [];
  const shared: OutgoingFile[] = [];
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
    share: async (file) => void shared.push(file),
  };
}
