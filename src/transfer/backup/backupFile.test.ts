import { unzipSync, zipSync } from "fflate";
import { launchTestApp } from "../../../dev/testing";
import { saveExerciseNote } from "../../store/profile/thunks";
import { MAX_UNZIPPED_BYTES } from "../limits";
import { ignoreProgress } from "../../utils/progress";
import { decodeBackupFile, encodeBackupFile } from "./backupFile";
import { createBackup } from "./createBackup";
import { parseDocument, serializeDocument } from "./document";
import { createJsonSplitter } from "./splitJson";

let document, backupBytes;
beforeAll(async () => {
  const { dispatch, services } = await launchTestApp();
  // Multi-byte characters give the backup more bytes than characters.
  await dispatch(saveExerciseNote("squat", 'Überzug "],[{\\'));
  document = await createBackup(services.sql, services.now());
  backupBytes = Buffer.concat(serializeDocument(document));
});

const encodeBackup = (limits) =>
  encodeBackupFile(document, ignoreProgress, limits);
const encodeOversizedBackup = () =>
  encodeBackup({ maxFileBytes: backupBytes.length - 1 });
const createZip = async () =>
  Buffer.concat((await encodeOversizedBackup()).chunks);
const toJson = (decoded) =>
  JSON.parse(Buffer.concat(serializeDocument(decoded)));

afterEach(() => jest.useRealTimers());

describe("encodeBackupFile", () => {
  test("leaves JSON of exactly maxFileBytes unzipped", async () => {
    const { type, chunks } = await encodeBackup({
      maxFileBytes: backupBytes.length,
    });
    expect([type, Buffer.concat(chunks)]).toEqual(["json", backupBytes]);
  });

  test("zips JSON that is one byte over maxFileBytes", async () => {
    const entries = unzipSync(await createZip());
    expect(Buffer.from(entries["detent-backup.json"])).toEqual(backupBytes);
  });

  test("zips with the clock outside the zip format's date range", async () => {
    jest.useFakeTimers({ now: 0 });
    expect((await encodeOversizedBackup()).type).toBe("zip");
  });

  test("refuses JSON whose zip exceeds maxFileBytes", async () => {
    await expect(encodeBackup({ maxFileBytes: 100 })).rejects.toThrow(
      "tooMuchData",
    );
  });

  test("refuses JSON over maxUnzippedBytes", async () => {
    const limit = backupBytes.length - 1;
    await expect(
      encodeBackup({ maxFileBytes: limit, maxUnzippedBytes: limit }),
    ).rejects.toThrow("tooMuchData");
  });
});

describe("decodeBackupFile", () => {
  test.each([
    ["its zip", createZip],
    [
      "a zip as release 1.2.0 wrote it",
      () => zipSync({ "detent-backup.json": backupBytes }),
    ],
    [
      "indented JSON",
      () => Buffer.from(JSON.stringify(JSON.parse(backupBytes), null, 2)),
    ],
  ])("reads the same backup from %s", async (_name, createFile) => {
    expect(toJson(await decodeBackupFile(await createFile()))).toEqual(
      JSON.parse(backupBytes),
    );
  });

  test("refuses a zip with one flipped bit", async () => {
    const zip = Buffer.from(
      zipSync({ "detent-backup.json": backupBytes }, { level: 0 }),
    );
    zip[zip.indexOf(String(document.createdAt)) + 5] ^= 1;
    await expect(decodeBackupFile(zip)).rejects.toThrow("corruptZip");
  });

  test("refuses a truncated zip", async () => {
    const zip = (await createZip()).subarray(0, -200);
    await expect(decodeBackupFile(zip)).rejects.toThrow("unreadableBackup");
  });

  test("refuses a zip that holds no backup", async () => {
    const zip = zipSync({ "workbook.xml": Buffer.from("<workbook/>") });
    await expect(decodeBackupFile(zip)).rejects.toThrow("notBackup");
  });

  test("refuses a zip entry whose declared size exceeds MAX_UNZIPPED_BYTES", async () => {
    const zip = Buffer.from(
      zipSync({ "detent-backup.json": backupBytes }, { level: 0 }),
    );
    // The uncompressed size is at byte 24 of the central directory record.
    const sizeOffset = zip.lastIndexOf("PK\x01\x02") + 24;
    zip.writeUInt32LE(MAX_UNZIPPED_BYTES + 1, sizeOffset);
    await expect(decodeBackupFile(zip)).rejects.toThrow("tooLarge");
  });

  test.each([
    ["outside the tables", '"x":[', "{},"],
    ["as rows", '"tables":{"sets":{"rows":[', "{},"],
    ["in one row", '"tables":{"sets":{"rows":[[', "0,"],
  ])(
    "refuses millions of values %s before it has read half",
    async (_name, opening, value) => {
      const json = `{"format":"detent-backup",${opening}${value.repeat(2e6)}`;
      let lastShare = 0;
      await expect(
        decodeBackupFile(
          Buffer.from(json),
          (share) => void (lastShare = share),
        ),
      ).rejects.toThrow(/damagedBackup|unreadableBackup/);
      expect(lastShare).toBeLessThan(0.5);
    },
  );
});

test("the splitter gives the same backup wherever its input is cut", () => {
  const splitter = createJsonSplitter();
  for (const byte of backupBytes) splitter.push(Uint8Array.of(byte));
  expect(toJson(parseDocument(splitter.finish()))).toEqual(
    JSON.parse(backupBytes),
  );
});
