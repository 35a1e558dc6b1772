import initSqlJs, { type Database } from "sql.js";
import type { ClosableSql, SqlValue } from "../../src/db/sql";

export interface MemorySql extends ClosableSql {
  /** The database file as it would lie on disk. It resets the connection's pragmas. */
  fileBytes(): Promise<Uint8Array>;
}

/** SQLite compiled to WebAssembly, on an in-memory copy of `databaseFile` or an empty database. */
export function createMemorySql(databaseFile?: Uint8Array): MemorySql {
  const opening: Promise<Database> = initSqlJs().then(
    (engine) => new engine.Database(databaseFile),
  );
  return {
    async exec(script) {
      (await opening).exec(script);
    },
    async run(statement, params = []) {
      (await opening).run(statement, [...params]);
    },
    async all<Row>(statement: string, params: readonly SqlValue[] = []) {
      const prepared = (await opening).prepare(statement, [...params]);
      try {
        const rows: Row[] = [];
        while (prepared.step()) rows.push(prepared.getAsObject() as Row);
        return rows;
      } finally {
        prepared.free();
      }
    },
    fileBytes: async () => (await opening).export(),
    close: async () => (await opening).close(),
  };
}
