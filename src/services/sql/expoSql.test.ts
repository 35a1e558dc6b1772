import { connectExpoSql, MAX_CACHED_PARAM_COUNT } from "./expoSql";

let statement, prepareAsync, closeAsync, sql;
beforeEach(async () => {
  statement = {
    executeAsync: jest.fn(async (params) => ({
      getAllAsync: async () => params.map((value) => ({ value })),
    })),
    finalizeAsync: jest.fn(),
  };
  prepareAsync = jest.fn(async () => statement);
  closeAsync = jest.fn();
  sql = await connectExpoSql({
    openDatabaseAsync: async () => ({ prepareAsync, closeAsync }),
  });
});

test("a repeated statement is prepared once and bound to its new parameters", async () => {
  await sql.all("SELECT ? AS value", [1]);
  expect(await sql.all("SELECT ? AS value", [2])).toEqual([{ value: 2 }]);
  expect(prepareAsync).toHaveBeenCalledTimes(1);
});

test("a cached statement that fails is finalized and prepared again", async () => {
  await sql.run("DELETE FROM sets");
  statement.executeAsync.mockRejectedValueOnce(new Error("disk I/O error"));
  await expect(sql.run("DELETE FROM sets")).rejects.toThrow("disk I/O error");
  await sql.run("DELETE FROM sets");
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  expect(prepareAsync).toHaveBeenCalledTimes(2);
});

test("a bulk statement is finalized after one use", async () => {
  const params = Array(MAX_CACHED_PARAM_COUNT + 1).fill(0);
  await sql.run(
    `INSERT INTO numbers VALUES ${params.map(() => "(?)")}`,
    params,
  );
  expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
});

test("close finalizes the cached statements, and then closes the database", async () => {
  await sql.run("DELETE FROM sets");
  await sql.close();
  expect(statement.finalizeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    closeAsync.mock.invocationCallOrder[0],
  );
});
