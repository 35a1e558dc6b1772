import type { Sql } from "./sql";

export interface MaxWeight {
  exerciseId: string;
  weightKg: number;
}

/** Reads the `max_weight` record of each own exercise that has one. */
export function readOwnMaxWeights(sql: Sql): Promise<MaxWeight[]> {
  return sql.all(
    `SELECT r.exerciseId, r.weightKg FROM own_exercises AS e
     CROSS JOIN records AS r ON r.exerciseId = e.id AND r.kind = 'max_weight'`,
  );
}
