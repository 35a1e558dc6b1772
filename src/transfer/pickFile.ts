import type { Files } from "../services/files/types";
import { MAX_FILE_BYTES, MAX_FILE_MB } from "./limits";
import { TransferError } from "./errors";

function refuseUnreadable(cause: unknown): never {
  throw new TransferError({ code: "unreadableFile" }, { cause });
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
