import { createPhoneFiles } from "./phoneFiles";

function phone(assets) {
  const disk = new Map([["cache/copy", "a,b"]]);
  class File {
    constructor(...parts) {
      this.uri = parts.join("/");
      this.size = disk.get(this.uri)?.length;
    }
    create({ overwrite } = {}) {
      if (disk.has(this.uri) && !overwrite) throw new Error("It exists.");
      disk.set(this.uri, "");
    }
    write(bytes, { append } = {}) {
      disk.set(
        this.uri,
        (append ? disk.get(this.uri) : "") + Buffer.from(bytes),
      );
    }
    async bytes() {
      return new TextEncoder().encode(disk.get(this.uri));
    }
  }
  const shared = [];
  const files = createPhoneFiles(
    { getDocumentAsync: async () => ({ canceled: !assets, assets }) },
    { File, Paths: { cache: "cache" } },
    {
      shareAsync: async (uri, type) =>
        shared.push({ uri, text: disk.get(uri), ...type }),
    },
  );
  return { files, shared };
}

test("a picked file has a size even if its provider gave none", async () => {
  const file = await phone([
    { name: "log.csv", uri: "cache/copy" },
  ]).files.pick();
  expect(file).toMatchObject({ name: "log.csv", size: 3 });
  expect(await file.bytes()).toHaveLength(3);
});

test("cancelling picks nothing", async () => {
  expect(await phone(null).files.pick()).toBeNull();
});

test("a second export on one day replaces the first, in the cache", async () => {
  const { files, shared } = phone(null);
  await files.share({
    name: "a.csv",
    type: "csv",
    chunks: [Buffer.from("first")],
  });
  await files.share({
    name: "a.csv",
    type: "csv",
    chunks: [Buffer.from("sec"), Buffer.from("ond")],
  });
  expect(shared[1]).toMatchObject({
    uri: "cache/a.csv",
    text: "second",
    mimeType: "text/csv",
  });
});
