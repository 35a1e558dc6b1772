import { TransferError } from "./errors";

const CHUNK_BYTES = 128 * 1024;
const OPENING_LENGTH = 20_000;

export interface ByteChunk {
  bytes: Uint8Array;
  /** The share of the file up to the end of this chunk. */
  share: number;
}

export function* sliceBytes(
  bytes: Uint8Array,
  chunkBytes = CHUNK_BYTES,
): Generator<ByteChunk> {
  for (let start = 0; start < bytes.length; start += chunkBytes) {
    const end = Math.min(start + chunkBytes, bytes.length);
    yield { bytes: bytes.subarray(start, end), share: end / bytes.length };
  }
}

function createDecoder(): (bytes: Uint8Array, isLast: boolean) => string {
  const decoder = new TextDecoder("utf-8", { fatal: true });
  return (bytes, isLast) => {
    try {
      return decoder.decode(bytes, { stream: !isLast });
    } catch (cause) {
      throw new TransferError({ code: "notUtf8" }, { cause });
    }
  };
}

export function decodeText(bytes: Uint8Array): string {
  return createDecoder()(bytes, true);
}

/** Yields the text of `file` with LF line ends and no byte-order marks, which joined files repeat. */
export function* decodeChunks(
  file: Uint8Array,
): Generator<{ text: string; share: number }> {
  const decode = createDecoder();
  let followsCarriageReturn = false;
  for (const { bytes, share } of sliceBytes(file)) {
    let text = decode(bytes, share === 1);
    if (followsCarriageReturn) text = text.replace(/^\n/, "");
    followsCarriageReturn = text.endsWith("\r");
    yield {
      text: text.replace(/\r\n?/g, "\n").replaceAll("\uFEFF", ""),
      share,
    };
  }
}

/** Returns enough of the start of `file` to identify its format. Throws if that is blank. */
export function readOpening(file: Uint8Array): string {
  const [firstChunk] = decodeChunks(file);
  if (!firstChunk?.text.trim()) throw new TransferError({ code: "emptyFile" });
  return firstChunk.text.slice(0, OPENING_LENGTH);
}
