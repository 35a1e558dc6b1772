import type { Sql, SqlValue } from "../../../src/db/sql";

interface StatementDouble {
  executeAsync(
    params: SqlValue[],
  ): Promise<{ getAllAsync(): Promise<unknown[]> }>;
  finalizeAsync(): Promise<void>;
}

export interface SqliteDatabaseDouble {
  execAsync(script: string): Promise<void>;
  prepareAsync(source: string): Promise<StatementDouble>;
}

/** An expo-sqlite database that runs its statements on `sql`. */
export function createSqliteDatabaseDouble(sql: Sql): SqliteDatabaseDouble {
  return {
    execAsync: sql.exec,
    prepareAsync: async (source) => ({
      async executeAsync(params) {
        const rows = await sql.all(source, params);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => undefined,
    }),
  };
}
