import type {
  ChallengeResult,
  Enrollment,
  LoggedSet,
  PersonalRecord,
  Profile,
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
  profiles: Pick<Profile, "bodyWeightKg">[];
  workouts: Workout[];
  sets: LoggedSet[];
  exerciseTotals: ExerciseTotalsRow[];
  records: PersonalRecord[];
  enrollments: Enrollment[];
  results: Omit<ChallengeResult, "lifts">[];
}

export async function readTables({ queryRows }: TestApp): Promise<Tables> {
  return {
    profiles: await queryRows("SELECT bodyWeightKg FROM profile"),
    workouts: await queryRows("SELECT * FROM workouts ORDER BY rowid"),
    sets: await queryRows("SELECT * FROM sets ORDER BY sequence"),
    exerciseTotals: await queryRows("SELECT * FROM exercise_totals"),
    records: await queryRows("SELECT * FROM records"),
    enrollments: await queryRows("SELECT * FROM enrollments ORDER BY rowid"),
    results: await queryRows("SELECT * FROM challenge_results ORDER BY day"),
  };
}
