import type * as SQLite from "expo-sqlite";
import type { Sql } from "../../db/sql";

export async function connectExpoSql(
  sqlite: Pick<typeof SQLite, "openDatabaseAsync">,
): Promise<Sql> {
  const database = await sqlite.openDatabaseAsync("detent.db");
  return {
    exec: (script) => database.execAsync(script),
    async run(statement, params = []) {
      await database.runAsync(statement, [...params]);
    },
    all: (statement, params = []) =>
      database.getAllAsync(statement, [...params]),
  };
}
