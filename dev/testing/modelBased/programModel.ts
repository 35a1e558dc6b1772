// The reference model of enrollments. It imports no application code.

import type { Model, ModelWorkout } from "./model";

export interface ModelEnrollment {
  programId: string;
  status: "active" | "paused" | "completed" | "abandoned";
  resumedAt: number;
}

export const ROTATION_ID = "rotation";
export const PROGRAM_IDS = ["challenge", ROTATION_ID] as const;
const LAST_CHALLENGE_DAY = 18;

/** Returns the index of the program's latest enrollment, or -1 if it has none or abandoned it. */
export function findEnrollmentIndex(model: Model, programId: string): number {
  const index = model.enrollments.findLastIndex(
    (enrollment) => enrollment.programId === programId,
  );
  return model.enrollments[index]?.status === "abandoned" ? -1 : index;
}

function findEnrollmentInProgress(
  model: Model,
  programId: string,
): ModelEnrollment | undefined {
  const enrollment = model.enrollments[findEnrollmentIndex(model, programId)];
  return enrollment?.status === "completed" ? undefined : enrollment;
}

export function listDoneDays(model: Model, enrollmentIndex: number): number[] {
  return model.workouts.flatMap(({ program }) =>
    program?.enrollmentIndex === enrollmentIndex && program.completesDay
      ? program.day
      : [],
  );
}

export function applyDayCompletion(
  model: Model,
  { program }: ModelWorkout,
): void {
  if (!program) return;
  const { enrollmentIndex, day } = program;
  const enrollment = model.enrollments[enrollmentIndex];
  if (
    !enrollment ||
    findEnrollmentIndex(model, enrollment.programId) !== enrollmentIndex
  )
    return;
  const doneDays = listDoneDays(model, enrollmentIndex);
  const isLocked =
    enrollment.status !== "completed" && day > Math.max(0, ...doneDays) + 1;
  if (isLocked || doneDays.includes(day)) return;
  program.completesDay = true;
  if (enrollment.programId === "challenge" && day === LAST_CHALLENGE_DAY)
    enrollment.status = "completed";
}

export function applyStartProgram(model: Model, programId: string): void {
  for (const enrollment of model.enrollments) {
    if (enrollment.status === "active") enrollment.status = "paused";
  }
  const active = { programId, status: "active", resumedAt: model.now } as const;
  const existing = findEnrollmentInProgress(model, programId);
  if (existing) Object.assign(existing, active);
  else model.enrollments.push(active);
}

export function applyLeaveProgram(model: Model, programId: string): void {
  const enrollment = findEnrollmentInProgress(model, programId);
  if (enrollment) enrollment.status = "abandoned";
}
