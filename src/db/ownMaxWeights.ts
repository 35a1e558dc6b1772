import type { Sql } from "./sql";

export interface MaxWeight {
  exerciseId: string;
  weightKg: number;
}

/** Reads each own exercise's heaviest working weight in its latest completed workout, if it has one. */
export function readOwnMaxWeights(sql: Sql): Promise<MaxWeight[]> {
  return sql.all(
    `SELECT e.id AS exerciseId, (
       SELECT bestWeightKg FROM exercise_totals
       WHERE exerciseId = e.id AND bestReps IS NOT NULL
       ORDER BY startedAt DESC LIMIT 1) AS weightKg
     FROM own_exercises AS e WHERE weightKg IS NOT NULL`,
  );
}
