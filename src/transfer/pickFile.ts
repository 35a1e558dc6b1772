import type { Files } from "../services/files/types";
import { MAX_FILE_BYTES, MAX_FILE_MB } from "./limits";
import { TransferError } from "./problems";

function decodeUtf8(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError({ code: "notUtf8" });
  }
}

/** Throws a `TransferError` if `bytes` is not UTF-8 or holds only whitespace. */
export function decodeText(bytes: Uint8Array): string {
  const text = decodeUtf8(bytes);
  if (!/\S/.test(text)) throw new TransferError({ code: "emptyFile" });
  return text;
}

function refuseUnreadable(): never {
  throw new TransferError({ code: "unreadableFile" });
}

/** Resolves to null if the user cancels. A file over `MAX_FILE_BYTES` is refused unread. */
export async function pickFile(
  files: Pick<Files, "pick">,
): Promise<{ name: string; bytes: Uint8Array } | null> {
  const file = await files.pick().catch(refuseUnreadable);
  if (!file) return null;
  if (file.size > MAX_FILE_BYTES) {
    throw new TransferError({ code: "tooLarge", limitMb: MAX_FILE_MB });
  }
  return { name: file.name, bytes: await file.bytes().catch(refuseUnreadable) };
}
