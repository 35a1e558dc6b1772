import { z } from "zod";
import {
  DUMBBELL_MODELS,
  LANGUAGES,
  LEVELS,
  LOAD_TYPES,
  METRICS,
  MUSCLE_GROUPS,
  UNITS,
} from "../../catalog/types";
import {
  BENCH_KINDS,
  DUMBBELL_COUNTS,
  EXTRA_EQUIPMENT,
  SPARED_AREAS,
  WORKOUT_MINUTES,
} from "../../training/equipment/restrictions";
import { RPE, RPE_STEP } from "../../training/history/rpe";
import { REST_SEC, type Range } from "../../training/limits";
import { ROTATION_DAYS_PER_WEEK } from "../../training/programs/rotation";
import { ENROLLMENT_STATUSES } from "../../training/programs/types";
import { REASON_CODES } from "../../training/progression/reasonCodes";
import { MINUTE_OF_DAY } from "../../training/schedule/schedule";
import {
  HEALTH_SYNC_STATES,
  SET_KINDS,
  TEMPOS,
  WEIGHT_MODES,
} from "../../training/types";
import {
  FILE_REPS,
  FILE_SET_SECONDS,
  STORED_INSTANT,
  UTC_OFFSET_MIN,
} from "../limits";

function createIntegerSchema({ min, max }: Range): z.ZodNumber {
  return z.int().min(min).max(max);
}

/** The text that `JSON.stringify` makes of an array of `values`. */
function createJsonArraySchema(values: readonly string[]): z.ZodString {
  const element = `"(${values.join("|")})"`;
  return z.string().regex(new RegExp(`^\\[(${element}(,${element})*)?\\]$`));
}

const id = z.string().min(1);
const name = z.string().min(1);
const text = z.string();
const flag = z.literal([0, 1]);
const count = z.int().min(0);
const amount = z.number().min(0).max(1e12);
export const instant = createIntegerSchema(STORED_INSTANT);
const localDay = z.iso.date();
const muscleGroup = z.enum(MUSCLE_GROUPS);
const programDay = z.int().min(1);
const restSec = createIntegerSchema({ min: 0, max: REST_SEC.max });
const supersetId = z.int().nullable();
const setKind = z.enum(SET_KINDS);
const targetRange = {
  metric: z.enum(METRICS),
  rangeMin: createIntegerSchema(FILE_REPS),
  rangeMax: createIntegerSchema(FILE_REPS),
};
const loggedSet = z.object({
  workoutId: id,
  id,
  exerciseId: id,
  plannedSetId: z.int().nullable(),
  sequence: z.int(),
  kind: setKind,
  reps: createIntegerSchema(FILE_REPS),
  seconds: createIntegerSchema(FILE_SET_SECONDS).nullable(),
  weightKg: amount,
  rpe: z.number().min(RPE.min).max(RPE.max).multipleOf(RPE_STEP).nullable(),
  supersetId,
  source: z.enum(["manual", "sensor", "sensor_edited"]),
  note: text,
  completedAt: instant,
});

