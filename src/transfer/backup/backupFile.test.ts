import { readFileSync } from "node:fs";
import { zipSync } from "fflate";
import { MAX_UNZIPPED_BYTES } from "../limits";
import { decodeBackupFile, encodeBackupFile } from "./backupFile";

// The fixture has multi-byte characters, so it has more bytes than characters.
const BACKUP_BYTES = readFileSync("dev/fixtures/releases/1.0.0/backup.json");
const BACKUP_JSON = BACKUP_BYTES.toString();

function encodeOversizedBackup() {
  return encodeBackupFile(BACKUP_JSON, {
    maxFileBytes: BACKUP_BYTES.length - 1,
  });
}

afterEach(() => jest.useRealTimers());

describe("encodeBackupFile", () => {
  test("leaves JSON of exactly maxFileBytes unzipped", () => {
    expect(
      encodeBackupFile(BACKUP_JSON, { maxFileBytes: BACKUP_BYTES.length }),
    ).toEqual({ type: "json", content: BACKUP_JSON });
  });

  test("zips JSON that is one byte over maxFileBytes", () => {
    expect(encodeOversizedBackup().type).toBe("zip");
  });

  test("zips with the clock outside the zip format's date range", () => {
    jest.useFakeTimers({ now: 0 });
    expect(encodeOversizedBackup().type).toBe("zip");
  });

  test("refuses JSON whose zip exceeds maxFileBytes", () => {
    expect(() => encodeBackupFile(BACKUP_JSON, { maxFileBytes: 100 })).toThrow(
      "tooMuchData",
    );
  });

  test("refuses JSON over maxUnzippedBytes", () => {
    const limit = BACKUP_BYTES.length - 1;
    expect(() =>
      encodeBackupFile(BACKUP_JSON, {
        maxFileBytes: limit,
        maxUnzippedBytes: limit,
      }),
    ).toThrow("tooMuchData");
  });
});

describe("decodeBackupFile", () => {
  test("reads the same backup from a zip as from its JSON", () => {
    expect(decodeBackupFile(encodeOversizedBackup().content)).toEqual(
      decodeBackupFile(BACKUP_BYTES),
    );
  });

  test("refuses a truncated zip", () => {
    const zip = encodeOversizedBackup().content.slice(0, -200);
    expect(() => decodeBackupFile(zip)).toThrow("unreadableBackup");
  });

  test("refuses a zip that holds no backup", () => {
    const zip = zipSync({ "workbook.xml": Buffer.from("<workbook/>") });
    expect(() => decodeBackupFile(zip)).toThrow("notBackup");
  });

  test("refuses a zip entry whose declared size exceeds MAX_UNZIPPED_BYTES", () => {
    const zip = Buffer.from(
      zipSync({ "detent-backup.json": BACKUP_BYTES }, { level: 0 }),
    );
    // The uncompressed size is at byte 24 of the central directory record.
    const sizeOffset = zip.lastIndexOf("PK\x01\x02") + 24;
    zip.writeUInt32LE(MAX_UNZIPPED_BYTES + 1, sizeOffset);
    expect(() => decodeBackupFile(zip)).toThrow("tooLarge");
  });
});
