import type { Sql } from "../../db/sql";
import type { LocalDay } from "../../training/types";
import type { Backup } from "./parseBackup";

export const HOLDINGS = [
  "workouts",
  "templates",
  "ownExercises",
  "challengeDays",
] as const;
export type Holding = (typeof HOLDINGS)[number];

export interface BackupComparison {
  held: Record<Holding, number>;
  /** What the phone has and the backup lacks. */
  lost: Record<Holding, number>;
  setCount: number;
  exerciseCount: number;
  /** Of the backup's workouts, oldest first. */
  days: LocalDay[];
}

const IDS_ON_PHONE: Record<Holding, string> = {
  workouts: "SELECT id FROM workouts WHERE state = 'completed'",
  templates: "SELECT id FROM templates",
  ownExercises: "SELECT id FROM own_exercises",
  challengeDays:
    "SELECT enrollmentId || ' ' || day AS id FROM challenge_results",
};

export async function compareBackup(
  sql: Sql,
  { tables }: Backup,
): Promise<BackupComparison> {
  const workouts = tables.workouts.filter(({ state }) => state !== "discarded");
  const inBackup: Record<Holding, { id: string }[]> = {
    workouts,
    templates: tables.templates,
    ownExercises: tables.own_exercises,
    challengeDays: tables.challenge_results.map(({ enrollmentId, day }) => ({
      id: `${enrollmentId} ${day}`,
    })),
  };

  const held = {} as Record<Holding, number>;
  const lost = {} as Record<Holding, number>;
  for (const holding of HOLDINGS) {
    const ids = new Set(inBackup[holding].map(({ id }) => id));
    const onPhone = await sql.all<{ id: string }>(IDS_ON_PHONE[holding]);
    held[holding] = ids.size;
    lost[holding] = onPhone.filter(({ id }) => !ids.has(id)).length;
  }
  return {
    held,
    lost,
    setCount: tables.sets.length,
    exerciseCount: new Set(tables.sets.map((set) => set.exerciseId)).size,
    days: workouts.map(({ localDay }) => localDay).sort(),
  };
}
