import type { PickedFile } from "../services/files/types";
import { TransferError } from "./problems";

const LIMIT_MB = 50;
export const MAX_FILE_BYTES = LIMIT_MB * 1_000_000;

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new TransferError({ code: "notUtf8" });
  }
}

/** A file past the limit is refused by its size, before any of it is read. */
export async function readText(file: PickedFile): Promise<string> {
  if (file.size > MAX_FILE_BYTES) {
    throw new TransferError({ code: "tooLarge", limitMb: LIMIT_MB });
  }
  const text = decode(await file.bytes());
  if (!/\S/.test(text)) throw new TransferError({ code: "emptyFile" });
  return text;
}
