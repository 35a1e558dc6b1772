import type { Instant } from "../types";

export const ENROLLMENT_STATUSES = [
  "active",
  "paused",
  "completed",
  "abandoned",
] as const;

/** Identifies a day of a catalog program or of a rotation. */
export interface DayReference {
  programId: string;
  /** Counts from 1. A rotation's days count on without end. */
  day: number;
}

/** One attempt at a program. */
export interface StoredEnrollment {
  id: string;
  programId: string;
  /** At most one enrollment is "active". Starting another program makes it "paused". */
  status: (typeof ENROLLMENT_STATUSES)[number];
  startedAt: Instant;
  /** Equals `startedAt` until the first resume. */
  resumedAt: Instant;
}

export interface DoneDay {
  day: number;
  /** Of the workout that completed the day. */
  templateId: string | null;
}

/** An enrollment with the progress that is derived from its workouts. */
export interface Enrollment extends StoredEnrollment {
  /** In ascending order. Deleted workouts leave gaps. */
  doneDays: DoneDay[];
  lastWorkoutAt: Instant | null;
}

/** The user's own program: templates that are done in turn, without end. */
export interface Rotation {
  id: string;
  name: string;
  daysPerWeek: number;
  /** Unique. The id of a deleted template stays, so that undoing the deletion restores it. */
  templateIds: string[];
}
