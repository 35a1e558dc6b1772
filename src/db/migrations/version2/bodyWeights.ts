import type { Subject } from "./subject";

const TODAY = "date('now', 'localtime')";

export const bodyWeights: Subject = {
  schema: `
    CREATE TABLE body_weights (
      day TEXT PRIMARY KEY CHECK (day IS date(day)),
      weightKg REAL NOT NULL CHECK (weightKg > 0)
    ) STRICT, WITHOUT ROWID;`,

  // Version 1 copied the profile's weight to each workout, so every change between
  // workouts is an entry. The profile's own weight follows the latest workout.
  copyRows: `
    CREATE TABLE v1_daily_weights AS
    SELECT localDay AS day, bodyWeightKg AS weightKg, max(startedAt) FROM v1_workouts
    WHERE state = 'completed' AND bodyWeightKg IS NOT NULL AND importBatchId IS NULL
      AND localDay <= ${TODAY}
    GROUP BY localDay;

    INSERT INTO body_weights (day, weightKg)
    SELECT day, weightKg
    FROM (SELECT *, lag(weightKg) OVER (ORDER BY day) AS previousKg FROM v1_daily_weights)
    WHERE weightKg IS NOT previousKg;

    INSERT OR REPLACE INTO body_weights (day, weightKg)
    SELECT (SELECT coalesce(min(date(max(day), '+1 day'), ${TODAY}), ${TODAY}) FROM v1_daily_weights),
      bodyWeightKg
    FROM v1_profile
    WHERE bodyWeightKg IS NOT NULL
      AND bodyWeightKg IS NOT (SELECT weightKg FROM body_weights ORDER BY day DESC LIMIT 1);`,
};
