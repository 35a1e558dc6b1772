import fc from "fast-check";
import { createMemorySql } from "../../dev/testing/memorySql";
import {
  insertRows,
  MAX_BOUND_VALUE_COUNT,
  readManyRows,
  updateRows,
  upsertRows,
} from "./sql";

const COLUMNS = ["id", "amount", "note"];
const SELECT_ALL = "SELECT * FROM entries ORDER BY id";
const KEYED_COLUMNS = { key: ["id"], columns: COLUMNS };

const values = fc.record({
  amount: fc.option(
    fc.oneof(
      fc.double({ min: 0.001, max: 1e12, noNaN: true }),
      fc.nat(4000).map((quarterLb) => (quarterLb / 4) * 0.45359237),
    ),
  ),
  note: fc.oneof(
    fc.constantFrom(null, "", "12", "null", '{"a":[1]}', "\\n\n\t'💪"),
    fc.string({ unit: "grapheme" }),
  ),
});

/** Enough rows to be bound as JSON. */
function createRows(seed) {
  return fc
    .sample(values, { numRuns: 10 * MAX_BOUND_VALUE_COUNT, seed })
    .map((row, id) => ({ id, ...row }));
}

let sql;
beforeEach(async () => {
  sql = createMemorySql();
  await sql.exec(
    "CREATE TABLE entries (id INTEGER PRIMARY KEY, amount REAL, note TEXT) STRICT",
  );
  await insertRows(sql, "entries", COLUMNS, createRows(1));
});

test("a bulk insert stores every value exactly", async () => {
  expect(await sql.all(SELECT_ALL)).toEqual(createRows(1));
});

test("a bulk upsert replaces the rows whose key is taken", async () => {
  await upsertRows(sql, "entries", KEYED_COLUMNS, createRows(2));
  expect(await sql.all(SELECT_ALL)).toEqual(createRows(2));
});

test("a bulk update finds each row by its key", async () => {
  const columns = ["amount", "note"];
  await updateRows(sql, "entries", { key: ["id"], columns }, createRows(2));
  expect(await sql.all(SELECT_ALL)).toEqual(createRows(2));
});

test("readManyRows returns every value exactly, in the query's order", async () => {
  expect(await readManyRows(sql, COLUMNS, `${SELECT_ALL} DESC`, [])).toEqual(
    createRows(1).reverse(),
  );
});
