import { unzipSync, zipSync, type UnzipFileInfo } from "fflate";
import type { OutgoingFile } from "../../services/files/types";
import { MAX_FILE_BYTES, MAX_UNZIPPED_BYTES, MAX_UNZIPPED_MB } from "../limits";
import { decodeText } from "../pickFile";
import { TransferError } from "../problems";
import { BACKUP_FORMAT } from "./format";
import { parseBackup, type Backup } from "./parseBackup";

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const ZIP_ENTRY_NAME = `${BACKUP_FORMAT}.json`;
/** `mtime` is fixed because `zipSync` throws if the clock is outside 1980–2099. */
const ZIP_OPTIONS = { level: 1, mtime: Date.UTC(2000, 0) } as const;

interface SizeLimits {
  maxFileBytes?: number;
  maxUnzippedBytes?: number;
}

function assertRestorable(json: string): void {
  try {
    parseBackup(json);
  } catch (error) {
    if (error instanceof TransferError && "location" in error.problem) {
      throw new TransferError({ ...error.problem, code: "damagedData" });
    }
    throw error;
  }
}

/**
 * Returns `json` as a file that Restore accepts, zipped if it exceeds
 * `maxFileBytes`. Throws a `TransferError` if there is no such file.
 */
export function encodeBackupFile(
  json: string,
  {
    maxFileBytes = MAX_FILE_BYTES,
    maxUnzippedBytes = MAX_UNZIPPED_BYTES,
  }: SizeLimits = {},
): Omit<OutgoingFile, "name"> {
  assertRestorable(json);
  const bytes = new TextEncoder().encode(json);
  if (bytes.length <= maxFileBytes) return { type: "json", content: json };
  if (bytes.length <= maxUnzippedBytes) {
    const zip = zipSync({ [ZIP_ENTRY_NAME]: bytes }, ZIP_OPTIONS);
    if (zip.length <= maxFileBytes) return { type: "zip", content: zip };
  }
  throw new TransferError({ code: "tooMuchData" });
}

/** Runs before an entry is inflated, so an oversized one allocates no memory. */
function filterZipEntry({ name, originalSize }: UnzipFileInfo): boolean {
  if (name !== ZIP_ENTRY_NAME) return false;
  if (originalSize > MAX_UNZIPPED_BYTES) {
    throw new TransferError({ code: "tooLarge", limitMb: MAX_UNZIPPED_MB });
  }
  return true;
}

function unzipBackup(zip: Uint8Array): Uint8Array {
  let bytes: Uint8Array | undefined;
  try {
    bytes = unzipSync(zip, { filter: filterZipEntry })[ZIP_ENTRY_NAME];
  } catch (error) {
    if (error instanceof TransferError) throw error;
    throw new TransferError({ code: "unreadableBackup" });
  }
  if (!bytes) throw new TransferError({ code: "notBackup" });
  return bytes;
}

/** Reads a plain or zipped backup, or throws a `TransferError`. */
export function decodeBackupFile(bytes: Uint8Array): Backup {
  const isZip = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  return parseBackup(decodeText(isZip ? unzipBackup(bytes) : bytes));
}
