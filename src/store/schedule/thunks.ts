import { readSchedule, writeSchedule } from "../../db/profile/schedule";
import type { Schedule } from "../../training/schedule/schedule";
import { toggleElement } from "../../utils/collections";
import { changeSetup } from "../profile/thunks";
import type { AppThunk } from "../types";

/** Works from the stored schedule, since a screen's copy may be a tap behind. */
function changeSchedule(
  getPatch: (stored: Schedule) => Partial<Schedule>,
): AppThunk {
  return changeSetup("schedule", async (sql) => {
    const stored = await readSchedule(sql);
    await writeSchedule(sql, { ...stored, ...getPatch(stored) });
  });
}

export function updateSchedule(patch: Partial<Schedule>): AppThunk {
  return changeSchedule(() => patch);
}

export function toggleTrainingDay(weekday: number): AppThunk {
  return changeSchedule(({ weekdays }) => ({
    weekdays: toggleElement(weekdays, weekday),
  }));
}
