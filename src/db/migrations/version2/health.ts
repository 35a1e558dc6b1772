import type { Subject } from "./subject";

export const health: Subject = {
  schema: `
    -- No foreign key: a deletion stays queued after its workout is gone.
    -- A newer entry replaces the older under a new ticket, so a worker can detect it.
    CREATE TABLE health_queue (
      ticket INTEGER PRIMARY KEY AUTOINCREMENT,
      workoutId TEXT NOT NULL UNIQUE,
      action TEXT NOT NULL CHECK (action IN ('write', 'send', 'delete'))
    ) STRICT;`,

  copyRows: `INSERT INTO health_queue (ticket, workoutId, action) SELECT * FROM v1_health_queue;`,
};
