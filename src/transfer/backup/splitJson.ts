import { MAX_HISTORY_BYTES } from "../limits";
import { TransferError } from "../errors";

const BATCH_BYTES = 256 * 1024;

// No backup comes near these. They bound what one call of JSON.parse can allocate.
const MAX_ENVELOPE_BYTES = 1_000_000;
const MAX_BATCH_BYTES = MAX_HISTORY_BYTES;
const MAX_COLUMN_COUNT = 200;
const MAX_ROW_COUNT = 4_000_000;

/** The depth inside `{"tables": {"sets": {"rows": [`. */
const ROWS_DEPTH = 4;

const QUOTE = 0x22;
const COMMA = 0x2c;
const OPEN_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const CLOSE_BRACKET = 0x5d;
const OPEN_BRACE = 0x7b;
const CLOSE_BRACE = 0x7d;

export interface SplitJson {
  /** The JSON with each batch of rows replaced by its index in `batches`. */
  envelope: Uint8Array;
  /** Each is the JSON of some rows, separated by commas. */
  batches: Uint8Array[];
}

export interface JsonSplitter {
  push(chunk: Uint8Array): void;
  finish(): SplitJson;
}

function createRefusal(): TransferError {
  return new TransferError({ code: "unreadableBackup" });
}

class ByteCollector {
  length = 0;
  private pieces: Uint8Array[] = [];
  private readonly maxLength: number;

  constructor(maxLength: number) {
    this.maxLength = maxLength;
  }

  append(piece: Uint8Array): void {
    this.pieces.push(piece);
    this.length += piece.length;
    if (this.length > this.maxLength) throw createRefusal();
  }

  /** Returns the collected bytes, and starts over. */
  takeBytes(): Uint8Array {
    const bytes = new Uint8Array(this.length);
    let offset = 0;
    for (const piece of this.pieces.splice(0)) {
      bytes.set(piece, offset);
      offset += piece.length;
    }
    this.length = 0;
    return bytes;
  }
}

/**
 * Cuts a backup's UTF-8 into parts that JSON.parse can take one at a time. It
 * tracks only strings and nesting, and leaves all other syntax to JSON.parse.
 */
export function createJsonSplitter(): JsonSplitter {
  const envelope = new ByteCollector(MAX_ENVELOPE_BYTES);
  const batch = new ByteCollector(MAX_BATCH_BYTES);
  const batches: Uint8Array[] = [];
  let collector = envelope;
  let depth = 0;
  let isInString = false;
  let rowCount = 0;
  let columnCount = 0;
  /** 1 if the previous chunk ended in a backslash, and otherwise 0. */
  let firstIndex = 0;

  function push(chunk: Uint8Array): void {
    let collectedLength = 0;
    function collectUpTo(end: number): void {
      collector.append(chunk.subarray(collectedLength, end));
      collectedLength = end;
    }
    function endBatchAt(end: number): void {
      collectUpTo(end);
      envelope.append(new TextEncoder().encode(` ${batches.length} `));
      batches.push(batch.takeBytes());
      collector = envelope;
    }

    let index = firstIndex;
    for (; index < chunk.length; index++) {
      const byte = chunk[index];
      if (byte === QUOTE) {
        isInString = !isInString;
      } else if (isInString) {
        if (byte === BACKSLASH) index++;
      } else if (byte === COMMA && depth > ROWS_DEPTH) {
        if (++columnCount > MAX_COLUMN_COUNT) throw createRefusal();
      } else if (byte === COMMA && collector === batch) {
        if (++rowCount > MAX_ROW_COUNT) throw createRefusal();
        if (batch.length + index - collectedLength >= BATCH_BYTES)
          endBatchAt(index);
      } else if (byte === OPEN_BRACKET && depth === ROWS_DEPTH) {
        if (collector === envelope) collectUpTo(index);
        collector = batch;
        columnCount = 0;
        depth++;
      } else if (byte === OPEN_BRACKET || byte === OPEN_BRACE) {
        // A row is an array of scalars.
        if (++depth > ROWS_DEPTH) {
          throw new TransferError({ code: "damagedBackup", location: "rows" });
        }
      } else if (byte === CLOSE_BRACKET || byte === CLOSE_BRACE) {
        if (--depth < ROWS_DEPTH && collector === batch) endBatchAt(index);
      }
    }
    firstIndex = index - chunk.length;
    collectUpTo(chunk.length);
  }

  return { push, finish: () => ({ envelope: envelope.takeBytes(), batches }) };
}
