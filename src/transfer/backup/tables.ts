import { z } from "zod";
import {
  DUMBBELL_MODELS,
  LANGUAGES,
  LEVELS,
  MUSCLE_GROUPS,
  UNITS,
} from "../../catalog/types";
import { CHALLENGE_DAYS } from "../../catalog/workouts";
import {
  REST_SEC,
  TARGET_REPS,
  TARGET_SETS,
  type Range,
} from "../../training/limits";
import { ADVICE, HEALTH_SYNC_STATES } from "../../training/types";
import { FILE_REPS, UTC_OFFSET_MIN } from "../limits";

function wholeIn({ min, max }: Range): z.ZodNumber {
  return z.int().min(min).max(max);
}

const id = z.string().min(1);
const name = z.string().min(1);
const text = z.string();
const flag = z.literal([0, 1]);
const count = z.int().min(0);
const amount = z.number().min(0).max(1e12);
const bodyWeightKg = amount.positive().nullable();
/** SQLite's date range: with a wrong device clock, the app can store any of it. */
export const instant = wholeIn({
  min: Date.parse("0000-01-01"),
  max: Date.UTC(10_000, 0) - 1,
});
const localDay = z.iso.date();
const muscleGroup = z.enum(MUSCLE_GROUPS);
const challengeDay = wholeIn({ min: 1, max: CHALLENGE_DAYS.length });

/** What a backup holds of each table. A table comes after those that it refers to. */
export const TABLES = {
  profile: z.object({
    id,
    units: z.enum(UNITS),
    language: z.enum(LANGUAGES).nullable(),
    dumbbellModel: z.enum(DUMBBELL_MODELS),
    bodyWeightKg,
    healthSync: flag,
    restDefaultSec: wholeIn(REST_SEC),
    experience: z.enum(LEVELS),
    hasBench: flag,
    voiceCoach: flag,
  }),
  own_dial_steps: z.object({
    model: z.enum(DUMBBELL_MODELS),
    units: z.enum(UNITS),
    step: amount.positive(),
  }),
  import_batches: z.object({
    id,
    tracker: text,
    fileName: text,
    importedAt: instant,
  }),
  import_matches: z.object({
    importBatchId: id,
    nameKey: text,
    matchedId: id,
    halved: flag,
  }),
  own_exercises: z.object({
    id,
    name,
    muscleGroup,
    cues: text,
    archived: flag,
    importBatchId: id.nullable(),
  }),
  exercise_notes: z.object({ exerciseId: id, note: text }),
  standing_swaps: z.object({ exerciseId: id, replacementId: id }),
  templates: z.object({
    id,
    name,
    muscleGroup,
    plannedFrom: text.nullable(),
    position: z.int(),
  }),
  template_items: z.object({
    templateId: id,
    position: z.int(),
    exerciseId: id,
    targetSets: wholeIn(TARGET_SETS),
    targetReps: wholeIn(TARGET_REPS),
    weightKg: amount.nullable(),
    weightOnce: flag,
  }),
  enrollments: z.object({
    id,
    startedAt: instant,
    currentDay: challengeDay,
    status: z.enum(["active", "completed", "abandoned"]),
    lastActiveAt: instant,
  }),
  workouts: z.object({
    id,
    state: z.enum(["in_progress", "completed", "discarded"]),
    name: text.nullable(),
    muscleGroup,
    templateId: id.nullable(),
    challengeDay: challengeDay.nullable(),
    enrollmentId: id.nullable(),
    startedAt: instant,
    endedAt: instant.nullable(),
    updatedAt: instant,
    editedAt: instant.nullable(),
    localDay,
    utcOffsetMin: wholeIn(UTC_OFFSET_MIN),
    bodyWeightKg,
    note: text,
    healthRecordId: text.nullable(),
    healthSyncState: z.enum(HEALTH_SYNC_STATES).optional(),
    importBatchId: id.nullable(),
    sourceKey: text.nullable(),
  }),
  plan_items: z.object({
    workoutId: id,
    id: z.int(),
    position: z.int(),
    exerciseId: id,
    targetSets: wholeIn(TARGET_SETS),
    baseReps: wholeIn(TARGET_REPS),
    targetReps: wholeIn(TARGET_REPS),
    weightKg: amount,
    advice: z.enum(ADVICE),
    extraSets: count,
    skippedSets: count,
  }),
  plan_positions: z.object({
    workoutId: id,
    currentItemId: z.int().nullable(),
    restSec: wholeIn(REST_SEC),
    restDeadline: instant.nullable(),
  }),
  sets: z.object({
    workoutId: id,
    id,
    exerciseId: id,
    planItemId: z.int().nullable(),
    sequence: z.int(),
    reps: wholeIn(FILE_REPS),
    weightKg: amount,
    source: z.enum(["manual", "sensor", "sensor_edited"]),
    type: z.enum(["working", "warmup"]),
    note: text,
    completedAt: instant,
  }),
  challenge_results: z.object({
    enrollmentId: id,
    day: challengeDay,
    workoutId: id.nullable(),
    localDay,
    durationSec: count,
    setCount: count,
    volumeKg: amount,
  }),
  challenge_lifts: z.object({
    enrollmentId: id,
    day: challengeDay,
    position: z.int(),
    exerciseId: id,
    reps: wholeIn(FILE_REPS),
    weightKg: amount,
  }),
};

export type TableName = keyof typeof TABLES;
export type Tables = { [Name in TableName]: z.infer<(typeof TABLES)[Name]>[] };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function columnsOf(table: TableName): string[] {
  return Object.keys(TABLES[table].shape);
}
