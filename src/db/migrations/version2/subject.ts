import type { Sql } from "../../sql";

/** One subject's tables in version 2. */
export interface Subject {
  /** Creates the tables and their indexes. */
  schema: string;
  /** Fills the tables from those of version 1, whose names have the prefix `v1_`. */
  copyRows?: string;
  /** Runs after `copyRows`, for conversions that SQL cannot express. */
  convertRows?: (sql: Sql) => Promise<void>;
}
