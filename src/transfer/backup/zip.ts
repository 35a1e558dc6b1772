import { Inflate, Zip, ZipDeflate, ZipPassThrough } from "fflate";
import { MAX_UNZIPPED_BYTES, MAX_UNZIPPED_MB } from "../limits";
import { TransferError } from "../errors";
import type { OnProgress } from "../../utils/progress";
import { sliceBytes, type ByteChunk } from "../text";
import { BACKUP_FORMAT } from "./format";

const ENTRY_NAME = `${BACKUP_FORMAT}.json`;
/** Fixed, because fflate throws if the clock is outside 1980–2099. */
const ENTRY_TIME = Date.UTC(2000, 0);
/** Deflate expands up to a thousandfold, so this inflates to at most 8 MB. */
const INFLATE_CHUNK_BYTES = 8 * 1024;

const LOCAL_HEADER_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
const END_RECORD_SIGNATURE = 0x06054b50;
const END_RECORD_BYTES = 22;
const METHOD_STORED = 0;

interface ZipEntry {
  data: Uint8Array;
  method: number;
  crc: number;
  size: number;
}

export function isZip(bytes: Uint8Array): boolean {
  return LOCAL_HEADER_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

export async function zipBackup(
  chunks: readonly Uint8Array[],
  onProgress: OnProgress,
): Promise<Uint8Array[]> {
  const zipped: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    zipped.push(bytes);
  });
  const entry = new ZipDeflate(ENTRY_NAME, { level: 1 });
  entry.mtime = ENTRY_TIME;
  zip.add(entry);
  for (const [index, chunk] of chunks.entries()) {
    entry.push(chunk, index === chunks.length - 1);
    await onProgress((index + 1) / chunks.length);
  }
  zip.end();
  return zipped;
}

/**
 * Reads the central directory, because fflate neither checks nor reports an
 * entry's CRC. The offsets are those of PKWARE's APPNOTE, section 4.3.
 */
function findEntry(zip: Uint8Array): ZipEntry | undefined {
  const view = new DataView(zip.buffer, zip.byteOffset, zip.length);
  const read16 = (offset: number): number => view.getUint16(offset, true);
  const read32 = (offset: number): number => view.getUint32(offset, true);

  let endRecord = zip.length - END_RECORD_BYTES;
  while (read32(endRecord) !== END_RECORD_SIGNATURE) endRecord--;
  let record = read32(endRecord + 16);
  for (let index = 0; index < read16(endRecord + 10); index++) {
    const nameEnd = record + 46 + read16(record + 28);
    const name = new TextDecoder().decode(zip.subarray(record + 46, nameEnd));
    if (name === ENTRY_NAME) {
      const header = read32(record + 42);
      const start = header + 30 + read16(header + 26) + read16(header + 28);
      return {
        data: zip.subarray(start, start + read32(record + 20)),
        method: read16(record + 10),
        crc: read32(record + 16),
        size: read32(record + 24),
      };
    }
    record = nameEnd + read16(record + 30) + read16(record + 32);
  }
  return undefined;
}

function* inflateEntry({ data, method }: ZipEntry): Generator<ByteChunk> {
  const inflated: Uint8Array[] = [];
  const inflater = new Inflate((bytes) => inflated.push(bytes));
  for (const { bytes, share } of sliceBytes(data, INFLATE_CHUNK_BYTES)) {
    if (method === METHOD_STORED) inflated.push(bytes);
    else inflater.push(bytes, share === 1);
    for (const output of inflated.splice(0)) yield { bytes: output, share };
  }
}

/** Yields the JSON in a zipped backup. It throws after the last chunk if the CRC does not match. */
export function* unzipBackup(zip: Uint8Array): Generator<ByteChunk> {
  try {
    const entry = findEntry(zip);
    if (!entry) throw new TransferError({ code: "notBackup" });
    if (entry.size > MAX_UNZIPPED_BYTES)
      throw new TransferError({ code: "tooLarge", limitMb: MAX_UNZIPPED_MB });

    // This stream computes the CRC and size of what passes through it.
    const actual = new ZipPassThrough(ENTRY_NAME);
    actual.ondata = () => undefined;
    for (const chunk of inflateEntry(entry)) {
      actual.push(chunk.bytes);
      if (actual.size > entry.size) break;
      yield chunk;
    }
    actual.push(new Uint8Array(), true);
    if (actual.size !== entry.size || actual.crc >>> 0 !== entry.crc)
      throw new TransferError({ code: "corruptZip" });
  } catch (cause) {
    if (cause instanceof TransferError) throw cause;
    throw new TransferError({ code: "unreadableBackup" }, { cause });
  }
}
