import { REFERENCE_BODY_WEIGHT_KG } from "../../training/history/totals";
import type { DateRange } from "../../training/history/trends";
import type { BodyWeightEntry } from "../../training/profile/bodyWeight";
import type { LocalDay } from "../../training/types";
import { IN_LIST, upsertRows, type Sql } from "../sql";
import { queueHealthWork } from "./healthQueue";
import { updateWorkout } from "./workouts";

/** The weight on `localDay`: the latest entry until then, or else the first one after. */
const WEIGHT_ON_DAY = `coalesce(
  (SELECT weightKg FROM body_weights WHERE day <= localDay ORDER BY day DESC LIMIT 1),
  (SELECT weightKg FROM body_weights WHERE day > localDay ORDER BY day LIMIT 1))`;

/** Maps each of `days` to its body weight, which is null while the log is empty. */
export async function readBodyWeightsByDay(
  sql: Sql,
  days: readonly LocalDay[],
): Promise<Map<LocalDay, number | null>> {
  if (days.length === 0) return new Map();
  const rows = await sql.all<{ localDay: LocalDay; weightKg: number | null }>(
    `SELECT localDay, ${WEIGHT_ON_DAY} AS weightKg
     FROM (SELECT value AS localDay FROM json_each(?))`,
    [JSON.stringify(days)],
  );
  return new Map(rows.map((row) => [row.localDay, row.weightKg]));
}

/** Oldest first. */
export function readBodyWeights(
  sql: Sql,
  { from, to }: DateRange,
): Promise<BodyWeightEntry[]> {
  return sql.all(
    "SELECT * FROM body_weights WHERE day BETWEEN ? AND ? ORDER BY day",
    [from, to],
  );
}

/** The days of the first and the latest entry, or null if there is none. */
export async function readBodyWeightDateRange(
  sql: Sql,
): Promise<DateRange | null> {
  const [dateRange] = await sql.all<DateRange>(
    `SELECT (SELECT min(day) FROM body_weights) AS "from",
            (SELECT max(day) FROM body_weights) AS "to"`,
  );
  return dateRange?.from ? dateRange : null;
}

/**
 * Rescales the calories of the workouts between the entries around `changedDay`.
 * Those from that day on are synced again. For earlier ones the weight is only a guess.
 */
async function refreshCalories(sql: Sql, changedDay: LocalDay): Promise<void> {
  const workouts = await sql.all<{ id: string; needsSync: number }>(
    `SELECT id, healthSyncState <> 'off' AND localDay >= ?1 AS needsSync FROM workouts
     WHERE state = 'completed' AND bodyWeightKg IS NOT ${WEIGHT_ON_DAY}
       AND localDay > (SELECT coalesce(max(day), '') FROM body_weights WHERE day < ?1)
       AND localDay <= (SELECT coalesce(min(day), '9999-12-31') FROM body_weights WHERE day > ?1)`,
    [changedDay],
  );
  await sql.run(
    `UPDATE workouts SET bodyWeightKg = ${WEIGHT_ON_DAY},
       caloriesEst = caloriesEst * coalesce(${WEIGHT_ON_DAY}, ?1) / coalesce(bodyWeightKg, ?1)
     WHERE id ${IN_LIST}`,
    [REFERENCE_BODY_WEIGHT_KG, JSON.stringify(workouts.map(({ id }) => id))],
  );
  for (const { id } of workouts.filter(({ needsSync }) => needsSync)) {
    await updateWorkout(sql, id, { healthSyncState: "pending" });
    await queueHealthWork(sql, id, "write");
  }
}

/** Replaces the entry of the same day, if there is one. */
export async function writeBodyWeight(
  sql: Sql,
  entry: BodyWeightEntry,
): Promise<void> {
  await upsertRows(
    sql,
    "body_weights",
    { key: ["day"], columns: ["day", "weightKg"] },
    [entry],
  );
  await refreshCalories(sql, entry.day);
}

export async function deleteBodyWeightRow(
  sql: Sql,
  day: LocalDay,
): Promise<void> {
  await sql.run("DELETE FROM body_weights WHERE day = ?", [day]);
  await refreshCalories(sql, day);
}
