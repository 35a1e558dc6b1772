import type { OutgoingFile } from "../../services/files/types";
import { sumBy } from "../../utils/collections";
import { MAX_FILE_BYTES, MAX_UNZIPPED_BYTES } from "../limits";
import { TransferError } from "../errors";
import { ignoreProgress, type OnProgress } from "../../utils/progress";
import { readOpening, sliceBytes } from "../text";
import {
  parseDocument,
  serializeDocument,
  type BackupDocument,
} from "./document";
import { looksLikeBackup } from "./format";
import { createJsonSplitter } from "./splitJson";
import { isZip, unzipBackup, zipBackup } from "./zip";

interface SizeLimits {
  maxFileBytes?: number;
  maxUnzippedBytes?: number;
}

function countBytes(chunks: readonly Uint8Array[]): number {
  return sumBy(chunks, ({ length }) => length);
}

/**
 * Returns `document` as a file of a size that Restore accepts, zipped if it
 * exceeds `maxFileBytes`. Throws a `TransferError` if there is no such file.
 */
export async function encodeBackupFile(
  document: BackupDocument,
  onProgress: OnProgress,
  {
    maxFileBytes = MAX_FILE_BYTES,
    maxUnzippedBytes = MAX_UNZIPPED_BYTES,
  }: SizeLimits = {},
): Promise<Omit<OutgoingFile, "name">> {
  const json = serializeDocument(document);
  if (countBytes(json) <= maxFileBytes) return { type: "json", chunks: json };
  if (countBytes(json) <= maxUnzippedBytes) {
    const zip = await zipBackup(json, onProgress);
    if (countBytes(zip) <= maxFileBytes) return { type: "zip", chunks: zip };
  }
  throw new TransferError({ code: "tooMuchData" });
}

/** Reads a plain or zipped backup, or throws a `TransferError`. */
export async function decodeBackupFile(
  file: Uint8Array,
  onProgress: OnProgress = ignoreProgress,
): Promise<BackupDocument> {
  if (!isZip(file) && !looksLikeBackup(readOpening(file)))
    throw new TransferError({ code: "notBackup" });
  const chunks = isZip(file) ? unzipBackup(file) : sliceBytes(file);
  const splitter = createJsonSplitter();
  for (const { bytes, share } of chunks) {
    splitter.push(bytes);
    await onProgress(share);
  }
  return parseDocument(splitter.finish());
}
