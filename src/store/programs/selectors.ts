import { createSelector } from "@reduxjs/toolkit";
import { findCatalogDay, PROGRAMS } from "../../catalog/programs";
import { countDaysBetween, toLocalDay } from "../../training/dates";
import {
  getDayState,
  getDueDay,
  hasLapsed,
  isDayOpen,
  type DayState,
} from "../../training/programs/enrollment";
import { getRotationTemplateId } from "../../training/programs/rotation";
import type {
  DayReference,
  Enrollment,
  Rotation,
} from "../../training/programs/types";
import type { Template, WorkoutSource } from "../../training/types";
import { wasEndedEarly } from "../../training/workout/plan";
import { selectLanguage, selectTemplates } from "../profile/selectors";
import type { RootState } from "../types";
import {
  selectActiveWorkout,
  selectHasActiveWorkout,
} from "../workout/selectors";

/** What catalog programs and rotations have in common. */
export type ProgramSummary = Pick<Rotation, "id" | "name" | "daysPerWeek">;

export interface DueDay extends DayReference {
  programName: string;
  title: string;
  source: WorkoutSource;
}

export function selectEnrollments(state: RootState): Enrollment[] {
  return state.setup.enrollments;
}

/** The program's latest enrollment. Null if it has none or that one was abandoned. */
export function selectEnrollment(
  state: RootState,
  programId: string | null,
): Enrollment | null {
  return (
    selectEnrollments(state).find((entry) => entry.programId === programId) ??
    null
  );
}

export function selectActiveEnrollment(state: RootState): Enrollment | null {
  return (
    selectEnrollments(state).find(({ status }) => status === "active") ?? null
  );
}

export function selectDayState(
  state: RootState,
  { programId, day }: DayReference,
): DayState {
  return getDayState(selectEnrollment(state, programId), day);
}

/** The user's rotations, without the ids of deleted templates. */
export const selectRotations: (state: RootState) => Rotation[] = createSelector(
  [(state: RootState) => state.setup.rotations, selectTemplates],
  (rotations, templates) =>
    rotations.map((rotation) => ({
      ...rotation,
      templateIds: rotation.templateIds.filter((templateId) =>
        templates.some(({ id }) => id === templateId),
      ),
    })),
);

export function selectRotation(
  state: RootState,
  rotationId: string | undefined,
): Rotation | undefined {
  return selectRotations(state).find(({ id }) => id === rotationId);
}

const selectPrograms: (state: RootState) => ProgramSummary[] = createSelector(
  [selectRotations, selectLanguage],
  (rotations, language) => [
    ...PROGRAMS.map(({ id, name, daysPerWeek }) => ({
      id,
      name: name[language],
      daysPerWeek,
    })),
    ...rotations,
  ],
);

export function selectProgram(
  state: RootState,
  programId: string | null | undefined,
): ProgramSummary | undefined {
  return selectPrograms(state).find(({ id }) => id === programId);
}

function selectActiveProgram(state: RootState): ProgramSummary | undefined {
  return selectProgram(state, selectActiveEnrollment(state)?.programId);
}

/** Null without an active program. */
export function selectPlannedWorkoutsPerWeek(state: RootState): number | null {
  return selectActiveProgram(state)?.daysPerWeek ?? null;
}

/** Undefined unless `programId` is a rotation that still has a template for `day`. */
export function selectRotationTemplate(
  state: RootState,
  { programId, day }: DayReference,
): Template | undefined {
  const templateId = getRotationTemplateId(
    selectRotation(state, programId)?.templateIds ?? [],
    selectEnrollment(state, programId)?.doneDays ?? [],
    day,
  );
  return selectTemplates(state).find(({ id }) => id === templateId);
}

export function selectDayTitle(
  state: RootState,
  reference: DayReference,
): string | undefined {
  const catalogDay = findCatalogDay(reference.programId, reference.day);
  return (
    catalogDay?.title[selectLanguage(state)] ??
    selectRotationTemplate(state, reference)?.name
  );
}

function selectDueDayTitle(state: RootState): string | undefined {
  const enrollment = selectActiveEnrollment(state);
  if (!enrollment) return undefined;
  const { programId } = enrollment;
  return selectDayTitle(state, { programId, day: getDueDay(enrollment) });
}

/** The active program's next workout. Null without one, or if a rotation has lost all its templates. */
export const selectDueDay: (state: RootState) => DueDay | null = createSelector(
  [selectActiveEnrollment, selectActiveProgram, selectDueDayTitle],
  (enrollment, program, title): DueDay | null => {
    if (!program || title === undefined) return null;
    const reference = { programId: program.id, day: getDueDay(enrollment) };
    return {
      ...reference,
      programName: program.name,
      title,
      source: { kind: "program", ...reference },
    };
  },
);

/** The active rotation's due day if `templateId` is its template, so that it counts wherever it is started. */
export function selectDueDayOfTemplate(
  state: RootState,
  templateId: string | null,
): DayReference | null {
  const dueDay = selectDueDay(state);
  return dueDay && selectRotationTemplate(state, dueDay)?.id === templateId
    ? dueDay
    : null;
}

/**
 * Calendar days since the active program's last workout, or since its start if
 * it has none. Null if no resume-or-restart prompt is due.
 */
export function selectLapsedDays(state: RootState): number | null {
  const enrollment = selectActiveEnrollment(state);
  const { openedAt } = state.lifecycle;
  if (
    !enrollment ||
    selectHasActiveWorkout(state) ||
    !hasLapsed(enrollment, openedAt)
  )
    return null;
  const since = enrollment.lastWorkoutAt ?? enrollment.startedAt;
  return countDaysBetween(toLocalDay(since), toLocalDay(openedAt));
}

/** Whether saving the active workout would complete a program day with sets missing. */
export function selectCanKeepDayOpen(state: RootState): boolean {
  const activeWorkout = selectActiveWorkout(state);
  if (!activeWorkout) return false;
  const { programId, programDay, enrollmentId } = activeWorkout.workout;
  const enrollment = selectEnrollment(state, programId);
  return (
    programDay !== null &&
    enrollment?.id === enrollmentId &&
    isDayOpen(enrollment, programDay) &&
    wasEndedEarly(activeWorkout)
  );
}
