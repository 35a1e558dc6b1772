import type * as SQLite from "expo-sqlite";
import type { ClosableSql, SqlValue } from "../../db/sql";

/** A statement with more parameters is a bulk insert: large, and rarely repeated. */
export const MAX_CACHED_PARAM_COUNT = 200;

export async function connectExpoSql(
  sqlite: Pick<typeof SQLite, "openDatabaseAsync">,
  databaseName = "detent.db",
): Promise<ClosableSql> {
  const database = await sqlite.openDatabaseAsync(databaseName);
  // Reuse saves two asynchronous native calls per query: prepare and finalize.
  const idleStatements = new Map<string, SQLite.SQLiteStatement>();

  async function executeStatement<Row, Output>(
    source: string,
    params: readonly SqlValue[],
    readResult: (
      result: SQLite.SQLiteExecuteAsyncResult<Row>,
    ) => Promise<Output>,
  ): Promise<Output> {
    const statement =
      idleStatements.get(source) ?? (await database.prepareAsync(source));
    // A statement has one cursor, so it leaves the cache while it runs.
    idleStatements.delete(source);
    let isReusable = false;
    try {
      const output = await readResult(
        await statement.executeAsync<Row>([...params]),
      );
      isReusable = params.length <= MAX_CACHED_PARAM_COUNT;
      return output;
    } finally {
      // After a failure, finalizeAsync rejects with SQLite's own error message.
      if (isReusable) idleStatements.set(source, statement);
      else await statement.finalizeAsync();
    }
  }

  return {
    exec: (script) => database.execAsync(script),
    run: (source, params = []) =>
      executeStatement(source, params, async () => undefined),
    all: <Row>(source: string, params: readonly SqlValue[] = []) =>
      executeStatement<Row, Row[]>(source, params, (result) =>
        result.getAllAsync(),
      ),
    async close() {
      for (const statement of idleStatements.values())
        await statement.finalizeAsync();
      await database.closeAsync();
    },
  };
}
