import { readFileSync } from "node:fs";
import { createMemorySql } from "../../../dev/testing";
import { openDatabase } from "../database";
import { halveImportedWeights, readUncheckedLifts } from "./importedWeights";

describe("an import made with release 1.2.0", () => {
  let db;
  beforeEach(async () => {
    const bytes = readFileSync("dev/fixtures/releases/1.2.0/database.sqlite");
    db = await openDatabase(createMemorySql(bytes));
  });

  test("has unchecked weights", async () => {
    expect(
      await db.read((sql) => readUncheckedLifts(sql, "2025-12-31")),
    ).toContainEqual(
      expect.objectContaining({
        exerciseId: "overhead-press",
        tracker: "Hevy",
        weightKg: 12.5,
      }),
    );
  });

  test("can be halved", async () => {
    await db.write((sql) => halveImportedWeights(sql, ["overhead-press"]));
    const query =
      "SELECT weightKg FROM sets WHERE exerciseId = 'overhead-press' AND id LIKE '%/%'";
    expect(await db.read((sql) => sql.all(query))).toEqual([
      { weightKg: 6.25 },
    ]);
  });
});