/** What a backup holds of each table. A table comes after those that it refers to. */
export const TABLES = {
  profile: z.object({
    id,
    units: z.enum(UNITS),
    language: z.enum(LANGUAGES).nullable(),
    dumbbellModel: z.enum(DUMBBELL_MODELS),
    seenRecapWeek: localDay.nullable(),
    healthSync: flag,
    restDefaultSec: createIntegerSchema(REST_SEC),
    experience: z.enum(LEVELS),
    isCalendarFolded: flag,
    dumbbellCount: z.literal(DUMBBELL_COUNTS),
    bench: z.enum(BENCH_KINDS),
    extraEquipment: createJsonArraySchema(EXTRA_EQUIPMENT),
    sparedAreas: createJsonArraySchema(SPARED_AREAS),
    workoutMinutes: createIntegerSchema(WORKOUT_MINUTES).nullable(),
    guidedWarmUp: flag,
    dialFreeSupersets: flag,
    voiceCoach: flag,
    followAlong: flag,
    followAlongMuted: flag,
    tempo: z.enum(TEMPOS),
    hasSeenPlateNotice: flag,
  }),
  body_weights: z.object({ day: localDay, weightKg: amount.positive() }),
  custom_dial_steps: z.object({
    model: z.enum(DUMBBELL_MODELS),
    units: z.enum(UNITS),
    step: amount.positive(),
  }),
  import_batches: z.object({
    id,
    tracker: text,
    fileName: text,
    importedAt: instant,
    isPairSum: flag.nullable(),
  }),
  import_matches: z.object({
    importBatchId: id,
    nameKey: text,
    matchedId: id,
    importedId: id,
    halved: flag,
    changedOn: localDay.nullable(),
    isPairChecked: flag,
  }),
  custom_exercises: z.object({
    id,
    name,
    muscleGroup,
    metric: z.enum(METRICS),
    loadType: z.enum(LOAD_TYPES),
    dumbbells: z.literal([0, 1, 2]),
    perSide: flag,
    cues: text,
    archived: flag,
    importBatchId: id.nullable(),
  }),
  exercise_notes: z.object({ exerciseId: id, note: text }),
  avoided_exercises: z.object({ exerciseId: id }),
  saved_swaps: z.object({ exerciseId: id, replacementId: id }),
  templates: z.object({
    id,
    name: name.nullable(),
    muscleGroup,
    plannedFrom: text.nullable(),
    plannedWorkoutId: id.nullable(),
    plannedAt: instant.nullable(),
    position: z.int(),
  }),
  template_items: z.object({
    templateId: id,
    position: z.int(),
    exerciseId: id,
    weightMode: z.enum(WEIGHT_MODES),
    restSec: restSec.nullable(),
    supersetId,
  }),
  template_sets: z.object({
    templateId: id,
    itemPosition: z.int(),
    position: z.int(),
    kind: setKind,
    ...targetRange,
    weightKg: amount.nullable(),
  }),
  rotations: z.object({
    id,
    name,
    daysPerWeek: createIntegerSchema(ROTATION_DAYS_PER_WEEK),
  }),
  rotation_templates: z.object({
    rotationId: id,
    templateId: id,
    position: z.int(),
  }),
  training_days: z.object({ weekday: createIntegerSchema({ min: 0, max: 6 }) }),
  reminder_settings: z.object({
    id: z.literal(1),
    reminderMinute: createIntegerSchema(MINUTE_OF_DAY),
    remindsToTrain: flag,
    remindsToSave: flag,
  }),
  enrollments: z.object({
    id,
    programId: id,
    status: z.enum(ENROLLMENT_STATUSES),
    startedAt: instant,
    resumedAt: instant,
  }),
  workouts: z.object({
    id,
    state: z.enum(["in_progress", "completed", "discarded"]),
    name: text.nullable(),
    muscleGroup,
    templateId: id.nullable(),
    programId: id.nullable(),
    programDay: programDay.nullable(),
    enrollmentId: id.nullable(),
    startedAt: instant,
    endedAt: instant.nullable(),
    updatedAt: instant,
    editedAt: instant.nullable(),
    localDay,
    utcOffsetMin: createIntegerSchema(UTC_OFFSET_MIN),
    bodyWeightKg: amount.positive().nullable(),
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
    supersetId,
    reasonCode: z.enum(REASON_CODES),
    originalExerciseId: id.nullable(),
    roundOffset: count,
  }),
  planned_sets: z.object({
    workoutId: id,
    id: z.int(),
    position: z.int(),
    itemId: z.int(),
    kind: setKind,
    ...targetRange,
    target: createIntegerSchema(FILE_REPS),
    weightKg: amount,
    restSec: restSec.nullable(),
    isSkipped: flag,
  }),
  rests: z.object({ workoutId: id, deadline: instant, lengthSec: restSec }),
  rest_adjustments: z.object({
    workoutId: id,
    plannedSec: restSec,
    lengthSec: restSec,
  }),
  sets: loggedSet,
  import_versions: z.object({
    workoutId: id,
    importBatchId: id,
    wallStart: z.int(),
    isReplacement: flag,
    results: text,
  }),
  provisional_sets: z.object({ workoutId: id, setId: id }),
  amended_sets: z.object({
    workoutId: id,
    setId: id,
    importBatchId: id,
    addedSupersetId: supersetId,
    previousNote: text,
    amendedNote: text,
  }),
  replaced_sets: loggedSet.extend({ importBatchId: id }),
  done_days: z.object({ enrollmentId: id, day: programDay, workoutId: id }),
};

export type TableName = keyof typeof TABLES;
export type Tables = { [Name in TableName]: z.infer<(typeof TABLES)[Name]>[] };

export const TABLE_NAMES = Object.keys(TABLES) as TableName[];

export function getColumnNames(table: TableName): string[] {
  return Object.keys(TABLES[table].shape);
}
