import { readLatestEnrollment, writeEnrollment } from "../../db/enrollments";
import { newEnrollment, withActivity } from "../../training/challenge";
import type { Enrollment, Instant } from "../../training/types";
import { changeSetup } from "../setup/thunks";
import type { AppThunk } from "../types";

type Change = (
  active: Enrollment | null,
  fresh: Enrollment,
  now: Instant,
) => Enrollment[];

function changeEnrollments(change: Change): AppThunk {
  return (dispatch, _getState, { services }) =>
    dispatch(
      changeSetup("enrollment", async (sql) => {
        const now = services.now();
        const latest = await readLatestEnrollment(sql);
        const active = latest?.status === "active" ? latest : null;
        for (const enrollment of change(
          active,
          newEnrollment(services.newId(), now),
          now,
        )) {
          await writeEnrollment(sql, enrollment);
        }
      }),
    );
}

function abandoned(active: Enrollment | null): Enrollment[] {
  return active ? [{ ...active, status: "abandoned" }] : [];
}

export function startChallenge(): AppThunk {
  return changeEnrollments((active, fresh) => (active ? [] : [fresh]));
}

export function restartChallenge(): AppThunk {
  return changeEnrollments((active, fresh) => [...abandoned(active), fresh]);
}

export function resumeChallenge(): AppThunk {
  return changeEnrollments((active, _fresh, now) =>
    active ? [withActivity(active, now)] : [],
  );
}

export function leaveChallenge(): AppThunk {
  return changeEnrollments(abandoned);
}
