import type { BodyWeightEntry } from "../../../src/training/profile/bodyWeight";
import type { StoredEnrollment } from "../../../src/training/programs/types";
import type {
  LoggedSet,
  PersonalRecord,
  Workout,
} from "../../../src/training/types";
import type { TestApp } from "../testApp";

interface ExerciseTotalsRow {
  workoutId: string;
  exerciseId: string;
  setCount: number;
  volumeKg: number;
}

/** Workouts, sets and enrollments are in creation order, as in the model. */
export interface Tables {
  bodyWeights: BodyWeightEntry[];
  workouts: Workout[];
  sets: LoggedSet[];
  exerciseTotals: ExerciseTotalsRow[];
  records: PersonalRecord[];
  enrollments: StoredEnrollment[];
  doneDays: { workoutId: string }[];
}

export async function readTables({ queryRows }: TestApp): Promise<Tables> {
  return {
    bodyWeights: await queryRows("SELECT * FROM body_weights"),
    workouts: await queryRows("SELECT * FROM workouts ORDER BY rowid"),
    sets: await queryRows("SELECT * FROM sets ORDER BY sequence"),
    exerciseTotals: await queryRows("SELECT * FROM exercise_totals"),
    records: await queryRows("SELECT * FROM records"),
    enrollments: await queryRows("SELECT * FROM enrollments ORDER BY rowid"),
    doneDays: await queryRows("SELECT workoutId FROM done_days"),
  };
}
