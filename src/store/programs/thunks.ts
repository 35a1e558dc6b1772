import {
  abandonEnrollment,
  pauseActiveEnrollment,
  readCurrentEnrollments,
  writeEnrollment,
} from "../../db/programs/enrollments";
import { deleteRotationRow, writeRotation } from "../../db/programs/rotations";
import type { Sql } from "../../db/sql";
import type { Services } from "../../services/types";
import {
  createEnrollment,
  isInProgress,
} from "../../training/programs/enrollment";
import type { Rotation } from "../../training/programs/types";
import { setupChanged } from "../profile/slice";
import { readSetup } from "../profile/thunks";
import type { AppThunk } from "../types";

function changePrograms(
  write: (sql: Sql, services: Services) => Promise<void>,
): AppThunk {
  return async (dispatch, _getState, { db, services }) => {
    const setup = await db.write(async (sql) => {
      await write(sql, services);
      return readSetup(sql, ["enrollments", "rotations"]);
    });
    dispatch(setupChanged(setup));
  };
}

async function activateProgram(
  sql: Sql,
  { now, newId }: Services,
  programId: string,
): Promise<void> {
  const existing = (await readCurrentEnrollments(sql)).find(
    (enrollment) =>
      enrollment.programId === programId && isInProgress(enrollment),
  );
  await pauseActiveEnrollment(sql);
  await writeEnrollment(
    sql,
    existing
      ? { ...existing, status: "active", resumedAt: now() }
      : createEnrollment(newId(), programId, now()),
  );
}

/** Pauses any other program. One that is in progress resumes at its due day. */
export function startProgram(programId: string): AppThunk {
  return changePrograms((sql, services) =>
    activateProgram(sql, services, programId),
  );
}

export function restartProgram(programId: string): AppThunk {
  return changePrograms(async (sql, services) => {
    await abandonEnrollment(sql, programId);
    await activateProgram(sql, services, programId);
  });
}

export function leaveProgram(programId: string): AppThunk {
  return changePrograms((sql) => abandonEnrollment(sql, programId));
}

export function saveRotation(rotation: Rotation): AppThunk {
  return changePrograms((sql) => writeRotation(sql, rotation));
}

/** Its templates and its logged workouts stay. */
export function deleteRotation(rotationId: string): AppThunk {
  return changePrograms(async (sql) => {
    await abandonEnrollment(sql, rotationId);
    await deleteRotationRow(sql, rotationId);
  });
}
