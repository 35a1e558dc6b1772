import type { Files } from "../services/files/types";
import { MAX_FILE_BYTES, MAX_FILE_MB } from "./limits";
import { TransferError } from "./problems";

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError({ code: "notUtf8" });
  }
}

function refuseUnreadable(): never {
  throw new TransferError({ code: "unreadableFile" });
}

/** Null if the user cancels. A file past the limit is refused before it is read. */
export async function pickText(
  files: Pick<Files, "pick">,
): Promise<{ name: string; text: string } | null> {
  const file = await files.pick().catch(refuseUnreadable);
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) {
    throw new TransferError({ code: "tooLarge", limitMb: MAX_FILE_MB });
  }
  const text = decode(await file.bytes().catch(refuseUnreadable));
  if (!/\S/.test(text)) throw new TransferError({ code: "emptyFile" });
  return { name: file.name, text };
}
