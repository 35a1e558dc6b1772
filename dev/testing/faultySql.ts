import type { Sql } from "../../src/db/sql";

export interface SqlFault {
  /**
   * "error" rejects the statement. "diskFull" also rolls the transaction back,
   * as SQLite does. "kill" executes the statement, then closes the connection
   * before the result is delivered.
   */
  kind: "error" | "diskFull" | "kill";
  /** The failing statement: its index, counted from the injection, or its prefix. */
  at: number | string;
}

export class InjectedFaultError extends Error {
  constructor(kind: SqlFault["kind"]) {
    super(`Injected SQL fault of kind "${kind}".`);
    this.name = "InjectedFaultError";
  }
}

export interface FaultySql extends Sql {
  /** The fault triggers once. Null cancels a pending fault. */
  injectFault(fault: SqlFault | null): void;
  /** Rolls back any open transaction and rejects all later statements. */
  kill(): Promise<void>;
  isKilled(): boolean;
}

/** Returns one process's connection to `sql`, which persists across processes. */
export function connectFaultySql(sql: Sql): FaultySql {
  let pendingFault: SqlFault | null = null;
  let statementCount = 0;
  let isKilled = false;

  /** SQLite rejects ROLLBACK when no transaction is open. */
  function rollBackIfOpen(): Promise<void> {
    return sql.exec("ROLLBACK").catch(() => undefined);
  }

  async function kill(): Promise<void> {
    isKilled = true;
    await rollBackIfOpen();
  }

  function takeMatchingFault(statement: string): SqlFault | null {
    const fault = pendingFault;
    const statementIndex = statementCount++;
    const isMatch =
      typeof fault?.at === "string"
        ? statement.startsWith(fault.at)
        : fault?.at === statementIndex;
    if (!isMatch) return null;
    pendingFault = null;
    return fault;
  }

  async function interceptStatement<Result>(
    statement: string,
    execute: () => Promise<Result>,
  ): Promise<Result> {
    if (isKilled) throw new InjectedFaultError("kill");
    const fault = takeMatchingFault(statement);
    if (!fault) return execute();

    if (fault.kind === "kill") await execute().finally(kill);
    if (fault.kind === "diskFull") await rollBackIfOpen();
    throw new InjectedFaultError(fault.kind);
  }

  return {
    exec: (script) => interceptStatement(script, () => sql.exec(script)),
    run: (statement, params) =>
      interceptStatement(statement, () => sql.run(statement, params)),
    all: (statement, params) =>
      interceptStatement(statement, () => sql.all(statement, params)),
    injectFault(fault) {
      pendingFault = fault;
      statementCount = 0;
    },
    kill,
    isKilled: () => isKilled,
  };
}
